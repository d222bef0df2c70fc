import ArrowRight2 from 'iconsax-react-nativejs/dist/esm/ArrowRight2';
import type { PropsWithChildren, ReactNode } from 'react';
import { useWindowDimensions, View, type PressableProps } from 'react-native';
import { Divider } from 'react-native-paper';

import type { ColorToken, Tone } from '../../theme/colors';
import { Icon, type IconComponent } from '../Icon';
import { IconSquare } from '../IconSquare';
import { PressableScale } from '../PressableScale';
import { Text } from '../Text';

interface ListRowProps extends PropsWithChildren {
  title: string;
  titleColor?: ColorToken;
  subtitle?: string | null;
  /** Shown in an icon square of `tone`. */
  icon?: IconComponent;
  tone?: Tone;
  /** A 40-point element instead of `icon`, such as a glass or an avatar. */
  leading?: ReactNode;
  value?: string | null;
  valueColor?: ColorToken;
  /** Secondary text below `value`. */
  detail?: string | null;
  /** A badge or another element that is not interactive. */
  trailing?: ReactNode;
  /** A control with its own press target, such as a switch. */
  action?: ReactNode;
  onPress?: () => void;
  /** Defaults to true for a pressable row with nothing else at its end. */
  chevron?: boolean;
  disabled?: boolean;
  /** The role, state and label of a pressable row, where the defaults do not fit. */
  accessibility?: Pick<PressableProps, 'role' | 'aria-checked' | 'aria-label'>;
}

/** Above this font scale the value moves below the title. */
const STACKED_FONT_SCALE = 1.3;

/** A row of a `RowGroup` or a list. `children` appear below the texts. */
export function ListRow({
  title,
  titleColor,
  subtitle,
  icon,
  tone,
  leading = icon && <IconSquare icon={icon} tone={tone} />,
  value,
  valueColor,
  detail,
  trailing,
  action,
  onPress,
  chevron = Boolean(onPress) && !value && !trailing && !action,
  disabled,
  accessibility,
  children,
}: ListRowProps) {
  const isStacked = useWindowDimensions().fontScale > STACKED_FONT_SCALE;
  const rowClassName = 'min-h-16 flex-1 flex-row items-center gap-3 px-3.5 py-3';
  const endAlignment = isStacked ? '' : 'text-right';

  const content = (
    <>
      {leading}
      <View className="flex-1 gap-1.5">
        <View className={isStacked ? 'gap-1' : 'flex-row items-center gap-2.5'}>
          <View className={isStacked ? '' : 'flex-1'}>
            <Text variant="rowTitle" color={titleColor} numberOfLines={isStacked ? 4 : 2}>
              {title}
            </Text>
            {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
          </View>
          {value || detail || trailing ? (
            <View className={isStacked ? 'items-start' : 'max-w-[58%] items-end'}>
              {value ? (
                <Text variant="rowTitle" color={valueColor} tabular className={endAlignment}>
                  {value}
                </Text>
              ) : null}
              {trailing}
              {detail ? (
                <Text variant="secondary" className={endAlignment}>
                  {detail}
                </Text>
              ) : null}
            </View>
          ) : null}
        </View>
        {children}
      </View>
      {chevron && <Icon icon={ArrowRight2} size={16} color="textSecondary" />}
    </>
  );

  return (
    <View>
      <View className="flex-row items-center">
        {onPress ? (
          <PressableScale
            {...accessibility}
            onPress={onPress}
            disabled={disabled}
            className={rowClassName}
          >
            {content}
          </PressableScale>
        ) : (
          <View accessible={!children} className={rowClassName}>
            {content}
          </View>
        )}
        {action ? <View className="flex-row items-center gap-1 pr-3.5">{action}</View> : null}
      </View>
      <RowSeparator isInset={Boolean(leading)} />
    </View>
  );
}

/** Ends every row. The group clips the last one. */
export function RowSeparator({ isInset = false }: { isInset?: boolean }) {
  return <Divider bold style={{ marginLeft: isInset ? 66 : 14 }} />;
}
