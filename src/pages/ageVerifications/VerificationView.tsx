import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { hasUsableData, QueryBoundary } from '../../components/states/QueryBoundary';
import {
  createAgeVerificationQuery,
  useApproveAgeVerification,
} from '../../services/ageVerifications';
import { ApprovalForm } from './ApprovalForm';
import { RevokeSheet } from './RevokeSheet';
import { VerificationRecord } from './VerificationRecord';
import { VerificationSkeleton } from './VerificationSkeleton';

/** A whole screen: the form of a pending request, or the record of a decided one. */
export function VerificationView({ verificationId }: { verificationId: string }) {
  const { t } = useTranslation('ageVerifications');
  const query = useQuery(createAgeVerificationQuery(verificationId));
  const approval = useApproveAgeVerification(verificationId);
  const [isRevoking, setIsRevoking] = useState(false);
  const action = query.data?.verifiedAt ? 'revoke' : 'reject';

  const revokeButton = (
    <Button
      write
      variant="dangerSoft"
      size={action === 'reject' ? 'small' : 'regular'}
      label={t(`${action}.action`)}
      onPress={() => setIsRevoking(true)}
    />
  );

  return (
    <>
      {hasUsableData(query) && query.data.status === 'pending' ? (
        <ApprovalForm
          holder={query.data}
          verification={query.data}
          onApprove={approval.mutateAsync}
        >
          {revokeButton}
        </ApprovalForm>
      ) : (
        <Screen title={t('detailTitle')} onRefresh={query.refetch}>
          <QueryBoundary query={query} skeleton={<VerificationSkeleton />}>
            {(verification) => (
              <>
                <VerificationRecord verification={verification} />
                {verification.status === 'verified' && revokeButton}
              </>
            )}
          </QueryBoundary>
        </Screen>
      )}
      <RevokeSheet
        verificationId={verificationId}
        action={action}
        visible={isRevoking}
        onClose={() => setIsRevoking(false)}
      />
    </>
  );
}
