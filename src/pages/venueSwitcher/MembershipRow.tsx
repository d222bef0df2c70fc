import Logout from 'iconsax-react-nativejs/dist/esm/Logout';
import Shop from 'iconsax-react-nativejs/dist/esm/Shop';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Membership } from '../../api/types';
import { IconButton } from '../../components/IconButton';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useDeleteMembership } from '../../services/people';
import { WorkspaceRow } from './WorkspaceRow';

export function MembershipRow({ membership: { id, role, venue } }: { membership: Membership }) {
  const { t } = useTranslation(['people', 'common']);
  const deletion = useDeleteMembership(id);
  const [isConfirmingLeave, setIsConfirmingLeave] = useState(false);
  const values = { venue: venue.name };

  return (
    <>
      <WorkspaceRow
        venueId={venue.id}
        icon={Shop}
        title={venue.name}
        subtitle={`${t(`common:roles.${role}`)} · ${venue.city}`}
        action={
          <IconButton
            write
            variant="secondary"
            icon={Logout}
            label={t('leave.action', values)}
            onPress={() => setIsConfirmingLeave(true)}
          />
        }
      />
      <ConfirmSheet
        destructive
        visible={isConfirmingLeave}
        onClose={() => setIsConfirmingLeave(false)}
        title={t('leave.title', values)}
        message={t('leave.message')}
        confirmLabel={t('leave.confirm')}
        successMessage={t('leave.success', values)}
        onConfirm={() => deletion.mutateAsync()}
      />
    </>
  );
}
