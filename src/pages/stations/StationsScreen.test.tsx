import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { findById } from '../../../dev/fakeApi/errors';
import { kegsStore, stationsStore } from '../../../dev/fakeApi/state/taproom';
import { pressButtons } from '../../../dev/testing/pressButtons';
import { advanceTime, renderApp } from '../../../dev/testing/renderApp';

const openStation = () =>
  renderApp({ user: 'manager', route: 'StationDetail', params: { stationId: 'station-main' } });

async function openStationAction(name: string) {
  const app = await openStation();
  await pressButtons('More actions');
  await pressButtons(name);
  return app;
}

async function openReplacement(tapNumber: number) {
  const app = await openStation();
  await pressButtons(new RegExp(`^Tap ${tapNumber},`));
  await pressButtons('Replace keg');
  await screen.findByText(`Keg for tap ${tapNumber}`);
  return app;
}

test('a station that stops reporting shows as offline after the next poll', async () => {
  const { api } = await renderApp({ user: 'manager', route: 'Stations' });
  await screen.findByText('1 of 1 online');
  findById(api.read(stationsStore), 'station-main').online = false;

  await advanceTime(15_000);

  expect(await screen.findByText('Offline')).toBeOnTheScreen();
});

test("a new station continues the venue's tap numbers", async () => {
  await renderApp({ user: 'manager', route: 'StationForm' });

  fireEvent.changeText(await screen.findByLabelText('Number of taps'), '6');

  expect(await screen.findByText('Taps 4 to 9')).toBeOnTheScreen();
});

test("a new station's key can be copied", async () => {
  const { device } = await renderApp({ user: 'manager', route: 'StationForm' });
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Terrace');
  fireEvent.changeText(screen.getByLabelText('Number of taps'), '2');
  await pressButtons('Add station');

  const copyButton = await screen.findByRole('button', { name: 'Copy key' });

  await act(async () => fireEvent.press(copyButton));

  expect(screen.getByText(/^station-key/)).toHaveTextContent(String(device.controls.clipboardText));
});

test('a replaced key is shown until its sheet closes', async () => {
  await openStationAction('Replace key');
  await pressButtons('Create a new key');
  await screen.findByText(/^station-key/);

  await pressButtons('Done');

  await waitFor(() => expect(screen.queryByText(/^station-key/)).toBeNull());
});

test('a renamed station shows its new name', async () => {
  await openStationAction('Rename');
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Garden');

  await pressButtons('Save');

  expect(await screen.findByRole('heading', { name: 'Garden' })).toBeOnTheScreen();
});

test('an added tap appears on the wall', async () => {
  await openStationAction('Add taps');

  await pressButtons('Add');

  expect(await screen.findByRole('button', { name: 'Tap 4, No keg' })).toBeOnTheScreen();
});

test('a retired station has no taps to change', async () => {
  await openStationAction('Retire station');

  await pressButtons('Retire');

  expect(await screen.findByText('This station is retired')).toBeOnTheScreen();
});

test('the attention filter hides the taps that pour normally', async () => {
  await openStation();

  fireEvent.press(await screen.findByRole('tab', { name: 'Need attention · 2' }));

  expect(screen.queryByRole('button', { name: /^Tap 1,/ })).toBeNull();
});

test('a disabled tap is marked on the wall', async () => {
  await openStation();
  await pressButtons(/^Tap 1,/);

  fireEvent.press(await screen.findByRole('switch', { name: 'Tap switched on' }));

  expect(await screen.findByLabelText('Tap 1, Someș Pils, Switched off')).toBeOnTheScreen();
});

test('marking a tap cleaned clears its flag', async () => {
  await openStation();
  await pressButtons(/^Tap 2,.*Cleaning due/);

  await pressButtons('Mark as cleaned');

  expect(await screen.findByText('Last cleaned just now')).toBeOnTheScreen();
});

test('a low keg is finished and replaced from stock by default', async () => {
  const { api } = await openReplacement(2);

  await pressButtons('Put on tap 2');

  await screen.findByText('The keg is on tap 2');
  expect(api.getRequests('post', '/taps/{tap_id}/replace-keg')[0]?.body).toEqual({
    currentKegId: 'keg-ipa',
    finishCurrentKeg: true,
    kegId: 'keg-ipa-stock',
  });
});

test('without stock of its product a keg is replaced by a new one, and keeps its contents', async () => {
  const { api } = await openReplacement(1);

  await pressButtons('Put on tap 1');

  expect(await screen.findByLabelText(/^Tap 1, Someș Pils, 50.L/)).toBeOnTheScreen();
  expect(findById(api.read(kegsStore), 'keg-pils').remainingMl).toBe(21_000);
});

test('a replacement that is retried after a lost response adds one keg', async () => {
  const { api } = await openReplacement(1);
  const kegCount = api.read(kegsStore).length;
  api.failNext('post', '/taps/{tap_id}/replace-keg', 'lostResponse');
  await pressButtons('Put on tap 1');
  await advanceTime(20_000);

  await pressButtons('Put on tap 1');

  expect(await screen.findByText(/has just been changed/)).toBeOnTheScreen();
  expect(api.read(kegsStore)).toHaveLength(kegCount + 1);
});
