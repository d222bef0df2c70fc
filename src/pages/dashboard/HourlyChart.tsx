import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { BarChart } from '../../components/BarChart';
import { formatHour } from '../../domain/hour';
import { useFormat } from '../../hooks/useFormat';
import type { Dashboard } from '../../services/dashboard';

type HourlyChartProps = Pick<Dashboard, 'hourlyVolumes' | 'currentHourIndex'>;

const MIN_BAR_COUNT = 10;

/** The hours from the first pour to the current one, widened to `MIN_BAR_COUNT`. */
function getVisibleRange({ hourlyVolumes, currentHourIndex }: HourlyChartProps) {
  const end = Math.max(currentHourIndex + 1, MIN_BAR_COUNT);
  const firstPourIndex = hourlyVolumes.findIndex(({ volumeMl }) => volumeMl > 0);
  return { start: Math.min(firstPourIndex < 0 ? end : firstPourIndex, end - MIN_BAR_COUNT), end };
}

export const HourlyChart = memo(function HourlyChart(props: HourlyChartProps) {
  const { t } = useTranslation('dashboard');
  const format = useFormat();
  const { start, end } = getVisibleRange(props);
  const hours = props.hourlyVolumes.slice(start, end).map(({ hour, volumeMl }) => {
    const time = formatHour(hour);
    return {
      label: time.slice(0, 2),
      volumeMl,
      wording: { volume: format.litres(volumeMl), time },
    };
  });
  const peakMl = Math.max(...hours.map(({ volumeMl }) => volumeMl));
  const peakHour = hours.find(({ volumeMl }) => volumeMl > 0 && volumeMl === peakMl);

  return (
    <BarChart
      title={t('chart.title')}
      summary={peakHour ? t('chart.peak', peakHour.wording) : t('chart.empty')}
      bars={hours.map(({ label, volumeMl, wording }) => ({
        label,
        value: volumeMl,
        description: t('chart.value', wording),
      }))}
      highlightedIndex={props.currentHourIndex - start}
    />
  );
});
