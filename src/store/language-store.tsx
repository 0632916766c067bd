import { type ReactNode, useMemo, useSyncExternalStore } from 'react';

import { findSupportedLanguage, type Language, type LanguageSetting } from '@/lib/language';
import { createTranslator, type Translator } from '@/locales/translator';

import { createRequiredContext } from './create-required-context';
import { useServices } from './services-store';

const [TranslatorContext, useTranslator] = createRequiredContext<Translator>('LanguageProvider');

export { useTranslator };

export function useLanguageSetting(): LanguageSetting {
  const { appLocale } = useServices();
  return useSyncExternalStore(appLocale.subscribe, appLocale.getLanguageSetting);
}

/** The language that the setting `system` stands for. */
export function useDeviceLanguage(): Language {
  const { appLocale } = useServices();
  return useSyncExternalStore(appLocale.subscribe, () =>
    findSupportedLanguage(appLocale.getDeviceLanguageTags()),
  );
}

export function LanguageProvider({ children }: { children: ReactNode }): ReactNode {
  const { appLocale } = useServices();
  const setting = useLanguageSetting();
  const deviceLanguage = useDeviceLanguage();
  const language = setting === 'system' ? deviceLanguage : setting;
  // A device tag in the same language adds the region's date and number formats.
  const locale = useSyncExternalStore(appLocale.subscribe, () =>
    appLocale.getDeviceLanguageTags().find((tag) => tag.startsWith(`${language}-`)),
  );
  const translator = useMemo(() => createTranslator(language, locale), [language, locale]);

  return <TranslatorContext value={translator}>{children}</TranslatorContext>;
}
