import { t } from 'i18next';
import { createQueryClient } from '../api/queryClient';
import { createFormatter } from '../i18n/formatter';
import { initializeI18n } from '../i18n/i18n';
import { formatLastUpdate, getLastUpdate } from './lastUpdate';

beforeAll(initializeI18n);

test.each([
  ['2027-07-07T00:15', 'last updated today at 00:15'],
  ['2027-07-06T23:59', 'last updated yesterday at 23:59'],
  ['2027-03-28T08:15', 'last updated 28\u00a0Mar at 08:15'],
  ['2026-12-30T08:15', 'last updated 30\u00a0Dec 2026 at 08:15'],
])('formats %s as "%s"', (localTime, expected) => {
  expect(formatLastUpdate(new Date(localTime), '2027-07-07', t, createFormatter('en'))).toBe(
    expected,
  );
});

test('ignores an optimistic update of the property list', () => {
  const queryClient = createQueryClient();
  queryClient.setQueryData(['property', 'id', 'stays', 2027], [], { updatedAt: 1_000 });
  queryClient.setQueryData(['properties'], [], { updatedAt: 2_000 });
  expect(getLastUpdate(queryClient)).toEqual(new Date(1_000));
});
