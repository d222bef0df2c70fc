import { normalizeCardNumber } from '../../../src/domain/cardNumber';
import { createPage } from '../paging';
import { defineRoute } from '../router';
import {
  checkIsLinkable,
  releaseCard,
  requireIdentifiedCard,
  requireStaffCard,
  type CardRouteContext,
} from '../state/cardRules';
import { cardsStore, createCard, type FakeCard } from '../state/cards';
import { redeemCardToken } from '../state/cardTokens';
import { toStaffCard } from '../state/cardViews';
import type { ReadStore } from '../store';
import { cardBalanceRoutes } from './cardsBalance';
import { cardIssuingRoutes } from './cardsIssuing';
import { cardOwnerRoutes } from './cardsOwner';

function listVenueCards(read: ReadStore, venueId: string): FakeCard[] {
  return read(cardsStore).filter((card) => card.venueId === venueId);
}

function ensureVirtualCard(read: ReadStore, venueId: string, ownerId: string): FakeCard {
  const existingCard = listVenueCards(read, venueId).find(
    (card) => card.kind === 'virtual' && card.ownerId === ownerId,
  );
  if (existingCard) return existingCard;
  const card = createCard({ kind: 'virtual', venueId, ownerId, numberLast4: '1907' });
  read(cardsStore).unshift(card);
  return card;
}

function matchesSearch(read: ReadStore, card: FakeCard, text: string): boolean {
  const holderName = toStaffCard(read, card).holder?.displayName ?? '';
  return (
    card.number === normalizeCardNumber(text) ||
    card.numberLast4.startsWith(text) ||
    holderName.toLowerCase().includes(text.toLowerCase())
  );
}

function updateCard(context: CardRouteContext, values: Partial<FakeCard>) {
  return toStaffCard(context.read, Object.assign(requireStaffCard(context), values));
}

export const cardRoutes = [
  ...cardOwnerRoutes,
  ...cardBalanceRoutes,
  ...cardIssuingRoutes,

  defineRoute('post', '/venues/{venue_id}/scans', ({ path, body, read, requireStaff }) => {
    const venueId = path.venue_id;
    const { value } = body.credential;
    requireStaff(venueId);
    const card = value.startsWith('HB')
      ? ensureVirtualCard(read, venueId, redeemCardToken(read, value, venueId).userId)
      : requireIdentifiedCard(listVenueCards(read, venueId), body.credential);
    return toStaffCard(read, card);
  }),

  defineRoute('get', '/venues/{venue_id}/cards', ({ path, query, read, requireStaff }) => {
    requireStaff(path.venue_id);
    const cards = listVenueCards(read, path.venue_id)
      .filter((card) => matchesSearch(read, card, query.query ?? ''))
      .filter(({ kind }) => kind === (query.kind ?? kind))
      .filter(({ status }) => status === (query.status ?? status))
      .filter(({ ownerId }) => query.linked !== (ownerId === null));
    return createPage(
      cards.map((card) => toStaffCard(read, card)),
      query,
    );
  }),

  defineRoute('post', '/cards/{card_id}/link', ({ body, ...context }) => {
    const card = requireStaffCard(context);
    checkIsLinkable(card);
    const { userId } = redeemCardToken(context.read, body.credential.value, card.venueId);
    return updateCard(context, { ownerId: userId });
  }),

  defineRoute('post', '/cards/{card_id}/unlink', (context) => {
    const card = requireStaffCard(context);
    releaseCard(context.read, card);
    return toStaffCard(context.read, card);
  }),

  defineRoute('post', '/cards/{card_id}/unblock', (context) =>
    updateCard(context, { status: 'active' }),
  ),

  defineRoute('post', '/cards/{card_id}/release-reservations', (context) =>
    updateCard(context, { reservedMinor: 0 }),
  ),

  defineRoute('post', '/cards/{card_id}/tag', (context) => updateCard(context, context.body)),
];
