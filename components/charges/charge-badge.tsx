import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/badge';
import type { Tone } from '@/constants/tones';
import type { Charge } from '@/lib/api/generated';

const STATUS_TONES = {
  succeeded: 'success',
  pending: 'primary',
  failed: 'error',
  returned: 'error',
  refunded: 'muted',
  partlyRefunded: 'muted',
  disputed: 'warning',
} satisfies Record<string, Tone>;

function getDisplayStatus({
  status,
  returnedAt,
  refundedCents,
}: Charge): keyof typeof STATUS_TONES {
  if (returnedAt) return 'returned';
  return status === 'succeeded' && refundedCents > 0 ? 'partlyRefunded' : status;
}

export function ChargeBadge({ charge }: { charge: Charge }): ReactElement {
  const { t } = useTranslation();
  const status = getDisplayStatus(charge);
  return <Badge label={t(`charges.status.${status}`)} tone={STATUS_TONES[status]} />;
}
