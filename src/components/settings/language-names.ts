import type { Language } from '@/lib/language';

/** Each name is in its own language, so these are not in the catalogs. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  de: 'Deutsch',
  fr: 'Français',
  uk: 'Українська',
  es: 'Español',
  ja: '日本語',
  pt: 'Português',
};
