import type { Language } from './i18n';

/** Each in its own language, so that a reader finds it whichever language is active. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', ro: 'Română' };
