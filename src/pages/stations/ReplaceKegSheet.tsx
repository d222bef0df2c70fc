import { useTranslation } from 'react-i18next';

import { FormChoiceField, FormSwitchField } from '../../components/form/fields';
import { FormSheet } from '../../components/form/FormSheet';
import { NewKegFields, NoProductsState } from '../../components/keg/NewKegFields';
import { Sheet } from '../../components/sheets/Sheet';
import { useFormat } from '../../hooks/useFormat';
import type { Keg } from '../../services/kegs';
import type { Product } from '../../services/products';
import type { Tap } from '../../services/stations';
import { StockKegField } from './StockKegField';
import { useReplaceKegForm, type KegSource } from './useReplaceKegForm';

/** The records as they were when the sheet opened, so that a poll never changes the form. */
export interface ReplacementSnapshot {
  tap: Tap;
  stock: Keg[];
  products: Product[];
}

interface ReplaceKegSheetProps extends ReplacementSnapshot {
  visible: boolean;
  onClose: () => void;
}

const SOURCES: KegSource[] = ['stock', 'new'];

export function ReplaceKegSheet({ tap, stock, products, ...sheet }: ReplaceKegSheetProps) {
  const { t } = useTranslation('stations');
  const format = useFormat();
  const form = useReplaceKegForm(tap, stock, sheet.onClose);
  const title = t('replace.title', { number: tap.number });

  if (products.length === 0) {
    return (
      <Sheet {...sheet} title={title}>
        <NoProductsState onLeave={sheet.onClose} />
      </Sheet>
    );
  }
  return (
    <FormSheet
      {...sheet}
      title={title}
      form={form}
      submitLabel={t('replace.confirm', { number: tap.number })}
      confirmDiscard={false}
    >
      {stock.length > 0 && (
        <FormChoiceField
          form={form}
          name="source"
          label={t('replace.source')}
          options={SOURCES.map((value) => ({ value, label: t(`replace.${value}`) }))}
        />
      )}
      {form.values.source === 'stock' ? (
        <StockKegField form={form} stock={stock} />
      ) : (
        <NewKegFields form={form} products={products} />
      )}
      {tap.keg && tap.keg.status !== 'empty' && (
        <FormSwitchField
          form={form}
          name="finishCurrentKeg"
          label={t('replace.finish')}
          hint={t('replace.finishHint', {
            name: tap.keg.product.name,
            volume: format.volume(tap.keg.remainingMl),
          })}
        />
      )}
    </FormSheet>
  );
}
