import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Switch as PaperSwitch } from 'react-native-paper';

import { useIsOnline } from '../../hooks/useIsOnline';
import { useTheme } from '../../theme/ThemeProvider';
import { PressableScale } from '../PressableScale';

interface SwitchProps {
  /** Read by screen readers. */
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
  /** Disables the switch while offline. */
  write?: boolean;
}

/** The platform's switch inside a 44-point press target. */
export function Switch({ label, value, onChange, disabled = false, write = false }: SwitchProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isBlockedOffline = !useIsOnline() && write;

  return (
    <PressableScale
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={isBlockedOffline ? t('offline.title') : undefined}
      disabled={disabled || isBlockedOffline}
      onPress={() => onChange(!value)}
      className="min-h-11 min-w-11 items-center justify-center"
    >
      <View aria-hidden pointerEvents="none">
        <PaperSwitch value={value} color={colors.accent} focusable={false} />
      </View>
    </PressableScale>
  );
}
