import type { Page } from '@playwright/test';

import type { FakeDeviceOptions } from '../../dev/fakeDevice/state';
import type TEST_LOGINS from '../../dev/testLogins.json';
import type { TestUser } from '../support/api';

export interface SceneContext {
  /** The API, as the scene's user. */
  api: TestUser['api'];
  /** The user's first venue, if they are staff. */
  venueId: string;
}

/** One screen or sheet to capture on the seeded data. A scene must not change that data. */
export interface Scene {
  name: string;
  /** Signed out without one. A function creates a user for this scene alone. */
  login?: keyof typeof TEST_LOGINS | (() => Promise<TestUser>);
  route: string;
  getParams?: (context: SceneContext) => Promise<object>;
  device?: Partial<FakeDeviceOptions>;
  /** Runs in English once the route is open, for example to open a sheet. */
  interact?: (page: Page, context: SceneContext) => Promise<unknown>;
  /** Also captures loading, empty, error and offline. The default is true without `interact`. */
  hasDataStates?: boolean;
}
