import type { Page } from '@playwright/test';

import type { Scene } from '../screenshots/scene';
import { createUniqueEmail, signIn } from '../support/api';
import { createCard, createVenue } from '../support/venue';

const LONG_NAME = 'Maria-Magdalena Constantinescu-Brâncoveanu';

const scrollTo = (text: string) => (page: Page) =>
  page.getByText(text).last().scrollIntoViewIfNeeded();

async function createInvitedManager() {
  const { manager } = await createVenue({ name: 'Berăria Meșterilor din Cetatea Sighișoarei' });
  const otherVenue = await createVenue();
  await manager.api.patch('/me', { displayName: LONG_NAME });
  await otherVenue.manager.api.post(`/venues/${otherVenue.id}/invitations`, {
    email: manager.email,
    role: 'operator',
  });
  await createCard(otherVenue, { owner: manager, balanceMinor: 100_000 });
  return manager;
}

const getCodeParams = async () => ({ email: createUniqueEmail() });

export const scenes: Scene[] = [
  { name: 'auth-sign-in', route: 'SignIn' },
  {
    name: 'auth-sign-in-invalid',
    route: 'SignIn',
    async interact(page) {
      await page.getByLabel('Email').fill('ana@example');
      await page.getByRole('button', { name: 'Send me a code' }).click();
    },
  },
  {
    name: 'auth-code',
    route: 'CodeEntry',
    getParams: getCodeParams,
    interact: (page) => page.getByLabel('Sign-in code').fill('012'),
  },
  {
    name: 'auth-code-wrong',
    route: 'CodeEntry',
    getParams: getCodeParams,
    async interact(page) {
      await page.getByLabel('Sign-in code').fill('012345');
      await page.getByText('That code is wrong').waitFor();
    },
  },
  {
    name: 'auth-name-prompt',
    login: () => signIn(createUniqueEmail()),
    route: 'NamePrompt',
    hasDataStates: false,
  },
  { name: 'account-customer', login: 'regular', route: 'Account', hasDataStates: false },
  { name: 'account-staff', login: 'manager', route: 'Account', hasDataStates: false },
  {
    name: 'account-long-names',
    login: createInvitedManager,
    route: 'Account',
    interact: scrollTo('1 invitation'),
  },
  {
    name: 'account-decline-invitation-sheet',
    login: createInvitedManager,
    route: 'VenueSwitcher',
    interact: (page) => page.getByRole('button', { name: /^Decline/ }).click(),
  },
  {
    name: 'account-leave-venue-sheet',
    login: createInvitedManager,
    route: 'VenueSwitcher',
    interact: (page) => page.getByRole('button', { name: /^Leave/ }).click(),
  },
  { name: 'account-edit-name', login: 'regular', route: 'EditName', hasDataStates: false },
  { name: 'account-settings', login: 'regular', route: 'Settings', hasDataStates: false },
  {
    name: 'account-settings-end',
    login: 'regular',
    route: 'Settings',
    interact: scrollTo('Delete account'),
  },
  {
    name: 'account-sign-out-sheet',
    login: 'regular',
    route: 'Settings',
    interact: (page) => page.getByRole('button', { name: 'Sign out' }).click(),
  },
  { name: 'account-privacy', login: 'regular', route: 'Privacy', hasDataStates: false },
  { name: 'account-privacy-end', route: 'Privacy', interact: scrollTo('Erased within 30 days') },
  { name: 'account-delete', login: 'regular', route: 'DeleteAccount' },
  {
    name: 'account-delete-confirmation',
    login: 'newCustomer',
    route: 'DeleteAccount',
    async interact(page) {
      await page.getByRole('button', { name: 'Continue' }).click();
      await page.getByLabel('Type DELETE to confirm').fill('del');
    },
  },
];
