import CameraSlash from 'iconsax-react-nativejs/dist/esm/CameraSlash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../Button';
import { EmptyState } from '../states/EmptyState';
import { PermissionDenied } from '../states/PermissionDenied';
import { useCameraPermission } from './useCameraPermission';
import { useDistinctCodes } from './useDistinctCodes';
import { Viewfinder } from './Viewfinder';

interface CameraSectionProps {
  isActive: boolean;
  isPaused: boolean;
  canTypeNumber: boolean;
  hint?: string;
  onCode: (value: string) => void;
}

/** The viewfinder, or the reason why the camera cannot run. */
export function CameraSection({
  isActive,
  isPaused,
  canTypeNumber,
  hint,
  onCode,
}: CameraSectionProps) {
  const { t } = useTranslation(['device', 'common']);
  const { status, requestPermission } = useCameraPermission(isActive);
  const [hasFailed, setHasFailed] = useState(false);
  const handleDetection = useDistinctCodes(onCode, isPaused);

  if (status !== null && status !== 'granted') {
    return (
      <PermissionDenied
        icon={CameraSlash}
        title={t('camera.deniedTitle')}
        message={t(canTypeNumber ? 'camera.deniedMessageWithTyping' : 'camera.deniedMessage')}
      >
        {status !== 'blocked' && (
          <Button label={t('camera.allow')} variant="secondary" onPress={requestPermission} />
        )}
      </PermissionDenied>
    );
  }

  if (hasFailed) {
    return (
      <EmptyState
        tone="warning"
        icon={CameraSlash}
        title={t('camera.failedTitle')}
        message={t('camera.failedMessage')}
      >
        <Button label={t('common:actions.retry')} onPress={() => setHasFailed(false)} />
      </EmptyState>
    );
  }

  return (
    <Viewfinder
      isCameraOn={isActive && status === 'granted'}
      isBusy={isPaused}
      hint={hint ?? t('camera.hint')}
      onCodeDetected={handleDetection}
      onError={() => setHasFailed(true)}
    />
  );
}
