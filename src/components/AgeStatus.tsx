import Clock from 'iconsax-react-nativejs/dist/esm/Clock';
import ShieldCross from 'iconsax-react-nativejs/dist/esm/ShieldCross';
import ShieldSlash from 'iconsax-react-nativejs/dist/esm/ShieldSlash';
import ShieldTick from 'iconsax-react-nativejs/dist/esm/ShieldTick';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../api/types';
import { useFormat } from '../hooks/useFormat';
import type { Tone } from '../theme/colors';
import { Badge } from './Badge';
import type { IconComponent } from './Icon';

type Verification = Schemas['AgeVerificationResponse'];

const APPEARANCES = {
  pending: { icon: Clock, tone: 'warning', dateField: 'createdAt' },
  verified: { icon: ShieldTick, tone: 'success', dateField: 'expiresAt' },
  rejected: { icon: ShieldCross, tone: 'danger', dateField: 'revokedAt' },
  revoked: { icon: ShieldCross, tone: 'danger', dateField: 'revokedAt' },
  expired: { icon: ShieldSlash, tone: 'neutral', dateField: 'expiresAt' },
} satisfies Record<string, { icon: IconComponent; tone: Tone; dateField: keyof Verification }>;

/** How a verification is shown. One that was revoked before any approval reads as rejected. */
export function useAgeStatus(verification: Verification, timeZone?: string) {
  const { t } = useTranslation('ageChecks');
  const format = useFormat(timeZone);
  const isRejected = verification.status === 'revoked' && !verification.verifiedAt;
  const status = isRejected ? 'rejected' : verification.status;
  const { icon, tone, dateField } = APPEARANCES[status];
  const timestamp = verification[dateField] ?? verification.createdAt;
  // A walk-in guest's verification lasts hours, and a customer's a year.
  const date = verification.userId
    ? format.datePattern(timestamp, 'd MMM yyyy')
    : format.dateTime(timestamp);
  return {
    icon,
    tone,
    isRejected,
    label: t(`status.${status}`),
    /** The status with its date, such as `Valid until 8 Jan 2028`. */
    summary: t(`statusDate.${status}`, { date }),
  };
}

export function AgeStatusBadge({ verification }: { verification: Verification }) {
  const { label, tone } = useAgeStatus(verification);
  return <Badge label={label} tone={tone} />;
}
