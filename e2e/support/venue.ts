/** Venues for tests, each isolated from the seed and from other tests. */

import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { promisify } from 'node:util';

import { SERVER_DIRECTORY } from '../../dev/runner/stack';
import { createApiClient, createUser, type TestUser } from './api';
import { stack } from './stack';

export type TestVenue = Awaited<ReturnType<typeof createVenue>>;

/** Runs `halba create-venue`, and signs its manager in. */
export async function createVenue({ name = 'Hala Test', city = 'Constanța' } = {}) {
  const manager = await createUser('Ioana Marin');
  const options = {
    name,
    city,
    lat: 44.17,
    lng: 28.64,
    currency: 'RON',
    timezone: 'Europe/Bucharest',
    'manager-email': manager.email,
  };
  const { stdout } = await promisify(execFile)(
    path.join(SERVER_DIRECTORY, '.venv/bin/halba'),
    ['create-venue', ...Object.entries(options).map(([key, value]) => `--${key}=${value}`)],
    { env: { ...process.env, DATABASE_URL: stack.databaseUrl } },
  );
  return { id: stdout.trim().split('\n').at(-1)!, name, manager };
}

export async function createStaff(venue: TestVenue, role = 'operator', displayName = 'Radu Stan') {
  const user = await createUser(displayName);
  const { data: invitation } = await venue.manager.api.post(`/venues/${venue.id}/invitations`, {
    email: user.email,
    role,
  });
  await user.api.post(`/invitations/${invitation.id}/accept`);
  return user;
}

/** Acts as the controller of a station's tap 1. */
export function connectStation(apiKey: string) {
  const api = createApiClient(apiKey);
  async function authorise(code: string, requestedMl?: number) {
    const credential = { type: 'qr', value: code };
    const body = { requestId: randomUUID(), tapNumber: 1, credential, requestedMl };
    // A refusal is a result here, so that a test can assert on its code.
    return (await api.post('/station/authorise', body, { validateStatus: null })).data;
  }
  async function report(authorisation: { authorisationId: string }, volumeMl: number) {
    const { authorisationId } = authorisation;
    return (await api.post('/station/pours', { authorisationId, volumeMl })).data;
  }
  async function pour(code: string, volumeMl: number) {
    return report(await authorise(code), volumeMl);
  }
  return { authorise, report, pour };
}

/** Puts 50 L of a 4.8% beer at 3.80 per 100 ml on tap 1 of a new station. */
export async function createTap(venue: TestVenue, productFields = {}) {
  const { api } = venue.manager;
  const { data: product } = await api.post(`/venues/${venue.id}/products`, {
    name: 'Someș Pils',
    style: 'Pilsner',
    abv: 4.8,
    pricePer100mlMinor: 380,
    alcoholic: true,
    color: 'gold',
    ...productFields,
  });
  const { data: keg } = await api.post(`/venues/${venue.id}/kegs`, {
    productId: product.id,
    sizeMl: 50_000,
  });
  const { data: station } = await api.post(`/venues/${venue.id}/stations`, {
    name: 'Main wall',
    tapCount: 1,
  });
  await api.patch(`/taps/${station.taps[0].id}`, { kegId: keg.id });
  return { product, keg, ...connectStation(station.apiKey) };
}

/** Issues a physical card, loads it in cash, and links it to `owner` if there is one. */
export async function createCard(
  venue: TestVenue,
  { owner, balanceMinor }: { owner?: TestUser; balanceMinor?: number } = {},
) {
  const { api } = venue.manager;
  const { data } = await api.post(`/venues/${venue.id}/cards`, { cardCount: 1 });
  const card: { id: string; number: string } = data.items[0];
  if (balanceMinor) {
    await api.post(`/cards/${card.id}/load`, { amountMinor: balanceMinor, paymentMethod: 'cash' });
  }
  await owner?.api.post('/cards/link', { credential: { type: 'qr', value: card.number } });
  return card;
}

export async function verifyAge(venue: TestVenue, cardId: string) {
  const { api } = venue.manager;
  const { data } = await api.post(`/venues/${venue.id}/age-verifications`, { cardId });
  await api.post(`/age-verifications/${data.id}/approve`, {
    docType: 'national_id',
    birthYear: 1990,
  });
}
