import { toBusinessDate } from '../../../src/domain/dates';
import { findById } from '../errors';
import { createPage } from '../paging';
import { defineRoute } from '../router';
import { buildDashboard } from '../state/dashboard';
import { venuesStore } from '../state/identity';
import { buildReport } from '../state/reports';
import {
  auditEntriesStore,
  createAuditEntry,
  TIMEZONES,
  venueSettingsStore,
} from '../state/venueSettings';

export const dashboardRoutes = [
  defineRoute('get', '/venues/{venue_id}/dashboard', ({ path, read, requireStaff }) => {
    requireStaff(path.venue_id);
    return buildDashboard(read, findById(read(venuesStore), path.venue_id));
  }),

  defineRoute(
    'get',
    '/venues/{venue_id}/reports/summary',
    ({ path, query, read, requireStaff }) => {
      requireStaff(path.venue_id, 'manager');
      const venue = findById(read(venuesStore), path.venue_id);
      const from = query.from ?? toBusinessDate(Date.now(), venue);
      return buildReport(read, venue, from, query.to ?? from);
    },
  ),

  defineRoute('get', '/venues/{venue_id}/audit-entries', ({ path, query, read, requireStaff }) => {
    requireStaff(path.venue_id, 'manager');
    const entries = read(auditEntriesStore).filter(
      ({ category }) => !query.category || category === query.category,
    );
    return createPage(entries, query);
  }),

  defineRoute('get', '/venues/{venue_id}/settings', ({ path, read, requireStaff }) => {
    requireStaff(path.venue_id, 'manager');
    return { ...read(venueSettingsStore), ...findById(read(venuesStore), path.venue_id) };
  }),

  defineRoute('patch', '/venues/{venue_id}', ({ path, body, read, requireStaff }) => {
    const manager = requireStaff(path.venue_id, 'manager');
    const venue = findById(read(venuesStore), path.venue_id);
    const settings = read(venueSettingsStore);
    const changes = Object.entries(body).map(([field, newValue]) => {
      const record = field in venue ? venue : settings;
      const oldValue = Reflect.get(record, field);
      Reflect.set(record, field, newValue);
      return { field, oldValue, newValue };
    });
    read(auditEntriesStore).unshift(createAuditEntry({ byName: manager.displayName, changes }));
    return { ...settings, ...venue };
  }),

  defineRoute('get', '/timezones', ({ requireUser }) => {
    requireUser();
    return { items: TIMEZONES };
  }),
];
