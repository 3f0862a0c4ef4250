import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormationInvitation } from '@/components/business/formation-invitation';
import { PlannedTools } from '@/components/business/planned-tools';
import { FormationCard } from '@/components/formations/formation-card';
import { SettingsButton } from '@/components/settings/settings-button';
import { ListGroup } from '@/components/ui/card';
import { TabHeader } from '@/components/ui/header';
import { IconDisc } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { QueryFallback, StaleNotice } from '@/components/ui/query-status';
import { Screen } from '@/components/ui/screen';
import { SectionHeader } from '@/components/ui/section-header';
import { ListSkeleton } from '@/components/ui/skeleton';
import { useCurrentUser } from '@/hooks/use-current-user';
import { useRefetchOnFocus } from '@/hooks/use-refetch-on-focus';
import type { FormationSummary } from '@/lib/api/generated';
import { listFormationsOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { LIMITS } from '@/shared/limits';

function Companies({ formations }: { formations: FormationSummary[] }): ReactElement {
  const { t } = useTranslation();
  if (formations.length === 0) return <FormationInvitation />;
  const hasDraft = formations.some(({ status }) => status === 'draft');
  const action = {
    label: t('business.formAnother'),
    onPress: () => router.push('/formations/new'),
  };
  return (
    <>
      <SectionHeader
        title={t('business.companies', { count: formations.length })}
        action={hasDraft ? undefined : action}
      />
      {formations.map((formation) => (
        <FormationCard key={formation.id} formation={formation} />
      ))}
    </>
  );
}

export default function BusinessScreen(): ReactElement {
  const { t } = useTranslation();
  const { data: user } = useCurrentUser();
  const query = useQuery(listFormationsOptions({ query: { limit: LIMITS.pageRowCount } }));
  useRefetchOnFocus(query);

  const header = (
    <TabHeader title={t('common.tabs.business')} eyebrow={user?.businessName ?? user?.legalName}>
      <SettingsButton variant="surface" />
    </TabHeader>
  );
  return (
    <Screen header={header} onRefresh={query.refetch}>
      {query.data ? (
        <>
          <StaleNotice query={query} />
          <Companies formations={query.data.items} />
        </>
      ) : (
        <QueryFallback query={query} skeleton={<ListSkeleton rowCount={2} />} />
      )}
      <ListGroup>
        <ListRow
          leading={<IconDisc name="insights" />}
          title={t('business.credit.title')}
          subtitle={t('business.credit.subtitle')}
          onPress={() => router.push('/credit-profile')}
        />
      </ListGroup>
      <PlannedTools />
    </Screen>
  );
}
