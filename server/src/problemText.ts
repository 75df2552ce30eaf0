import type {Problem, ProblemParams} from '@field/core/problems/problem';
import {problemTexts} from '@field/core/problems/texts';
import {type RegisterCode, registerTexts} from '@field/core/register/texts';
import {createInstance} from 'i18next';

const i18n = createInstance();
void i18n.init({
  lng: 'en',
  resources: {en: {translation: {...problemTexts, ...registerTexts}}},
  initAsync: false,
  // The text goes into JSON, never into a page.
  interpolation: {escapeValue: false},
});

export const textOfCode = (code: RegisterCode, params?: ProblemParams): string =>
  i18n.t(code, {replace: params});

/** A problem in English, led by its field. */
export function problemText({code, field, params}: Problem): string {
  const text = textOfCode(code, params);
  return field ? `${field}: ${text}` : text;
}
