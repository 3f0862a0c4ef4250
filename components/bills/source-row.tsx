import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { AccountIcon } from '@/components/accounts/account-row';
import { GoalIcon } from '@/components/goals/goal-icon';
import { ListRow } from '@/components/ui/list-row';
import { SelectSheet, type SelectOption } from '@/components/ui/select-sheet';
import type { Account, Goal } from '@/lib/api/generated';
import { formatAccountName } from '@/shared/account-names';
import { formatAmount } from '@/shared/amounts';

interface SourceRowProps {
  account: Account;
  goals: Goal[];
  /** Empty when the account alone pays. */
  goalId: string;
  onChange(goalId: string): void;
}

/** Chooses what pays a bill: the available balance, or a goal that holds money. */
export function SourceRow({ account, goals, goalId, onChange }: SourceRowProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const accountOption: SelectOption<string> = {
    value: '',
    label: formatAccountName(account),
    description: t('accounts.availableAmount', { amount: formatAmount(account.availableCents) }),
    leading: <AccountIcon account={account} />,
  };
  const goalOptions = goals
    .filter(({ id, balanceCents }) => balanceCents > 0 || id === goalId)
    .map((goal) => ({
      value: goal.id,
      label: goal.name,
      description: t('accounts.setAsideAmount', { amount: formatAmount(goal.balanceCents) }),
      leading: <GoalIcon goal={goal} />,
    }));
  const selectedOption = goalOptions.find(({ value }) => value === goalId) ?? accountOption;

  function openSheet(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      <ListRow
        title={selectedOption.label}
        subtitle={`${t('transfers.from')} · ${selectedOption.description}`}
        leading={selectedOption.leading}
        onPress={goalOptions.length > 0 ? openSheet : undefined}
      />
      <SelectSheet
        isOpen={isOpen}
        title={t('bills.pay.sourceTitle')}
        options={[accountOption, ...goalOptions]}
        value={selectedOption.value}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
