import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { getErrorMessage, hasErrorCode } from '../../api/ApiError';
import { useDevice } from '../../device/DeviceContext';
import { verifyEmailCode } from '../../services/auth';
import { CODE_LENGTH } from './CodeInput';
import { useCompleteSignIn } from './useCompleteSignIn';

/** Submits the code at its last digit. A wrong code is cleared; any other failure keeps it. */
export function useCodeEntry(email: string) {
  const device = useDevice();
  const completeSignIn = useCompleteSignIn();
  const [code, setCode] = useState('');
  const verification = useMutation({
    mutationFn: (code: string) => verifyEmailCode({ email, code }).then(completeSignIn),
    onError(error) {
      device.playHaptic('error');
      if (hasErrorCode(error, 'sign_in_code_invalid')) setCode('');
    },
    meta: { skipInvalidation: true },
  });

  function changeCode(newCode: string) {
    if (verification.isPending) return;
    setCode(newCode);
    if (newCode.length < CODE_LENGTH) verification.reset();
    else if (newCode !== code) verification.mutate(newCode);
  }

  return {
    code,
    changeCode,
    submit: () => verification.mutate(code),
    isComplete: code.length === CODE_LENGTH,
    isSubmitting: verification.isPending,
    errorMessage: verification.error ? getErrorMessage(verification.error) : undefined,
  };
}
