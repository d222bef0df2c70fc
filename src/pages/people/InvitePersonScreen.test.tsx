import { fireEvent, screen } from '@testing-library/react-native';

import testLogins from '../../../dev/testLogins.json';
import { renderApp } from '../../../dev/testing/renderApp';

async function inviteManager(email: string) {
  await renderApp({ user: 'manager', route: 'InvitePerson' });
  fireEvent.changeText(screen.getByLabelText('Email'), email);
  fireEvent.press(screen.getByRole('radio', { name: /^Manager/ }));
  fireEvent.press(screen.getByRole('button', { name: 'Send invitation' }));
}

test('a sent invitation is listed with its role', async () => {
  await inviteManager(' Dan@Example.COM ');

  expect(await screen.findByRole('button', { name: /dan@example.com/ })).toHaveTextContent(
    /Manager/,
  );
});

test("a member's address is refused at the field and kept", async () => {
  await inviteManager(testLogins.operator.email);

  expect(await screen.findByText('This person is already on the team.')).toBeVisible();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(testLogins.operator.email);
});
