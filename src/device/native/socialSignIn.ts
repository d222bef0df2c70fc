import * as AppleAuthentication from 'expo-apple-authentication';
import { AuthRequest, Prompt } from 'expo-auth-session';
import { randomUUID } from 'expo-crypto';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

import type { SocialProviderConfig, SocialSignIn, SocialSignInResult } from '../types';

/** The server's HTTPS callback forwards `code` and `state` to this address. */
const APP_CALLBACK_URL = 'halba://auth/callback';

async function authorizeInBrowser(config: SocialProviderConfig): Promise<SocialSignInResult> {
  const nonce = randomUUID();
  const request = new AuthRequest({
    clientId: config.clientId,
    redirectUri: config.redirectUri,
    scopes: ['openid', 'email', 'profile'],
    prompt: Prompt.SelectAccount,
    state: randomUUID(),
    extraParams: { nonce },
  });
  // `request.promptAsync` would wait for `redirectUri`, which never reaches the app.
  const authorizationUrl = await request.makeAuthUrlAsync(config);
  const session = await openAuthSessionAsync(authorizationUrl, APP_CALLBACK_URL);
  if (session.type !== 'success') return { status: 'cancelled' };

  const response = request.parseReturnUrl(session.url);
  if (response.type === 'success' && response.params.code) {
    const { code } = response.params;
    const { codeVerifier } = request;
    return {
      status: 'authorized',
      credential: { provider: config.provider, code, codeVerifier, nonce },
    };
  }
  const errorCode = response.type === 'error' ? response.error?.code : 'missing_code';
  if (errorCode === 'access_denied') return { status: 'cancelled' };
  throw new Error(`Authorization with ${config.provider} failed: ${errorCode}`);
}

function isAppleCancellation(error: unknown) {
  return error instanceof Error && 'code' in error && error.code === 'ERR_REQUEST_CANCELED';
}

async function authorizeWithApple(): Promise<SocialSignInResult> {
  const nonce = randomUUID();
  const { FULL_NAME, EMAIL } = AppleAuthentication.AppleAuthenticationScope;
  try {
    const { authorizationCode: code, fullName } = await AppleAuthentication.signInAsync({
      requestedScopes: [FULL_NAME, EMAIL],
      nonce,
    });
    if (!code) throw new Error('Authorization with apple failed: missing_code');
    // Apple returns the name only at the first authorization.
    const displayName =
      [fullName?.givenName, fullName?.familyName].filter(Boolean).join(' ') || undefined;
    return { status: 'authorized', credential: { provider: 'apple', code, nonce, displayName } };
  } catch (error) {
    if (isAppleCancellation(error)) return { status: 'cancelled' };
    throw error;
  }
}

export const socialSignIn: SocialSignIn = {
  supportedProviders: Platform.OS === 'ios' ? ['apple', 'google'] : ['google'],
  authorize: (config) =>
    config.provider === 'apple' ? authorizeWithApple() : authorizeInBrowser(config),
};
