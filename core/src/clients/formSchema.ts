import {z} from 'zod';
import {problemFromIssue} from '../problems/fromIssue';
import {type Problem, raise} from '../problems/problem';
import {blankOr} from '../values/typed';

/**
 * A schema whose rules depend on what was typed. Each rule then belongs to one field, so all
 * errors show at once: zod skips a rule on a whole object while any of its fields is wrong.
 */
export const schemaByInput = <Typed, Clean>(schemaFor: (typed: Typed) => z.ZodType<Clean>) =>
  z.custom<Typed>().transform((typed, context): Clean => {
    const parsed = schemaFor(typed).safeParse(typed);
    if (parsed.success) return parsed.data;
    for (const issue of parsed.error.issues) raise(context, problemFromIssue(issue));
    return z.NEVER;
  });

/** Holds one field to a rule, once its value can be read. */
export const heldTo = <Value, Typed>(
  schema: z.ZodType<Value, Typed>,
  check: (value: Value) => Problem | undefined,
) =>
  schema.transform((value, context) => {
    const problem = check(value);
    if (problem) raise(context, {...problem, field: undefined});
    return value;
  });

/** An optional field. A blank becomes `null`, which clears the field in an update. */
export const clearable = <Value>(schema: z.ZodType<Value, string>) =>
  blankOr(schema).transform(value => value ?? null);

/** A field that the form is not showing. */
export const unused = z.unknown().transform(() => null);
