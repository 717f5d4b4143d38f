import { parseChecklist } from './checklist';

test.each([
  ['- Lock up', 'Lock up'],
  ['-Lock up', 'Lock up'],
  ['– Lock up', 'Lock up'],
  ['  • Lock up', 'Lock up'],
  ['* Lock up', 'Lock up'],
  ['1. Lock up', '1. Lock up'],
  ['12) Lock up', '12) Lock up'],
  ['3 Lock up', '3 Lock up'],
])('parses "%s" as an item', (line, text) => {
  expect(parseChecklist(line)).toMatchObject([{ kind: 'item', text }]);
});

test.each(['4711 opens the box', '15:00 is check-in', '1.5 km to the shop', '-5 is cold', '---'])(
  'keeps "%s" as a paragraph',
  (text) => {
    expect(parseChecklist(text)).toMatchObject([{ kind: 'paragraph', text }]);
  },
);

test('joins adjacent text lines and drops the blank lines around items', () => {
  const blocks = parseChecklist('Welcome!\r\nKey: in the box\n\n- Water on\n\n- Heat on\n');
  expect(blocks.map(({ text }) => text)).toEqual([
    'Welcome!\nKey: in the box',
    'Water on',
    'Heat on',
  ]);
});

test('gives identical items distinct ids', () => {
  const ids = parseChecklist('- Close the window\n- Close the window').map(({ id }) => id);
  expect(new Set(ids).size).toBe(2);
});

test('keeps the id of an item that is renumbered', () => {
  const [originalItem] = parseChecklist('1. Lock up');
  const [, renumberedItem] = parseChecklist('1. Sweep\n2. Lock up');
  expect(renumberedItem).toMatchObject({ id: originalItem?.id });
});
