import moment from 'moment';
import type { Tone } from '@/constants/tones';
import type { DisputeSummary } from '@/lib/api/generated';
import { i18n } from '@/lib/i18n';

export type DisputeStage = 'needs_response' | 'expired' | 'accepted' | 'in_review' | 'won' | 'lost';

const URGENT_HOURS = 72;

const STAGE_TONES: Record<DisputeStage, Tone> = {
  needs_response: 'warning',
  expired: 'muted',
  accepted: 'muted',
  in_review: 'primary',
  won: 'success',
  lost: 'error',
};

/** The phone's clock is checked too, because a cached dispute can outlive its deadline. */
export function getDisputeStage(dispute: DisputeSummary, nowMs: number): DisputeStage {
  if (dispute.status === 'won') return 'won';
  if (dispute.response === 'accepted') return 'accepted';
  if (dispute.status === 'lost') return 'lost';
  if (dispute.status === 'evidence_submitted') return 'in_review';
  return dispute.isLocked || nowMs >= Date.parse(dispute.respondBy) ? 'expired' : 'needs_response';
}

/** Rounds down, so that it never promises more time than there is. */
function formatTimeLeft(timeLeft: moment.Duration): string {
  const hourCount = Math.floor(timeLeft.asHours());
  if (hourCount >= 48)
    return i18n.t('disputes.timeLeft.days', { count: Math.floor(timeLeft.asDays()) });
  if (hourCount >= 1) return i18n.t('disputes.timeLeft.hours', { count: hourCount });
  return i18n.t('disputes.timeLeft.minutes', { count: Math.max(timeLeft.minutes(), 1) });
}

/** A dispute that needs a response shows its countdown, and any other its stage. */
export function getDisputeBadge(
  dispute: DisputeSummary,
  nowMs: number,
): { label: string; tone: Tone } {
  const stage = getDisputeStage(dispute, nowMs);
  if (stage !== 'needs_response') {
    return { label: i18n.t(`disputes.stages.${stage}`), tone: STAGE_TONES[stage] };
  }
  const timeLeft = moment.duration(Date.parse(dispute.respondBy) - nowMs);
  const tone = timeLeft.asHours() < URGENT_HOURS ? 'error' : STAGE_TONES[stage];
  return { label: formatTimeLeft(timeLeft), tone };
}
