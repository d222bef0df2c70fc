import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { useAgeStatus } from '../../components/AgeStatus';
import { Notice } from '../../components/Notice';
import { useMembership } from '../../hooks/useMembership';

export function StatusNotice({
  verification,
}: {
  verification: Schemas['AgeVerificationResponse'];
}) {
  const { t } = useTranslation('ageVerifications');
  const { venue } = useMembership();
  const { icon, tone, summary } = useAgeStatus(verification, venue.timezone);
  const reason = verification.revokedReason;
  const message = reason ? t('statusWithReason', { status: summary, reason }) : summary;
  return <Notice icon={icon} tone={tone} message={message} />;
}
