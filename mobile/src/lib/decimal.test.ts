import { formatDecimal, parseDecimal } from './decimal';

test.each([
  ['84', 84],
  ['84,5', 84.5],
  [' 84.25 ', 84.25],
  [' ', null],
  ['1,200', Number.NaN],
  ['8,4,5', Number.NaN],
  ['large', Number.NaN],
])('parses "%s" as %s', (text, expectedValue) => {
  expect(parseDecimal(text)).toBe(expectedValue);
});

test("formats with the locale's decimal separator and no grouping", () => {
  expect(formatDecimal(1200.5, 'de')).toBe('1200,5');
});
