import Send2 from 'iconsax-react-nativejs/dist/esm/Send2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../api/ApiError';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/list/ListRow';
import { RowGroup } from '../../components/list/RowGroup';
import { Notice } from '../../components/Notice';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { Sheet } from '../../components/sheets/Sheet';
import { useFeedback } from '../../hooks/useFeedback';
import { useCancelInvitation, useResendInvitation, type Invitation } from '../../services/people';
import { ROLE_ICONS } from './roles';

interface InvitationSheetProps {
  invitation: Invitation;
  visible: boolean;
  onClose: () => void;
}

export function InvitationSheet({ invitation, visible, onClose }: InvitationSheetProps) {
  const { t } = useTranslation(['people', 'common']);
  const { showSuccess } = useFeedback();
  const { id, email, role } = invitation;
  const resending = useResendInvitation(id);
  const cancellation = useCancelInvitation(id);
  const [isConfirmingCancel, setIsConfirmingCancel] = useState(false);

  function resend() {
    resending.mutate(undefined, {
      onSuccess() {
        showSuccess(t('invitation.resent'));
        onClose();
      },
    });
  }

  function openConfirmation() {
    onClose();
    setIsConfirmingCancel(true);
  }

  return (
    <>
      <Sheet
        visible={visible}
        onClose={onClose}
        onHidden={resending.reset}
        title={t('invitation.title')}
        subtitle={email}
        footer={
          <>
            {resending.error && <Notice tone="danger" message={getErrorMessage(resending.error)} />}
            <Button
              write
              icon={Send2}
              label={t('invitation.resend')}
              loading={resending.isPending}
              onPress={resend}
            />
            <Button
              write
              variant="dangerSoft"
              label={t('invitation.cancel')}
              onPress={openConfirmation}
            />
          </>
        }
      >
        <RowGroup onSurface>
          <ListRow
            icon={ROLE_ICONS[role]}
            title={t(`common:roles.${role}`)}
            subtitle={t(`roleDescriptions.${role}`)}
          />
        </RowGroup>
      </Sheet>
      <ConfirmSheet
        destructive
        visible={isConfirmingCancel}
        onClose={() => setIsConfirmingCancel(false)}
        title={t('invitation.cancelTitle')}
        message={t('invitation.cancelMessage', { email })}
        confirmLabel={t('invitation.cancel')}
        cancelLabel={t('invitation.keep')}
        successMessage={t('invitation.cancelled')}
        onConfirm={() => cancellation.mutateAsync()}
      />
    </>
  );
}
