import moment from 'moment';
import { addDays } from '@/dates';

const ESTIMATED_TAX_DAYS = ['01-15', '04-15', '06-15', '09-15'];
const [SUNDAY, MONDAY, FRIDAY, SATURDAY] = [0, 1, 5, 6];

/** Only two legal holidays can fall on or just after an estimated-tax day. */
function isTaxHoliday(day: moment.Moment): boolean {
  const monthAndDay = day.format('MM-DD');
  const isKingDay = day.day() === MONDAY && monthAndDay >= '01-15' && monthAndDay <= '01-21';
  // D.C.'s Emancipation Day is April 16. On a weekend, the nearest weekday is observed.
  const isEmancipationDay =
    monthAndDay === '04-16' ||
    (monthAndDay === '04-15' && day.day() === FRIDAY) ||
    (monthAndDay === '04-17' && day.day() === MONDAY);
  return isKingDay || isEmancipationDay;
}

function moveToBusinessDay(date: string): string {
  const day = moment.utc(date);
  const isClosed = day.day() === SATURDAY || day.day() === SUNDAY || isTaxHoliday(day);
  return isClosed ? moveToBusinessDay(addDays(date, 1)) : date;
}

/** Returns the first federal estimated-tax deadline on or after `today`. */
export function getNextEstimatedTaxDate(today: string): string {
  const year = moment.utc(today).year();
  const dates = ESTIMATED_TAX_DAYS.map((monthAndDay) =>
    moveToBusinessDay(`${year}-${monthAndDay}`),
  );
  return dates.find((date) => date >= today) ?? moveToBusinessDay(`${year + 1}-01-15`);
}
