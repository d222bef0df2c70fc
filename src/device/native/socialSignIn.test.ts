import { createHash } from 'node:crypto';

import { signInAsync } from 'expo-apple-authentication';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

import { socialSignIn } from './socialSignIn';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-apple-authentication', () => ({
  AppleAuthenticationScope: { FULL_NAME: 0, EMAIL: 1 },
  signInAsync: jest.fn(),
}));
jest.mock('expo-crypto', () => {
  const crypto = jest.requireActual('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
    CryptoEncoding: { BASE64: 'base64' },
    randomUUID: crypto.randomUUID,
    getRandomValues: crypto.randomFillSync,
    digestStringAsync: async (_algorithm: string, data: string) =>
      crypto.createHash('sha256').update(data).digest('base64'),
  };
});

const GOOGLE = {
  provider: 'google',
  clientId: 'client-id',
  authorizationEndpoint: 'https://issuer.example/authorize',
  redirectUri: 'https://api.example/auth/social/callback',
} as const;
const APPLE = { ...GOOGLE, provider: 'apple' } as const;
const openBrowser = openAuthSessionAsync as jest.Mock;
const signInWithApple = signInAsync as jest.Mock;

function mockRedirect(parameters: Record<string, string>) {
  openBrowser.mockImplementation(async (url: string, returnUrl: string) => {
    const state = new URL(url).searchParams.get('state') ?? '';
    return {
      type: 'success',
      url: `${returnUrl}?${new URLSearchParams({ state, ...parameters })}`,
    };
  });
}

test('offers Apple only on iOS', () => {
  expect(socialSignIn.supportedProviders.includes('apple')).toBe(Platform.OS === 'ios');
});

test("redirects to the server's callback and waits for the app's scheme", async () => {
  mockRedirect({ code: 'code' });

  await socialSignIn.authorize(GOOGLE);

  const [url, returnUrl] = openBrowser.mock.lastCall;
  expect(new URL(url).searchParams.get('redirect_uri')).toBe(GOOGLE.redirectUri);
  expect(returnUrl).toBe('halba://auth/callback');
});

test('returns the code with the verifier and nonce of its request', async () => {
  mockRedirect({ code: 'code' });

  const result = await socialSignIn.authorize(GOOGLE);

  const query = new URL(openBrowser.mock.lastCall[0]).searchParams;
  const credential = result.status === 'authorized' ? result.credential : undefined;
  const challenge = createHash('sha256').update(`${credential?.codeVerifier}`).digest('base64url');
  expect(credential).toMatchObject({ provider: 'google', code: 'code', nonce: query.get('nonce') });
  expect(query.get('code_challenge')).toBe(challenge);
});

test('rejects a response with another state', async () => {
  mockRedirect({ code: 'code', state: 'other' });

  await expect(socialSignIn.authorize(GOOGLE)).rejects.toThrow('state_mismatch');
});

test('treats refused consent as a cancellation', async () => {
  mockRedirect({ error: 'access_denied' });

  expect(await socialSignIn.authorize(GOOGLE)).toEqual({ status: 'cancelled' });
});

test.each(['cancel', 'dismiss'])('treats the browser result %s as a cancellation', async (type) => {
  openBrowser.mockResolvedValue({ type });

  expect(await socialSignIn.authorize(GOOGLE)).toEqual({ status: 'cancelled' });
});

test.each([
  [{ givenName: 'Ana', familyName: 'Pop' }, 'Ana Pop'],
  [{ givenName: null, familyName: null }, undefined],
])("returns Apple's code, the nonce and the name from %j", async (fullName, displayName) => {
  signInWithApple.mockResolvedValue({ authorizationCode: 'code', fullName });

  const result = await socialSignIn.authorize(APPLE);

  const { nonce } = signInWithApple.mock.lastCall[0];
  expect(result).toEqual({
    status: 'authorized',
    credential: { provider: 'apple', code: 'code', nonce, displayName },
  });
});

test("treats a dismissal of Apple's sheet as a cancellation", async () => {
  signInWithApple.mockRejectedValue(Object.assign(new Error(), { code: 'ERR_REQUEST_CANCELED' }));

  expect(await socialSignIn.authorize(APPLE)).toEqual({ status: 'cancelled' });
});
