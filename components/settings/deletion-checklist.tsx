import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { useAccounts } from '@/hooks/accounts/use-accounts';
import { useSupport } from '@/hooks/use-support';
import type { Account, DeletionChecklist as Checklist } from '@/lib/api/generated';
import { formatAmount, formatAmountInput } from '@/shared/amounts';

const ITEMS = [
  { key: 'remaining', field: 'remainingCents' },
  { key: 'owed', field: 'owedCents' },
  { key: 'scheduled', field: 'scheduledPaymentCount' },
  { key: 'pending', field: 'pendingItemCount' },
  { key: 'protections', field: 'openProtectionCount' },
  { key: 'disputes', field: 'openDisputeCount' },
] as const;

type ItemKey = (typeof ITEMS)[number]['key'];

/** Opens the transfer that brings the account to zero, or the goals while they hold money. */
function openSettlement(account: Account | undefined): void {
  if (!account) return router.dismissTo('/money');
  const { id, availableCents, setAsideCents } = account;
  if (setAsideCents > 0) return router.push('/goals');
  const side = availableCents > 0 ? 'from' : 'to';
  const amount = formatAmountInput(Math.abs(availableCents));
  router.push(`/transfers/new?${side}=${id}&amount=${amount}`);
}

/** `value` is an amount in cents for the money items, and a count for the others. */
function OpenItemRow({ itemKey, value }: { itemKey: ItemKey; value: number }): ReactElement {
  const { t } = useTranslation();
  const account = useAccounts().data?.find(({ kind }) => kind === 'internal');
  const actions: Record<ItemKey, (() => void) | undefined> = {
    remaining: () => openSettlement(account),
    owed: () => openSettlement(account),
    scheduled: () => router.dismissTo('/'),
    pending: undefined,
    protections: () => router.dismissTo('/invoices'),
    disputes: () => router.dismissTo('/payments'),
  };
  return (
    <ListRow
      leading={<Icon name="error-outline" color="warning" />}
      title={t(`settings.deletion.checklist.${itemKey}.open`, {
        count: value,
        amount: formatAmount(value),
      })}
      subtitle={t(`settings.deletion.checklist.${itemKey}.hint`)}
      subtitleLineCount={4}
      onPress={actions[itemKey]}
    />
  );
}

export function DeletionChecklist({ checklist }: { checklist: Checklist }): ReactElement {
  const { t } = useTranslation();
  const { contactSupport } = useSupport();

  return (
    <ListGroup>
      {checklist.isRestricted && (
        <ListRow
          leading={<Icon name="error-outline" color="warning" />}
          title={t('settings.deletion.checklist.restricted.open')}
          subtitle={t('settings.deletion.checklist.restricted.hint')}
          onPress={contactSupport}
        />
      )}
      {ITEMS.filter(({ field }) => checklist[field] > 0).map(({ key, field }) => (
        <OpenItemRow key={key} itemKey={key} value={checklist[field]} />
      ))}
      {ITEMS.filter(({ field }) => checklist[field] === 0).map(({ key }) => (
        <ListRow
          key={key}
          leading={<Icon name="check-circle" color="success" />}
          title={t(`settings.deletion.checklist.${key}.done`)}
          titleColor="muted"
        />
      ))}
    </ListGroup>
  );
}
