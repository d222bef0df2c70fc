import { queryOptions, useMutation } from '@tanstack/react-query';

import { closeAuthSession } from '../api/authSession';
import { persistedQuery, PROFILE_QUERY_KEY, queryClient } from '../api/queryClient';
import { request } from '../api/request';
import type { Schemas } from '../api/types';

/** Years of pours make several megabytes. */
const EXPORT_TIMEOUT_MS = 60_000;

export const profileQuery = queryOptions({
  ...persistedQuery,
  queryKey: PROFILE_QUERY_KEY,
  queryFn: ({ signal }) => request('get', '/me', { signal }),
});

/** Every card of the user that holds money. Never cached, because a deletion relies on it. */
export const remainingBalancesQuery = queryOptions({
  queryKey: ['remainingBalances'],
  gcTime: 0,
  async queryFn({ signal }) {
    const cards: Schemas['CardResponse'][] = [];
    let cursor: string | undefined;
    do {
      const page = await request('get', '/me/cards', { query: { cursor }, signal });
      cards.push(...page.items);
      cursor = page.nextCursor ?? undefined;
    } while (cursor);
    return cards.filter(({ balanceMinor }) => balanceMinor > 0);
  },
});

export const useUpdateProfile = () =>
  useMutation({
    mutationFn: (body: Schemas['ProfileUpdate']) => request('patch', '/me', { body }),
    onSuccess: (profile) => queryClient.setQueryData(profileQuery.queryKey, profile),
  });

export const fetchAccountExport = () =>
  request('get', '/me/export', { timeout: EXPORT_TIMEOUT_MS });

/** The server ends every sign-in of the account, so this device only has to forget its own. */
export async function deleteAccount(): Promise<Schemas['AccountDeletion']> {
  const deletion = await request('post', '/me/deletion');
  await closeAuthSession();
  return deletion;
}
