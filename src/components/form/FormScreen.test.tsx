import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { object } from 'yup';

import { advanceTime } from '../../../dev/testing/renderApp';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { ApiError, createClientError } from '../../api/ApiError';
import { createAmountRule } from '../../domain/fieldRules';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useForm } from '../../hooks/useForm';
import { FormAmountField } from './fields';
import { FormScreen } from './FormScreen';

async function renderForm(onSubmit = jest.fn(async () => undefined)) {
  function LoadScreen() {
    const navigation = useAppNavigation();
    const form = useForm({
      initialValues: { amountMinor: '' },
      schema: object({ amountMinor: createAmountRule() }),
      onSubmit,
      successMessage: 'Loaded',
      onSuccess: () => navigation.goBack(),
    });
    return (
      <FormScreen title="Load card" form={form} submitLabel="Load">
        <FormAmountField form={form} name="amountMinor" label="Amount" currency="RON" />
      </FormScreen>
    );
  }
  return { onSubmit, ...(await renderScreen(LoadScreen)) };
}

async function typeAmount(text) {
  fireEvent.changeText(screen.getByLabelText('Amount'), text);
  await advanceTime();
}

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await advanceTime(500);
}

const getSubmittedKeys = (onSubmit) => onSubmit.mock.calls.map((call) => call[1].idempotencyKey);

test('submits converted values', async () => {
  const { onSubmit } = await renderForm();
  await typeAmount('12,5');

  await pressButton('Load');

  expect(onSubmit).toHaveBeenCalledWith({ amountMinor: 1250 }, expect.anything());
});

test('a success shows a toast and plays a haptic', async () => {
  const { device } = await renderForm();
  await typeAmount('10');

  await pressButton('Load');

  expect(screen.getByText('Loaded')).toBeOnTheScreen();
  expect(device.controls.haptics).toEqual(['success']);
});

test('a saved form closes without a question', async () => {
  const { getRouteName } = await renderForm();
  await typeAmount('10');

  await pressButton('Load');

  expect(getRouteName()).toBe('Previous');
});

test('invalid input shows its error and sends nothing', async () => {
  const { onSubmit } = await renderForm();
  await typeAmount('1.000');

  await pressButton('Load');

  expect(screen.getByText('Use at most two decimals')).toBeOnTheScreen();
  expect(onSubmit).not.toHaveBeenCalled();
});

test("the server's field error appears at its field", async () => {
  const fieldErrors = { amountMinor: 'Above the balance' };
  const error = new ApiError({ code: 'validation_failed', message: 'Check it', fieldErrors }, 422);
  await renderForm(jest.fn().mockRejectedValue(error));
  await typeAmount('10');

  await pressButton('Load');

  expect(screen.getByLabelText('Amount')).toHaveProp('accessibilityHint', 'Above the balance');
});

test('a refusal is shown and the input stays', async () => {
  const error = new ApiError({ code: 'card_blocked', message: 'This card is blocked' }, 409);
  await renderForm(jest.fn().mockRejectedValue(error));
  await typeAmount('10');

  await pressButton('Load');

  expect(screen.getByRole('alert')).toHaveTextContent('This card is blocked');
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('10');
});

test('pressing submit twice sends one request', async () => {
  const { onSubmit } = await renderForm(jest.fn(() => new Promise(() => undefined)));
  await typeAmount('10');
  const button = screen.getByRole('button', { name: 'Load' });

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  expect(onSubmit).toHaveBeenCalledTimes(1);
});

test('a retry after a timeout reuses the idempotency key', async () => {
  const { onSubmit } = await renderForm(jest.fn().mockRejectedValue(createClientError('timeout')));
  await typeAmount('10');
  await pressButton('Load');

  await pressButton('Load');

  const [firstKey] = getSubmittedKeys(onSubmit);
  expect(getSubmittedKeys(onSubmit)).toEqual([firstKey, firstKey]);
});

test('a changed amount gets a new idempotency key', async () => {
  const { onSubmit } = await renderForm(jest.fn().mockRejectedValue(createClientError('timeout')));
  await typeAmount('10');
  await pressButton('Load');
  await typeAmount('20');

  await pressButton('Load');

  expect(new Set(getSubmittedKeys(onSubmit)).size).toBe(2);
});

test('offline, the submit button is disabled and says why', async () => {
  await renderForm();

  act(() => onlineManager.setOnline(false));

  const button = screen.getByRole('button', { name: 'Load' });
  expect(button).toBeDisabled();
  expect(button).toHaveTextContent(/You're offline/);
});

test('an untouched form closes without a question', async () => {
  const { getRouteName } = await renderForm();

  await pressButton('Back');

  expect(getRouteName()).toBe('Previous');
});

test('typed input stays when the user keeps editing', async () => {
  await renderForm();
  await typeAmount('10');
  await pressButton('Back');

  await pressButton('Keep editing');

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('10');
});

test('confirming the discard leaves the screen', async () => {
  const { getRouteName } = await renderForm();
  await typeAmount('10');
  await pressButton('Back');

  await pressButton('Discard');

  await waitFor(() => expect(getRouteName()).toBe('Previous'));
});
