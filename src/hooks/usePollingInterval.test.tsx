import { focusManager, useQuery } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';

import { advanceTime } from '../../dev/testing/renderApp';
import { renderScreen } from '../../dev/testing/renderScreen';
import { navigationRef } from '../routes/navigationRef';
import { usePollingInterval } from './usePollingInterval';

async function renderPollingScreen() {
  const queryFn = jest.fn(async () => 'data');
  await renderScreen(function PollingScreen() {
    useQuery({ queryKey: ['poll'], queryFn, refetchInterval: usePollingInterval(10_000) });
    return null;
  });
  queryFn.mockClear();
  return queryFn;
}

beforeEach(() => focusManager.setFocused(true));

test('polls while the screen is focused', async () => {
  const queryFn = await renderPollingScreen();

  await advanceTime(30_000);

  expect(queryFn).toHaveBeenCalledTimes(3);
});

test('stops while another screen covers it', async () => {
  const queryFn = await renderPollingScreen();

  act(() => navigationRef.navigate('Previous'));
  await advanceTime(30_000);

  expect(queryFn).not.toHaveBeenCalled();
});

test('stops while the app is not active', async () => {
  const queryFn = await renderPollingScreen();

  focusManager.setFocused(false);
  await advanceTime(30_000);

  expect(queryFn).not.toHaveBeenCalled();
});
