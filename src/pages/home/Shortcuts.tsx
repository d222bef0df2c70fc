import Cards from 'iconsax-react-nativejs/dist/esm/Cards';
import Discover from 'iconsax-react-nativejs/dist/esm/Discover';
import ShieldTick from 'iconsax-react-nativejs/dist/esm/ShieldTick';
import { useTranslation } from 'react-i18next';

import { ActionTile } from '../../components/ActionTile';
import { TileGrid } from '../../components/TileGrid';
import { useAppNavigation, useOpenTab } from '../../hooks/useAppNavigation';

export function Shortcuts() {
  const { t } = useTranslation('home');
  const navigation = useAppNavigation();
  const openTab = useOpenTab();
  return (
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
      <ActionTile icon={Discover} label={t('discover')} onPress={() => openTab('Discover')} />
    </TileGrid>
  );
}
