import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { LANGUAGE_NAMES } from '../../src/i18n/languageNames';
import { en } from '../../src/i18n/locales/en';
import { ro } from '../../src/i18n/locales/ro';
import { createUniqueEmail, createUser, readLatestEmail } from '../support/api';
import { expect, test } from '../support/fixtures';
import { createCard, createTap, createVenue, verifyAge } from '../support/venue';

function listTexts(resource: string | object): string[] {
  return typeof resource === 'string' ? [resource] : Object.values(resource).flatMap(listTexts);
}

/** The texts and accessibility labels on `page` that exist only in the English translation. */
async function findEnglishLabels(page: Page) {
  const labels = await page.evaluate(() => [
    ...document.body.innerText.split('\n'),
    ...[...document.querySelectorAll('[aria-label]')].map((element) => element.ariaLabel),
  ]);
  const romanianTexts = new Set(listTexts([ro, LANGUAGE_NAMES]));
  return listTexts(en).filter((text) => !romanianTexts.has(text) && labels.includes(text));
}

async function signInByEmail(page: Page, email: string) {
  await page.getByLabel('Email').fill(` ${email.toUpperCase()} `);
  await page.getByRole('button', { name: 'Send me a code' }).click();
  const codeInput = page.getByLabel('Sign-in code');
  await codeInput.waitFor();
  const [, ...codeHalves] = /(\d{3})(\d{3})/.exec((await readLatestEmail(email))!.body)!;
  await codeInput.fill(codeHalves.join(' '));
}

async function answerGooglePrompt(page: Page, email: string, buttonName = 'Continue') {
  const popupEvent = page.waitForEvent('popup');
  await page.getByRole('button', { name: 'Continue with Google' }).click();
  const popup = await popupEvent;
  await popup.getByLabel('Email').fill(email);
  const closeEvent = popup.waitForEvent('close');
  await popup.getByRole('button', { name: buttonName }).dispatchEvent('click');
  await closeEvent;
}

async function openSettings(page: Page) {
  await page.getByRole('tab', { name: 'Account' }).click();
  await page.getByRole('button', { name: 'Settings' }).click();
}

test('an emailed code signs a new user in, who stays signed in after a restart', async ({
  openApp,
}) => {
  const page = await openApp();

  await signInByEmail(page, createUniqueEmail());
  await page.getByLabel('Name', { exact: true }).fill('Ilinca Dobre');
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('tab', { name: 'Home' }).waitFor();
  await page.reload();

  await page.getByRole('tab', { name: 'Account' }).click();
  await expect(page.getByText('Ilinca Dobre').last()).toBeVisible();
});

test("Google signs in after a cancelled prompt, and suggests the user's name", async ({
  openApp,
}) => {
  const page = await openApp();
  const email = createUniqueEmail().replace('example.com', 'gmail.com');

  await answerGooglePrompt(page, email, 'Cancel');
  await answerGooglePrompt(page, email);

  await expect(page.getByLabel('Name', { exact: true })).toHaveValue('Mihai Ionescu');
});

test('Google sends the owner of a third-party address to email sign-in', async ({ openApp }) => {
  const page = await openApp();

  await answerGooglePrompt(page, createUniqueEmail());

  await expect(page.getByRole('alert')).toContainText('Sign in with an emailed code');
});

test('deletion lists the balance and signs out, and signing in cancels it', async ({ openApp }) => {
  const user = await createUser();
  await createCard(await createVenue(), { owner: user, balanceMinor: 4250 });
  const page = await openApp({ user });
  await openSettings(page);
  await page.getByRole('button', { name: 'Delete account' }).click();
  await expect(page.getByText('Money left on your cards')).toBeVisible();
  await expect(page.getByText('42.50 RON').last()).toBeVisible();

  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByLabel('Type DELETE to confirm').fill('delete');
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await expect(page.getByText('Your account will be deleted')).toBeVisible();
  await expect(user.api.get('/me')).rejects.toThrow('unauthenticated');
  await signInByEmail(page, user.email);

  await expect(page.getByText("Your account won't be deleted")).toBeVisible();
});

test("the export is a JSON file with the user's profile", async ({ openApp }) => {
  const user = await createUser();
  const page = await openApp({ user });
  await openSettings(page);

  const downloadEvent = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export my data' }).click();

  const content = await readFile(await (await downloadEvent).path(), 'utf8');
  expect(JSON.parse(content).profile.email).toBe(user.email);
});

test('acceptance check 11: in Romanian, Settings and History have only Romanian labels', async ({
  openApp,
}) => {
  const [user, venue] = await Promise.all([createUser(), createVenue()]);
  const card = await createCard(venue, { owner: user, balanceMinor: 5000 });
  await verifyAge(venue, card.id);
  await (await createTap(venue)).pour(card.number, 330);
  const page = await openApp({ user });
  await openSettings(page);
  expect(await findEnglishLabels(page)).toContain('Appearance');

  await page.getByRole('radio', { name: 'Română' }).click();
  await expect(page.getByRole('heading', { name: 'Setări' })).toBeVisible();
  expect(await findEnglishLabels(page)).toEqual([]);

  await page.getByRole('button', { name: 'Înapoi' }).click();
  await page.getByRole('tab', { name: 'Istoric' }).click();
  await expect(page.getByRole('tab', { name: 'Turnări' })).toBeVisible();
  await expect(page.getByText('12,54 RON').last()).toBeVisible();
  expect(await findEnglishLabels(page)).toEqual([]);

  await page.getByRole('tab', { name: 'Sesiuni' }).click();
  await expect(page.getByRole('button', { name: venue.name }).last()).toBeVisible();
  expect(await findEnglishLabels(page)).toEqual([]);
});
