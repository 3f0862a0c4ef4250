import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';

export default function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon="explore-off"
        title={t('common.errors.notFoundTitle')}
        body={t('common.errors.notFoundBody')}
        action={{ label: t('common.errors.goHome'), onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
