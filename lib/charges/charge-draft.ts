import type { PlanInput } from '@/lib/api/generated';
import type { ClientSummary } from '@/lib/clients/client-summary';

/** What the owner entered in the first step of the Charge screen. */
export interface ChargeDraft {
  client: ClientSummary;
  amountCents: number;
  /** Absent for a one-time charge. */
  interval?: PlanInput['interval'];
  description?: string;
}

/** `hosted` and `email` both lead to the hosted page: on this phone, or from the client's inbox. */
export type ChargeChannel = 'saved' | 'reader' | 'hosted' | 'email';
