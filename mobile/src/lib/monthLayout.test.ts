import { getBarSegment, getMonthWeeks } from './monthLayout';

describe('getMonthWeeks', () => {
  test.each([
    ['2027-02', 4],
    ['2027-07', 5],
    ['2027-05', 6],
  ])('splits %s into %i weeks', (month, expectedWeekCount) => {
    expect(getMonthWeeks(month)).toHaveLength(expectedWeekCount);
  });

  test('puts a first day on Thursday in column 3', () => {
    expect(getMonthWeeks('2027-07')[0]?.firstColumn).toBe(3);
  });

  test("numbers the first days of January with the previous year's last ISO week", () => {
    expect(getMonthWeeks('2027-01').map((week) => week.isoWeek)).toEqual([53, 1, 2, 3, 4]);
  });

  test('includes the leap day', () => {
    expect(getMonthWeeks('2028-02').flatMap((week) => week.dates)).toContain('2028-02-29');
  });

  test('ends the last week on the first day of the next month', () => {
    expect(getMonthWeeks('2027-12').pop()?.endDate).toBe('2028-01-01');
  });
});

describe('getBarSegment', () => {
  const [firstWeek, secondWeek] = getMonthWeeks('2027-07');

  test('leaves the departure day uncovered', () => {
    expect(getBarSegment(firstWeek!, { startDate: '2027-07-02', endDate: '2027-07-05' })).toEqual({
      column: 4,
      nightCount: 3,
      continuesBefore: false,
      continuesAfter: false,
    });
  });

  test('marks both ends as continuing for a stay that spans the week', () => {
    expect(getBarSegment(secondWeek!, { startDate: '2027-06-20', endDate: '2027-08-01' })).toEqual({
      column: 0,
      nightCount: 7,
      continuesBefore: true,
      continuesAfter: true,
    });
  });
});
