import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/Screen';
import { hasUsableData, QueryFallback } from '../../components/states/QueryBoundary';
import { useRouteParams } from '../../hooks/useAppNavigation';
import { useMembership } from '../../hooks/useMembership';
import { useCreateAgeVerification } from '../../services/ageVerifications';
import { createStaffCardQuery } from '../../services/cards';
import { ApprovalForm } from './ApprovalForm';
import { VerificationSkeleton } from './VerificationSkeleton';
import { VerificationView } from './VerificationView';

/** Nothing is stored until the approval succeeds, so leaving the screen leaves no request. */
export function CardAgeCheckScreen() {
  const { t } = useTranslation('ageVerifications');
  const { cardId } = useRouteParams('CardAgeCheck');
  const query = useQuery(createStaffCardQuery(cardId));
  const creation = useCreateAgeVerification(useMembership().venue.id);

  // Once shown, a verification stays on screen, so that its revocation shows as the outcome.
  const [openVerificationId, setOpenVerificationId] = useState<string>();
  const verification = query.data?.ageVerification ?? null;
  const isOpen = verification?.status === 'pending' || verification?.status === 'verified';
  if (isOpen && verification.id !== openVerificationId) setOpenVerificationId(verification.id);

  if (!hasUsableData(query)) {
    return (
      <Screen title={t('detailTitle')}>
        <QueryFallback query={query} skeleton={<VerificationSkeleton />} />
      </Screen>
    );
  }
  if (verification && verification.id === openVerificationId) {
    return <VerificationView verificationId={verification.id} />;
  }

  const { holder, numberLast4 } = query.data;
  return (
    <ApprovalForm
      holder={{
        userName: holder?.displayName ?? null,
        userEmail: holder?.email ?? null,
        cardLast4: numberLast4,
      }}
      verification={verification}
      onApprove={(approval) => creation.mutateAsync({ cardId, approval })}
    />
  );
}
