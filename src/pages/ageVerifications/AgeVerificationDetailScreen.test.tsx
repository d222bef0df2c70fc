import { fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'react-native';

import { createFakeApi } from '../../../dev/fakeApi';
import {
  createVerification,
  verificationsStore,
} from '../../../dev/fakeApi/state/ageVerifications';
import { USER_IDS } from '../../../dev/fakeApi/state/identity';
import { advanceTime, renderApp } from '../../../dev/testing/renderApp';

const APPROVE_PATH = '/age-verifications/{verification_id}/approve';
const BIRTHDAY_LABEL = 'Their birthday has passed this year';

async function renderRequest({ hasDocument = false, api = createFakeApi() } = {}) {
  const verification = createVerification({ userId: USER_IDS.newCustomer, hasDocument });
  api.read(verificationsStore).unshift(verification);
  const params = { verificationId: verification.id };
  const app = await renderApp({ api, user: 'operator', route: 'AgeVerificationDetail', params });
  return { ...app, verification };
}

async function pressButton(name: string) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await advanceTime(1);
}

async function approve(birthYear: string) {
  fireEvent.changeText(await screen.findByLabelText('Year of birth'), birthYear);
  await pressButton('Approve');
}

test('an approval records the document and the year, and closes the screen', async () => {
  const app = await renderRequest();

  fireEvent.press(await screen.findByRole('radio', { name: 'Passport' }));
  await approve(' 1994 ');

  await screen.findByText('Age verified');
  expect(app.verification).toMatchObject({ docType: 'passport', birthYear: 1994 });
  expect(app.getRouteName()).toBe('Account');
});

test('a two-digit year is refused before any request', async () => {
  const app = await renderRequest();

  await approve('94');

  expect(await screen.findByText('Enter the year with four digits, like 1994')).toBeVisible();
  expect(app.api.getRequests('post', APPROVE_PATH)).toEqual([]);
});

test('an underage guest is refused at the field', async () => {
  await renderRequest();

  await approve('2012');

  expect(await screen.findByText('This guest is under the minimum age')).toBeVisible();
});

test('a guest who reaches the minimum age this year needs their birthday confirmed', async () => {
  const app = await renderRequest();
  await approve('2009');

  fireEvent.press(await screen.findByLabelText(BIRTHDAY_LABEL));
  await pressButton('Approve');

  await screen.findByText('Age verified');
  expect(app.verification.status).toBe('verified');
});

test('changing the year withdraws the birthday question', async () => {
  await renderRequest();
  await approve('2009');
  await screen.findByLabelText(BIRTHDAY_LABEL);

  fireEvent.changeText(screen.getByLabelText('Year of birth'), '1999');
  await advanceTime(1);

  expect(screen.queryByLabelText(BIRTHDAY_LABEL)).toBeNull();
});

test('a rejection shows its reason', async () => {
  await renderRequest();

  await pressButton('Reject request');
  fireEvent.changeText(await screen.findByLabelText('Reason'), 'Blurry photo');
  await pressButton('Reject');

  expect(await screen.findByText('Rejected 8 Jan 2027. Reason: Blurry photo')).toBeVisible();
});

test('the photo is shown from memory, with screenshots blocked', async () => {
  // The preset's image loader mock has an outdated signature.
  jest.spyOn(Image, 'getSize').mockImplementation(async (_uri, onSize) => onSize(320, 240));
  const app = await renderRequest({ hasDocument: true });

  await pressButton('Enlarge the photo');

  const [photo] = (await screen.findAllByLabelText('Photo of the document')).slice(-1);
  expect(photo?.props.source.uri).toMatch(/^data:image\/jpeg;base64,\/9j\//);
  expect(app.device.controls.isScreenProtected).toBe(true);
});

test('a photo that failed to load can be retried', async () => {
  const api = createFakeApi();
  api.failNext('get', '/age-verifications/{verification_id}/document');
  await renderRequest({ hasDocument: true, api });

  await pressButton('Retry');

  expect(await screen.findByRole('button', { name: 'Enlarge the photo' })).toBeVisible();
});

test('both decisions are disabled offline', async () => {
  const app = await renderRequest();

  await app.setOnline(false);

  expect(screen.getByRole('button', { name: 'Approve' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Reject request' })).toBeDisabled();
});
