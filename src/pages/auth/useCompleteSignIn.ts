import { useTranslation } from 'react-i18next';

import { useFeedback } from '../../hooks/useFeedback';
import type { SignInResult } from '../../services/auth';
import { startSession } from '../../services/authSession';

/** Returns the last step of every way to sign in. */
export function useCompleteSignIn() {
  const { t } = useTranslation('auth');
  const { showSuccess } = useFeedback();

  return async (result: SignInResult) => {
    await startSession(result);
    if (result.deletionCancelled) showSuccess(t('deletionCancelled'));
  };
}
