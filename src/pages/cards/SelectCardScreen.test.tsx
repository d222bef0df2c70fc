import { act, fireEvent, screen } from '@testing-library/react-native';

import { CARD_IDS, CARD_NUMBERS } from '../../../dev/fakeApi/state/cards';
import { issueCardToken } from '../../../dev/fakeApi/state/cardTokens';
import { USER_IDS } from '../../../dev/fakeApi/state/identity';
import { renderCardDetail } from '../../../dev/testing/cardDetail';
import { pressButtons } from '../../../dev/testing/pressButtons';
import { advanceTime } from '../../../dev/testing/renderApp';

async function openSelection(menuItem: RegExp) {
  const app = await renderCardDetail(CARD_IDS.walkIn);
  await pressButtons(/More actions/, menuItem);
  await advanceTime(1);
  return { ...app, showCode: (value: string) => act(() => app.device.controls.showCode(value)) };
}

test('part of a balance is transferred to a card found by search', async () => {
  const app = await openSelection(/Move money/);
  fireEvent.press(screen.getByRole('tab', { name: 'Search' }));
  await pressButtons(/Ana Pop/);
  fireEvent.changeText(await screen.findByLabelText('Amount'), '15');

  await pressButtons('Transfer 15.00 RON');

  expect(await screen.findByText('Transfer to ·· 4821')).toBeOnTheScreen();
  expect(app.card.balanceMinor).toBe(3500);
});

test('retrying a transfer after a lost response moves money once', async () => {
  const app = await openSelection(/Move money/);
  app.showCode(CARD_NUMBERS.blank);
  app.api.failNext('post', '/cards/{card_id}/transfer', 'lostResponse');
  await pressButtons('Transfer 50.00 RON');
  await advanceTime(12_000);

  await pressButtons('Transfer 50.00 RON');

  expect(await screen.findByText('Transferred 50.00 RON')).toBeOnTheScreen();
});

test('a replacement ends on the new card with the balance', async () => {
  const app = await openSelection(/Replace card/);
  app.showCode(CARD_NUMBERS.blank);
  await screen.findByText(/Card ·· 4242 will be blocked/);

  await pressButtons('Replace card');

  expect(await screen.findByText('Transfer from ·· 4242')).toBeOnTheScreen();
  expect(app.navigation.getCurrentRoute()?.params).toEqual({ cardId: CARD_IDS.blank });
});

test('a card with a balance cannot be chosen as a replacement', async () => {
  await renderCardDetail(CARD_IDS.blank);
  await pressButtons(/More actions/, /Replace card/);

  fireEvent.press(await screen.findByRole('tab', { name: 'Search' }));

  expect(await screen.findByRole('button', { name: /4242/ })).toBeDisabled();
});

test("a customer's code links the card", async () => {
  const app = await openSelection(/Link to a customer/);

  app.showCode(issueCardToken(app.api.read, USER_IDS.customer).token);

  expect(await screen.findByText('Linked to Ana Pop')).toBeOnTheScreen();
  expect(app.getRouteName()).toBe('CardDetail');
});
