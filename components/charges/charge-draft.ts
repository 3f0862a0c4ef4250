import type { Client, PlanInput } from '@/lib/api/generated';

export type Payer = Pick<Client, 'id' | 'name' | 'email'>;

/** What the owner entered in the first step of the Charge screen. */
export interface ChargeDraft {
  client: Payer;
  amountCents: number;
  /** Absent for a one-time charge. */
  interval?: PlanInput['interval'];
  description?: string;
}

/** `hosted` and `email` both lead to the hosted page: on this phone, or from the client's inbox. */
export type ChargeChannel = 'saved' | 'reader' | 'hosted' | 'email';
