import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AmountText } from '@/components/ui/amount-text';
import { Avatar } from '@/components/ui/avatar';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { QuickActions } from '@/components/ui/quick-actions';
import { Text } from '@/components/ui/text';
import type { Client } from '@/lib/api/generated';
import { useDeviceServices } from '@/lib/device/services';
import { showToast } from '@/lib/stores/toast';
import { COUNTRIES } from '@/shared/countries';
import { UnpaidBadge } from './client-balance-row';

const FIGURE_CARD_CLASSES = 'grow basis-[130px] items-start gap-1';

function Caption({ text }: { text: string }): ReactElement {
  return (
    <Text variant="caption" color="muted">
      {text}
    </Text>
  );
}

function ClientFigures({ client }: { client: Client }): ReactElement {
  const { t } = useTranslation();
  const { averageDaysToPay, openInvoiceCount } = client;
  const hasHistory = averageDaysToPay !== null;
  return (
    <View className="flex-row flex-wrap gap-3">
      <Card className={FIGURE_CARD_CLASSES}>
        <Caption text={t('clients.owes')} />
        <AmountText variant="section" amountCents={client.owedUsdCents} adjustsFontSizeToFit />
        <UnpaidBadge client={client} />
        {openInvoiceCount === 0 && <Caption text={t('clients.allPaid')} />}
      </Card>
      <Card className={FIGURE_CARD_CLASSES}>
        <Caption text={t('clients.speed')} />
        <Text variant="section">
          {hasHistory
            ? t('clients.dayCount', { count: averageDaysToPay })
            : t('clients.speedUnknown')}
        </Text>
        <Caption text={t(`clients.${hasHistory ? 'speedBasis' : 'speedUnknownBasis'}`)} />
      </Card>
    </View>
  );
}

export function ClientOverview({ client }: { client: Client }): ReactElement {
  const { t } = useTranslation();
  const { composeEmail, copyText } = useDeviceServices();
  const { id, name, email } = client;
  const openEditor = (): void => router.push(`/clients/${id}/edit`);

  async function writeToClient(): Promise<void> {
    try {
      await composeEmail(email);
    } catch {
      await copyText(email);
      showToast(t('common.errors.noMailApp', { address: email }));
    }
  }

  return (
    <>
      <View className="items-center">
        <Avatar name={name} className="mb-2 h-14 w-14" />
        <Text role="heading" variant="heading" className="text-center">
          {name}
        </Text>
        <Text selectable variant="caption" color="muted" className="max-w-full text-center">
          {email} · {COUNTRIES[client.country]}
        </Text>
      </View>
      {client.removedAt ? (
        <Notice
          body={t('clients.removedNotice')}
          action={{ label: t('clients.edit'), onPress: openEditor }}
        />
      ) : (
        <QuickActions
          actions={[
            {
              icon: 'note-add',
              label: t('invoices.invoice'),
              onPress: () => router.push(`/invoices/new?clientId=${id}`),
            },
            {
              icon: 'contactless',
              label: t('clients.charge'),
              onPress: () => router.push(`/charges/new?clientId=${id}`),
            },
            { icon: 'mail', label: t('clients.email'), onPress: writeToClient },
            { icon: 'edit', label: t('common.edit'), onPress: openEditor },
          ]}
        />
      )}
      <ClientFigures client={client} />
    </>
  );
}
