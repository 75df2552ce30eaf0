import type {Problem} from '@field/core/problems/problem';
import {problemTexts} from '@field/core/problems/texts';
import {createInstance} from 'i18next';

const i18n = createInstance();
void i18n.init({
  lng: 'en',
  resources: {en: {translation: problemTexts}},
  initAsync: false,
  // The text goes into JSON, never into a page.
  interpolation: {escapeValue: false},
});

/** A problem in English, led by its field. */
export function problemText({code, field, params}: Problem): string {
  const text = i18n.t(code, {replace: params});
  return field ? `${field}: ${text}` : text;
}
