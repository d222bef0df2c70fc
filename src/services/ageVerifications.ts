import { queryOptions, useMutation } from '@tanstack/react-query';

import { createPagedQuery, persistedQuery } from '../api/queryClient';
import { request } from '../api/request';
import type { Schemas } from '../api/types';
import type { Photo } from '../device/types';
import { encodeBase64 } from '../domain/base64';

export type CustomerAgeVerification = Schemas['CustomerAgeVerification'];
export type StaffAgeVerification = Schemas['StaffAgeVerification'];
export type AgeApproval = Schemas['AgeApproval'];
export type VerificationFilter = Schemas['VerificationFilter'];

interface DocumentUpload {
  verificationId: string;
  photo: Photo;
  /** Receives the sent share, from 0 to 1. */
  onProgress: (progress: number) => void;
}

/** A photo on a bar's mobile network needs longer than the default timeout. */
const DOCUMENT_TIMEOUT_MS = 60_000;

export const ownAgeVerificationsQuery = {
  ...createPagedQuery(['ownAgeVerifications'], (cursor, signal) =>
    request('get', '/me/age-verifications', { query: { cursor }, signal }),
  ),
  ...persistedQuery,
};

export const createAgeVerificationsQuery = (
  venueId: string,
  status: VerificationFilter,
  query: string,
) =>
  createPagedQuery(['ageVerifications', venueId, status, query], (cursor, signal) =>
    request('get', '/venues/{venue_id}/age-verifications', {
      path: { venue_id: venueId },
      query: { status, query, cursor },
      signal,
    }),
  );

export const createAgeVerificationQuery = (verificationId: string) =>
  queryOptions({
    queryKey: ['ageVerification', verificationId],
    queryFn: ({ signal }) =>
      request('get', '/age-verifications/{verification_id}', {
        path: { verification_id: verificationId },
        signal,
      }),
  });

/** The photo as a data URI, which no image loader writes to disk. It is dropped with its screen. */
export const createAgeDocumentQuery = (verificationId: string) =>
  queryOptions({
    queryKey: ['ageDocument', verificationId],
    async queryFn({ signal }) {
      const jpeg = await request('get', '/age-verifications/{verification_id}/document', {
        path: { verification_id: verificationId },
        responseType: 'arraybuffer',
        timeout: DOCUMENT_TIMEOUT_MS,
        signal,
      });
      return `data:image/jpeg;base64,${encodeBase64(new Uint8Array(jpeg as ArrayBuffer))}`;
    },
    gcTime: 0,
    meta: { skipInvalidation: true },
  });

/** Without `cardId` it is the customer's own request. Repeating it returns the pending one. */
export const useCreateAgeVerification = (venueId: string) =>
  useMutation({
    mutationFn: (body: Schemas['AgeVerificationCreate']) =>
      request('post', '/venues/{venue_id}/age-verifications', {
        path: { venue_id: venueId },
        body,
      }),
  });

export const useUploadAgeDocument = () =>
  useMutation({
    mutationFn({ verificationId, photo, onProgress }: DocumentUpload) {
      const body = new FormData();
      photo.appendTo(body, 'file');
      return request('put', '/age-verifications/{verification_id}/document', {
        path: { verification_id: verificationId },
        body,
        timeout: DOCUMENT_TIMEOUT_MS,
        onUploadProgress: ({ progress = 0 }) => onProgress(progress),
      });
    },
  });

export const useApproveAgeVerification = (verificationId: string) =>
  useMutation({
    mutationFn: (body: AgeApproval) =>
      request('post', '/age-verifications/{verification_id}/approve', {
        path: { verification_id: verificationId },
        body,
      }),
  });

export const useRevokeAgeVerification = (verificationId: string) =>
  useMutation({
    mutationFn: (reason: string) =>
      request('post', '/age-verifications/{verification_id}/revoke', {
        path: { verification_id: verificationId },
        body: { reason },
      }),
  });
