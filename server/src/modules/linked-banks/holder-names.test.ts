import { expect, test } from 'vitest';
import { hasMatchingHolder } from './holder-names';

test.for([
  ['VEGA, NORA M', 'Nora Vega'],
  ['ZOE ONEILL NUNEZ', 'Zoë O’Neill-Núñez'],
  ['LUKASZ NOWAK', 'Łukasz Nowak'],
  ['Sam Ortiz', 'Sam Luis Ortiz Jr.'],
])('matches the holder %s to %s', ([holderName, legalName]) => {
  expect(hasMatchingHolder(['Someone Else', holderName], legalName)).toBe(true);
});

test.for(['Luis Vega', 'Nora Vegas', ''])('does not match the holder "%s"', (holderName) => {
  expect(hasMatchingHolder([holderName], 'Nora Vega')).toBe(false);
});
