import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconComponent } from '../Icon';
import { Text } from '../Text';
import { Field, type FieldProps } from './Field';
import { TextInput, type TextInputProps } from './TextInput';

export interface TextFieldProps extends FieldProps, TextInputProps {
  icon?: IconComponent;
  /** A unit or a currency after the text. */
  suffix?: string;
  /** A control at the end of the frame. */
  right?: ReactNode;
}

export function TextField({
  label,
  hint,
  error,
  icon,
  suffix,
  right,
  onFocus,
  onBlur,
  style,
  ...input
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const validFrameClassName = isFocused ? 'border-accent bg-surface' : 'border-field bg-field';

  return (
    <Field label={label} hint={hint} error={error}>
      <View
        className={`flex-row items-center gap-2.5 rounded-field border-2 px-3 ${error ? 'border-danger bg-surface' : validFrameClassName}`}
      >
        {icon && <Icon icon={icon} color="textSecondary" />}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          textAlignVertical={input.multiline ? 'top' : 'center'}
          style={[{ flex: 1, minHeight: input.multiline ? 76 : 50, paddingVertical: 12 }, style]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...input}
        />
        {suffix ? <Text color="textSecondary">{suffix}</Text> : null}
        {right}
      </View>
    </Field>
  );
}
