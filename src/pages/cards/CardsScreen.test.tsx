import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeApi } from '../../../dev/fakeApi';
import { CARD_NUMBERS, cardsStore } from '../../../dev/fakeApi/state/cards';
import { pressButtons } from '../../../dev/testing/pressButtons';
import { advanceTime, renderApp } from '../../../dev/testing/renderApp';

async function search(text: string) {
  const app = await renderApp({ user: 'operator', route: 'Cards' });
  fireEvent.changeText(screen.getByLabelText('Name, number or last 4'), text);
  await advanceTime(1000);
  await advanceTime(1);
  return app;
}

test("searching by holder leads to that holder's card", async () => {
  const app = await search('ana');
  expect(screen.queryByText('Card ·· 4242')).toBeNull();

  await pressButtons(/Ana Pop/);

  await screen.findByText('Transactions');
  expect(app.getRouteName()).toBe('CardDetail');
});

test("acceptance check 12: another venue's card gives no result", async () => {
  await search(CARD_NUMBERS.otherVenue);

  expect(await screen.findByText('No results')).toBeOnTheScreen();
});

test('clearing a filter without results brings the cards back', async () => {
  await renderApp({ user: 'operator', route: 'Cards' });
  fireEvent.press(screen.getByRole('checkbox', { name: 'Blocked' }));
  await screen.findByText('Nothing matches “Blocked”.');

  await pressButtons('Clear filters');

  expect(await screen.findByText('Ana Pop')).toBeOnTheScreen();
});

test('a venue without cards is told how to get some', async () => {
  const api = createFakeApi();
  api.read(cardsStore).length = 0;

  await renderApp({ api, user: 'operator', route: 'Cards' });

  expect(await screen.findByText('No cards yet')).toBeOnTheScreen();
});
