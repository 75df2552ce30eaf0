import type {ProblemCode} from '@field/core/problems/texts';
import {LinkError} from '@field/offline/http/linkError';

/** A call's outcome as a form takes it. `fields` says under which field each refusal is shown. */
export async function savedOnline(
  call: Promise<unknown>,
  fields: {[Code in ProblemCode]?: string},
) {
  try {
    await call;
    return {ok: true} as const;
  } catch (error) {
    const code = error instanceof LinkError ? (error.code as ProblemCode) : undefined;
    if (!code || !fields[code]) throw error;
    return {ok: false, problems: [{code, field: fields[code]}]} as const;
  }
}
