/** Exports the preview, and serves it with the real server on a freshly seeded database. */

import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { concurrently } from 'concurrently';

import { checkPrerequisites } from '../../dev/runner/prerequisites';
import {
  buildAppEnvironment,
  buildServerCommands,
  prepareDatabase,
  PYTHON_PATH,
  REPOSITORY_ROOT,
} from '../../dev/runner/stack';
import { stack } from './stack';

async function startStack() {
  await checkPrerequisites(stack);
  prepareDatabase(stack, ['--reset']);

  const previewDirectory = path.join(stack.stateDirectory, 'preview');
  execFileSync('expo', ['export', '--platform', 'web', '--output-dir', previewDirectory], {
    cwd: path.join(REPOSITORY_ROOT, 'dev'),
    env: { ...process.env, ...buildAppEnvironment(stack) },
  });

  const preview = {
    name: 'preview',
    cwd: previewDirectory,
    command: `"${PYTHON_PATH}" -m http.server --bind ${stack.listenHost} ${stack.ports.preview}`,
  };
  await concurrently([preview, ...buildServerCommands(stack, { reload: false })], {
    killOthersOn: ['failure', 'success'],
  }).result;
}

void startStack();
