import { View } from 'react-native';

import type { Option } from './option';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

interface ChoiceGroupProps<Value> {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  accessibilityLabel: string;
}

/** Large radio buttons that wrap, for presets and short lists of choices on a card or sheet. */
export function ChoiceGroup<Value>({
  options,
  value,
  onChange,
  accessibilityLabel,
}: ChoiceGroupProps<Value>) {
  return (
    <View role="radiogroup" aria-label={accessibilityLabel} className="flex-row flex-wrap gap-2">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <PressableScale
            key={String(option.value)}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className={`min-h-12 min-w-14 max-w-full grow flex-row items-center justify-center gap-2 rounded-field px-3 py-1 ${isSelected ? 'bg-primary' : 'bg-field'}`}
          >
            {option.leading}
            <Text variant="rowTitle" color={isSelected ? 'onPrimary' : 'text'} className="shrink">
              {option.label}
            </Text>
          </PressableScale>
        );
      })}
    </View>
  );
}
