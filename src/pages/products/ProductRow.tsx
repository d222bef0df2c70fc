import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';
import { GlassSquare } from '../../components/GlassIcon';
import { ListRow } from '../../components/list/ListRow';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormat } from '../../hooks/useFormat';
import { useMembership } from '../../hooks/useMembership';
import type { Product } from '../../services/products';

export function ProductRow({ product }: { product: Product }) {
  const { t } = useTranslation('products');
  const { venue } = useMembership();
  const navigation = useAppNavigation();
  const format = useFormat();

  return (
    <ListRow
      leading={<GlassSquare color={product.color} />}
      title={product.name}
      subtitle={[product.style, format.abv(product.abv)].filter(Boolean).join(' · ')}
      value={format.money(product.pricePer100mlMinor, venue.currency)}
      trailing={product.onTap && <Badge label={t('onTap')} tone="success" />}
      onPress={() => navigation.navigate('ProductForm', { productId: product.id })}
    />
  );
}
