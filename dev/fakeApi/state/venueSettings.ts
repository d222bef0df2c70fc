import type { Schemas } from '../../../src/api/types';
import { createId, defineStore, getTimestampMinutesAgo } from '../store';

type AuditEntry = Schemas['AuditEntryResponse'];

/** Hala 9's settings, apart from those in `venuesStore`. */
export const venueSettingsStore = defineStore<
  Omit<Schemas['VenueSettingsResponse'], keyof Schemas['VenueSummary']>
>(() => ({
  lat: 46.7712,
  lng: 23.6236,
  ageCheckRequired: true,
  minAge: 18,
  hasDigitalMenu: true,
  maxPourMl: 1000,
  drinkLimit: null,
  currencyLocked: true,
}));

export const TIMEZONES: Schemas['TimezoneOption'][] = [
  { name: 'Europe/Bucharest', city: 'Bucharest', country: 'Romania' },
  { name: 'Europe/Chisinau', city: 'Chișinău', country: 'Moldova' },
  { name: 'Europe/London', city: 'London', country: 'United Kingdom' },
];

export function createAuditEntry(values: Partial<AuditEntry>): AuditEntry {
  return {
    id: createId('audit-entry'),
    action: 'venue_changed',
    category: 'settings',
    byName: 'Ioana Marin',
    subjectLabel: null,
    subjectName: null,
    changes: [],
    at: getTimestampMinutesAgo(),
    ...values,
  };
}

/** Newest first. */
export const auditEntriesStore = defineStore(() => [
  createAuditEntry({
    action: 'product_changed',
    category: 'prices',
    subjectLabel: 'Someș Pils',
    changes: [{ field: 'pricePer100mlMinor', oldValue: 350, newValue: 380 }],
    at: getTimestampMinutesAgo(200),
  }),
]);
