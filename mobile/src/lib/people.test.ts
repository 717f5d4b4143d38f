import { memberColors } from '../theme';
import { getFirstName, getInitials, getMemberColor } from './people';

test.each([
  ['Ingrid Berg', 'IB'],
  ['Anne-Marie von der Øye', 'AØ'],
  ['ole', 'O'],
  ['sara.lind@example.com', 'SL'],
  ['🌲 Cabin', '🌲C'],
])('abbreviates %s to %s', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});

test('keeps a hyphenated first name whole', () => {
  expect(getFirstName('Anne-Marie Berg')).toBe('Anne-Marie');
});

test('reuses colours when colorIndex exceeds the palette', () => {
  expect(getMemberColor(memberColors.length + 1)).toBe(memberColors[1]);
});

test('gives a non-member a colour that no member has', () => {
  expect(memberColors).not.toContain(getMemberColor(null));
});
