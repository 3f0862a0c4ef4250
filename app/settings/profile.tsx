import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ProfileForm } from '@/components/settings/profile-form';
import { FallbackScreen } from '@/components/ui/fallback-screen';
import { StackHeader } from '@/components/ui/header';
import { ListSkeleton } from '@/components/ui/skeleton';
import { useCurrentUser } from '@/hooks/use-current-user';

export default function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useCurrentUser();
  if (query.data) return <ProfileForm user={query.data} />;
  return (
    <FallbackScreen
      header={<StackHeader title={t('settings.profile.title')} />}
      query={query}
      skeleton={<ListSkeleton />}
    />
  );
}
