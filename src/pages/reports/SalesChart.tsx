import { useTranslation } from 'react-i18next';

import { BarChart } from '../../components/BarChart';
import { useFormat } from '../../hooks/useFormat';

interface SalesChartProps {
  /** `date` is a `yyyy-MM-dd` business date. */
  days: { date: string; value: number }[];
  formatValue: (value: number) => string;
}

/** More days than this are summed by month, because their bars would be too thin to press. */
const MAX_DAY_BAR_COUNT = 45;

function sumByMonth(days: SalesChartProps['days']): SalesChartProps['days'] {
  const totals = new Map<string, number>();
  for (const { date, value } of days) {
    const firstDate = date.replace(/\d\d$/, '01');
    totals.set(firstDate, (totals.get(firstDate) ?? 0) + value);
  }
  return [...totals].map(([date, value]) => ({ date, value }));
}

export function SalesChart({ days, formatValue }: SalesChartProps) {
  const { t } = useTranslation('reports');
  const format = useFormat();
  const isMonthly = days.length > MAX_DAY_BAR_COUNT;
  const points = isMonthly ? sumByMonth(days) : days;
  const peakValue = Math.max(...points.map(({ value }) => value));

  return (
    <BarChart
      title={t(isMonthly ? 'sales.byMonth' : 'sales.byDay')}
      summary={t('sales.peak', { value: formatValue(peakValue) })}
      bars={points.map(({ date, value }) => ({
        label: format.datePattern(date, isMonthly ? 'LLL' : 'd'),
        value,
        description: t('sales.value', {
          date: format.datePattern(date, isMonthly ? 'LLLL yyyy' : 'EEE d MMM'),
          value: formatValue(value),
        }),
      }))}
      highlightedIndex={points.findIndex(({ value }) => value === peakValue)}
    />
  );
}
