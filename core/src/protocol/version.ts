import {z} from 'zod';
import {problemParamsSchema} from '../problems/problem';

/** Raise it whenever a field, entity or route is added, so that an older server drops nothing. */
export const PROTOCOL = 2;

/** That of release 0.1.0, whose requests and replies name none. */
export const FIRST_PROTOCOL = 1;

/** In a request it is the app's protocol, and in a reply the server's. */
export const PROTOCOL_HEADER = 'x-protocol';
export const APP_VERSION_HEADER = 'x-app-version';

export const failureSchema = z.object({
  code: z.string(),
  error: z.string(),
  params: problemParamsSchema.optional().describe('The values that `error` is worded from.'),
});

export type VersionMismatch = 'appTooOld' | 'appTooNew';

export const isVersionMismatch = (code: string | undefined): code is VersionMismatch =>
  code === 'appTooOld' || code === 'appTooNew';
