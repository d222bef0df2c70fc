import { useEffect } from 'react';

import { invalidateServerData } from '../../api/queryClient';
import { useDevice } from '../../device/DeviceContext';
import { useFeedback } from '../../hooks/useFeedback';
import { i18n } from '../../i18n/i18n';
import type { CardTokenStatus } from '../../services/cardTokens';

/** Signals each use or refusal of a code, and refreshes the balances and history after a use. */
export function useTokenFeedback(
  usedStatus: CardTokenStatus | undefined,
  refusedAt: string | undefined,
) {
  const device = useDevice();
  const { showSuccess } = useFeedback();

  useEffect(() => {
    if (!usedStatus) return;
    const { status, venue } = usedStatus;
    invalidateServerData();
    if (status === 'scanned') {
      showSuccess(i18n.t('virtualCard:scanned', { venue: venue?.name }));
    }
    if (status === 'cancelled') showSuccess(i18n.t('virtualCard:cancelled'));
    if (status === 'pouring') device.playHaptic('selection');
    if (status === 'settled') device.playHaptic('success');
  }, [usedStatus, device, showSuccess]);

  useEffect(() => {
    if (refusedAt) device.playHaptic('error');
  }, [refusedAt, device]);
}
