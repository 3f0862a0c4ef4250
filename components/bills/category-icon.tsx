import type { ReactElement } from 'react';
import { IconDisc, type IconName } from '@/components/ui/icon';
import type { Tone } from '@/constants/tones';
import type { BillerCategory } from '@/shared/bills';

const CATEGORY_ICONS: Record<BillerCategory, { name: IconName; tone: Tone }> = {
  power: { name: 'bolt', tone: 'warning' },
  gas: { name: 'local-fire-department', tone: 'warning' },
  water: { name: 'water-drop', tone: 'primary' },
  phone: { name: 'smartphone', tone: 'primary' },
  internet: { name: 'wifi', tone: 'primary' },
  insurance: { name: 'health-and-safety', tone: 'success' },
  rent: { name: 'apartment', tone: 'success' },
  credit: { name: 'credit-card', tone: 'muted' },
  tax: { name: 'account-balance', tone: 'primary' },
  services: { name: 'local-shipping', tone: 'muted' },
};

export function CategoryIcon({
  category,
  size,
}: {
  category: BillerCategory;
  size?: 'medium';
}): ReactElement {
  return <IconDisc {...CATEGORY_ICONS[category]} size={size} />;
}
