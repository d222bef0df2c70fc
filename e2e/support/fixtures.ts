/** The `test` of every Playwright file, with a fixture that opens the app on a phone of its own. */

import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';

import type { FakeDeviceOptions } from '../../dev/fakeDevice/state';
import type { TestUser } from './api';

export { expect };

interface AppOptions {
  /** Signed out without one. */
  user?: TestUser;
  /** Opens the staff tabs of this venue. */
  venueId?: string;
  language?: 'en' | 'ro';
  device?: Partial<FakeDeviceOptions>;
  /** Runs before the app loads, for example to intercept requests. */
  beforeLoad?: (page: Page) => Promise<unknown>;
}

export type OpenApp = (options?: AppOptions) => Promise<Page>;

function buildLocalStorage({ user, venueId, language, device }: AppOptions) {
  const values = {
    'halba.dev.isPanelHidden': true,
    'halba.dev.device': device ?? {},
    'halba.dev.secure.halba.tokens': user?.tokens,
    'halba.state': {
      auth: { isSignedIn: Boolean(user), userId: null },
      workspace: { mode: venueId ? 'staff' : 'customer', venueId: venueId ?? null },
      preferences: { language: language ?? 'system', appearance: 'system' },
    },
  };
  return Object.entries(values)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => ({ name, value: JSON.stringify(value) }));
}

export const test = base.extend<{ openApp: OpenApp }>({
  async openApp({ browser, baseURL }, provide) {
    const contexts: BrowserContext[] = [];
    const pageErrors: Error[] = [];
    await provide(async (options = {}) => {
      const origins = [{ origin: baseURL!, localStorage: buildLocalStorage(options) }];
      const context = await browser.newContext({ storageState: { cookies: [], origins } });
      contexts.push(context);
      // Metro's development server would reload the page whenever a file is saved.
      await context.routeWebSocket(/\/(hot|message)/, () => undefined);
      const page = await context.newPage();
      page.on('pageerror', (error) => pageErrors.push(error));
      await options.beforeLoad?.(page);
      await page.goto('/', { timeout: 120_000 });
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors).toEqual([]);
  },
});
