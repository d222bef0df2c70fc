import { FlashList } from '@shopify/flash-list';
import { onlineManager, useInfiniteQuery, useMutation } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { createPage } from '../../../dev/fakeApi/paging';
import { advanceTime } from '../../../dev/testing/renderApp';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { ApiError, createClientError } from '../../api/ApiError';
import { createPagedQuery, queryClient } from '../../api/queryClient';
import { Button } from '../Button';
import { Text } from '../Text';
import { ListRow } from './ListRow';
import { PagedList } from './PagedList';

const createItems = (count) =>
  Array.from({ length: count }, (_, index) => ({ id: `Row ${index}` }));

async function renderList(
  items,
  fetchPage = jest.fn(async (cursor) => createPage(items, { cursor })),
) {
  function ListScreen() {
    const query = useInfiniteQuery(createPagedQuery(['rows'], fetchPage));
    const addRow = useMutation({ mutationFn: async () => items.unshift({ id: 'New row' }) });
    return (
      <PagedList
        query={query}
        header={<Button label="Add" onPress={() => addRow.mutate()} />}
        renderItem={(item) => <ListRow title={item.id} />}
        empty={<Text>Nothing yet</Text>}
      />
    );
  }
  await renderScreen(ListScreen);
  await advanceTime(1);
  return fetchPage;
}

async function failRefetch(fetchPage, error) {
  fetchPage.mockRejectedValue(error);
  await act(() => queryClient.refetchQueries());
  await advanceTime(1);
}

test('shows a skeleton while the first page loads', async () => {
  await renderList([], () => new Promise(() => undefined));

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('shows the empty state without items', async () => {
  await renderList([]);

  expect(screen.getByText('Nothing yet')).toBeOnTheScreen();
});

test('a failure shows its cause and never the empty state', async () => {
  await renderList([], jest.fn().mockRejectedValue(createClientError('timeout')));

  expect(screen.getByText(/taking too long/)).toBeOnTheScreen();
  expect(screen.queryByText('Nothing yet')).toBeNull();
});

test('Retry loads the list', async () => {
  const fetchPage = jest.fn().mockResolvedValue(createPage(createItems(1)));
  await renderList([], fetchPage.mockRejectedValueOnce(createClientError('network')));

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Row 0')).toBeOnTheScreen();
});

test('of 10,000 items it fetches one page and mounts part of it', async () => {
  const fetchPage = await renderList(createItems(10_000));

  expect(fetchPage).toHaveBeenCalledTimes(1);
  expect(screen.getAllByText(/^Row/).length).toBeLessThan(30);
});

test('reaching the end fetches the next page', async () => {
  const fetchPage = await renderList(createItems(10_000));

  fireEvent(screen.UNSAFE_getByType(FlashList), 'endReached');
  await advanceTime(1);

  expect(fetchPage).toHaveBeenLastCalledWith('30', expect.anything());
});

test('a successful mutation refreshes the list', async () => {
  await renderList(createItems(2));

  fireEvent.press(screen.getByRole('button', { name: 'Add' }));

  expect(await screen.findByText('New row')).toBeOnTheScreen();
});

test('offline, cached rows stay under a banner with their time', async () => {
  const fetchPage = await renderList(createItems(1));
  act(() => onlineManager.setOnline(false));

  await failRefetch(fetchPage, createClientError('network'));

  expect(screen.getByText("You're offline · Last updated 21:42")).toBeOnTheScreen();
  expect(screen.getByText('Row 0')).toBeOnTheScreen();
});

test('cached rows disappear once the user has lost access to them', async () => {
  const fetchPage = await renderList(createItems(1));

  await failRefetch(fetchPage, new ApiError({ code: 'not_found', message: 'Not found' }, 404));

  expect(screen.queryByText('Row 0')).toBeNull();
});
