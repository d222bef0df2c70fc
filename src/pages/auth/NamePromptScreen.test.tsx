import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeApi } from '../../../dev/fakeApi';
import { findById } from '../../../dev/fakeApi/errors';
import { USER_IDS, usersStore } from '../../../dev/fakeApi/state/identity';
import { renderApp } from '../../../dev/testing/renderApp';

async function renderNamePrompt(suggestedName = '') {
  const api = createFakeApi();
  const user = findById(api.read(usersStore), USER_IDS.newCustomer);
  Object.assign(user, { displayName: suggestedName, namePromptPending: true });
  await renderApp({ api, user: 'newCustomer' });
  return { api, user };
}

test('a typed name is saved and leads to Home', async () => {
  const { user } = await renderNamePrompt();

  fireEvent.changeText(screen.getByLabelText('Name'), ' Ilinca Dobre ');
  fireEvent.press(screen.getByRole('button', { name: 'Continue' }));

  await screen.findByRole('tab', { name: 'Home' });
  expect(user.displayName).toBe('Ilinca Dobre');
});

test("skipping does not keep a provider's suggestion", async () => {
  const { user } = await renderNamePrompt('Mihai Ionescu');

  fireEvent.press(screen.getByRole('button', { name: 'Skip for now' }));

  await screen.findByRole('tab', { name: 'Home' });
  expect(user.displayName).toBe('');
});

test('a failed save keeps the name', async () => {
  const { api } = await renderNamePrompt();
  api.failNext('patch', '/me');

  fireEvent.changeText(screen.getByLabelText('Name'), 'Ilinca');
  fireEvent.press(screen.getByRole('button', { name: 'Continue' }));

  expect(await screen.findByText('The service is unavailable')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ilinca');
});
