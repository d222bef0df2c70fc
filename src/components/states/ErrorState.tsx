import CloudCross from 'iconsax-react-nativejs/dist/esm/CloudCross';
import Danger from 'iconsax-react-nativejs/dist/esm/Danger';
import { useTranslation } from 'react-i18next';

import { getErrorMessage, isConnectionError } from '../../api/ApiError';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Button } from '../Button';
import { EmptyState } from './EmptyState';

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => unknown }) {
  const { t } = useTranslation();
  const isOffline = isConnectionError(error);
  const message = getErrorMessage(error);
  useAnnouncement(message);

  return (
    <EmptyState
      icon={isOffline ? CloudCross : Danger}
      tone={isOffline ? 'warning' : 'danger'}
      title={isOffline ? t('offline.title') : t('errors.loadTitle')}
      message={message}
    >
      <Button label={t('actions.retry')} onPress={onRetry} />
    </EmptyState>
  );
}
