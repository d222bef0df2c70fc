import type { Schemas } from '../../../src/api/types';
import { createId, defineStore, type ReadStore } from '../store';
import { createUser, issueTokens, usersStore } from './identity';

/** The fake API sends no email, and accepts this code for every address. */
export const SIGN_IN_CODE = '012345';

/** Ids of the users who have asked for deletion. */
export const pendingDeletionsStore = defineStore(() => new Set<string>());

export function signInByEmail(read: ReadStore, email: string): Schemas['SignInResult'] {
  const users = read(usersStore);
  let user = users.find((candidate) => candidate.email === email);
  if (!user) {
    user = createUser(createId('user'), email, '');
    users.push(user);
  }
  const deletionCancelled = read(pendingDeletionsStore).delete(user.id);
  return { ...issueTokens(read, user.id), deletionCancelled };
}
