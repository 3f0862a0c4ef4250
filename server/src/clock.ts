/** Business time: due dates, schedules and record timestamps. Tokens and codes use system time. */
export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };
