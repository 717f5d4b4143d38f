/** Awaits `action` sequentially, once per index. */
export async function repeatAction(count: number, action: (index: number) => unknown) {
  for (let index = 0; index < count; index += 1) await action(index);
}
