import cookie from '@fastify/cookie';
import {
  AUTH_PATHS,
  authorizationSchema,
  type Grant,
  grantSchema,
  PHONE_REDIRECT,
  tokenField,
} from '@field/core/protocol/signIn';
import {DAY_MS} from '@field/core/values/dates';
import type {FastifyReply} from 'fastify';
import {z} from 'zod';
import {ApiError} from '../http/errors';
import type {Routes} from '../routes/routes';
import {sha256} from './secrets';
import {endSession, type FullGrant, refreshSession, startSession} from './sessions';
import {takeTicket} from './tickets';

const COOKIE = 'refreshToken';
const COOKIE_OPTIONS = {
  path: '/auth',
  httpOnly: true,
  sameSite: 'strict',
  secure: 'auto',
  // It outlasts the session, so that a browser signed out as lost is still told so.
  maxAge: (90 * DAY_MS) / 1000,
} as const;

const refreshBody = z.object({
  refreshToken: tokenField.optional().describe('A browser leaves it out and sends its cookie.'),
});

const GRANT = {response: {200: grantSchema}};

function toBrowser(reply: FastifyReply, {refreshToken, ...grant}: FullGrant): Grant {
  void reply.setCookie(COOKIE, refreshToken, COOKIE_OPTIONS);
  return grant;
}

const options = <Body>(summary: string, body: Body, replies?: object) => ({
  schema: {summary, body, security: [], ...replies},
  bodyLimit: 4096,
});

export const tokenRoutes: Routes = (api, {database: {db}, now}) => {
  void api.register(cookie);

  api.post(
    AUTH_PATHS.token,
    options("Exchange the sign-in page's code for a session", authorizationSchema, GRANT),
    async ({body: {code, codeVerifier, redirectUri}}, reply) => {
      const ticket = await takeTicket(db, 'code', code, now());
      if (ticket?.challenge !== sha256(codeVerifier) || ticket.redirectUri !== redirectUri) {
        throw new ApiError(400, 'badCode', 'The sign-in code is wrong or expired. Sign in again.');
      }
      const grant = await startSession(db, ticket.accountId, now());
      return redirectUri === PHONE_REDIRECT ? grant : toBrowser(reply, grant);
    },
  );

  api.post(
    AUTH_PATHS.refresh,
    options('Renew a session', refreshBody, GRANT),
    async ({body: {refreshToken}, cookies}, reply) => {
      const grant = await refreshSession(db, refreshToken ?? cookies[COOKIE] ?? '', now());
      return refreshToken ? grant : toBrowser(reply, grant);
    },
  );

  api.post(
    AUTH_PATHS.signOut,
    options('End a session', refreshBody),
    async ({body: {refreshToken}, cookies}, reply) => {
      await endSession(db, refreshToken ?? cookies[COOKIE] ?? '');
      return reply.clearCookie(COOKIE, COOKIE_OPTIONS).code(204).send();
    },
  );
};
