import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import type { DateTimePickerProps } from '../types';

function InlinePicker(props: DateTimePickerProps) {
  return (
    <NativePicker
      mode={props.mode}
      display={props.mode === 'date' ? 'inline' : 'spinner'}
      value={props.value}
      minimumDate={props.minimumDate}
      maximumDate={props.maximumDate}
      locale={props.locale}
      themeVariant={props.isDark ? 'dark' : 'light'}
      accessibilityLabel={props.accessibilityLabel}
      style={{ alignSelf: 'center' }}
      onValueChange={(_event, date) => props.onChange(date)}
    />
  );
}

/** Uses the imperative API, because the library's component reopens the dialog on each render. */
function DialogPicker(props: DateTimePickerProps) {
  const { mode } = props;
  const confirmValue = useEffectEvent((date: Date) => {
    props.onChange(date);
    props.onClose();
  });
  const closePicker = useEffectEvent(() => props.onClose());
  const getRange = useEffectEvent(() => {
    const { value, minimumDate, maximumDate } = props;
    return { value, minimumDate, maximumDate };
  });

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getRange(),
      mode,
      is24Hour: true,
      onValueChange: (_event, date) => confirmValue(date),
      onDismiss: () => closePicker(),
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

export const DateTimePicker = Platform.OS === 'android' ? DialogPicker : InlinePicker;
