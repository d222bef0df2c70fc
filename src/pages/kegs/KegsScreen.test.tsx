import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeApi } from '../../../dev/fakeApi';
import { kegsStore, productsStore } from '../../../dev/fakeApi/state/taproom';
import { pressButtons } from '../../../dev/testing/pressButtons';
import { renderApp } from '../../../dev/testing/renderApp';

const choose = async (name: string | RegExp) =>
  fireEvent.press(await screen.findByRole('radio', { name }));
const openKeg = (kegId: string) =>
  renderApp({ user: 'manager', route: 'KegDetail', params: { kegId } });

async function openKegForm() {
  const app = await renderApp({ user: 'manager', route: 'KegForm' });
  await pressButtons('Product: Choose');
  await choose(/Cărbune/);
  return app;
}

test('the stock filter hides the kegs that are on tap', async () => {
  await renderApp({ user: 'manager', route: 'Kegs' });
  await screen.findByText('21 L');

  fireEvent.press(screen.getByRole('tab', { name: 'In stock' }));

  expect(await screen.findByText('30 L')).toBeOnTheScreen();
  expect(screen.queryByText('21 L')).toBeNull();
});

test('a keg of a preset size opens after it is added', async () => {
  await openKegForm();
  await choose('20 L');

  await pressButtons('Add keg');

  expect(await screen.findByText('left of 20 L')).toBeOnTheScreen();
});

test('a custom size accepts a decimal comma', async () => {
  const { api } = await openKegForm();
  fireEvent.changeText(screen.getByLabelText('Size in litres'), '19,5');

  await pressButtons('Add keg');

  await screen.findByText('Keg added to stock');
  expect(api.read(kegsStore).at(-1)?.sizeMl).toBe(19_500);
});

test('a size above 60 L is refused at its field', async () => {
  await openKegForm();
  fireEvent.changeText(screen.getByLabelText('Size in litres'), '61');

  await pressButtons('Add keg');

  expect(await screen.findByText('Enter a value between 1 and 60')).toBeOnTheScreen();
});

test('without products the keg form leads to the product form', async () => {
  const api = createFakeApi();
  api.read(productsStore).length = 0;
  const app = await renderApp({ api, user: 'manager', route: 'KegForm' });

  await pressButtons('Add product');

  expect(app.getRouteName()).toBe('ProductForm');
});

test('a stock keg goes on a free tap', async () => {
  await openKeg('keg-ipa-stock');
  await pressButtons('Put on a tap');
  await choose(/No keg/);

  await pressButtons('Put on this tap');

  expect(await screen.findByText('Tap 3')).toBeOnTheScreen();
});

test('a keg that is taken off its tap shows as opened', async () => {
  await openKeg('keg-pils');
  await pressButtons('Take off');

  await pressButtons('Take off the tap');

  expect(await screen.findByText('Opened')).toBeOnTheScreen();
});

test('a keg that is marked empty shows its yield', async () => {
  await openKeg('keg-ipa');
  await pressButtons('Mark empty');

  await pressButtons('Mark as empty');

  expect(await screen.findByLabelText('Yield: 92%')).toBeOnTheScreen();
});

test('a correction appears in the history with its reason', async () => {
  await openKeg('keg-pils');
  await pressButtons('Correct level');
  fireEvent.changeText(await screen.findByLabelText('Litres left'), '18,5');
  fireEvent.changeText(screen.getByLabelText('Reason'), 'Leaking coupler');

  await pressButtons('Save level');

  expect(await screen.findByText('was 21 L')).toBeOnTheScreen();
  expect(screen.getByText('Leaking coupler')).toBeOnTheScreen();
});
