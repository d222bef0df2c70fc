import { fireEvent, screen } from '@testing-library/react-native';

import { pendingDeletionsStore, SIGN_IN_CODE } from '../../../dev/fakeApi/state/accounts';
import { USER_IDS } from '../../../dev/fakeApi/state/identity';
import { advanceTime, renderApp } from '../../../dev/testing/renderApp';
import testLogins from '../../../dev/testLogins.json';

const renderCodeEntry = () =>
  renderApp({ user: null, route: 'CodeEntry', params: { email: testLogins.regular.email } });

async function enterCode(text: string) {
  fireEvent.changeText(screen.getByLabelText('Sign-in code'), text);
  for (let step = 0; step < 3; step += 1) await advanceTime(1);
}

test.each(['012345', '012 345', 'Your Halba sign-in code is 012345. It works for 10 minutes.'])(
  'entering "%s" signs in without a press',
  async (text) => {
    const app = await renderCodeEntry();

    await enterCode(text);

    expect(app.getRouteName()).toBe('Home');
  },
);

test('a pasted code replaces the digits typed before it', async () => {
  const app = await renderCodeEntry();
  await enterCode('98');

  await enterCode('98012 345');

  expect(app.getRouteName()).toBe('Home');
});

test('five digits are not submitted', async () => {
  const { api } = await renderCodeEntry();

  await enterCode('01234');

  expect(api.getRequests('post', '/auth/email/verify')).toHaveLength(0);
});

test('a wrong code is explained and cleared', async () => {
  await renderCodeEntry();

  await enterCode('999999');

  expect(screen.getByText('That code is wrong or has expired.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue('');
});

test('after an outage the same code is submitted with one press', async () => {
  const app = await renderCodeEntry();
  app.api.failNext('post', '/auth/email/verify');
  await enterCode(SIGN_IN_CODE);

  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));

  await screen.findByRole('tab', { name: 'Home' });
  expect(app.api.getRequests('post', '/auth/email/verify')).toHaveLength(2);
});

test('a new code can be requested every 30 seconds', async () => {
  const { api } = await renderCodeEntry();
  expect(screen.queryByText('Send a new code')).toBeNull();
  await advanceTime(30_000);

  fireEvent.press(screen.getByRole('button', { name: 'Send a new code' }));

  expect(await screen.findByText('You can ask for a new code in 30 s')).toBeOnTheScreen();
  expect(api.getRequests('post', '/auth/email/request')).toHaveLength(1);
});

test('a sign-in that cancels a deletion says so', async () => {
  const { api } = await renderCodeEntry();
  api.read(pendingDeletionsStore).add(USER_IDS.customer);

  await enterCode(SIGN_IN_CODE);

  expect(await screen.findByText(/Your account won't be deleted/)).toBeOnTheScreen();
});
