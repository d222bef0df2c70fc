import { useTranslation } from 'react-i18next';
import { string } from 'yup';

import type { Schemas } from '../../api/types';
import { createLitresRule } from '../../domain/fieldRules';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { Form } from '../../hooks/useForm';
import { useFormat } from '../../hooks/useFormat';
import { i18n } from '../../i18n/i18n';
import { Button } from '../Button';
import { ChoiceGroup } from '../ChoiceGroup';
import { FormNumberField, FormSelectField } from '../form/fields';
import { GlassIcon, GlassSquare } from '../GlassIcon';
import { EmptyState } from '../states/EmptyState';

/** `sizeMl` holds litres as typed, and its rule converts them. */
type NewKegValues = { productId: string; sizeMl: string };

const PRESET_LITRES = [20, 30, 50];

export const newKegRules = {
  productId: string().required(() => i18n.t('validation.choiceRequired')),
  sizeMl: createLitresRule({ min: 1000, max: 60_000 }),
};

interface NewKegFieldsProps<Values extends NewKegValues> {
  form: Form<Values>;
  products: Schemas['ProductResponse'][];
}

export function NewKegFields<Values extends NewKegValues>({
  form,
  products,
}: NewKegFieldsProps<Values>) {
  const { t } = useTranslation('kegs');
  const format = useFormat();

  return (
    <>
      <FormSelectField
        form={form}
        name="productId"
        label={t('form.product')}
        options={products.map((product) => ({
          value: product.id,
          label: product.name,
          description: product.style,
          leading: <GlassSquare color={product.color} />,
        }))}
      />
      <FormNumberField
        form={form}
        name="sizeMl"
        kind="decimal"
        label={t('form.litres')}
        suffix="L"
        selectTextOnFocus
      />
      <ChoiceGroup
        accessibilityLabel={t('form.size')}
        options={PRESET_LITRES.map((litres) => ({
          value: String(litres),
          label: format.litres(litres * 1000),
        }))}
        value={form.values.sizeMl}
        onChange={(litres) => void form.setFieldValue('sizeMl', litres)}
      />
    </>
  );
}

/** Replaces `NewKegFields` at a venue without products. */
export function NoProductsState({ onLeave }: { onLeave?: () => void }) {
  const { t } = useTranslation(['kegs', 'products']);
  const navigation = useAppNavigation();

  function openProductForm() {
    onLeave?.();
    navigation.navigate('ProductForm');
  }

  return (
    <EmptyState
      illustration={<GlassIcon size={44} fillLevel={0.1} />}
      title={t('form.noProducts')}
      message={t('form.noProductsMessage')}
    >
      <Button label={t('products:add')} write onPress={openProductForm} />
    </EmptyState>
  );
}
