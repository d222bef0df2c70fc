import { useTranslation } from 'react-i18next';
import { boolean, object, string } from 'yup';

import { newKegRules } from '../../components/keg/NewKegFields';
import { useForm } from '../../hooks/useForm';
import { useFormat } from '../../hooks/useFormat';
import { i18n } from '../../i18n/i18n';
import type { Keg } from '../../services/kegs';
import { useReplaceKeg, type Tap } from '../../services/stations';

export type KegSource = 'stock' | 'new';
export type ReplaceKegForm = ReturnType<typeof useReplaceKegForm>;

const DEFAULT_SIZE_ML = 50_000;

const schema = object({
  source: string<KegSource>().required(),
  finishCurrentKeg: boolean().required(),
  kegId: string().when('source', {
    is: 'stock',
    then: (rule) => rule.required(() => i18n.t('validation.choiceRequired')),
  }),
  productId: newKegRules.productId.when('source', { is: 'stock', then: () => string().strip() }),
  sizeMl: newKegRules.sizeMl.when('source', { is: 'stock', then: () => string().strip() }),
});

/** Proposes more of the same product: from `stock` if there is any, otherwise as a new keg. */
export function useReplaceKegForm(tap: Tap, stock: Keg[], onSuccess: () => void) {
  const { t } = useTranslation('kegs');
  const format = useFormat();
  const replaceKeg = useReplaceKeg(tap.id);
  const proposedKeg = stock.find((keg) => keg.productId === tap.keg?.productId);
  const isFromStock = tap.keg ? proposedKeg !== undefined : stock.length > 0;
  const source: KegSource = isFromStock ? 'stock' : 'new';

  return useForm({
    initialValues: {
      source,
      finishCurrentKeg: tap.keg?.low ?? false,
      kegId: proposedKeg?.id ?? '',
      productId: tap.keg?.productId ?? '',
      sizeMl: format.numberInput((tap.keg?.sizeMl ?? DEFAULT_SIZE_ML) / 1000),
    },
    schema,
    onSubmit: ({ finishCurrentKeg, kegId, productId, sizeMl, ...values }) =>
      replaceKeg.mutateAsync({
        currentKegId: tap.kegId,
        finishCurrentKeg,
        ...(values.source === 'stock' ? { kegId } : { newKeg: { productId, sizeMl } }),
      }),
    successMessage: t('assign.done', { number: tap.number }),
    onSuccess,
  });
}
