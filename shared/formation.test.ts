import { expect, test } from 'vitest';
import {
  hasValidSuffix,
  isPostOfficeBox,
  isZipCodeInState,
  listFlaggedWords,
  splitEvenly,
  sumBasisPoints,
} from './formation';

test.for([
  ['Vega Studio LLC', 'llc', true],
  ['Vega Studio, l.l.c.', 'llc', true],
  ['Vega Studio,L.L.C', 'llc', true],
  [' Vega Studio llc. ', 'llc', true],
  ['Vega Studio, Inc', 'c_corp', true],
  ['Vega Studio CORP.', 'c_corp', true],
  ['Vega Studio Inc.', 'llc', false],
  ['Vega Studio LLC', 'c_corp', false],
  ['Vega Zinc', 'c_corp', false],
  ['LLC', 'llc', false],
  [', LLC', 'llc', false],
] as const)('judges the suffix of "%s" for %s as %s', ([name, entityType, expected]) => {
  expect(hasValidSuffix(name, entityType)).toBe(expected);
});

test('flags restricted words as whole words only', () => {
  expect(listFlaggedWords('Burbank Trust & INSURANCE, Inc.')).toEqual(['trust', 'insurance']);
});

test('sums 33.4, 33.3 and 33.3 to exactly 100 percent', () => {
  expect(sumBasisPoints([33.4, 33.3, 33.3])).toBe(10_000);
});

test('gives the remainder of an even split to the first members', () => {
  expect(splitEvenly(6)).toEqual([16.67, 16.67, 16.67, 16.67, 16.66, 16.66]);
});

test.for([
  ['P.O. Box 12', true],
  ['po box 12', true],
  ['12 Tempo Boxwood Lane', false],
] as const)('judges "%s" as a post office box: %s', ([streetAddress, expected]) => {
  expect(isPostOfficeBox(streetAddress)).toBe(expected);
});

test.for([
  ['19801-1234', 'DE', true],
  ['82001', 'WY', true],
  ['82001', 'DE', false],
  ['198', 'DE', false],
] as const)('judges ZIP code %s as inside %s: %s', ([zip, state, expected]) => {
  expect(isZipCodeInState(zip, state)).toBe(expected);
});
