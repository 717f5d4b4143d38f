import { getTimeZoneOption, searchTimeZones } from './timeZones';

describe('searchTimeZones', () => {
  it.each([
    ['a country in the language of the user', 'Tyskland', 'Europe/Berlin'],
    ['a country in English', 'sweden', 'Europe/Stockholm'],
    ['a city that is not in the IANA name', 'Trondheim', 'Europe/Oslo'],
    ['a city typed without diacritics', 'arhus', 'Europe/Copenhagen'],
    ['a query with surrounding spaces', ' new york ', 'America/New_York'],
  ])('matches %s', (_description, query, expectedName) => {
    expect(searchTimeZones(query, 'nb').map(({ name }) => name)).toEqual([expectedName]);
  });

  it('ranks a country match above a city match', () => {
    expect(searchTimeZones('spa', 'en')[0]?.country).toBe('Spain');
  });

  it('does not match the middle of a word', () => {
    expect(searchTimeZones('rondheim', 'en')).toEqual([]);
  });
});

describe('getTimeZoneOption', () => {
  it('translates the country', () => {
    expect(getTimeZoneOption('Europe/Oslo', 'de').country).toBe('Norwegen');
  });

  it('resolves an alias', () => {
    expect(getTimeZoneOption('Asia/Calcutta', 'en').name).toBe('Asia/Kolkata');
  });

  it('labels a zone without a country by its name', () => {
    expect(getTimeZoneOption('Etc/UTC', 'en')).toEqual({
      name: 'Etc/UTC',
      country: 'UTC',
      cities: '',
    });
  });
});
