import { describe, expect, it } from 'vitest';
import { formatStayNotification, getStayLabel } from '../../src/i18n/stayText.js';

const stay = {
  kind: 'booked',
  title: null,
  guestName: 'Ole Dahl',
  startDate: '2027-07-29',
  endDate: '2027-08-01',
};
const change = { propertyName: 'Solbakken', action: 'created', stay, stayCount: 1 };

// ICU releases differ in the kind of space that they put in dates and numbers.
function formatBody(locale, overrides) {
  return formatStayNotification(locale, { ...change, ...overrides }).body.replaceAll(/\s/g, ' ');
}

describe('getStayLabel', () => {
  it('prefers the title to the guest name', () => {
    expect(getStayLabel('en', { ...stay, title: 'Easter' })).toBe('Easter');
  });

  it('falls back to the translated kind', () => {
    expect(getStayLabel('sv', { kind: 'booked', title: null, guestName: null })).toBe('Bokat');
  });
});

describe('formatStayNotification', () => {
  it('uses the property name as the title', () => {
    expect(formatStayNotification('en', change).title).toBe('Solbakken');
  });

  it.each([
    ['created', 'New stay: Ole Dahl, 29 Jul – 1 Aug 2027'],
    ['changed', 'Stay changed: Ole Dahl, 29 Jul – 1 Aug 2027'],
    ['removed', 'Stay removed: Ole Dahl, 29 Jul – 1 Aug 2027'],
  ])('describes one %s stay', (action, expectedBody) => {
    expect(formatBody('en', { action })).toBe(expectedBody);
  });

  it('formats the count and dates of many stays for the locale', () => {
    expect(formatBody('de', { stayCount: 1200 })).toBe(
      '1.200 neue Aufenthalte. Der erste: 29. Juli – 1. Aug. 2027',
    );
  });

  it('keeps markup and translation syntax in a title as text', () => {
    const title = '<b>A & B</b> {{dateRange}} $t(tagline) $&';

    expect(formatBody('en', { stay: { ...stay, title } })).toBe(
      `New stay: ${title}, 29 Jul – 1 Aug 2027`,
    );
  });
});
