import { useQuery } from '@tanstack/react-query';
import Chart2 from 'iconsax-react-nativejs/dist/esm/Chart2';
import Export from 'iconsax-react-nativejs/dist/esm/Export';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { RowGroup } from '../../components/list/RowGroup';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { DateRangeSheet } from '../../components/sheets/DateRangeSheet';
import { EmptyState } from '../../components/states/EmptyState';
import { QueryBoundary } from '../../components/states/QueryBoundary';
import { SkeletonCard, SkeletonRows } from '../../components/states/Skeleton';
import { createDateRange } from '../../domain/dateRange';
import { toBusinessDate } from '../../domain/dates';
import { useFormat } from '../../hooks/useFormat';
import { useMembership } from '../../hooks/useMembership';
import { useNamedSheets } from '../../hooks/useNamedSheets';
import { createReportQuery, type Report } from '../../services/reports';
import { ExportSheet } from './ExportSheet';
import { LiabilityEquation } from './LiabilityEquation';
import { OperatorBreakdown } from './OperatorBreakdown';
import { PaymentMethodRows } from './PaymentMethodRows';
import { PeriodSelector } from './PeriodSelector';
import { ReportTotals } from './ReportTotals';
import { SalesBreakdown } from './SalesBreakdown';

const PRESETS = [
  'today',
  'yesterday',
  'last7Days',
  'last30Days',
  'thisMonth',
  'lastMonth',
  'thisYear',
] as const;

const skeleton = (
  <>
    <SkeletonCard height={124} columnCount={3} />
    <SkeletonCard height={240} />
    <SkeletonRows rowCount={3} />
  </>
);

function ReportContent({ report, onChangePeriod }: { report: Report; onChangePeriod: () => void }) {
  const { t } = useTranslation('reports');

  if (report.byOperator.length === 0 && report.byProduct.length === 0) {
    return (
      <>
        <EmptyState icon={Chart2} title={t('empty.title')} message={t('empty.message')}>
          <Button variant="secondary" label={t('empty.action')} onPress={onChangePeriod} />
        </EmptyState>
        <LiabilityEquation report={report} />
      </>
    );
  }
  return (
    <>
      <ReportTotals report={report} />
      <LiabilityEquation report={report} />
      <SectionHeader title={t('till.title')} detail={t('till.detail')} />
      <RowGroup>
        <PaymentMethodRows totals={report.byPaymentMethod} />
      </RowGroup>
      <OperatorBreakdown operators={report.byOperator} />
      <SalesBreakdown report={report} />
    </>
  );
}

export function ReportsScreen() {
  const { t } = useTranslation('reports');
  const format = useFormat();
  const { venue } = useMembership();
  const today = toBusinessDate(new Date(), venue);
  const [range, setRange] = useState(() => createDateRange('today', today));
  const { openSheet, getSheetProps } = useNamedSheets<'period' | 'export'>();
  const query = useQuery(createReportQuery(venue.id, range));
  const openPeriodSheet = () => openSheet('period');

  return (
    <Screen
      title={t('title')}
      subtitle={
        range.from === range.to
          ? format.longDate(range.from)
          : format.dateRange({ ...range, preset: 'custom' })
      }
      right={
        <IconButton
          write
          icon={Export}
          label={t('export.action')}
          disabled={!query.data}
          onPress={() => openSheet('export')}
        />
      }
      onRefresh={query.refetch}
    >
      <PeriodSelector
        range={range}
        today={today}
        onChange={setRange}
        onOpenSheet={openPeriodSheet}
      />
      <QueryBoundary query={query} skeleton={skeleton}>
        {(report) => <ReportContent report={report} onChangePeriod={openPeriodSheet} />}
      </QueryBoundary>
      <DateRangeSheet
        {...getSheetProps('period')}
        value={range}
        onChange={(newRange) => setRange(newRange ?? range)}
        presets={PRESETS}
        today={today}
      />
      <ExportSheet {...getSheetProps('export')} range={range} />
    </Screen>
  );
}
