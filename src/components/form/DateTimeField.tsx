import Calendar from 'iconsax-react-nativejs/dist/esm/Calendar';
import Clock from 'iconsax-react-nativejs/dist/esm/Clock';
import { useState } from 'react';

import { useDevice } from '../../device/DeviceContext';
import type { DateTimePickerProps } from '../../device/types';
import { useFormat } from '../../hooks/useFormat';
import { getLanguage } from '../../i18n/i18n';
import { useTheme } from '../../theme/ThemeProvider';
import { Icon } from '../Icon';
import type { FieldProps } from './Field';
import { PickerField } from './PickerField';

type DateTimeFieldProps = FieldProps &
  Pick<DateTimePickerProps, 'mode' | 'value' | 'onChange' | 'minimumDate' | 'maximumDate'>;

const PICKER_LOCALES = { en: 'en-GB', ro: 'ro-RO' };

/** Opens the device's date or time picker. `value` is in the device's time zone. */
export function DateTimeField({ label, hint, error, ...picker }: DateTimeFieldProps) {
  const { DateTimePicker } = useDevice();
  const { scheme } = useTheme();
  const format = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  const isDate = picker.mode === 'date';

  return (
    <PickerField
      label={label}
      hint={hint}
      error={error}
      leading={<Icon icon={isDate ? Calendar : Clock} color="textSecondary" />}
      valueText={isDate ? format.longDate(picker.value) : format.time(picker.value)}
      onPress={() => setIsOpen(!isOpen)}
    >
      {isOpen && (
        <DateTimePicker
          {...picker}
          locale={PICKER_LOCALES[getLanguage()]}
          isDark={scheme === 'dark'}
          accessibilityLabel={label}
          onClose={() => setIsOpen(false)}
        />
      )}
    </PickerField>
  );
}
