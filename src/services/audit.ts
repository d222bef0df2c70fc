import { createPagedQuery } from '../api/queryClient';
import { request } from '../api/request';
import type { Schemas } from '../api/types';

export type AuditEntry = Schemas['AuditEntryResponse'];
export type AuditCategory = Schemas['AuditCategory'];
export type AuditChange = Schemas['AuditChange'];

export const createAuditEntriesQuery = (venueId: string, category: AuditCategory | undefined) =>
  createPagedQuery(['auditEntries', venueId, category], (cursor, signal) =>
    request('get', '/venues/{venue_id}/audit-entries', {
      path: { venue_id: venueId },
      query: { category, cursor },
      signal,
    }),
  );
