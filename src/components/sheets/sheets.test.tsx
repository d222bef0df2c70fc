import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { Keyboard, Modal, ScrollView, TextInput } from 'react-native';

import { advanceTime } from '../../../dev/testing/renderApp';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { ApiError } from '../../api/ApiError';
import { Button } from '../Button';
import { TextField } from '../form/TextField';
import { Text } from '../Text';
import { ConfirmSheet } from './ConfirmSheet';
import { DateRangeSheet } from './DateRangeSheet';
import { OptionSheet } from './OptionSheet';
import { ReasonSheet } from './ReasonSheet';
import { Sheet } from './Sheet';

const TEXTS = { title: 'Block card?', message: 'It stops working.', confirmLabel: 'Block' };

async function pressControl(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime();
}

const waitUntilClosed = () => waitFor(() => expect(screen.UNSAFE_queryByType(Modal)).toBeNull());
const pressAndroidBack = () => act(() => screen.UNSAFE_getByType(Modal).props.onRequestClose());

async function openSheet(SheetComponent, props) {
  function SheetScreen() {
    const [isOpen, setIsOpen] = useState(false);
    return (
      <>
        <Button label="Open" onPress={() => setIsOpen(true)} />
        <SheetComponent {...props} visible={isOpen} onClose={() => setIsOpen(false)} />
      </>
    );
  }
  await renderScreen(SheetScreen);
  await pressControl('Open');
}

test("Android's back button closes a sheet", async () => {
  await openSheet(ConfirmSheet, { ...TEXTS, onConfirm: jest.fn() });

  pressAndroidBack();

  await waitUntilClosed();
  expect(screen.queryByText(TEXTS.title)).toBeNull();
});

test('a sheet opened from another appears only after that one has left', async () => {
  function MenuScreen() {
    const [openName, setOpenName] = useState('menu');
    const close = () => setOpenName(undefined);
    const options = [{ value: 'block', label: 'Block card' }];
    return (
      <>
        <OptionSheet
          title="Menu"
          visible={openName === 'menu'}
          onClose={close}
          options={options}
          onSelect={setOpenName}
        />
        <ConfirmSheet {...TEXTS} visible={openName === 'block'} onClose={close} onConfirm={close} />
      </>
    );
  }
  await renderScreen(MenuScreen);

  fireEvent.press(screen.getByRole('button', { name: 'Block card' }));

  expect(screen.queryByText(TEXTS.title)).toBeNull();
  await screen.findByText(TEXTS.title);
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
});

test('a refused confirmation stays open and shows the message', async () => {
  const error = new ApiError({ code: 'last_manager', message: 'A venue needs a manager' }, 409);
  await openSheet(ConfirmSheet, { ...TEXTS, onConfirm: jest.fn().mockRejectedValue(error) });

  await pressControl('Block');
  await advanceTime(1000);

  expect(screen.getByRole('alert')).toHaveTextContent('A venue needs a manager');
});

test('a confirmation cannot be dismissed while its request runs', async () => {
  await openSheet(ConfirmSheet, { ...TEXTS, onConfirm: () => new Promise(() => undefined) });
  await pressControl('Block');

  pressAndroidBack();
  await advanceTime(1000);

  expect(screen.getByText(TEXTS.title)).toBeOnTheScreen();
});

test('a reason is submitted trimmed', async () => {
  const onConfirm = jest.fn(async () => undefined);
  await openSheet(ReasonSheet, { ...TEXTS, onConfirm });
  fireEvent.changeText(screen.getByLabelText('Reason'), ' ID mismatch ');

  await pressControl('Block');

  expect(onConfirm).toHaveBeenCalledWith('ID mismatch', expect.anything());
});

test('a form sheet asks before discarding, and is empty when it opens again', async () => {
  await openSheet(ReasonSheet, { ...TEXTS, onConfirm: jest.fn() });
  fireEvent.changeText(screen.getByLabelText('Reason'), 'Lost');
  await pressControl('Close');
  await pressControl('Discard');
  await waitUntilClosed();

  await pressControl('Open');

  expect(await screen.findByLabelText('Reason')).toHaveDisplayValue('');
});

test('a date range preset applies at once', async () => {
  const onChange = jest.fn();
  await openSheet(DateRangeSheet, { value: null, onChange });

  await pressControl('This month', 'radio');

  expect(onChange).toHaveBeenCalledWith({
    preset: 'thisMonth',
    from: '2027-01-01',
    to: '2027-01-08',
  });
});

test('an end date before the start date moves the start date', async () => {
  const onChange = jest.fn();
  await openSheet(DateRangeSheet, { value: null, onChange });
  await pressControl('Choose dates', 'radio');
  await pressControl(/^To:/);

  fireEvent.changeText(screen.getByLabelText('To'), '2026-12-20');
  await pressControl('Apply');

  expect(onChange).toHaveBeenCalledWith({ preset: 'custom', from: '2026-12-20', to: '2026-12-20' });
});

test('an option sheet renders only the first of 1,000 options', async () => {
  const options = Array.from({ length: 1000 }, (_, value) => ({ value, label: `Keg ${value}` }));
  await openSheet(OptionSheet, { title: 'Keg', options, value: 0, onSelect: jest.fn() });

  expect((await screen.findAllByRole('radio')).length).toBeLessThan(50);
});

test('opening a sheet dismisses the keyboard of the screen behind it', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();
  await openSheet(Sheet, { title: 'Card' });

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

test('an autoFocus field takes the focus once its sheet has opened', async () => {
  const focus = jest.spyOn(TextInput.prototype, 'focus').mockClear();
  await openSheet(Sheet, { title: 'Card', children: <TextField label="Number" autoFocus /> });

  expect(screen.getByLabelText('Number').props.autoFocus).toBeUndefined();
  await waitFor(() => expect(focus).toHaveBeenCalledTimes(1));
});

test('a sheet scrolls to its focused field when the keyboard shrinks it', async () => {
  const scrollTo = jest.spyOn(ScrollView.prototype, 'scrollTo').mockClear();
  await openSheet(Sheet, { title: 'Card', children: <Text>Fields</Text> });
  const content = screen.getByText('Fields');
  const resize = (height) => fireEvent(content, 'layout', { nativeEvent: { layout: { height } } });
  const target = { measureLayout: (_parent, report) => report(0, 300, 350, 50) };

  resize(400);
  fireEvent(content, 'focus', { target });
  resize(200);

  expect(scrollTo).toHaveBeenCalledWith({ y: 182, animated: false });
});
