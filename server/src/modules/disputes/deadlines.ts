import moment from 'moment';
import { createConflict } from '@/http/problem';
import { POLICY } from '@/policy';
import type { DisputeRow } from './tables';

function subtractDays(instant: Date, dayCount: number): Date {
  return moment.utc(instant).subtract(dayCount, 'days').toDate();
}

export function calculateRespondBy(evidenceDueAt: Date): Date {
  return subtractDays(evidenceDueAt, POLICY.disputes.networkMarginDays);
}

/** Returns the first reminder after `now`, or `respondBy` when none is left. */
export function getNextActionInstant(respondBy: Date, now: Date): Date {
  const reminders = POLICY.disputes.reminderDays.map((days) => subtractDays(respondBy, days));
  return reminders.find((instant) => instant > now) ?? respondBy;
}

function isAwaitingResponse(dispute: DisputeRow): boolean {
  return dispute.status === 'open' && dispute.response === null;
}

export function isDisputeLocked(dispute: DisputeRow, now: Date): boolean {
  return !isAwaitingResponse(dispute) || now >= dispute.respondBy;
}

/** Throws 409 `dispute_locked` once the dispute has a response or `respondBy` has passed. */
export function assertDisputeUnlocked(dispute: DisputeRow, now: Date): void {
  if (!isDisputeLocked(dispute, now)) return;
  throw createConflict({
    code: 'dispute_locked',
    detail: `disputeId ${dispute.id} has status ${dispute.status}, response ${dispute.response} and respondBy ${dispute.respondBy.toISOString()}`,
    userMessage:
      now >= dispute.respondBy
        ? "The deadline has passed, so this dispute can't be changed."
        : "This dispute has already been answered, so it can't be changed.",
  });
}
