import type {Catalog} from '../locales/languages';
import type {ProblemParams} from '../problems/problem';
import type {ProblemCode} from '../problems/texts';
import type {Column} from './columns';

/** What is wrong with a register and how to mend it, and what its reader should know. */
export type RegisterCode = ProblemCode | keyof Catalog['registerProblems'];

export type Finding = {code: RegisterCode; params?: ProblemParams};

/** Without a `row`, it is about the whole file. `source` is the index of the file's column. */
export type RegisterProblem = Finding & {row?: number; column?: Column; source?: number};

export type Note = Finding & {row?: number};

/** A file that cannot be read at all. */
export class UnreadableRegister extends Error {
  constructor(readonly problem: RegisterProblem) {
    super(problem.code);
  }
}
