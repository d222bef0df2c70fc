import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { ApiError } from '../../api/ApiError';
import { useDevice } from '../../device/DeviceContext';
import {
  signInProvidersQuery,
  verifySocialCredential,
  type SignInProvider,
} from '../../services/auth';
import { useCompleteSignIn } from './useCompleteSignIn';

const RETRY_INTERVAL_MS = 5_000;

/** The providers that both the server and this phone support, and the sign-in with one of them. */
export function useSocialSignIn() {
  const { t } = useTranslation('auth');
  const { socialSignIn, playHaptic } = useDevice();
  const completeSignIn = useCompleteSignIn();
  const { data } = useQuery({
    ...signInProvidersQuery,
    // A failure only hides the providers' buttons, so there is no Retry button to press.
    refetchInterval: ({ state }) => state.error !== null && RETRY_INTERVAL_MS,
  });
  const { mutate, isPending, variables, error } = useMutation({
    async mutationFn(provider: SignInProvider) {
      const result = await socialSignIn.authorize(provider);
      if (result.status === 'cancelled') return;
      await completeSignIn(await verifySocialCredential(result.credential));
    },
    onError: () => playHaptic('error'),
    meta: { skipInvalidation: true },
  });

  const configuredProviders = data?.items ?? [];
  return {
    providers: configuredProviders.filter(({ provider }) =>
      socialSignIn.supportedProviders.includes(provider),
    ),
    signIn: mutate,
    pendingProvider: isPending ? variables.provider : undefined,
    errorMessage: error && (error instanceof ApiError ? error.message : t('signIn.providerFailed')),
  };
}
