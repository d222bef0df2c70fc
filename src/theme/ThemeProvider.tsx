import { vars } from 'nativewind';
import { createContext, useContext, useMemo, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { ThemeProvider as PaperThemeProvider } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';

import { getCssName, palettes, type ColorScheme, type Palette } from './colors';
import { createPaperTheme } from './libraryThemes';

const ColorSchemeContext = createContext<ColorScheme>('light');

function createCssVariables(palette: Palette) {
  const entries = Object.entries(palette).map(([token, color]) => [
    `--${getCssName(token)}`,
    color,
  ]);
  return vars(Object.fromEntries(entries));
}

/** Feeds one palette to `useTheme`, to NativeWind's classes and to Paper. Fills its parent. */
export function ThemeProvider({ scheme, children }: PropsWithChildren<{ scheme: ColorScheme }>) {
  const isMotionReduced = useReducedMotion();
  const cssVariables = useMemo(() => createCssVariables(palettes[scheme]), [scheme]);
  const paperTheme = useMemo(
    () => createPaperTheme(scheme, isMotionReduced),
    [scheme, isMotionReduced],
  );

  return (
    <ColorSchemeContext value={scheme}>
      <PaperThemeProvider theme={paperTheme}>
        <View className="flex-1" style={cssVariables} pointerEvents="box-none">
          {children}
        </View>
      </PaperThemeProvider>
    </ColorSchemeContext>
  );
}

export function useTheme(): { scheme: ColorScheme; colors: Palette } {
  const scheme = useContext(ColorSchemeContext);
  return { scheme, colors: palettes[scheme] };
}
