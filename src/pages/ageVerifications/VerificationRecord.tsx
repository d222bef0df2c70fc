import { useTranslation } from 'react-i18next';

import { useAgeStatus } from '../../components/AgeStatus';
import { DetailRow } from '../../components/list/DetailRow';
import { RowGroup } from '../../components/list/RowGroup';
import { useFormat } from '../../hooks/useFormat';
import { useMembership } from '../../hooks/useMembership';
import type { StaffAgeVerification } from '../../services/ageVerifications';
import { HolderCard } from './HolderCard';
import { StatusNotice } from './StatusNotice';

/** What was decided about a verification, by whom and when. */
export function VerificationRecord({ verification }: { verification: StaffAgeVerification }) {
  const { t } = useTranslation('ageVerifications');
  const format = useFormat(useMembership().venue.timezone);
  const { isRejected } = useAgeStatus(verification);
  const { status, docType, birthYear, createdAt, verifiedAt, revokedAt, expiresAt } = verification;
  const formatMoment = (moment: string | null) => moment && format.dateTime(moment);

  const details = [
    ['docType', docType && t(`docTypes.${docType}`)],
    ['birthYear', birthYear?.toString()],
    [verifiedAt ? 'verifiedAt' : 'createdAt', formatMoment(verifiedAt ?? createdAt)],
    ['verifiedBy', verification.verifiedByName],
    [status === 'expired' ? 'expiredAt' : 'validUntil', !revokedAt && formatMoment(expiresAt)],
    [isRejected ? 'rejectedAt' : 'revokedAt', formatMoment(revokedAt)],
    [isRejected ? 'rejectedBy' : 'revokedBy', verification.revokedByName],
  ] as const;

  return (
    <>
      <HolderCard holder={verification}>
        <StatusNotice verification={verification} />
      </HolderCard>
      <RowGroup>
        {details.map(([field, value]) =>
          value ? <DetailRow key={field} label={t(`fields.${field}`)} value={value} /> : null,
        )}
      </RowGroup>
    </>
  );
}
