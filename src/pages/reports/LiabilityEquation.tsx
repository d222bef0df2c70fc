import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';

import { SectionHeader } from '../../components/SectionHeader';
import { Surface } from '../../components/Surface';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import type { Report } from '../../services/reports';

interface TermProps {
  label: string;
  value: string;
  hint?: string;
  isResult?: boolean;
}

function Term({ label, value, hint, isResult }: TermProps) {
  return (
    <View accessible aria-label={[`${label}: ${value}`, hint].filter(Boolean).join('. ')}>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant={isResult ? 'section' : 'body'}>{label}</Text>
        <Text variant={isResult ? 'section' : 'rowTitle'} tabular className="grow text-right">
          {value}
        </Text>
      </View>
      {hint ? <Text variant="secondary">{hint}</Text> : null}
    </View>
  );
}

/** The report's equation as a column of signed amounts that add up to its last line. */
export function LiabilityEquation({ report }: { report: Report }) {
  const { t } = useTranslation('reports');
  const format = useFormat();
  const formatChange = (amountMinor: number) => format.amount(amountMinor, { signed: true });
  const voidsHint = t('equation.voids', { amount: format.amount(report.voidsMinor) });

  return (
    <>
      <SectionHeader title={t('equation.title')} detail={report.currency} />
      <Surface>
        <Term label={t('equation.opening')} value={format.amount(report.openingLiabilityMinor)} />
        <Term label={t('equation.loads')} value={formatChange(report.loadsMinor)} />
        <Term
          label={t('equation.revenue')}
          value={formatChange(-report.revenueMinor)}
          hint={report.voidsMinor > 0 ? voidsHint : undefined}
        />
        <Term label={t('equation.refunds')} value={formatChange(-report.refundsMinor)} />
        <Term label={t('equation.adjustments')} value={formatChange(report.adjustmentsMinor)} />
        <Divider bold />
        <Term
          isResult
          label={t('equation.closing')}
          value={format.amount(report.closingLiabilityMinor)}
          hint={t('equation.closingHint')}
        />
      </Surface>
    </>
  );
}
