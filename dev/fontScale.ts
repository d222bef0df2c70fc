import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

/** The shape of react-native-web's `Text` and `TextInput`, which `forwardRef` creates. */
interface ForwardRefComponent {
  render: (props: TextProps, ref: unknown) => unknown;
}

function scaleText(component: ForwardRefComponent, fontScale: number): void {
  const { render } = component;
  component.render = (props, ref) => {
    const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
    if (!fontSize || props.allowFontScaling === false) return render(props, ref);
    const scale = Math.min(fontScale, props.maxFontSizeMultiplier ?? fontScale);
    const scaledStyle = {
      fontSize: fontSize * scale,
      lineHeight: lineHeight && lineHeight * scale,
    };
    return render({ ...props, style: [props.style, scaledStyle] }, ref);
  };
}

/**
 * Applies a phone's text size setting to the browser preview, where react-native-web has none.
 * `adjustsFontSizeToFit` is not emulated, so text that a phone would shrink is truncated.
 */
export function emulateFontScale(fontScale: number): void {
  Dimensions.get('window').fontScale = fontScale;
  // This listener is the first, so the app's listeners receive the changed object.
  Dimensions.addEventListener('change', ({ window }) => (window.fontScale = fontScale));
  for (const component of [Text, TextInput]) {
    scaleText(component as unknown as ForwardRefComponent, fontScale);
  }
}
