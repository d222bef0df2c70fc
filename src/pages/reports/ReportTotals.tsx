import Drop from 'iconsax-react-nativejs/dist/esm/Drop';
import ReceiptItem from 'iconsax-react-nativejs/dist/esm/ReceiptItem';
import { useTranslation } from 'react-i18next';

import { RevenueTile } from '../../components/RevenueTile';
import { StatTile } from '../../components/StatTile';
import { TileGrid } from '../../components/TileGrid';
import { useFormat } from '../../hooks/useFormat';
import type { Report } from '../../services/reports';

export function ReportTotals({ report }: { report: Report }) {
  const { t } = useTranslation('reports');
  const format = useFormat();
  return (
    <TileGrid>
      <StatTile icon={Drop} label={t('totals.volume')} value={format.litres(report.volumeMl)} />
      <RevenueTile
        label={t('totals.revenue', { currency: report.currency })}
        amountMinor={report.revenueMinor}
      />
      <StatTile
        icon={ReceiptItem}
        label={t('totals.pourCount')}
        value={format.number(report.pourCount)}
      />
    </TileGrid>
  );
}
