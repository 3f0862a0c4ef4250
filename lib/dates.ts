import moment from 'moment';
import { i18n } from './i18n';

const DATE_FORMAT = 'YYYY-MM-DD';
const NEARBY_MONTH_COUNT = 6;

/** Reads the phone's own calendar fields, so that an evening pick is not UTC's next day. */
export function formatCalendarDate(date: Date): string {
  return moment(date).format(DATE_FORMAT);
}

export function parseCalendarDate(date: string): Date {
  return moment(date, DATE_FORMAT).toDate();
}

/** Returns today's date in `timeZone`, as `YYYY-MM-DD`. */
export function getToday(timeZone: string): string {
  return moment(new Date().toLocaleDateString('en-US', { timeZone }), 'M/D/YYYY').format(
    DATE_FORMAT,
  );
}

export function addDays(date: string, dayCount: number): string {
  return moment(date).add(dayCount, 'days').format(DATE_FORMAT);
}

export function countDaysBetween(startDate: string, endDate: string): number {
  return moment.utc(endDate).diff(moment.utc(startDate), 'days');
}

/** Formats a date or an instant as "Jan 8", with the year when it is distant and not this year. */
export function formatShortDate(dateOrInstant: string): string {
  const value = moment(dateOrInstant);
  const isYearObvious =
    value.isSame(moment(), 'year') || Math.abs(value.diff(moment(), 'months')) < NEARBY_MONTH_COUNT;
  return value.format(isYearObvious ? 'MMM D' : 'MMM D, YYYY');
}

/** "January 8, 2027". */
export function formatLongDate(dateOrInstant: string): string {
  return moment(dateOrInstant).format('MMMM D, YYYY');
}

/** "Today", "Yesterday", "Tomorrow", or the short date. */
export function formatDay(dateOrInstant: string): string {
  const dayOffset = moment(dateOrInstant).startOf('day').diff(moment().startOf('day'), 'days');
  if (dayOffset === 0) return i18n.t('common.today');
  if (Math.abs(dayOffset) === 1)
    return i18n.t(dayOffset > 0 ? 'common.tomorrow' : 'common.yesterday');
  return formatShortDate(dateOrInstant);
}

/** "Dec 30, 10:04 AM", in the phone's time zone. */
export function formatDateTime(instant: string): string {
  return `${formatShortDate(instant)}, ${moment(instant).format('h:mm A')}`;
}

/** "today at 9:12 AM" or "Jan 8 at 9:12 AM", for the middle of a sentence. */
export function formatUpdateTime(instant: string | number): string {
  const value = moment(instant);
  const time = value.format('h:mm A');
  return value.isSame(moment(), 'day')
    ? i18n.t('common.todayAt', { time })
    : i18n.t('common.dateAt', { date: formatShortDate(value.toISOString()), time });
}
