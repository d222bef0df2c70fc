import type { Page } from './types';

const MAX_PAGE_SIZE = 100;

/** Every item of a list that does not grow with history, such as the options of a picker. */
export async function fetchAllPages<Item>(
  fetchPage: (query: { cursor: string | undefined; limit: number }) => Promise<Page<Item>>,
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await fetchPage({ cursor, limit: MAX_PAGE_SIZE });
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor !== undefined);
  return items;
}
