import UserAdd from 'iconsax-react-nativejs/dist/esm/UserAdd';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useAppNavigation, useRouteParams } from '../../hooks/useAppNavigation';
import { useMembership } from '../../hooks/useMembership';
import { InvitationList } from './InvitationList';
import { PeopleList } from './PeopleList';

const TABS = ['staff', 'invitations', 'users'] as const;

export function PeopleScreen() {
  const { t } = useTranslation('people');
  const navigation = useAppNavigation();
  const { venue } = useMembership();
  const tab = useRouteParams('People')?.tab ?? 'staff';

  const inviteButton = (
    <Button
      write
      icon={UserAdd}
      label={t('invite.title')}
      onPress={() => navigation.navigate('InvitePerson')}
    />
  );
  const tabs = (
    <SegmentedControl
      options={TABS.map((value) => ({ value, label: t(`tabs.${value}`) }))}
      value={tab}
      onChange={(value) => navigation.setParams({ tab: value })}
    />
  );

  return (
    <Screen title={t('title')} subtitle={venue.name} scroll={false}>
      {tab === 'invitations' ? (
        <InvitationList header={tabs} footer={inviteButton} />
      ) : (
        <PeopleList kind={tab} header={tabs} footer={tab === 'staff' && inviteButton} />
      )}
    </Screen>
  );
}
