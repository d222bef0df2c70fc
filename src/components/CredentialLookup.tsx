import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ComponentProps } from 'react';

import { getErrorMessage } from '../api/ApiError';
import type { Schemas } from '../api/types';
import { useDevice } from '../device/DeviceContext';
import { CredentialReader } from './CredentialReader';
import { Notice } from './Notice';
import { OfflineBanner } from './states/OfflineBanner';

interface CredentialLookupProps extends Omit<
  ComponentProps<typeof CredentialReader>,
  'onCredential'
> {
  /** Reading pauses until the promise settles. A rejection is shown above the reader. */
  onCredential: (credential: Schemas['Credential']) => Promise<unknown>;
}

/** A `CredentialReader` that sends each credential to the server and says why it was refused. */
export function CredentialLookup({ onCredential, paused, ...reader }: CredentialLookupProps) {
  const { playHaptic } = useDevice();
  const [isPending, setIsPending] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();
  useFocusEffect(useCallback(() => () => setErrorMessage(undefined), []));

  async function submitCredential(credential: Schemas['Credential']) {
    setErrorMessage(undefined);
    setIsPending(true);
    try {
      await onCredential(credential);
    } catch (error) {
      playHaptic('error');
      setErrorMessage(getErrorMessage(error));
    }
    setIsPending(false);
  }

  return (
    <>
      <OfflineBanner />
      {errorMessage && <Notice tone="danger" message={errorMessage} />}
      <CredentialReader {...reader} paused={paused || isPending} onCredential={submitCredential} />
    </>
  );
}
