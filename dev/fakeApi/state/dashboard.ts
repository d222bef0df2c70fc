import type { Schemas } from '../../../src/api/types';
import { formatTime, toBusinessDate } from '../../../src/domain/dates';
import { findById } from '../errors';
import type { ReadStore } from '../store';
import { verificationsStore } from './ageVerifications';
import { cardsStore } from './cards';
import { usersStore } from './identity';
import { listRecords, sumBy, sumPours } from './reports';
import { sessionsStore } from './sessions';
import { buildStation, kegsStore, productsStore, stationsStore } from './taproom';

type Venue = Schemas['VenueSummary'];
type Records = ReturnType<typeof listRecords>;

const HOUR_MS = 3_600_000;
/** The fake takes every keg to be poured at this rate. */
const ML_PER_MINUTE = 96;

function buildHours(venue: Venue, { pours }: Records) {
  const getHour = (time: string | number) =>
    parseInt(formatTime(time, { language: 'en', timeZone: venue.timezone }), 10);
  const currentHourIndex = (getHour(Date.now()) - venue.businessDayStartHour + 24) % 24;
  const hourlyVolumes = Array.from({ length: 24 }, (_, index) => {
    const startTime = (Math.floor(Date.now() / HOUR_MS) + index - currentHourIndex) * HOUR_MS;
    const hour = getHour(startTime);
    const { volumeMl } = sumPours(pours.filter((pour) => getHour(pour.at) === hour));
    return { startsAt: new Date(startTime).toISOString(), hour, volumeMl };
  });
  return { hourlyVolumes, currentHourIndex };
}

function buildActivity(read: ReadStore, { pours, transactions }: Records): Schemas['Activity'][] {
  const pourDefaults = { type: 'pour', paymentMethod: null, byUserName: null } as const;
  return [
    ...pours.map((pour) => ({ ...pour, ...pourDefaults, amountMinor: -pour.costMinor })),
    ...transactions.map((row) => {
      const { numberLast4: cardLast4, ownerId } = findById(read(cardsStore), row.cardId);
      const holderName = read(usersStore).find(({ id }) => id === ownerId)?.displayName ?? null;
      return { ...row, cardLast4, holderName, product: null, volumeMl: null, tapNumber: null };
    }),
  ].sort((first, second) => second.at.localeCompare(first.at));
}

function buildEquipment(read: ReadStore, venue: Venue) {
  const stations = read(stationsStore)
    .filter((station) => station.venueId === venue.id && !station.retiredAt)
    .map((station) => buildStation(read, station));
  const taps = stations.flatMap((station) => station.taps);
  const kegs = taps.flatMap(({ id: tapId, number: tapNumber, stationId, keg }) => {
    if (!keg) return [];
    const minutesUntilEmpty = Math.ceil(keg.remainingMl / ML_PER_MINUTE) || null;
    return { ...keg, tapId, tapNumber, stationId, minutesUntilEmpty };
  });
  return {
    taps,
    kegs: kegs.sort((a, b) => a.remainingMl / a.sizeMl - b.remainingMl / b.sizeMl),
    stations: stations.map(({ id, name, online, lastSeenAt, taps: { length: tapCount } }) => {
      return { id, name, online, tapCount, offlineSince: online ? null : lastSeenAt };
    }),
  };
}

export function buildDashboard(read: ReadStore, venue: Venue): Schemas['DashboardResponse'] {
  const businessDate = toBusinessDate(Date.now(), venue);
  const records = listRecords(read, venue, businessDate, businessDate);
  const { taps, kegs, stations } = buildEquipment(read, venue);
  const { sessions, pours } = read(sessionsStore);
  const isOfVenue = (record: { venueId: string }) => record.venueId === venue.id;
  const setup = {
    hasProduct: read(productsStore).some(isOfVenue),
    hasKeg: read(kegsStore).some(isOfVenue),
    hasStation: stations.length > 0,
    hasKegOnTap: kegs.length > 0,
    hasCard: read(cardsStore).some(isOfVenue),
  };
  return {
    ...sumPours(records.pours),
    ...buildHours(venue, records),
    businessDate,
    currency: venue.currency,
    activeSessionCount: sessions.filter(({ status }) => status === 'open').length,
    kegs,
    stations,
    activity: buildActivity(read, records),
    alerts: {
      lowKegs: kegs.filter((keg) => keg.low),
      offlineStations: stations.filter((station) => !station.online),
      tapsDueForCleaning: taps.filter((tap) => tap.cleaningDue),
      pendingAgeCheckCount: read(verificationsStore).filter(
        (verification) => isOfVenue(verification) && verification.status === 'pending',
      ).length,
      unbilledMl: sumBy(records.pours, (pour) => pour.unbilledMl),
    },
    setup: pours.length > 0 ? null : setup,
  };
}
