/** The server-side processes that `npm run dev` and the Playwright tests both start. */

import { spawnSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import path from 'node:path';

import type { ConcurrentlyCommandInput } from 'concurrently';

export const REPOSITORY_ROOT = path.resolve(__dirname, '../..');
export const SERVER_DIRECTORY = path.join(REPOSITORY_ROOT, 'server');
export const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv/bin/python');

export interface Stack {
  databaseUrl: string;
  /** Holds the uploads and the API's log. */
  stateDirectory: string;
  listenHost: string;
  ports: { api: number; tools: number; smtp: number; preview: number };
}

export const DEV_STACK: Stack = {
  databaseUrl: process.env.DATABASE_URL ?? 'postgresql://localhost/halba_dev',
  stateDirectory: path.join(REPOSITORY_ROOT, '.cache/dev'),
  // Every interface, so that a phone on the same network reaches the API.
  listenHost: '0.0.0.0',
  ports: { api: 8000, tools: 8025, smtp: 8026, preview: 8081 },
};

export function getUrl(stack: Stack, service: keyof Stack['ports']): string {
  return `http://localhost:${stack.ports[service]}`;
}

export function getApiLogPath(stack: Stack): string {
  return path.join(stack.stateDirectory, 'api.log');
}

function buildServerEnvironment(stack: Stack): Record<string, string> {
  return {
    DATABASE_URL: stack.databaseUrl,
    SECRET_KEY: 'development-only-secret-key-0123456789',
    SMTP_URL: `smtp://127.0.0.1:${stack.ports.smtp}`,
    MAIL_FROM: 'Halba <halba@example.com>',
    UPLOAD_DIRECTORY: path.join(stack.stateDirectory, 'uploads'),
    BROKER_URL: '',
    PUBLIC_URL: getUrl(stack, 'api'),
    GOOGLE_CLIENT_ID: 'halba-dev',
    GOOGLE_CLIENT_SECRET: 'halba-dev-secret',
    GOOGLE_DISCOVERY_URL: `${getUrl(stack, 'tools')}/oidc/.well-known/openid-configuration`,
    DEV_API_URL: getUrl(stack, 'api'),
    DEV_TOOLS_URL: getUrl(stack, 'tools'),
  };
}

export function buildAppEnvironment(stack: Stack): Record<string, string> {
  return {
    EXPO_PUBLIC_API_URL: getUrl(stack, 'api'),
    EXPO_PUBLIC_TOOLS_URL: getUrl(stack, 'tools'),
  };
}

/** Creates, migrates and seeds the database. A failure has printed its cause, and exits. */
export function prepareDatabase(stack: Stack, options: string[]): void {
  mkdirSync(stack.stateDirectory, { recursive: true });
  const { status } = spawnSync(PYTHON_PATH, ['-m', 'dev.prepare_database', ...options], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...buildServerEnvironment(stack) },
    stdio: 'inherit',
  });
  if (status !== 0) process.exit(1);
}

export function buildServerCommands(
  stack: Stack,
  { reload }: { reload: boolean },
): ConcurrentlyCommandInput[] {
  const uvicorn = `.venv/bin/uvicorn --host ${stack.listenHost} --log-level warning --no-access-log`;
  const reloadOptions = reload ? '--reload --reload-dir src' : '';
  const commands = {
    api: `${uvicorn} --port ${stack.ports.api} ${reloadOptions} dev.api:app > "${getApiLogPath(stack)}"`,
    tools: `${uvicorn} --port ${stack.ports.tools} dev.tools:app`,
    worker: '.venv/bin/halba worker',
  };
  return Object.entries(commands).map(([name, command]) => ({
    name,
    command,
    cwd: SERVER_DIRECTORY,
    env: buildServerEnvironment(stack),
  }));
}
