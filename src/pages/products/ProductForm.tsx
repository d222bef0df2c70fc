import { useTranslation } from 'react-i18next';

import {
  FormAmountField,
  FormNumberField,
  FormSwitchField,
  FormTextField,
} from '../../components/form/fields';
import { FormScreen } from '../../components/form/FormScreen';
import { Surface } from '../../components/Surface';
import { parseAmount } from '../../domain/money';
import { useFormat } from '../../hooks/useFormat';
import { useMembership } from '../../hooks/useMembership';
import type { Product } from '../../services/products';
import { ArchiveControls, RestoreControls } from './ArchiveControls';
import { ColorField } from './ColorField';
import { ProductPreview } from './ProductPreview';
import { useProductForm } from './useProductForm';

const EXAMPLE_GLASS_ML = 400;

export function ProductForm({ product }: { product?: Product }) {
  const { t } = useTranslation(['products', 'common']);
  const { venue } = useMembership();
  const format = useFormat();
  const form = useProductForm(product);
  const priceMinor = parseAmount(form.values.pricePer100mlMinor);
  const priceHint = priceMinor
    ? t('form.priceHint', {
        volume: format.millilitres(EXAMPLE_GLASS_ML),
        price: format.money((priceMinor * EXAMPLE_GLASS_ML) / 100, venue.currency),
      })
    : undefined;

  return (
    <FormScreen
      title={t(product ? 'form.editTitle' : 'form.createTitle')}
      form={form}
      submitLabel={product ? t('common:actions.save') : t('add')}
    >
      {product?.archived && <RestoreControls product={product} />}
      <Surface>
        <ProductPreview values={form.values} />
        <ColorField
          value={form.values.color}
          onChange={(color) => void form.setFieldValue('color', color)}
        />
      </Surface>
      <Surface>
        <FormTextField form={form} name="name" label={t('form.name')} autoCapitalize="words" />
        <FormTextField
          form={form}
          name="style"
          label={t('form.style')}
          placeholder={t('form.stylePlaceholder')}
        />
        <FormAmountField
          form={form}
          name="pricePer100mlMinor"
          label={t('form.price')}
          hint={priceHint}
          currency={venue.currency}
        />
        <FormNumberField form={form} name="abv" kind="decimal" label={t('form.abv')} suffix="%" />
        <FormSwitchField
          form={form}
          name="alcoholic"
          label={t('form.alcoholic')}
          hint={t('form.alcoholicHint')}
        />
      </Surface>
      {product && <ArchiveControls product={product} />}
    </FormScreen>
  );
}
