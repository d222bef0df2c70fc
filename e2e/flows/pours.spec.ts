import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { createUniqueEmail, readLatestEmail } from '../support/api';
import { expect, test } from '../support/fixtures';
import { createCard, createStaff, createTap, createVenue, verifyAge } from '../support/venue';

async function signUp(page: Page, displayName: string) {
  const email = createUniqueEmail();
  await page.getByLabel('Email').fill(email);
  await page.getByRole('button', { name: 'Send me a code' }).click();
  await page.getByLabel('Sign-in code').waitFor();
  const [code] = /\d{6}/.exec((await readLatestEmail(email))!.body)!;
  await page.getByLabel('Sign-in code').fill(code);
  await page.getByLabel('Name', { exact: true }).fill(displayName);
  await page.getByRole('button', { name: 'Continue' }).click();
}

async function waitForNewToken(page: Page): Promise<string> {
  const response = await page.waitForResponse(
    (candidate) => candidate.url().endsWith('/me/card-token') && candidate.status() === 201,
  );
  return (await response.json()).token;
}

test('a new customer signs in, is served at the bar, pours and sees the pour', async ({
  openApp,
}) => {
  const venue = await createVenue();
  const tap = await createTap(venue);
  const displayName = `Ana ${randomUUID().slice(0, 6)}`;
  const [customer, operator] = await Promise.all([
    openApp(),
    openApp({ user: await createStaff(venue), venueId: venue.id }),
  ]);

  await test.step('the customer signs in to an empty Home and shows the code', async () => {
    await signUp(customer, displayName);
    await expect(customer.getByText('No cards yet')).toBeVisible();
    await customer.getByRole('button', { name: 'Show code' }).click();
    await expect(customer.getByRole('img', { name: 'Your QR code' })).toBeVisible();
  });

  const token = await test.step('the operator scans it, approves the age and loads', async () => {
    const renewal = waitForNewToken(customer);
    await operator.getByRole('tab', { name: 'Scan' }).click();
    await operator.getByRole('button', { name: `${displayName} · phone` }).click();
    await operator.getByRole('button', { name: 'Age check needed' }).click();
    await operator.getByRole('textbox', { name: 'Year of birth' }).fill('1994');
    await operator.getByRole('button', { name: 'Approve' }).click();
    await operator.getByRole('button', { name: 'Load', exact: true }).click();
    await operator.getByRole('radio', { name: '50' }).click();
    await operator.getByRole('button', { name: 'Load 50.00 RON' }).click();
    await expect(operator.getByText('Loaded 50.00 RON')).toBeVisible();
    return renewal;
  });

  await test.step('the customer follows the pour of the next code to its receipt', async () => {
    const authorisation = await tap.authorise(token);
    await expect(customer.getByText('Pouring', { exact: true })).toBeVisible();
    await tap.report(authorisation, 330);
    await expect(customer.getByLabel('This pour: 12.54')).toBeVisible();
    await expect(customer.getByLabel('Balance: 37.46')).toBeVisible();
  });

  await test.step('Home shows the new balance and the pour', async () => {
    await customer.getByRole('tab', { name: 'Home' }).click();
    await expect(customer.getByText('37.46', { exact: true })).toBeVisible();
    await expect(customer.getByRole('button', { name: 'Someș Pils' })).toContainText('12.54');
  });
});

test('a manager voids a pour and closes its session', async ({ openApp }) => {
  const venue = await createVenue();
  const card = await createCard(venue, { balanceMinor: 5000 });
  await verifyAge(venue, card.id);
  await (await createTap(venue)).pour(card.number, 330);
  const page = await openApp({ user: venue.manager, venueId: venue.id });
  await page.getByRole('tab', { name: 'Manage' }).click();
  await page.getByRole('button', { name: 'Sessions' }).click();
  await page.getByRole('button', { name: `Guest ·· ${card.number.slice(-4)}` }).click();

  await page.getByRole('button', { name: 'Someș Pils' }).click();
  await page.getByRole('button', { name: 'Void pour' }).click();
  await page.getByRole('textbox', { name: 'Reason' }).fill('All foam');
  await page.getByRole('button', { name: 'Void pour' }).click();
  await expect(page.getByRole('button', { name: 'Someș Pils' })).toContainText('Voided');
  await page.getByRole('button', { name: 'Close session' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Close session' }).click();

  await expect(page.getByText('Session closed')).toBeVisible();
  const { data } = await venue.manager.api.get(`/cards/${card.id}`);
  expect(data).toMatchObject({ balanceMinor: 5000, openSession: null });
});
