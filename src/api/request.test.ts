import { onlineManager } from '@tanstack/react-query';

import { createFakeApi } from '../../dev/fakeApi';
import { Refusal } from '../../dev/fakeApi/errors';
import { issueTokens, tokensStore, USER_IDS } from '../../dev/fakeApi/state/identity';
import { createFakeDevice } from '../../dev/fakeDevice';
import { i18n } from '../i18n/i18n';
import { store } from '../redux/store';
import { signOut, startSession } from '../services/authSession';
import { restoreAuthSession, TOKENS_STORAGE_KEY } from './authSession';
import { monitorConnectivity } from './connectivity';
import { configureHttp } from './http';
import { createAuthorizedSource, request } from './request';

let api;
let device;
let stopMonitoring;

const expireAccessTokens = () => (api.read(tokensStore).generation += 1);
const isSignedIn = () => store.getState().auth.isSignedIn;

beforeEach(async () => {
  api = createFakeApi();
  device = createFakeDevice();
  configureHttp('https://api.halba.invalid', api.adapter);
  stopMonitoring = monitorConnectivity(device.network);
  await restoreAuthSession(device);
  await startSession(issueTokens(api.read, USER_IDS.customer));
});

afterEach(async () => {
  stopMonitoring();
  await i18n.changeLanguage('en');
});

describe('token refresh', () => {
  test('five requests that get 401 together cause one refresh and five retries', async () => {
    const earlierCount = api.getRequests('get', '/me').length;
    expireAccessTokens();

    await Promise.all(Array.from({ length: 5 }, () => request('get', '/me')));

    expect(api.getRequests('post', '/auth/refresh')).toHaveLength(1);
    expect(api.getRequests('get', '/me')).toHaveLength(earlierCount + 10);
  });

  test('a 401 that arrives after the refresh causes no second one', async () => {
    expireAccessTokens();
    const release = api.holdNext('get', '/me');
    const slowRequest = request('get', '/me');
    await request('get', '/me');

    release();
    await slowRequest;

    expect(api.getRequests('post', '/auth/refresh')).toHaveLength(1);
  });

  test('the new tokens are stored', async () => {
    expireAccessTokens();

    await request('get', '/me');

    expect(JSON.parse(await device.secureStorage.getItem(TOKENS_STORAGE_KEY))).toEqual(
      issueTokens(api.read, USER_IDS.customer),
    );
  });

  test('a refresh that times out leaves the user signed in and offline', async () => {
    expireAccessTokens();
    api.failNext('post', '/auth/refresh', 'timeout');

    await expect(request('get', '/me')).rejects.toMatchObject({ code: 'timeout' });

    expect(isSignedIn()).toBe(true);
    expect(onlineManager.isOnline()).toBe(false);
  });

  test('a refresh that gets a 503 leaves the user signed in', async () => {
    expireAccessTokens();
    api.failNext('post', '/auth/refresh');

    await expect(request('get', '/me')).rejects.toMatchObject({ status: 503 });

    expect(isSignedIn()).toBe(true);
  });

  test('a refused refresh signs out', async () => {
    expireAccessTokens();
    api.failNext('post', '/auth/refresh', new Refusal(401, 'unauthenticated', 'Sign in again'));

    await expect(request('get', '/me')).rejects.toMatchObject({ status: 401 });

    expect(isSignedIn()).toBe(false);
  });

  test('a download gets an access token that has just been accepted', async () => {
    expireAccessTokens();

    const { headers } = await createAuthorizedSource('/me', {});

    const { accessToken } = issueTokens(api.read, USER_IDS.customer);
    expect(headers.Authorization).toBe(`Bearer ${accessToken}`);
  });
});

describe('a change of user', () => {
  test("A's request in flight delivers nothing once B has signed in", async () => {
    const release = api.holdNext('get', '/me');
    const requestOfA = request('get', '/me');
    await signOut();
    await startSession(issueTokens(api.read, USER_IDS.manager));

    release();

    await expect(requestOfA).rejects.toMatchObject({ code: 'unexpected' });
  });

  test("A's refresh in flight does not replace B's tokens", async () => {
    expireAccessTokens();
    const release = api.holdNext('post', '/auth/refresh');
    const requestOfA = request('get', '/me').catch(() => undefined);
    await jest.advanceTimersByTimeAsync(0);
    const tokensOfB = issueTokens(api.read, USER_IDS.manager);
    await startSession(tokensOfB);

    release();
    await requestOfA;

    expect(JSON.parse(await device.secureStorage.getItem(TOKENS_STORAGE_KEY))).toEqual(tokensOfB);
  });

  test('signing out works without a connection', async () => {
    device.controls.configure({ isOnline: false });

    await signOut();

    expect(await device.secureStorage.getItem(TOKENS_STORAGE_KEY)).toBeNull();
  });
});

describe('the offline state', () => {
  test('a write fails without a request', async () => {
    device.controls.configure({ isOnline: false });

    await expect(request('post', '/auth/sign-out')).rejects.toMatchObject({ code: 'network' });

    expect(api.getRequests('post', '/auth/sign-out')).toEqual([]);
  });

  test('lasts for as long as the server is unreachable', async () => {
    api.setReachable(false);
    await request('get', '/me').catch(() => undefined);

    await jest.advanceTimersByTimeAsync(10_000);

    expect(onlineManager.isOnline()).toBe(false);
  });

  test('ends by itself once the server answers again', async () => {
    api.failNext('get', '/me', 'network');
    await request('get', '/me').catch(() => undefined);

    await jest.advanceTimersByTimeAsync(2_000);

    expect(onlineManager.isOnline()).toBe(true);
  });

  test('is not entered by a cancelled request', async () => {
    const controller = new AbortController();
    const cancelledRequest = request('get', '/me', { signal: controller.signal });

    controller.abort();
    await cancelledRequest.catch(() => undefined);

    expect(onlineManager.isOnline()).toBe(true);
  });
});

test("a refusal keeps the server's code, message and field errors", async () => {
  const body = {
    code: 'validation_failed',
    message: 'Check it',
    fieldErrors: { name: 'Too long' },
  };
  api.failNext('get', '/me', new Refusal(422, body.code, body.message, body.fieldErrors));

  await expect(request('get', '/me')).rejects.toMatchObject(body);
});

test("a request carries the app's language", async () => {
  await i18n.changeLanguage('ro');

  await request('get', '/me');

  expect(api.getRequests('get', '/me').at(-1).language).toBe('ro');
});
