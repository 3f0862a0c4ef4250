import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ProfileForm } from '@/components/settings/profile-form';
import { StackHeader } from '@/components/ui/header';
import { QueryFallback } from '@/components/ui/query-status';
import { Screen } from '@/components/ui/screen';
import { ListSkeleton } from '@/components/ui/skeleton';
import { useCurrentUser } from '@/hooks/use-current-user';

export default function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useCurrentUser();
  if (query.data) return <ProfileForm user={query.data} />;
  return (
    <Screen header={<StackHeader title={t('settings.profile.title')} />}>
      <QueryFallback query={query} skeleton={<ListSkeleton />} />
    </Screen>
  );
}
