import { useTranslation } from 'react-i18next';

import { Badge } from './Badge';

export function StationStatusBadge({ online }: { online: boolean }) {
  const { t } = useTranslation('stations');
  if (online) return <Badge label={t('status.online')} tone="success" />;
  return <Badge label={t('status.offline')} tone="danger" />;
}
