import type { ReactElement } from 'react';
import { IdentityForm } from '@/components/onboarding/identity-form';
import { IdentityResult } from '@/components/onboarding/identity-result';
import { QueryFallback } from '@/components/ui/query-status';
import { Screen } from '@/components/ui/screen';
import { DetailSkeleton } from '@/components/ui/skeleton';
import { useCurrentUser } from '@/hooks/use-current-user';

export default function OnboardingScreen(): ReactElement {
  const userQuery = useCurrentUser();
  const user = userQuery.data;
  if (!user) {
    return (
      <Screen>
        <QueryFallback query={userQuery} skeleton={<DetailSkeleton />} />
      </Screen>
    );
  }
  return user.identitySubmittedAt ? (
    <IdentityResult kycStatus={user.kycStatus} />
  ) : (
    <IdentityForm />
  );
}
