import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Card, Divider } from '@/components/ui/card';
import { IconDisc, type IconName } from '@/components/ui/icon';
import { SummaryRow } from '@/components/ui/summary-row';
import { Text } from '@/components/ui/text';
import type { Tone } from '@/constants/tones';
import type {
  Invoice,
  InvoiceProtection,
  Protection,
  ProtectionOffer,
  ProtectionState,
} from '@/lib/api/generated';
import { formatAmount } from '@/shared/amounts';
import { FeeRow } from './fee-row';

type DisplayState = ProtectionState | 'ended' | 'voided';

const APPEARANCES: Record<DisplayState, { icon: IconName; tone: Tone }> = {
  requested: { icon: 'hourglass-top', tone: 'warning' },
  approved: { icon: 'verified-user', tone: 'primary' },
  rejected: { icon: 'remove-moderator', tone: 'muted' },
  funded: { icon: 'verified-user', tone: 'success' },
  recovered: { icon: 'verified-user', tone: 'success' },
  written_off: { icon: 'verified-user', tone: 'success' },
  closed: { icon: 'shield', tone: 'muted' },
  ended: { icon: 'shield', tone: 'muted' },
  voided: { icon: 'shield', tone: 'muted' },
};

function getDisplayState(invoice: Invoice, state: ProtectionState, isEnded: boolean): DisplayState {
  if (state !== 'closed' && state !== 'recovered') return state;
  if (invoice.status === 'void') return 'voided';
  return isEnded ? 'ended' : state;
}

function Figures({ protection }: { protection: Protection }): ReactElement | null {
  const { t } = useTranslation();
  const isUnused = protection.state === 'closed' || protection.state === 'rejected';
  if (isUnused && !protection.isFeeCollected) return null;
  return (
    <>
      <View className="my-1">
        <Divider />
      </View>
      <FeeRow terms={protection} />
      {!isUnused && (
        <SummaryRow
          label={t(`protection.rows.${protection.fundedAt ? 'youReceived' : 'youReceive'}`)}
          value={formatAmount(protection.netCents)}
          isTotal
        />
      )}
      {!isUnused && protection.guaranteeDate && !protection.fundedAt ? (
        <Text variant="caption" color="muted">
          {t('protection.offer.processingFee')}
        </Text>
      ) : null}
    </>
  );
}

interface ProtectionStatusProps {
  invoice: Invoice;
  summary: InvoiceProtection;
  /** Adds the figures once it has loaded. */
  offer: ProtectionOffer | undefined;
}

export function ProtectionStatus({ invoice, summary, offer }: ProtectionStatusProps): ReactElement {
  const { t } = useTranslation();
  const protection = offer?.protection;
  const state = getDisplayState(invoice, summary.state, Boolean(protection?.endedAt));
  const { icon, tone } = APPEARANCES[state];
  const values = {
    client: invoice.clientName,
    option: t(`protection.options.${summary.option}`),
  };
  return (
    <Card>
      <View className="flex-row gap-3">
        <IconDisc name={icon} tone={tone} />
        <View className="flex-1 gap-0.5">
          <Text variant="row">{t(`protection.card.states.${state}.title`, values)}</Text>
          <Text variant="caption" color="muted">
            {t(`protection.card.states.${state}.body`, values)}
          </Text>
          {protection?.rejectionReason ? (
            <Text variant="caption">
              {t('protection.card.reason', { reason: protection.rejectionReason })}
            </Text>
          ) : null}
        </View>
      </View>
      {protection ? <Figures protection={protection} /> : null}
      {state === 'rejected' && offer?.ineligibility === null && (
        <Button
          label={t('protection.card.askAgain')}
          variant="secondary"
          className="mt-1"
          onPress={() => router.push(`/invoices/${invoice.id}/protect`)}
        />
      )}
    </Card>
  );
}
