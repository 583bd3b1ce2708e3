/** The list without `item` if it has it, and otherwise with it at the end. */
export function toggled<Item>(list: readonly Item[], item: Item): Item[] {
  return list.includes(item) ? list.filter((other) => other !== item) : [...list, item];
}

export function moved<Item>(list: readonly Item[], from: number, to: number): Item[] {
  const reordered = [...list];
  reordered.splice(to, 0, ...reordered.splice(from, 1));
  return reordered;
}
