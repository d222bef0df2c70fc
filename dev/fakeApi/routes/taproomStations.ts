import type { Schemas } from '../../../src/api/types';
import { findById, Refusal } from '../errors';
import { createPage } from '../paging';
import { defineRoute } from '../router';
import {
  buildStation,
  buildTap,
  createTap,
  kegsStore,
  stationsStore,
  tapsStore,
} from '../state/taproom';
import { createId, getTimestampMinutesAgo, type ReadStore } from '../store';
import { addKeg, setKegLevel } from './taproomKegs';

const findStation = (read: ReadStore, stationId: string) =>
  findById(read(stationsStore), stationId);

function addTaps(read: ReadStore, stationId: string, body: Schemas['TapsCreate']) {
  const firstNumber = body.firstTapNumber ?? 1;
  const newTaps = Array.from({ length: body.tapCount }, (_, index) =>
    createTap(stationId, firstNumber + index),
  );
  const duplicate = newTaps.find((tap) => read(tapsStore).some(({ id }) => id === tap.id));
  if (duplicate) {
    const message = `This station already has tap ${duplicate.number}.`;
    throw new Refusal(422, 'validation_failed', message, { firstTapNumber: message });
  }
  read(tapsStore).push(...newTaps);
  return buildStation(read, findStation(read, stationId));
}

function assignKeg(read: ReadStore, tapId: string, kegId: string | null) {
  for (const keg of read(kegsStore)) {
    if (keg.tapId === tapId) keg.tapId = null;
    if (keg.id === kegId) keg.tapId = tapId;
  }
}

export const stationRoutes = [
  defineRoute('get', '/venues/{venue_id}/stations', ({ path, query, read, requireStaff }) => {
    requireStaff(path.venue_id, 'manager');
    const stations = read(stationsStore).filter(({ retiredAt }) => !retiredAt);
    return createPage(
      stations.map((station) => buildStation(read, station)),
      query,
    );
  }),

  defineRoute('post', '/venues/{venue_id}/stations', ({ path, body, read, requireStaff }) => {
    requireStaff(path.venue_id, 'manager');
    const id = createId('station');
    read(stationsStore).push({
      id,
      venueId: path.venue_id,
      name: body.name,
      lastSeenAt: null,
      online: false,
      retiredAt: null,
    });
    return { ...addTaps(read, id, body), apiKey: createId('station-key') };
  }),

  defineRoute('get', '/venues/{venue_id}/next-tap-number', ({ read }) => ({
    number: Math.max(0, ...read(tapsStore).map(({ number }) => number)) + 1,
  })),

  defineRoute('get', '/stations/{station_id}', ({ path, read }) =>
    buildStation(read, findStation(read, path.station_id)),
  ),

  defineRoute('patch', '/stations/{station_id}', ({ path, body, read }) =>
    buildStation(read, Object.assign(findStation(read, path.station_id), body)),
  ),

  defineRoute('post', '/stations/{station_id}/taps', ({ path, body, read }) =>
    addTaps(read, path.station_id, body),
  ),

  defineRoute('post', '/stations/{station_id}/api-key', ({ path, read }) => ({
    ...buildStation(read, findStation(read, path.station_id)),
    apiKey: createId('station-key'),
  })),

  defineRoute('post', '/stations/{station_id}/retire', ({ path, read }) => {
    const station = findStation(read, path.station_id);
    station.retiredAt = getTimestampMinutesAgo();
    for (const tap of buildStation(read, station).taps) assignKeg(read, tap.id, null);
    return buildStation(read, station);
  }),

  defineRoute('patch', '/taps/{tap_id}', ({ path, body, read }) => {
    const tap = findById(read(tapsStore), path.tap_id);
    if (body.kegId !== undefined) assignKeg(read, tap.id, body.kegId);
    tap.enabled = body.enabled ?? tap.enabled;
    return buildTap(read, tap);
  }),

  defineRoute('post', '/taps/{tap_id}/replace-keg', ({ path, body, read, requireUser }) => {
    const tap = findById(read(tapsStore), path.tap_id);
    if (buildTap(read, tap).kegId !== body.currentKegId)
      throw new Refusal(409, 'invalid_state', "This tap's keg has just been changed.");
    if (body.finishCurrentKeg && body.currentKegId)
      setKegLevel(read, body.currentKegId, requireUser().displayName);
    assignKeg(read, tap.id, body.newKeg ? addKeg(read, body.newKeg).id : (body.kegId ?? null));
    return buildTap(read, tap);
  }),

  defineRoute('post', '/taps/{tap_id}/mark-cleaned', ({ path, read }) => {
    const tap = findById(read(tapsStore), path.tap_id);
    return buildTap(
      read,
      Object.assign(tap, { lastCleanedAt: getTimestampMinutesAgo(), cleaningDue: false }),
    );
  }),
];
