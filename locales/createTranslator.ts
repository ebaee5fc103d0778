// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import {createInstance, type i18n as Translator} from 'i18next';
import en from './en';
import nb from './nb';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof en};
  }
}

export function createTranslator(): Translator {
  const translator = createInstance();
  translator.init({
    lng: 'en',
    resources: {en: {translation: en}, nb: {translation: nb}},
    initAsync: false,
    // React Native renders strings as text, so HTML escaping would be visible.
    interpolation: {escapeValue: false},
  });
  return translator;
}
