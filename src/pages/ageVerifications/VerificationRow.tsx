import Gallery from 'iconsax-react-nativejs/dist/esm/Gallery';
import { useTranslation } from 'react-i18next';

import { AgeStatusBadge } from '../../components/AgeStatus';
import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { ListRow } from '../../components/list/ListRow';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormat } from '../../hooks/useFormat';
import { useMembership } from '../../hooks/useMembership';
import type { StaffAgeVerification } from '../../services/ageVerifications';
import { useHolderLabels } from './useHolderLabels';

export function VerificationRow({ verification }: { verification: StaffAgeVerification }) {
  const { t } = useTranslation('ageVerifications');
  const navigation = useAppNavigation();
  const format = useFormat(useMembership().venue.timezone);
  const { name } = useHolderLabels(verification);
  const { id, status, docType, cardLast4, createdAt, hasDocument } = verification;
  const isPending = status === 'pending';
  const details = [
    isPending ? format.relativeTime(createdAt) : format.time(createdAt),
    cardLast4 ? t('card', { last4: cardLast4 }) : docType && t(`docTypes.${docType}`),
  ];
  const photoBadge = hasDocument && <Badge label={t('hasPhoto')} icon={Gallery} tone="accent" />;

  return (
    <ListRow
      title={name}
      subtitle={details.filter(Boolean).join(' · ')}
      leading={<Avatar name={verification.userName} size={40} />}
      trailing={isPending ? photoBadge : <AgeStatusBadge verification={verification} />}
      chevron={isPending}
      onPress={() => navigation.navigate('AgeVerificationDetail', { verificationId: id })}
    />
  );
}
