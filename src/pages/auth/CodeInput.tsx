import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { TextInput } from '../../components/form/TextInput';
import { Text } from '../../components/Text';

export const CODE_LENGTH = 6;
/** iOS sends no touches to a view with an opacity of 0.01 or less, which would prevent pasting. */
const HIDDEN_INPUT_OPACITY = 0.015;

interface CodeInputProps {
  label: string;
  value: string;
  hasError: boolean;
  onChange: (code: string) => void;
}

/** Keeps the digits of `text`. A whole code that was pasted replaces what was typed before it. */
function extractCode(text: string, previousCode: string): string {
  const digits = text.replace(/\D/g, '');
  const addedDigits = digits.slice(previousCode.length);
  const isPastedAfter = digits.startsWith(previousCode) && addedDigits.length >= CODE_LENGTH;
  return (isPastedAfter ? addedDigits : digits).slice(0, CODE_LENGTH);
}

/** One box per digit, under a single input that gets the typing, pasting and autofill. */
export function CodeInput({ label, value, hasError, onChange }: CodeInputProps) {
  const [isFocused, setIsFocused] = useState(false);

  function getBoxClassName(index: number) {
    if (hasError) return 'border-danger bg-surface';
    return isFocused && index === value.length
      ? 'border-accent bg-surface'
      : 'border-field bg-field';
  }

  return (
    <View>
      <View aria-hidden className="flex-row gap-1.5">
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            className={`h-[58px] flex-1 items-center justify-center rounded-field border-2 ${getBoxClassName(index)}`}
          >
            <Text variant="title" tabular>
              {value[index]}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={label}
        value={value}
        onChangeText={(text) => onChange(extractCode(text, value))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus
        caretHidden
        keyboardType="number-pad"
        autoComplete="one-time-code"
        style={[StyleSheet.absoluteFill, { opacity: HIDDEN_INPUT_OPACITY }]}
      />
    </View>
  );
}
