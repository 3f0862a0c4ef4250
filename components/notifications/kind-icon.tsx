import type { ReactElement } from 'react';
import { IconDisc, type IconName } from '@/components/ui/icon';
import type { Tone } from '@/constants/tones';
import type { NotificationKind } from '@/lib/api/generated';

const KIND_ICONS: Record<NotificationKind, { name: IconName; tone: Tone }> = {
  payments: { name: 'payments', tone: 'primary' },
  invoices: { name: 'receipt-long', tone: 'primary' },
  protection: { name: 'verified-user', tone: 'primary' },
  banking: { name: 'account-balance', tone: 'primary' },
  goals: { name: 'savings', tone: 'primary' },
  disputes: { name: 'gavel', tone: 'warning' },
  business: { name: 'business-center', tone: 'primary' },
  account: { name: 'person', tone: 'primary' },
  security: { name: 'lock', tone: 'warning' },
};

export function KindIcon({
  kind,
  isMuted = false,
}: {
  kind: NotificationKind;
  isMuted?: boolean;
}): ReactElement {
  const { name, tone } = KIND_ICONS[kind];
  return <IconDisc name={name} tone={isMuted ? 'muted' : tone} />;
}
