import { act, fireEvent, screen } from '@testing-library/react-native';

import { CARD_NUMBERS } from '../../../dev/fakeApi/state/cards';
import { advanceTime, renderApp } from '../../../dev/testing/renderApp';

async function scanCard(cardNumber: string) {
  const app = await renderApp({ user: 'newCustomer', route: 'LinkCard' });
  await screen.findByTestId('camera-preview');
  act(() => app.device.controls.showCode(cardNumber));
  return app;
}

test('acceptance check 2: a scanned card appears in My cards with its last 4 digits and balance', async () => {
  await scanCard(CARD_NUMBERS.walkIn);

  fireEvent.press(await screen.findByRole('button', { name: 'Link to my account' }));

  expect(await screen.findByRole('button', { name: /Hala 9/ })).toHaveTextContent(/50\.00.*4242/);
});

test('cancelling the preview links nothing', async () => {
  const { api } = await scanCard(CARD_NUMBERS.walkIn);

  fireEvent.press(await screen.findByRole('button', { name: 'Cancel' }));
  await advanceTime(1000);

  expect(api.getRequests('post', '/cards/link')).toEqual([]);
  expect(screen.getByRole('button', { name: 'Type card number' })).toBeEnabled();
});

test("another account's card is refused without a preview", async () => {
  await scanCard(CARD_NUMBERS.otherVenue);

  expect(await screen.findByRole('alert')).toHaveTextContent(/linked/);
  expect(screen.queryByText('25.00')).toBeNull();
});

test('a failed link keeps the preview open with the cause', async () => {
  const { api } = await scanCard(CARD_NUMBERS.walkIn);
  api.failNext('post', '/cards/link');

  fireEvent.press(await screen.findByRole('button', { name: 'Link to my account' }));

  expect(await screen.findByText('The service is unavailable')).toBeOnTheScreen();
  expect(screen.getByText('50.00')).toBeOnTheScreen();
});
