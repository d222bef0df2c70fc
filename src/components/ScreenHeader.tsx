import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import ArrowDown2 from 'iconsax-react-nativejs/dist/esm/ArrowDown2';
import ArrowLeft2 from 'iconsax-react-nativejs/dist/esm/ArrowLeft2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsLargeText } from '../hooks/useIsLargeText';
import { useIsNarrowWindow } from '../hooks/useIsNarrowWindow';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

export interface ScreenHeaderProps {
  title?: string;
  subtitle?: string;
  /** Shown where a pushed screen has its back button. */
  left?: ReactNode;
  right?: ReactNode;
  /** Makes the title a button with a chevron. `label` is read by screen readers. */
  titleAction?: { label: string; onPress: () => void };
}

const LONG_TITLE_LENGTH = 18;
/** The header does not scroll, so large text must leave room for the content. */
const MAX_TITLE_FONT_SCALE = 1.2;

export function ScreenHeader({ title, subtitle, left, right, titleAction }: ScreenHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const route = useRoute();
  const isPushed = useNavigationState(
    (state) => state.type === 'stack' && state.routes[0]?.key !== route.key,
  );
  const isNarrow = useIsNarrowWindow();
  const isCompact = (useIsLargeText() && isNarrow) || (title?.length ?? 0) > LONG_TITLE_LENGTH;
  if (title === undefined && !isPushed) return null;

  const titles = (
    <>
      <View className="flex-row items-center gap-1.5">
        <Text
          variant={isCompact ? 'heading' : 'title'}
          role={title ? 'heading' : undefined}
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
          className="shrink"
        >
          {title}
        </Text>
        {titleAction && <Icon icon={ArrowDown2} size={18} />}
      </View>
      {subtitle ? (
        <Text variant="secondary" numberOfLines={2} maxFontSizeMultiplier={1.4}>
          {subtitle}
        </Text>
      ) : null}
    </>
  );

  return (
    <View className="min-h-16 flex-row items-center gap-3 px-gutter pb-2.5 pt-1">
      {isPushed ? (
        <IconButton
          icon={ArrowLeft2}
          label={t('actions.back')}
          onPress={() => navigation.goBack()}
        />
      ) : (
        left
      )}
      {titleAction ? (
        <PressableScale
          aria-label={`${title}, ${titleAction.label}`}
          onPress={titleAction.onPress}
          className="min-h-11 flex-1 justify-center"
        >
          {titles}
        </PressableScale>
      ) : (
        <View className="flex-1">{titles}</View>
      )}
      {right ? <View className="max-w-[45%] flex-row items-center gap-2">{right}</View> : null}
    </View>
  );
}
