import type { Page } from '@playwright/test';

import type { Scene, SceneContext } from '../screenshots/scene';
import { createUser } from '../support/api';
import { createCard, createTap, createVenue } from '../support/venue';

const LONG_NAME = 'Berăria Meșteșugarilor din Cetatea Veche';

const pressButton = (name: string) => (page: Page) =>
  page.getByRole('button', { name, exact: true }).click();

async function getFirstCardParams({ api }: SceneContext) {
  return { cardId: (await api.get('/me/cards')).data.items.at(-1).id };
}

async function getBlockedCardParams({ api }: SceneContext) {
  const cards: { id: string; status: string }[] = (await api.get('/me/cards')).data.items;
  return { cardId: cards.find(({ status }) => status === 'blocked')?.id };
}

const getVenueParams =
  (venueName: string) =>
  async ({ api }: SceneContext) => {
    const venues: { id: string; name: string }[] = (await api.get('/venues?limit=100')).data.items;
    return { venueId: venues.find(({ name }) => name === venueName)?.id };
  };

/** A customer with long names, two currencies, a large balance, a blocked card and a voided pour. */
async function createStressCustomer() {
  const customer = await createUser('Alexandra-Maria-Ecaterina Constantinescu');
  const [venue, euroVenue] = await Promise.all([createVenue({ name: LONG_NAME }), createVenue()]);
  const { api } = venue.manager;
  await euroVenue.manager.api.patch(`/venues/${euroVenue.id}`, { currency: 'EUR' });
  await api.patch(`/venues/${venue.id}`, { ageCheckRequired: false, drinkLimit: 6 });
  const card = await createCard(venue, { owner: customer, balanceMinor: 100_000 });
  const lostCard = await createCard(venue, { owner: customer, balanceMinor: 4000 });
  await createCard(euroVenue, { owner: customer, balanceMinor: 1250 });
  await customer.api.post(`/cards/${lostCard.id}/block`);
  for (let loadIndex = 0; loadIndex < 16; loadIndex += 1) {
    await api.post(`/cards/${card.id}/load`, {
      amountMinor: 100_000,
      paymentMethod: 'complimentary',
    });
  }
  await api.post(`/venues/${venue.id}/happy-hours`, {
    name: 'All day',
    discountPercent: 25,
    weekdays: [1, 2, 3, 4, 5, 6, 7],
    startTime: '00:00',
    endTime: '23:59',
    productIds: null,
  });
  const tap = await createTap(venue, {
    name: 'Imperial Stout Învechit în Butoi de Rom',
    pricePer100mlMinor: 100_000,
    color: 'black',
  });
  await tap.pour(card.number, 330);
  await tap.pour(card.number, 500);
  const [pour] = (await customer.api.get('/me/history')).data.items;
  await api.post(`/pours/${pour.id}/void`, { reason: 'Foam' });
  return customer;
}

async function submitCardNumber(page: Page, cardNumber: string) {
  await page.getByRole('button', { name: 'Type card number' }).click();
  await page.getByRole('textbox', { name: 'Card number' }).fill(cardNumber);
  await page.getByRole('button', { name: 'Continue' }).click();
}

async function previewNewCard(page: Page) {
  const card = await createCard(await createVenue(), { balanceMinor: 5000 });
  await submitCardNumber(page, card.number);
}

async function previewOwnedCard(page: Page) {
  const card = await createCard(await createVenue(), { owner: await createUser() });
  await submitCardNumber(page, card.number);
}

const stress = { login: createStressCustomer, hasDataStates: false };

