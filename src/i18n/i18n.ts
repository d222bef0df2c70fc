// Hermes has no Intl.PluralRules, and i18next reads it when it initialises.
import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { en } from './locales/en';
import { ro } from './locales/ro';

export type Language = 'en' | 'ro';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en, ro },
  lng: 'en',
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would only corrupt names.
  interpolation: { escapeValue: false },
});

export function getLanguage(): Language {
  return i18n.language === 'ro' ? 'ro' : 'en';
}

/** Resolves `system` to the first supported language of `deviceLanguageCodes`, or to English. */
export function resolveLanguage(
  preference: Language | 'system',
  deviceLanguageCodes: string[],
): Language {
  if (preference !== 'system') return preference;
  return deviceLanguageCodes.find((code) => code === 'en' || code === 'ro') ?? 'en';
}
