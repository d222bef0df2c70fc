import type { Page } from '@playwright/test';

import { createUser, readLatestEmail, type TestUser } from '../support/api';
import { expect, test } from '../support/fixtures';
import { createStaff, createVenue } from '../support/venue';

async function openManagePage(page: Page, name: string) {
  await page.getByRole('tab', { name: 'Manage' }).click();
  await page.getByRole('button', { name }).click();
}

async function getMembershipPath(user: TestUser) {
  return `/memberships/${(await user.api.get('/me')).data.memberships[0].id}`;
}

test('acceptance check 10: the last manager cannot remove themself', async ({ openApp }) => {
  const venue = await createVenue();
  const page = await openApp({ user: venue.manager, venueId: venue.id });

  await openManagePage(page, 'People');
  await page.getByRole('button', { name: 'Ioana Marin (you)' }).click();
  await page.getByRole('button', { name: `Leave ${venue.name}` }).click();
  await page.getByRole('button', { name: 'Leave', exact: true }).click();

  await expect(page.getByRole('alert')).toHaveText(
    `You are the only manager of ${venue.name}. Make someone else a manager first.`,
  );
  expect((await venue.manager.api.get('/me')).data.memberships).toHaveLength(1);
});

test('an invited person accepts and reaches the staff screens', async ({ openApp }) => {
  const venue = await createVenue();
  const recipient = await createUser('Dan Oprea');
  const managerPage = await openApp({ user: venue.manager, venueId: venue.id });

  await openManagePage(managerPage, 'People');
  await managerPage.getByRole('button', { name: 'Invite someone' }).click();
  await managerPage.getByRole('textbox', { name: 'Email' }).fill(recipient.email.toUpperCase());
  await managerPage.getByRole('button', { name: 'Send invitation' }).click();
  await expect(managerPage.getByRole('button', { name: recipient.email })).toBeVisible();
  expect((await readLatestEmail(recipient.email))?.subject).toContain(venue.name);

  const page = await openApp({ user: recipient });
  await page.getByRole('tab', { name: 'Account' }).click();
  await page.getByRole('button', { name: 'invitation' }).click();
  await page.getByRole('button', { name: `Accept the invitation to ${venue.name}` }).click();
  await expect(page.getByRole('tab', { name: 'Scan' })).toBeVisible();
});

test('a removed operator loses the staff screens at the next request', async ({ openApp }) => {
  const venue = await createVenue();
  const operator = await createStaff(venue);
  const page = await openApp({ user: operator, venueId: venue.id });
  await openManagePage(page, 'Age checks');
  await expect(page.getByText('No one is waiting')).toBeVisible();

  await venue.manager.api.delete(await getMembershipPath(operator));
  await page.getByRole('tab', { name: 'History' }).click();

  await expect(page.getByRole('tab', { name: 'Discover' })).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Manage' })).toBeHidden();
});

test("a demoted manager loses the managers' screens at the next request", async ({ openApp }) => {
  const venue = await createVenue();
  const manager = await createStaff(venue, 'manager');
  const page = await openApp({ user: manager, venueId: venue.id });
  await openManagePage(page, 'People');
  await expect(page.getByRole('button', { name: 'Radu Stan (you)' })).toBeVisible();

  await venue.manager.api.patch(await getMembershipPath(manager), { role: 'operator' });
  await page.getByRole('tab', { name: 'Users' }).click();

  await expect(page.getByRole('button', { name: 'Age checks' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'People' })).toBeHidden();
});
