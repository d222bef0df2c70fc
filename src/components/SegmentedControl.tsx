import { View } from 'react-native';

import type { Option } from './option';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

interface SegmentedControlProps<Value> {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  /** `tab` switches what a screen shows; `radio` chooses a value. */
  role?: 'tab' | 'radio';
  accessibilityLabel?: string;
}

export function SegmentedControl<Value>({
  options,
  value,
  onChange,
  role = 'tab',
  accessibilityLabel,
}: SegmentedControlProps<Value>) {
  const isTab = role === 'tab';
  return (
    <View
      role={isTab ? 'tablist' : 'radiogroup'}
      aria-label={accessibilityLabel}
      className={`flex-row flex-wrap rounded-field px-0.5 ${isTab ? 'bg-border' : 'bg-field'}`}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <PressableScale
            key={String(option.value)}
            role={role}
            aria-label={option.label}
            aria-selected={isTab ? isSelected : undefined}
            aria-checked={isTab ? undefined : isSelected}
            onPress={() => onChange(option.value)}
            className="min-h-11 grow px-0.5 py-1"
          >
            <View
              className={`grow justify-center rounded-[11px] px-2 py-1 ${isSelected ? 'bg-segment' : 'bg-transparent'}`}
            >
              <Text
                variant="label"
                color={isSelected ? 'text' : 'textSecondary'}
                className="text-center"
              >
                {option.label}
              </Text>
            </View>
          </PressableScale>
        );
      })}
    </View>
  );
}
