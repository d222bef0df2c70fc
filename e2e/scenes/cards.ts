import type { Page } from '@playwright/test';

import type { Schemas } from '../../src/api/types';
import type { Scene, SceneContext } from '../screenshots/scene';
import { createUser } from '../support/api';
import { createCard, createTap, createVenue, verifyAge } from '../support/venue';

const LONG_NAME = 'Alexandra-Constantina Popescu-Brâncoveanu';
const UNKNOWN_TAG_UID = '04FFEEDDCCBBAA';

function findCard(params: object) {
  return async ({ api, venueId }: SceneContext) => {
    const { data } = await api.get(`/venues/${venueId}/cards`, { params });
    const [card]: Schemas['CardListItem'][] = data.items;
    return { cardId: card!.id };
  };
}

function pressInOrder(...names: (string | RegExp)[]) {
  return async (page: Page) => {
    for (const name of names) await page.getByRole('button', { name }).last().click();
  };
}

/** A manager whose only card has a long name, a seven-digit balance, a limit and a session. */
async function createBusyVenue({ isPouring = false } = {}) {
  const venue = await createVenue();
  const { api } = venue.manager;
  const tap = await createTap(venue);
  const card = await createCard(venue, { owner: await createUser(LONG_NAME) });
  for (let loadIndex = 0; loadIndex < 11; loadIndex += 1) {
    await api.post(`/cards/${card.id}/load`, { amountMinor: 100_000, paymentMethod: 'bank_card' });
  }
  await api.post(`/cards/${card.id}/adjust`, { amountMinor: 1500, reason: 'Foamy pour at tap 1' });
  await api.patch(`/venues/${venue.id}`, { drinkLimit: 4 });
  await verifyAge(venue, card.id);
  await tap.pour(card.number, 330);
  if (isPouring) await tap.authorise(card.number, 300);
  return venue.manager;
}

const createManager = async () => (await createVenue()).manager;

const regularCard = {
  login: 'operator',
  route: 'CardDetail',
  getParams: findCard({ query: 'Ana Pop', kind: 'virtual' }),
} as const;
const busyCard = { login: createBusyVenue, route: 'CardDetail', getParams: findCard({}) };

function selectCard(purpose: string): Omit<Scene, 'name'> {
  return {
    login: 'operator',
    route: 'SelectCard',
    getParams: async (context) => ({
      purpose,
      ...(await findCard({ kind: 'physical', linked: true })(context)),
    }),
    hasDataStates: false,
  };
}

async function chooseUnlinkedCard(page: Page) {
  await page.getByRole('tab', { name: 'Search' }).click();
  await page
    .getByRole('button', { name: /Not linked/, disabled: false })
    .first()
    .click();
}

const scan = { login: 'operator', route: 'Scan', hasDataStates: false } as const;

