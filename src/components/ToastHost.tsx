import CloseCircle from 'iconsax-react-nativejs/dist/esm/CloseCircle';
import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { shadows } from '../theme/colors';
import { layout } from '../theme/layout';
import { Icon } from './Icon';
import { Text } from './Text';

function renderToast({ type, text1, isVisible }: ToastConfigParams<unknown>) {
  if (!text1) return null;
  const isError = type === 'error';
  return (
    <View
      aria-hidden={!isVisible}
      className={`mx-gutter max-w-[90%] flex-row items-center gap-2.5 rounded-button px-4 py-3.5 ${isError ? 'bg-danger' : 'bg-tab-bar'}`}
      style={{ boxShadow: shadows.floating }}
    >
      <Icon
        icon={isError ? CloseCircle : TickCircle}
        variant="Bold"
        color={isError ? 'onDanger' : 'onInverseAccent'}
      />
      <Text variant="rowTitle" color={isError ? 'onDanger' : 'onInverse'} className="shrink">
        {text1}
      </Text>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = { success: renderToast, error: renderToast };

/** Draws the toasts of `useFeedback`. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + layout.gap} />;
}
