import { fireEvent, screen } from '@testing-library/react-native';

import { SESSION_IDS } from '../../../dev/fakeApi/state/sessions';
import { renderApp } from '../../../dev/testing/renderApp';

const renderSession = (user: 'operator' | 'manager', sessionId = SESSION_IDS.open) =>
  renderApp({ user, route: 'SessionDetail', params: { sessionId } });

async function openPour() {
  fireEvent.press(await screen.findByRole('button', { name: /Someș Pils/ }));
  await screen.findByText('Price per 100 ml');
}

async function voidPour(reason: string) {
  await openPour();
  fireEvent.press(screen.getByRole('button', { name: 'Void pour' }));
  fireEvent.changeText(await screen.findByLabelText('Reason'), reason);
  fireEvent.press(screen.getByRole('button', { name: 'Void pour' }));
}

test('a confirmed close ends the session', async () => {
  const { api } = await renderSession('operator');

  fireEvent.press(screen.getByRole('button', { name: 'Close session' }));
  await screen.findByText('Close this session?');
  fireEvent.press(screen.getAllByRole('button', { name: 'Close session' }).at(-1)!);

  expect(await screen.findByText('Session closed')).toBeOnTheScreen();
  expect(api.getRequests('post', '/sessions/{session_id}/close')).toHaveLength(1);
});

test('a closed session cannot be closed again', async () => {
  await renderSession('operator', SESSION_IDS.closed);

  expect(screen.queryByRole('button', { name: 'Close session' })).toBeNull();
});

test('a pour shows its unbilled volume', async () => {
  await renderSession('operator', SESSION_IDS.closed);

  expect(await screen.findByText('40 ml unbilled')).toBeOnTheScreen();
});

test('a voided pour leaves the totals', async () => {
  await renderSession('manager');

  await voidPour('All foam');

  expect(await screen.findByText('250 ml · 1 pour')).toBeOnTheScreen();
  expect(screen.getByText('Voided')).toBeOnTheScreen();
});

test('a failed void keeps its reason', async () => {
  const { api } = await renderSession('manager');
  api.failNext('post', '/pours/{pour_id}/void');

  await voidPour('All foam');

  expect(await screen.findByText('The service is unavailable')).toBeOnTheScreen();
  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('All foam');
});

test('an operator is not offered a void', async () => {
  await renderSession('operator');

  await openPour();

  expect(screen.queryByRole('button', { name: 'Void pour' })).toBeNull();
});
