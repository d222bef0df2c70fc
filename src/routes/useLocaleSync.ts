import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import type { Profile } from '../api/types';
import { useIsOnline } from '../hooks/useIsOnline';
import { getLanguage } from '../i18n/i18n';
import { useUpdateLocale } from '../services/account';

/** Saves the app's language as the locale of `profile`, which the server uses for emails. */
export function useLocaleSync(profile: Profile | undefined): void {
  // Subscribes the caller to language changes.
  useTranslation();
  const language = getLanguage();
  const isOnline = useIsOnline();
  const { mutate: updateLocale } = useUpdateLocale();
  const locale = profile?.locale;

  useEffect(() => {
    // At launch, the stored preference replaces `language` between the render and this effect.
    const isCurrent = language === getLanguage();
    if (isOnline && isCurrent && locale && locale !== language) updateLocale(language);
  }, [isOnline, locale, language, updateLocale]);
}
