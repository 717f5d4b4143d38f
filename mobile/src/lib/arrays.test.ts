import { moveItem, toggleItem } from './arrays';

test('toggleItem appends a missing item', () => {
  expect(toggleItem(['a'], 'b')).toEqual(['a', 'b']);
});

test('toggleItem removes a contained item', () => {
  expect(toggleItem(['a', 'b'], 'a')).toEqual(['b']);
});

test.each([
  [0, ['b', 'a', 'c']],
  [2, ['a', 'c', 'b']],
])('moveItem moves an item to index %i', (targetIndex, expectedItems) => {
  expect(moveItem(['a', 'b', 'c'], 'b', targetIndex)).toEqual(expectedItems);
});
