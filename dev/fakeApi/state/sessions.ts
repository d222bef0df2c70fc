import type { Schemas } from '../../../src/api/types';
import { findById } from '../errors';
import { createId, defineStore, getTimestampMinutesAgo, type ReadStore } from '../store';
import { CARD_IDS, cardsStore, type FakeCard } from './cards';
import { USER_IDS, usersStore, venuesStore } from './identity';

type FakeSession = Schemas['SessionResponse'] & { holderId: string | null };
export type FakePour = Schemas['VenuePourResponse'] & { holderId: string | null };

export const SESSION_IDS = {
  /** Ana Pop's open session at Hala 9: two pours, 580 ml, 26.54 RON. */
  open: 'session-open',
  /** A walk-in guest's session of yesterday, with 40 ml unbilled. */
  closed: 'session-closed',
};

export const PILS: Schemas['ProductSummary'] = {
  id: 'product-pils',
  name: 'Someș Pils',
  style: 'Pilsner',
  abv: 4.8,
  color: 'gold',
};
export const PILS_PRICE_MINOR = 380;
const IPA: Schemas['ProductSummary'] = {
  id: 'product-ipa',
  name: 'Carpați IPA',
  style: 'West Coast IPA',
  abv: 6.5,
  color: 'amber',
};

function createSession(read: ReadStore, card: FakeCard, minutesAgo = 0): FakeSession {
  const holderId = card.ownerId ?? card.serviceUserId;
  return {
    id: createId('session'),
    venue: findById(read(venuesStore), card.venueId),
    cardId: card.id,
    cardKind: card.kind,
    cardLast4: card.numberLast4,
    holderId,
    holderName: read(usersStore).find(({ id }) => id === holderId)?.displayName ?? null,
    status: 'open',
    openedAt: getTimestampMinutesAgo(minutesAgo),
    lastActivityAt: getTimestampMinutesAgo(minutesAgo),
    closedAt: null,
    pourCount: 0,
    totalMl: 0,
    totalMinor: 0,
  };
}

/** Returns a pour of `session`, and adds it to that session's totals. */
export function createPour(
  session: FakeSession,
  values: Pick<FakePour, 'volumeMl'> & Partial<FakePour>,
): FakePour {
  const { volumeMl, unbilledMl = 0, pricePer100mlMinor = PILS_PRICE_MINOR } = values;
  const at = values.at ?? getTimestampMinutesAgo();
  const costMinor = Math.round((volumeMl * pricePer100mlMinor) / 100);
  session.pourCount += 1;
  session.totalMl += volumeMl;
  session.totalMinor += costMinor;
  session.lastActivityAt = at;
  return {
    id: createId('pour'),
    venue: session.venue,
    product: PILS,
    sessionId: session.id,
    cardId: session.cardId,
    cardLast4: session.cardLast4,
    holderId: session.holderId,
    holderName: session.holderName,
    hasHolderChanged: false,
    tapNumber: 4,
    unbilledMl,
    unbilledMinor: Math.round((unbilledMl * pricePer100mlMinor) / 100),
    costMinor,
    pricePer100mlMinor,
    servicePurpose: null,
    at,
    businessDate: at.slice(0, 10),
    voidedAt: null,
    ...values,
  };
}

/** Both lists are newest first. */
export const sessionsStore = defineStore((read) => {
  const cards = read(cardsStore);
  const virtualCard = findById(cards, CARD_IDS.virtual);
  const open = { ...createSession(read, virtualCard, 54), id: SESSION_IDS.open };
  const closed: FakeSession = {
    ...createSession(read, findById(cards, CARD_IDS.walkIn), 1500),
    id: SESSION_IDS.closed,
    status: 'closed',
    closedAt: getTimestampMinutesAgo(1470),
  };
  const tasting: FakeSession = {
    ...createSession(
      read,
      { ...virtualCard, kind: 'service', ownerId: null, serviceUserId: USER_IDS.operator },
      120,
    ),
    status: 'closed',
    closedAt: getTimestampMinutesAgo(90),
  };
  const pours = [
    createPour(closed, { volumeMl: 400, unbilledMl: 40, at: closed.openedAt }),
    createPour(tasting, {
      volumeMl: 60,
      pricePer100mlMinor: 0,
      servicePurpose: 'tasting',
      at: tasting.openedAt,
    }),
    createPour(open, {
      product: IPA,
      tapNumber: 2,
      volumeMl: 250,
      pricePer100mlMinor: 560,
      at: open.openedAt,
    }),
    createPour(open, { volumeMl: 330, at: getTimestampMinutesAgo(11) }),
  ];
  return { sessions: [open, tasting, closed], pours: pours.reverse() };
});

export function findOpenSession(read: ReadStore, cardId: string): FakeSession | undefined {
  return read(sessionsStore).sessions.find(
    (session) => session.cardId === cardId && session.status === 'open',
  );
}

export function addSession(read: ReadStore, card: FakeCard): FakeSession {
  const session = createSession(read, card);
  read(sessionsStore).sessions.unshift(session);
  return session;
}
