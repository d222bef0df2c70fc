import type { Operation, QueryParams, Schemas } from '../../../src/api/types';
import { toCalendarDate } from '../../../src/domain/dates';
import { findById } from '../errors';
import { createPage } from '../paging';
import { defineRoute } from '../router';
import { venuesStore } from '../state/identity';
import { sessionsStore } from '../state/sessions';
import type { ReadStore } from '../store';

type HistoryQuery = NonNullable<QueryParams<Operation<'get', '/me/history'>>>;

function listOwnRecords(read: ReadStore, userId: string) {
  const { pours, sessions } = read(sessionsStore);
  return {
    pours: pours.filter(({ holderId }) => holderId === userId),
    sessions: sessions.filter(({ holderId }) => holderId === userId),
  };
}

/** What a record adds to its day. The days are those of the machine's time zone. */
function getDayShare(record: Schemas['PourResponse'] | Schemas['SessionResponse']) {
  if ('openedAt' in record) {
    return { at: record.openedAt, volumeMl: record.totalMl, costMinor: record.totalMinor };
  }
  return record.voidedAt ? { at: record.at, volumeMl: 0, costMinor: 0 } : record;
}

function listHistory(read: ReadStore, userId: string, query: HistoryQuery) {
  const { kind = 'pours', venueId, from, to } = query;
  const days = new Map<string, Schemas['HistoryDay']>();
  return listOwnRecords(read, userId)[kind].flatMap((record) => {
    const { at, volumeMl, costMinor } = getDayShare(record);
    const date = toCalendarDate(new Date(at));
    if ((venueId && record.venue.id !== venueId) || (from && date < from) || (to && date > to))
      return [];

    const day = days.get(date) ?? { date, volumeMl: 0, costs: [] };
    days.set(date, day);
    const { currency } = record.venue;
    const cost = day.costs.find((candidate) => candidate.currency === currency);
    if (cost) cost.costMinor += costMinor;
    else day.costs.push({ currency, costMinor });
    day.volumeMl += volumeMl;
    return [{ ...record, day }];
  });
}

export const historyRoutes = [
  defineRoute('get', '/me/history', ({ query, read, requireUser }) => {
    const records = listHistory(read, requireUser().id, query);
    // As on the server, a cursor names a record, so that a new pour does not shift older pages.
    const startIndex = records.findIndex(({ id }) => id === query.cursor) + 1;
    const { items, nextCursor } = createPage(records.slice(startIndex), { limit: query.limit });
    return { items, nextCursor: nextCursor && (items.at(-1)?.id ?? null) };
  }),

  defineRoute('get', '/me/history/venues', ({ query, read, requireUser }) => {
    const { sessions } = listOwnRecords(read, requireUser().id);
    const venues = read(venuesStore).filter(({ id }) =>
      sessions.some(({ venue }) => venue.id === id),
    );
    return createPage(venues, query);
  }),

  defineRoute('get', '/me/history/sessions/{session_id}', ({ path, query, read, requireUser }) => {
    const { pours, sessions } = listOwnRecords(read, requireUser().id);
    const session = findById(sessions, path.session_id);
    return {
      ...createPage(
        pours.filter(({ sessionId }) => sessionId === session.id),
        query,
      ),
      session,
    };
  }),
];
