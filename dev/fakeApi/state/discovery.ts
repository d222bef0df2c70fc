import type { Schemas } from '../../../src/api/types';
import { defineStore } from '../store';
import { VENUE_IDS } from './identity';

type VenueProfile = Pick<
  Schemas['VenueDetail'],
  'id' | 'lat' | 'lng' | 'hasDigitalMenu' | 'ageCheckRequired' | 'minAge' | 'drinkLimit'
>;

const RULES = { ageCheckRequired: true, minAge: 18, drinkLimit: null };

/** Only Hala 9 has a digital menu. */
export const venueProfilesStore = defineStore<VenueProfile[]>(() => [
  { id: VENUE_IDS.hala, lat: 46.7805, lng: 23.5975, hasDigitalMenu: true, ...RULES },
  { id: VENUE_IDS.curtea, lat: 45.6427, lng: 25.5887, hasDigitalMenu: false, ...RULES },
  { id: VENUE_IDS.depoul, lat: 44.4268, lng: 26.1025, hasDigitalMenu: false, ...RULES },
]);
