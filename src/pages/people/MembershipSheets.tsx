import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useMembership } from '../../hooks/useMembership';
import { useChangeRole, useDeleteMembership, type Role } from '../../services/people';

interface MembershipSheetProps {
  membershipId: string;
  name: string;
  visible: boolean;
  onClose: () => void;
}

export function ChangeRoleSheet({
  membershipId,
  name,
  newRole,
  ...sheet
}: MembershipSheetProps & { newRole: Role }) {
  const { t } = useTranslation('people');
  const roleChange = useChangeRole(membershipId);
  return (
    <ConfirmSheet
      {...sheet}
      title={t(`changeRole.${newRole}.title`, { name })}
      message={t(`changeRole.${newRole}.message`)}
      confirmLabel={t(`changeRole.${newRole}.action`)}
      successMessage={t('changeRole.success')}
      onConfirm={() => roleChange.mutateAsync(newRole)}
    />
  );
}

export function RemoveMemberSheet({ membershipId, name, ...sheet }: MembershipSheetProps) {
  const { t } = useTranslation('people');
  const { id: ownMembershipId, venue } = useMembership();
  const deletion = useDeleteMembership(membershipId);
  const action = membershipId === ownMembershipId ? 'leave' : 'remove';
  const values = { name, venue: venue.name };
  return (
    <ConfirmSheet
      {...sheet}
      destructive
      title={t(`${action}.title`, values)}
      message={t(`${action}.message`, values)}
      confirmLabel={t(`${action}.confirm`)}
      successMessage={t(`${action}.success`, values)}
      onConfirm={() => deletion.mutateAsync()}
    />
  );
}
