import { getFixedT } from 'i18next';
import { createFormatter } from './formatter';
import { initializeI18n } from './i18n';

beforeAll(() => {
  jest.useFakeTimers({ now: new Date('2027-07-07T12:00') });
  initializeI18n();
});

test.each([
  ['en', '2027-07-16', '2027-07-20', '16 – 20\u00a0Jul'],
  ['en', '2027-07-29', '2027-08-01', '29\u00a0Jul – 1\u00a0Aug'],
  ['en', '2028-02-04', '2028-02-06', '4 – 6\u00a0Feb 2028'],
  ['en', '2027-12-29', '2028-01-02', '29\u00a0Dec 2027 – 2\u00a0Jan 2028'],
  ['de', '2027-07-16', '2027-07-20', '16. – 20.\u00a0Juli'],
  ['fr', '2027-07-29', '2027-08-01', '29\u00a0juil. – 1er\u00a0août'],
] as const)(
  'formats a range in %s from %s to %s as "%s"',
  (locale, startDate, endDate, expectedText) => {
    expect(createFormatter(locale).formatDateRange({ startDate, endDate })).toBe(expectedText);
  },
);

test("uses the language's decimal separator", () => {
  expect(createFormatter('nb').formatNumber(84.5)).toBe('84,5');
});

test('treats a timestamp ahead of the device clock as the present', () => {
  expect(createFormatter('en').formatTimeAgo('2027-07-08T00:00:00Z')).toBe(
    'less than a minute ago',
  );
});

test('uses the singular for zero in French', () => {
  expect(getFixedT('fr')('common.nightCount', { count: 0 })).toMatch(/^0\snuit$/);
});
