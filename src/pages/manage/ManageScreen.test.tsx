import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeApi } from '../../../dev/fakeApi';
import { advanceTime, renderApp } from '../../../dev/testing/renderApp';

test.each([
  ['Sessions', 'Sessions'],
  ['Age checks', 'AgeVerifications'],
  ['Happy hours', 'HappyHours'],
  ['Kegs, 1', 'Kegs'],
  ['Products', 'Products'],
  ['Stations, 1', 'Stations'],
  ['People', 'People'],
  ['Service cards', 'ServiceCards'],
  ['Service pours', 'ServicePours'],
  ['Reports', 'Reports'],
  ['Audit log', 'AuditLog'],
  ['Venue settings', 'VenueSettings'],
])('the tile "%s" takes a manager to %s', async (name, routeName) => {
  const app = await renderApp({ user: 'manager', route: 'Manage' });

  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime(1);

  expect(app.getRouteName()).toBe(routeName);
});

test("an operator sees none of a manager's tiles", async () => {
  await renderApp({ user: 'operator', route: 'Manage' });

  expect(screen.getByRole('button', { name: 'Age checks' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Kegs|Reports|People/ })).not.toBeOnTheScreen();
});

test('the tiles stay when their badges fail to load', async () => {
  const api = createFakeApi();
  api.failNext('get', '/venues/{venue_id}/dashboard');

  await renderApp({ api, user: 'manager', route: 'Manage' });

  expect(screen.getByRole('button', { name: 'Kegs' })).toBeEnabled();
});
