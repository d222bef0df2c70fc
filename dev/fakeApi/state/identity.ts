import type { Membership, Profile, TokenPair } from '../../../src/api/types';
import testLogins from '../../testLogins.json';
import { findById, Refusal } from '../errors';
import { defineStore, type ReadStore } from '../store';

export type FakeUser = Omit<Profile, 'memberships' | 'invitations'>;
type Role = Membership['role'];

export const USER_IDS = {
  /** Has no cards and no history. */
  newCustomer: 'user-new-customer',
  customer: 'user-customer',
  operator: 'user-operator',
  manager: 'user-manager',
};

export const VENUE_IDS = { hala: 'venue-hala', curtea: 'venue-curtea', depoul: 'venue-depoul' };

export function createUser(id: string, email: string, displayName: string): FakeUser {
  return {
    id,
    email,
    displayName,
    locale: 'en',
    createdAt: '2026-11-02T17:00:00Z',
    namePromptPending: displayName === '',
  };
}

function createVenue(id: string, name: string, city: string): Membership['venue'] {
  return { id, name, city, currency: 'RON', timezone: 'Europe/Bucharest', businessDayStartHour: 5 };
}

export const usersStore = defineStore(() =>
  [
    { id: USER_IDS.newCustomer, ...testLogins.newCustomer },
    { id: USER_IDS.customer, ...testLogins.regular },
    { id: USER_IDS.operator, ...testLogins.operator },
    { id: USER_IDS.manager, ...testLogins.manager },
  ].map(({ id, email, displayName }) => createUser(id, email, displayName)),
);

export const venuesStore = defineStore(() => [
  createVenue(VENUE_IDS.hala, 'Hala 9', 'Cluj-Napoca'),
  createVenue(VENUE_IDS.curtea, 'Curtea Berii', 'Brașov'),
  createVenue(VENUE_IDS.depoul, 'Depoul', 'București'),
]);

export const membershipsStore = defineStore<
  { id: string; userId: string; venueId: string; role: Role }[]
>(() => [
  {
    id: 'membership-operator',
    userId: USER_IDS.operator,
    venueId: VENUE_IDS.hala,
    role: 'operator',
  },
  { id: 'membership-manager', userId: USER_IDS.manager, venueId: VENUE_IDS.hala, role: 'manager' },
]);

export const invitationsStore = defineStore<
  { id: string; email: string; venueId: string; role: Role; expiresAt: string }[]
>(() => []);

/** Incrementing `generation` expires every access token issued so far. */
export const tokensStore = defineStore(() => ({ generation: 0 }));

export function issueTokens(read: ReadStore, userId: string): TokenPair {
  return {
    accessToken: `access:${userId}:${read(tokensStore).generation}`,
    refreshToken: `refresh:${userId}`,
  };
}

/** The user whose current `kind` of token is `token`. Answers 401 for any other token. */
export function requireTokenOwner(read: ReadStore, kind: keyof TokenPair, token: string): FakeUser {
  const user = read(usersStore).find(({ id }) => issueTokens(read, id)[kind] === token);
  if (!user) throw new Refusal(401, 'unauthenticated', 'Sign in again');
  return user;
}

export function createProfile(read: ReadStore, user: FakeUser): Profile {
  const venues = read(venuesStore);
  return {
    ...user,
    memberships: read(membershipsStore)
      .filter(({ userId }) => userId === user.id)
      .map(({ id, role, venueId }) => ({ id, role, venue: findById(venues, venueId) })),
    invitations: read(invitationsStore)
      .filter(({ email }) => email === user.email)
      .map(({ id, role, venueId, expiresAt }) => {
        return { id, role, venueId, expiresAt, venueName: findById(venues, venueId).name };
      }),
  };
}
