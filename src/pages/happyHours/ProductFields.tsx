import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { getFieldError } from '../../components/form/binding';
import { FormChoiceField } from '../../components/form/fields';
import { QueryBoundary } from '../../components/states/QueryBoundary';
import { SkeletonCard } from '../../components/states/Skeleton';
import { useMembership } from '../../hooks/useMembership';
import { createActiveProductsQuery } from '../../services/products';
import { ChipsField } from './ChipsField';
import type { HappyHourFormState } from './useHappyHourForm';

export function ProductFields({ form }: { form: HappyHourFormState }) {
  const { t } = useTranslation(['happyHours', 'products']);
  const query = useQuery(createActiveProductsQuery(useMembership().venue.id));
  const scopes = [
    { value: true, label: t('allProducts') },
    { value: false, label: t('form.chosenProducts') },
  ];

  return (
    <>
      <FormChoiceField
        form={form}
        name="hasAllProducts"
        label={t('form.products')}
        options={scopes}
      />
      {!form.values.hasAllProducts && (
        <QueryBoundary query={query} banner={false} skeleton={<SkeletonCard height={88} />}>
          {(products) => (
            <ChipsField
              label={t('products:title')}
              hint={products.length === 0 ? t('products:empty.title') : undefined}
              error={getFieldError({ form, name: 'productIds' })}
              options={products.map(({ id, name }) => ({ value: id, label: name }))}
              values={form.values.productIds}
              onChange={(productIds) => void form.setFieldValue('productIds', productIds)}
            />
          )}
        </QueryBoundary>
      )}
    </>
  );
}
