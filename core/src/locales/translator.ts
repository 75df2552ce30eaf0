import {type BackendModule, createInstance, type TFunction} from 'i18next';
import {memoize} from '../values/memoize';
import {type Catalog, catalogOf, type Language} from './languages';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: Catalog};
  }
}

export type Translator = TFunction;

export const i18n = createInstance().use<BackendModule>({
  type: 'backend',
  init() {},
  read: (language, _namespace, done) => done(null, catalogOf(language as Language)),
});

void i18n.init({
  initAsync: false,
  // Every catalog is whole, so none needs English behind it.
  fallbackLng: false,
  load: 'currentOnly',
  // There is one namespace, so no key need be searched for another.
  nsSeparator: false,
  // React never reads text as markup, and the sign-in page escapes all that it shows.
  interpolation: {escapeValue: false},
});

export const translatorOf = memoize((language: Language): Translator => {
  void i18n.loadLanguages(language);
  return i18n.getFixedT(language);
});
