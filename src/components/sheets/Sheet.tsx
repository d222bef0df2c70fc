import { memo, useEffect, useState } from 'react';
import { Keyboard, Pressable, useWindowDimensions } from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ThemeProvider, useTheme } from '../../theme/ThemeProvider';
import { SheetShownContext } from '../form/autoFocus';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';
import { useIsFirstInSheetQueue } from './sheetQueue';
import { SheetQueueProvider } from './SheetQueueProvider';

export interface SheetProps extends SheetPanelProps {
  visible: boolean;
  /** Called once the sheet has left the screen. */
  onHidden?: () => void;
}

/** react-native-modal forwards both to React Native's modal, but its types omit the second. */
const EDGE_TO_EDGE_PROPS = { statusBarTranslucent: true, navigationBarTranslucent: true };

/** Keeps its last content while the sheet slides out, when the parent has already cleared it. */
const MemoizedSheetPanel = memo<SheetProps>(SheetPanel, (_previous, next) => !next.visible);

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
  const [phase, setPhase] = useState<'unmounted' | 'mounted' | 'shown'>('unmounted');
  const isFirstInQueue = useIsFirstInSheetQueue(visible || phase !== 'unmounted');
  const isVisible = visible && isFirstInQueue;

  // The keyboard of a field behind the sheet would cover it, and iOS would reopen it afterwards.
  useEffect(() => {
    if (visible) Keyboard.dismiss();
  }, [visible]);

  if (isVisible && phase === 'unmounted') setPhase('mounted');
  if (phase === 'unmounted') return null;

  return (
    <Modal
      isVisible={isVisible}
      onBackButtonPress={onClose}
      onModalShow={() => setPhase('shown')}
      onModalWillHide={Keyboard.dismiss}
      onModalHide={() => {
        setPhase('unmounted');
        onHidden?.();
      }}
      animationInTiming={durationMs}
      animationOutTiming={durationMs}
      backdropTransitionInTiming={durationMs}
      backdropTransitionOutTiming={durationMs}
      backdropOpacity={0.55}
      // Screen readers would stop at the library's backdrop, which has no label.
      customBackdrop={
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={{ flex: 1, backgroundColor: colors.backdrop }}
        />
      }
      deviceHeight={height + insets.top + insets.bottom}
      {...EDGE_TO_EDGE_PROPS}
      style={{ margin: 0 }}
    >
      {/* A modal is a separate window, which does not inherit the theme's CSS variables. */}
      <ThemeProvider scheme={scheme}>
        <SheetQueueProvider>
          <SheetShownContext value={phase === 'shown'}>
            <MemoizedSheetPanel {...props} />
          </SheetShownContext>
        </SheetQueueProvider>
      </ThemeProvider>
    </Modal>
  );
}
