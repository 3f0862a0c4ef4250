import { expect, test } from 'vitest';
import { isAdult, parseTaxId, parseZipCode } from './identity';

test.each(['123-45-6789', '123 45 6789', ' 123456789 '])('accepts SSN %j', (text) => {
  expect(parseTaxId(text)).toBe('123456789');
});

test('accepts an ITIN', () => {
  expect(parseTaxId('912-70-1234')).toBe('912701234');
});

test.each(['000-12-3456', '666-12-3456', '123-00-4567', '123-45-0000', '912-93-1234', '12345678'])(
  'rejects tax id %s',
  (text) => {
    expect(parseTaxId(text)).toBeNull();
  },
);

test.each(['97205-1234', '97205 1234', '972051234'])('normalizes ZIP+4 code %j', (text) => {
  expect(parseZipCode(text)).toBe('97205-1234');
});

test.each([
  ['2009-01-10', true],
  ['2009-01-11', false],
])('isAdult for dateOfBirth %s on 2027-01-10 is %s', (dateOfBirth, expected) => {
  expect(isAdult(dateOfBirth, '2027-01-10')).toBe(expected);
});
