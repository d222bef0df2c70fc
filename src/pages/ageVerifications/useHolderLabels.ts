import { useTranslation } from 'react-i18next';

import type { StaffAgeVerification } from '../../services/ageVerifications';

export type Holder = Pick<StaffAgeVerification, 'userName' | 'userEmail' | 'cardLast4'>;

/** Names a customer, one who skipped their name, a walk-in guest or an erased account. */
export function useHolderLabels({ userName, userEmail, cardLast4 }: Holder) {
  const { t } = useTranslation('ageVerifications');
  if (userEmail) return { name: userName || userEmail, detail: userName ? userEmail : undefined };
  if (cardLast4) return { name: t('walkInGuest'), detail: t('card', { last4: cardLast4 }) };
  return { name: t('deletedAccount'), detail: undefined };
}
