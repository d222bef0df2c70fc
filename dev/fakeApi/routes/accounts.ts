import { defineRoute } from '../router';
import { createProfile, issueTokens, requireTokenOwner } from '../state/identity';

export const accountRoutes = [
  defineRoute('get', '/health', () => ({ status: 'ok' as const })),

  defineRoute('get', '/me', ({ read, requireUser }) => createProfile(read, requireUser())),

  defineRoute('post', '/auth/refresh', ({ read, body }) =>
    issueTokens(read, requireTokenOwner(read, 'refreshToken', body.refreshToken).id),
  ),

  defineRoute('post', '/auth/sign-out', ({ requireUser }) => void requireUser()),
];
