import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../../../dev/testing/renderApp';

test('each card shows its venue, last 4 digits and balance', async () => {
  await renderApp({ route: 'MyCards' });

  expect(await screen.findByRole('button', { name: /Curtea Berii/ })).toHaveTextContent(
    /25\.00.*4444/,
  );
});

test('a card opens to its transactions', async () => {
  await renderApp({ route: 'MyCards' });

  fireEvent.press(await screen.findByRole('button', { name: /Curtea Berii/ }));

  expect(await screen.findByText('+25.00')).toBeOnTheScreen();
});

test('an account without cards is told how to get one', async () => {
  await renderApp({ user: 'newCustomer', route: 'MyCards' });

  expect(await screen.findByText(/^No cards yet/)).toBeOnTheScreen();
});

test('cards survive a restart without a network and show when they were updated', async () => {
  const app = await renderApp({ route: 'MyCards' });
  await app.setOnline(false);

  await app.restart();

  expect(screen.getByText('61.40')).toBeOnTheScreen();
  expect(screen.getByText("You're offline · Last updated 21:42")).toBeOnTheScreen();
});

test('a card that was never opened shows its balance offline', async () => {
  const app = await renderApp({ route: 'MyCards' });
  await app.setOnline(false);

  fireEvent.press(screen.getByRole('button', { name: /Curtea Berii/ }));

  expect(await screen.findByRole('button', { name: 'Block card' })).toBeDisabled();
  expect(screen.getByText('25.00')).toBeOnTheScreen();
});

test('staff mode offers no link to the Code tab, which it does not have', async () => {
  await renderApp({ user: 'manager', route: 'MyCards' });

  await screen.findByText(/^No cards yet/);

  expect(screen.queryByRole('button', { name: 'Show code' })).toBeNull();
});
