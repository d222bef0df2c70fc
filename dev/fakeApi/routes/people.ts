import { findById, Refusal } from '../errors';
import { createPage } from '../paging';
import { defineRoute } from '../router';
import { matchesSearch } from '../search';
import { findUserVerification } from '../state/ageVerifications';
import { cardsStore } from '../state/cards';
import { invitationsStore, membershipsStore, usersStore } from '../state/identity';
import { createId, getTimestampMinutesAgo, type ReadStore } from '../store';

type FakeInvitation = ReturnType<typeof invitationsStore>[number];
type FakeMembership = ReturnType<typeof membershipsStore>[number];

const VALIDITY_MINUTES = 7 * 24 * 60;

function removeItem<Item>(items: Item[], item: Item): void {
  items.splice(items.indexOf(item), 1);
}

function toInvitationResponse(invitation: FakeInvitation) {
  const expired = Date.parse(invitation.expiresAt) <= Date.now();
  return { ...invitation, expired, createdAt: getTimestampMinutesAgo() };
}

function takeOwnInvitation(read: ReadStore, email: string, invitationId: string) {
  const ownInvitations = read(invitationsStore).filter((row) => row.email === email);
  const invitation = findById(ownInvitations, invitationId);
  removeItem(read(invitationsStore), invitation);
  return invitation;
}

function requireOtherManager(read: ReadStore, membership: FakeMembership): void {
  const hasOtherManager = read(membershipsStore).some(
    (row) => row !== membership && row.venueId === membership.venueId && row.role === 'manager',
  );
  if (!hasOtherManager) {
    throw new Refusal(409, 'last_manager', 'Make someone else a manager first.');
  }
}

function listPeople(read: ReadStore, venueId: string) {
  return read(usersStore).map(({ id: userId, displayName, email }) => {
    const membership = read(membershipsStore).find(
      (row) => row.userId === userId && row.venueId === venueId,
    );
    return {
      userId,
      displayName,
      email,
      membershipId: membership?.id ?? null,
      role: membership?.role ?? null,
      cards: read(cardsStore).filter((card) => card.ownerId === userId && card.venueId === venueId),
      ageVerification: findUserVerification(read, venueId, userId),
    };
  });
}

export const peopleRoutes = [
  defineRoute('get', '/venues/{venue_id}/people', ({ path, query, read, requireStaff }) => {
    requireStaff(path.venue_id, 'manager');
    const people = listPeople(read, path.venue_id)
      .filter((row) => (query.kind === 'users' ? row.cards[0] || row.ageVerification : row.role))
      .filter((row) => matchesSearch(query.query, row.displayName, row.email));
    return createPage(people, query);
  }),

  defineRoute('get', '/venues/{venue_id}/invitations', ({ path, query, read, requireStaff }) => {
    requireStaff(path.venue_id, 'manager');
    const invitations = read(invitationsStore).filter(({ venueId }) => venueId === path.venue_id);
    return createPage(invitations.map(toInvitationResponse), query);
  }),

  defineRoute('post', '/venues/{venue_id}/invitations', ({ path, body, read, requireStaff }) => {
    requireStaff(path.venue_id, 'manager');
    if (listPeople(read, path.venue_id).some(({ email, role }) => role && email === body.email)) {
      const message = 'This person is already on the team.';
      throw new Refusal(422, 'validation_failed', message, { email: message });
    }
    const expiresAt = getTimestampMinutesAgo(-VALIDITY_MINUTES);
    const invitation = { ...body, id: createId('invitation'), venueId: path.venue_id, expiresAt };
    read(invitationsStore).unshift(invitation);
    return toInvitationResponse(invitation);
  }),

  defineRoute('post', '/invitations/{invitation_id}/resend', ({ path, read, requireStaff }) => {
    const invitation = findById(read(invitationsStore), path.invitation_id);
    requireStaff(invitation.venueId, 'manager');
    invitation.expiresAt = getTimestampMinutesAgo(-VALIDITY_MINUTES);
    return toInvitationResponse(invitation);
  }),

  defineRoute('delete', '/invitations/{invitation_id}', ({ path, read, requireStaff }) => {
    const invitation = findById(read(invitationsStore), path.invitation_id);
    requireStaff(invitation.venueId, 'manager');
    removeItem(read(invitationsStore), invitation);
  }),

  defineRoute('post', '/invitations/{invitation_id}/accept', ({ path, read, requireUser }) => {
    const user = requireUser();
    const { venueId, role } = takeOwnInvitation(read, user.email, path.invitation_id);
    const membership = { id: createId('membership'), userId: user.id, venueId, role };
    read(membershipsStore).push(membership);
    return { ...membership, createdAt: getTimestampMinutesAgo() };
  }),

  defineRoute('post', '/invitations/{invitation_id}/decline', ({ path, read, requireUser }) => {
    takeOwnInvitation(read, requireUser().email, path.invitation_id);
  }),

  defineRoute('patch', '/memberships/{membership_id}', ({ path, body, read, requireStaff }) => {
    const membership = findById(read(membershipsStore), path.membership_id);
    requireStaff(membership.venueId, 'manager');
    if (body.role === 'operator') requireOtherManager(read, membership);
    membership.role = body.role;
    return { ...membership, createdAt: getTimestampMinutesAgo() };
  }),

  defineRoute('delete', '/memberships/{membership_id}', (context) => {
    const { path, read, requireUser, requireStaff } = context;
    const membership = findById(read(membershipsStore), path.membership_id);
    if (membership.userId !== requireUser().id) requireStaff(membership.venueId, 'manager');
    if (membership.role === 'manager') requireOtherManager(read, membership);
    removeItem(read(membershipsStore), membership);
  }),
];
