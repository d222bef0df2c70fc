import type { Page } from '@playwright/test';

import type { Scene, SceneContext } from '../screenshots/scene';
import { createUser, type TestUser } from '../support/api';
import { createTap, createVenue, verifyAge, type TestVenue } from '../support/venue';

type Tap = Awaited<ReturnType<typeof createTap>>;

const LONG_NAME = 'Alexandra-Ioana Constantinescu-Brâncoveanu';

async function issueToken(user: TestUser): Promise<string> {
  return (await user.api.post('/me/card-token')).data.token;
}

async function serveCustomer(venue: TestVenue, customer: TestUser) {
  const { api } = venue.manager;
  const credential = { type: 'qr', value: await issueToken(customer) };
  const { data: card } = await api.post(`/venues/${venue.id}/scans`, { credential });
  await api.post(`/cards/${card.id}/load`, { amountMinor: 10_000, paymentMethod: 'cash' });
  await verifyAge(venue, card.id);
  await api.patch(`/venues/${venue.id}`, { drinkLimit: 4 });
}

/** The virtual card of a customer with an open session. `presentCode` gets the code on screen. */
function createTapScene(
  name: string,
  presentCode: (tap: Tap, token: string, venue: TestVenue, page: Page) => Promise<unknown>,
  { displayName = 'Ana Pop', venueName = 'Hala 9', productName = 'Someș Pils' } = {},
): Scene {
  let venue: TestVenue;
  let tap: Tap;
  return {
    name,
    route: 'Home',
    async login() {
      const customer = await createUser(displayName);
      venue = await createVenue({ name: venueName });
      tap = await createTap(venue, { name: productName });
      await serveCustomer(venue, customer);
      await tap.pour(await issueToken(customer), 250);
      return customer;
    },
    async interact(page) {
      const issue = page.waitForResponse(
        (response) => response.url().endsWith('/me/card-token') && response.status() === 201,
      );
      await page.getByRole('tab', { name: 'Code' }).click();
      await presentCode(tap, (await (await issue).json()).token, venue, page);
    },
  };
}

async function findOpenSession({ api, venueId }: SceneContext) {
  const { data } = await api.get(`/venues/${venueId}/sessions`, { params: { status: 'open' } });
  const session = data.items.find(({ totalMinor }: { totalMinor: number }) => totalMinor > 0);
  return { sessionId: session?.id ?? (await findUnbilledSession({ api, venueId })).sessionId };
}

async function findUnbilledSession({ api, venueId }: SceneContext) {
  const { data } = await api.get(`/venues/${venueId}/pours`, { params: { kind: 'unbilled' } });
  return { sessionId: data.items[0].sessionId };
}

const press = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name }).first().click();
const sessionDetail = { login: 'manager', route: 'SessionDetail' } as const;

export const scenes: Scene[] = [
  { name: 'virtual-card-code', login: 'newCustomer', route: 'VirtualCard' },
  createTapScene('virtual-card-open-session', async () => undefined),
  createTapScene('virtual-card-refused', async (tap, token, venue) => {
    await venue.manager.api.post(`/kegs/${tap.keg.id}/empty`);
    await tap.authorise(token);
  }),
  createTapScene('virtual-card-pouring', (tap, token) => tap.authorise(token)),
  createTapScene('virtual-card-unreported', async (tap, token, _venue, page) => {
    // The server reports this status only two minutes after the authorisation.
    await page.route('**/me/card-token/*', async (route) => {
      const response = await route.fetch();
      const body = (await response.text()).replace('"pouring"', '"unreported"');
      await route.fulfill({ response, body });
    });
    await tap.authorise(token);
  }),
  createTapScene('virtual-card-covered', (_tap, _token, _venue, page) =>
    page.evaluate(() => {
      Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
      document.dispatchEvent(new Event('visibilitychange'));
    }),
  ),
  createTapScene('virtual-card-receipt', (tap, token) => tap.pour(token, 330)),
  createTapScene(
    'virtual-card-receipt-long-names',
    async (tap, token) => tap.report(await tap.authorise(token, 100), 130),
    {
      displayName: LONG_NAME,
      venueName: 'Berăria Meșteșugarilor din Piața Sfatului',
      productName: 'Imperial Stout Maturat în Butoi de Pălincă',
    },
  ),

  { name: 'sessions-open', login: 'manager', route: 'Sessions' },
  {
    name: 'sessions-closed',
    login: 'operator',
    route: 'Sessions',
    interact: (page) => page.getByRole('tab', { name: 'Closed' }).click(),
  },
  {
    name: 'sessions-open-sheet',
    login: 'operator',
    route: 'Sessions',
    async interact(page) {
      await press(page, 'New session');
      await page.getByRole('tab', { name: 'Search' }).click();
      await press(page, /Not linked/);
    },
  },
  { name: 'sessions-detail', ...sessionDetail, getParams: findOpenSession },
  {
    name: 'sessions-pour-sheet',
    ...sessionDetail,
    getParams: findUnbilledSession,
    interact: (page) => press(page, /unbilled/),
  },
  {
    name: 'sessions-void-sheet',
    ...sessionDetail,
    getParams: findUnbilledSession,
    async interact(page) {
      await press(page, /unbilled/);
      await press(page, 'Void pour');
    },
  },
  {
    name: 'sessions-close-sheet',
    route: 'Sessions',
    async login() {
      const venue = await createVenue();
      const customer = await createUser(LONG_NAME);
      await serveCustomer(venue, customer);
      await (await createTap(venue)).pour(await issueToken(customer), 330);
      return venue.manager;
    },
    async interact(page) {
      await press(page, LONG_NAME);
      await press(page, 'Close session');
    },
  },
  { name: 'sessions-unbilled', login: 'operator', route: 'UnbilledPours' },
  { name: 'sessions-service', login: 'manager', route: 'ServicePours' },
];
