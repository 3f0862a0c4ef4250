import { allForYear } from '@18f/us-federal-holidays';
import moment from 'moment-timezone';
import { addDays } from './dates';
import { POLICY } from './policy';

export interface ArrivalEstimate {
  earliestArrivalOn: string;
  latestArrivalOn: string;
}

const WEEKEND_DAYS = [0, 6];
const holidaysByYear = new Map<number, Set<string>>();

/** The Federal Reserve observes a Sunday holiday on Monday, and stays open before a Saturday one. */
function getHolidays(year: number): Set<string> {
  const holidays =
    holidaysByYear.get(year) ??
    new Set(allForYear(year, { shiftSaturdayHolidays: false }).map(({ dateString }) => dateString));
  holidaysByYear.set(year, holidays);
  return holidays;
}

function isBankDay(date: string): boolean {
  const midnight = new Date(date);
  return (
    !WEEKEND_DAYS.includes(midnight.getUTCDay()) &&
    !getHolidays(midnight.getUTCFullYear()).has(date)
  );
}

function addBankDays(date: string, dayCount: number): string {
  let bankDay = date;
  for (let index = 0; index < dayCount; index += 1) {
    do bankDay = addDays(bankDay, 1);
    while (!isBankDay(bankDay));
  }
  return bankDay;
}

/** Estimates when an ACH transfer arrives. After the cutoff, it leaves on the next bank day. */
export function estimateAchArrival(startedAt: Date): ArrivalEstimate {
  const { timeZone, cutoffHour, minimumAchDays, maximumAchDays } = POLICY.bank;
  const bankTime = moment.tz(startedAt, timeZone);
  const date = bankTime.format('YYYY-MM-DD');
  const delayDays = isBankDay(date) && bankTime.hour() < cutoffHour ? 0 : 1;
  const earliestArrivalOn = addBankDays(date, delayDays + minimumAchDays);
  return {
    earliestArrivalOn,
    latestArrivalOn: addBankDays(earliestArrivalOn, maximumAchDays - minimumAchDays),
  };
}
