/** Exports the production bundles for both phones, and checks what they hold. */

import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { before, describe, test } from 'node:test';

import { REPOSITORY_ROOT } from '../../dev/runner/stack';
import TEST_LOGINS from '../../dev/testLogins.json';

const OUTPUT_DIRECTORY = path.join(REPOSITORY_ROOT, '.cache/bundles');
const PLATFORMS = ['ios', 'android'];
const MAX_BYTECODE_BYTES = 7_500_000;

function readOutput(relativePath: string) {
  return readFileSync(path.join(OUTPUT_DIRECTORY, relativePath));
}

function getBundlePath(platform: string): string {
  return JSON.parse(readOutput('metadata.json').toString()).fileMetadata[platform].bundle;
}

describe('production bundles', () => {
  before(() => {
    const platformOptions = PLATFORMS.flatMap((platform) => ['--platform', platform]);
    execFileSync(
      'npx',
      ['expo', 'export', ...platformOptions, '--source-maps', '--output-dir', OUTPUT_DIRECTORY],
      { cwd: REPOSITORY_ROOT, env: { ...process.env, HALBA_API_URL: 'https://api.example.com' } },
    );
  });

  for (const platform of PLATFORMS) {
    test(`${platform}: the app's own modules all come from src/`, () => {
      const { sources } = JSON.parse(readOutput(`${getBundlePath(platform)}.map`).toString());

      const ownSources = sources.filter((source: string) => /^\/(?!node_modules).+\//.test(source));

      const directories = new Set(ownSources.map((source: string) => source.split('/')[1]));
      assert.deepEqual([...directories], ['src']);
    });

    test(`${platform}: the bundle holds no test login`, () => {
      const bundle = readOutput(getBundlePath(platform));

      const logins = Object.values(TEST_LOGINS).filter(({ email }) => bundle.includes(email));

      assert.deepEqual(logins, []);
    });

    test(`${platform}: the Hermes bytecode is at most 7.5 MB`, (context) => {
      const { byteLength } = readOutput(getBundlePath(platform));

      context.diagnostic(`${byteLength} bytes`);
      assert.ok(byteLength <= MAX_BYTECODE_BYTES);
    });
  }
});
