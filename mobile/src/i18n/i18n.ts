// Hermes has no Intl.PluralRules, without which i18next picks wrong Polish plurals.
import 'intl-pluralrules';

import { createInstance, type i18n } from 'i18next';
import mapValues from 'lodash/mapValues';

import type { Language } from '../domain/settings';
import { dictionaries } from './locales';
import type { en } from './locales/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Each language's name in that language, so that it can be found from any other. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  de: 'Deutsch',
  fr: 'Français',
  it: 'Italiano',
  es: 'Español',
  pl: 'Polski',
  nl: 'Nederlands',
};

export async function createI18n(language: Language): Promise<i18n> {
  const instance = createInstance();
  await instance.init({
    lng: language,
    fallbackLng: 'en',
    resources: mapValues(dictionaries, (translation) => ({ translation })),
    // Translations are rendered as text, never as markup.
    interpolation: { escapeValue: false },
  });
  return instance;
}
