/** Writes the server's OpenAPI file and the app's API types. With `--check`, fails if stale. */

import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { PYTHON_PATH, REPOSITORY_ROOT, SERVER_DIRECTORY } from './runner/stack';

const OPENAPI_PATH = path.join(SERVER_DIRECTORY, 'openapi.json');
const TYPES_PATH = path.join(REPOSITORY_ROOT, 'src/api/generated/schema.ts');

function updateFile(filePath: string, content: string): void {
  if (!process.argv.includes('--check')) {
    writeFileSync(filePath, content);
  } else if (readFileSync(filePath, 'utf8') !== content) {
    console.error(`${filePath} is stale. Run \`npm run generate:api\`.`);
    process.exit(1);
  }
}

function readOutput(command: string, parameters: string[]): string {
  return execFileSync(command, parameters, { cwd: SERVER_DIRECTORY, encoding: 'utf8' });
}

updateFile(OPENAPI_PATH, readOutput(PYTHON_PATH, ['-m', 'dev.print_openapi']));
updateFile(
  TYPES_PATH,
  readOutput('openapi-typescript', [OPENAPI_PATH, '--default-non-nullable=false']),
);
