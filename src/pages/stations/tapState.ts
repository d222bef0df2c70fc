import type { Tap } from '../../services/stations';

export const TAP_STATE_TONES = {
  off: 'neutral',
  noKeg: 'warning',
  empty: 'danger',
  low: 'danger',
  pouring: 'success',
} as const;

export function getTapState({ enabled, keg }: Tap): keyof typeof TAP_STATE_TONES {
  if (!enabled) return 'off';
  if (!keg) return 'noKeg';
  if (keg.status === 'empty') return 'empty';
  return keg.low ? 'low' : 'pouring';
}

/** A tap that is switched off on purpose needs no attention, unless its line is due for cleaning. */
export function needsAttention(tap: Tap): boolean {
  return tap.cleaningDue || !['pouring', 'off'].includes(getTapState(tap));
}
