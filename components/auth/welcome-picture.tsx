import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AmountText } from '@/components/ui/amount-text';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { IconDisc } from '@/components/ui/icon';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { calculateSweepCents } from '@/shared/goals';

const INVOICE_CENTS = 400_000;
const TAX_PERCENT = 25;
const GOAL_FRACTION = 0.72;

/** Decorative: a paid invoice, and the share of it that went to a tax goal. */
export function WelcomePicture(): ReactElement {
  const { t } = useTranslation();
  const taxTitle = t('auth.welcome.picture.tax', { percent: TAX_PERCENT });
  return (
    <View aria-hidden>
      <Card className="mr-7 -rotate-2 flex-row items-center gap-3 border-transparent px-3.5 pb-5 pt-3">
        <IconDisc name="receipt-long" tone="success" />
        <View className="flex-1">
          <Text variant="caption" color="muted">
            {t('auth.welcome.picture.invoice')}
          </Text>
          <AmountText variant="heading" amountCents={INVOICE_CENTS} />
        </View>
        <Badge tone="success" label={t('auth.welcome.picture.paid')} />
      </Card>
      <Card className="-mt-3 ml-12 rotate-2 flex-row items-center gap-3 bg-background px-3.5 py-3">
        <IconDisc name="savings" />
        <View className="flex-1 gap-1.5">
          <View className="flex-row items-baseline justify-between gap-2">
            <Text variant="caption" color="muted">
              {taxTitle}
            </Text>
            <AmountText isSigned amountCents={calculateSweepCents(INVOICE_CENTS, TAX_PERCENT)} />
          </View>
          <ProgressBar fraction={GOAL_FRACTION} label={taxTitle} />
        </View>
      </Card>
    </View>
  );
}
