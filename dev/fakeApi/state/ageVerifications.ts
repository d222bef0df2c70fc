import type { Schemas } from '../../../src/api/types';
import { createId, defineStore, getTimestampMinutesAgo, type ReadStore } from '../store';
import { USER_IDS, VENUE_IDS } from './identity';

type Verification = Schemas['AgeVerificationResponse'];

export interface FakeVerification extends Verification {
  /** Set instead of `userId` for a walk-in guest. */
  cardId: string | null;
  verifiedBy: string | null;
  revokedBy: string | null;
}

export const MINUTES_PER_YEAR = 365 * 24 * 60;

/** A pending request at Hala 9, unless `values` say otherwise. */
export function createVerification(values: Partial<FakeVerification>): FakeVerification {
  return {
    id: createId('verification'),
    venueId: VENUE_IDS.hala,
    userId: null,
    cardId: null,
    status: 'pending',
    docType: null,
    birthYear: null,
    hasDocument: false,
    createdAt: getTimestampMinutesAgo(),
    verifiedAt: null,
    verifiedBy: null,
    revokedAt: null,
    revokedBy: null,
    revokedReason: null,
    expiresAt: null,
    ...values,
  };
}

/** Newest first. Ana Pop is verified at Hala 9. */
export const verificationsStore = defineStore(() => [
  createVerification({
    id: 'verification-customer',
    userId: USER_IDS.customer,
    status: 'verified',
    docType: 'national_id',
    birthYear: 1994,
    createdAt: getTimestampMinutesAgo(65),
    verifiedAt: getTimestampMinutesAgo(65),
    verifiedBy: USER_IDS.operator,
    expiresAt: getTimestampMinutesAgo(65 - MINUTES_PER_YEAR),
  }),
]);

export function findUserVerification(read: ReadStore, venueId: string, userId: string) {
  const verifications = read(verificationsStore);
  return verifications.find((row) => row.venueId === venueId && row.userId === userId) ?? null;
}

export function findHolderVerification(
  read: ReadStore,
  card: { id: string; venueId: string; ownerId: string | null },
) {
  if (card.ownerId) return findUserVerification(read, card.venueId, card.ownerId);
  return read(verificationsStore).find((row) => row.cardId === card.id) ?? null;
}
