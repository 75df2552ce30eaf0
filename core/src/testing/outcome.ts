import type {Parsed} from '../problems/problem';

/** A parser's value, or its problem code, so that one table can hold good and bad input. */
export const outcome = <Value>(parsed: Parsed<Value>) =>
  parsed.ok ? parsed.value : parsed.problem.code;
