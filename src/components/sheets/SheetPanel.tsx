import Add from 'iconsax-react-nativejs/dist/esm/Add';
import { useState, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBottomInset } from '../../hooks/useScreenScroll';
import { layout } from '../../theme/layout';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { useFocusedFieldScroll } from './useFocusedFieldScroll';

export interface SheetPanelProps extends PropsWithChildren {
  /** Called for the close button, the backdrop, a swipe down on the title, and Android's back. */
  onClose: () => void;
  title: string;
  subtitle?: string;
  /** Keyed list rows above `children`. They are virtualised, so their number may be unbounded. */
  rows?: ReactElement[];
  /** Pinned below the scrolling content, above the keyboard. */
  footer?: ReactNode;
}

const SWIPE_DISTANCE = 48;
const INITIAL_ROW_COUNT = 25;
const SCROLL_PROPS = {
  style: { flexGrow: 0, flexShrink: 1 },
  keyboardShouldPersistTaps: 'handled',
  alwaysBounceVertical: false,
} as const;

function SheetContent({
  subtitle,
  rows,
  children,
}: Pick<SheetPanelProps, 'subtitle' | 'rows' | 'children'>) {
  const { scrollViewProps, contentProps } = useFocusedFieldScroll();
  const subtitleText = subtitle ? <Text color="textSecondary">{subtitle}</Text> : null;
  if (!rows) {
    return (
      <ScrollView {...SCROLL_PROPS} {...scrollViewProps}>
        <View {...contentProps} className="gap-3 px-gutter">
          {subtitleText}
          {children}
        </View>
      </ScrollView>
    );
  }
  // FlatList takes the height of its content, and FlashList needs a parent of a known height.
  return (
    <FlatList
      {...SCROLL_PROPS}
      data={rows}
      initialNumToRender={INITIAL_ROW_COUNT}
      renderItem={({ item, index }) => (
        <View className="overflow-hidden px-1.5">
          <View className={index === rows.length - 1 ? '-mb-px' : ''}>{item}</View>
        </View>
      )}
      ListHeaderComponent={subtitleText && <View className="px-gutter pb-3">{subtitleText}</View>}
      ListFooterComponent={
        children ? <View className="gap-3 px-gutter pt-3">{children}</View> : null
      }
    />
  );
}

export function SheetPanel({ onClose, title, footer, ...content }: SheetPanelProps) {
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
        <SheetContent {...content} />
        {footer ? <View className="gap-2.5 px-gutter pt-4">{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
}
