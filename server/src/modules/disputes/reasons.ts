import type { DisputeReason } from '@/providers/card-disputes';

interface ReasonGuidance {
  title: string;
  /** What the client told their bank. */
  claim: string;
  /** The evidence that answers the claim, strongest first. */
  suggestions: string[];
}

export const REASON_GUIDANCE: Record<DisputeReason, ReasonGuidance> = {
  fraudulent: {
    title: 'Payment not authorized',
    claim: "The cardholder says they didn't make or allow this payment.",
    suggestions: [
      'A contract, estimate or receipt that they signed',
      'Messages in which they order the work or mention paying',
      'Proof that they received or used the work',
    ],
  },
  unrecognized: {
    title: 'Payment not recognized',
    claim: "The client doesn't recognize this payment on their statement.",
    suggestions: [
      'A contract or estimate that shows your business name',
      'Messages in which they agree to the price',
      'Earlier payments from them that they did not dispute',
    ],
  },
  not_received: {
    title: 'Work not received',
    claim: "The client says they didn't get the work or goods that they paid for.",
    suggestions: [
      'The delivery email, file link or tracking record, with its date',
      'Their sign-off, or a message that mentions receiving it',
      'Photos of the finished work',
    ],
  },
  not_as_described: {
    title: 'Not as described',
    claim: "The client says the work was faulty or wasn't what you agreed.",
    suggestions: [
      'The contract or brief that says what you would deliver',
      'Photos or copies of what you delivered',
      'Their approval, or your offer to put it right',
    ],
  },
  duplicate: {
    title: 'Charged twice',
    claim: 'The client says they paid more than once for the same thing.',
    suggestions: [
      'The invoice or receipt for the other payment',
      'Anything that shows the two payments were for different work',
      'Proof of the refund, if you already gave one',
    ],
  },
  plan_cancelled: {
    title: 'Charged after canceling',
    claim: 'The client says they canceled their recurring payment before this charge.',
    suggestions: [
      'The agreement, with the cancellation terms that they accepted',
      'Messages that show when they asked to cancel, or that they never did',
      'Proof that you worked for them in this period',
    ],
  },
  refund_not_received: {
    title: 'Refund not received',
    claim: 'The client says you owe them a refund that never arrived.',
    suggestions: [
      'Proof of the refund, with its date and amount',
      'The refund terms that they accepted',
      'Messages that explain why no refund was due',
    ],
  },
  other: {
    title: 'Payment disputed',
    claim: "The client's bank gave no specific reason.",
    suggestions: [
      'The contract or estimate that they agreed to',
      'Proof that you delivered the work',
      'Your messages with them about this payment',
    ],
  },
};
