import type { Page } from '@playwright/test';

import type { Scene } from '../screenshots/scene';

const pressButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name }).first().click();

const scrollToHeading = (page: Page, name: string) =>
  page.getByRole('heading', { name }).evaluate((heading) => heading.scrollIntoView());

async function choosePeriod(page: Page, name: string) {
  await pressButton(page, 'Today');
  await page.getByRole('radio', { name }).click();
}

/** Serves the seeded response with 40-character names and seven-digit amounts. */
async function enlargeResponse(page: Page, path: string) {
  await page.route(`**/venues/*/${path}*`, async (route) => {
    const response = await route.fetch();
    const json = JSON.parse(await response.text(), (key, value) => {
      if (/name$/i.test(key) && value) return 'Berea Neagră a Meșterului Constantinescu';
      return /Minor$/.test(key) ? value * 1000 : value;
    });
    await route.fulfill({ response, json });
  });
}

export const scenes: Scene[] = [
  { name: 'dashboard-today', login: 'manager', route: 'Dashboard' },
  { name: 'dashboard-setup', login: 'newManager', route: 'Dashboard', hasDataStates: false },
  {
    name: 'dashboard-alerts',
    login: 'operator',
    route: 'Dashboard',
    interact: (page) => scrollToHeading(page, 'Needs attention'),
  },
  {
    name: 'dashboard-kegs',
    login: 'manager',
    route: 'Dashboard',
    interact: (page) => scrollToHeading(page, 'Kegs'),
  },
  {
    name: 'dashboard-activity',
    login: 'manager',
    route: 'Dashboard',
    interact: (page) => scrollToHeading(page, 'Activity'),
  },
  { name: 'manage-manager', login: 'manager', route: 'Manage' },
  { name: 'manage-operator', login: 'operator', route: 'Manage', hasDataStates: false },
  { name: 'reports-day', login: 'manager', route: 'Reports' },
  { name: 'reports-empty', login: 'newManager', route: 'Reports', hasDataStates: false },
  {
    name: 'reports-period-sheet',
    login: 'manager',
    route: 'Reports',
    interact: (page) => pressButton(page, 'Today'),
  },
  {
    name: 'reports-till-long-values',
    login: 'manager',
    route: 'Reports',
    async interact(page) {
      await enlargeResponse(page, 'reports/summary');
      await choosePeriod(page, 'Last 7 days');
      await scrollToHeading(page, 'Till');
    },
  },
  {
    name: 'reports-operator-sheet',
    login: 'manager',
    route: 'Reports',
    async interact(page) {
      await choosePeriod(page, 'Last 7 days');
      await pressButton(page, /Radu Stan/);
    },
  },
  {
    name: 'reports-sales',
    login: 'manager',
    route: 'Reports',
    async interact(page) {
      await choosePeriod(page, 'Last 30 days');
      await scrollToHeading(page, 'Sales');
    },
  },
  {
    name: 'reports-export-sheet',
    login: 'manager',
    route: 'Reports',
    interact: (page) => pressButton(page, 'Export CSV'),
  },
  { name: 'audit-log', login: 'manager', route: 'AuditLog' },
  {
    name: 'audit-filter-sheet',
    login: 'manager',
    route: 'AuditLog',
    interact: (page) => pressButton(page, 'All changes'),
  },
  { name: 'venue-settings', login: 'manager', route: 'VenueSettings' },
  {
    name: 'venue-settings-service',
    login: 'manager',
    route: 'VenueSettings',
    interact: (page) => scrollToHeading(page, 'Responsible service'),
  },
  {
    name: 'venue-settings-location-denied',
    login: 'manager',
    route: 'VenueSettings',
    device: { locationPermission: 'blocked' },
    interact: (page) => pressButton(page, 'Use my current position'),
  },
  {
    name: 'venue-settings-timezone-sheet',
    login: 'manager',
    route: 'VenueSettings',
    async interact(page) {
      await pressButton(page, /^Time zone/);
      await page.getByLabel('Search city or country').fill('portugal');
    },
  },
];
