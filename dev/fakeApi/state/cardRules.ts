import type { Schemas } from '../../../src/api/types';
import { normalizeCardNumber } from '../../../src/domain/cardNumber';
import { findById, Refusal } from '../errors';
import type { ReadStore } from '../store';
import { verificationsStore } from './ageVerifications';
import { cardsStore, transactionsStore, type FakeCard } from './cards';
import type { FakeUser } from './identity';
import { findOpenSession } from './sessions';

export interface CardRouteContext {
  path: { card_id: string };
  read: ReadStore;
  requireStaff: (venueId: string) => FakeUser;
}

export function requireStaffCard({ path, read, requireStaff }: CardRouteContext): FakeCard {
  const card = findById(read(cardsStore), path.card_id);
  requireStaff(card.venueId);
  return card;
}

export function requireIdentifiedCard(cards: FakeCard[], { value }: Schemas['Credential']) {
  const card = cards.find(
    ({ number, tagUid }) => number === normalizeCardNumber(value) || tagUid === value,
  );
  if (!card) throw new Refusal(404, 'card_not_found', 'Card not found');
  return card;
}

export function checkIsActive(card: FakeCard): void {
  if (card.status === 'blocked') throw new Refusal(409, 'card_blocked', 'This card is blocked');
}

export function checkIsLinkable(card: FakeCard): void {
  if (card.kind === 'service') {
    throw new Refusal(409, 'invalid_state', "A service card can't be linked to an account.");
  }
  if (card.ownerId) {
    throw new Refusal(409, 'card_already_linked', 'This card is already linked to an account');
  }
  checkIsActive(card);
}

/** Detaches the card from its holder and their records. */
export function releaseCard(read: ReadStore, card: FakeCard): void {
  const session = findOpenSession(read, card.id);
  if (session) session.status = 'closed';
  for (const row of read(verificationsStore)) if (row.cardId === card.id) row.status = 'expired';
  const transactions = read(transactionsStore);
  const keptTransactions = transactions.filter(({ cardId }) => cardId !== card.id);
  transactions.splice(0, transactions.length, ...keptTransactions);
  card.ownerId = null;
  card.reservedMinor = 0;
}
