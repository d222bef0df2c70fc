import { useLayoutEffect } from 'react';
import { AppState, useColorScheme } from 'react-native';

import { useDevice } from '../device/DeviceContext';
import { i18n, resolveLanguage } from '../i18n/i18n';
import { useAppSelector } from '../redux/store';
import type { ColorScheme } from '../theme/colors';

/** Keeps i18next's language equal to the preference, or to the device's language. */
export function useLanguagePreference(): void {
  const { localization } = useDevice();
  const preference = useAppSelector((state) => state.preferences.language);

  useLayoutEffect(() => {
    function applyLanguage() {
      const language = resolveLanguage(preference, localization.getLanguageCodes());
      if (language !== i18n.language) void i18n.changeLanguage(language);
    }
    applyLanguage();
    // Android changes the device's language without restarting the app.
    const subscription = AppState.addEventListener('change', applyLanguage);
    return () => subscription.remove();
  }, [preference, localization]);
}

export function useColorSchemePreference(): ColorScheme {
  const device = useDevice();
  const preference = useAppSelector((state) => state.preferences.appearance);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  useLayoutEffect(() => device.setAppearance(preference), [device, preference]);
  return preference === 'system' ? systemScheme : preference;
}
