import type {FastifyInstance} from 'fastify';
import {ApiError} from './errors';

/** A push, the deepest request, has four levels. */
export const MAX_NESTING = 32;

function isTooDeep(json: string): boolean {
  let depth = 0;
  let isInText = false;
  for (let index = 0; index < json.length && depth <= MAX_NESTING; index++) {
    const char = json[index];
    if (char === '"') isInText = !isInText;
    else if (isInText) index += char === '\\' ? 1 : 0;
    else if (char === '[' || char === '{') depth++;
    else if (char === ']' || char === '}') depth--;
  }
  return depth > MAX_NESTING;
}

/** Refuses deep JSON before it is parsed. */
export function limitNesting(app: FastifyInstance) {
  // One change's bad key must not fail its whole push, so `__proto__` and the like are removed.
  const parse = app.getDefaultJsonParser('remove', 'remove');
  app.addContentTypeParser<string>(
    'application/json',
    {parseAs: 'string'},
    (request, json, done) => {
      if (!isTooDeep(json)) return parse(request, json, done);
      done(new ApiError(400, 'tooDeep', `The request nests more than ${MAX_NESTING} levels deep.`));
    },
  );
}
