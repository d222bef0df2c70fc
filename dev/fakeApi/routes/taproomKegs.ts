import type { Schemas } from '../../../src/api/types';
import { findById } from '../errors';
import { createPage } from '../paging';
import { defineRoute } from '../router';
import {
  buildKeg,
  kegCorrectionsStore,
  kegsStore,
  productsStore,
  type KegRecord,
} from '../state/taproom';
import { createId, getTimestampMinutesAgo, type ReadStore } from '../store';

const GROUP_FILTERS = {
  on_tap: (keg: KegRecord) => keg.tapId !== null,
  in_stock: (keg: KegRecord) => keg.tapId === null && keg.remainingMl > 0,
  finished: (keg: KegRecord) => keg.remainingMl === 0,
};

export function addKeg(read: ReadStore, body: Schemas['KegCreate']): KegRecord {
  const { venueId } = findById(read(productsStore), body.productId);
  const createdAt = getTimestampMinutesAgo();
  const keg = {
    ...body,
    id: createId('keg'),
    venueId,
    remainingMl: body.sizeMl,
    tapId: null,
    createdAt,
    emptiedAt: null,
  };
  read(kegsStore).push(keg);
  return keg;
}

/** Without `correction`, marks the keg empty. */
export function setKegLevel(
  read: ReadStore,
  kegId: string,
  byUserName: string,
  correction?: Schemas['KegCorrectionCreate'],
) {
  const keg = findById(read(kegsStore), kegId);
  const { remainingMl, reason } = correction ?? { remainingMl: 0, reason: null };
  const at = getTimestampMinutesAgo();
  const previousMl = keg.remainingMl;
  read(kegCorrectionsStore).unshift({
    id: createId('correction'),
    kegId,
    previousMl,
    remainingMl,
    reason,
    byUserName,
    at,
  });
  return buildKeg(
    read,
    Object.assign(keg, { remainingMl, emptiedAt: remainingMl === 0 ? at : null }),
  );
}

export const kegRoutes = [
  defineRoute('get', '/venues/{venue_id}/kegs', ({ path, query, read, requireStaff }) => {
    requireStaff(path.venue_id, 'manager');
    const kegs = read(kegsStore).filter((keg) => !query.group || GROUP_FILTERS[query.group](keg));
    return createPage(
      kegs.map((keg) => buildKeg(read, keg)),
      query,
    );
  }),

  defineRoute('post', '/venues/{venue_id}/kegs', ({ path, body, read, requireStaff }) => {
    requireStaff(path.venue_id, 'manager');
    return buildKeg(read, addKeg(read, body));
  }),

  defineRoute('get', '/kegs/{keg_id}', ({ path, read }) =>
    buildKeg(read, findById(read(kegsStore), path.keg_id)),
  ),

  defineRoute('post', '/kegs/{keg_id}/empty', ({ path, read, requireUser }) =>
    setKegLevel(read, path.keg_id, requireUser().displayName),
  ),

  defineRoute('get', '/kegs/{keg_id}/corrections', ({ path, query, read }) =>
    createPage(
      read(kegCorrectionsStore).filter(({ kegId }) => kegId === path.keg_id),
      query,
    ),
  ),

  defineRoute('post', '/kegs/{keg_id}/corrections', ({ path, body, read, requireUser }) =>
    setKegLevel(read, path.keg_id, requireUser().displayName, body),
  ),
];
