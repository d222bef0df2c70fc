import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeApi } from '../../../dev/fakeApi';
import { Refusal } from '../../../dev/fakeApi/errors';
import { defineRoute } from '../../../dev/fakeApi/router';
import { createFakeDevice } from '../../../dev/fakeDevice';
import type { FakeDeviceOptions } from '../../../dev/fakeDevice/state';
import { advanceTime, renderApp } from '../../../dev/testing/renderApp';

const credential = {
  provider: 'google',
  code: 'code',
  codeVerifier: 'verifier',
  nonce: 'nonce',
} as const;

async function submitEmail(email: string) {
  fireEvent.changeText(screen.getByLabelText('Email'), email);
  fireEvent.press(screen.getByRole('button', { name: 'Send me a code' }));
  await advanceTime(1);
}

function renderWithProviders(deviceOptions: Partial<FakeDeviceOptions>) {
  const api = createFakeApi();
  const items = (['apple', 'google'] as const).map((provider) => ({
    provider,
    clientId: 'client',
    authorizationEndpoint: 'https://issuer.invalid/authorize',
    redirectUri: 'https://api.halba.invalid/auth/social/callback',
  }));
  api.override(defineRoute('get', '/auth/providers', () => ({ items })));
  return renderApp({ user: null, api, device: createFakeDevice(deviceOptions) });
}

async function pressGoogle() {
  fireEvent.press(await screen.findByRole('button', { name: 'Continue with Google' }));
  await advanceTime(1);
}

test.each([
  [2, 'Good evening'],
  [8, 'Good morning'],
  [12, 'Good afternoon'],
  [18, 'Good evening'],
])('at hour %i the greeting is "%s"', async (hour, greeting) => {
  jest.setSystemTime(new Date(2027, 0, 8, hour));
  await renderApp({ user: null });

  expect(screen.getByText(greeting)).toBeOnTheScreen();
});

test('a typed address is normalised and leads to the code', async () => {
  await renderApp({ user: null });

  await submitEmail(' Ana@Example.COM ');

  expect(await screen.findByLabelText('Sign-in code')).toBeOnTheScreen();
  expect(screen.getByText('ana@example.com')).toBeOnTheScreen();
});

test('a malformed address is a field error before any request', async () => {
  const { api } = await renderApp({ user: null });

  await submitEmail('ana@example');

  expect(await screen.findByText(/Enter an email address/)).toBeOnTheScreen();
  expect(api.getRequests('post', '/auth/email/request')).toHaveLength(0);
});

test('a timeout shows a retry message, and the retry needs no retyping', async () => {
  const app = await renderApp({ user: null });
  app.api.failNext('post', '/auth/email/request', 'timeout');
  await submitEmail('ana@example.com');
  expect(await screen.findByText(/taking too long to answer. Try again/)).toBeOnTheScreen();

  await advanceTime(2000);
  fireEvent.press(screen.getByRole('button', { name: 'Send me a code' }));

  expect(await screen.findByLabelText('Sign-in code')).toBeOnTheScreen();
});

test("a refusal shows the server's message", async () => {
  const { api } = await renderApp({ user: null });
  api.failNext(
    'post',
    '/auth/email/request',
    new Refusal(429, 'rate_limited', 'Too many attempts.'),
  );

  await submitEmail('ana@example.com');

  expect(await screen.findByText('Too many attempts.')).toBeOnTheScreen();
});

test('the language link switches to Romanian', async () => {
  await renderApp({ user: null });

  fireEvent.press(screen.getByRole('button', { name: 'Română' }));

  expect(await screen.findByRole('button', { name: 'Trimite-mi un cod' })).toBeOnTheScreen();
});

test('a field error follows a change of language', async () => {
  await renderApp({ user: null });
  await submitEmail('ana@example');

  fireEvent.press(screen.getByRole('button', { name: 'Română' }));

  expect(await screen.findByText(/Scrie o adresă de e-mail/)).toBeOnTheScreen();
});

test('Privacy opens without an account', async () => {
  await renderApp({ user: null });

  fireEvent.press(screen.getByRole('button', { name: 'Privacy' }));

  expect(await screen.findByText('Never stored or logged')).toBeOnTheScreen();
});

test('no provider is offered when the server has none', async () => {
  await renderApp({ user: null });

  expect(screen.queryByText(/Continue with/)).toBeNull();
});

test('the providers are requested again after a failure', async () => {
  const api = createFakeApi();
  api.failNext('get', '/auth/providers');
  await renderApp({ user: null, api });

  await advanceTime(5000);

  expect(api.getRequests('get', '/auth/providers')).toHaveLength(2);
});

test('Apple is not offered on a phone that lacks it', async () => {
  await renderWithProviders({ socialProviders: ['google'] });

  expect(await screen.findByText('Continue with Google')).toBeOnTheScreen();
  expect(screen.queryByText('Continue with Apple')).toBeNull();
});

test("the provider's credential signs in", async () => {
  const { api } = await renderWithProviders({
    socialSignInResult: { status: 'authorized', credential },
  });

  await pressGoogle();

  expect(await screen.findByText('What should we call you?')).toBeOnTheScreen();
  expect(api.getRequests('post', '/auth/social')).toMatchObject([{ body: credential }]);
});

test('a cancelled prompt shows no error and sends nothing', async () => {
  const { api } = await renderWithProviders({ socialSignInResult: { status: 'cancelled' } });

  await pressGoogle();

  expect(screen.queryByRole('alert')).toBeNull();
  expect(api.getRequests('post', '/auth/social')).toHaveLength(0);
});

test('a provider error suggests email sign-in', async () => {
  await renderWithProviders({ socialSignInResult: new Error('server_error') });

  await pressGoogle();

  expect(await screen.findByText(/Try again, or use your email/)).toBeOnTheScreen();
});

test("a refused credential shows the server's message", async () => {
  const { api } = await renderWithProviders({
    socialSignInResult: { status: 'authorized', credential },
  });
  api.failNext('post', '/auth/social', new Refusal(409, 'email_sign_in_required', 'Use a code.'));

  await pressGoogle();

  expect(await screen.findByText('Use a code.')).toBeOnTheScreen();
});
