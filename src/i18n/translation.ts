import {createInstance, type i18n, type TFunction} from 'i18next';
import type {Language} from '../domain/codes';
import {en, type Translations} from './locales/en';
import {ptBR} from './locales/pt-BR';
import {formatInteger} from './numberFormats';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: Translations};
  }
}

/** Each language is named in itself, so that a user can find theirs from any other. */
export const LANGUAGE_NAMES: Record<Language, string> = {en: 'English', 'pt-BR': 'Português'};

/** Maps a locale tag to a supported language. Every Portuguese is pt-BR, and the rest English. */
export function resolveLanguage(locale: string): Language {
  return /^pt([-_]|$)/i.test(locale) ? 'pt-BR' : 'en';
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  instance.init({
    lng: language,
    fallbackLng: 'en',
    initAsync: false,
    resources: {en: {translation: en}, 'pt-BR': {translation: ptBR}},
    // React Native renders text literally, and the bulletin templates escape their own values.
    interpolation: {escapeValue: false},
  });
  instance.services.formatter?.add('integer', (value: number, locale = language) =>
    formatInteger(value, resolveLanguage(locale)),
  );
  return instance;
}

/** Returns a translation function for code outside React, such as bulletins and exports. */
export function createTranslator(language: Language): TFunction {
  return createI18n(language).getFixedT(language);
}
