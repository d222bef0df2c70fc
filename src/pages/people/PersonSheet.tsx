import UserAdd from 'iconsax-react-nativejs/dist/esm/UserAdd';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ListRow } from '../../components/list/ListRow';
import { RowGroup } from '../../components/list/RowGroup';
import { Sheet } from '../../components/sheets/Sheet';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useMembership } from '../../hooks/useMembership';
import { useNamedSheets } from '../../hooks/useNamedSheets';
import type { Person } from '../../services/people';
import { ChangeRoleSheet, RemoveMemberSheet } from './MembershipSheets';
import { PersonRecords } from './PersonRecords';
import { getOtherRole, ROLE_ICONS } from './roles';

type Confirmation = 'changeRole' | 'remove';

interface PersonSheetProps {
  person: Person;
  visible: boolean;
  onClose: () => void;
}

export function PersonSheet({ person, visible, onClose }: PersonSheetProps) {
  const { t } = useTranslation(['people', 'common']);
  const navigation = useAppNavigation();
  const { id: ownMembershipId, venue } = useMembership();
  const { openSheet, getSheetProps } = useNamedSheets<Confirmation>();
  const { displayName, email, membershipId, role } = person;
  const name = displayName || email;
  const isSelf = membershipId === ownMembershipId;

  function openConfirmation(confirmation: Confirmation) {
    onClose();
    openSheet(confirmation);
  }

  function openInvitationForm() {
    onClose();
    navigation.navigate('InvitePerson', { email });
  }

  const actions = role ? (
    <>
      <Button
        write
        variant="secondary"
        label={t(`changeRole.${getOtherRole(role)}.action`)}
        onPress={() => openConfirmation('changeRole')}
      />
      <Button
        write
        variant="dangerSoft"
        label={t(isSelf ? 'leave.action' : 'remove.action', { venue: venue.name })}
        onPress={() => openConfirmation('remove')}
      />
    </>
  ) : (
    <Button
      write
      variant="secondary"
      icon={UserAdd}
      label={t('invite.fromUser')}
      onPress={openInvitationForm}
    />
  );

  return (
    <>
      <Sheet
        visible={visible}
        onClose={onClose}
        title={name}
        subtitle={displayName && email}
        footer={actions}
      >
        <RowGroup onSurface>
          {role && (
            <ListRow
              icon={ROLE_ICONS[role]}
              title={t(`common:roles.${role}`)}
              subtitle={t(`roleDescriptions.${role}`)}
            />
          )}
          <PersonRecords person={person} onNavigate={onClose} />
        </RowGroup>
      </Sheet>
      {membershipId && role && (
        <>
          <ChangeRoleSheet
            membershipId={membershipId}
            name={name}
            newRole={getOtherRole(role)}
            {...getSheetProps('changeRole')}
          />
          <RemoveMemberSheet membershipId={membershipId} name={name} {...getSheetProps('remove')} />
        </>
      )}
    </>
  );
}
