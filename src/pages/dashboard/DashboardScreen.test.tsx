import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFakeApi, type FakeApi } from '../../../dev/fakeApi';
import {
  createVerification,
  verificationsStore,
} from '../../../dev/fakeApi/state/ageVerifications';
import { CARD_IDS } from '../../../dev/fakeApi/state/cards';
import { createPour, sessionsStore } from '../../../dev/fakeApi/state/sessions';
import { kegsStore, stationsStore } from '../../../dev/fakeApi/state/taproom';
import { advanceTime, renderApp } from '../../../dev/testing/renderApp';
import * as listRowModule from '../../components/list/ListRow';

const PATH = '/venues/{venue_id}/dashboard';

function renderDashboard(options: Parameters<typeof renderApp>[0] = {}) {
  return renderApp({ user: 'manager', route: 'Dashboard', ...options });
}

function addPour(api: FakeApi, values: Parameters<typeof createPour>[1]) {
  const { sessions, pours } = api.read(sessionsStore);
  pours.unshift(createPour(sessions[0]!, values));
}

function createApiWithEveryAlert() {
  const api = createFakeApi();
  api.read(stationsStore)[0]!.online = false;
  api.read(verificationsStore).push(createVerification({ status: 'pending' }));
  addPour(api, { volumeMl: 116, unbilledMl: 184 });
  return api;
}

function createNewVenueApi() {
  const api = createFakeApi();
  api.read(sessionsStore).pours.length = 0;
  api.read(kegsStore).length = 0;
  return api;
}

afterEach(() => {
  jest.restoreAllMocks();
  focusManager.setFocused(undefined);
});

test("shows the day's litres, revenue and open sessions", async () => {
  await renderDashboard();

  expect(screen.getByLabelText('Poured: 0.6 L')).toBeOnTheScreen();
  expect(screen.getByLabelText('Revenue, RON: 26.54')).toBeOnTheScreen();
  expect(screen.getByLabelText('Sessions: 1')).toBeOnTheScreen();
});

test('the chart has a text alternative that ends at the current hour', async () => {
  await renderDashboard();

  const name = /^Litres per hour: 0.L at 12:00;.*; 0\.3.L at 21:00$/;
  expect(screen.getByRole('img', { name })).toBeOnTheScreen();
});

test('pressing a bar shows its value', async () => {
  await renderDashboard();
  const chart = screen.getByRole('img', { name: /Litres per hour/ });
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 300 } } });

  fireEvent(chart, 'responderRelease', { nativeEvent: { locationX: 255 } });

  expect(screen.getByText('0.3 L at 20:00')).toBeOnTheScreen();
});

test('a low keg shows its time until empty', async () => {
  await renderDashboard();

  expect(screen.getByText('2.4 L · about 25 min')).toBeOnTheScreen();
});

test.each([
  [/Carpați IPA is running low/, 'StationDetail', { tapId: 'station-main-tap-2' }],
  [/Main wall is offline/, 'StationDetail', { stationId: 'station-main' }],
  [/1 tap is due for cleaning/, 'StationDetail', { tapId: 'station-main-tap-2' }],
  [/1 age check is waiting/, 'AgeVerifications', {}],
  [/184.ml not billed today/, 'UnbilledPours', {}],
])('the alert %s opens %s', async (name, routeName, params) => {
  const app = await renderDashboard({ api: createApiWithEveryAlert() });

  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime(1);

  expect(app.getRouteName()).toBe(routeName);
  expect({ ...app.navigation.getCurrentRoute()?.params }).toMatchObject(params);
});

test('an operator is told to pass on an alert that only a manager can resolve', async () => {
  await renderDashboard({ user: 'operator' });

  expect(screen.getByText('Tap 2 · 2.4 L · about 25 min · Tell a manager')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /running low/ })).not.toBeOnTheScreen();
});

test('an activity row opens its card', async () => {
  const app = await renderDashboard();

  fireEvent.press(screen.getByText('Ana Pop · 330 ml'));
  await advanceTime(1);

  expect(app.navigation.getCurrentRoute()?.params).toEqual({ cardId: CARD_IDS.virtual });
});

test('the title opens the venue switcher', async () => {
  const app = await renderDashboard();

  fireEvent.press(screen.getByRole('button', { name: 'Hala 9, Switch venue' }));
  await advanceTime(1);

  expect(app.getRouteName()).toBe('VenueSwitcher');
});

test('a set-up step of a new venue opens its form', async () => {
  const app = await renderDashboard({ api: createNewVenueApi() });

  fireEvent.press(screen.getByRole('button', { name: /Add a keg/ }));
  await advanceTime(1);

  expect(app.getRouteName()).toBe('KegForm');
});

test('an operator cannot open the set-up steps of a manager', async () => {
  await renderDashboard({ api: createNewVenueApi(), user: 'operator' });

  expect(screen.getByText('3 of 5 done')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Add a keg/ })).not.toBeOnTheScreen();
});

test('a new pour appears with the poll after 10 s', async () => {
  const { api } = await renderDashboard();
  addPour(api, { volumeMl: 500 });

  await advanceTime(10_000);

  expect(await screen.findByText('Ana Pop · 500 ml')).toBeOnTheScreen();
});

test('a poll with unchanged data re-renders no rows', async () => {
  const renderRow = jest.spyOn(listRowModule, 'ListRow');
  const { api } = await renderDashboard();
  const renderCount = renderRow.mock.calls.length;

  await advanceTime(10_100);

  expect(api.getRequests('get', PATH)).toHaveLength(2);
  expect(renderCount).toBeGreaterThan(0);
  expect(renderRow).toHaveBeenCalledTimes(renderCount);
});

test('polling stops while another screen is open', async () => {
  const { api, navigation } = await renderDashboard();
  act(() => navigation.navigate('AuditLog'));

  await advanceTime(30_000);

  expect(api.getRequests('get', PATH)).toHaveLength(1);
});

test('polling stops in the background', async () => {
  const { api } = await renderDashboard();
  act(() => focusManager.setFocused(false));

  await advanceTime(30_000);

  expect(api.getRequests('get', PATH)).toHaveLength(1);
});

test('offline, the figures stay and the station badge goes', async () => {
  const app = await renderDashboard();

  await app.setOnline(false);

  expect(screen.getByText("You're offline · Last updated 21:42")).toBeOnTheScreen();
  expect(screen.getByLabelText('Revenue, RON: 26.54')).toBeOnTheScreen();
  expect(screen.queryByText('1 of 1 online')).not.toBeOnTheScreen();
});

test('Retry loads the dashboard after a failure', async () => {
  const api = createFakeApi();
  api.failNext('get', PATH);
  await renderDashboard({ api });

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('1 of 1 online')).toBeOnTheScreen();
});
