import { useQuery } from '@tanstack/react-query';
import type { User } from '@/lib/api/generated';
import { getMeOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { getToday } from '@/lib/dates';
import { useSessionStore } from '@/lib/stores/session';

const REVIEW_POLL_MS = 5_000;

function isUnderReview(user: User | undefined): boolean {
  return user?.kycStatus === 'pending' && user.identitySubmittedAt !== null;
}

/** Sign-in, each token refresh and each write update the user, so opening the app does not fetch it. */
export function useCurrentUser() {
  const isSignedIn = useSessionStore(({ tokens }) => tokens !== null);
  return useQuery({
    ...getMeOptions(),
    enabled: isSignedIn,
    staleTime: Infinity,
    meta: { isEssential: true },
    refetchInterval: ({ state }) => isUnderReview(state.data) && REVIEW_POLL_MS,
  });
}

/** Today in the owner's time zone, which the server uses to judge dates. */
export function useToday(): string {
  const { data: user } = useCurrentUser();
  return getToday(user?.timeZone ?? Intl.DateTimeFormat().resolvedOptions().timeZone);
}
