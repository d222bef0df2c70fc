import { queryOptions } from '@tanstack/react-query';

import { request } from '../api/request';
import type { Schemas } from '../api/types';

export type Dashboard = Schemas['DashboardResponse'];
export type KegLevel = Schemas['KegLevel'];
export type StationStatus = Schemas['StationStatus'];
export type Activity = Schemas['Activity'];

export const DASHBOARD_POLLING_INTERVAL_MS = 10_000;

export const createDashboardQuery = (venueId: string) =>
  queryOptions({
    queryKey: ['dashboard', venueId],
    queryFn: ({ signal }) =>
      request('get', '/venues/{venue_id}/dashboard', { path: { venue_id: venueId }, signal }),
  });
