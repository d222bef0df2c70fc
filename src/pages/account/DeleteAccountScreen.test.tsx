import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeApi } from '../../../dev/fakeApi';
import { Refusal } from '../../../dev/fakeApi/errors';
import { defineRoute } from '../../../dev/fakeApi/router';
import { advanceTime, renderApp } from '../../../dev/testing/renderApp';

const LABELS = {
  en: { open: 'Continue', field: 'Type DELETE to confirm', submit: 'Delete my account' },
  ro: { open: 'Continuă', field: 'Scrie ȘTERGE ca să confirmi', submit: 'Șterge-mi contul' },
};

async function confirmWith(text: string, labels = LABELS.en) {
  fireEvent.press(screen.getByRole('button', { name: labels.open }));
  fireEvent.changeText(await screen.findByLabelText(labels.field), text);
  fireEvent.press(screen.getByRole('button', { name: labels.submit }));
  await advanceTime(1);
}

test('the remaining balances are listed by venue', async () => {
  await renderApp({ route: 'DeleteAccount' });

  expect(screen.getByText('Money left on your cards')).toBeOnTheScreen();
  expect(screen.getByText('Curtea Berii')).toBeOnTheScreen();
});

test('an account without money says so', async () => {
  await renderApp({ user: 'newCustomer', route: 'DeleteAccount' });

  expect(screen.getByText('There is no money left on your cards.')).toBeOnTheScreen();
});

test('deletion cannot start before the balances are known', async () => {
  const api = createFakeApi();
  api.override(
    defineRoute('get', '/me/cards', () => {
      throw new Refusal(503, 'service_unavailable', 'Try again in a moment.');
    }),
  );

  await renderApp({ api, route: 'DeleteAccount' });

  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

test.each([
  ['en', ' delete '],
  ['ro', 'ȘTERGE'],
  ['ro', 'sterge'],
  ['ro', 'Şterge'],
] as const)('in %s "%s" confirms the deletion and signs out', async (language, text) => {
  const app = await renderApp({ route: 'DeleteAccount', language });

  await confirmWith(text, LABELS[language]);

  expect(app.api.getRequests('post', '/me/deletion')).toHaveLength(1);
  expect(app.getRouteName()).toBe('SignIn');
});

test.each(['', 'delet'])('"%s" deletes nothing', async (text) => {
  const { api } = await renderApp({ route: 'DeleteAccount' });

  await confirmWith(text);

  expect(await screen.findByText('Type the word DELETE')).toBeOnTheScreen();
  expect(api.getRequests('post', '/me/deletion')).toHaveLength(0);
});

test('the last manager sees the reason and stays signed in', async () => {
  const app = await renderApp({ user: 'manager', route: 'DeleteAccount' });

  await confirmWith('DELETE');

  expect(await screen.findByText('Make someone else a manager first.')).toBeOnTheScreen();
  expect(app.getRouteName()).toBe('DeleteAccount');
});
