import moment from 'moment-timezone';
import { addDays, countDaysBetween, getLocalDate } from '@/dates';
import { runDueWork } from '@/jobs/due-work';
import { periodicSyncWork } from '@/modules/linked-banks/sync';
import { DUE_WORK } from '@/modules/registry';
import { moveClock, runUntilIdle, type Sandbox } from '../sandbox';

export const TIME_ZONE = 'America/New_York';
export const HISTORY_DAY_COUNT = 365;

/** Just after the fake bank settles the day's transfers. */
const DAY_START_TIME = '09:05';
const STEP_INTERVAL_MINUTES = 53;

// A bank sync is due every day, so it cannot show whether a day has work.
const DATED_WORK = DUE_WORK.filter((work) => work !== periodicSyncWork);

type Step = () => Promise<unknown>;

/** Steps that run in date order. A negative `daysAgo` is a day in the future. */
export interface Timeline {
  getDate(daysAgo: number): string;
  getDaysAgo(date: string): number;
  /** A running step may schedule others, on its own day or later. */
  schedule(daysAgo: number, step: Step): void;
  /** Moves the clock through each day, and leaves it at `endInstant` with no work due. */
  run(): Promise<void>;
}

export function createTimeline(sandbox: Sandbox, endInstant: Date): Timeline {
  const today = getLocalDate(endInstant, TIME_ZONE);
  const stepsByDaysAgo = new Map<number, Step[]>();
  const getDate = (daysAgo: number) => addDays(today, -daysAgo);

  function moveClockWithinDay(daysAgo: number, minuteCount: number): Promise<void> {
    const instant = moment
      .tz(`${getDate(daysAgo)} ${DAY_START_TIME}`, TIME_ZONE)
      .add(minuteCount, 'minutes');
    return sandbox.clock.moveTo(moment.min(instant, moment(endInstant)).toDate());
  }

  async function runDay(daysAgo: number): Promise<void> {
    await moveClockWithinDay(daysAgo, 0);
    if (await runDueWork(sandbox.dependencies, DATED_WORK)) await runUntilIdle(sandbox);
    for (const [index, step] of (stepsByDaysAgo.get(daysAgo) ?? []).entries()) {
      // The remainder varies the time of day from one date to the next.
      const offsetMinutes = daysAgo % STEP_INTERVAL_MINUTES;
      await moveClockWithinDay(daysAgo, (index + 1) * STEP_INTERVAL_MINUTES + offsetMinutes);
      await step();
    }
  }

  return {
    getDate,
    getDaysAgo: (date) => countDaysBetween(date, today),
    schedule(daysAgo, step) {
      const steps = stepsByDaysAgo.get(daysAgo) ?? [];
      steps.push(step);
      stepsByDaysAgo.set(daysAgo, steps);
    },
    async run() {
      for (let daysAgo = HISTORY_DAY_COUNT; daysAgo >= 0; daysAgo -= 1) await runDay(daysAgo);
      await moveClock(sandbox, endInstant);
    },
  };
}