export const scenes: Scene[] = [
  { name: 'cards-scan', ...scan, device: { nfcStatus: 'ready' } },
  { name: 'cards-scan-camera-denied', ...scan, device: { cameraPermission: 'blocked' } },
  {
    name: 'cards-scan-refused',
    ...scan,
    async interact(page) {
      await pressInOrder('Type card number')(page);
      await page.getByRole('textbox', { name: 'Card number' }).fill('4242 4242 4242 4242');
      await pressInOrder('Continue')(page);
      await page.getByRole('alert').waitFor();
    },
  },
  {
    name: 'cards-scan-unknown-tag',
    ...scan,
    device: { nfcStatus: 'ready' },
    async interact(page) {
      const json = [{ label: 'Wristband', type: 'nfc', value: UNKNOWN_TAG_UID }];
      await page.route('**/codes', (route) => route.fulfill({ json }));
      await pressInOrder('Read with NFC')(page);
      await page.getByText('New tag').waitFor();
    },
  },
  { name: 'cards-list', login: 'operator', route: 'Cards' },
  {
    name: 'cards-no-results',
    login: 'operator',
    route: 'Cards',
    async interact(page) {
      await page.getByRole('searchbox').fill('Zamfirache');
      await page.getByText('No results').waitFor();
    },
  },
  { name: 'cards-detail', ...regularCard },
  {
    name: 'cards-detail-stress',
    ...busyCard,
    login: () => createBusyVenue({ isPouring: true }),
    hasDataStates: false,
  },
  ...Object.entries({
    unlinked: { kind: 'physical', linked: false, status: 'active' },
    blocked: { status: 'blocked' },
    service: { kind: 'service' },
  }).map(([name, params]) => ({
    ...regularCard,
    name: `cards-detail-${name}`,
    getParams: findCard(params),
    hasDataStates: false,
  })),
  {
    name: 'cards-load',
    ...regularCard,
    async interact(page) {
      await pressInOrder(/^Load$/)(page);
      await page.getByRole('radio', { name: '100' }).click();
    },
  },
  { name: 'cards-adjust', ...regularCard, interact: pressInOrder(/^Adjust$/) },
  { name: 'cards-block', ...regularCard, interact: pressInOrder(/^Block$/) },
  { name: 'cards-session', ...busyCard, interact: pressInOrder(/^Session$/) },
  { name: 'cards-drink-limit', ...busyCard, interact: pressInOrder('Drinks left') },
  { name: 'cards-menu', ...busyCard, interact: pressInOrder('More actions') },
  { name: 'cards-refund', ...busyCard, interact: pressInOrder('More actions', 'Pay back up to') },
  { name: 'cards-return', ...busyCard, interact: pressInOrder('More actions', 'Return card') },
  { name: 'cards-unlink', ...busyCard, interact: pressInOrder('More actions', 'Unlink') },
  {
    name: 'cards-release',
    ...busyCard,
    login: () => createBusyVenue({ isPouring: true }),
    interact: pressInOrder('reserved at a tap'),
  },
  {
    name: 'cards-unblock',
    ...regularCard,
    getParams: findCard({ status: 'blocked' }),
    interact: pressInOrder(/^Unblock$/),
  },
  { name: 'cards-select', ...selectCard('transfer') },
  { name: 'cards-link-customer', ...selectCard('linkCustomer') },
  { name: 'cards-replace', ...selectCard('replace'), interact: chooseUnlinkedCard },
  {
    name: 'cards-transfer',
    ...regularCard,
    async interact(page) {
      await pressInOrder('More actions', 'Move money')(page);
      await chooseUnlinkedCard(page);
    },
  },
  {
    name: 'cards-attach-tag',
    login: 'operator',
    route: 'SelectCard',
    getParams: async () => ({ purpose: 'attachTag', tagUid: UNKNOWN_TAG_UID }),
    interact: chooseUnlinkedCard,
  },
  { name: 'cards-issue', login: 'manager', route: 'IssueCards', hasDataStates: false },
  {
    name: 'cards-issued',
    login: createManager,
    route: 'IssueCards',
    async interact(page) {
      await pressInOrder(/^Issue card$/)(page);
      await page.getByRole('button', { name: 'Open card' }).waitFor();
    },
  },
  {
    name: 'cards-issued-batch',
    login: createManager,
    route: 'IssueCards',
    async interact(page) {
      await page.getByRole('radio', { name: '50' }).click();
      await pressInOrder('Issue cards')(page);
      await page.getByText('50 cards are ready').waitFor();
    },
  },
  { name: 'cards-batches', login: 'manager', route: 'CardBatches' },
  {
    name: 'cards-batch-export',
    login: 'manager',
    route: 'CardBatches',
    interact: pressInOrder(/\d+ cards/),
  },
  { name: 'cards-service', login: 'manager', route: 'ServiceCards' },
  {
    name: 'cards-service-issue',
    login: 'manager',
    route: 'ServiceCards',
    interact: pressInOrder('Issue a service card'),
  },
];
