import { queryOptions, useMutation } from '@tanstack/react-query';

import { request } from '../api/request';
import type { Schemas } from '../api/types';
import type { Language } from '../i18n/i18n';

export type VenueSettings = Schemas['VenueSettingsResponse'];
export type VenueUpdate = Schemas['VenueUpdate'];
export type TimezoneOption = Schemas['TimezoneOption'];

export const createVenueSettingsQuery = (venueId: string) =>
  queryOptions({
    queryKey: ['venueSettings', venueId],
    queryFn: ({ signal }) =>
      request('get', '/venues/{venue_id}/settings', { path: { venue_id: venueId }, signal }),
  });

/** The server names cities and countries in the request's language. */
export const createTimezonesQuery = (language: Language) =>
  queryOptions({
    queryKey: ['timezones', language],
    queryFn: ({ signal }) => request('get', '/timezones', { signal }),
    staleTime: Infinity,
    meta: { skipInvalidation: true },
  });

export const useUpdateVenue = (venueId: string) =>
  useMutation({
    mutationFn: (body: VenueUpdate) =>
      request('patch', '/venues/{venue_id}', { path: { venue_id: venueId }, body }),
  });
