import type {z} from 'zod';
import type {Problem} from './problem';
import {isProblemCode} from './texts';

/** Our schemas name a problem code as their message; zod's own issues get the nearest code. */
export function problemFromIssue(issue: z.core.$ZodIssue): Problem {
  const field = issue.path.join('.') || undefined;
  if (isProblemCode(issue.message)) {
    return {code: issue.message, field, params: issue.code === 'custom' ? issue.params : undefined};
  }
  if (issue.code === 'too_big') {
    const code = issue.origin === 'string' ? 'tooLong' : 'tooBig';
    return {code, field, params: {max: Number(issue.maximum)}};
  }
  if (issue.code === 'too_small') {
    if (issue.origin === 'string') return {code: 'required', field};
    return {code: 'tooSmall', field, params: {min: Number(issue.minimum)}};
  }
  if (issue.code === 'invalid_value') {
    return {code: 'notAChoice', field, params: {choices: issue.values.join(', ')}};
  }
  const isMissing =
    issue.code === 'invalid_type' && /received (undefined|null)/.test(issue.message);
  return {code: isMissing ? 'required' : 'invalid', field};
}
