import type { Schemas } from '../../../src/api/types';
import { findById } from '../errors';
import { defineStore, getTimestampMinutesAgo, type ReadStore } from '../store';
import { VENUE_IDS } from './identity';

type ProductRecord = Omit<Schemas['ProductResponse'], 'onTap'>;
export type KegRecord = Omit<Schemas['KegResponse'], 'product' | 'status' | 'low' | 'tap'>;
type TapRecord = Omit<Schemas['TapResponse'], 'kegId' | 'keg'>;
type StationRecord = Omit<Schemas['StationResponse'], 'taps'>;

const venueId = VENUE_IDS.hala;
const MINUTES_PER_DAY = 24 * 60;

export const productsStore = defineStore<ProductRecord[]>(() =>
  (
    [
      ['product-ipa', 'Carpați IPA', 'West Coast IPA', 6.5, 560, 'amber'],
      ['product-stout', 'Cărbune', 'Oatmeal stout', 5.9, 620, 'black'],
      ['product-pils', 'Someș Pils', 'Pilsner', 4.8, 380, 'gold'],
    ] as const
  ).map(([id, name, style, abv, pricePer100mlMinor, color]) => {
    return {
      id,
      venueId,
      name,
      style,
      abv,
      pricePer100mlMinor,
      color,
      alcoholic: true,
      archived: false,
    };
  }),
);

export const stationsStore = defineStore<StationRecord[]>(() => [
  {
    id: 'station-main',
    venueId,
    name: 'Main wall',
    lastSeenAt: getTimestampMinutesAgo(),
    online: true,
    retiredAt: null,
  },
]);

export function createTap(stationId: string, number: number): TapRecord {
  return {
    id: `${stationId}-tap-${number}`,
    stationId,
    number,
    enabled: true,
    lastCleanedAt: null,
    cleaningDue: false,
  };
}

export const tapsStore = defineStore<TapRecord[]>(() => [
  createTap('station-main', 1),
  {
    ...createTap('station-main', 2),
    lastCleanedAt: getTimestampMinutesAgo(16 * MINUTES_PER_DAY),
    cleaningDue: true,
  },
  createTap('station-main', 3),
]);

export const kegsStore = defineStore<KegRecord[]>(() =>
  (
    [
      ['keg-pils', 'product-pils', 50_000, 21_000, 'station-main-tap-1'],
      ['keg-ipa', 'product-ipa', 30_000, 2400, 'station-main-tap-2'],
      ['keg-ipa-stock', 'product-ipa', 30_000, 30_000, null],
    ] as const
  ).map(([id, productId, sizeMl, remainingMl, tapId]) => {
    const createdAt = getTimestampMinutesAgo(3 * MINUTES_PER_DAY);
    return { id, venueId, productId, sizeMl, remainingMl, tapId, createdAt, emptiedAt: null };
  }),
);

export const kegCorrectionsStore = defineStore<
  (Schemas['KegCorrectionResponse'] & { kegId: string })[]
>(() => []);

export const happyHoursStore = defineStore<Schemas['HappyHourResponse'][]>(() => [
  {
    id: 'happy-hour-friday',
    venueId,
    name: 'Friday night',
    discountPercent: 20,
    weekdays: [5],
    startTime: '21:00',
    endTime: '01:00',
    productIds: null,
    activeUntil: getTimestampMinutesAgo(-198),
  },
]);

export function buildProduct(read: ReadStore, product: ProductRecord): Schemas['ProductResponse'] {
  const onTap = read(kegsStore).some(
    (keg) => keg.productId === product.id && keg.tapId && keg.remainingMl > 0,
  );
  return { ...product, onTap };
}

function getKegStatus({ remainingMl, sizeMl, tapId }: KegRecord): Schemas['KegStatus'] {
  if (remainingMl === 0) return 'empty';
  return remainingMl === sizeMl && !tapId ? 'full' : 'in_use';
}

/** The fake has no pours, so whatever left a keg without a correction counts as sold. */
export function buildKeg(read: ReadStore, keg: KegRecord): Schemas['KegDetailResponse'] {
  const product = findById(read(productsStore), keg.productId);
  const tap = read(tapsStore).find(({ id }) => id === keg.tapId);
  const unaccountedMl = read(kegCorrectionsStore)
    .filter(({ kegId }) => kegId === keg.id)
    .reduce((sum, { previousMl, remainingMl }) => sum + previousMl - remainingMl, 0);
  const soldMl = keg.sizeMl - keg.remainingMl - unaccountedMl;
  return {
    ...keg,
    product,
    status: getKegStatus(keg),
    low: keg.remainingMl < keg.sizeMl * 0.15,
    tap: tap ? { ...tap, stationName: findById(read(stationsStore), tap.stationId).name } : null,
    usage: {
      soldMl,
      serviceMl: 0,
      unbilledMl: 0,
      voidedMl: 0,
      unaccountedMl,
      revenueMinor: Math.round((soldMl * product.pricePer100mlMinor) / 100),
      yieldPercent: keg.emptiedAt ? (soldMl * 100) / keg.sizeMl : null,
    },
  };
}

export function buildTap(read: ReadStore, tap: TapRecord): Schemas['TapResponse'] {
  const keg = read(kegsStore).find(({ tapId }) => tapId === tap.id);
  return { ...tap, kegId: keg?.id ?? null, keg: keg ? buildKeg(read, keg) : null };
}

export function buildStation(read: ReadStore, station: StationRecord): Schemas['StationResponse'] {
  const taps = read(tapsStore).filter(({ stationId }) => stationId === station.id);
  return { ...station, taps: taps.map((tap) => buildTap(read, tap)) };
}
