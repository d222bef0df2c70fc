import type { Page } from '@playwright/test';

import { expect, test } from '../support/fixtures';
import { connectStation, createVenue } from '../support/venue';

const press = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).click();
const fill = (page: Page, name: string, text: string) =>
  page.getByRole('textbox', { name }).fill(text);
const choose = (page: Page, name: string | RegExp) =>
  page.getByRole('radio', { name, exact: true }).click();
const readText = (page: Page, pattern: RegExp) =>
  page.getByText(pattern).filter({ visible: true }).innerText();

async function addProduct(page: Page) {
  await press(page, /Add a product/);
  await fill(page, 'Name', 'Someș Pils');
  await fill(page, 'Price per 100 ml', '3,80');
  await fill(page, 'ABV', '4,8');
  await press(page, 'Add product');
}

async function addKeg(page: Page) {
  await press(page, /Add a keg/);
  await press(page, 'Product: Choose');
  await choose(page, /Someș Pils/);
  await choose(page, /^30/);
  await press(page, 'Add keg');
  await expect(page.getByText('left of 30 L')).toBeVisible();
  await press(page, 'Back');
}

/** Returns the station's key. */
async function addStationWithKeg(page: Page) {
  await press(page, /Add a station/);
  await fill(page, 'Name', 'Main wall');
  await fill(page, 'Number of taps', '24');
  await press(page, 'Add station');
  const apiKey = await readText(page, /^[0-9a-f]{48}$/);
  await press(page, 'Set up the taps');
  await press(page, 'Tap 1, No keg');
  await press(page, 'Connect a keg');
  await press(page, 'Keg: Choose');
  await choose(page, /Someș Pils/);
  await press(page, 'Put on tap 1');
  await expect(page.getByRole('button', { name: 'Tap 1, Someș Pils' })).toBeVisible();
  await press(page, 'Back');
  return apiKey;
}

/** Returns the number of the verified and loaded card. */
async function issueLoadedCard(page: Page) {
  await press(page, /Issue your first card/);
  await press(page, /^Issue/);
  const cardNumber = await readText(page, /^\d{4}(\s\d{4}){3}$/);
  await press(page, 'Open card');
  await press(page, /Age check/);
  await fill(page, 'Year of birth', '1994');
  await press(page, 'Approve');
  await press(page, 'Load');
  await choose(page, '50');
  await press(page, /^Load 50/);
  await expect(page.getByText('Loaded 50.00 RON')).toBeVisible();
  return cardNumber.replace(/\s/g, '');
}

test('a manager sets up an empty venue and sees its first pour on the dashboard', async ({
  openApp,
}) => {
  test.slow();
  const venue = await createVenue();
  const page = await openApp({ user: venue.manager, venueId: venue.id });
  await addProduct(page);
  await addKeg(page);
  const apiKey = await addStationWithKeg(page);
  const cardNumber = await issueLoadedCard(page);

  await connectStation(apiKey).pour(cardNumber, 500);
  await press(page, 'Back');

  await expect(page.getByLabel('Revenue, RON: 19')).toBeVisible();
  await expect(page.getByText('29.5 L')).toBeVisible();
  await expect(page.getByText('Set up your venue')).toBeHidden();
});
