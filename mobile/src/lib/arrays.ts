/** Removes `item` if `items` contains it, and appends it otherwise. */
export function toggleItem<Item>(items: Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}

export function moveItem<Item>(items: Item[], item: Item, targetIndex: number): Item[] {
  const otherItems = items.filter((other) => other !== item);
  return [...otherItems.slice(0, targetIndex), item, ...otherItems.slice(targetIndex)];
}
