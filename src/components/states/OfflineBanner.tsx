import CloudCross from 'iconsax-react-nativejs/dist/esm/CloudCross';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Notice } from '../Notice';

interface OfflineBannerProps {
  /** The query whose cached data is on screen. */
  query?: { isError: boolean; dataUpdatedAt: number };
  className?: string;
}

/** Says that the app is offline or that `query` failed to refresh. Otherwise renders nothing. */
export function OfflineBanner({ query, className }: OfflineBannerProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const isOnline = useIsOnline();
  if (isOnline && !query?.isError) return null;

  // Reading `dataUpdatedAt` subscribes the screen to it, so it is read only while it is shown.
  const time = query?.dataUpdatedAt ? format.timestamp(query.dataUpdatedAt) : undefined;
  if (isOnline && !time) return null;
  const timedKey = isOnline ? 'offline.refreshFailed' : 'offline.lastUpdated';

  return (
    <View className={className}>
      <Notice icon={CloudCross} message={time ? t(timedKey, { time }) : t('offline.title')} />
    </View>
  );
}
