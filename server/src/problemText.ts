import {ENGLISH} from '@field/core/locales/languages';
import {translatorOf} from '@field/core/locales/translator';
import type {Problem, ProblemParams} from '@field/core/problems/problem';
import {isProblemCode} from '@field/core/problems/texts';
import type {RegisterCode} from '@field/core/register/texts';

export function textOfCode(code: RegisterCode, params?: ProblemParams, language = ENGLISH): string {
  const t = translatorOf(language);
  // A text within a text takes its options from `replace`.
  return t(isProblemCode(code) ? `problems.${code}` : `registerProblems.${code}`, {
    replace: {...params, lng: language},
  });
}

/** A problem in English, led by its field. */
export function problemText({code, field, params}: Problem): string {
  const text = textOfCode(code, params);
  return field ? `${field}: ${text}` : text;
}
