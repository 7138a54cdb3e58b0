/** Returns a Map, because a client-chosen id such as "constructor" is unsafe as an object key. */
export function groupById<Item>(
  items: readonly Item[],
  getId: (item: Item) => string,
): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const id = getId(item);
    const group = groups.get(id) ?? [];
    group.push(item);
    groups.set(id, group);
  }
  return groups;
}
