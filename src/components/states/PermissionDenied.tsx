import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice } from '../../device/DeviceContext';
import { Button } from '../Button';
import type { IconComponent } from '../Icon';
import { EmptyState } from './EmptyState';

interface PermissionDeniedProps extends PropsWithChildren {
  icon: IconComponent;
  title: string;
  /** Why the permission is needed. */
  message: string;
}

/** `children` are the fallback that works without the permission. */
export function PermissionDenied({ children, ...props }: PermissionDeniedProps) {
  const { t } = useTranslation();
  const device = useDevice();
  return (
    <EmptyState {...props} tone="warning">
      <Button label={t('actions.openSettings')} onPress={() => device.openSettings()} />
      {children}
    </EmptyState>
  );
}
