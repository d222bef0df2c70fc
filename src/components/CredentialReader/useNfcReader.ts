import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice } from '../../device/DeviceContext';
import type { NfcStatus } from '../../device/types';
import { useIsAppActive } from '../../device/useIsAppActive';
import { normalizeTagUid } from '../../domain/tagUid';

export type NfcReader = ReturnType<typeof useNfcReader>;

export function useNfcReader(onUid: (uid: string) => void, isFocused: boolean) {
  const { t } = useTranslation('device');
  const { nfc } = useDevice();
  const isAppActive = useIsAppActive();
  const [status, setStatus] = useState<NfcStatus | null>(null);
  const [readState, setReadState] = useState<'idle' | 'reading' | 'cancelled' | 'failed'>('idle');

  useEffect(() => {
    if (isFocused && isAppActive) void nfc.getStatus().then(setStatus);
  }, [isFocused, isAppActive, nfc]);

  // Depends on focus alone, because the NFC sheet on iOS makes the app inactive.
  useEffect(() => (isFocused ? nfc.cancelRead : undefined), [isFocused, nfc]);

  async function startRead() {
    setReadState('reading');
    const result = await nfc.readTag(t('nfc.prompt'));
    const outcome = result.status;
    setReadState(outcome === 'cancelled' || outcome === 'failed' ? outcome : 'idle');
    if (outcome === 'disabled' || outcome === 'unsupported') setStatus(outcome);
    if (result.status === 'read') onUid(normalizeTagUid(result.uid));
  }

  return { status, readState, startRead };
}
