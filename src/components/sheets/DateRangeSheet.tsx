import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createDateRange, type DateRange, type DateRangePreset } from '../../domain/dateRange';
import { toCalendarDate } from '../../domain/dates';
import { Button } from '../Button';
import { ChoiceGroup } from '../ChoiceGroup';
import { DateTimeField } from '../form/DateTimeField';
import { Sheet } from './Sheet';

interface DateRangeSheetProps {
  visible: boolean;
  onClose: () => void;
  /** `null` is all time. */
  value: DateRange | null;
  onChange: (range: DateRange | null) => void;
  presets?: readonly (DateRangePreset | 'allTime')[];
  /** The last selectable `yyyy-MM-dd` date, such as a venue's business day. */
  today?: string;
}

const DEFAULT_PRESETS = ['allTime', 'today', 'last7Days', 'thisMonth', 'lastMonth'] as const;

export function DateRangeSheet({
  visible,
  onClose,
  value,
  onChange,
  presets = DEFAULT_PRESETS,
  today = toCalendarDate(new Date()),
}: DateRangeSheetProps) {
  const { t } = useTranslation();
  const [draft, setDraft] = useState<DateRange>();
  const customRange = draft ?? (value?.preset === 'custom' ? value : undefined);

  function applyRange(range: DateRange | null) {
    onChange(range);
    onClose();
  }

  function selectPreset(preset: DateRange['preset'] | 'allTime') {
    if (preset === 'custom')
      setDraft({ ...(value ?? createDateRange('last7Days', today)), preset });
    else applyRange(preset === 'allTime' ? null : createDateRange(preset, today));
  }

  /** Moves the other bound too when the range would otherwise be reversed. */
  function changeBound(range: DateRange, bound: 'from' | 'to', date: Date) {
    const day = toCalendarDate(date);
    const changed = { ...range, [bound]: day };
    setDraft(changed.from > changed.to ? { ...changed, from: day, to: day } : changed);
  }

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      onHidden={() => setDraft(undefined)}
      title={t('dateRange.title')}
      footer={
        customRange && <Button label={t('actions.apply')} onPress={() => applyRange(customRange)} />
      }
    >
      <ChoiceGroup
        accessibilityLabel={t('dateRange.title')}
        options={[...presets, 'custom' as const].map((preset) => ({
          value: preset,
          label: t(`dateRange.presets.${preset}`),
        }))}
        value={(customRange ?? value)?.preset ?? 'allTime'}
        onChange={selectPreset}
      />
      {customRange &&
        (['from', 'to'] as const).map((bound) => (
          <DateTimeField
            key={bound}
            mode="date"
            label={t(`dateRange.${bound}`)}
            value={parseISO(customRange[bound])}
            maximumDate={parseISO(today)}
            onChange={(date) => changeBound(customRange, bound, date)}
          />
        ))}
    </Sheet>
  );
}
