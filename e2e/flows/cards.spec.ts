import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

import type { Page } from '@playwright/test';
import axios from 'axios';

import { getUrl, SERVER_DIRECTORY } from '../../dev/runner/stack';
import { createUser } from '../support/api';
import { expect, test } from '../support/fixtures';
import { stack } from '../support/stack';
import { createCard, createStaff, createVenue } from '../support/venue';

/** Issues a new guest's card token, and offers it in the fake scanner under `label`. */
async function showGuestCode() {
  const displayName = `Guest ${randomUUID().slice(0, 6)}`;
  const guest = await createUser(displayName);
  const { data: token } = await guest.api.post('/me/card-token');
  await axios.post(`${getUrl(stack, 'tools')}/codes`, { token: token.token });
  return { guest, tokenId: token.id, label: `${displayName} · phone` };
}

/** Makes the token 61 s older, because a test cannot move the running server's clock. */
async function backdateToken(tokenId: string) {
  const statement =
    "UPDATE card_tokens SET expires_at = expires_at - interval '61 s' WHERE id = %s";
  const script = `import sys, psycopg; psycopg.connect(sys.argv[1], autocommit=True).execute(sys.argv[2], sys.argv[3:])`;
  const python = path.join(SERVER_DIRECTORY, '.venv/bin/python');
  await promisify(execFile)(python, ['-c', script, stack.databaseUrl, statement, tokenId]);
}

async function searchCards(page: Page, text: string) {
  await page.getByRole('tab', { name: 'Cards' }).click();
  await page.getByRole('searchbox').fill(text);
}

async function openCard(page: Page, cardNumber: string) {
  await searchCards(page, cardNumber);
  await page.getByRole('button', { name: `·· ${cardNumber.slice(-4)}` }).click();
}

test('acceptance check 8: scanning a code older than 60 s says that it expired', async ({
  openApp,
}) => {
  const venue = await createVenue();
  const page = await openApp({ user: await createStaff(venue), venueId: venue.id });
  const { tokenId, label } = await showGuestCode();
  await backdateToken(tokenId);

  await page.getByRole('tab', { name: 'Scan' }).click();
  await page.getByRole('button', { name: label }).click();

  await expect(page.getByRole('alert')).toHaveText('Code expired – ask the guest to refresh');
});

test('acceptance check 9: a manager in airplane mode cannot load a card', async ({ openApp }) => {
  const venue = await createVenue();
  const card = await createCard(venue);
  const page = await openApp({ user: venue.manager, venueId: venue.id });
  await openCard(page, card.number);
  const loadButton = page.getByRole('button', { name: 'Load', exact: true });
  await expect(loadButton).toBeEnabled();

  await page.context().setOffline(true);

  await expect(loadButton).toBeDisabled();
  await expect(page.getByText("You're offline").filter({ visible: true })).toBeVisible();
});

test("acceptance check 12: an operator does not find another venue's card", async ({ openApp }) => {
  const [venue, otherVenue] = await Promise.all([createVenue(), createVenue()]);
  await createCard(venue);
  const otherCard = await createCard(otherVenue);
  const page = await openApp({ user: await createStaff(venue), venueId: venue.id });

  await searchCards(page, otherCard.number);

  await expect(page.getByText('No results')).toBeVisible();
});

test('a preset load takes three presses from a scanned code', async ({ openApp }) => {
  const venue = await createVenue();
  const page = await openApp({ user: await createStaff(venue), venueId: venue.id });
  await page.getByRole('tab', { name: 'Scan' }).click();
  const { guest, label } = await showGuestCode();
  await page.getByRole('button', { name: label }).click();

  await page.getByRole('button', { name: 'Load', exact: true }).click();
  await page.getByRole('radio', { name: '50' }).click();
  await page.getByRole('button', { name: 'Load 50.00 RON' }).click();

  await expect(page.getByText('Cash · by Radu Stan')).toBeVisible();
  expect((await guest.api.get('/me/cards')).data.totals[0].balanceMinor).toBe(5000);
});

test('retrying a load whose response was lost moves money once', async ({ openApp }) => {
  const venue = await createVenue();
  const card = await createCard(venue);
  const page = await openApp({ user: venue.manager, venueId: venue.id });
  await openCard(page, card.number);
  await page.route(
    '**/load',
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await page.getByRole('button', { name: 'Load', exact: true }).click();
  await page.getByRole('radio', { name: '50' }).click();
  await page.getByRole('button', { name: 'Load 50.00 RON' }).click();
  await expect(page.getByRole('alert')).toContainText("Can't reach Halba");

  await page.getByRole('button', { name: 'Load 50.00 RON' }).click();

  await expect(page.getByText('Loaded 50.00 RON')).toBeVisible();
  expect((await venue.manager.api.get(`/cards/${card.id}`)).data.balanceMinor).toBe(5000);
});

test("a number in an issued batch's CSV identifies its card", async ({ openApp }) => {
  const venue = await createVenue();
  const page = await openApp({ user: venue.manager, venueId: venue.id });
  await page.getByRole('tab', { name: 'Cards' }).click();
  await page.getByRole('button', { name: 'Issue cards' }).first().click();
  await page.getByRole('radio', { name: '10', exact: true }).click();
  await page.getByRole('button', { name: 'Issue cards' }).last().click();

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Numbers as CSV' }).click();

  const csv = await readFile(await (await download).path(), 'utf8');
  const [value] = csv.match(/\d{4}(-\d{4}){3}/) ?? [];
  const { data: card } = await venue.manager.api.post(`/venues/${venue.id}/scans`, {
    credential: { type: 'qr', value },
  });
  expect(card.numberLast4).toBe(value?.slice(-4));
});
