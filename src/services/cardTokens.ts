import { queryOptions } from '@tanstack/react-query';

import { request } from '../api/request';
import type { Schemas } from '../api/types';

export type CardTokenStatus = Schemas['CardTokenStatusResponse'];

export interface CardToken {
  id: string;
  token: string;
  lifetimeMs: number;
  /** On the device's clock, which may differ from the server's. */
  expiresAtMs: number;
}

/** Never persisted, and dropped from memory with the screen that shows it. */
const transientQuery = { meta: { skipInvalidation: true }, gcTime: 0 };

async function issueCardToken(): Promise<CardToken> {
  const requestedAtMs = Date.now();
  const { id, token, expiresInSeconds } = await request('post', '/me/card-token');
  const lifetimeMs = expiresInSeconds * 1000;
  return { id, token, lifetimeMs, expiresAtMs: requestedAtMs + lifetimeMs };
}

/** Each fetch issues a new token. */
export const cardTokenQuery = queryOptions({
  ...transientQuery,
  queryKey: ['cardToken'],
  queryFn: issueCardToken,
});

export const createCardTokenStatusQuery = (tokenId: string) =>
  queryOptions({
    ...transientQuery,
    queryKey: ['cardTokenStatus', tokenId],
    queryFn: ({ signal }) =>
      request('get', '/me/card-token/{token_id}', { path: { token_id: tokenId }, signal }),
  });
