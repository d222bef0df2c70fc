import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';
import ArrowLeft2 from 'iconsax-react-nativejs/dist/esm/ArrowLeft2';
import ArrowRight2 from 'iconsax-react-nativejs/dist/esm/ArrowRight2';
import Calendar from 'iconsax-react-nativejs/dist/esm/Calendar';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '../../components/Chip';
import { IconButton } from '../../components/IconButton';
import { createDateRange, type DateRange } from '../../domain/dateRange';
import { toCalendarDate } from '../../domain/dates';
import { useFormat } from '../../hooks/useFormat';

interface PeriodSelectorProps {
  range: DateRange;
  /** The current business day. */
  today: string;
  onChange: (range: DateRange) => void;
  onOpenSheet: () => void;
}

/** Shows the period. For a single day it also steps to the neighbouring ones. */
export function PeriodSelector({ range, today, onChange, onOpenSheet }: PeriodSelectorProps) {
  const { t } = useTranslation('reports');
  const format = useFormat();

  function shiftDay(dayCount: number) {
    const day = toCalendarDate(addDays(parseISO(range.from), dayCount));
    const presets = [createDateRange('today', today), createDateRange('yesterday', today)];
    onChange(presets.find(({ from }) => from === day) ?? { preset: 'custom', from: day, to: day });
  }

  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1 flex-row">
        <Chip
          dropdown
          selected
          icon={Calendar}
          label={format.dateRange(range)}
          onPress={onOpenSheet}
        />
      </View>
      {range.from === range.to && (
        <>
          <IconButton icon={ArrowLeft2} label={t('previousDay')} onPress={() => shiftDay(-1)} />
          <IconButton
            icon={ArrowRight2}
            label={t('nextDay')}
            disabled={range.to >= today}
            onPress={() => shiftDay(1)}
          />
        </>
      )}
    </View>
  );
}
