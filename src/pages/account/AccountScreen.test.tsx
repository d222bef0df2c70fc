import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeApi } from '../../../dev/fakeApi';
import { invitationsStore, VENUE_IDS } from '../../../dev/fakeApi/state/identity';
import { renderApp } from '../../../dev/testing/renderApp';
import testLogins from '../../../dev/testLogins.json';

test('a customer sees the profile and no staff mode', async () => {
  await renderApp({ route: 'Account' });

  expect(screen.getByText(testLogins.regular.email)).toBeOnTheScreen();
  expect(screen.queryByText('Your venues')).toBeNull();
});

test('an invitation leads a customer to the venue switcher', async () => {
  const api = createFakeApi();
  api.read(invitationsStore).push({
    id: 'invitation',
    email: testLogins.regular.email,
    venueId: VENUE_IDS.curtea,
    role: 'operator',
    expiresAt: '2027-01-15T00:00:00Z',
  });
  const app = await renderApp({ api, route: 'Account' });

  fireEvent.press(screen.getByText('1 invitation'));

  expect(app.getRouteName()).toBe('VenueSwitcher');
});

test.each([
  ['customer', /^Staff/, 'Today'],
  ['staff', /^Customer/, 'Home'],
] as const)('an operator in %s mode switches to the other', async (mode, optionName, tabName) => {
  await renderApp({ user: 'operator', mode, route: 'Account' });

  fireEvent.press(screen.getByRole('radio', { name: optionName }));

  expect(await screen.findByRole('tab', { name: tabName })).toBeOnTheScreen();
});

test('an edited name appears on the profile', async () => {
  const app = await renderApp({ route: 'Account' });
  fireEvent.press(screen.getByRole('button', { name: 'Edit name' }));

  fireEvent.changeText(await screen.findByLabelText('Name'), 'Ana Popescu');
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText('Ana Popescu')).toBeOnTheScreen();
  expect(app.getRouteName()).toBe('Account');
});
