import { queryOptions, useMutation } from '@tanstack/react-query';

import { closeAuthSession } from '../api/authSession';
import { fetchAllPages } from '../api/fetchAllPages';
import { persistedQuery, PROFILE_QUERY_KEY, queryClient } from '../api/queryClient';
import { request } from '../api/request';
import type { Profile, Schemas } from '../api/types';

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
    const cards = await fetchAllPages((query) => request('get', '/me/cards', { query, signal }));
    return cards.filter(({ balanceMinor }) => balanceMinor > 0);
  },
});

export const useUpdateProfile = () =>
  useMutation({
    mutationFn: (body: Schemas['ProfileUpdate']) => request('patch', '/me', { body }),
    onSuccess: (profile) => queryClient.setQueryData(profileQuery.queryKey, profile),
  });

/** Runs in the background, so it caches only the locale: the rest may be older than the cache. */
export const useUpdateLocale = () =>
  useMutation({
    mutationFn: (locale: Profile['locale']) => request('patch', '/me', { body: { locale } }),
    onSuccess: ({ locale }) =>
      queryClient.setQueryData(
        profileQuery.queryKey,
        (profile) => profile && { ...profile, locale },
      ),
    meta: { skipInvalidation: true },
  });

export const fetchAccountExport = () =>
  request('get', '/me/export', { timeout: EXPORT_TIMEOUT_MS });

/** The server ends every sign-in of the account, so this device only has to forget its own. */
export async function deleteAccount(): Promise<Schemas['AccountDeletion']> {
  const deletion = await request('post', '/me/deletion');
  await closeAuthSession();
  return deletion;
}
