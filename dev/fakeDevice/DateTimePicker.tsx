import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { startOfDay } from 'date-fns/startOfDay';
import { StyleSheet, TextInput } from 'react-native';

import type { DateTimePickerProps } from '../../src/device/types';
import { palettes } from '../../src/theme/colors';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/** A text input that reports each complete value within the allowed range. */
export function DateTimePicker(props: DateTimePickerProps) {
  const { mode, value, minimumDate, maximumDate, isDark, accessibilityLabel, onChange } = props;
  const pattern = PATTERNS[mode];

  function handleChangeText(text: string) {
    const date = parse(text, pattern, value);
    if (text.length !== pattern.length || !isValid(date)) return;
    if (minimumDate && date < startOfDay(minimumDate)) return;
    if (maximumDate && date > maximumDate) return;
    onChange(date);
  }

  return (
    <TextInput
      key={accessibilityLabel}
      accessibilityLabel={accessibilityLabel}
      defaultValue={format(value, pattern)}
      placeholder={pattern}
      onChangeText={handleChangeText}
      style={[styles.input, isDark ? styles.dark : styles.light]}
    />
  );
}

const styles = StyleSheet.create({
  input: { height: 54, borderRadius: 14, fontSize: 20, fontWeight: '600', textAlign: 'center' },
  light: { color: palettes.light.text, backgroundColor: palettes.light.field },
  dark: { color: palettes.dark.text, backgroundColor: palettes.dark.field },
});
