import ArrowRight2 from 'iconsax-react-nativejs/dist/esm/ArrowRight2';
import type { PropsWithChildren, ReactNode } from 'react';
import { View, type PressableProps } from 'react-native';
import { Divider } from 'react-native-paper';

import type { Tone } from '../../theme/colors';
import { Icon, type IconComponent } from '../Icon';
import { IconSquare } from '../IconSquare';
import { PressableScale } from '../PressableScale';
import { RowTexts, type RowTextsProps } from './RowTexts';

interface ListRowProps extends RowTextsProps, PropsWithChildren {
  /** Shown in an icon square of `tone`. */
  icon?: IconComponent;
  tone?: Tone;
  /** A 40-point element instead of `icon`, such as a glass or an avatar. */
  leading?: ReactNode;
  /** A control with its own press target, such as a switch. */
  action?: ReactNode;
  onPress?: () => void;
  /** Defaults to true for a pressable row with nothing else at its end. */
  chevron?: boolean;
  disabled?: boolean;
  /** The role, state and label of a pressable row, where the defaults do not fit. */
  accessibility?: Pick<PressableProps, 'role' | 'aria-checked' | 'aria-label'>;
}

/** A row of a `RowGroup` or a list. `children` appear below the texts. */
export function ListRow({
  icon,
  tone,
  leading = icon && <IconSquare icon={icon} tone={tone} />,
  action,
  onPress,
  chevron,
  disabled,
  accessibility,
  children,
  ...texts
}: ListRowProps) {
  const hasChevron = chevron ?? Boolean(onPress && !texts.value && !texts.trailing && !action);
  const rowClassName = 'min-h-16 flex-1 flex-row items-center gap-3 px-3.5 py-3';

  const content = (
    <>
      {leading}
      <View className="flex-1 gap-1.5">
        <RowTexts {...texts} />
        {children}
      </View>
      {hasChevron && <Icon icon={ArrowRight2} size={16} color="textSecondary" />}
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
