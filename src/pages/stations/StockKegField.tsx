import { useTranslation } from 'react-i18next';

import { FormSelectField } from '../../components/form/fields';
import { KegSquare, useKegLevelText } from '../../components/keg/KegRow';
import { useFormat } from '../../hooks/useFormat';
import type { Keg } from '../../services/kegs';
import type { ReplaceKegForm } from './useReplaceKegForm';

/** The oldest keg of each set of interchangeable ones, with the size of that set. */
function groupIdenticalKegs(stock: Keg[]) {
  const groups = new Map<string, { keg: Keg; count: number }>();
  for (const keg of stock) {
    const key = [keg.productId, keg.sizeMl, keg.remainingMl].join();
    const group = groups.get(key) ?? { keg, count: 0 };
    groups.set(key, { ...group, count: group.count + 1 });
  }
  return [...groups.values()];
}

export function StockKegField({ form, stock }: { form: ReplaceKegForm; stock: Keg[] }) {
  const { t } = useTranslation(['stations', 'kegs']);
  const format = useFormat();
  const getLevelText = useKegLevelText();
  const options = groupIdenticalKegs(stock).map(({ keg, count }) => ({
    value: keg.id,
    label: keg.product.name,
    description: `${keg.status === 'full' ? format.litres(keg.sizeMl) : getLevelText(keg)} · ${t('replace.stockCount', { count })}`,
    leading: <KegSquare keg={keg} />,
  }));

  return (
    <FormSelectField
      form={form}
      name="kegId"
      label={t('kegs:detail.title')}
      hint={options.find(({ value }) => value === form.values.kegId)?.description}
      options={options}
    />
  );
}
