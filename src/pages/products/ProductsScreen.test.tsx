import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeApi } from '../../../dev/fakeApi';
import { productsStore } from '../../../dev/fakeApi/state/taproom';
import { pressButtons } from '../../../dev/testing/pressButtons';
import { renderApp } from '../../../dev/testing/renderApp';

const openProducts = (api = createFakeApi()) =>
  renderApp({ api, user: 'manager', route: 'Products' });

async function fillNewProduct(abv: string) {
  await pressButtons('Add product');
  fireEvent.changeText(await screen.findByLabelText('Name'), ' Toamna ');
  fireEvent.changeText(screen.getByLabelText('Price per 100 ml'), '4,4');
  fireEvent.changeText(screen.getByLabelText('ABV'), abv);
}

test.each(['5,2', '5.2%'])('a product with the ABV %s is saved and listed', async (abv) => {
  const { api } = await openProducts();
  await fillNewProduct(abv);
  fireEvent.press(screen.getByRole('radio', { name: 'Amber' }));

  await pressButtons('Add product');

  expect(await screen.findByText('4.40 RON')).toBeOnTheScreen();
  expect(api.read(productsStore).at(-1)).toMatchObject({
    name: 'Toamna',
    style: '',
    abv: 5.2,
    color: 'amber',
  });
});

test('an ABV above 20 is refused before any request', async () => {
  const { api } = await openProducts();
  await fillNewProduct('21');

  await pressButtons('Add product');

  expect(await screen.findByText('Enter a value between 0 and 20')).toBeOnTheScreen();
  expect(api.getRequests('post', '/venues/{venue_id}/products')).toEqual([]);
});

test("the server's refusal of the alcoholic flag is shown and the input is kept", async () => {
  await openProducts();
  await fillNewProduct('5');
  fireEvent.press(screen.getByRole('switch', { name: 'Alcoholic' }));

  await pressButtons('Add product');

  expect(await screen.findByText(/must be marked as alcoholic/)).toBeOnTheScreen();
  expect(screen.getByLabelText('ABV')).toHaveDisplayValue('5');
});

test('a changed price appears in the list', async () => {
  await openProducts();
  await pressButtons(/Someș Pils/);
  fireEvent.changeText(await screen.findByLabelText('Price per 100 ml'), '3,95');

  await pressButtons('Save');

  expect(await screen.findByText('3.95 RON')).toBeOnTheScreen();
});

test('a product on tap explains why it cannot be archived', async () => {
  await openProducts();

  await pressButtons(/Someș Pils/);

  expect(await screen.findByText(/first take its kegs off the taps/)).toBeOnTheScreen();
});

test('an archived product can be restored', async () => {
  await openProducts();
  await pressButtons(/Cărbune/);
  await pressButtons('Archive product');
  await pressButtons('Archive');

  await pressButtons('Restore product');

  expect(await screen.findByRole('button', { name: 'Archive product' })).toBeOnTheScreen();
});

test('a venue without products sees the empty state', async () => {
  const api = createFakeApi();
  api.read(productsStore).length = 0;

  await openProducts(api);

  expect(await screen.findByText('No products yet')).toBeOnTheScreen();
});

test('adding a product is disabled offline', async () => {
  const app = await openProducts();

  await app.setOnline(false);

  expect(screen.getByRole('button', { name: 'Add product' })).toBeDisabled();
});
