import { I18n } from 'i18n-js';

import { type Language, LANGUAGES } from '@/constants/languages';

import { en } from './en';
import { es } from './es';
import { fr } from './fr';
import type { MessageKey, MessageValues } from './types';
import { zhHans } from './zh-Hans';

export type { MessageKey, MessageValues };

export interface Translate {
  <Key extends MessageKey>(key: Key, ...values: MessageValues<Key>): string;
  language: Language;
  number: (value: number) => string;
  /** A calendar day such as 2027-06-12, the same in every time zone. */
  day: (isoDay: string) => string;
  /** "A, B and C". Past `most` items, the rest are counted. */
  list: (items: readonly string[], most?: number) => string;
}

export const CATALOGUES = { en, fr, es, 'zh-Hans': zhHans };

let region: string | null = null;

/** English days follow the country, as in "12 June 2027" for GB. */
export function setRegion(code: string | null): void {
  region = code;
}

function createTranslator(language: Language): Translate {
  const i18n = new I18n({ [language]: CATALOGUES[language] }, { locale: language });
  // French counts zero as singular.
  const isSingular = (count: number): boolean => (language === 'fr' ? count < 2 : count === 1);
  i18n.pluralization.register(language, (_, count) => (isSingular(count) ? ['one', 'other'] : ['other']));

  let numberFormat: Intl.NumberFormat | undefined;
  const number = (value: number): string => (numberFormat ??= new Intl.NumberFormat(language)).format(value);

  // One pass, so that a guest named "%{count}" stays text.
  i18n.interpolate = (_, message, values) =>
    message.replace(/%\{(\w+)\}/g, (__, name: string) =>
      typeof values[name] === 'number' ? number(values[name]) : String(values[name]),
    );

  const t = (key: MessageKey, values?: object): string => i18n.t(key, values);

  const day = (isoDay: string): string =>
    new Intl.DateTimeFormat(language === 'en' && region ? `en-${region}` : language, {
      year: 'numeric',
      month: 'long',
      day: 'numeric',
      timeZone: 'UTC',
    }).format(new Date(`${isoDay}T12:00:00Z`));

  const list = (items: readonly string[], most = Infinity): string => {
    const parts =
      items.length > most + 1
        ? [...items.slice(0, most), t('common.list.others', { count: items.length - most })]
        : items;
    if (parts.length < 2) return parts.join('');
    const first = parts.slice(0, -1).join(t('common.list.comma'));
    return t('common.list.and', { first, last: parts[parts.length - 1] });
  };

  return Object.assign(t, { language, number, day, list }) as Translate;
}

const translators = new Map(LANGUAGES.map((language) => [language, createTranslator(language)]));

export const translator = (language: Language): Translate => translators.get(language) as Translate;
