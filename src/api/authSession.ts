import type { Device } from '../device/types';
import { signedOut, userIdentified } from '../redux/authSlice';
import { store } from '../redux/store';
import {
  clearQueries,
  removeStoredQueries,
  restoreQueries,
  startPersistingQueries,
} from './queryPersistence';
import type { TokenPair } from './types';

export const TOKENS_STORAGE_KEY = 'halba.tokens';

/** One sign-in. A request compares this object's identity to detect that the user has changed. */
export interface AuthSession {
  tokens: TokenPair;
  pendingRefresh?: Promise<void>;
}

type SessionDevice = Pick<Device, 'secureStorage' | 'files'>;

let device: SessionDevice | undefined;
let currentSession: AuthSession | undefined;

export function getAuthSession(): AuthSession | undefined {
  return currentSession;
}

/** Replaces the tokens of `session`, and stores them unless the session has ended. */
export async function saveTokens(session: AuthSession, tokens: TokenPair): Promise<void> {
  // A sign-in response can carry more fields than the two tokens.
  session.tokens = { accessToken: tokens.accessToken, refreshToken: tokens.refreshToken };
  if (session !== currentSession) return;
  await device?.secureStorage.setItem(TOKENS_STORAGE_KEY, JSON.stringify(session.tokens));
}

export async function openAuthSession(tokens: TokenPair): Promise<void> {
  clearQueries();
  currentSession = { tokens };
  await saveTokens(currentSession, tokens);
}

/** Records whose session this is, which starts the persistence of their queries. */
export function identifyUser(userId: string): void {
  if (!currentSession || store.getState().auth.userId === userId) return;
  store.dispatch(userIdentified(userId));
  startPersistingQueries(userId);
}

/** Signs out on this device, and removes everything that it holds about the user. */
export async function closeAuthSession(): Promise<void> {
  currentSession = undefined;
  store.dispatch(signedOut());
  clearQueries();
  device?.files.clearTemporaryFiles();
  await Promise.allSettled([
    device?.secureStorage.removeItem(TOKENS_STORAGE_KEY),
    removeStoredQueries(),
  ]);
}

/**
 * Resumes the stored session. Call it after `restoreState`. Tokens count only while the state says
 * signed in: iOS keeps secure storage after an uninstall, and a first launch must clear it.
 */
export async function restoreAuthSession(sessionDevice: SessionDevice): Promise<void> {
  device = sessionDevice;
  const { isSignedIn, userId } = store.getState().auth;
  const tokens = await device.secureStorage
    .getItem(TOKENS_STORAGE_KEY)
    .then((json) => (json ? (JSON.parse(json) as TokenPair) : undefined))
    .catch(() => undefined);
  if (!isSignedIn || !tokens) return closeAuthSession();

  currentSession = { tokens };
  clearQueries();
  device.files.clearTemporaryFiles();
  if (!userId) return;
  await restoreQueries(userId);
  startPersistingQueries(userId);
}
