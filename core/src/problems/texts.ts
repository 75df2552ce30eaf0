import {type Catalog, catalogOf, ENGLISH} from '../locales/languages';

/** A problem's code is the key of its text. */
export type ProblemCode = keyof Catalog['problems'];

export const isProblemCode = (code: string): code is ProblemCode =>
  Object.hasOwn(catalogOf(ENGLISH).problems, code);
