import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { AccountIcon } from '@/components/accounts/account-row';
import { ListGroup } from '@/components/ui/card';
import { DateRow } from '@/components/ui/date-row';
import { ListRow } from '@/components/ui/list-row';
import { SelectSheet } from '@/components/ui/select-sheet';
import type { TransferDraft } from '@/hooks/transfers/use-transfer-form';
import { useToday } from '@/hooks/use-current-user';
import type { Account } from '@/lib/api/generated';
import { formatArrival } from '@/lib/transfers';
import { formatAccountName } from '@/shared/account-names';
import { formatAmount } from '@/shared/amounts';

type PickerName = 'from' | 'to';

interface TransferOptionsProps {
  accounts: Account[];
  draft: TransferDraft;
  onAccountsChange(fromAccountId: string, toAccountId: string): void;
  onDateChange(date: string): void;
}

/** The From, To and date rows of the form, with their pickers. */
export function TransferOptions({
  accounts,
  draft,
  onAccountsChange,
  onDateChange,
}: TransferOptionsProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [openPicker, setOpenPicker] = useState<PickerName | null>(null);
  const { source, destination, scheduledFor, estimate } = draft;

  function showPicker(name: PickerName): void {
    Keyboard.dismiss();
    setOpenPicker(name);
  }

  /** Choosing the account that is on the other side swaps the two. */
  function selectAccount(id: string): void {
    if (openPicker === 'from')
      onAccountsChange(id, id === destination.id ? source.id : destination.id);
    else onAccountsChange(id === source.id ? destination.id : source.id, id);
  }

  return (
    <>
      <ListGroup>
        <ListRow
          title={formatAccountName(source)}
          subtitle={t('transfers.form.fromCaption', {
            amount: formatAmount(source.availableCents),
          })}
          leading={<AccountIcon account={source} />}
          onPress={() => showPicker('from')}
        />
        <ListRow
          title={formatAccountName(destination)}
          subtitle={t(`transfers.form.toCaption.${destination.kind}`)}
          leading={<AccountIcon account={destination} />}
          onPress={() => showPicker('to')}
        />
        <DateRow
          pickerTitle={t('transfers.form.dateTitle')}
          subtitle={t('transfers.arrivesOn', { range: formatArrival(estimate) })}
          date={scheduledFor ?? today}
          today={today}
          onChange={onDateChange}
        />
      </ListGroup>
      <SelectSheet
        isOpen={openPicker !== null}
        title={t(openPicker === 'from' ? 'transfers.form.fromTitle' : 'transfers.form.toTitle')}
        options={accounts.map((account) => ({
          value: account.id,
          label: formatAccountName(account),
          description: t('accounts.availableAmount', {
            amount: formatAmount(account.availableCents),
          }),
          leading: <AccountIcon account={account} />,
        }))}
        value={openPicker === 'from' ? source.id : destination.id}
        onSelect={selectAccount}
        onClose={() => setOpenPicker(null)}
      />
    </>
  );
}
