import Add from 'iconsax-react-nativejs/dist/esm/Add';
import { memo, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBottomInset } from '../../hooks/useScreenScroll';
import { layout } from '../../theme/layout';
import { ThemeProvider, useTheme } from '../../theme/ThemeProvider';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { useSheetTurn } from './sheetQueue';
import { SheetQueueProvider } from './SheetQueueProvider';

export interface SheetProps extends PropsWithChildren {
  visible: boolean;
  /** Called for the close button, the backdrop, a swipe down on the title, and Android's back. */
  onClose: () => void;
  /** Called once the sheet has left the screen. */
  onHidden?: () => void;
  title: string;
  subtitle?: string;
  /** Pinned below the scrolling content, above the keyboard. */
  footer?: ReactNode;
}

const SWIPE_DISTANCE = 48;
/** react-native-modal forwards both to React Native's modal, but its types omit the second. */
const EDGE_TO_EDGE_PROPS = { statusBarTranslucent: true, navigationBarTranslucent: true };

function SheetPanel({ onClose, title, subtitle, footer, children }: SheetProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const [touchStartY, setTouchStartY] = useState(0);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      pointerEvents="box-none"
      style={{ flex: 1, justifyContent: 'flex-end', paddingTop: insets.top + layout.gap }}
    >
      <View
        className="shrink rounded-t-sheet bg-surface"
        style={{ paddingBottom: bottomInset + layout.gap }}
        onAccessibilityEscape={onClose}
      >
        <View
          className="px-gutter pb-2 pt-2.5"
          onStartShouldSetResponder={() => true}
          onResponderGrant={({ nativeEvent }) => setTouchStartY(nativeEvent.pageY)}
          onResponderRelease={({ nativeEvent }) => {
            if (nativeEvent.pageY - touchStartY > SWIPE_DISTANCE) onClose();
          }}
        >
          <View className="h-[5px] w-10 self-center rounded-full bg-border" />
          <View className="flex-row items-center gap-2 pt-1.5">
            <Text variant="heading" role="heading" className="flex-1">
              {title}
            </Text>
            {/* Iconsax has no plain cross, so this is its plus sign, rotated. */}
            <View className="-mr-2.5" style={{ transform: [{ rotate: '45deg' }] }}>
              <IconButton
                icon={Add}
                size={30}
                variant="plain"
                label={t('actions.close')}
                onPress={onClose}
              />
            </View>
          </View>
        </View>
        <ScrollView
          className="shrink grow-0"
          contentContainerClassName="gap-3 px-gutter"
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
        >
          {subtitle ? <Text color="textSecondary">{subtitle}</Text> : null}
          {children}
        </ScrollView>
        {footer ? <View className="gap-2.5 px-gutter pt-4">{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

/** Keeps its last content while the sheet slides out, when the parent has already cleared it. */
const FreezingSheetPanel = memo(SheetPanel, (_previous, next) => !next.visible);

/**
 * A modal bottom sheet. Sibling sheets appear one after another; to show a sheet over an open one,
 * render it among that one's children.
 */
export function Sheet(props: SheetProps) {
  const { visible, onClose, onHidden } = props;
  const { scheme, colors } = useTheme();
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  // A duration of 0 makes react-native-animatable use its default of one second.
  const durationMs = useReducedMotion() ? 1 : 240;
  const [isOnScreen, setIsOnScreen] = useState(false);
  const hasTurn = useSheetTurn(visible || isOnScreen);
  const isVisible = visible && hasTurn;
  if (isVisible && !isOnScreen) setIsOnScreen(true);
  if (!isOnScreen) return null;

  return (
    <Modal
      isVisible={isVisible}
      onBackdropPress={onClose}
      onBackButtonPress={onClose}
      onModalHide={() => {
        setIsOnScreen(false);
        onHidden?.();
      }}
      animationInTiming={durationMs}
      animationOutTiming={durationMs}
      backdropTransitionInTiming={durationMs}
      backdropTransitionOutTiming={durationMs}
      backdropColor={colors.backdrop}
      backdropOpacity={0.55}
      deviceHeight={height + insets.top + insets.bottom}
      {...EDGE_TO_EDGE_PROPS}
      style={{ margin: 0 }}
    >
      {/* A modal is a separate window, which does not inherit the theme's CSS variables. */}
      <ThemeProvider scheme={scheme}>
        <SheetQueueProvider>
          <FreezingSheetPanel {...props} />
        </SheetQueueProvider>
      </ThemeProvider>
    </Modal>
  );
}
