import type { ReactElement } from 'react';
import { IdentityForm } from '@/components/onboarding/identity-form';
import { IdentityResult } from '@/components/onboarding/identity-result';
import { FallbackScreen } from '@/components/ui/fallback-screen';
import { useCurrentUser } from '@/hooks/use-current-user';

export default function OnboardingScreen(): ReactElement {
  const userQuery = useCurrentUser();
  const user = userQuery.data;
  if (!user) return <FallbackScreen header={null} query={userQuery} />;
  return user.identitySubmittedAt ? (
    <IdentityResult kycStatus={user.kycStatus} />
  ) : (
    <IdentityForm />
  );
}
