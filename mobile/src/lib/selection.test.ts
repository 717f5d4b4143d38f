import { filterSelection, getSelectedRange, selectDate } from './selection';

const openSelection = { startDate: '2027-07-10', endDate: null };
const completeSelection = { startDate: '2027-07-10', endDate: '2027-07-12' };

describe('selectDate', () => {
  test('sets the start at the first tap', () => {
    expect(selectDate(null, '2027-07-10')).toEqual(openSelection);
  });

  test('sets the departure day at the second tap', () => {
    expect(selectDate(openSelection, '2027-07-12')).toEqual(completeSelection);
  });

  test('moves the start when the second tap is before it', () => {
    expect(selectDate(openSelection, '2027-07-08')).toEqual({
      startDate: '2027-07-08',
      endDate: null,
    });
  });

  test('clears the selection at a tap on the start', () => {
    expect(selectDate(completeSelection, '2027-07-10')).toBeNull();
  });

  test('starts a new selection at a third tap', () => {
    expect(selectDate(completeSelection, '2027-07-20')).toEqual({
      startDate: '2027-07-20',
      endDate: null,
    });
  });
});

test('reads a single tap on New Year’s Eve as one night', () => {
  expect(getSelectedRange({ startDate: '2027-12-31', endDate: null }).endDate).toBe('2028-01-01');
});

describe('filterSelection', () => {
  const week = { startDate: '2027-07-12', endDate: '2027-07-19' };

  test('keeps a selection whose departure day is in the range', () => {
    expect(filterSelection(completeSelection, week)).toBe(completeSelection);
  });

  test('returns null for a selection before the range', () => {
    expect(filterSelection(openSelection, week)).toBeNull();
  });
});
