/** `npm run dev`: starts the API, the worker, the development tools and Expo. */

import { spawn } from 'node:child_process';

import { concurrently } from 'concurrently';

import TEST_LOGINS from '../testLogins.json';
import { checkPrerequisites } from './prerequisites';
import {
  buildAppEnvironment,
  buildServerCommands,
  DEV_STACK,
  getApiLogPath,
  getUrl,
  prepareDatabase,
  REPOSITORY_ROOT,
} from './stack';

function printAddresses(): void {
  const logins = Object.values(TEST_LOGINS).map(
    ({ label, email }) => `  ${label.padEnd(14)}${email}`,
  );
  console.log(
    [
      '',
      `Preview         ${getUrl(DEV_STACK, 'preview')}`,
      `API             ${getUrl(DEV_STACK, 'api')} (log: ${getApiLogPath(DEV_STACK)})`,
      `Inbox           ${getUrl(DEV_STACK, 'tools')}`,
      'Test logins     press Dev in the preview, or read the code in the inbox',
      ...logins,
      '',
    ].join('\n'),
  );
}

async function runDevStack(): Promise<void> {
  await checkPrerequisites(DEV_STACK);
  prepareDatabase(DEV_STACK, process.argv.slice(2));
  printAddresses();

  const servers = concurrently(buildServerCommands(DEV_STACK, { reload: true }), {
    killOthersOn: ['failure', 'success'],
  });
  // Expo gets the terminal itself, for its QR code and keyboard commands.
  const expoOptions = ['--dev-client', '--port', String(DEV_STACK.ports.preview)];
  const expo = spawn('expo', ['start', 'dev', ...expoOptions], {
    cwd: REPOSITORY_ROOT,
    env: { ...process.env, ...buildAppEnvironment(DEV_STACK), EXPO_NO_METRO_LAZY: '1' },
    stdio: 'inherit',
  });
  expo.on('exit', () => servers.commands.forEach((command) => command.kill()));
  await servers.result.catch(() => undefined);
  expo.kill();
}

void runDevStack();