export const scenes: Scene[] = [
  { name: 'home', login: 'regular', route: 'Home' },
  { name: 'home-new-account', login: 'newCustomer', route: 'Home', hasDataStates: false },
  { name: 'home-stress', route: 'Home', ...stress },

  { name: 'wallet-cards', login: 'regular', route: 'MyCards' },
  { name: 'wallet-cards-stress', route: 'MyCards', ...stress },
  { name: 'wallet-card', login: 'regular', route: 'MyCard', getParams: getFirstCardParams },
  { name: 'wallet-card-stress', route: 'MyCard', getParams: getFirstCardParams, ...stress },
  { name: 'wallet-card-blocked', route: 'MyCard', getParams: getBlockedCardParams, ...stress },
  {
    name: 'wallet-block-sheet',
    login: 'regular',
    route: 'MyCard',
    getParams: getFirstCardParams,
    interact: pressButton('Block card'),
  },
  { name: 'wallet-link', login: 'regular', route: 'LinkCard', hasDataStates: false },
  {
    name: 'wallet-link-camera-denied',
    login: 'regular',
    route: 'LinkCard',
    device: { cameraPermission: 'blocked' },
    hasDataStates: false,
  },
  { name: 'wallet-link-sheet', login: 'regular', route: 'LinkCard', interact: previewNewCard },
  { name: 'wallet-link-refused', login: createUser, route: 'LinkCard', interact: previewOwnedCard },

  { name: 'history-pours', login: 'regular', route: 'History' },
  { name: 'history-stress', route: 'History', ...stress },
  {
    name: 'history-sessions',
    login: 'regular',
    route: 'History',
    interact: (page) => page.getByRole('tab', { name: 'Sessions' }).click(),
  },
  {
    name: 'history-venue-sheet',
    login: 'regular',
    route: 'History',
    interact: pressButton('All venues'),
  },
  {
    name: 'history-period-sheet',
    login: 'regular',
    route: 'History',
    interact: pressButton('All time'),
  },
  {
    name: 'history-custom-period-sheet',
    login: 'regular',
    route: 'History',
    async interact(page) {
      await page.getByRole('button', { name: 'All time' }).click();
      await page.getByRole('radio', { name: 'Choose dates' }).click();
    },
  },
  {
    name: 'history-no-results',
    login: 'newCustomer',
    route: 'History',
    async interact(page) {
      await page.getByRole('button', { name: 'All time' }).click();
      await page.getByRole('radio', { name: 'Last month' }).click();
    },
  },
  {
    name: 'history-session',
    login: 'regular',
    route: 'HistorySession',
    getParams: async ({ api }) => ({
      sessionId: (await api.get('/me/history')).data.items[0].sessionId,
    }),
  },

  { name: 'discover', login: 'regular', route: 'Discover' },
  {
    name: 'discover-selected',
    login: 'regular',
    route: 'Discover',
    interact: pressButton('Hala 9'),
  },
  {
    name: 'discover-location-denied',
    login: 'regular',
    route: 'Discover',
    device: { locationPermission: 'blocked' },
    hasDataStates: false,
  },
  {
    name: 'discover-no-results',
    login: 'regular',
    route: 'Discover',
    device: { position: 'timeout', isMapAvailable: false },
    interact: (page) => page.getByRole('searchbox').fill('Atlantis'),
  },
  {
    name: 'discover-venue',
    login: 'regular',
    route: 'VenueDetail',
    getParams: getVenueParams('Hala 9'),
  },
  {
    name: 'discover-venue-unverified',
    login: 'newCustomer',
    route: 'VenueDetail',
    getParams: getVenueParams('Hala 9'),
    hasDataStates: false,
  },
  {
    name: 'discover-venue-pending',
    login: 'regular',
    route: 'VenueDetail',
    getParams: getVenueParams('Sub Tâmpa'),
    hasDataStates: false,
  },
  {
    name: 'discover-venue-no-menu',
    login: 'newCustomer',
    route: 'VenueDetail',
    getParams: getVenueParams('Fabrica de Malț'),
    hasDataStates: false,
  },
  {
    name: 'age-request-pending',
    login: 'regular',
    route: 'RequestVerification',
    getParams: getVenueParams('Sub Tâmpa'),
    hasDataStates: false,
  },
  {
    name: 'discover-venue-stress',
    route: 'VenueDetail',
    getParams: async ({ api }) => ({
      venueId: (await api.get('/me/cards')).data.items.at(-1).venueId,
    }),
    ...stress,
  },
];
