import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { GlassSquare } from '../../components/GlassIcon';
import { ListRow } from '../../components/list/ListRow';
import { RowGroup } from '../../components/list/RowGroup';
import { ProgressBar } from '../../components/ProgressBar';
import { SectionHeader } from '../../components/SectionHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useFormat } from '../../hooks/useFormat';
import type { Report } from '../../services/reports';
import { SalesChart } from './SalesChart';

const METRICS = ['revenueMinor', 'volumeMl'] as const;
const PRODUCT_PAGE_SIZE = 12;

export function SalesBreakdown({ report }: { report: Report }) {
  const { t } = useTranslation(['reports', 'common']);
  const format = useFormat();
  const [metric, setMetric] = useState<(typeof METRICS)[number]>('revenueMinor');
  const [productCount, setProductCount] = useState(PRODUCT_PAGE_SIZE);
  if (report.byProduct.length === 0) return null;

  const formatters = { revenueMinor: format.amount, volumeMl: format.volume };
  const otherMetric = metric === 'volumeMl' ? 'revenueMinor' : 'volumeMl';
  const products = [...report.byProduct].sort((first, second) => second[metric] - first[metric]);
  const maxValue = Math.max(products[0]?.[metric] ?? 0, 1);

  return (
    <>
      <SectionHeader title={t('sales.title')} detail={report.currency} />
      <SegmentedControl
        options={METRICS.map((value) => ({ value, label: t(`metrics.${value}`) }))}
        value={metric}
        onChange={setMetric}
      />
      {report.byDay.length > 1 && (
        <SalesChart
          days={report.byDay.map((day) => ({ date: day.businessDate, value: day[metric] }))}
          formatValue={formatters[metric]}
        />
      )}
      <RowGroup>
        {products.slice(0, productCount).map(({ product, pourCount, ...totals }) => {
          const value = formatters[metric](totals[metric]);
          return (
            <ListRow
              key={product.id}
              leading={<GlassSquare color={product.color} />}
              title={product.name}
              subtitle={t('common:pourCount', { count: pourCount })}
              value={value}
              detail={formatters[otherMetric](totals[otherMetric])}
            >
              <ProgressBar
                progress={totals[metric] / maxValue}
                label={`${product.name}, ${value}`}
              />
            </ListRow>
          );
        })}
      </RowGroup>
      {products.length > productCount && (
        <Button
          variant="surface"
          label={t('sales.moreProducts')}
          onPress={() => setProductCount(productCount + PRODUCT_PAGE_SIZE)}
        />
      )}
    </>
  );
}
