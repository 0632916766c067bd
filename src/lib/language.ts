export const LANGUAGES = ['en', 'de', 'fr', 'uk', 'es', 'ja', 'pt'] as const;

export type Language = (typeof LANGUAGES)[number];
export type LanguageSetting = Language | 'system';

/** Returns the first supported language of `languageTags`, such as `de` for `de-CH`, or else English. */
export function findSupportedLanguage(languageTags: readonly string[]): Language {
  const languageCodes = languageTags.map((tag) => tag.split('-')[0].toLowerCase());
  return languageCodes.find(isLanguage) ?? 'en';
}

export function isLanguage(code: string): code is Language {
  return (LANGUAGES as readonly string[]).includes(code);
}
