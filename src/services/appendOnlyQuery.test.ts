import { InfiniteQueryObserver, QueryClient } from '@tanstack/react-query';

import { createAppendOnlyQuery } from './appendOnlyQuery';

const PAGE_SIZE = 10;

function createDescendingIds(firstId: number, count: number) {
  return Array.from({ length: count }, (_, index) => String(firstId - index));
}

/** Loads `pageCount` pages of a list whose ids count down from 1,000. */
async function loadPages(pageCount: number) {
  const server = { newestId: 1000 };
  const fetchPage = jest.fn(async (cursor: string | undefined) => {
    const ids = createDescendingIds(cursor ? Number(cursor) - 1 : server.newestId, PAGE_SIZE);
    return { items: ids.map((id) => ({ id })), nextCursor: ids.at(-1) };
  });
  const observer = new InfiniteQueryObserver(
    new QueryClient(),
    createAppendOnlyQuery(['list'], fetchPage),
  );
  for (let index = 0; index < pageCount; index += 1) await observer.fetchNextPage();
  fetchPage.mockClear();
  const listIds = () =>
    observer.getCurrentResult().data?.pages.flatMap((page) => page.items.map(({ id }) => id)) ?? [];
  return { server, fetchPage, observer, listIds };
}

test.each([
  [0, 3],
  [1, 4],
  [25, 6],
])(
  'with %i new records, a refetch of 50 pages makes %i requests',
  async (newCount, requestCount) => {
    const { server, fetchPage, observer } = await loadPages(50);
    server.newestId += newCount;

    await observer.refetch();

    expect(fetchPage).toHaveBeenCalledTimes(requestCount);
  },
);

test.each([0, 1, 10, 25])(
  '%i new records join the cached ones without a gap or a duplicate',
  async (newCount) => {
    const { server, observer, listIds } = await loadPages(8);
    server.newestId += newCount;

    await observer.refetch();
    await observer.fetchNextPage();

    expect(listIds()).toEqual(createDescendingIds(server.newestId, listIds().length));
  },
);

test('a refetch without new records keeps every loaded record', async () => {
  const { observer, listIds } = await loadPages(50);

  await observer.refetch();

  expect(listIds()).toHaveLength(500);
});
