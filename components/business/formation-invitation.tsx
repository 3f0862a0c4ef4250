import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';

export function FormationInvitation(): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-1 rounded-[20px] bg-hero p-5">
      <Text variant="label" color="hero-label">
        {t('business.invitation.eyebrow')}
      </Text>
      <Text role="heading" variant="title" color="on-hero">
        {t('business.invitation.title')}
      </Text>
      <Text color="hero-label">{t('business.invitation.body')}</Text>
      <Button
        label={t('business.invitation.start')}
        variant="secondary"
        className="mt-3 border-transparent"
        onPress={() => router.push('/formations/new')}
      />
    </View>
  );
}
