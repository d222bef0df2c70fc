interface PageQuery {
  cursor?: string | null;
  limit?: number;
}

const DEFAULT_PAGE_SIZE = 30;

/** One page of `items`. The cursor is an offset. */
export function createPage<Item>(items: Item[], query: PageQuery = {}) {
  const start = Number(query.cursor ?? 0);
  const end = start + (query.limit ?? DEFAULT_PAGE_SIZE);
  return { items: items.slice(start, end), nextCursor: end < items.length ? String(end) : null };
}
