import { fireEvent, screen } from '@testing-library/react-native';

import { verificationsStore } from '../../../dev/fakeApi/state/ageVerifications';
import { CARD_IDS } from '../../../dev/fakeApi/state/cards';
import { advanceTime, renderApp } from '../../../dev/testing/renderApp';

const renderCheck = (cardId: string) =>
  renderApp({ user: 'operator', route: 'CardAgeCheck', params: { cardId } });

test('a walk-in guest is approved on the spot', async () => {
  const app = await renderCheck(CARD_IDS.walkIn);

  fireEvent.changeText(await screen.findByLabelText('Year of birth'), '1990');
  fireEvent.press(screen.getByRole('button', { name: 'Approve' }));

  await screen.findByText('Age verified');
  expect(app.api.read(verificationsStore)[0]).toMatchObject({
    cardId: CARD_IDS.walkIn,
    status: 'verified',
  });
  expect(app.getRouteName()).not.toBe('CardAgeCheck');
});

test('abandoning the check leaves no request', async () => {
  const app = await renderCheck(CARD_IDS.walkIn);
  await screen.findByText('Walk-in guest');

  fireEvent.press(screen.getByRole('button', { name: 'Back' }));
  await advanceTime(1);

  expect(app.api.getRequests('post', '/venues/{venue_id}/age-verifications')).toEqual([]);
});

test("a verified holder's verification can be revoked", async () => {
  await renderCheck(CARD_IDS.virtual);

  fireEvent.press(await screen.findByRole('button', { name: 'Revoke verification' }));
  fireEvent.changeText(await screen.findByLabelText('Reason'), 'ID mismatch');
  fireEvent.press(screen.getByRole('button', { name: 'Revoke' }));

  expect(await screen.findByText('Revoked 8 Jan 2027. Reason: ID mismatch')).toBeVisible();
});
