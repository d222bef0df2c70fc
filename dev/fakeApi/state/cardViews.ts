import type { Schemas } from '../../../src/api/types';
import type { ReadStore } from '../store';
import { findHolderVerification } from './ageVerifications';
import { toCardResponse, type FakeCard } from './cards';
import { membershipsStore, usersStore } from './identity';
import { findOpenSession } from './sessions';

export function isStaffAt(read: ReadStore, venueId: string, userId: string | null): boolean {
  return read(membershipsStore).some((row) => row.venueId === venueId && row.userId === userId);
}

export function toStaffCard(read: ReadStore, card: FakeCard): Schemas['StaffCard'] {
  const { tagUid, servicePurpose, serviceUserId, reservedMinor, drinkAllowance } = card;
  const availableMinor = card.balanceMinor - reservedMinor;
  return {
    ...toCardResponse(read, card),
    tagUid,
    servicePurpose,
    reservedMinor,
    availableMinor,
    drinkAllowance,
    holder: read(usersStore).find(({ id }) => id === (card.ownerId ?? serviceUserId)) ?? null,
    hasHolderLeft: card.kind === 'service' && !isStaffAt(read, card.venueId, serviceUserId),
    refundableMinor: Math.min(card.balanceMinor - card.complimentaryMinor, availableMinor),
    openSession: findOpenSession(read, card.id) ?? null,
    ageCheckRequired: true,
    ageVerification: findHolderVerification(read, card),
  };
}
