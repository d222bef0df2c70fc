import ArrowSwapHorizontal from 'iconsax-react-nativejs/dist/esm/ArrowSwapHorizontal';
import Shop from 'iconsax-react-nativejs/dist/esm/Shop';
import User from 'iconsax-react-nativejs/dist/esm/User';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';
import { ListRow } from '../../components/list/ListRow';
import { RowGroup } from '../../components/list/RowGroup';
import { SectionHeader } from '../../components/SectionHeader';
import { OptionRows } from '../../components/sheets/OptionSheet';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useOptionalMembership } from '../../hooks/useMembership';
import { useProfile } from '../../hooks/useProfile';
import { useAppDispatch, useAppSelector } from '../../redux/store';
import { customerModeSelected, venueSelected } from '../../redux/workspaceSlice';

function VenueSwitcherRow({ invitationCount }: { invitationCount: number }) {
  const { t } = useTranslation('account');
  const navigation = useAppNavigation();
  const isInvited = invitationCount > 0;
  return (
    <ListRow
      icon={ArrowSwapHorizontal}
      title={t('mode.venues')}
      subtitle={t(isInvited ? 'mode.invitationsDescription' : 'mode.venuesDescription')}
      trailing={
        isInvited && (
          <Badge tone="accent" label={t('mode.invitationCount', { count: invitationCount })} />
        )
      }
      onPress={() => navigation.navigate('VenueSwitcher')}
    />
  );
}

/** Empty for a customer who neither works at a venue nor is invited to. */
export function ModeSection() {
  const { t } = useTranslation(['account', 'common']);
  const dispatch = useAppDispatch();
  const { memberships, invitations } = useProfile();
  const isStaffMode = useOptionalMembership() !== undefined;
  const lastVenueId = useAppSelector((state) => state.workspace.venueId);
  const membership = memberships.find(({ venue }) => venue.id === lastVenueId) ?? memberships[0];
  const switcherRow = <VenueSwitcherRow invitationCount={invitations.length} />;

  if (!membership) return invitations.length > 0 && <RowGroup>{switcherRow}</RowGroup>;

  const { venue, role } = membership;
  return (
    <>
      <SectionHeader title={t('mode.title')} />
      <RowGroup>
        <OptionRows
          options={[
            {
              value: 'customer',
              icon: User,
              label: t('mode.customer'),
              description: t('mode.customerDescription'),
            },
            {
              value: 'staff',
              icon: Shop,
              label: t('mode.staff'),
              description: `${venue.name} · ${t(`common:roles.${role}`)}`,
            },
          ]}
          value={isStaffMode ? 'staff' : 'customer'}
          onSelect={(mode) =>
            dispatch(mode === 'staff' ? venueSelected(venue.id) : customerModeSelected())
          }
        />
        {switcherRow}
      </RowGroup>
    </>
  );
}
