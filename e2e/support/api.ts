/** HTTP clients that set up a test's data through the real API. */

import { randomUUID } from 'node:crypto';

import { create, isAxiosError } from 'axios';

import { getUrl } from '../../dev/runner/stack';
import { stack } from './stack';

const tools = create({ baseURL: getUrl(stack, 'tools') });

/** Returns an axios client whose calls throw the server's refusal as their message. */
export function createApiClient(bearerToken: string) {
  const client = create({
    baseURL: getUrl(stack, 'api'),
    headers: { Authorization: `Bearer ${bearerToken}` },
  });
  client.interceptors.request.use((config) => {
    config.headers.set('Idempotency-Key', randomUUID(), false);
    return config;
  });
  client.interceptors.response.use(undefined, (error) => {
    if (isAxiosError(error) && error.response) {
      error.message = `${error.config?.url}: ${JSON.stringify(error.response.data)}`;
    }
    throw error;
  });
  return client;
}

export function createUniqueEmail() {
  return `user-${randomUUID().slice(0, 8)}@example.com`;
}

export type TestUser = Awaited<ReturnType<typeof signIn>>;

/** Signs in through the real email flow. */
export async function signIn(email: string) {
  const { data: tokens } = await tools.post('/sign-in', { email });
  return { email, tokens, api: createApiClient(tokens.accessToken) };
}

/** Creates an account that has answered the name prompt. */
export async function createUser(displayName = 'Ana Pop') {
  const user = await signIn(createUniqueEmail());
  await user.api.patch('/me', { displayName });
  return user;
}

export async function readLatestEmail(recipient: string) {
  const { data } = await tools.get('/messages', { params: { recipient } });
  return data[0] as { subject: string; body: string } | undefined;
}
