import type { Schemas } from '../../../src/api/types';
import { findById } from '../errors';
import { createId, defineStore, getTimestampMinutesAgo, type ReadStore } from '../store';
import { USER_IDS, VENUE_IDS, venuesStore } from './identity';

type Transaction = Schemas['TransactionResponse'];

export interface FakeCard extends Omit<Schemas['CardResponse'], 'venue'> {
  number: string | null;
  tagUid: string | null;
  reservedMinor: number;
  servicePurpose: Schemas['ServicePurpose'] | null;
  serviceUserId: string | null;
  drinkAllowance: Schemas['DrinkAllowance'] | null;
}

export const CARD_IDS = {
  /** Ana Pop's virtual card at Hala 9. */
  virtual: 'card-virtual',
  /** Ana Pop's physical card at Curtea Berii. */
  otherVenue: 'card-other-venue',
  /** Unowned, with 50.00 RON of which 10.00 is complimentary. */
  walkIn: 'card-walk-in',
  blank: 'card-blank',
};

export const CARD_NUMBERS = {
  otherVenue: '5555555555554444',
  walkIn: '4242424242424242',
  blank: '4000056655665556',
};

export function createCard(values: Partial<FakeCard>): FakeCard {
  return {
    id: createId('card'),
    venueId: VENUE_IDS.hala,
    ownerId: null,
    kind: 'physical',
    status: 'active',
    number: null,
    numberLast4: values.number?.slice(-4) ?? '4821',
    tagUid: null,
    balanceMinor: 0,
    complimentaryMinor: 0,
    reservedMinor: 0,
    servicePurpose: null,
    serviceUserId: null,
    drinkAllowance: null,
    createdAt: getTimestampMinutesAgo(),
    ...values,
  };
}

export function createTransaction(
  values: Pick<Transaction, 'cardId' | 'type' | 'amountMinor'> & Partial<Transaction>,
): Transaction {
  return {
    id: createId('transaction'),
    paymentMethod: null,
    reason: null,
    byUserId: null,
    byUserName: null,
    counterpartLast4: null,
    pour: null,
    at: getTimestampMinutesAgo(),
    ...values,
  };
}

export const cardsStore = defineStore(() => [
  createCard({
    id: CARD_IDS.virtual,
    kind: 'virtual',
    ownerId: USER_IDS.customer,
    balanceMinor: 6140,
  }),
  createCard({
    id: CARD_IDS.otherVenue,
    venueId: VENUE_IDS.curtea,
    ownerId: USER_IDS.customer,
    number: CARD_NUMBERS.otherVenue,
    balanceMinor: 2500,
  }),
  createCard({
    id: CARD_IDS.walkIn,
    number: CARD_NUMBERS.walkIn,
    balanceMinor: 5000,
    complimentaryMinor: 1000,
  }),
  createCard({ id: CARD_IDS.blank, number: CARD_NUMBERS.blank }),
]);

/** The rows of each card's current holder, newest first. */
export const transactionsStore = defineStore((read) =>
  read(cardsStore)
    .filter((card) => card.balanceMinor > 0)
    .map((card) =>
      createTransaction({
        cardId: card.id,
        type: 'load',
        amountMinor: card.balanceMinor,
        paymentMethod: 'cash',
        byUserId: USER_IDS.operator,
        byUserName: 'Radu Stan',
        at: getTimestampMinutesAgo(61),
      }),
    ),
);

export function toCardResponse(read: ReadStore, card: FakeCard): Schemas['CardResponse'] {
  const { id, venueId, ownerId, kind, status, numberLast4, createdAt } = card;
  const { balanceMinor, complimentaryMinor } = card;
  const venue = findById(read(venuesStore), venueId);
  return {
    id,
    venueId,
    venue,
    ownerId,
    kind,
    status,
    numberLast4,
    balanceMinor,
    complimentaryMinor,
    createdAt,
  };
}
