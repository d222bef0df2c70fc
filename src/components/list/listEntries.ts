import type { SectionHeaderProps } from '../SectionHeader';

export interface ListSections<Item> {
  /** Consecutive items with the same key form a section. */
  getKey: (item: Item) => string;
  /** `items` are the loaded ones, so the last section may still grow. */
  getHeader: (key: string, items: [Item, ...Item[]]) => SectionHeaderProps;
}

export type ListEntry<Item> =
  | { type: 'header'; key: string; getHeader: () => SectionHeaderProps }
  | { type: 'row'; key: string; item: Item; isFirst: boolean; isLast: boolean };

/** Flattens items to section headers and rows that know their position in their group. */
export function createListEntries<Item>(
  items: readonly Item[],
  getItemKey: (item: Item) => string,
  sections?: ListSections<Item>,
): ListEntry<Item>[] {
  const groups: { key: string; items: [Item, ...Item[]] }[] = [];
  for (const item of items) {
    const key = sections?.getKey(item) ?? '';
    const lastGroup = groups.at(-1);
    if (lastGroup?.key === key) lastGroup.items.push(item);
    else groups.push({ key, items: [item] });
  }

  return groups.flatMap((group): ListEntry<Item>[] => {
    const rows = group.items.map((item, index) => ({
      type: 'row' as const,
      key: getItemKey(item),
      item,
      isFirst: index === 0,
      isLast: index === group.items.length - 1,
    }));
    if (!sections) return rows;
    // Deferred, so that only the headers on screen are formatted.
    const getHeader = () => sections.getHeader(group.key, group.items);
    return [{ type: 'header', key: `header-${getItemKey(group.items[0])}`, getHeader }, ...rows];
  });
}
