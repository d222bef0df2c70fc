import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeApi } from '../../../dev/fakeApi';
import { findById } from '../../../dev/fakeApi/errors';
import { CARD_IDS, cardsStore, transactionsStore } from '../../../dev/fakeApi/state/cards';
import { USER_IDS } from '../../../dev/fakeApi/state/identity';
import { advanceTime, renderApp } from '../../../dev/testing/renderApp';

const MY_CARD = { route: 'MyCard', params: { cardId: CARD_IDS.otherVenue } } as const;

async function confirmBlock() {
  fireEvent.press(await screen.findByRole('button', { name: 'Block card' }));
  await screen.findByText('Block this card?');
  fireEvent.press(screen.getAllByRole('button', { name: 'Block card' }).at(-1)!);
}

test('the owner blocks a lost card', async () => {
  await renderApp(MY_CARD);

  await confirmBlock();

  expect(await screen.findByText(/^This card can't pour/)).toBeOnTheScreen();
});

test('a failed block says why', async () => {
  const { api } = await renderApp(MY_CARD);
  api.failNext('post', '/cards/{card_id}/block');

  await confirmBlock();

  expect(await screen.findByText('The service is unavailable')).toBeOnTheScreen();
});

test('a card that was unlinked meanwhile no longer shows its balance', async () => {
  const { api } = await renderApp({ route: 'MyCards' });
  findById(api.read(cardsStore), CARD_IDS.otherVenue).ownerId = null;

  fireEvent.press(await screen.findByRole('button', { name: /Curtea Berii/ }));

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.queryByText('25.00')).toBeNull();
});

test("staff notes on a staff member's own card are not persisted", async () => {
  const api = createFakeApi();
  findById(api.read(cardsStore), CARD_IDS.virtual).ownerId = USER_IDS.manager;
  for (const transaction of api.read(transactionsStore)) transaction.reason = 'Staff note';
  await renderApp({
    api,
    user: 'manager',
    mode: 'customer',
    route: 'MyCard',
    params: { cardId: CARD_IDS.virtual },
  });

  await advanceTime(2000);

  const storedCache = await AsyncStorage.getItem(`halba.queries.${USER_IDS.manager}`);
  expect(storedCache).toContain('myCardTransactions');
  expect(storedCache).not.toMatch(/Staff note|Radu Stan|availableMinor/);
});
