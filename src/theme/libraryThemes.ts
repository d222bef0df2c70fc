import { DefaultTheme, type Theme } from '@react-navigation/native';
import { configureFonts, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { palettes, type ColorScheme } from './colors';
import { fontFamilies } from './typography';

export function createPaperTheme(scheme: ColorScheme, isMotionReduced: boolean): MD3Theme {
  const colors = palettes[scheme];
  return {
    ...MD3LightTheme,
    dark: scheme === 'dark',
    animation: { scale: isMotionReduced ? 0 : 1 },
    fonts: configureFonts({ config: { fontFamily: fontFamilies.medium, fontWeight: 'normal' } }),
    colors: {
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      primaryContainer: colors.accentSoft,
      onPrimaryContainer: colors.accentText,
      secondary: colors.accent,
      onSecondary: colors.onAccent,
      secondaryContainer: colors.field,
      onSecondaryContainer: colors.text,
      tertiary: colors.success,
      onTertiary: colors.successSoft,
      tertiaryContainer: colors.successSoft,
      onTertiaryContainer: colors.success,
      error: colors.danger,
      onError: colors.onDanger,
      errorContainer: colors.dangerSoft,
      onErrorContainer: colors.danger,
      background: colors.background,
      onBackground: colors.text,
      surface: colors.surface,
      onSurface: colors.text,
      surfaceVariant: colors.field,
      onSurfaceVariant: colors.textSecondary,
      surfaceDisabled: colors.field,
      onSurfaceDisabled: colors.textSecondary,
      outline: colors.textSecondary,
      outlineVariant: colors.border,
      inverseSurface: colors.text,
      inverseOnSurface: colors.background,
      inversePrimary: colors.accent,
      shadow: colors.backdrop,
      scrim: colors.backdrop,
      backdrop: colors.backdrop,
      elevation: {
        level0: 'transparent',
        level1: colors.surface,
        level2: colors.surface,
        level3: colors.surface,
        level4: colors.surface,
        level5: colors.surface,
      },
    },
  };
}

export function createNavigationTheme(scheme: ColorScheme): Theme {
  const colors = palettes[scheme];
  return {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: colors.danger,
    },
  };
}
