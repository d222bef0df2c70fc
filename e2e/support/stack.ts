import path from 'node:path';

import { DEV_STACK, REPOSITORY_ROOT, type Stack } from '../../dev/runner/stack';

/** Runs against the stack of `npm run dev`, which saves the export while writing a test. */
export const USES_DEV_STACK = Boolean(process.env.E2E_USE_DEV_STACK);

const databaseUrl = new URL(DEV_STACK.databaseUrl);
databaseUrl.pathname = '/halba_e2e';

const TEST_STACK: Stack = {
  databaseUrl: databaseUrl.href,
  stateDirectory: path.join(REPOSITORY_ROOT, '.cache/e2e'),
  listenHost: '127.0.0.1',
  ports: { api: 8100, tools: 8125, smtp: 8126, preview: 8181 },
};

export const stack = USES_DEV_STACK ? DEV_STACK : TEST_STACK;
