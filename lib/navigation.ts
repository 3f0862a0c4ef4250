import { router, type Href } from 'expo-router';
import type { RecordLink } from '@/lib/api/generated';

const RECORD_PATHS = {
  account: '/accounts',
  goal: '/goals',
  transfer: '/transfers',
  bill_payment: '/bills/payments',
  invoice: '/invoices',
  charge: '/charges',
  plan: '/plans',
  dispute: '/disputes',
  formation: '/formations',
  devices: '/settings/devices',
} as const satisfies Record<RecordLink['type'], string>;

export function isRecordType(value: unknown): value is RecordLink['type'] {
  return Object.keys(RECORD_PATHS).some((type) => type === value);
}

/** Opens the record that a notification or a transaction links to. */
export function openRecord({ type, id }: RecordLink): void {
  router.push((id ? `${RECORD_PATHS[type]}/${id}` : RECORD_PATHS[type]) as Href);
}

/** Goes back, or to Home when a link opened this screen first. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
