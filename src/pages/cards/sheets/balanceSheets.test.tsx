import { fireEvent, screen } from '@testing-library/react-native';

import { CARD_IDS } from '../../../../dev/fakeApi/state/cards';
import { renderCardDetail } from '../../../../dev/testing/cardDetail';
import { pressButtons } from '../../../../dev/testing/pressButtons';
import { advanceTime } from '../../../../dev/testing/renderApp';

const RECONNECTION_MS = 12_000;

async function typeAmount(text: string) {
  fireEvent.changeText(await screen.findByLabelText('Amount'), text);
}

describe('load', () => {
  async function openLoadSheet() {
    const app = await renderCardDetail(CARD_IDS.virtual);
    await pressButtons('Load');
    fireEvent.press(await screen.findByRole('radio', { name: '100' }));
    return app;
  }

  test('a preset shows the new balance and loads it', async () => {
    await openLoadSheet();
    expect(await screen.findByText('New balance 161.40 RON')).toBeOnTheScreen();

    await pressButtons('Load 100.00 RON');

    expect(await screen.findByText('161.40')).toBeOnTheScreen();
  });

  test('a typed amount with a decimal comma is sent with its payment method', async () => {
    const { api } = await openLoadSheet();
    await typeAmount(' 19,99 ');
    fireEvent.press(screen.getByRole('radio', { name: 'Bank card' }));

    await pressButtons('Load 19.99 RON');

    await screen.findByText('Loaded 19.99 RON');
    expect(api.getRequests('post', '/cards/{card_id}/load')).toMatchObject([
      { body: { amountMinor: 1999, paymentMethod: 'bank_card' } },
    ]);
  });

  test('three decimals are refused at the field', async () => {
    await openLoadSheet();
    await typeAmount('1.000');

    await pressButtons('Load card');

    expect(await screen.findByText('Use at most two decimals')).toBeOnTheScreen();
  });

  test('pressing submit twice moves money once', async () => {
    const { card } = await openLoadSheet();
    const button = await screen.findByRole('button', { name: 'Load 100.00 RON' });

    fireEvent.press(button);
    fireEvent.press(button);

    await screen.findByText('Loaded 100.00 RON');
    expect(card.balanceMinor).toBe(16_140);
  });

  test('retrying after a lost response moves money once', async () => {
    const { api, card } = await openLoadSheet();
    api.failNext('post', '/cards/{card_id}/load', 'lostResponse');
    await pressButtons('Load 100.00 RON');
    await advanceTime(RECONNECTION_MS);

    await pressButtons('Load 100.00 RON');

    await screen.findByText('Loaded 100.00 RON');
    expect(card.balanceMinor).toBe(16_140);
  });

  test('after a lost response, a load from the new balance is a new load', async () => {
    const { api, card } = await openLoadSheet();
    api.failNext('post', '/cards/{card_id}/load', 'lostResponse');
    await pressButtons('Load 100.00 RON');
    await advanceTime(RECONNECTION_MS);
    await pressButtons('Close');
    await advanceTime(RECONNECTION_MS);
    await screen.findByText('161.40');
    await pressButtons('Load');
    fireEvent.press(await screen.findByRole('radio', { name: '100' }));

    await pressButtons('Load 100.00 RON');

    await screen.findByText('Loaded 100.00 RON');
    expect(card.balanceMinor).toBe(26_140);
  });

  test('a second load of the same amount is a new load', async () => {
    const { card } = await openLoadSheet();
    await pressButtons('Load 100.00 RON');
    await advanceTime(1000);
    await advanceTime(1000);
    await pressButtons('Load');
    fireEvent.press(await screen.findByRole('radio', { name: '100' }));

    await pressButtons('Load 100.00 RON');

    await screen.findByText('261.40');
    expect(card.balanceMinor).toBe(26_140);
  });
});

describe('adjustment', () => {
  async function deduct(amountText: string, reason: string) {
    const app = await renderCardDetail(CARD_IDS.virtual);
    await pressButtons('Adjust');
    fireEvent.press(await screen.findByRole('radio', { name: 'Deduct' }));
    await typeAmount(amountText);
    fireEvent.changeText(screen.getByLabelText('Reason'), reason);
    await pressButtons('Save adjustment');
    return app;
  }

  test('a deduction is listed with its reason', async () => {
    await deduct('1,4', 'Broken glass');

    expect(await screen.findByText('Broken glass · by Radu Stan')).toBeOnTheScreen();
    expect(screen.getByText('60.00')).toBeOnTheScreen();
  });

  test('a reason is required', async () => {
    await deduct('1', 'ab');

    expect(await screen.findByText('Enter at least 3 characters')).toBeOnTheScreen();
  });

  test('a refused deduction keeps the input', async () => {
    await deduct('500', 'Broken glass');

    expect(await screen.findByText('Not enough balance')).toBeOnTheScreen();
    expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Broken glass');
  });
});

describe('refund', () => {
  test('it offers the paid part of the balance', async () => {
    const { card } = await renderCardDetail(CARD_IDS.walkIn);

    await pressButtons(/More actions/, /Pay back up to/, 'Refund 40.00 RON');

    await screen.findByText('Refunded. Pay out 40.00 RON');
    expect(card.balanceMinor).toBe(1000);
  });

  test('retrying after a lost response still names the amount to pay out', async () => {
    const { api } = await renderCardDetail(CARD_IDS.walkIn);
    api.failNext('post', '/cards/{card_id}/refund', 'lostResponse');
    await pressButtons(/More actions/, /Pay back up to/, 'Refund 40.00 RON');
    await advanceTime(RECONNECTION_MS);

    await pressButtons('Refund 40.00 RON');

    expect(await screen.findByText('Refunded. Pay out 40.00 RON')).toBeOnTheScreen();
  });
});

describe('return', () => {
  async function openReturnSheet() {
    const app = await renderCardDetail(CARD_IDS.walkIn);
    await pressButtons(/More actions/, /Return card/);
    await screen.findByText('To pay out');
    return app;
  }

  test('it leaves nothing of the guest on the screen', async () => {
    await openReturnSheet();

    await pressButtons('Pay out 40.00 RON and reset');

    expect(await screen.findByText('No transactions yet')).toBeOnTheScreen();
  });

  test('a balance that changed meanwhile is shown before anything is paid', async () => {
    const { card } = await openReturnSheet();
    card.balanceMinor = 3000;
    await advanceTime(RECONNECTION_MS);

    await pressButtons('Pay out 40.00 RON and reset');

    expect(
      await screen.findByRole('button', { name: 'Pay out 20.00 RON and reset' }),
    ).toBeOnTheScreen();
    expect(card.balanceMinor).toBe(3000);
  });

  test('retrying after a lost response still names the amount to pay out', async () => {
    const { api } = await openReturnSheet();
    api.failNext('post', '/cards/{card_id}/return', 'lostResponse');
    await pressButtons('Pay out 40.00 RON and reset');
    await advanceTime(RECONNECTION_MS);

    await pressButtons('Pay out 40.00 RON and reset');

    expect(await screen.findByText('Card returned. Pay out 40.00 RON')).toBeOnTheScreen();
  });
});
