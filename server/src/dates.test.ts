import { expect, test } from 'vitest';
import { getLocalDate, getNextSeriesDate } from './dates';

test.each([
  ['2027-01-31', '2027-02-28'],
  ['2027-02-28', '2027-03-31'],
  ['2027-03-31', '2027-04-30'],
  ['2027-04-29', '2027-04-30'],
])('a monthly series anchored on January 31 follows %s with %s', (afterDate, expectedDate) => {
  expect(getNextSeriesDate('2027-01-31', 'monthly', afterDate)).toBe(expectedDate);
});

test('a late run does not move a weekly series', () => {
  expect(getNextSeriesDate('2027-04-05', 'weekly', '2027-04-08')).toBe('2027-04-12');
});

test("returns the owner's date when UTC is a day ahead", () => {
  expect(getLocalDate(new Date('2027-06-11T01:30:00Z'), 'America/Los_Angeles')).toBe('2027-06-10');
});
