import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatAmount } from '@/shared/amounts';
import { ListGroup } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { useSupport } from '@/hooks/use-support';
import type { DeletionChecklist as Checklist } from '@/lib/api/generated';

/** `href` is the tab on which the owner clears the item. Pending items only need time. */
const ITEMS = [
  { key: 'remaining', field: 'remainingCents', href: '/money' },
  { key: 'owed', field: 'owedCents', href: '/money' },
  { key: 'scheduled', field: 'scheduledPaymentCount', href: '/money' },
  { key: 'pending', field: 'pendingItemCount', href: null },
  { key: 'protections', field: 'openProtectionCount', href: '/invoices' },
  { key: 'disputes', field: 'openDisputeCount', href: '/payments' },
] as const;

export function DeletionChecklist({ checklist }: { checklist: Checklist }): ReactElement {
  const { t } = useTranslation();
  const { contactSupport } = useSupport();
  const openIcon = <Icon name="error-outline" color="warning" />;

  return (
    <ListGroup>
      {checklist.isRestricted && (
        <ListRow
          leading={openIcon}
          title={t('settings.deletion.checklist.restricted.open')}
          subtitle={t('settings.deletion.checklist.restricted.hint')}
          onPress={contactSupport}
        />
      )}
      {ITEMS.filter(({ field }) => checklist[field] > 0).map(({ key, field, href }) => (
        <ListRow
          key={key}
          leading={openIcon}
          title={t(`settings.deletion.checklist.${key}.open`, {
            count: checklist[field],
            amount: formatAmount(checklist[field]),
          })}
          subtitle={t(`settings.deletion.checklist.${key}.hint`)}
          subtitleLineCount={4}
          onPress={href ? () => router.dismissTo(href) : undefined}
        />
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
