import type { Schemas } from '../../../src/api/types';
import { findById, Refusal, requireFound } from '../errors';
import { defineRoute } from '../router';
import {
  checkIsActive,
  releaseCard,
  requireStaffCard,
  type CardRouteContext,
} from '../state/cardRules';
import { cardsStore, createTransaction, transactionsStore, type FakeCard } from '../state/cards';
import { toStaffCard } from '../state/cardViews';
import { defineStore } from '../store';

type Entry = Omit<Parameters<typeof createTransaction>[0], 'cardId'>;

const usedKeysStore = defineStore(() => new Set<string | undefined>());

function applyOnce(
  context: CardRouteContext & { idempotencyKey?: string },
  operation: (card: FakeCard) => void,
): Schemas['StaffCard'] {
  const card = requireStaffCard(context);
  const usedKeys = context.read(usedKeysStore);
  if (!usedKeys.has(context.idempotencyKey)) operation(card);
  usedKeys.add(context.idempotencyKey);
  return toStaffCard(context.read, card);
}

function postEntry(
  context: CardRouteContext,
  card: FakeCard,
  entry: Entry,
  complimentaryMinor = 0,
) {
  if (entry.amountMinor > 0) checkIsActive(card);
  if (card.balanceMinor - card.reservedMinor + entry.amountMinor < 0) {
    const message = 'Not enough balance';
    throw new Refusal(409, 'insufficient_balance', message, { amountMinor: message });
  }
  card.balanceMinor += entry.amountMinor;
  card.complimentaryMinor += complimentaryMinor;
  const { id: byUserId, displayName: byUserName } = context.requireStaff(card.venueId);
  const transaction = createTransaction({ cardId: card.id, byUserId, byUserName, ...entry });
  context.read(transactionsStore).unshift(transaction);
}

function postTransfer(
  context: CardRouteContext,
  source: FakeCard,
  targetId: string,
  amountMinor: number,
) {
  const target = findById(context.read(cardsStore), targetId);
  const complimentaryMinor = Math.min(amountMinor, source.complimentaryMinor);
  checkIsActive(target);
  for (const [card, counterpart, sign] of [
    [source, target, -1],
    [target, source, 1],
  ] as const) {
    const entry: Entry = {
      type: 'transfer',
      amountMinor: sign * amountMinor,
      counterpartLast4: counterpart.numberLast4,
    };
    postEntry(context, card, entry, sign * complimentaryMinor);
  }
  return target;
}

export const cardBalanceRoutes = [
  defineRoute('post', '/cards/{card_id}/load', ({ body, ...context }) =>
    applyOnce(context, (card) => {
      const complimentaryMinor = body.paymentMethod === 'complimentary' ? body.amountMinor : 0;
      postEntry(context, card, { type: 'load', ...body }, complimentaryMinor);
    }),
  ),

  defineRoute('post', '/cards/{card_id}/adjust', ({ body, ...context }) =>
    applyOnce(context, (card) => {
      const complimentaryMinor = Math.max(body.amountMinor, -card.complimentaryMinor);
      postEntry(context, card, { type: 'adjust', ...body }, complimentaryMinor);
    }),
  ),

  defineRoute('post', '/cards/{card_id}/refund', ({ body, ...context }) =>
    applyOnce(context, (card) =>
      postEntry(context, card, { ...body, type: 'refund', amountMinor: -body.amountMinor }),
    ),
  ),

  defineRoute('post', '/cards/{card_id}/transfer', ({ body, ...context }) =>
    applyOnce(context, (card) => postTransfer(context, card, body.targetCardId, body.amountMinor)),
  ),

  defineRoute('post', '/cards/{card_id}/replace', ({ body, ...context }) =>
    applyOnce(context, (card) => {
      postTransfer(context, card, body.targetCardId, card.balanceMinor).ownerId = card.ownerId;
      releaseCard(context.read, card);
      card.status = 'blocked';
    }),
  ),

  defineRoute('post', '/cards/{card_id}/return', ({ body, ...context }) =>
    applyOnce(context, (card) => {
      if (body.expectedRefundMinor !== card.balanceMinor - card.complimentaryMinor) {
        throw new Refusal(409, 'invalid_state', 'The balance has changed.');
      }
      Object.assign(card, { balanceMinor: 0, complimentaryMinor: 0 });
      releaseCard(context.read, card);
    }),
  ),
  defineRoute('post', '/cards/{card_id}/drink-limit-extensions', ({ body, ...context }) =>
    applyOnce(context, (card) => {
      const allowance = requireFound(card.drinkAllowance);
      allowance.limitDrinkCount += body.drinkCount;
      allowance.extensionDrinkCount += body.drinkCount;
      allowance.leftDrinkCount += body.drinkCount;
    }),
  ),
];
