import type { Page } from '@playwright/test';

import { createUser } from '../support/api';
import { chooseDocumentPhoto } from '../support/documentPhoto';
import { expect, test } from '../support/fixtures';
import { createCard, createStaff, createTap, createVenue, verifyAge } from '../support/venue';

async function openAgeChecks(page: Page, tabName: 'Account' | 'Manage') {
  await page.getByRole('tab', { name: tabName }).click();
  await page.getByRole('button', { name: 'Age checks' }).click();
}

test('acceptance check 6: a revocation shows in the history and refuses the next pour', async ({
  openApp,
}) => {
  const venue = await createVenue();
  const customer = await createUser('Ana Pop');
  const card = await createCard(venue, { owner: customer, balanceMinor: 5000 });
  await verifyAge(venue, card.id);
  const tap = await createTap(venue);
  await tap.pour(card.number, 100);
  const staffPage = await openApp({ user: await createStaff(venue), venueId: venue.id });

  await openAgeChecks(staffPage, 'Manage');
  await staffPage.getByRole('tab', { name: 'History' }).click();
  await staffPage.getByRole('button', { name: 'Ana Pop' }).click();
  await staffPage.getByRole('button', { name: 'Revoke verification' }).click();
  await staffPage.getByRole('textbox', { name: 'Reason' }).fill('ID mismatch');
  await staffPage.getByRole('button', { name: 'Revoke', exact: true }).click();
  await expect(staffPage.getByText('Verification revoked')).toBeVisible();

  const customerPage = await openApp({ user: customer });
  await openAgeChecks(customerPage, 'Account');
  await expect(customerPage.getByText('Revoked', { exact: true })).toBeVisible();
  await expect(customerPage.getByText('Reason: ID mismatch')).toBeVisible();
  expect(await tap.authorise(card.number)).toEqual({
    code: 'age_verification_required',
    message: 'Age verification required',
  });
});

test('a request with a photo is approved by an operator', async ({ openApp }) => {
  const venue = await createVenue();
  const customer = await createUser('Ana Pop');
  const { data: rejected } = await customer.api.post(`/venues/${venue.id}/age-verifications`);
  await venue.manager.api.post(`/age-verifications/${rejected.id}/revoke`, { reason: 'No ID' });
  const customerPage = await openApp({ user: customer });

  await openAgeChecks(customerPage, 'Account');
  await customerPage.getByRole('button', { name: 'Request a new check' }).click();
  await chooseDocumentPhoto(customerPage);
  await customerPage.getByRole('button', { name: 'Send request' }).click();
  await expect(customerPage.getByText('Photo sent. Staff will review it.')).toBeVisible();

  const staffPage = await openApp({ user: await createStaff(venue), venueId: venue.id });
  await openAgeChecks(staffPage, 'Manage');
  await staffPage.getByRole('button', { name: 'Ana Pop' }).click();
  const photo = staffPage.getByRole('button', { name: 'Enlarge the photo' }).locator('img');
  await expect(photo).toHaveJSProperty('naturalWidth', 1024);
  await staffPage.getByRole('textbox', { name: 'Year of birth' }).fill('1994');
  await staffPage.getByRole('button', { name: 'Approve' }).click();
  await expect(staffPage.getByText('No one is waiting')).toBeVisible();

  await customerPage.reload();
  await openAgeChecks(customerPage, 'Account');
  await expect(customerPage.getByText('Verified', { exact: true })).toBeVisible();
});
