import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G } from 'react-native-svg';

import { gradients, shadows } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';
import { Mug } from './Logo';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

interface WalletTileProps {
  /** `amber` is the customer's own wallet; `dark` is a card that staff have opened. */
  variant?: keyof typeof gradients;
  /** The name beside the mug. */
  title?: string;
  /** A badge or a small button in the top right corner. */
  accessory?: ReactNode;
  label: string;
  /** A formatted amount, or a name. */
  value: string;
  unit?: string;
  caption?: string;
  onPress?: () => void;
}

const LONG_VALUE_LENGTH = 10;

function Bubbles({ opacity }: { opacity: number }) {
  const { colors } = useTheme();
  return (
    <View className="absolute bottom-0 right-0">
      <Svg width={160} height={196} aria-hidden>
        <G fill={colors.onInverse} opacity={opacity}>
          <Circle cx={60} cy={150} r={46} />
          <Circle cx={122} cy={96} r={26} />
          <Circle cx={32} cy={78} r={7} />
          <Circle cx={142} cy={168} r={9} />
        </G>
      </Svg>
    </View>
  );
}

export function WalletTile({
  variant = 'amber',
  title = 'Halba',
  accessory,
  label,
  value,
  unit,
  caption,
  onPress,
}: WalletTileProps) {
  const { colors } = useTheme();
  const isAmber = variant === 'amber';
  const color = isAmber ? 'onAccent' : 'onInverse';

  const tile = (
    <View className="rounded-card" style={isAmber && { boxShadow: shadows.amber }}>
      <View className="min-h-[196px] justify-between gap-4 overflow-hidden rounded-card p-[18px] pt-3.5">
        <LinearGradient
          colors={gradients[variant]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 1 }}
          style={StyleSheet.absoluteFill}
        />
        <Bubbles opacity={isAmber ? 0.26 : 0.08} />
        <View className="min-h-11 flex-row flex-wrap items-center justify-between gap-2">
          <View className="max-w-full flex-row items-center gap-2">
            <Mug size={26} color={isAmber ? colors.onAccent : colors.accent} />
            <Text variant="section" color={color} numberOfLines={1} className="shrink">
              {title}
            </Text>
          </View>
          {accessory}
        </View>
        <View accessible>
          <Text variant="label" color={color}>
            {label}
          </Text>
          <View className="flex-row flex-wrap items-baseline gap-x-1.5">
            <Text
              variant={value.length > LONG_VALUE_LENGTH ? 'title' : 'amount'}
              color={color}
              numberOfLines={2}
              className="shrink"
            >
              {value}
            </Text>
            {unit ? (
              <Text variant="section" color={color}>
                {unit}
              </Text>
            ) : null}
          </View>
          {caption ? (
            <Text variant="label" color={color}>
              {caption}
            </Text>
          ) : null}
        </View>
      </View>
    </View>
  );

  return onPress ? <PressableScale onPress={onPress}>{tile}</PressableScale> : tile;
}
