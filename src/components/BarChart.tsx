import { useState } from 'react';
import { View } from 'react-native';
import { BarChart as GiftedBarChart } from 'react-native-gifted-charts/dist/BarChart';

import { gradients } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';
import { Surface } from './Surface';
import { Text } from './Text';

interface Bar {
  /** The short text on the axis. */
  label: string;
  value: number;
  /** The value in words, such as "88 L at 20:00". Shown on press, and read by screen readers. */
  description: string;
}

interface BarChartProps {
  title: string;
  /** Shown beside the title while no bar is selected. */
  summary?: string;
  bars: readonly Bar[];
  /** The bar that is highlighted while none is selected. */
  highlightedIndex?: number;
}

const PLOT_HEIGHT = 100;
const MIN_BAR_HEIGHT = 3;
const MAX_BAR_WIDTH = 36;
const LABEL_CHARACTER_WIDTH = 7.5;

export function BarChart({ title, summary, bars, highlightedIndex }: BarChartProps) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const [selectedIndex, setSelectedIndex] = useState<number>();
  const selectedBar = selectedIndex === undefined ? undefined : bars[selectedIndex];
  const activeIndex = selectedBar ? selectedIndex : highlightedIndex;

  const slotWidth = width / Math.max(bars.length, 1);
  const barWidth = Math.min(slotWidth * 0.74, MAX_BAR_WIDTH);
  const maxValue = Math.max(...bars.map((bar) => bar.value), Number.EPSILON);
  const labelWidth =
    (Math.max(...bars.map((bar) => bar.label.length), 1) + 1) * LABEL_CHARACTER_WIDTH;
  const labelStep = Math.ceil(labelWidth / Math.max(slotWidth, 1));

  const data = bars.map((bar, index) => {
    const isMuted = activeIndex !== undefined && index !== activeIndex;
    return {
      value: Math.max((bar.value / maxValue) * PLOT_HEIGHT, MIN_BAR_HEIGHT),
      gradientColor: isMuted ? colors.barTop : gradients.amber[0],
      frontColor: isMuted ? colors.barBottom : gradients.amber[2],
    };
  });

  return (
    <Surface className="gap-1">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="rowTitle" role="heading">
          {title}
        </Text>
        <Text variant={selectedBar ? 'label' : 'secondary'}>
          {selectedBar?.description ?? summary}
        </Text>
      </View>
      <View
        accessible
        role="img"
        aria-label={`${title}: ${bars.map((bar) => bar.description).join('; ')}`}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        // The whole column selects its bar, because a low bar is too small to press.
        onStartShouldSetResponder={() => true}
        onResponderRelease={({ nativeEvent }) => {
          const index = Math.floor(nativeEvent.locationX / slotWidth);
          setSelectedIndex(index === selectedIndex ? undefined : index);
        }}
        pointerEvents="box-only"
      >
        <View
          aria-hidden
          style={{ height: PLOT_HEIGHT + 14, marginLeft: (slotWidth - barWidth) / 2 }}
        >
          {width > 0 && (
            <GiftedBarChart
              data={data}
              width={width}
              height={PLOT_HEIGHT}
              maxValue={PLOT_HEIGHT}
              barWidth={barWidth}
              spacing={slotWidth - barWidth}
              initialSpacing={0}
              endSpacing={0}
              barBorderRadius={Math.min(barWidth / 3, 6)}
              yAxisLabelWidth={0}
              yAxisThickness={0}
              xAxisThickness={0}
              showGradient
              hideRules
              hideYAxisText
              disableScroll
              disablePress
            />
          )}
        </View>
        <View className="h-4">
          {bars.map(
            (bar, index) =>
              index % labelStep === 0 && (
                <Text
                  key={index}
                  variant="caption"
                  color="textSecondary"
                  allowFontScaling={false}
                  numberOfLines={1}
                  className="absolute text-center"
                  style={{ left: (index + 0.5) * slotWidth - labelWidth / 2, width: labelWidth }}
                >
                  {bar.label}
                </Text>
              ),
          )}
        </View>
      </View>
    </Surface>
  );
}
