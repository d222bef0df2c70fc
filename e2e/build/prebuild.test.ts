import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { after, before, test } from 'node:test';

import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';

const PROJECT_ROOT = path.resolve(__dirname, '../..');
const NODE_MODULES = path.join(PROJECT_ROOT, 'node_modules');
const PERMISSION_TEXT_KEYS = [
  'NFCReaderUsageDescription',
  'NSCameraUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

// The copy has no metro.config.js, whose evaluation would truncate NativeWind's cache.
const buildDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'halba-prebuild-'));

function runExpo(...expoArguments: string[]) {
  return execFileSync(
    process.execPath,
    [path.join(NODE_MODULES, 'expo/bin/cli'), ...expoArguments],
    {
      cwd: buildDirectory,
      env: {
        ...process.env,
        CI: '1',
        EXPO_OFFLINE: '1',
        HALBA_APP_ID: '',
        HALBA_GOOGLE_MAPS_KEY: 'maps-key',
      },
    },
  );
}

function readFile(relativePath: string) {
  return fs.readFileSync(path.join(buildDirectory, relativePath), 'utf8');
}

function readPlist(fileName: string) {
  return plist.parse(readFile(`ios/Halba/${fileName}`));
}

function readPermissionTexts(language: string) {
  const source = readFile(`ios/Halba/Supporting/${language}.lproj/InfoPlist.strings`);
  return Object.fromEntries(
    [...source.matchAll(/^(\w+) = "(.+)";$/gm)].map((match) => match.slice(1)),
  );
}

function readManifest(androidDirectory = path.join(buildDirectory, 'android/app')) {
  return AndroidConfig.Manifest.readAndroidManifestAsync(
    path.join(androidDirectory, 'src/main/AndroidManifest.xml'),
  );
}

async function readApplication() {
  return AndroidConfig.Manifest.getMainApplicationOrThrow(await readManifest());
}

/** Lists the `android` directories with a manifest among the installed packages. */
function listLibraryDirectories() {
  const { packages } = JSON.parse(
    fs.readFileSync(path.join(PROJECT_ROOT, 'package-lock.json'), 'utf8'),
  );
  return Object.keys(packages)
    .filter(Boolean)
    .map((packagePath) => path.join(PROJECT_ROOT, packagePath, 'android'))
    .filter((directory) => fs.existsSync(path.join(directory, 'src/main/AndroidManifest.xml')));
}

/** Merges the app's permissions with those of its libraries, as Gradle does. */
async function listMergedPermissions() {
  const manifests = await Promise.all([undefined, ...listLibraryDirectories()].map(readManifest));
  const entries = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
  const permissions = new Set(entries.map(({ $ }) => $['android:name']));
  for (const { $ } of entries) {
    if ($['tools:node'] === 'remove') permissions.delete($['android:name']);
  }
  return [...permissions].map((name) => name.replace('android.permission.', '')).sort();
}

before(() => {
  for (const name of ['app.config.ts', 'package.json', 'assets']) {
    fs.cpSync(path.join(PROJECT_ROOT, name), path.join(buildDirectory, name), { recursive: true });
  }
  fs.symlinkSync(NODE_MODULES, path.join(buildDirectory, 'node_modules'), 'junction');
  runExpo('prebuild', '--no-install');
});

after(() => fs.rmSync(buildDirectory, { recursive: true }));

test('both platforms use the identifier ro.halba.app', () => {
  assert.match(
    readFile('ios/Halba.xcodeproj/project.pbxproj'),
    /PRODUCT_BUNDLE_IDENTIFIER = "?ro\.halba\.app"?;/,
  );
  assert.match(readFile('android/app/build.gradle'), /applicationId 'ro\.halba\.app'/);
});

test('both platforms register the halba scheme', async () => {
  assert.ok(readPlist('Info.plist').CFBundleURLTypes[0].CFBundleURLSchemes.includes('halba'));
  assert.ok(AndroidConfig.Scheme.hasScheme('halba', await readManifest()));
});

test('iOS has exactly the NFC tag and Apple sign-in entitlements', () => {
  assert.deepEqual(
    { ...readPlist('Halba.entitlements') },
    {
      'com.apple.developer.applesignin': ['Default'],
      'com.apple.developer.nfc.readersession.formats': ['TAG'],
    },
  );
});

test('iOS declares no unused permission', () => {
  const keys = Object.keys(readPlist('Info.plist')).filter((key) =>
    key.endsWith('UsageDescription'),
  );

  // expo-dev-client adds the local network text, and removes it in a release build.
  assert.deepEqual(keys.sort(), [...PERMISSION_TEXT_KEYS, 'NSLocalNetworkUsageDescription'].sort());
});

for (const key of PERMISSION_TEXT_KEYS) {
  test(`${key} is written in English and in Romanian`, () => {
    assert.equal(readPermissionTexts('en')[key], readPlist('Info.plist')[key]);
    assert.match(readPermissionTexts('ro')[key], /^Halba .*[ăâîșț]/);
  });
}

test('Android requests no unused permission', async () => {
  assert.deepEqual(await listMergedPermissions(), [
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'CAMERA',
    // expo-screen-capture registers its callback at start-up, which throws without this.
    'DETECT_SCREEN_CAPTURE',
    'INTERNET',
    'NFC',
    'VIBRATE',
  ]);
});

test('Android backup is off', async () => {
  assert.equal((await readApplication()).$['android:allowBackup'], 'false');
});

test('Android takes the Google Maps key from the environment', async () => {
  const key = AndroidConfig.Manifest.getMainApplicationMetaDataValue(
    await readManifest(),
    'com.google.android.geo.API_KEY',
  );

  assert.equal(key, 'maps-key');
});

test('Android draws edge to edge', () => {
  assert.match(readFile('android/gradle.properties'), /^edgeToEdgeEnabled=true$/m);
});

test('iOS follows the system appearance', () => {
  assert.equal(readPlist('Info.plist').UIUserInterfaceStyle, 'Automatic');
});
