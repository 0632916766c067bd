import { type ReactNode, useMemo, useSyncExternalStore } from 'react';

import { findSupportedLanguage, type LanguageSetting } from '@/lib/language';
import { createTranslator, type Translator } from '@/locales/translator';

import { createRequiredContext } from './create-required-context';
import { useServices } from './services-store';

const [TranslatorContext, useTranslator] = createRequiredContext<Translator>('LanguageProvider');

export { useTranslator };

export function useLanguageSetting(): LanguageSetting {
  const { appLocale } = useServices();
  return useSyncExternalStore(appLocale.subscribe, appLocale.getLanguageSetting);
}

export function LanguageProvider({ children }: { children: ReactNode }): ReactNode {
  const { appLocale } = useServices();
  const setting = useLanguageSetting();
  const deviceLanguage = useSyncExternalStore(appLocale.subscribe, () =>
    findSupportedLanguage(appLocale.getDeviceLanguageTags()),
  );
  const language = setting === 'system' ? deviceLanguage : setting;
  // A device tag in the same language adds the region's date and number formats.
  const locale = useSyncExternalStore(appLocale.subscribe, () =>
    appLocale.getDeviceLanguageTags().find((tag) => tag.startsWith(`${language}-`)),
  );
  const translator = useMemo(() => createTranslator(language, locale), [language, locale]);

  return <TranslatorContext value={translator}>{children}</TranslatorContext>;
}
