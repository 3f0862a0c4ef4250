import type { TimelineStep } from '@/components/ui/timeline';
import type { Tone } from '@/constants/tones';
import type { FormationSummary } from '@/lib/api/generated';
import { formatDateTime } from '@/lib/dates';
import { i18n } from '@/lib/i18n';
import { US_STATES } from '@/shared/identity';

export const STAGE_TONES = {
  draft: 'muted',
  inReview: 'primary',
  withState: 'primary',
  rejected: 'error',
  filed: 'success',
  einRequested: 'success',
  complete: 'success',
} as const satisfies Record<string, Tone>;

export type FormationStage = keyof typeof STAGE_TONES;

const STAGES_BY_EIN_STATUS = {
  none: 'filed',
  requested: 'einRequested',
  issued: 'complete',
} as const;

export function getStage({ status, approvedAt, einStatus }: FormationSummary): FormationStage {
  if (status === 'submitted') return approvedAt ? 'withState' : 'inReview';
  return status === 'filed' ? STAGES_BY_EIN_STATUS[einStatus] : status;
}

/** True while staff, the state or the IRS has the next move. */
export function isWaiting({ status, einStatus }: FormationSummary): boolean {
  return status === 'submitted' || einStatus === 'requested';
}

/** "Wyoming LLC", or null for a draft without both choices. */
export function describeFormation({ state, entityType }: FormationSummary): string | null {
  if (!state || !entityType) return null;
  return i18n.t('business.description', {
    state: US_STATES[state],
    entityType: i18n.t(`business.entityTypes.${entityType}`),
  });
}

function buildDatedStep(title: string, instant: string, status: 'done' | 'failed'): TimelineStep {
  return { title, detail: formatDateTime(instant), status };
}

function buildReviewStep({ approvedAt, rejectedAt }: FormationSummary): TimelineStep {
  const title = i18n.t('business.tracker.steps.review');
  if (approvedAt) return buildDatedStep(title, approvedAt, 'done');
  if (rejectedAt) {
    return buildDatedStep(i18n.t('business.tracker.steps.reviewRejected'), rejectedAt, 'failed');
  }
  return { title, detail: i18n.t('business.tracker.steps.reviewWaiting'), status: 'current' };
}

function buildStateStep({ approvedAt, rejectedAt, filedAt }: FormationSummary): TimelineStep {
  const title = i18n.t('business.tracker.steps.state');
  if (filedAt) return buildDatedStep(title, filedAt, 'done');
  if (!approvedAt) return { title, status: 'upcoming' };
  if (rejectedAt) {
    return buildDatedStep(i18n.t('business.tracker.steps.stateRejected'), rejectedAt, 'failed');
  }
  return { title, detail: i18n.t('business.tracker.steps.stateWaiting'), status: 'current' };
}

function buildEinStep({ filedAt, einStatus, einIssuedAt }: FormationSummary): TimelineStep {
  const title = i18n.t('business.tracker.steps.ein');
  if (einIssuedAt) return buildDatedStep(title, einIssuedAt, 'done');
  if (!filedAt) {
    return { title, detail: i18n.t('business.tracker.steps.einLocked'), status: 'upcoming' };
  }
  const detailKey = einStatus === 'requested' ? 'einWaiting' : 'einReady';
  return { title, detail: i18n.t(`business.tracker.steps.${detailKey}`), status: 'current' };
}

/** Empty for a draft. */
export function buildTimeline(formation: FormationSummary): TimelineStep[] {
  if (!formation.submittedAt) return [];
  return [
    buildDatedStep(i18n.t('business.tracker.steps.submitted'), formation.submittedAt, 'done'),
    buildReviewStep(formation),
    buildStateStep(formation),
    buildEinStep(formation),
  ];
}
