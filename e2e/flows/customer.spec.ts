import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { getUrl } from '../../dev/runner/stack';
import { createUser } from '../support/api';
import { expect, test } from '../support/fixtures';
import { stack } from '../support/stack';
import { createCard, createTap, createVenue, verifyAge } from '../support/venue';

function readLocalStorage(page: Page) {
  return page.evaluate(() => JSON.stringify({ ...localStorage }));
}

test('acceptance check 1: a new account sees the empty cards state and no sample records', async ({
  openApp,
}) => {
  const page = await openApp({ user: await createUser('Mihai Dobre') });

  await expect(
    page.getByText('No cards yet – show your virtual card at a venue to get started'),
  ).toBeVisible();
  await expect(page.getByText(/RON|\d\sml|Last pours/)).toHaveCount(0);
  await page.getByRole('tab', { name: 'History' }).click();
  await expect(page.getByText('No pours yet')).toBeVisible();
});

test('acceptance check 2: a scanned card appears in My cards with its last 4 digits and balance', async ({
  openApp,
}) => {
  const venue = await createVenue({ name: 'Berăria Portului' });
  const user = await createUser();
  const card = await createCard(venue, { balanceMinor: 5000 });
  const last4 = card.number.slice(-4);
  const page = await openApp({ user });

  await page.getByRole('button', { name: 'Link card' }).click();
  await page.getByRole('button', { name: `Physical ·· ${last4} · ${venue.name}` }).click();
  await page.getByRole('button', { name: 'Link to my account' }).click();

  await expect(page.getByRole('heading', { name: 'My cards' })).toBeVisible();
  await expect(page.getByRole('button', { name: `Card ·· ${last4}` })).toContainText('50.00');
});

test('acceptance check 7: the Digital menu filter lists only the venue that has one', async ({
  openApp,
}) => {
  const city = `Vadu ${randomUUID().slice(0, 8)}`;
  const [, ...venuesWithoutMenu] = await Promise.all(
    ['Meniul', 'Ancora', 'Farul'].map((name) => createVenue({ name, city })),
  );
  for (const { id, manager } of venuesWithoutMenu) {
    await manager.api.patch(`/venues/${id}`, { hasDigitalMenu: false });
  }
  const page = await openApp({
    user: await createUser(),
    device: { locationPermission: 'blocked' },
  });
  const rows = page.getByRole('button', { name: city });
  await page.getByRole('tab', { name: 'Discover' }).click();
  await page.getByRole('searchbox', { name: 'Search by city' }).fill(city);
  await expect(rows).toHaveCount(3);

  await page.getByRole('checkbox', { name: 'Digital menu' }).click();

  await expect(rows).toHaveText([/Meniul/]);
});

test('cards and history survive a restart without a network', async ({ openApp }) => {
  const venue = await createVenue();
  const user = await createUser();
  const card = await createCard(venue, { owner: user, balanceMinor: 5000 });
  await verifyAge(venue, card.id);
  await (await createTap(venue)).pour(card.number, 330);
  const page = await openApp({ user });
  await expect.poll(() => readLocalStorage(page)).toMatch(/^(?=.*Someș Pils)(?=.*3746)/);

  await page.route(`${getUrl(stack, 'api')}/**`, (route) => route.abort());
  await page.reload();

  await page.getByRole('button', { name: 'My cards' }).click();
  await expect(
    page.getByRole('button', { name: `Card ·· ${card.number.slice(-4)}` }),
  ).toContainText('37.46');
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'History' }).click();
  await expect(page.getByText(/^330\sml · 12\.54\sRON$/)).toBeVisible();
  await expect(page.getByText(/You're offline · Last updated/).last()).toBeVisible();
});
