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

/** Returns the number of leading items that satisfy `isMatch`, by binary search. */
function countLeadingMatches<Item>(
  items: Item[],
  isMatch: (item: Item) => boolean,
): number {
  let lowIndex = 0;
  let highIndex = items.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (isMatch(items[middleIndex]!)) {
      lowIndex = middleIndex + 1;
    } else {
      highIndex = middleIndex;
    }
  }
  return lowIndex;
}

/** For items whose equal labels are adjacent. Calls `getLabel` O(log n) times per section. */
export function splitIntoSections<Item>(
  sortedItems: Item[],
  getLabel: (item: Item) => string,
): ListSection<Item>[] {
  const sections: ListSection<Item>[] = [];
  const remainingItems = [...sortedItems];
  while (remainingItems.length > 0) {
    const label = getLabel(remainingItems[0]!);
    const itemCount = countLeadingMatches(
      remainingItems,
      item => getLabel(item) === label,
    );
    sections.push({ label, items: remainingItems.splice(0, itemCount) });
  }
  return sections;
}
