import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBottomClearance, useScreenScroll } from '../hooks/useScreenScroll';
import { layout } from '../theme/layout';
import { Reveal } from './Reveal';
import { ScreenBackground } from './ScreenBackground';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { useRefreshControl } from './useRefreshControl';

export interface ScreenProps extends ScreenHeaderProps, PropsWithChildren {
  /** With `false` the children fill the screen without padding, as a virtualised list needs. */
  scroll?: boolean;
  onRefresh?: () => Promise<unknown>;
  /** Pinned to the bottom, above the keyboard and the tab bar. */
  footer?: ReactNode;
}

/** Leaves room for the error message below a focused field. */
const FOCUSED_FIELD_MARGIN = 48;

export function Screen({ scroll = true, onRefresh, footer, children, ...header }: ScreenProps) {
  const insets = useSafeAreaInsets();
  const bottomClearance = useBottomClearance();
  const scrollProps = useScreenScroll();
  const refreshControl = useRefreshControl(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <ScreenBackground>
      <View className="flex-1" style={{ paddingTop: Math.max(insets.top, layout.gap) }}>
        <ScreenHeader {...header} />
        <Reveal style={{ flex: 1 }}>
          {scroll ? (
            <KeyboardAwareScrollView
              {...scrollProps}
              refreshControl={refreshControl}
              bottomOffset={footerHeight + FOCUSED_FIELD_MARGIN}
              contentContainerStyle={{ flexGrow: 1 }}
            >
              <View
                className="grow gap-3 px-gutter pt-0.5"
                style={{ paddingBottom: footer ? layout.gap : bottomClearance }}
              >
                {children}
              </View>
            </KeyboardAwareScrollView>
          ) : (
            children
          )}
        </Reveal>
        {footer ? (
          <KeyboardStickyView offset={{ opened: bottomClearance - layout.gap }}>
            <View className="bg-background px-gutter" style={{ paddingBottom: bottomClearance }}>
              <View
                className="gap-2.5 pt-2.5"
                onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
              >
                {footer}
              </View>
            </View>
          </KeyboardStickyView>
        ) : null}
      </View>
    </ScreenBackground>
  );
}
