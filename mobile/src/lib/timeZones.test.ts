import { getTimeZoneOption, searchTimeZones } from './timeZones';

describe('searchTimeZones', () => {
  test.each([
    ['a country in the language of the user', 'Tyskland', 'Europe/Berlin'],
    ['a country in English', 'sweden', 'Europe/Stockholm'],
    ['a city that is not in the IANA name', 'Trondheim', 'Europe/Oslo'],
    ['a city typed without diacritics', 'arhus', 'Europe/Copenhagen'],
    ['a query with surrounding spaces', ' new york ', 'America/New_York'],
  ])('matches %s', (_description, query, expectedName) => {
    expect(searchTimeZones(query, 'nb').map(({ name }) => name)).toEqual([expectedName]);
  });

  test('ranks a country match above a city match', () => {
    expect(searchTimeZones('spa', 'en')[0]?.country).toBe('Spain');
  });

  test('does not match the middle of a word', () => {
    expect(searchTimeZones('rondheim', 'en')).toEqual([]);
  });
});

describe('getTimeZoneOption', () => {
  test('translates the country', () => {
    expect(getTimeZoneOption('Europe/Oslo', 'de').country).toBe('Norwegen');
  });

  test('resolves an alias', () => {
    expect(getTimeZoneOption('Asia/Calcutta', 'en').name).toBe('Asia/Kolkata');
  });

  test('labels a zone without a country by its name', () => {
    expect(getTimeZoneOption('Etc/UTC', 'en')).toEqual({
      name: 'Etc/UTC',
      country: 'UTC',
      cities: '',
    });
  });
});
