import { queryOptions, useMutation } from '@tanstack/react-query';

import { createPagedQuery, persistedQuery, queryClient } from '../api/queryClient';
import { request } from '../api/request';
import type { Schemas } from '../api/types';
import { createAppendOnlyQuery } from './appendOnlyQuery';
import type { Credential } from './cards';

export type MyCard = Schemas['CardResponse'];
export type CurrencyTotal = Schemas['CurrencyTotal'];

/** An owner who also works at the venue is sent these fields, which must not be persisted. */
function omitStaffNotes(transaction: Schemas['TransactionResponse']) {
  return { ...transaction, reason: null, byUserId: null, byUserName: null };
}

export const myCardsQuery = {
  ...createPagedQuery(['myCards'], (cursor, signal) =>
    request('get', '/me/cards', { query: { cursor }, signal }),
  ),
  ...persistedQuery,
};

/** Starts from the card's entry in `myCardsQuery`, so that it opens at once and offline. */
export const createMyCardQuery = (cardId: string) =>
  queryOptions({
    queryKey: ['myCard', cardId],
    queryFn: ({ signal }): Promise<MyCard> =>
      request('get', '/cards/{card_id}', { path: { card_id: cardId }, signal }),
    initialData: () =>
      queryClient
        .getQueryData(myCardsQuery.queryKey)
        ?.pages.flatMap((page) => page.items)
        .find((card) => card.id === cardId),
    initialDataUpdatedAt: () => queryClient.getQueryState(myCardsQuery.queryKey)?.dataUpdatedAt,
    // The list is refreshed more often, so an entry kept from an earlier visit would be older.
    gcTime: 0,
  });

export const createMyTransactionsQuery = (cardId: string) => ({
  ...createAppendOnlyQuery(['myCardTransactions', cardId], async (cursor, signal) => {
    const page = await request('get', '/cards/{card_id}/transactions', {
      path: { card_id: cardId },
      query: { cursor },
      signal,
    });
    return { ...page, items: page.items.map(omitStaffNotes) };
  }),
  ...persistedQuery,
});

export const useBlockMyCard = (cardId: string) =>
  useMutation({
    mutationFn: () => request('post', '/cards/{card_id}/block', { path: { card_id: cardId } }),
  });

export const usePreviewCardLink = () =>
  useMutation({
    mutationFn: (credential: Credential) =>
      request('post', '/cards/link/preview', { body: { credential } }),
    meta: { skipInvalidation: true },
  });

export const useLinkMyCard = () =>
  useMutation({
    mutationFn: (credential: Credential) =>
      request('post', '/cards/link', { body: { credential } }),
  });
