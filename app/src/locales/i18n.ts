import './pluralRules';
import {createInstance} from 'i18next';
import {initReactI18next} from 'react-i18next';
import * as english from './registry';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof english};
  }
}

const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  resources: {en: {translation: {...english}}},
  initAsync: false,
  // There is one namespace, so no key need be searched for another.
  nsSeparator: false,
  // React never reads text as markup.
  interpolation: {escapeValue: false},
});

/** For plain functions. Components take theirs from `useTranslation`. */
export const t = i18n.getFixedT(null, 'translation');
