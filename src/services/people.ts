import { useMutation } from '@tanstack/react-query';

import { createPagedQuery } from '../api/queryClient';
import { request } from '../api/request';
import type { Schemas } from '../api/types';

export type Person = Schemas['PersonResponse'];
export type PeopleKind = Schemas['PeopleKind'];
export type Invitation = Schemas['InvitationResponse'];
export type Role = Schemas['Role'];

export const createPeopleQuery = (venueId: string, kind: PeopleKind, query = '') =>
  createPagedQuery(['people', venueId, kind, query], async (cursor, signal) => {
    const page = await request('get', '/venues/{venue_id}/people', {
      path: { venue_id: venueId },
      query: { kind, query, cursor },
      signal,
    });
    return { ...page, items: page.items.map((person) => ({ ...person, id: person.userId })) };
  });

export const createInvitationsQuery = (venueId: string) =>
  createPagedQuery(['invitations', venueId], (cursor, signal) =>
    request('get', '/venues/{venue_id}/invitations', {
      path: { venue_id: venueId },
      query: { cursor },
      signal,
    }),
  );

export const useCreateInvitation = (venueId: string) =>
  useMutation({
    mutationFn: (body: Schemas['InvitationCreate']) =>
      request('post', '/venues/{venue_id}/invitations', { path: { venue_id: venueId }, body }),
  });

export const useResendInvitation = (invitationId: string) =>
  useMutation({
    mutationFn: () =>
      request('post', '/invitations/{invitation_id}/resend', {
        path: { invitation_id: invitationId },
      }),
  });

export const useCancelInvitation = (invitationId: string) =>
  useMutation({
    mutationFn: () =>
      request('delete', '/invitations/{invitation_id}', { path: { invitation_id: invitationId } }),
  });

export const useAcceptInvitation = (invitationId: string) =>
  useMutation({
    mutationFn: () =>
      request('post', '/invitations/{invitation_id}/accept', {
        path: { invitation_id: invitationId },
      }),
  });

export const useDeclineInvitation = (invitationId: string) =>
  useMutation({
    mutationFn: () =>
      request('post', '/invitations/{invitation_id}/decline', {
        path: { invitation_id: invitationId },
      }),
  });

export const useChangeRole = (membershipId: string) =>
  useMutation({
    mutationFn: (role: Role) =>
      request('patch', '/memberships/{membership_id}', {
        path: { membership_id: membershipId },
        body: { role },
      }),
  });

export const useDeleteMembership = (membershipId: string) =>
  useMutation({
    mutationFn: () =>
      request('delete', '/memberships/{membership_id}', { path: { membership_id: membershipId } }),
  });
