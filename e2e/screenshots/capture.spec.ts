/** `npm run screenshots`: writes a contact sheet for each scene and state to screenshots/. */

import { readdirSync } from 'node:fs';
import path from 'node:path';

import type { Page } from '@playwright/test';

import { REPOSITORY_ROOT } from '../../dev/runner/stack';
import TEST_LOGINS from '../../dev/testLogins.json';
import type { Preferences } from '../../src/redux/preferencesSlice';
import { signIn } from '../support/api';
import { expect, test, type OpenApp } from '../support/fixtures';
import { findAccessibilityViolations } from './accessibility';
import { writeContactSheet, type Capture } from './contactSheet';
import { CONTENT_STATES, OTHER_DATA_STATES, type DataState } from './dataStates';
import type { Scene } from './scene';

const SCENE_DIRECTORY = path.join(__dirname, '../scenes');
const OUTPUT_DIRECTORY = path.join(REPOSITORY_ROOT, 'screenshots');
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];
const PREFERENCES: Preferences[] = [
  { language: 'en', appearance: 'light' },
  { language: 'ro', appearance: 'dark' },
  { language: 'ro', appearance: 'light' },
  { language: 'en', appearance: 'dark' },
];
// No event marks the end of loading, retries and layout, so a capture waits for them.
const LOAD_DELAY_MS = 2000;
const LAYOUT_DELAY_MS = 400;

function loadScenes(): Scene[] {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return readdirSync(SCENE_DIRECTORY).flatMap((name) => require(`../scenes/${name}`).scenes);
}

async function signInSceneUser({ login }: Scene) {
  if (!login) return undefined;
  return typeof login === 'string' ? signIn(TEST_LOGINS[login].email) : login();
}

async function openScene(openApp: OpenApp, scene: Scene, state: DataState) {
  const user = await signInSceneUser(scene);
  const venueId = (await user?.api.get('/me'))?.data.memberships[0]?.venue.id;
  const context = { api: user?.api as never, venueId };
  const params = await scene.getParams?.(context);

  const page = await openApp({ user, venueId, device: scene.device, beforeLoad: state.beforeLoad });
  await page.waitForFunction(
    ([route, routeParams]) => globalThis.halbaDev?.openRoute(route, routeParams),
    [scene.route, params] as const,
    { polling: 250, timeout: 60_000 },
  );
  await scene.interact?.(page, context);
  await page.waitForTimeout(LOAD_DELAY_MS);
  await state.afterLoad?.(page);
  return page;
}

async function captureVariants(page: Page) {
  const captures: Capture[] = [];
  const violations = new Set<string>();
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    for (const preferences of PREFERENCES) {
      await page.evaluate((values) => globalThis.halbaDev.setPreferences(values), preferences);
      await page.waitForTimeout(LAYOUT_DELAY_MS);
      const caption = `${viewport.width} ${preferences.language} ${preferences.appearance}`;
      captures.push({ caption, image: await page.screenshot() });
      for (const violation of await findAccessibilityViolations(page))
        violations.add(`At ${viewport.width}: ${violation}`);
    }
  }
  return { captures, violations: [...violations] };
}

for (const scene of loadScenes()) {
  const hasDataStates = scene.hasDataStates ?? !scene.interact;
  for (const state of [...CONTENT_STATES, ...(hasDataStates ? OTHER_DATA_STATES : [])]) {
    test(`${scene.name} @${state.name}`, async ({ openApp, browser }) => {
      const page = await openScene(openApp, scene, state);

      const { captures, violations } = await captureVariants(page);
      const filePath = path.join(OUTPUT_DIRECTORY, state.name, `${scene.name}.png`);
      await writeContactSheet(browser, filePath, captures, PREFERENCES.length);

      await expect(page.locator('#root')).not.toHaveText('');
      await page.unrouteAll({ behavior: 'ignoreErrors' });
      expect(violations).toEqual([]);
    });
  }
}
