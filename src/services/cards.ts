import { keepPreviousData, queryOptions, useMutation } from '@tanstack/react-query';

import { createClientError } from '../api/ApiError';
import { createPagedQuery, queryClient } from '../api/queryClient';
import { request } from '../api/request';
import type { Operation, QueryParams, Schemas } from '../api/types';

export type StaffCard = Schemas['StaffCard'];
export type CardListItem = Schemas['CardListItem'];
export type CardBatch = Schemas['CardBatchResponse'];
export type IssuedCardBatch = Schemas['IssuedCardBatch'];
export type Credential = Schemas['Credential'];
export type CardFilters = Pick<
  NonNullable<QueryParams<Operation<'get', '/venues/{venue_id}/cards'>>>,
  'query' | 'kind' | 'status' | 'linked'
>;

type Idempotent<Body> = Body & { idempotencyKey: string };

/** The server answers with the owner's view to someone who has just left the venue's staff. */
function requireStaffView(card: StaffCard | Schemas['CardResponse']): StaffCard {
  if ('availableMinor' in card) return card;
  throw createClientError('unexpected', 403);
}

export const createStaffCardQuery = (cardId: string) =>
  queryOptions({
    queryKey: ['staffCard', cardId],
    queryFn: ({ signal }) =>
      request('get', '/cards/{card_id}', { path: { card_id: cardId }, signal }).then(
        requireStaffView,
      ),
  });

export const createStaffTransactionsQuery = (cardId: string) =>
  createPagedQuery(['staffCardTransactions', cardId], (cursor, signal) =>
    request('get', '/cards/{card_id}/transactions', {
      path: { card_id: cardId },
      query: { cursor },
      signal,
    }),
  );

export const createCardSearchQuery = (venueId: string, filters: CardFilters) => ({
  ...createPagedQuery(['cardSearch', venueId, filters], (cursor, signal) =>
    request('get', '/venues/{venue_id}/cards', {
      path: { venue_id: venueId },
      query: { ...filters, cursor },
      signal,
    }),
  ),
  placeholderData: keepPreviousData,
});

export const createCardBatchesQuery = (venueId: string) =>
  createPagedQuery(['cardBatches', venueId], (cursor, signal) =>
    request('get', '/venues/{venue_id}/card-batches', {
      path: { venue_id: venueId },
      query: { cursor },
      signal,
    }),
  );

/** A write whose response is the card, which its screen then shows without waiting for a refetch. */
function useCardMutation<Variables = void>(write: (variables: Variables) => Promise<StaffCard>) {
  return useMutation({
    mutationFn: write,
    onSuccess(card) {
      const { queryKey } = createStaffCardQuery(card.id);
      queryClient.setQueryData(queryKey, card);
    },
  });
}

export const useScanCard = (venueId: string) =>
  useCardMutation((credential: Credential) =>
    request('post', '/venues/{venue_id}/scans', {
      path: { venue_id: venueId },
      body: { credential },
    }),
  );

export const useLoadCard = (cardId: string) =>
  useCardMutation(({ idempotencyKey, ...body }: Idempotent<Schemas['CardLoadRequest']>) =>
    request('post', '/cards/{card_id}/load', { path: { card_id: cardId }, body, idempotencyKey }),
  );

export const useAdjustCard = (cardId: string) =>
  useCardMutation(({ idempotencyKey, ...body }: Idempotent<Schemas['CardAdjustRequest']>) =>
    request('post', '/cards/{card_id}/adjust', { path: { card_id: cardId }, body, idempotencyKey }),
  );

export const useRefundCard = (cardId: string) =>
  useCardMutation(({ idempotencyKey, ...body }: Idempotent<Schemas['CardRefundRequest']>) =>
    request('post', '/cards/{card_id}/refund', { path: { card_id: cardId }, body, idempotencyKey }),
  );

export const useTransferBalance = (cardId: string) =>
  useCardMutation(({ idempotencyKey, ...body }: Idempotent<Schemas['CardTransferRequest']>) =>
    request('post', '/cards/{card_id}/transfer', {
      path: { card_id: cardId },
      body,
      idempotencyKey,
    }),
  );

export const useReplaceCard = (cardId: string) =>
  useCardMutation(({ idempotencyKey, ...body }: Idempotent<Schemas['CardReplaceRequest']>) =>
    request('post', '/cards/{card_id}/replace', {
      path: { card_id: cardId },
      body,
      idempotencyKey,
    }),
  );

export const useReturnCard = (cardId: string) =>
  useCardMutation(({ idempotencyKey, ...body }: Idempotent<Schemas['CardReturnRequest']>) =>
    request('post', '/cards/{card_id}/return', { path: { card_id: cardId }, body, idempotencyKey }),
  );

export const useExtendDrinkLimit = (cardId: string) =>
  useCardMutation(({ idempotencyKey, ...body }: Idempotent<Schemas['DrinkLimitExtensionCreate']>) =>
    request('post', '/cards/{card_id}/drink-limit-extensions', {
      path: { card_id: cardId },
      body,
      idempotencyKey,
    }),
  );

export const useCardCommand = (cardId: string) =>
  useCardMutation((command: 'block' | 'unblock' | 'unlink' | 'release-reservations') =>
    request('post', `/cards/{card_id}/${command}`, { path: { card_id: cardId } }).then(
      requireStaffView,
    ),
  );

export const useLinkCustomer = (cardId: string) =>
  useCardMutation((credential: Credential) =>
    request('post', '/cards/{card_id}/link', { path: { card_id: cardId }, body: { credential } }),
  );

export const useAttachTag = () =>
  useCardMutation(({ cardId, tagUid }: { cardId: string; tagUid: string }) =>
    request('post', '/cards/{card_id}/tag', { path: { card_id: cardId }, body: { tagUid } }),
  );

export const useIssueCards = (venueId: string) =>
  useMutation({
    mutationFn: (body: Schemas['CardIssueRequest']) =>
      request('post', '/venues/{venue_id}/cards', { path: { venue_id: venueId }, body }),
  });

export const useIssueServiceCard = (venueId: string) =>
  useMutation({
    mutationFn: (body: Schemas['ServiceCardIssueRequest']) =>
      request('post', '/venues/{venue_id}/service-cards', { path: { venue_id: venueId }, body }),
  });

export const useExportCardBatch = () =>
  useMutation({
    mutationFn: (batchId: string) =>
      request('post', '/card-batches/{batch_id}/export', { path: { batch_id: batchId } }),
  });
