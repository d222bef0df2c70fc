import { fireEvent, screen } from '@testing-library/react-native';

import { happyHoursStore } from '../../../dev/fakeApi/state/taproom';
import { pressButtons } from '../../../dev/testing/pressButtons';
import { renderApp } from '../../../dev/testing/renderApp';

const openHappyHours = () => renderApp({ user: 'manager', route: 'HappyHours' });

const check = async (name: string) =>
  fireEvent.press(await screen.findByRole('checkbox', { name }));

async function fillNewHappyHour() {
  await pressButtons('Add happy hour');
  fireEvent.changeText(await screen.findByLabelText('Name'), 'After work');
  fireEvent.changeText(screen.getByLabelText('Discount'), '15%');
}

test('a running happy hour says when it ends', async () => {
  await openHappyHours();

  expect(await screen.findByText('On now, until 01:00')).toBeOnTheScreen();
});

test('a happy hour is saved with its days and chosen products', async () => {
  const { api } = await openHappyHours();
  await fillNewHappyHour();
  await check('Tue');
  fireEvent.press(screen.getByRole('radio', { name: 'Chosen products' }));
  await check('Someș Pils');

  await pressButtons('Save');

  expect(await screen.findByText('1 product')).toBeOnTheScreen();
  expect(api.read(happyHoursStore).at(-1)).toMatchObject({
    discountPercent: 15,
    weekdays: [2],
    productIds: ['product-pils'],
  });
});

test('a happy hour needs a day', async () => {
  await openHappyHours();
  await fillNewHappyHour();

  await pressButtons('Save');

  expect(await screen.findByText('Choose at least one day')).toBeOnTheScreen();
});

test('an end time before the start time is explained as the next day', async () => {
  await openHappyHours();
  await fillNewHappyHour();
  await pressButtons('Ends: 19:00');

  fireEvent.changeText(await screen.findByLabelText('Ends'), '02:00');

  expect(await screen.findByText('Ends on the next day')).toBeOnTheScreen();
});

test('a changed discount appears in the list', async () => {
  await openHappyHours();
  await pressButtons(/20%/);
  fireEvent.changeText(await screen.findByLabelText('Discount'), '30');

  await pressButtons('Save');

  expect(await screen.findByText('−30%')).toBeOnTheScreen();
});

test('deleting the last happy hour shows the empty state', async () => {
  await openHappyHours();
  await pressButtons('Delete Friday night');

  await pressButtons('Delete');

  expect(await screen.findByText('No happy hours yet')).toBeOnTheScreen();
});
