import {calendarTexts} from './calendarTexts';
import {cashTexts} from './cashTexts';
import {clientFormTexts} from './clientFormTexts';
import {fileTexts} from './fileTexts';
import {loanTexts} from './loanTexts';
import {ruleTexts} from './ruleTexts';
import {valueTexts} from './valueTexts';

/** English for every problem code, as i18next resources shared by the app and the server. */
export const problemTexts = {
  ...valueTexts,
  ...ruleTexts,
  ...cashTexts,
  ...loanTexts,
  ...calendarTexts,
  ...fileTexts,
  ...clientFormTexts,
};

export type ProblemCode = keyof typeof problemTexts;

export const isProblemCode = (code: string): code is ProblemCode =>
  Object.hasOwn(problemTexts, code);
