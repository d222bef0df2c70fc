import Danger from 'iconsax-react-nativejs/dist/esm/Danger';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { Button } from '../Button';
import { CenteredScreen } from './CenteredScreen';
import { EmptyState } from './EmptyState';

export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  return (
    <CenteredScreen>
      <EmptyState
        icon={Danger}
        tone="danger"
        title={t('errors.crashTitle')}
        message={t('errors.crashMessage')}
      >
        <Button label={t('actions.retry')} onPress={() => resetErrorBoundary()} />
      </EmptyState>
    </CenteredScreen>
  );
}
