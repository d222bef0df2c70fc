import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeApi } from '../../../dev/fakeApi';
import { findById } from '../../../dev/fakeApi/errors';
import {
  createVerification,
  verificationsStore,
} from '../../../dev/fakeApi/state/ageVerifications';
import { CARD_IDS, cardsStore } from '../../../dev/fakeApi/state/cards';
import { venueProfilesStore } from '../../../dev/fakeApi/state/discovery';
import { USER_IDS, VENUE_IDS } from '../../../dev/fakeApi/state/identity';
import { happyHoursStore } from '../../../dev/fakeApi/state/taproom';
import { advanceTime, renderApp } from '../../../dev/testing/renderApp';

const HALA = { route: 'VenueDetail', params: { venueId: VENUE_IDS.hala } } as const;

test('the menu shows each product with its ABV, price and tap', async () => {
  const api = createFakeApi();
  api.read(happyHoursStore).length = 0;

  await renderApp({ ...HALA, api });

  for (const text of ['Someș Pils', 'Pilsner · 4.8%', '3.80 RON', 'Tap 1']) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
});

test('a happy hour shows both prices and its end time', async () => {
  await renderApp(HALA);

  expect(await screen.findByText('3.04 RON')).toBeOnTheScreen();
  expect(screen.getByLabelText('Regular price 3.80 RON')).toBeOnTheScreen();
  expect(screen.getAllByText('−20% until 01:00')).toHaveLength(2);
});

test('the regular price returns when the happy hour ends on an open screen', async () => {
  const { api } = await renderApp(HALA);
  api.read(happyHoursStore).length = 0;

  await advanceTime(30_000);
  await advanceTime(1);

  expect(screen.queryByText('3.04 RON')).toBeNull();
});

test('a venue without a digital menu says so', async () => {
  await renderApp({ route: 'VenueDetail', params: { venueId: VENUE_IDS.curtea } });

  expect(await screen.findByText('No digital menu')).toBeOnTheScreen();
});

test("the customer's balance at the venue is shown", async () => {
  await renderApp(HALA);

  expect(await screen.findByRole('button', { name: /Your balance/ })).toHaveTextContent(
    /61\.40 RON/,
  );
});

test('the drinks left are shown where the venue has a limit', async () => {
  const api = createFakeApi();
  findById(api.read(venueProfilesStore), VENUE_IDS.hala).drinkLimit = 4;
  findById(api.read(cardsStore), CARD_IDS.virtual).drinkAllowance = {
    limitDrinkCount: 4,
    extensionDrinkCount: 0,
    usedDrinkCount: 1.5,
    leftDrinkCount: 2.5,
  };

  await renderApp({ ...HALA, api });

  expect(await screen.findByText('2.5 of 4')).toBeOnTheScreen();
});

test('an unverified customer can request verification', async () => {
  const app = await renderApp({ ...HALA, user: 'newCustomer' });

  fireEvent.press(await screen.findByRole('button', { name: 'Request verification' }));
  await advanceTime(1);

  expect(app.navigation.getCurrentRoute()).toMatchObject({
    name: 'RequestVerification',
    params: HALA.params,
  });
});

test('a verified customer is not asked to request verification', async () => {
  await renderApp(HALA);

  expect(await screen.findByText('Age verified')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Request verification' })).toBeNull();
});

test('a rejected request shows its reason', async () => {
  const api = createFakeApi();
  api.read(verificationsStore).unshift(
    createVerification({
      userId: USER_IDS.customer,
      status: 'revoked',
      revokedReason: 'ID mismatch',
    }),
  );

  await renderApp({ ...HALA, api });

  expect(await screen.findByText('Age check rejected')).toBeOnTheScreen();
  expect(screen.getByText(/Reason: ID mismatch/)).toBeOnTheScreen();
});

test('requesting verification is disabled offline', async () => {
  const app = await renderApp({ ...HALA, user: 'newCustomer' });

  await app.setOnline(false);

  expect(screen.getByRole('button', { name: 'Request verification' })).toBeDisabled();
});
