import { useInfiniteQuery } from '@tanstack/react-query';
import Add from 'iconsax-react-nativejs/dist/esm/Add';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { GlassIcon } from '../../components/GlassIcon';
import { IconButton } from '../../components/IconButton';
import { PagedList } from '../../components/list/PagedList';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { EmptyState } from '../../components/states/EmptyState';
import { NoResults } from '../../components/states/NoResults';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useMembership } from '../../hooks/useMembership';
import { createProductsQuery } from '../../services/products';
import { ProductRow } from './ProductRow';

export function ProductsScreen() {
  const { t } = useTranslation('products');
  const { venue } = useMembership();
  const navigation = useAppNavigation();
  const [archived, setArchived] = useState(false);
  const query = useInfiniteQuery(createProductsQuery(venue.id, archived));
  const addButton = {
    label: t('add'),
    write: true,
    onPress: () => navigation.navigate('ProductForm'),
  };
  const filters = [
    { value: false, label: t('active') },
    { value: true, label: t('archived') },
  ];

  return (
    <Screen
      title={t('title')}
      subtitle={t('subtitle')}
      right={<IconButton icon={Add} size={24} variant="primary" {...addButton} />}
      scroll={false}
    >
      <PagedList
        query={query}
        header={<SegmentedControl options={filters} value={archived} onChange={setArchived} />}
        renderItem={(product) => <ProductRow product={product} />}
        empty={
          archived ? (
            <NoResults filters={[t('archived')]} onClear={() => setArchived(false)} />
          ) : (
            <EmptyState
              illustration={<GlassIcon size={44} fillLevel={0.1} />}
              title={t('empty.title')}
              message={t('empty.message')}
            >
              <Button {...addButton} />
            </EmptyState>
          )
        }
      />
    </Screen>
  );
}
