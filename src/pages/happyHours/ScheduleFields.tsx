import { useTranslation } from 'react-i18next';

import { getFieldError } from '../../components/form/binding';
import { DateTimeField } from '../../components/form/DateTimeField';
import { useFormat } from '../../hooks/useFormat';
import { ChipsField } from './ChipsField';
import { formatTimeOfDay, getWeekdayDate, parseTimeOfDay, WEEKDAYS } from './schedule';
import type { HappyHourFormState } from './useHappyHourForm';

export function ScheduleFields({ form }: { form: HappyHourFormState }) {
  const { t } = useTranslation('happyHours');
  const format = useFormat();
  const endsNextDay = form.values.endTime <= form.values.startTime;
  const bindTime = (name: 'startTime' | 'endTime') => ({
    label: t(`form.${name}`),
    value: parseTimeOfDay(form.values[name]),
    onChange: (date: Date) => void form.setFieldValue(name, formatTimeOfDay(date)),
  });

  return (
    <>
      <ChipsField
        label={t('form.weekdays')}
        error={getFieldError({ form, name: 'weekdays' })}
        options={WEEKDAYS.map((value) => ({
          value,
          label: format.datePattern(getWeekdayDate(value), 'EEE'),
        }))}
        values={form.values.weekdays}
        onChange={(weekdays) => void form.setFieldValue('weekdays', weekdays)}
      />
      <DateTimeField mode="time" {...bindTime('startTime')} />
      <DateTimeField
        mode="time"
        {...bindTime('endTime')}
        hint={t(endsNextDay ? 'form.nextDay' : 'form.timeZone')}
      />
    </>
  );
}
