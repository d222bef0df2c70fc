import { useTranslation } from 'react-i18next';

import { Icon } from '../../components/Icon';
import { PressableScale } from '../../components/PressableScale';
import { Text } from '../../components/Text';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import type { TabParamList } from '../paramLists';
import { TAB_ICONS } from './tabIcons';

interface TabButtonProps {
  name: keyof TabParamList;
  isSelected: boolean;
  isLabelVisible?: boolean;
  onPress: () => void;
}

export function TabButton({ name, isSelected, isLabelVisible = true, onPress }: TabButtonProps) {
  const { t } = useTranslation('navigation');
  const isNarrow = useIsNarrowWindow();
  const color = isSelected ? 'onInverseAccent' : 'onInverseSecondary';
  return (
    <PressableScale
      role="tab"
      aria-label={t(name)}
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={t(name)}
      onPress={onPress}
      className="flex-1 items-center justify-center gap-0.5"
    >
      <Icon
        icon={TAB_ICONS[name]}
        size={isLabelVisible ? 22 : 24}
        color={color}
        variant={isSelected ? 'Bold' : 'Linear'}
      />
      {isLabelVisible && (
        // The capsule has a fixed size. With large text, a long press enlarges the label on iOS.
        <Text
          variant="caption"
          color={color}
          allowFontScaling={false}
          className="-mx-2"
          style={isNarrow && { fontSize: 10 }}
          numberOfLines={1}
        >
          {t(name)}
        </Text>
      )}
    </PressableScale>
  );
}
