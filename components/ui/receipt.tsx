import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, View } from 'react-native';
import { useSlideIn } from '@/hooks/use-slide-in';
import { useDeviceServices } from '@/lib/device/services';
import { goBack } from '@/lib/navigation';
import type { Currency } from '@/shared/currencies';
import { AmountText } from './amount-text';
import { Button, type ButtonProps } from './button';
import { IconDisc, type IconName } from './icon';
import { Screen } from './screen';
import { Text } from './text';

interface ReceiptProps {
  title: string;
  body?: string;
  icon?: IconName;
  amountCents?: number;
  currency?: Currency;
  secondaryAction?: ButtonProps;
  onDone?(): void;
  /** A `Card` of `SummaryRow`s. */
  children?: ReactNode;
}

/** The whole screen that ends a flow. It plays the success haptic once. */
export function Receipt({
  title,
  body,
  icon = 'check',
  amountCents,
  currency,
  secondaryAction,
  onDone = goBack,
  children,
}: ReceiptProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useDeviceServices();
  const slideStyle = useSlideIn(16);
  useEffect(() => haptics.signalSuccess(), [haptics]);

  const footer = (
    <>
      <Button label={t('common.done')} onPress={onDone} />
      {secondaryAction && <Button variant="plain" {...secondaryAction} />}
    </>
  );
  return (
    <Screen footer={footer}>
      <View className="grow justify-center gap-6 py-6">
        <Animated.View style={slideStyle}>
          <View className="items-center gap-1">
            <IconDisc name={icon} tone="success" size="large" />
            <Text role="heading" variant="heading" className="mt-4 text-center">
              {title}
            </Text>
            {amountCents !== undefined && (
              <AmountText variant="amount" amountCents={amountCents} currency={currency} />
            )}
            {body ? (
              <Text color="muted" className="text-center">
                {body}
              </Text>
            ) : null}
          </View>
        </Animated.View>
        {children}
      </View>
    </Screen>
  );
}
