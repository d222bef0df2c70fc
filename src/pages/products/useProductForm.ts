import { useTranslation } from 'react-i18next';
import { boolean, object } from 'yup';

import {
  abvRule,
  createAmountRule,
  createChoiceRule,
  createOptionalTextRule,
  createTextRule,
} from '../../domain/fieldRules';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useForm } from '../../hooks/useForm';
import { useFormat } from '../../hooks/useFormat';
import { useMembership } from '../../hooks/useMembership';
import { useSaveProduct, type Product } from '../../services/products';
import { beerColors, type BeerColor } from '../../theme/colors';

export const PRODUCT_COLORS = Object.keys(beerColors) as BeerColor[];

const schema = object({
  name: createTextRule(60),
  style: createOptionalTextRule(60).default(''),
  abv: abvRule,
  pricePer100mlMinor: createAmountRule(),
  alcoholic: boolean().required(),
  color: createChoiceRule(PRODUCT_COLORS),
});

export type ProductValues = ReturnType<typeof useProductForm>['values'];

export function useProductForm(product?: Product) {
  const { t } = useTranslation(['products', 'common']);
  const { venue } = useMembership();
  const navigation = useAppNavigation();
  const format = useFormat();
  const saveProduct = useSaveProduct(venue.id, product?.id);

  return useForm({
    initialValues: {
      name: product?.name ?? '',
      style: product?.style ?? '',
      abv: product ? format.numberInput(product.abv) : '',
      pricePer100mlMinor: product ? format.amountInput(product.pricePer100mlMinor) : '',
      alcoholic: product?.alcoholic ?? true,
      color: product?.color ?? 'gold',
    },
    schema,
    onSubmit: (values) => saveProduct.mutateAsync(values),
    successMessage: product ? t('common:saved') : t('form.created'),
    onSuccess: () => navigation.goBack(),
  });
}
