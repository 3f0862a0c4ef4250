import { expect, test } from 'vitest';
import { estimateAchArrival } from './bank-days';

test.for([
  ['skips a Sunday holiday observed on Monday', '2027-07-02T14:00:00Z', '2027-07-06', '2027-07-08'],
  [
    'counts the Friday before a Saturday holiday',
    '2027-12-23T15:00:00Z',
    '2027-12-24',
    '2027-12-28',
  ],
  ['leaves the same day at 16:59 in New York', '2027-01-11T21:59:00Z', '2027-01-12', '2027-01-14'],
  ['leaves the next day at 17:00 in New York', '2027-01-11T22:00:00Z', '2027-01-13', '2027-01-15'],
  [
    'leaves on the first bank day after a weekend',
    '2027-01-16T15:00:00Z',
    '2027-01-20',
    '2027-01-22',
  ],
])('%s', ([, instant, earliestArrivalOn, latestArrivalOn]) => {
  expect(estimateAchArrival(new Date(instant))).toEqual({ earliestArrivalOn, latestArrivalOn });
});
