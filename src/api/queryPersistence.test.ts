import AsyncStorage from '@react-native-async-storage/async-storage';

import { createFakeDevice } from '../../dev/fakeDevice';
import { signedIn } from '../redux/authSlice';
import { restoreState, store } from '../redux/store';
import {
  closeAuthSession,
  identifyUser,
  openAuthSession,
  restoreAuthSession,
  TOKENS_STORAGE_KEY,
} from './authSession';
import { createPagedQuery, persistedQuery, queryClient } from './queryClient';

const TOKENS = { accessToken: 'secret-access', refreshToken: 'secret-refresh' };
const cardsQuery = { ...persistedQuery, queryKey: ['cards'], queryFn: async () => ['card of A'] };

let device;

const flushWrites = () => jest.advanceTimersByTimeAsync(2_000);

async function launch() {
  await restoreState();
  await restoreAuthSession(device);
}

async function restart() {
  await flushWrites();
  await launch();
}

async function signIn(userId) {
  await openAuthSession(TOKENS);
  store.dispatch(signedIn());
  identifyUser(userId);
}

async function readAsyncStorage() {
  await flushWrites();
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

beforeEach(async () => {
  device = createFakeDevice();
  await AsyncStorage.clear();
  await launch();
  await signIn('user-a');
});

test('an opted-in query survives a restart', async () => {
  await queryClient.fetchQuery(cardsQuery);

  await restart();

  expect(queryClient.getQueryData(['cards'])).toEqual(['card of A']);
});

test('data stays stored after its refetch has failed', async () => {
  await queryClient.fetchQuery(cardsQuery);
  await queryClient.prefetchQuery({ ...cardsQuery, queryFn: () => Promise.reject(new Error()) });

  await restart();

  expect(queryClient.getQueryData(['cards'])).toEqual(['card of A']);
});

test('a query that has not opted in is never stored', async () => {
  await queryClient.fetchQuery({ queryKey: ['dashboard'], queryFn: async () => 'staff data' });

  expect(await readAsyncStorage()).not.toContain('staff data');
});

test('a mutation that waits for its response is never stored', async () => {
  const options = { mutationFn: () => new Promise(() => undefined) };
  void queryClient.getMutationCache().build(queryClient, options).execute('card number');

  expect(await readAsyncStorage()).not.toContain('card number');
});

test('the tokens are never in AsyncStorage', async () => {
  await queryClient.fetchQuery(cardsQuery);

  expect(await readAsyncStorage()).not.toContain('secret');
});

test('signing out removes the stored queries, even with a write still waiting', async () => {
  await queryClient.fetchQuery(cardsQuery);

  await closeAuthSession();

  expect(await readAsyncStorage()).not.toContain('card of A');
});

test("another user never restores the previous user's queries", async () => {
  await queryClient.fetchQuery(cardsQuery);
  await flushWrites();
  await signIn('user-b');

  await restart();

  expect(queryClient.getQueryData(['cards'])).toBeUndefined();
});

test('only the first three pages of a long list are stored', async () => {
  const historyQuery = createPagedQuery(['history'], async () => ({
    items: [],
    nextCursor: 'next',
  }));
  await queryClient.fetchInfiniteQuery({ ...historyQuery, ...persistedQuery, pages: 10 });

  await restart();

  expect(queryClient.getQueryData(['history']).pages).toHaveLength(3);
});

test('a first launch removes tokens left by a previous install', async () => {
  await AsyncStorage.clear();

  await launch();

  expect(await device.secureStorage.getItem(TOKENS_STORAGE_KEY)).toBeNull();
});

test('unreadable stored state starts the app signed out', async () => {
  await AsyncStorage.setItem('halba.state', '{');

  await launch();

  expect(store.getState().auth.isSignedIn).toBe(false);
});
