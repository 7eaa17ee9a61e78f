export const LANGUAGES = ['en', 'fr', 'es', 'zh-Hans'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Each language under its own name, so that anyone can find theirs. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  fr: 'Français',
  es: 'Español',
  'zh-Hans': '简体中文',
};
