import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { parseISO } from 'date-fns/parseISO';

import type { Schemas } from '../../../src/api/types';
import { toBusinessDate, toCalendarDate } from '../../../src/domain/dates';
import { findById } from '../errors';
import type { ReadStore } from '../store';
import { cardsStore, transactionsStore } from './cards';
import { sessionsStore } from './sessions';

type Venue = Schemas['VenueSummary'];
type Transaction = Schemas['TransactionResponse'];
type Pour = Schemas['VenuePourResponse'];

export function sumBy<Item>(items: Item[], getValue: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

function listDistinct<Item>(items: Item[], getKey: (item: Item) => unknown): Item[] {
  return [...new Map(items.map((item) => [getKey(item), item])).values()];
}

/** The sold pours and the staff's ledger rows of the business days `from` to `to`. */
export function listRecords(read: ReadStore, venue: Venue, from: string, to: string) {
  function isInPeriod({ cardId, at }: Transaction | Pour) {
    const date = toBusinessDate(at, venue);
    return findById(read(cardsStore), cardId).venueId === venue.id && from <= date && date <= to;
  }
  return {
    pours: read(sessionsStore).pours.filter(
      (pour) => isInPeriod(pour) && !pour.servicePurpose && !pour.voidedAt,
    ),
    transactions: read(transactionsStore).filter((row) => isInPeriod(row) && !row.pour),
  };
}

export function sumPours(pours: Pour[]) {
  return {
    pourCount: pours.length,
    volumeMl: sumBy(pours, (pour) => pour.volumeMl),
    revenueMinor: sumBy(pours, (pour) => pour.costMinor),
  };
}

function sumTransactions(rows: Transaction[]) {
  const sumType = (type: Transaction['type'], sign = 1) =>
    sumBy(rows, (row) => (row.type === type ? sign * row.amountMinor : 0));
  return {
    loadsMinor: sumType('load'),
    refundsMinor: sumType('refund', -1),
    adjustmentsMinor: sumType('adjust'),
  };
}

function sumTill(rows: Transaction[]) {
  const methods = ['cash', 'bank_card', 'complimentary'] as const;
  return {
    ...sumTransactions(rows),
    byPaymentMethod: methods.map((paymentMethod) => {
      const totals = sumTransactions(rows.filter((row) => row.paymentMethod === paymentMethod));
      return { ...totals, paymentMethod, netMinor: totals.loadsMinor - totals.refundsMinor };
    }),
  };
}

/** The fake keeps no full ledger, so every period closes at the current balances. */
export function buildReport(
  read: ReadStore,
  venue: Venue,
  from: string,
  to: string,
): Schemas['ReportSummary'] {
  const { pours, transactions } = listRecords(read, venue, from, to);
  const totals = { ...sumPours(pours), ...sumTill(transactions) };
  const cards = read(cardsStore).filter((card) => card.venueId === venue.id);
  const closingLiabilityMinor = sumBy(cards, (card) => card.balanceMinor);
  const changeMinor = sumBy(transactions, (row) => row.amountMinor) - totals.revenueMinor;
  const dates = eachDayOfInterval({ start: parseISO(from), end: parseISO(to) });
  return {
    ...totals,
    from,
    to,
    currency: venue.currency,
    openingLiabilityMinor: closingLiabilityMinor - changeMinor,
    closingLiabilityMinor,
    voidsMinor: 0,
    byOperator: listDistinct(transactions, (row) => row.byUserId).map((operator) => ({
      userId: operator.byUserId,
      name: operator.byUserName,
      ...sumTill(transactions.filter((row) => row.byUserId === operator.byUserId)),
    })),
    byProduct: listDistinct(pours, (pour) => pour.product.id).map(({ product }) => ({
      product,
      ...sumPours(pours.filter((pour) => pour.product.id === product.id)),
    })),
    byDay: dates.map((date) => {
      const businessDate = toCalendarDate(date);
      const dayPours = pours.filter((pour) => toBusinessDate(pour.at, venue) === businessDate);
      return { businessDate, ...sumPours(dayPours) };
    }),
  };
}
