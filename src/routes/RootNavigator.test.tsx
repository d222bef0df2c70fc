import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFakeApi } from '../../dev/fakeApi';
import { findById, Refusal } from '../../dev/fakeApi/errors';
import {
  membershipsStore,
  USER_IDS,
  usersStore,
  VENUE_IDS,
} from '../../dev/fakeApi/state/identity';
import { advanceTime, renderApp } from '../../dev/testing/renderApp';
import { request } from '../api/request';
import { store } from '../redux/store';
import { venueSelected } from '../redux/workspaceSlice';
import { signOut } from '../services/authSession';

async function requestVenueSettings() {
  const path = { venue_id: VENUE_IDS.hala };
  await act(() => request('get', '/venues/{venue_id}/settings', { path }).catch(() => undefined));
  await advanceTime(1);
}

test('a signed-out user starts at sign-in', async () => {
  const app = await renderApp({ user: null });

  expect(app.getRouteName()).toBe('SignIn');
});

test('a first sign-in asks for a name', async () => {
  const api = createFakeApi();
  findById(api.read(usersStore), USER_IDS.customer).namePromptPending = true;

  const app = await renderApp({ api });

  expect(app.getRouteName()).toBe('NamePrompt');
});

test.each([
  ['customer', ['Home', 'Code', 'History', 'Discover', 'Account']],
  ['operator', ['Today', 'Scan', 'Cards', 'Manage', 'Account']],
] as const)('the %s has their own tabs', async (user, expectedNames) => {
  await renderApp({ user });

  for (const name of expectedNames) expect(screen.getByRole('tab', { name })).toBeOnTheScreen();
});

test('pressing a tab opens it', async () => {
  const app = await renderApp();

  fireEvent.press(screen.getByRole('tab', { name: 'History' }));
  await advanceTime(1);

  expect(app.getRouteName()).toBe('History');
});

test("an operator cannot open a manager's screen", async () => {
  const app = await renderApp({ user: 'operator', route: 'Products' });

  expect(app.getRouteName()).toBe('Account');
});

test('selecting a venue closes the open screen and shows its dashboard', async () => {
  const app = await renderApp({ user: 'manager', mode: 'customer', route: 'VenueSwitcher' });

  act(() => void store.dispatch(venueSelected(VENUE_IDS.hala)));
  await advanceTime(1);

  expect(app.getRouteName()).toBe('Dashboard');
});

test('the last mode is remembered after a restart', async () => {
  const app = await renderApp({ user: 'manager', mode: 'customer' });
  act(() => void store.dispatch(venueSelected(VENUE_IDS.hala)));

  await app.restart();

  expect(app.getRouteName()).toBe('Dashboard');
});

test("a demoted manager loses the manager's screens at their next refused request", async () => {
  const app = await renderApp({ user: 'manager', route: 'AuditLog' });
  findById(app.api.read(membershipsStore), 'membership-manager').role = 'operator';
  app.api.failNext('get', '/venues/{venue_id}/settings', new Refusal(403, 'forbidden', 'No'));

  await requestVenueSettings();

  expect(app.getRouteName()).toBe('Account');
});

test('a removed person returns to the customer app at their next refused request', async () => {
  const app = await renderApp({ user: 'manager', route: 'Sessions' });
  app.api.read(membershipsStore).length = 0;
  app.api.failNext('get', '/venues/{venue_id}/settings', new Refusal(404, 'not_found', 'No'));

  await requestVenueSettings();

  expect(app.getRouteName()).toBe('Home');
});

test('signing out closes a screen that also exists when signed out', async () => {
  const app = await renderApp({ route: 'Privacy' });

  await act(signOut);

  expect(app.getRouteName()).toBe('SignIn');
});

test('a profile that fails to load offers a retry', async () => {
  const api = createFakeApi();
  api.failNext('get', '/me');
  await renderApp({ api });

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});

test('the tabs are in Romanian when that is the preference', async () => {
  await renderApp({ language: 'ro' });

  expect(screen.getByRole('tab', { name: 'Acasă' })).toBeOnTheScreen();
});
