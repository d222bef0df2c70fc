import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { USER_IDS } from '../../../dev/fakeApi/state/identity';
import { createFakeDevice } from '../../../dev/fakeDevice';
import type { FakeDeviceOptions } from '../../../dev/fakeDevice/state';
import { advanceTime, renderApp } from '../../../dev/testing/renderApp';

async function renderDiscover(deviceOptions: Partial<FakeDeviceOptions> = {}) {
  const app = await renderApp({ route: 'Discover', device: createFakeDevice(deviceOptions) });
  await screen.findByText('Depoul');
  return app;
}

function listVenueNames() {
  return screen.queryAllByText(/^(Hala 9|Curtea Berii|Depoul)$/).map(({ props }) => props.children);
}

async function searchCity(city: string) {
  fireEvent.changeText(screen.getByRole('searchbox'), city);
  await advanceTime(300);
  await advanceTime(1);
}

async function returnToForeground() {
  act(() => focusManager.setFocused(false));
  act(() => focusManager.setFocused(true));
  await advanceTime(1);
}

test('venues are listed nearest first', async () => {
  await renderDiscover();

  expect(listVenueNames()).toEqual(['Hala 9', 'Curtea Berii', 'Depoul']);
});

test.each(['Digital menu', 'Has taps'])(
  'the %s chip leaves only the matching venue',
  async (name) => {
    await renderDiscover();

    fireEvent.press(screen.getByRole('checkbox', { name }));
    await advanceTime(1);

    expect(listVenueNames()).toEqual(['Hala 9']);
  },
);

test("a marker selects its venue's row", async () => {
  await renderDiscover();

  fireEvent.press(screen.getByLabelText('Depoul'));
  await advanceTime(1000);

  expect(screen.getByTestId('selected-venue')).toHaveTextContent(/Depoul/);
});

test("a row selects its venue's marker", async () => {
  await renderDiscover();

  fireEvent.press(screen.getByRole('button', { name: 'Show Depoul on the map' }));

  expect(screen.getByLabelText('Depoul')).toBeSelected();
});

test('without a map the list is shown alone', async () => {
  await renderDiscover({ isMapAvailable: false });

  expect(screen.queryByTestId('map')).toBeNull();
  expect(screen.queryByRole('button', { name: /on the map/ })).toBeNull();
});

test.each<Partial<FakeDeviceOptions>>([
  { locationPermission: 'denied' },
  { locationPermission: 'blocked' },
  { position: 'unavailable' },
  { position: 'timeout' },
])('city search replaces the position with %j', async (deviceOptions) => {
  await renderDiscover(deviceOptions);

  await searchCity('brasov');

  expect(listVenueNames()).toEqual(['Curtea Berii']);
});

test('city search is available on request when the position is known', async () => {
  await renderDiscover();

  fireEvent.press(screen.getByRole('button', { name: 'Search by city' }));
  await searchCity('bucu');

  expect(listVenueNames()).toEqual(['Depoul']);
});

test('a city without venues is named', async () => {
  await renderDiscover({ locationPermission: 'denied' });

  await searchCity('Atlantis');

  expect(screen.getByText('Nothing matches “Atlantis”.')).toBeOnTheScreen();
});

test('a denied permission leads to Settings', async () => {
  const { device } = await renderDiscover({ locationPermission: 'blocked' });

  fireEvent.press(screen.getByRole('button', { name: 'Open Settings' }));
  await advanceTime(1);

  expect(device.controls.openSettingsCount).toBe(1);
});

test('returning to the foreground does not ask for a denied permission again', async () => {
  const { device } = await renderDiscover({ locationPermission: 'denied' });
  const getPosition = jest.spyOn(device.location, 'getPosition');

  await returnToForeground();

  expect(getPosition).not.toHaveBeenCalled();
});

test('a permission granted in Settings applies on return', async () => {
  const { device } = await renderDiscover({ locationPermission: 'blocked' });
  act(() => device.controls.configure({ locationPermission: 'granted' }));

  await returnToForeground();

  expect(await screen.findByText(/^Cluj-Napoca · 1\.2 km/)).toBeOnTheScreen();
});

test('the position and distances never reach the persisted cache', async () => {
  await renderDiscover();
  fireEvent.press(screen.getByText('Hala 9'));
  await screen.findByText('On tap now');

  await advanceTime(2000);

  expect(await AsyncStorage.getItem(`halba.queries.${USER_IDS.customer}`)).not.toMatch(
    /46\.77|distanceMetres/,
  );
});
