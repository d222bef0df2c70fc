import { View } from 'react-native';
import { Switch as PaperSwitch } from 'react-native-paper';

import { useWriteBlock } from '../../hooks/useWriteBlock';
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
  const { colors } = useTheme();
  const blockReason = useWriteBlock(write);

  return (
    <PressableScale
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={blockReason}
      disabled={disabled || Boolean(blockReason)}
      onPress={() => onChange(!value)}
      className="min-h-11 min-w-11 items-center justify-center"
    >
      <View aria-hidden pointerEvents="none">
        <PaperSwitch value={value} color={colors.accent} focusable={false} />
      </View>
    </PressableScale>
  );
}
