import { Refusal } from '../errors';
import { defineRoute } from '../router';
import { pendingDeletionsStore, SIGN_IN_CODE, signInByEmail } from '../state/accounts';
import { createProfile, issueTokens, membershipsStore, requireTokenOwner } from '../state/identity';
import { getTimestampMinutesAgo } from '../store';

const DELETION_GRACE_MINUTES = 14 * 24 * 60;

const EMPTY_EXPORT_SECTIONS = {
  identities: [],
  signIns: [],
  cards: [],
  transactions: [],
  sessions: [],
  pours: [],
  ageVerifications: [],
  drinkLimitExtensions: [],
  auditEntries: [],
  staffTransactions: [],
  staffAgeVerifications: [],
  staffAgeRevocations: [],
  staffAuditEntries: [],
  staffKegCorrections: [],
  staffServiceCards: [],
  staffServicePours: [],
};

export const accountRoutes = [
  defineRoute('get', '/health', () => ({ status: 'ok' as const })),

  defineRoute('post', '/auth/email/request', () => undefined),

  defineRoute('post', '/auth/email/verify', ({ read, body }) => {
    if (body.code !== SIGN_IN_CODE) {
      throw new Refusal(400, 'sign_in_code_invalid', 'That code is wrong or has expired.');
    }
    return signInByEmail(read, body.email);
  }),

  defineRoute('get', '/auth/providers', () => ({ items: [] })),

  defineRoute('post', '/auth/social', ({ read }) => signInByEmail(read, 'mihai.ionescu@gmail.com')),

  defineRoute('post', '/auth/refresh', ({ read, body }) =>
    issueTokens(read, requireTokenOwner(read, 'refreshToken', body.refreshToken).id),
  ),

  defineRoute('post', '/auth/sign-out', ({ requireUser }) => void requireUser()),

  defineRoute('get', '/me', ({ read, requireUser }) => createProfile(read, requireUser())),

  defineRoute('patch', '/me', ({ read, body, requireUser }) => {
    const user = requireUser();
    if (typeof body.displayName === 'string') {
      user.displayName = body.displayName;
      user.namePromptPending = false;
    }
    user.locale = body.locale ?? user.locale;
    return createProfile(read, user);
  }),

  defineRoute('get', '/me/export', ({ read, requireUser }) => ({
    exportedAt: getTimestampMinutesAgo(),
    profile: createProfile(read, requireUser()),
    ...EMPTY_EXPORT_SECTIONS,
  })),

  defineRoute('post', '/me/deletion', ({ read, requireUser }) => {
    const user = requireUser();
    const memberships = read(membershipsStore);
    const remaining = memberships.filter(({ userId }) => userId !== user.id);
    const hasManager = (venueId: string) =>
      remaining.some((row) => row.venueId === venueId && row.role === 'manager');
    if (memberships.some((row) => row.userId === user.id && !hasManager(row.venueId))) {
      throw new Refusal(409, 'last_manager', 'Make someone else a manager first.');
    }
    memberships.splice(0, memberships.length, ...remaining);
    read(pendingDeletionsStore).add(user.id);
    return { cancellableUntil: getTimestampMinutesAgo(-DELETION_GRACE_MINUTES) };
  }),
];
