import Flash from 'iconsax-react-nativejs/dist/esm/Flash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import Svg, { Path } from 'react-native-svg';

import { useDevice } from '../../device/DeviceContext';
import type { CameraPreviewProps } from '../../device/types';
import { useTheme } from '../../theme/ThemeProvider';
import { Icon } from '../Icon';
import { PressableScale } from '../PressableScale';
import { Text } from '../Text';

// Both paths are in a 100 × 100 box, around a rounded window from 18 to 82.
const MASK_PATH =
  'M-1-1h102v102H-1zM25 18h50a7 7 0 0 1 7 7v50a7 7 0 0 1-7 7H25a7 7 0 0 1-7-7V25a7 7 0 0 1 7-7z';
const CORNERS_PATH =
  'M18 32v-7a7 7 0 0 1 7-7h7M68 18h7a7 7 0 0 1 7 7v7M82 68v7a7 7 0 0 1-7 7h-7M32 82h-7a7 7 0 0 1-7-7v-7';

type CameraHandlers = Omit<CameraPreviewProps, 'isTorchOn'>;

function TargetOverlay() {
  const { colors } = useTheme();
  return (
    <View className="absolute inset-0" pointerEvents="none">
      <Svg width="100%" height="100%" viewBox="0 0 100 100" aria-hidden>
        <Path d={MASK_PATH} fill={colors.backdrop} fillOpacity={0.55} fillRule="evenodd" />
        <Path
          d={CORNERS_PATH}
          fill="none"
          stroke={colors.accent}
          strokeWidth={1.3}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}

/** Owns the torch's state, so the torch is off each time the camera starts. */
function LiveCamera(handlers: CameraHandlers) {
  const { t } = useTranslation('device');
  const { CameraPreview } = useDevice().scanner;
  const [isTorchOn, setIsTorchOn] = useState(false);
  return (
    <>
      <CameraPreview isTorchOn={isTorchOn} {...handlers} />
      <TargetOverlay />
      <PressableScale
        aria-label={t(isTorchOn ? 'camera.turnTorchOff' : 'camera.turnTorchOn')}
        onPress={() => setIsTorchOn(!isTorchOn)}
        className={`absolute right-2 top-2 size-11 items-center justify-center rounded-full ${isTorchOn ? 'bg-accent' : 'bg-inverse'}`}
      >
        <Icon
          icon={Flash}
          color={isTorchOn ? 'onAccent' : 'onInverse'}
          variant={isTorchOn ? 'Bold' : 'Linear'}
        />
      </PressableScale>
    </>
  );
}

interface ViewfinderProps extends CameraHandlers {
  isCameraOn: boolean;
  isBusy: boolean;
  hint: string;
}

export function Viewfinder({ isCameraOn, isBusy, hint, ...handlers }: ViewfinderProps) {
  const { colors } = useTheme();
  return (
    <View className="overflow-hidden rounded-card bg-tab-bar">
      <View className="aspect-square w-full overflow-hidden bg-inverse">
        {isCameraOn ? <LiveCamera {...handlers} /> : <TargetOverlay />}
      </View>
      <View className="min-h-12 flex-row items-center justify-center gap-2 px-4 py-2">
        {isBusy && <ActivityIndicator size={16} color={colors.accent} />}
        <Text variant="label" color="onInverse" className="shrink text-center">
          {hint}
        </Text>
      </View>
    </View>
  );
}
