import type { Schemas } from '../../../src/api/types';
import { createDocumentPhoto } from '../documentPhoto';
import { findById, Refusal } from '../errors';
import { createPage } from '../paging';
import { defineRoute } from '../router';
import {
  createVerification,
  findHolderVerification,
  findUserVerification,
  MINUTES_PER_YEAR,
  verificationsStore,
  type FakeVerification,
} from '../state/ageVerifications';
import { cardsStore } from '../state/cards';
import { usersStore, venuesStore } from '../state/identity';
import { getTimestampMinutesAgo, type ReadStore } from '../store';
import { matchesSearch } from '../search';

const MIN_AGE = 18;
const GUEST_VALIDITY_MINUTES = 6 * 60;

function toStaffResponse(read: ReadStore, row: FakeVerification): Schemas['StaffAgeVerification'] {
  const findUser = (userId: string | null) => read(usersStore).find(({ id }) => id === userId);
  return {
    ...row,
    userName: findUser(row.userId)?.displayName ?? null,
    userEmail: findUser(row.userId)?.email ?? null,
    cardLast4: row.cardId && findById(read(cardsStore), row.cardId).numberLast4,
    verifiedByName: findUser(row.verifiedBy)?.displayName ?? null,
    revokedByName: findUser(row.revokedBy)?.displayName ?? null,
  };
}

function requirePending(row: FakeVerification): FakeVerification {
  if (row.status !== 'pending') throw new Refusal(409, 'invalid_state', 'Already decided');
  return row;
}

function approve(row: FakeVerification, staffId: string, approval: Schemas['AgeApproval']) {
  const age = new Date().getFullYear() - approval.birthYear;
  if (age < MIN_AGE) {
    const message = 'This guest is under the minimum age';
    throw new Refusal(409, 'underage', message, { birthYear: message });
  }
  if (age === MIN_AGE && !approval.birthdayConfirmed) {
    const message = 'Confirm that their birthday has passed';
    throw new Refusal(409, 'underage', message, { birthdayConfirmed: message });
  }
  Object.assign(requirePending(row), {
    status: 'verified',
    docType: approval.docType,
    birthYear: approval.birthYear,
    hasDocument: false,
    verifiedBy: staffId,
    verifiedAt: getTimestampMinutesAgo(),
    expiresAt: getTimestampMinutesAgo(row.cardId ? -GUEST_VALIDITY_MINUTES : -MINUTES_PER_YEAR),
  });
}

export const ageVerificationRoutes = [
  defineRoute('get', '/me/age-verifications', ({ query, read, requireUser }) => {
    const user = requireUser();
    const items = read(verificationsStore)
      .filter(({ userId }) => userId === user.id)
      .map((row) => {
        return { ...row, venue: findById(read(venuesStore), row.venueId), venueClosed: false };
      });
    return createPage(items, query);
  }),

  defineRoute('get', '/venues/{venue_id}/age-verifications', (context) => {
    const { path, query, read, requireStaff } = context;
    requireStaff(path.venue_id);
    const items = read(verificationsStore)
      .filter(({ venueId }) => venueId === path.venue_id)
      .filter(({ status }) => (status === 'pending') === (query.status === 'pending'))
      .map((row) => toStaffResponse(read, row))
      .filter((row) => matchesSearch(query.query, row.userName, row.userEmail));
    return createPage(items, query);
  }),

  defineRoute('post', '/venues/{venue_id}/age-verifications', (context) => {
    const { path, body, read, requireUser, requireStaff } = context;
    const venueId = findById(read(venuesStore), path.venue_id).id;
    const card = body?.cardId ? findById(read(cardsStore), body.cardId) : undefined;
    const user = card ? requireStaff(venueId) : requireUser();
    const current = card
      ? findHolderVerification(read, card)
      : findUserVerification(read, venueId, user.id);
    if (current?.status === 'verified') throw new Refusal(409, 'invalid_state', 'Already verified');

    const userId = card ? card.ownerId : user.id;
    const row =
      current?.status === 'pending'
        ? current
        : createVerification({ venueId, userId, cardId: userId ? null : card?.id });
    if (card && body?.approval) approve(row, user.id, body.approval);
    if (row !== current) read(verificationsStore).unshift(row);
    return row;
  }),

  defineRoute('get', '/age-verifications/{verification_id}', ({ path, read, requireStaff }) => {
    const row = findById(read(verificationsStore), path.verification_id);
    requireStaff(row.venueId);
    return toStaffResponse(read, row);
  }),

  defineRoute('post', '/age-verifications/{verification_id}/approve', (context) => {
    const { path, body, read, requireStaff } = context;
    const row = findById(read(verificationsStore), path.verification_id);
    approve(row, requireStaff(row.venueId).id, body);
    return toStaffResponse(read, row);
  }),

  defineRoute('post', '/age-verifications/{verification_id}/revoke', (context) => {
    const { path, body, read, requireStaff } = context;
    const row = findById(read(verificationsStore), path.verification_id);
    Object.assign(row, {
      revokedBy: requireStaff(row.venueId).id,
      status: 'revoked',
      hasDocument: false,
      revokedReason: body.reason,
      revokedAt: getTimestampMinutesAgo(),
    });
    return toStaffResponse(read, row);
  }),

  defineRoute('get', '/age-verifications/{verification_id}/document', (context) => {
    const row = findById(context.read(verificationsStore), context.path.verification_id);
    context.requireStaff(row.venueId);
    if (!row.hasDocument) throw new Refusal(404, 'not_found', 'There is no photo');
    return createDocumentPhoto();
  }),

  defineRoute('put', '/age-verifications/{verification_id}/document', (context) => {
    const user = context.requireUser();
    const ownRows = context.read(verificationsStore).filter(({ userId }) => userId === user.id);
    const row = requirePending(findById(ownRows, context.path.verification_id));
    row.hasDocument = true;
    return row;
  }),
];
