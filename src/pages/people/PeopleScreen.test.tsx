import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeApi } from '../../../dev/fakeApi';
import { CARD_IDS } from '../../../dev/fakeApi/state/cards';
import { invitationsStore, membershipsStore, VENUE_IDS } from '../../../dev/fakeApi/state/identity';
import { advanceTime, renderApp } from '../../../dev/testing/renderApp';

const SHEET_TRANSITION_MS = 1000;

function renderPeople(tab = 'staff') {
  const api = createFakeApi();
  api.read(invitationsStore).push({
    id: 'invitation-expired',
    email: 'dan@example.com',
    venueId: VENUE_IDS.hala,
    role: 'operator',
    expiresAt: '2027-01-05T10:00:00Z',
  });
  return renderApp({ api, user: 'manager', route: 'People', params: { tab } });
}

async function pressButtons(...names: (string | RegExp)[]) {
  for (const name of names) {
    fireEvent.press(await screen.findByRole('button', { name }));
    await advanceTime(SHEET_TRANSITION_MS);
  }
}

test('an operator is promoted after a confirmation', async () => {
  await renderPeople();

  await pressButtons(/Radu Stan/, 'Make manager', 'Make manager');

  expect(await screen.findByRole('button', { name: /Radu Stan/ })).toHaveTextContent(/Manager/);
});

test('a removed person leaves the list', async () => {
  await renderPeople();

  await pressButtons(/Radu Stan/, 'Remove from the team', 'Remove');

  expect(screen.queryByText('Radu Stan')).toBeNull();
});

test('the last manager is told why they cannot leave', async () => {
  const app = await renderPeople();

  await pressButtons(/Ioana Marin \(you\)/, 'Leave Hala 9', 'Leave');

  expect(await screen.findByText('Make someone else a manager first.')).toBeVisible();
  expect(app.api.read(membershipsStore)).toHaveLength(2);
});

test('resending renews an expired invitation', async () => {
  await renderPeople('invitations');

  await pressButtons(/Expired/, 'Resend the email');

  expect(await screen.findByText('Operator · Valid until 15 Jan')).toBeVisible();
});

test('a failed resend is explained in the sheet', async () => {
  const app = await renderPeople('invitations');
  app.api.failNext('post', '/invitations/{invitation_id}/resend');

  await pressButtons(/dan@example.com/, 'Resend the email');

  expect(await screen.findByText('The service is unavailable')).toBeVisible();
});

test('a cancelled invitation leaves the list', async () => {
  await renderPeople('invitations');

  await pressButtons(/dan@example.com/, 'Cancel invitation', 'Cancel invitation');

  expect(await screen.findByText('No open invitations')).toBeVisible();
});

test("a user's sheet opens their card", async () => {
  const app = await renderPeople('users');

  await pressButtons(/Ana Pop/, /Virtual card/);

  expect(app.navigation.getCurrentRoute()).toMatchObject({
    name: 'CardDetail',
    params: { cardId: CARD_IDS.virtual },
  });
});

test('a search narrows the list', async () => {
  await renderPeople();

  fireEvent.changeText(screen.getByLabelText('Search by name or email'), 'radu');
  await advanceTime(1000);

  expect(await screen.findByText('Radu Stan')).toBeVisible();
  expect(screen.queryByText(/Ioana Marin/)).toBeNull();
});
