import type { Schemas } from '../../../src/api/types';
import { findById, Refusal, requireFound } from '../errors';
import { defineStore, type ReadStore } from '../store';
import { cardsStore, createTransaction, transactionsStore } from './cards';
import { VENUE_IDS, venuesStore } from './identity';
import {
  addSession,
  createPour,
  findOpenSession,
  PILS,
  PILS_PRICE_MINOR,
  sessionsStore,
} from './sessions';

interface FakeCardToken {
  token: string;
  userId: string;
  expiresAtMs: number;
  state: Schemas['CardTokenStatusResponse'];
}

export const TOKEN_LIFETIME_SECONDS = 60;

/** Oldest first. */
export const cardTokensStore = defineStore<FakeCardToken[]>(() => []);

export function issueCardToken(read: ReadStore, userId: string): FakeCardToken {
  const tokens = read(cardTokensStore);
  const number = tokens.length + 1;
  const cardToken: FakeCardToken = {
    token: `HB${String(number).padStart(24, 'A')}`,
    userId,
    expiresAtMs: Date.now() + TOKEN_LIFETIME_SECONDS * 1000,
    state: {
      id: `token-${number}`,
      status: 'valid',
      refusal: null,
      venue: null,
      authorisation: null,
      pour: null,
    },
  };
  tokens.push(cardToken);
  return cardToken;
}

/** Uses up `token` as a staff scan at `venueId` does. */
export function redeemCardToken(read: ReadStore, token: string, venueId: string): FakeCardToken {
  const cardToken = read(cardTokensStore).find((candidate) => candidate.token === token);
  if (cardToken && cardToken.state.status !== 'valid') {
    throw new Refusal(409, 'token_used', 'Code already used – ask the guest for a new one');
  }
  if (!cardToken || cardToken.expiresAtMs <= Date.now()) {
    throw new Refusal(409, 'token_expired', 'Code expired – ask the guest to refresh');
  }
  cardToken.state.status = 'scanned';
  cardToken.state.venue = findById(read(venuesStore), venueId);
  return cardToken;
}

/** Authorises `token` at tap 4 of Hala 9. Returns the function that reports the pour. */
export function startPour(read: ReadStore, token: string): (volumeMl: number) => void {
  const { state, userId } = redeemCardToken(read, token, VENUE_IDS.hala);
  const card = requireFound(
    read(cardsStore).find(
      ({ kind, ownerId, venueId }) =>
        kind === 'virtual' && ownerId === userId && venueId === VENUE_IDS.hala,
    ),
  );
  const maxVolumeMl = Math.min(Math.floor((card.balanceMinor * 100) / PILS_PRICE_MINOR), 1000);
  const session = findOpenSession(read, card.id) ?? addSession(read, card);
  state.status = 'pouring';
  state.authorisation = {
    tapNumber: 4,
    product: PILS,
    pricePer100mlMinor: PILS_PRICE_MINOR,
    maxVolumeMl,
  };

  return (meteredMl) => {
    state.status = meteredMl === 0 ? 'cancelled' : 'settled';
    if (meteredMl === 0) return;
    const volumeMl = Math.min(meteredMl, maxVolumeMl);
    const pour = createPour(session, { volumeMl, unbilledMl: meteredMl - volumeMl });
    read(sessionsStore).pours.unshift(pour);
    card.balanceMinor -= pour.costMinor;
    read(transactionsStore).unshift(
      createTransaction({ cardId: card.id, type: 'pour', amountMinor: -pour.costMinor }),
    );
    state.pour = { ...pour, balanceMinor: card.balanceMinor };
  };
}
