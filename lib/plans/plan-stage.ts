import type { Tone } from '@/constants/tones';
import type { Plan } from '@/lib/api/generated';

export type PlanStage = 'active' | 'retrying' | NonNullable<Plan['stopReason']>;

export const PLAN_STAGE_TONES: Record<PlanStage, Tone> = {
  active: 'success',
  retrying: 'warning',
  deactivated: 'muted',
  declined: 'error',
  method_removed: 'error',
  cancelled_by_client: 'muted',
};

export function getPlanStage(plan: Plan): PlanStage {
  return plan.stopReason ?? (plan.lastRun.retryOn ? 'retrying' : 'active');
}
