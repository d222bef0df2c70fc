import type { Schemas } from '../../../src/api/types';
import { findById } from '../errors';
import { createPage } from '../paging';
import { defineRoute } from '../router';
import { findUserVerification } from '../state/ageVerifications';
import { cardsStore, type FakeCard } from '../state/cards';
import { venueProfilesStore } from '../state/discovery';
import { venuesStore } from '../state/identity';
import {
  happyHoursStore,
  kegsStore,
  productsStore,
  stationsStore,
  tapsStore,
} from '../state/taproom';
import type { ReadStore } from '../store';

const METRES_PER_DEGREE = 111_195;

function toSearchKey(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

function sumBalances(cards: FakeCard[]): number {
  return cards.reduce((sum, card) => sum + card.balanceMinor, 0);
}

function listEnabledTaps(read: ReadStore, venueId: string) {
  const stations = read(stationsStore).filter((station) => station.venueId === venueId);
  return read(tapsStore).filter(
    (tap) => tap.enabled && stations.some(({ id }) => id === tap.stationId),
  );
}

function buildVenue(
  read: ReadStore,
  venueId: string,
  { lat, lng }: { lat?: number | null; lng?: number | null },
) {
  const profile = findById(read(venueProfilesStore), venueId);
  const tapCount = listEnabledTaps(read, venueId).length;
  const lngScale = Math.cos((profile.lat * Math.PI) / 180);
  const distanceMetres =
    lat && lng
      ? Math.round(
          Math.hypot(profile.lat - lat, (profile.lng - lng) * lngScale) * METRES_PER_DEGREE,
        )
      : null;
  return {
    ...findById(read(venuesStore), venueId),
    ...profile,
    tapCount,
    hasTaps: tapCount > 0,
    distanceMetres,
  };
}

function listMenu(read: ReadStore, venueId: string): Schemas['MenuItem'][] {
  if (!findById(read(venueProfilesStore), venueId).hasDigitalMenu) return [];
  const taps = listEnabledTaps(read, venueId);
  return read(productsStore).flatMap((product) => {
    const kegs = read(kegsStore).filter(
      (keg) => keg.productId === product.id && keg.remainingMl > 0,
    );
    const tapNumbers = taps
      .filter(({ id }) => kegs.some(({ tapId }) => tapId === id))
      .map(({ number }) => number);
    const { activeUntil: endsAt, discountPercent = 0 } =
      read(happyHoursStore).find(
        ({ activeUntil, productIds }) => activeUntil && (productIds?.includes(product.id) ?? true),
      ) ?? {};
    const pricePer100mlMinor = Math.round(
      (product.pricePer100mlMinor * (100 - discountPercent)) / 100,
    );
    const happyHour = endsAt ? { pricePer100mlMinor, discountPercent, endsAt } : null;
    return tapNumbers.length > 0 ? [{ ...product, tapNumbers, happyHour }] : [];
  });
}

export const discoveryRoutes = [
  defineRoute('get', '/venues', ({ query, read, requireUser }) => {
    requireUser();
    const venues = read(venueProfilesStore)
      .map(({ id }) => ({
        ...buildVenue(read, id, query),
        hasHappyHourNow: listMenu(read, id).some(({ happyHour }) => happyHour),
      }))
      .filter((venue) => toSearchKey(venue.city).includes(toSearchKey(query.city ?? '')))
      .filter((venue) => venue.hasTaps === (query.hasTaps ?? venue.hasTaps))
      .filter((venue) => venue.hasDigitalMenu === (query.hasDigitalMenu ?? venue.hasDigitalMenu))
      .sort(
        (a, b) => (a.distanceMetres ?? 0) - (b.distanceMetres ?? 0) || a.city.localeCompare(b.city),
      );
    return createPage(venues, query);
  }),

  defineRoute('get', '/venues/{venue_id}', ({ path, query, read, requireUser }) => {
    const user = requireUser();
    const cards = read(cardsStore).filter(
      (card) => card.ownerId === user.id && card.venueId === path.venue_id,
    );
    return {
      ...buildVenue(read, path.venue_id, query),
      cardCount: cards.length,
      balanceMinor: sumBalances(cards),
      blockedBalanceMinor: sumBalances(cards.filter(({ status }) => status === 'blocked')),
      ageVerification: findUserVerification(read, path.venue_id, user.id),
      drinkAllowance: cards[0]?.drinkAllowance ?? null,
    };
  }),

  defineRoute('get', '/venues/{venue_id}/menu', ({ path, query, read, requireUser }) => {
    requireUser();
    return createPage(listMenu(read, path.venue_id), query);
  }),
];
