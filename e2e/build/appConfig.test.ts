import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';

import createAppConfig from '../../app.config';
import { palettes } from '../../src/theme/colors';

const PROJECT_ROOT = path.resolve(__dirname, '../..');

function loadConfig(environment: Record<string, string> = {}, projectRoot = PROJECT_ROOT) {
  const defaults = { NODE_ENV: 'development', HALBA_API_URL: '', HALBA_GOOGLE_MAPS_KEY: '' };
  Object.assign(process.env, defaults, environment);
  return createAppConfig({
    projectRoot,
    config: {},
    staticConfigPath: null,
    packageJsonPath: null,
  });
}

for (const apiUrl of ['', 'http://api.example.com', 'api.example.com', 'https://']) {
  test(`a production build refuses the API address "${apiUrl}"`, () => {
    assert.throws(
      () => loadConfig({ NODE_ENV: 'production', HALBA_API_URL: apiUrl }),
      /HALBA_API_URL must be an https:\/\/ address/,
    );
  });
}

test('the API address loses surrounding spaces and a trailing slash', () => {
  const config = loadConfig({
    NODE_ENV: 'production',
    HALBA_API_URL: ' https://api.example.com/ ',
  });

  assert.equal(config.extra?.apiUrl, 'https://api.example.com');
});

test('a development build accepts an HTTP address', () => {
  assert.equal(
    loadConfig({ HALBA_API_URL: 'http://localhost:8000' }).extra?.apiUrl,
    'http://localhost:8000',
  );
});

test('the app is told when the build has no Google Maps key', () => {
  assert.equal(loadConfig().extra?.hasGoogleMapsKey, false);
});

test('the dev project resolves assets in the main project', () => {
  assert.equal(loadConfig({}, path.join(PROJECT_ROOT, 'dev')).icon, '../assets/icon.png');
});

test("the splash screen has the theme's background colours", () => {
  const splash = loadConfig().plugins?.find((plugin) => plugin[0] === 'expo-splash-screen')?.[1];

  assert.deepEqual(
    [splash.backgroundColor, splash.dark.backgroundColor],
    [palettes.light.background, palettes.dark.background],
  );
});
