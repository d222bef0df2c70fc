import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFakeApi } from '../../../dev/fakeApi';
import { findById } from '../../../dev/fakeApi/errors';
import { CARD_IDS } from '../../../dev/fakeApi/state/cards';
import { USER_IDS, usersStore, VENUE_IDS, venuesStore } from '../../../dev/fakeApi/state/identity';
import { createPour, SESSION_IDS, sessionsStore } from '../../../dev/fakeApi/state/sessions';
import { advanceTime, renderApp } from '../../../dev/testing/renderApp';
import { mockAppState } from '../../device/testing/appState';

const NO_CARDS = 'No cards yet – show your virtual card at a venue to get started';

test('acceptance check 1: a new account sees the empty cards state and no records', async () => {
  await renderApp({ user: 'newCustomer' });

  expect(await screen.findByText(NO_CARDS)).toBeOnTheScreen();
  expect(screen.queryByText(/RON|Last pours/)).toBeNull();
});

test('the tile shows the total across cards', async () => {
  await renderApp();

  expect(await screen.findByText('86.40')).toBeOnTheScreen();
  expect(screen.getByText('Across 2 cards')).toBeOnTheScreen();
});

test('balances in different currencies are not added', async () => {
  const api = createFakeApi();
  findById(api.read(venuesStore), VENUE_IDS.curtea).currency = 'EUR';

  await renderApp({ api });

  expect(await screen.findByText(/^and (25\.00 EUR|61\.40 RON)/)).toBeOnTheScreen();
  expect(screen.queryByText('86.40')).toBeNull();
});

test('only the last three pours are listed', async () => {
  const api = createFakeApi();
  const { pours, sessions } = api.read(sessionsStore);
  for (const volumeMl of [100, 200]) {
    pours.unshift(createPour(findById(sessions, SESSION_IDS.open), { volumeMl }));
  }

  await renderApp({ api });

  const subtitles = await screen.findAllByText(/^Hala 9 · /);
  expect(subtitles.map(({ props }) => props.children.match(/(\d+)\sml/)[1])).toEqual([
    '200',
    '100',
    '330',
  ]);
});

test('an account without a name is greeted without one', async () => {
  const api = createFakeApi();
  findById(api.read(usersStore), USER_IDS.customer).displayName = '';

  await renderApp({ api });

  expect(await screen.findByRole('heading', { name: 'Hi there' })).toBeOnTheScreen();
});

test.each([
  ['Show code', 'VirtualCard'],
  ['My cards', 'MyCards'],
  ['Age checks', 'AgeChecks'],
  ['Discover', 'Discover'],
  ['See all', 'History'],
])('%s opens %s', async (name, routeName) => {
  const app = await renderApp();

  fireEvent.press(await screen.findByRole('button', { name }));
  await advanceTime(1);

  expect(app.getRouteName()).toBe(routeName);
});

test("a returning user's Home renders from the cache before any response arrives", async () => {
  const app = await renderApp();
  await screen.findByText('Someș Pils');
  app.api.holdNext('get', '/me');
  app.api.holdNext('get', '/me/cards');
  app.api.holdNext('get', '/me/history');

  await app.restart();

  expect(screen.getByText('86.40')).toBeOnTheScreen();
  expect(screen.getByText('Someș Pils')).toBeOnTheScreen();
});

test('a failed load shows the error rather than the empty state', async () => {
  const api = createFakeApi();
  api.failNext('get', '/me/cards');

  await renderApp({ api });

  expect(await screen.findByText('The service is unavailable')).toBeOnTheScreen();
  expect(screen.queryByText(NO_CARDS)).toBeNull();
});

test('the date is current after a night in the background', async () => {
  const setAppState = mockAppState();
  await renderApp();
  act(() => setAppState('background'));
  jest.setSystemTime(new Date('2027-01-09T10:00:00Z'));

  act(() => setAppState('active'));
  await advanceTime(1);

  expect(screen.getByText('Saturday, 9 January')).toBeOnTheScreen();
});

describe('offline, after opening only Home', () => {
  async function restartOffline() {
    const app = await renderApp();
    await advanceTime(1);
    await app.setOnline(false);
    await app.restart();
    return app;
  }

  test('the sessions are listed', async () => {
    await restartOffline();

    fireEvent.press(screen.getByRole('tab', { name: 'History' }));
    fireEvent.press(await screen.findByRole('tab', { name: 'Sessions' }));

    expect(await screen.findByRole('button', { name: /2 pours/ })).toBeOnTheScreen();
  });

  test('a pour opens its session', async () => {
    await restartOffline();

    fireEvent.press(screen.getByRole('button', { name: /Someș Pils/ }));

    expect(await screen.findByText('Tap 4 · 330 ml')).toBeOnTheScreen();
  });

  test("a card's transactions are listed", async () => {
    const { navigation } = await restartOffline();

    act(() => navigation.navigate('MyCard', { cardId: CARD_IDS.otherVenue }));

    expect(await screen.findByText('+25.00')).toBeOnTheScreen();
  });
});

test('a refetch of unchanged cards does not request their transactions again', async () => {
  const { api } = await renderApp();
  await advanceTime(1);

  fireEvent.press(screen.getByRole('button', { name: 'My cards' }));
  await advanceTime(100);

  expect(api.getRequests('get', '/cards/{card_id}/transactions')).toHaveLength(2);
});
