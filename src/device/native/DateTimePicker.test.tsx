import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DateTimePicker } from './DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'NativePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const openDialog = jest.mocked(DateTimePickerAndroid.open);
const isAndroid = Platform.OS === 'android';

function createPicker({ onChange = jest.fn(), onClose = jest.fn() } = {}) {
  return (
    <DateTimePicker
      mode="date"
      value={new Date(2027, 0, 10)}
      locale="ro"
      isDark={false}
      accessibilityLabel="From"
      onChange={onChange}
      onClose={onClose}
    />
  );
}

function chooseDate(date: Date) {
  const nativeProps = isAndroid ? openDialog.mock.lastCall?.[0] : screen.root.props;
  nativeProps?.onValueChange({}, date);
}

beforeEach(() => jest.clearAllMocks());

test('reports the chosen date to the latest handler', () => {
  const onChange = jest.fn();
  render(createPicker());
  screen.rerender(createPicker({ onChange }));

  chooseDate(new Date(2027, 0, 31));

  expect(onChange).toHaveBeenCalledWith(new Date(2027, 0, 31));
});

test('closes after a choice on Android only', () => {
  const onClose = jest.fn();
  render(createPicker({ onClose }));

  chooseDate(new Date(2027, 0, 31));

  expect(onClose).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
});

test("does not reopen Android's dialog on a render", () => {
  render(createPicker());

  screen.rerender(createPicker());

  expect(openDialog).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
});
