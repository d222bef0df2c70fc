import type { Page } from '@playwright/test';

import type { Scene } from '../screenshots/scene';
import { createStaff, createVenue } from '../support/venue';

function createPresses(...names: (string | RegExp)[]) {
  return async (page: Page) => {
    for (const name of names) await page.getByRole('button', { name }).first().click();
  };
}

function openTab(tab: string): Omit<Scene, 'name'> {
  return { login: 'manager', route: 'People', getParams: async () => ({ tab }) };
}

async function createManagerWithLongNames() {
  const venue = await createVenue({ name: 'Berăria Meșteșugarilor din Centrul Vechi' });
  await createStaff(venue, 'operator', 'Alexandra-Ecaterina Constantinescu-Brânz');
  return venue.manager;
}

export const scenes: Scene[] = [
  { name: 'people-staff', ...openTab('staff') },
  { name: 'people-invitations', ...openTab('invitations') },
  { name: 'people-users', ...openTab('users') },
  { name: 'people-member-sheet', ...openTab('staff'), interact: createPresses('Radu Stan') },
  {
    name: 'people-role-sheet',
    ...openTab('staff'),
    interact: createPresses('Radu Stan', 'Make manager'),
  },
  {
    name: 'people-remove-sheet',
    ...openTab('staff'),
    interact: createPresses('Radu Stan', 'Remove from the team'),
  },
  { name: 'people-user-sheet', ...openTab('users'), interact: createPresses('Verified') },
  {
    name: 'people-invitation-sheet',
    ...openTab('invitations'),
    interact: createPresses(/@.*Valid/),
  },
  {
    name: 'people-last-manager',
    login: createManagerWithLongNames,
    route: 'People',
    interact: createPresses('(you)', /^Leave /, /^Leave$/),
  },
  { name: 'people-invite', login: 'manager', route: 'InvitePerson', hasDataStates: false },
  { name: 'people-venue-switcher', login: 'manager', route: 'VenueSwitcher', hasDataStates: false },
  {
    name: 'people-venue-switcher-empty',
    login: 'newCustomer',
    route: 'VenueSwitcher',
    hasDataStates: false,
  },
];
