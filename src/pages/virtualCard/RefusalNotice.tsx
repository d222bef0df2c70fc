import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { Notice } from '../../components/Notice';

const EXPLAINED_CODES = [
  'age_verification_required',
  'insufficient_balance',
  'card_not_found',
  'card_blocked',
  'card_in_use',
  'drink_limit_reached',
  'tap_disabled',
  'tap_has_no_keg',
] as const satisfies Schemas['ErrorCode'][];

/** Why a tap refused the code, and what to do about it. */
export function RefusalNotice({ code }: { code: Schemas['ErrorCode'] }) {
  const { t } = useTranslation('virtualCard');
  const key = EXPLAINED_CODES.find((explainedCode) => explainedCode === code) ?? 'other';
  return <Notice tone="danger" message={t(`refusals.${key}`)} />;
}
