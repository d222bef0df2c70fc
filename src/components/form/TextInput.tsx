import type { Ref } from 'react';
import { TextInput as NativeTextInput, type TextInputProps as NativeProps } from 'react-native';

import { useTheme } from '../../theme/ThemeProvider';
import { fontFamilies } from '../../theme/typography';
import { useAutoFocus } from './autoFocus';

export type TextInputProps = NativeProps & { ref?: Ref<NativeTextInput> };

/** React Native's input in the theme's font and colours, without a frame. */
export function TextInput({ style, autoFocus, ...props }: TextInputProps) {
  const { colors, scheme } = useTheme();
  const autoFocusProps = useAutoFocus(autoFocus);
  return (
    <NativeTextInput
      maxFontSizeMultiplier={2}
      keyboardAppearance={scheme}
      placeholderTextColor={colors.textSecondary}
      selectionColor={colors.accent}
      style={[
        {
          color: colors.text,
          fontFamily: fontFamilies.medium,
          fontSize: 16,
          minWidth: 0,
          // The frame around the input shows the focus.
          outlineStyle: 'solid',
          outlineWidth: 0,
        },
        style,
      ]}
      {...autoFocusProps}
      {...props}
    />
  );
}
