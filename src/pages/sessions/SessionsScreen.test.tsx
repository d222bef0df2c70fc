import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeApi } from '../../../dev/fakeApi';
import { CARD_IDS } from '../../../dev/fakeApi/state/cards';
import { findOpenSession } from '../../../dev/fakeApi/state/sessions';
import { pressButtons } from '../../../dev/testing/pressButtons';
import { renderApp } from '../../../dev/testing/renderApp';

const renderSessions = (api = createFakeApi()) =>
  renderApp({ api, user: 'operator', route: 'Sessions' });

async function chooseCard(name: RegExp) {
  await pressButtons('New session');
  fireEvent.press(await screen.findByRole('tab', { name: 'Search' }));
  await pressButtons(name, 'Open session');
}

test('an open session shows its holder, start and totals', async () => {
  await renderSessions();

  expect(screen.getByRole('button', { name: /Ana Pop/ })).toHaveTextContent(
    /Since 20:48 · 2 pours.*26\.54 RON.*580 ml/,
  );
});

test('closed sessions are grouped by business day', async () => {
  await renderSessions();

  fireEvent.press(screen.getByRole('tab', { name: 'Closed' }));

  expect(await screen.findByText('Guest ·· 4242')).toBeOnTheScreen();
  expect(screen.getByText('Thursday, 7 January')).toBeOnTheScreen();
});

test('choosing a card opens a session for it', async () => {
  const { api } = await renderSessions();

  await chooseCard(/Card ·· 5556/);

  expect(await screen.findByText('Session opened')).toBeOnTheScreen();
  expect(findOpenSession(api.read, CARD_IDS.blank)).toBeDefined();
});

test('a card that has an open session is refused inside the sheet', async () => {
  await renderSessions();

  await chooseCard(/Virtual card ·· 4821/);

  expect(await screen.findByText('This card already has an open session')).toBeOnTheScreen();
});

test('no session can be opened offline', async () => {
  const app = await renderSessions();

  await app.setOnline(false);

  expect(screen.getByRole('button', { name: 'New session' })).toBeDisabled();
});

test('an operator is not offered the service pours', async () => {
  await renderSessions();

  expect(screen.queryByRole('button', { name: 'Service pours' })).toBeNull();
});

test('a failed load offers a retry', async () => {
  const api = createFakeApi();
  api.failNext('get', '/venues/{venue_id}/sessions');
  await renderSessions(api);

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Ana Pop')).toBeOnTheScreen();
});
