import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { BrandMark } from './brand-mark';
import { WelcomePicture } from './welcome-picture';

const BENEFITS = [
  { key: 'invoices', icon: 'verified-user' },
  { key: 'tax', icon: 'savings' },
  { key: 'company', icon: 'business-center' },
] as const;

// The picture is left out where it would push the email field off the screen.
const MINIMUM_PICTURE_LAYOUT_HEIGHT = 720;

export function WelcomeHero(): ReactElement {
  const { t } = useTranslation();
  const { height, fontScale } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const hasPicture = (height - top - bottom) / fontScale >= MINIMUM_PICTURE_LAYOUT_HEIGHT;
  return (
    <View className="mt-3 grow justify-between gap-5 rounded-[20px] bg-hero p-5 pb-6">
      <View className="-ml-3 -mt-1 flex-row items-center">
        <BrandMark size={44} />
        <Text variant="heading" color="on-hero" className="font-inter-extrabold">
          {t('common.appName')}
        </Text>
      </View>
      {hasPicture && <WelcomePicture />}
      <View className="gap-3">
        <Text
          role="heading"
          variant="title"
          color="on-hero"
          className="mb-1 text-[34px] leading-[39px]"
        >
          {t('auth.welcome.title')}
        </Text>
        {BENEFITS.map(({ key, icon }) => (
          <View key={key} className="flex-row items-center gap-3">
            <Icon name={icon} size={20} color="hero-label" />
            <Text color="hero-label" className="flex-1">
              {t(`auth.welcome.benefits.${key}`)}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}
