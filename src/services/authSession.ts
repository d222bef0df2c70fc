import { closeAuthSession, openAuthSession } from '../api/authSession';
import { queryClient } from '../api/queryClient';
import { request } from '../api/request';
import type { TokenPair } from '../api/types';
import { signedIn } from '../redux/authSlice';
import { store } from '../redux/store';
import { profileQuery } from './account';

/** Signs in with `tokens`. The profile loads first, so the next screen opens with its data. */
export async function startSession(tokens: TokenPair): Promise<void> {
  await openAuthSession(tokens);
  await queryClient.prefetchQuery(profileQuery);
  store.dispatch(signedIn());
}

/** Signs out on this device even when the server cannot be told. */
export async function signOut(): Promise<void> {
  await request('post', '/auth/sign-out').catch(() => undefined);
  await closeAuthSession();
}
