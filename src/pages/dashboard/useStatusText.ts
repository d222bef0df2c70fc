import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import { useMembership } from '../../hooks/useMembership';
import type { KegLevel, StationStatus } from '../../services/dashboard';

const MAX_MINUTES_SHOWN = 90;

/** The wording of keg and station states, which their rows and their alerts share. */
export function useStatusText() {
  const { t } = useTranslation(['dashboard', 'stations', 'kegs']);
  const format = useFormat(useMembership().venue.timezone);

  function describeTimeLeft(minuteCount: number) {
    return minuteCount <= MAX_MINUTES_SHOWN
      ? t('kegs.minutesLeft', { count: minuteCount })
      : t('kegs.hoursLeft', { count: Math.round(minuteCount / 60) });
  }

  /** Only a low keg gets an estimate, because the last hour's rate does not hold for long. */
  function describeKegLevel({ remainingMl, low, minutesUntilEmpty }: KegLevel) {
    if (remainingMl === 0) return t('kegs:states.empty');
    const volume = format.volume(remainingMl);
    return low && minutesUntilEmpty ? `${volume} · ${describeTimeLeft(minutesUntilEmpty)}` : volume;
  }

  function describeLastSeen({ offlineSince }: StationStatus) {
    if (offlineSince === null) return t('stations:status.neverSeen');
    return t('stations:status.lastSeen', { time: format.timestamp(offlineSince) });
  }

  return { describeKegLevel, describeLastSeen };
}
