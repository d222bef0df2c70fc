import { createContext, useContext, useRef } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout } from '../theme/layout';

/** Whether the floating tab bar is shrunk. Undefined outside the tabs. */
export const TabBarCompactContext = createContext<SharedValue<boolean> | undefined>(undefined);

const COMPACT_MIN_OFFSET = 40;

/** The distance from the bottom of the window that clears the home indicator. */
export function useBottomInset(): number {
  return Math.max(useSafeAreaInsets().bottom, layout.minimumBottomInset);
}

/** The bottom padding that keeps content clear of the home indicator and the tab bar. */
export function useBottomClearance(): number {
  const tabBarHeight = useContext(TabBarCompactContext) ? layout.tabBarHeight : 0;
  return useBottomInset() + tabBarHeight + layout.gap;
}

/** The props that every scroll view of a screen shares. Scrolling down shrinks the tab bar. */
export function useScreenScroll() {
  const isTabBarCompact = useContext(TabBarCompactContext);
  const lastOffset = useRef(0);

  function onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const offset = nativeEvent.contentOffset.y;
    isTabBarCompact?.set(offset > COMPACT_MIN_OFFSET && offset >= lastOffset.current);
    lastOffset.current = offset;
  }

  return {
    onScroll,
    scrollEventThrottle: 16,
    keyboardShouldPersistTaps: 'handled',
    showsVerticalScrollIndicator: false,
  } as const;
}
