import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useState } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withSpring,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { useDevice } from '../../device/DeviceContext';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { useBottomInset } from '../../hooks/useScreenScroll';
import { shadows } from '../../theme/colors';
import { layout } from '../../theme/layout';
import { useTheme } from '../../theme/ThemeProvider';
import type { TabParamList } from '../paramLists';
import { TabButton } from './TabButton';

interface FloatingTabBarProps extends BottomTabBarProps {
  isCompact: SharedValue<boolean>;
}

const COMPACT_SCALE = 0.92;
const CAPSULE_PADDING = 5;
const INDICATOR_SPRING = { duration: 380, dampingRatio: 0.82 };

/** A capsule of labelled tabs, and the navigator's last route as a separate round button. */
export function FloatingTabBar({ state, navigation, isCompact }: FloatingTabBarProps) {
  const device = useDevice();
  const { colors } = useTheme();
  const bottomInset = useBottomInset();
  const isNarrow = useIsNarrowWindow();
  const [tabsWidth, setTabsWidth] = useState(0);

  const capsuleTabCount = state.routes.length - 1;
  const tabWidth = tabsWidth / capsuleTabCount;
  const isCapsuleSelected = state.index < capsuleTabCount;
  const indicatorOffset = Math.min(state.index, capsuleTabCount - 1) * tabWidth;

  const barStyle = useAnimatedStyle(() => ({
    transform: [{ scale: withTiming(isCompact.get() ? COMPACT_SCALE : 1) }],
  }));
  const indicatorStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isCapsuleSelected ? 1 : 0),
    transform: [{ translateX: withSpring(indicatorOffset, INDICATOR_SPRING) }],
  }));

  const buttons = state.routes.map((route, index) => (
    <TabButton
      key={route.key}
      name={route.name as keyof TabParamList}
      isSelected={index === state.index}
      isLabelVisible={index < capsuleTabCount}
      onPress={() => {
        isCompact.set(false);
        navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
        if (index === state.index) return;
        device.playHaptic('selection');
        navigation.navigate(route.name);
      }}
    />
  ));

  return (
    <Animated.View
      role="tablist"
      pointerEvents="box-none"
      style={[
        {
          position: 'absolute',
          left: isNarrow ? 8 : 16,
          right: isNarrow ? 8 : 16,
          bottom: bottomInset,
          height: layout.tabBarHeight,
          flexDirection: 'row',
          gap: isNarrow ? 6 : 10,
        },
        barStyle,
      ]}
    >
      <View
        className="flex-1 rounded-full bg-tab-bar"
        style={{ padding: CAPSULE_PADDING, boxShadow: shadows.floating }}
      >
        <View
          className="flex-1 flex-row"
          onLayout={({ nativeEvent }) => setTabsWidth(nativeEvent.layout.width)}
        >
          <Animated.View
            style={[
              {
                position: 'absolute',
                width: tabWidth,
                height: '100%',
                borderRadius: layout.tabBarHeight / 2,
                backgroundColor: colors.inverseHighlight,
              },
              indicatorStyle,
            ]}
          />
          {buttons.slice(0, capsuleTabCount)}
        </View>
      </View>
      <View
        className="rounded-full bg-tab-bar"
        style={{ width: layout.tabBarHeight, boxShadow: shadows.floating }}
      >
        {buttons[capsuleTabCount]}
      </View>
    </Animated.View>
  );
}
