export interface ListSection<Item> {
  label: string;
  items: Item[];
}

/** One section per label, in the order in which the labels first occur. */
export function groupIntoSections<Item>(
  items: Item[],
  getLabel: (item: Item) => string,
): ListSection<Item>[] {
  const sections = new Map<string, ListSection<Item>>();
  for (const item of items) {
    const label = getLabel(item);
    const section = sections.get(label) ?? { label, items: [] };
    section.items.push(item);
    sections.set(label, section);
  }
  return [...sections.values()];
}
