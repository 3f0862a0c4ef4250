import moment from 'moment-timezone';

const DATE_FORMAT = 'YYYY-MM-DD';

/** Returns the calendar date of `instant` in `timeZone`, as `YYYY-MM-DD`. */
export function getLocalDate(instant: Date, timeZone: string): string {
  return moment.tz(instant, timeZone).format(DATE_FORMAT);
}

export function addDays(date: string, dayCount: number): string {
  // `Date` takes a fraction of moment's time, and each transfer calls this several times.
  const midnight = new Date(date);
  midnight.setUTCDate(midnight.getUTCDate() + dayCount);
  return midnight.toISOString().slice(0, DATE_FORMAT.length);
}

export function countDaysBetween(startDate: string, endDate: string): number {
  return moment.utc(endDate).diff(moment.utc(startDate), 'days');
}

/**
 * Returns the first date of a series that is later than `afterDate`. Each date is computed from
 * `anchorDate`, so a series anchored on January 31 gives February 28 and then March 31.
 */
export function getNextSeriesDate(
  anchorDate: string,
  interval: 'weekly' | 'monthly',
  afterDate: string,
): string {
  const unit = interval === 'weekly' ? 'weeks' : 'months';
  const getDateAt = (index: number) => moment.utc(anchorDate).add(index, unit).format(DATE_FORMAT);
  const elapsedCount = Math.max(moment.utc(afterDate).diff(moment.utc(anchorDate), unit), 0);
  let index = elapsedCount;
  while (getDateAt(index) <= afterDate) index += 1;
  return getDateAt(index);
}

/** Formats `YYYY-MM-DD` for people: "January 18, 2027". */
export function formatLongDate(date: string): string {
  return moment.utc(date).format('MMMM D, YYYY');
}

/** Formats an instant for people: "January 18, 2027 at 3:00 PM PST". */
export function formatLongInstant(instant: Date, timeZone: string): string {
  return moment.tz(instant, timeZone).format('MMMM D, YYYY [at] h:mm A z');
}
