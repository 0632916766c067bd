import { I18n } from 'i18n-js';
import { de, en, es, fr, ja, pt, uk } from 'make-plural/cardinals';

import type { Language } from '@/lib/language';

import type { MessageKey, MessageValues } from './catalog';
import { catalogs } from './catalogs';

export type Translate = <Key extends MessageKey>(key: Key, ...values: MessageValues<Key>) => string;

export interface Translator {
  readonly language: Language;
  /** The BCP 47 tag for dates and numbers, such as `en-GB`. */
  readonly locale: string;
  /** Number values are formatted for `locale`. Strings and the line number `line` are inserted as they are. */
  readonly t: Translate;
  readonly formatNumber: (value: number) => string;
  /** `fraction` 0.5 gives "50%". */
  readonly formatPercent: (fraction: number) => string;
}

// Hermes has no Intl.PluralRules.
const PLURAL_RULES: Record<Language, (count: number) => string> = { en, de, fr, uk, es, ja, pt };

export function createTranslator(language: Language, locale: string = language): Translator {
  const numberFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 1 });
  const percentFormat = new Intl.NumberFormat(locale, { style: 'percent' });
  const i18n = new I18n(catalogs, { locale: language, enableFallback: true });
  i18n.pluralization.register(language, (_, count) => [PLURAL_RULES[language](count), 'other']);
  // One pass over the message, so that a placeholder inside a model's text is not substituted.
  i18n.interpolate = (_, message, values) =>
    message.replace(/%\{(\w+)\}/g, (_placeholder, name: string) =>
      typeof values[name] === 'number' && name !== 'line' ? numberFormat.format(values[name]) : values[name],
    );

  return {
    language,
    locale,
    t: (key, ...values) => i18n.t(key, values[0]),
    formatNumber: (value) => numberFormat.format(value),
    formatPercent: (fraction) => percentFormat.format(fraction),
  };
}
