import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';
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

export function StationStatusBadge({ station }: { station: Station }) {
  const { t } = useTranslation('stations');
  if (station.online) return <Badge label={t('status.online')} tone="success" />;
  return <Badge label={t('status.offline')} tone="danger" />;
}
