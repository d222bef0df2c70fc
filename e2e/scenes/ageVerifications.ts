import { createReadStream } from 'node:fs';

import type { Page } from '@playwright/test';

import type { Scene, SceneContext } from '../screenshots/scene';
import { createUser } from '../support/api';
import { chooseDocumentPhoto, DOCUMENT_PHOTO_PATH } from '../support/documentPhoto';
import { createCard, createVenue, verifyAge } from '../support/venue';

const LONG_NAME = 'Alexandra-Ecaterina Constantinescu-Brânz';

/** A customer who is verified at one venue after a rejection, and revoked at another. */
async function createCustomerWithHistory() {
  const customer = await createUser();
  const first = await createVenue({ name: 'Berăria Meșteșugarilor din Centrul Vechi' });
  const second = await createVenue();
  for (const venue of [first, second]) {
    const { data } = await customer.api.post(`/venues/${venue.id}/age-verifications`);
    const reason = 'The photo was too blurry to read';
    await venue.manager.api.post(`/age-verifications/${data.id}/revoke`, { reason });
  }
  await verifyAge(first, (await createCard(first, { owner: customer })).id);
  return customer;
}

async function createManagerWithPhotoRequest() {
  const venue = await createVenue();
  const { api } = await createUser(LONG_NAME);
  const { data } = await api.post(`/venues/${venue.id}/age-verifications`);
  const file = createReadStream(DOCUMENT_PHOTO_PATH);
  await api.putForm(`/age-verifications/${data.id}/document`, { file });
  return venue.manager;
}

function createVerificationFinder(status: 'pending' | 'verified') {
  return async ({ api, venueId }: SceneContext) => {
    const { data } = await api.get(`/venues/${venueId}/age-verifications?limit=100`);
    const items: { id: string; status: string }[] = data.items;
    return { verificationId: items.find((item) => item.status === status)?.id };
  };
}

const createPress = (name: string) => (page: Page) => page.getByRole('button', { name }).click();

const request: Omit<Scene, 'name'> = {
  login: 'newCustomer',
  route: 'RequestVerification',
  getParams: async ({ api }) => ({ venueId: (await api.get('/venues')).data.items[0].id }),
};
const pendingDetail: Omit<Scene, 'name'> = {
  login: createManagerWithPhotoRequest,
  route: 'AgeVerificationDetail',
  getParams: createVerificationFinder('pending'),
};
const verifiedDetail: Omit<Scene, 'name'> = {
  login: 'operator',
  route: 'AgeVerificationDetail',
  getParams: createVerificationFinder('verified'),
};

export const scenes: Scene[] = [
  { name: 'age-checks', login: 'regular', route: 'AgeChecks' },
  {
    name: 'age-checks-history',
    login: createCustomerWithHistory,
    route: 'AgeChecks',
    hasDataStates: false,
  },
  { name: 'age-request', ...request },
  { name: 'age-request-photo', ...request, interact: chooseDocumentPhoto },
  {
    name: 'age-request-camera-denied',
    ...request,
    device: { photoPermission: 'blocked' },
    interact: createPress('Take a photo'),
  },
  { name: 'age-pending-list', login: 'operator', route: 'AgeVerifications' },
  {
    name: 'age-history-list',
    login: 'operator',
    route: 'AgeVerifications',
    interact: (page) => page.getByRole('tab', { name: 'History' }).click(),
  },
  {
    name: 'age-no-results',
    login: 'operator',
    route: 'AgeVerifications',
    interact: (page) => page.getByRole('searchbox').fill('zzz'),
  },
  { name: 'age-pending-detail', ...pendingDetail },
  { name: 'age-photo-sheet', ...pendingDetail, interact: createPress('Enlarge the photo') },
  { name: 'age-reject-sheet', ...pendingDetail, interact: createPress('Reject request') },
  { name: 'age-verified-detail', ...verifiedDetail },
  { name: 'age-revoke-sheet', ...verifiedDetail, interact: createPress('Revoke verification') },
  {
    name: 'age-card-check-birthday',
    login: async () => (await createVenue()).manager,
    route: 'CardAgeCheck',
    async getParams({ api, venueId }) {
      const { data } = await api.post(`/venues/${venueId}/cards`, { cardCount: 1 });
      return { cardId: data.items[0].id };
    },
    async interact(page) {
      const birthYear = String(new Date().getFullYear() - 18);
      await page.getByRole('textbox', { name: 'Year of birth' }).fill(birthYear);
      await page.getByRole('button', { name: 'Approve' }).click();
      await page.getByRole('switch').scrollIntoViewIfNeeded();
    },
  },
];
