import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import type { Station } from '../../services/stations';

export const STATUS_POLLING_INTERVAL_MS = 15_000;

/** Returns a function that says when a station was last seen. */
export function useLastSeenText() {
  const { t } = useTranslation('stations');
  const format = useFormat();
  return ({ lastSeenAt }: Station) =>
    lastSeenAt
      ? t('status.lastSeen', { time: format.relativeTime(lastSeenAt) })
      : t('status.neverSeen');
}
