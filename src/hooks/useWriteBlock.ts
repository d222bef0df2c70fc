import { useTranslation } from 'react-i18next';

import { useIsOnline } from './useIsOnline';

/** Returns why a control that changes server data is disabled, or `undefined` if it is not. */
export function useWriteBlock(isWrite: boolean): string | undefined {
  const { t } = useTranslation();
  return !useIsOnline() && isWrite ? t('offline.title') : undefined;
}
