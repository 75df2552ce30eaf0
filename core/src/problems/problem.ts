import {z} from 'zod';
import type {ProblemCode} from './texts';

export const problemParamsSchema = z.record(z.string(), z.union([z.string(), z.number()]));
export type ProblemParams = z.output<typeof problemParamsSchema>;

/** Why input is refused. Screens and the server both word it from the catalogs. */
export type Problem = {code: ProblemCode; field?: string; params?: ProblemParams};

export type Parsed<T> = {ok: true; value: T} | {ok: false; problem: Problem};

export const accept = <T>(value: T): Parsed<T> => ({ok: true, value});

export const refuse = (code: ProblemCode, params?: ProblemParams): Parsed<never> => ({
  ok: false,
  problem: {code, params},
});

/** Reports a problem from inside a zod transform or refinement. */
export function raise(context: z.RefinementCtx, {code, field, params}: Problem): void {
  context.addIssue({code: 'custom', message: code, params, path: field ? [field] : []});
}

/** Turns a parser into a zod transform. */
export function parsedBy<In, Out>(parse: (input: In) => Parsed<Out>) {
  return (input: In, context: z.RefinementCtx): Out => {
    const parsed = parse(input);
    if (parsed.ok) return parsed.value;
    raise(context, parsed.problem);
    return undefined as never;
  };
}
