import { useQuery } from '@tanstack/react-query';
import Cards from 'iconsax-react-nativejs/dist/esm/Cards';
import Setting2 from 'iconsax-react-nativejs/dist/esm/Setting2';
import ShieldTick from 'iconsax-react-nativejs/dist/esm/ShieldTick';
import { useTranslation } from 'react-i18next';

import { ActionTile } from '../../components/ActionTile';
import { Screen } from '../../components/Screen';
import { OfflineBanner } from '../../components/states/OfflineBanner';
import { TileGrid } from '../../components/TileGrid';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { profileQuery } from '../../services/account';
import { ModeSection } from './ModeSection';
import { ProfileCard } from './ProfileCard';

export function AccountScreen() {
  const { t } = useTranslation('account');
  const navigation = useAppNavigation();
  // Invitations arrive with the profile.
  const query = useQuery(profileQuery);
  useRefetchOnFocus(query);

  return (
    <Screen title={t('title')} onRefresh={query.refetch}>
      <OfflineBanner query={query} />
      <ProfileCard />
      <TileGrid>
        <ActionTile
          icon={Cards}
          label={t('myCards')}
          onPress={() => navigation.navigate('MyCards')}
        />
        <ActionTile
          icon={ShieldTick}
          label={t('ageChecks')}
          onPress={() => navigation.navigate('AgeChecks')}
        />
        <ActionTile
          icon={Setting2}
          label={t('settings.title')}
          onPress={() => navigation.navigate('Settings')}
        />
      </TileGrid>
      <ModeSection />
    </Screen>
  );
}
