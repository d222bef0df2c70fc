import { queryOptions } from '@tanstack/react-query';

import { request } from '../api/request';
import type { Schemas } from '../api/types';

export type SignInResult = Schemas['SignInResult'];
export type SignInProvider = Schemas['SignInProvider'];

export const signInProvidersQuery = queryOptions({
  queryKey: ['signInProviders'],
  queryFn: ({ signal }) => request('get', '/auth/providers', { signal }),
});

export const requestEmailCode = (email: string) =>
  request('post', '/auth/email/request', { body: { email } });

export const verifyEmailCode = (body: Schemas['EmailCodeVerification']) =>
  request('post', '/auth/email/verify', { body });

export const verifySocialCredential = (body: Schemas['SocialSignInRequest']) =>
  request('post', '/auth/social', { body });
