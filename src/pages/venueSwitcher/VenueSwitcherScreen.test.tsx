import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeApi } from '../../../dev/fakeApi';
import { invitationsStore, VENUE_IDS } from '../../../dev/fakeApi/state/identity';
import { renderApp } from '../../../dev/testing/renderApp';
import testLogins from '../../../dev/testLogins.json';

function renderInvitation() {
  const api = createFakeApi();
  api.read(invitationsStore).push({
    id: 'invitation-curtea',
    email: testLogins.regular.email,
    venueId: VENUE_IDS.curtea,
    role: 'operator',
    expiresAt: '2027-01-12T10:00:00Z',
  });
  return renderApp({ api, route: 'VenueSwitcher' });
}

test('choosing a venue opens its staff tabs', async () => {
  await renderApp({ user: 'operator', mode: 'customer', route: 'VenueSwitcher' });

  fireEvent.press(screen.getByRole('radio', { name: /Hala 9/ }));

  expect(await screen.findByRole('tab', { name: 'Scan' })).toBeVisible();
});

test('choosing Customer opens the customer tabs', async () => {
  await renderApp({ user: 'operator', route: 'VenueSwitcher' });

  fireEvent.press(screen.getByRole('radio', { name: /Customer/ }));

  expect(await screen.findByRole('tab', { name: 'Code' })).toBeVisible();
});

test('choosing the current venue closes the screen', async () => {
  const app = await renderApp({ user: 'operator', route: 'VenueSwitcher' });

  fireEvent.press(screen.getByRole('radio', { name: /Hala 9/, checked: true }));

  await screen.findByRole('tab', { name: 'Scan' });
  expect(app.getRouteName()).toBe('Account');
});

test('accepting an invitation opens that venue', async () => {
  await renderInvitation();

  fireEvent.press(screen.getByRole('button', { name: 'Accept the invitation to Curtea Berii' }));

  expect(await screen.findByRole('tab', { name: 'Scan' })).toBeVisible();
});

test('declining an invitation removes it', async () => {
  await renderInvitation();

  fireEvent.press(screen.getByRole('button', { name: 'Decline the invitation to Curtea Berii' }));
  fireEvent.press(await screen.findByLabelText('Decline'));

  expect(await screen.findByText("You're not on a venue's team")).toBeVisible();
});

test('an operator who leaves the venue returns to the customer tabs', async () => {
  await renderApp({ user: 'operator', route: 'VenueSwitcher' });

  fireEvent.press(screen.getByRole('button', { name: 'Leave Hala 9' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Leave' }));

  expect(await screen.findByRole('tab', { name: 'Code' })).toBeVisible();
});
