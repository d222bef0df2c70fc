import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/Screen';
import { hasUsableData, QueryFallback } from '../../components/states/QueryBoundary';
import { SkeletonCard } from '../../components/states/Skeleton';
import { useRouteParams } from '../../hooks/useAppNavigation';
import { createProductQuery } from '../../services/products';
import { ProductForm } from './ProductForm';

function ExistingProductForm({ productId }: { productId: string }) {
  const { t } = useTranslation('products');
  const query = useQuery(createProductQuery(productId));
  if (hasUsableData(query)) return <ProductForm product={query.data} />;
  return (
    <Screen title={t('form.editTitle')}>
      <QueryFallback
        query={query}
        skeleton={
          <>
            <SkeletonCard height={200} />
            <SkeletonCard height={420} />
          </>
        }
      />
    </Screen>
  );
}

export function ProductFormScreen() {
  const productId = useRouteParams('ProductForm')?.productId;
  return productId ? <ExistingProductForm productId={productId} /> : <ProductForm />;
}
