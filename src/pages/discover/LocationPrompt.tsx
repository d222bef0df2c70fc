import LocationSlash from 'iconsax-react-nativejs/dist/esm/LocationSlash';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { IconSquare } from '../../components/IconSquare';
import { Text } from '../../components/Text';
import { useDevice } from '../../device/DeviceContext';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';

interface LocationPromptProps {
  isDenied: boolean;
  onRetry: () => unknown;
}

/** Says why the venues are not sorted by distance, and offers the action that changes it. */
export function LocationPrompt({ isDenied, onRetry }: LocationPromptProps) {
  const { t } = useTranslation(['discover', 'common']);
  const device = useDevice();
  const isNarrow = useIsNarrowWindow();
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-x-3 gap-y-2 rounded-card bg-surface px-3.5 py-3">
      <View className="grow basis-24 flex-row items-center gap-3">
        {!isNarrow && <IconSquare icon={LocationSlash} tone="warning" />}
        <Text variant="label" className="flex-1">
          {t(isDenied ? 'location.denied' : 'location.unavailable')}
        </Text>
      </View>
      <Button
        size="small"
        variant="secondary"
        label={t(isDenied ? 'common:actions.openSettings' : 'common:actions.retry')}
        onPress={isDenied ? () => device.openSettings() : onRetry}
      />
    </View>
  );
}
