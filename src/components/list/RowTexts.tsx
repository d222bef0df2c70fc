import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { ColorToken } from '../../theme/colors';
import { Text } from '../Text';

export interface RowTextsProps {
  title: string;
  titleColor?: ColorToken;
  subtitle?: string | null;
  value?: string | null;
  valueColor?: ColorToken;
  /** Secondary text below `value`. */
  detail?: string | null;
  /** A badge or another element that is not interactive. */
  trailing?: ReactNode;
}

interface ColumnsProps {
  /** The text of `start` that must not break inside a word. */
  startText: string;
  start: ReactNode;
  end: ReactNode;
}

const CHARACTER_WIDTH = 8.8;
const WORD_LENGTH_RANGE = { min: 9, max: 14 };

/** `end` wraps below `start` if it leaves less than the estimated width of the longest word. */
function Columns({ startText, start, end }: ColumnsProps) {
  const { fontScale } = useWindowDimensions();
  const { min, max } = WORD_LENGTH_RANGE;
  const wordLength = Math.max(min, ...startText.split(' ').map((word) => word.length));
  const flexBasis = Math.min(wordLength, max) * CHARACTER_WIDTH * fontScale;
  return (
    <View className="flex-row flex-wrap items-center gap-x-2.5">
      <View className="shrink grow" style={{ flexBasis }}>
        {start}
      </View>
      {end ? <View className="ml-auto max-w-full items-end">{end}</View> : null}
    </View>
  );
}

/** The texts of a `ListRow`: in two columns, or in one with large text. */
export function RowTexts({
  title,
  titleColor,
  subtitle,
  value,
  valueColor,
  detail,
  trailing,
}: RowTextsProps) {
  const isStacked = useIsLargeText();
  const endAlignment = isStacked ? '' : 'text-right';
  const titleText = (
    <Text variant="rowTitle" color={titleColor} numberOfLines={isStacked ? 4 : 2}>
      {title}
    </Text>
  );
  const subtitleText = subtitle ? <Text variant="secondary">{subtitle}</Text> : null;
  const detailText = detail ? (
    <Text variant="secondary" className={endAlignment}>
      {detail}
    </Text>
  ) : null;
  const valueContent =
    value || trailing ? (
      <>
        {value ? (
          <Text variant="rowTitle" color={valueColor} tabular className={endAlignment}>
            {value}
          </Text>
        ) : null}
        {trailing}
      </>
    ) : null;
  const start = (
    <>
      {titleText}
      {subtitleText}
    </>
  );
  const end =
    valueContent || detailText ? (
      <>
        {valueContent}
        {detailText}
      </>
    ) : null;

  if (isStacked) {
    return (
      <View className="gap-1">
        <View>{start}</View>
        {end && <View className="items-start">{end}</View>}
      </View>
    );
  }
  // Each line has its own column widths, so a long value does not narrow the subtitle.
  if (subtitle && detail && valueContent) {
    return (
      <View>
        <Columns startText={title} start={titleText} end={valueContent} />
        <Columns startText={subtitle} start={subtitleText} end={detailText} />
      </View>
    );
  }
  return <Columns startText={title} start={start} end={end} />;
}
