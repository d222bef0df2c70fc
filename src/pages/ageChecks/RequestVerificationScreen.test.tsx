import { fireEvent, screen } from '@testing-library/react-native';

import { findUserVerification } from '../../../dev/fakeApi/state/ageVerifications';
import { USER_IDS, VENUE_IDS } from '../../../dev/fakeApi/state/identity';
import { createFakeDevice } from '../../../dev/fakeDevice';
import { advanceTime, renderApp } from '../../../dev/testing/renderApp';

const DOCUMENT_PATH = '/age-verifications/{verification_id}/document';

async function renderRequest(device = createFakeDevice(), venueId = VENUE_IDS.curtea) {
  const app = await renderApp({ device, route: 'RequestVerification', params: { venueId } });
  const findRequest = () => findUserVerification(app.api.read, venueId, USER_IDS.customer);
  return { ...app, findRequest };
}

async function pressButton(name: string) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await advanceTime(1);
}

test('a request needs no photo', async () => {
  const app = await renderRequest();

  await pressButton('Send request');

  expect(await screen.findByText('Request sent')).toBeOnTheScreen();
  expect(app.findRequest()).toMatchObject({ status: 'pending', hasDocument: false });
});

test('the upload shows its progress', async () => {
  const app = await renderRequest();
  app.api.holdNext('put', DOCUMENT_PATH);
  await pressButton('Take a photo');

  await pressButton('Send request');

  expect(await screen.findByRole('progressbar', { name: 'Sending the photo' })).toBeVisible();
});

test('a failed upload is retried on the same request', async () => {
  const app = await renderRequest();
  app.api.failNext('put', DOCUMENT_PATH);
  await pressButton('Choose from library');
  await pressButton('Send request');
  await screen.findByText(/Your request was sent, but the photo wasn't/);

  await pressButton('Send photo');

  expect(await screen.findByText('Photo sent')).toBeOnTheScreen();
  expect(app.findRequest()?.hasDocument).toBe(true);
  expect(app.api.getRequests('post', '/venues/{venue_id}/age-verifications')).toHaveLength(1);
});

test('a removed photo is deleted from the phone', async () => {
  const device = createFakeDevice();
  const photo = { uri: 'file:///cache/id.jpg', appendTo: jest.fn(), discard: jest.fn() };
  jest.spyOn(device.photoPicker, 'pickPhoto').mockResolvedValue({ status: 'picked', photo });
  await renderRequest(device);
  await pressButton('Take a photo');

  await pressButton('Remove photo');

  expect(photo.discard).toHaveBeenCalledTimes(1);
});

test('a denied camera offers Settings and the library', async () => {
  await renderRequest(createFakeDevice({ photoPermission: 'blocked' }));

  await pressButton('Take a photo');

  expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeVisible();
  expect(screen.getByRole('button', { name: 'Choose from library' })).toBeEnabled();
});

test('a verified customer is not offered a request', async () => {
  await renderRequest(createFakeDevice(), VENUE_IDS.hala);

  expect(await screen.findByText("You're already verified here")).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Send request' })).toBeNull();
});

test('sending is disabled offline', async () => {
  const app = await renderRequest();

  await app.setOnline(false);

  expect(screen.getByRole('button', { name: 'Send request' })).toBeDisabled();
});
