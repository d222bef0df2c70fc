import type { Schemas } from '../../../src/api/types';
import { findById, Refusal, requireFound } from '../errors';
import { createPage } from '../paging';
import { defineRoute } from '../router';
import { cardsStore, createTransaction, transactionsStore } from '../state/cards';
import { cardTokensStore, issueCardToken, TOKEN_LIFETIME_SECONDS } from '../state/cardTokens';
import { usersStore } from '../state/identity';
import { sessionsStore, type FakePour } from '../state/sessions';
import { getTimestampMinutesAgo, type ReadStore } from '../store';

const MINUTES_PER_DAY = 24 * 60;

function listVenuePours(read: ReadStore, venueId: string, dayCount?: number | null): FakePour[] {
  const earliestTime = dayCount ? getTimestampMinutesAgo(dayCount * MINUTES_PER_DAY) : '';
  return read(sessionsStore).pours.filter(
    ({ venue, at }) => venue.id === venueId && at >= earliestTime,
  );
}

function sumVolume(pours: FakePour[], purpose: Schemas['ServicePurpose']): number {
  return pours.reduce(
    (sum, pour) => sum + (pour.servicePurpose === purpose ? pour.volumeMl : 0),
    0,
  );
}

export const pourRoutes = [
  defineRoute('post', '/me/card-token', ({ read, requireUser }) => {
    const { state, token, expiresAtMs } = issueCardToken(read, requireUser().id);
    const expiresAt = new Date(expiresAtMs).toISOString();
    return { id: state.id, token, expiresAt, expiresInSeconds: TOKEN_LIFETIME_SECONDS };
  }),

  defineRoute('get', '/me/card-token/{token_id}', ({ path, read, requireUser }) => {
    const { id } = requireUser();
    const { state, expiresAtMs } = requireFound(
      read(cardTokensStore).find((row) => row.state.id === path.token_id && row.userId === id),
    );
    const isExpired = state.status === 'valid' && expiresAtMs <= Date.now();
    return isExpired ? { ...state, status: 'expired' as const } : state;
  }),

  defineRoute('get', '/venues/{venue_id}/pours', ({ path, query, read, requireStaff }) => {
    requireStaff(path.venue_id);
    const pours = listVenuePours(read, path.venue_id, query.dayCount)
      .filter((pour) => query.kind !== 'unbilled' || pour.unbilledMl > 0)
      .filter((pour) => query.kind !== 'service' || pour.servicePurpose)
      .filter((pour) => !query.serviceUserId || pour.holderId === query.serviceUserId);
    return createPage(pours, query);
  }),

  defineRoute('get', '/venues/{venue_id}/service-pour-totals', (context) => {
    const { path, query, read, requireStaff } = context;
    requireStaff(path.venue_id, 'manager');
    const venuePours = listVenuePours(read, path.venue_id, query.dayCount);
    const totals = read(usersStore).map((user) => {
      const pours = venuePours.filter((pour) => pour.servicePurpose && pour.holderId === user.id);
      return {
        userId: user.id,
        name: user.displayName,
        pourCount: pours.length,
        tastingMl: sumVolume(pours, 'tasting'),
        wasteMl: sumVolume(pours, 'waste'),
        cleaningMl: sumVolume(pours, 'cleaning'),
      };
    });
    return createPage(totals.filter(({ pourCount }) => pourCount > 0));
  }),

  defineRoute('post', '/pours/{pour_id}/void', ({ path, body, read, requireStaff }) => {
    const { sessions, pours } = read(sessionsStore);
    const pour = findById(pours, path.pour_id);
    requireStaff(pour.venue.id, 'manager');
    if (pour.voidedAt)
      throw new Refusal(409, 'invalid_state', 'This pour has already been voided.');
    pour.voidedAt = getTimestampMinutesAgo();
    const session = findById(sessions, pour.sessionId);
    session.pourCount -= 1;
    session.totalMl -= pour.volumeMl;
    session.totalMinor -= pour.costMinor;
    const { cardId, costMinor } = pour;
    findById(read(cardsStore), cardId).balanceMinor += costMinor;
    read(transactionsStore).unshift(
      createTransaction({ cardId, type: 'void', amountMinor: costMinor, reason: body.reason }),
    );
    return pour;
  }),
];
