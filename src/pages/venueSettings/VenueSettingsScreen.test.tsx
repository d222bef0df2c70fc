import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeApi, type FakeApi } from '../../../dev/fakeApi';
import { venueSettingsStore } from '../../../dev/fakeApi/state/venueSettings';
import { createFakeDevice } from '../../../dev/fakeDevice';
import { advanceTime, renderApp } from '../../../dev/testing/renderApp';

const PATH = '/venues/{venue_id}';

function renderSettings(options: Parameters<typeof renderApp>[0] = {}) {
  return renderApp({ user: 'manager', route: 'VenueSettings', ...options });
}

async function typeText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(1);
}

async function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime(500);
}

async function toggleDrinkLimit() {
  fireEvent.press(screen.getByRole('switch', { name: 'Limit drinks' }));
  await advanceTime(1);
}

/** Presses Save, and returns the bodies of the requests so far. */
async function saveSettings(api: FakeApi) {
  await pressButton('Save');
  return api.getRequests('patch', PATH).map(({ body }) => body);
}

test('only the changed settings are sent', async () => {
  const { api } = await renderSettings();

  await typeText('Name', ' Hala 10 ');
  await typeText('Largest pour', '500');

  expect(await saveSettings(api)).toEqual([{ name: 'Hala 10', maxPourMl: 500 }]);
});

test('a coordinate may have a decimal comma and as many decimals as a map copies', async () => {
  const { api } = await renderSettings();

  await typeText('Longitude', '-8,61099387214563');

  expect(await saveSettings(api)).toEqual([{ lng: -8.610994 }]);
});

test('a value out of range is shown at its field and not sent', async () => {
  const { api } = await renderSettings();

  await typeText('Minimum age', '12');

  expect(await saveSettings(api)).toEqual([]);
  expect(screen.getByText('Enter a value between 16 and 25')).toBeOnTheScreen();
});

test('switching the drink limit on sends its count', async () => {
  const { api } = await renderSettings();

  await toggleDrinkLimit();
  await typeText('Drinks per guest', '4');

  expect(await saveSettings(api)).toEqual([{ drinkLimit: 4 }]);
});

test.each(['', '0', 'x'])('switching the drink limit off ignores the count "%s"', async (text) => {
  const api = createFakeApi();
  api.read(venueSettingsStore).drinkLimit = 4;
  await renderSettings({ api });

  await typeText('Drinks per guest', text);
  await toggleDrinkLimit();

  expect(await saveSettings(api)).toEqual([{ drinkLimit: null }]);
});

test('the position is taken from the phone', async () => {
  const device = createFakeDevice({ position: { lat: 45.64270012, lng: 25.5887 } });
  const { api } = await renderSettings({ device });

  await pressButton('Use my current position');

  expect(await saveSettings(api)).toEqual([{ lat: 45.6427, lng: 25.5887 }]);
});

test("denied location access leads to the phone's settings", async () => {
  const device = createFakeDevice({ locationPermission: 'blocked' });
  await renderSettings({ device });

  await pressButton('Use my current position');
  await pressButton('Open Settings');

  expect(device.controls.openSettingsCount).toBe(1);
});

test.each(['chisinau', 'CHIŞINĂU', ' moldova '])('"%s" finds a time zone', async (searchText) => {
  const { api } = await renderSettings();
  await pressButton('Time zone: Europe/Bucharest');

  await typeText('Search city or country', searchText);
  fireEvent.press(await screen.findByRole('radio', { name: /Chișinău, Moldova/ }));
  await advanceTime(500);

  expect(await saveSettings(api)).toEqual([{ timezone: 'Europe/Chisinau' }]);
});

test('the currency is read-only once it is locked', async () => {
  await renderSettings();

  expect(screen.getByLabelText('Currency')).toHaveProp('readOnly', true);
});

test('a failed save shows its cause and keeps the input', async () => {
  const { api } = await renderSettings();
  api.failNext('patch', PATH);
  await typeText('City', 'Brașov');

  await saveSettings(api);

  expect(screen.getByText('The service is unavailable')).toBeOnTheScreen();
  expect(screen.getByLabelText('City')).toHaveDisplayValue('Brașov');
});

test('saving is disabled offline', async () => {
  const app = await renderSettings();

  await app.setOnline(false);

  expect(screen.getByRole('button', { name: /Save/ })).toBeDisabled();
});
