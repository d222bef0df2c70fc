import { findById, Refusal } from '../errors';
import { createPage } from '../paging';
import { defineRoute } from '../router';
import { cardsStore } from '../state/cards';
import { addSession, findOpenSession, sessionsStore } from '../state/sessions';
import { getTimestampMinutesAgo } from '../store';

export const sessionRoutes = [
  defineRoute('get', '/venues/{venue_id}/sessions', ({ path, query, read, requireStaff }) => {
    requireStaff(path.venue_id);
    const sessions = read(sessionsStore).sessions.filter(
      ({ venue, status }) => venue.id === path.venue_id && status === (query.status ?? status),
    );
    return createPage(sessions, query);
  }),

  defineRoute('post', '/venues/{venue_id}/sessions', ({ path, body, read, requireStaff }) => {
    requireStaff(path.venue_id);
    const card = findById(read(cardsStore), body.cardId);
    if (card.status === 'blocked') throw new Refusal(409, 'card_blocked', 'This card is blocked');
    if (findOpenSession(read, card.id)) {
      throw new Refusal(409, 'session_already_open', 'This card already has an open session');
    }
    return addSession(read, card);
  }),

  defineRoute('get', '/sessions/{session_id}', ({ path, read, requireStaff }) => {
    const session = findById(read(sessionsStore).sessions, path.session_id);
    requireStaff(session.venue.id);
    return session;
  }),

  defineRoute('get', '/sessions/{session_id}/pours', ({ path, query, read, requireStaff }) => {
    const { sessions, pours } = read(sessionsStore);
    requireStaff(findById(sessions, path.session_id).venue.id);
    return createPage(
      pours.filter(({ sessionId }) => sessionId === path.session_id),
      query,
    );
  }),

  defineRoute('post', '/sessions/{session_id}/close', ({ path, read, requireStaff }) => {
    const session = findById(read(sessionsStore).sessions, path.session_id);
    requireStaff(session.venue.id);
    session.status = 'closed';
    session.closedAt ??= getTimestampMinutesAgo();
    return session;
  }),

  defineRoute('get', '/me/open-sessions', ({ read, requireUser }) => {
    const { id } = requireUser();
    const sessions = read(cardsStore).flatMap(({ id: cardId, ownerId, ...card }) => {
      const session = ownerId === id ? findOpenSession(read, cardId) : undefined;
      const { balanceMinor, drinkAllowance } = card;
      return session ? [{ ...session, balanceMinor, drinkAllowance }] : [];
    });
    return createPage(sessions);
  }),
];
