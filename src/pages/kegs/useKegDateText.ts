import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import { useMembership } from '../../hooks/useMembership';
import type { Keg } from '../../services/kegs';

/** Returns a function that says when a keg was finished, or else when it was added. */
export function useKegDateText() {
  const { t } = useTranslation('kegs');
  const format = useFormat(useMembership().venue.timezone);
  return ({ emptiedAt, createdAt }: Keg) =>
    t(emptiedAt ? 'detail.finished' : 'detail.added', {
      date: format.shortDate(emptiedAt ?? createdAt),
    });
}
