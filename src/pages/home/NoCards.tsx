import CardAdd from 'iconsax-react-nativejs/dist/esm/CardAdd';
import Discover from 'iconsax-react-nativejs/dist/esm/Discover';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { GlassIcon } from '../../components/GlassIcon';
import { EmptyState } from '../../components/states/EmptyState';
import { useAppNavigation, useOpenTab } from '../../hooks/useAppNavigation';

export function NoCards() {
  const { t } = useTranslation(['home', 'wallet']);
  const navigation = useAppNavigation();
  const openTab = useOpenTab();
  return (
    <EmptyState illustration={<GlassIcon fillLevel={0.1} size={48} />} title={t('wallet:empty')}>
      <Button icon={Discover} label={t('discover')} onPress={() => openTab('Discover')} />
      <Button
        variant="secondary"
        icon={CardAdd}
        label={t('wallet:link.action')}
        onPress={() => navigation.navigate('LinkCard')}
      />
    </EmptyState>
  );
}
