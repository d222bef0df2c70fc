import { queryOptions } from '@tanstack/react-query';

import { createAuthorizedSource, request } from '../api/request';
import type { Schemas } from '../api/types';
import type { DateRange } from '../domain/dateRange';
import type { Language } from '../i18n/i18n';

export type Report = Schemas['ReportSummary'];
export type OperatorTotals = Schemas['OperatorTotals'];
export type PaymentMethodTotals = Schemas['PaymentMethodTotals'];

export const createReportQuery = (venueId: string, { from, to }: DateRange) =>
  queryOptions({
    queryKey: ['reports', venueId, from, to],
    queryFn: ({ signal }) =>
      request('get', '/venues/{venue_id}/reports/summary', {
        path: { venue_id: venueId },
        query: { from, to },
        signal,
      }),
  });

/** `locale` names the regional settings of the spreadsheet that will open the file. */
export const createTransactionsSource = (
  venueId: string,
  { from, to }: DateRange,
  locale: Language,
) =>
  createAuthorizedSource('/venues/{venue_id}/reports/transactions.csv', {
    path: { venue_id: venueId },
    query: { from, to, locale },
  });
