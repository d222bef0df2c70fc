import { useInfiniteQuery } from '@tanstack/react-query';
import Add from 'iconsax-react-nativejs/dist/esm/Add';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { KegIcon } from '../../components/keg/KegIcon';
import { PagedList } from '../../components/list/PagedList';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { EmptyState } from '../../components/states/EmptyState';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useMembership } from '../../hooks/useMembership';
import { createKegsQuery, type KegGroup } from '../../services/kegs';
import { KegListRow } from './KegListRow';

const GROUPS: KegGroup[] = ['on_tap', 'in_stock', 'finished'];

export function KegsScreen() {
  const { t } = useTranslation('kegs');
  const { venue } = useMembership();
  const navigation = useAppNavigation();
  const [group, setGroup] = useState<KegGroup>('on_tap');
  const query = useInfiniteQuery(createKegsQuery(venue.id, group));
  const addButton = { label: t('add'), write: true, onPress: () => navigation.navigate('KegForm') };
  const filters = GROUPS.map((value) => ({ value, label: t(`groups.${value}`) }));

  return (
    <Screen
      title={t('title')}
      subtitle={venue.name}
      right={<IconButton icon={Add} size={24} variant="primary" {...addButton} />}
      scroll={false}
    >
      <PagedList
        query={query}
        header={<SegmentedControl options={filters} value={group} onChange={setGroup} />}
        renderItem={(keg) => <KegListRow keg={keg} group={group} />}
        empty={
          <EmptyState
            illustration={<KegIcon size={44} />}
            title={t(`empty.${group}.title`)}
            message={t(`empty.${group}.message`)}
          >
            {group === 'on_tap' && (
              <Button label={t('chooseFromStock')} onPress={() => setGroup('in_stock')} />
            )}
            {group === 'in_stock' && <Button {...addButton} />}
          </EmptyState>
        }
      />
    </Screen>
  );
}
