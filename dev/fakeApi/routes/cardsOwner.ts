import { findById, requireFound } from '../errors';
import { createPage } from '../paging';
import { defineRoute } from '../router';
import { checkIsLinkable, requireIdentifiedCard } from '../state/cardRules';
import { cardsStore, toCardResponse, transactionsStore, type FakeCard } from '../state/cards';
import { isStaffAt, toStaffCard } from '../state/cardViews';
import type { FakeUser } from '../state/identity';
import type { ReadStore } from '../store';

function requireVisibleCard(read: ReadStore, user: FakeUser, cardId: string): FakeCard {
  const card = findById(read(cardsStore), cardId);
  return requireFound(
    card.ownerId === user.id || isStaffAt(read, card.venueId, user.id) ? card : null,
  );
}

function toVisibleCard(read: ReadStore, user: FakeUser, card: FakeCard) {
  return isStaffAt(read, card.venueId, user.id)
    ? toStaffCard(read, card)
    : toCardResponse(read, card);
}

export const cardOwnerRoutes = [
  defineRoute('get', '/me/cards', ({ query, read, requireUser }) => {
    const user = requireUser();
    const cards = read(cardsStore)
      .filter(({ ownerId }) => ownerId === user.id)
      .map((card) => toCardResponse(read, card));
    const totals = [...new Set(cards.map(({ venue }) => venue.currency))].map((currency) => {
      const currencyCards = cards.filter(({ venue }) => venue.currency === currency);
      const balanceMinor = currencyCards.reduce((sum, card) => sum + card.balanceMinor, 0);
      return { currency, balanceMinor, cardCount: currencyCards.length };
    });
    return { ...createPage(cards, query), totals };
  }),

  defineRoute('post', '/cards/link/preview', ({ body, read, requireUser }) => {
    requireUser();
    const card = requireIdentifiedCard(read(cardsStore), body.credential);
    checkIsLinkable(card);
    return toCardResponse(read, card);
  }),

  defineRoute('post', '/cards/link', ({ body, read, requireUser }) => {
    const card = requireIdentifiedCard(read(cardsStore), body.credential);
    checkIsLinkable(card);
    card.ownerId = requireUser().id;
    return toCardResponse(read, card);
  }),

  defineRoute('get', '/cards/{card_id}', ({ path, read, requireUser }) =>
    toVisibleCard(read, requireUser(), requireVisibleCard(read, requireUser(), path.card_id)),
  ),

  defineRoute('get', '/cards/{card_id}/transactions', ({ path, query, read, requireUser }) => {
    const card = requireVisibleCard(read, requireUser(), path.card_id);
    const isStaff = isStaffAt(read, card.venueId, requireUser().id);
    const transactions = read(transactionsStore)
      .filter(({ cardId }) => cardId === card.id)
      .map((row) => (isStaff ? row : { ...row, reason: null, byUserId: null, byUserName: null }));
    return createPage(transactions, query);
  }),

  defineRoute('post', '/cards/{card_id}/block', ({ path, read, requireUser }) => {
    const card = requireVisibleCard(read, requireUser(), path.card_id);
    card.status = 'blocked';
    return toVisibleCard(read, requireUser(), card);
  }),
];
