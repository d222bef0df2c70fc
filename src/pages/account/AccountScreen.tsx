import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/Screen';
import { OfflineBanner } from '../../components/states/OfflineBanner';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { profileQuery } from '../../services/account';
import { AccountLinks } from './AccountLinks';
import { ModeSection } from './ModeSection';
import { ProfileCard } from './ProfileCard';

export function AccountScreen() {
  const { t } = useTranslation('account');
  // Invitations arrive with the profile.
  const query = useQuery(profileQuery);
  useRefetchOnFocus(query);

  return (
    <Screen title={t('title')} onRefresh={query.refetch}>
      <OfflineBanner query={query} />
      <ProfileCard />
      <ModeSection />
      <AccountLinks />
    </Screen>
  );
}
