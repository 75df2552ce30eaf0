import {problemFromIssue} from '@field/core/problems/fromIssue';
import type {Problem, ProblemParams} from '@field/core/problems/problem';
import type {FastifyError, FastifyReply, FastifyRequest, FastifySchemaCompiler} from 'fastify';
import type {z} from 'zod';
import {problemText} from '../problemText';

/** Thrown from a route, it is answered as `{code, error, params}`. */
export class ApiError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
    readonly params?: ProblemParams,
  ) {
    super(message);
  }
}

export const refusal = (status: number, problem: Problem) =>
  new ApiError(status, problem.code, problemText(problem), problem.params);

/** Parses with a zod schema, or refuses in the words that the app's forms use. */
export function parseOrRefuse<Schema extends z.ZodType>(schema: Schema, input: unknown) {
  const parsed = schema.safeParse(input);
  if (parsed.success) return parsed.data;
  const [problem = {code: 'invalid' as const}] = parsed.error.issues
    .slice(0, 1)
    .map(problemFromIssue);
  throw refusal(400, problem);
}

export const validatorCompiler: FastifySchemaCompiler<z.ZodType> =
  ({schema}) =>
  input => {
    try {
      return {value: parseOrRefuse(schema, input)};
    } catch (error) {
      if (error instanceof ApiError) return {error};
      throw error;
    }
  };

function asApiError(error: FastifyError, request: FastifyRequest): ApiError {
  if (error instanceof ApiError) return error;
  const {statusCode = 500} = error;
  if (statusCode === 413) {
    const limit = request.routeOptions.bodyLimit;
    return new ApiError(413, 'tooLarge', `The request is too large. The limit is ${limit} bytes.`);
  }
  if (statusCode < 500) return new ApiError(statusCode, 'badRequest', error.message);
  return new ApiError(500, 'serverError', 'The server could not do this. Try again soon.');
}

export function answerError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const {statusCode, code, message, params} = asApiError(error, request);
  if (statusCode >= 500) request.log.error({err: error}, 'A request failed');
  void reply.code(statusCode).type('application/json').send({code, error: message, params});
}
