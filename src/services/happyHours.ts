import { queryOptions, useMutation } from '@tanstack/react-query';

import { createPagedQuery } from '../api/queryClient';
import { request } from '../api/request';
import type { Schemas } from '../api/types';

export type HappyHour = Schemas['HappyHourResponse'];

export const createHappyHoursQuery = (venueId: string) =>
  createPagedQuery(['happyHours', venueId], (cursor, signal) =>
    request('get', '/venues/{venue_id}/happy-hours', {
      path: { venue_id: venueId },
      query: { cursor },
      signal,
    }),
  );

export const createHappyHourQuery = (happyHourId: string) =>
  queryOptions({
    queryKey: ['happyHour', happyHourId],
    queryFn: ({ signal }) =>
      request('get', '/happy-hours/{happy_hour_id}', {
        path: { happy_hour_id: happyHourId },
        signal,
      }),
  });

/** Changes the happy hour `happyHourId`, or creates one without it. */
export const useSaveHappyHour = (venueId: string, happyHourId?: string) =>
  useMutation({
    mutationFn: (body: Schemas['HappyHourCreate']) =>
      happyHourId
        ? request('patch', '/happy-hours/{happy_hour_id}', {
            path: { happy_hour_id: happyHourId },
            body,
          })
        : request('post', '/venues/{venue_id}/happy-hours', { path: { venue_id: venueId }, body }),
  });

export const useDeleteHappyHour = () =>
  useMutation({
    mutationFn: (happyHourId: string) =>
      request('delete', '/happy-hours/{happy_hour_id}', { path: { happy_hour_id: happyHourId } }),
  });
