import type { Schemas } from '../../../src/api/types';
import { validateCardNumber } from '../../../src/domain/cardNumber';
import { findById, requireFound } from '../errors';
import { createPage } from '../paging';
import { defineRoute } from '../router';
import { cardsStore, createCard, type FakeCard } from '../state/cards';
import { membershipsStore } from '../state/identity';
import { createId, defineStore, getTimestampMinutesAgo, type ReadStore } from '../store';

type FakeBatch = Schemas['CardBatchResponse'] & Schemas['IssuedCardBatch'] & { venueId: string };

const batchesStore = defineStore<FakeBatch[]>(() => []);

function createCardNumber(sequenceNumber: number): string {
  const candidates = [...'0123456789'].map((digit) => `${7e14 + sequenceNumber}${digit}`);
  return requireFound(candidates.find((candidate) => validateCardNumber(candidate) === null));
}

function issueBatch(
  read: ReadStore,
  venueId: string,
  cardCount: number,
  values: Partial<FakeCard>,
) {
  const cards = read(cardsStore);
  const items = Array.from({ length: cardCount }, (_, index) => {
    const number = createCardNumber(cards.length + index);
    return { ...createCard({ venueId, number, ...values }), number };
  });
  const batch = {
    id: createId('batch'),
    venueId,
    cardCount,
    items,
    firstCardLast4: requireFound(items[0]).numberLast4,
    createdAt: getTimestampMinutesAgo(),
  };
  cards.unshift(...items);
  read(batchesStore).unshift(batch);
  return batch;
}

export const cardIssuingRoutes = [
  defineRoute('post', '/venues/{venue_id}/cards', ({ path, body, read, requireStaff }) => {
    requireStaff(path.venue_id);
    return issueBatch(read, path.venue_id, body.cardCount, { tagUid: body.tagUid ?? null });
  }),

  defineRoute('post', '/venues/{venue_id}/service-cards', ({ path, body, read, requireStaff }) => {
    requireStaff(path.venue_id, 'manager');
    return issueBatch(read, path.venue_id, 1, {
      kind: 'service',
      servicePurpose: body.purpose,
      serviceUserId: findById(read(membershipsStore), body.membershipId).userId,
    });
  }),

  defineRoute('get', '/venues/{venue_id}/card-batches', ({ path, query, read, requireStaff }) => {
    requireStaff(path.venue_id, 'manager');
    return createPage(
      read(batchesStore).filter(({ venueId }) => venueId === path.venue_id),
      query,
    );
  }),

  defineRoute('post', '/card-batches/{batch_id}/export', ({ path, read, requireStaff }) => {
    const batch = findById(read(batchesStore), path.batch_id);
    requireStaff(batch.venueId, 'manager');
    return batch;
  }),
];
