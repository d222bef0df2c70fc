import { screen } from '@testing-library/react-native';

import { createFakeApi } from '../../../dev/fakeApi';
import { CARD_IDS, createTransaction, transactionsStore } from '../../../dev/fakeApi/state/cards';
import { USER_IDS } from '../../../dev/fakeApi/state/identity';
import { PILS, SESSION_IDS } from '../../../dev/fakeApi/state/sessions';
import { renderCardDetail } from '../../../dev/testing/cardDetail';
import { pressButtons } from '../../../dev/testing/pressButtons';
import { advanceTime, renderApp } from '../../../dev/testing/renderApp';

test('a transaction says who made it', async () => {
  await renderCardDetail(CARD_IDS.virtual);

  expect(await screen.findByText('Cash · by Radu Stan')).toBeOnTheScreen();
});

test('a pour leads to its session', async () => {
  const api = createFakeApi();
  const cardId = CARD_IDS.virtual;
  const sessionId = SESSION_IDS.open;
  const pour = {
    id: 'pour',
    sessionId,
    product: PILS,
    volumeMl: 330,
    tapNumber: 4,
    isVoided: false,
  };
  api
    .read(transactionsStore)
    .unshift(createTransaction({ cardId, type: 'pour', amountMinor: -1254, pour }));
  const app = await renderApp({ api, user: 'operator', route: 'CardDetail', params: { cardId } });

  await pressButtons(/Someș Pils/);

  await screen.findByText('Carpați IPA');
  expect(app.navigation.getCurrentRoute()).toMatchObject({
    name: 'SessionDetail',
    params: { sessionId },
  });
});

test("another venue's card shows an error instead of a balance", async () => {
  await renderCardDetail(CARD_IDS.otherVenue);

  expect(await screen.findByText('Not found')).toBeOnTheScreen();
});

test('an unverified guest leads to the age check', async () => {
  const app = await renderCardDetail(CARD_IDS.blank);

  await pressButtons(/Age check needed/);

  await screen.findByLabelText(/year/i);
  expect(app.getRouteName()).toBe('CardAgeCheck');
});

test('acceptance check 9: offline, loading is disabled under the offline notice', async () => {
  const app = await renderCardDetail(CARD_IDS.virtual);

  await app.setOnline(false);

  expect(screen.getByRole('button', { name: 'Load' })).toBeDisabled();
  expect(screen.getByText(/You're offline/)).toBeOnTheScreen();
});

test('a blocked card cannot be loaded', async () => {
  await renderCardDetail(CARD_IDS.virtual);

  await pressButtons('Block', 'Block card');

  await screen.findByText('Card blocked');
  expect(await screen.findByRole('button', { name: 'Load' })).toBeDisabled();
});

test('staff unblock a card', async () => {
  const { card } = await renderCardDetail(CARD_IDS.virtual, { status: 'blocked' });

  await pressButtons('Unblock', 'Unblock card');

  await screen.findByText('Card unblocked');
  expect(card.status).toBe('active');
});

test('unlinking says what happens to the balance', async () => {
  const { card } = await renderCardDetail(CARD_IDS.walkIn, { ownerId: USER_IDS.customer });

  await pressButtons(/More actions/, /Unlink/);
  expect(await screen.findByText(/50.00 RON stays on the card/)).toBeOnTheScreen();
  await pressButtons('Unlink card');

  await screen.findByText('Card unlinked');
  expect(card.ownerId).toBeNull();
});

test('a virtual card offers no return, replacement or unlinking', async () => {
  await renderCardDetail(CARD_IDS.virtual);

  await pressButtons(/More actions/);

  await screen.findByText('Transfer');
  expect(screen.queryByText(/^(Return card|Replace card|Unlink)$/)).toBeNull();
});

test('a reservation can be released', async () => {
  const { card } = await renderCardDetail(CARD_IDS.virtual, { reservedMinor: 1140 });

  await pressButtons(/11.40 RON reserved/, 'Release reservation');

  await screen.findByText('Reservation released');
  expect(card.reservedMinor).toBe(0);
});

test('a session can be opened', async () => {
  await renderCardDetail(CARD_IDS.blank);

  await pressButtons('Session', 'Open session');

  expect(await screen.findByText('Session open · 0 ml')).toBeOnTheScreen();
});

test('an open session can be closed', async () => {
  await renderCardDetail(CARD_IDS.virtual);

  await pressButtons('Session', 'Close session');

  expect(await screen.findByText('Session closed')).toBeOnTheScreen();
});

describe('a reached drink limit', () => {
  const renderLimitedCard = () =>
    renderCardDetail(CARD_IDS.virtual, {
      drinkAllowance: {
        limitDrinkCount: 4,
        extensionDrinkCount: 0,
        usedDrinkCount: 4,
        leftDrinkCount: 0,
      },
    });

  test('can be extended', async () => {
    await renderLimitedCard();

    await pressButtons(/Drink limit reached/, 'Add 1 drink');

    expect(await screen.findByText('1 of 5')).toBeOnTheScreen();
  });

  test('is extended once when a lost response is retried', async () => {
    const { api, card } = await renderLimitedCard();
    api.failNext('post', '/cards/{card_id}/drink-limit-extensions', 'lostResponse');
    await pressButtons(/Drink limit reached/, 'Add 1 drink');
    await advanceTime(12_000);

    await pressButtons('Add 1 drink');

    await screen.findByText('Drink limit extended');
    expect(card.drinkAllowance?.limitDrinkCount).toBe(5);
  });
});
