/** How often a recurring invoice or a plan repeats. */
export const INTERVALS = ['weekly', 'monthly'] as const;

export type Interval = (typeof INTERVALS)[number];

export const INTERVAL_UNITS: Record<Interval, string> = { weekly: 'week', monthly: 'month' };
