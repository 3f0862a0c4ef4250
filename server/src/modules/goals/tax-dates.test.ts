import { expect, test } from 'vitest';
import { getNextEstimatedTaxDate } from './tax-dates';

test.for([
  ['the deadline itself', '2027-01-15', '2027-01-15'],
  ['an ordinary weekday', '2027-01-16', '2027-04-15'],
  ['a Saturday before Martin Luther King Jr. Day', '2027-09-16', '2028-01-18'],
  ['a day between the 15th and a moved deadline', '2028-01-17', '2028-01-18'],
  ['Martin Luther King Jr. Day on the 15th', '2029-01-01', '2029-01-16'],
  ['Emancipation Day observed on Friday', '2022-03-01', '2022-04-18'],
  ['Emancipation Day on Monday', '2029-03-01', '2029-04-17'],
  ['Emancipation Day observed on Monday', '2028-03-01', '2028-04-18'],
  ['a Sunday', '2025-05-01', '2025-06-16'],
] as const)('finds the estimated-tax date for %s', ([, today, expectedDate]) => {
  expect(getNextEstimatedTaxDate(today)).toBe(expectedDate);
});
