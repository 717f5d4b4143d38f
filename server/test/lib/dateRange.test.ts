import { describe, expect, it } from 'vitest';
import {
  addDaysToDate,
  addMonthsToDate,
  areRangesOverlapping,
  countNights,
} from '../../src/lib/dateRange.js';

describe('countNights', () => {
  it.each([
    ['2027-07-10', '2027-07-14', 4],
    ['2027-03-27', '2027-03-29', 2],
    ['2028-02-28', '2028-03-01', 2],
  ])('counts %s to %s as %i', (startDate, endDate, expectedCount) => {
    expect(countNights({ startDate, endDate })).toBe(expectedCount);
  });
});

describe('addDaysToDate', () => {
  it('crosses the end of a year', () => {
    expect(addDaysToDate('2027-12-31', 1)).toBe('2028-01-01');
  });
});

describe('addMonthsToDate', () => {
  it('clamps to the last day of a shorter month', () => {
    expect(addMonthsToDate('2027-11-30', 3)).toBe('2028-02-29');
  });
});

describe('areRangesOverlapping', () => {
  it.each([
    ['2027-07-07', true],
    ['2027-07-08', false],
  ])('for a departure on the 8th and an arrival on %s is %s', (startDate, expected) => {
    const range = { startDate: '2027-07-05', endDate: '2027-07-08' };

    expect(areRangesOverlapping(range, { startDate, endDate: '2027-07-09' })).toBe(expected);
  });
});
