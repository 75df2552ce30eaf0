import cookie from '@fastify/cookie';
import {
  AUTH_PATHS,
  type Grant,
  grantSchema,
  issuedTokenSchema,
  PHONE_REDIRECT,
  tokenField,
  tokenRequestSchema,
} from '@field/core/protocol/signIn';
import {DAY_MS} from '@field/core/values/dates';
import type {FastifyReply, FastifyRequest} from 'fastify';
import {z} from 'zod';
import {ApiError} from '../http/errors';
import {appVersionOf} from '../http/protocol';
import type {Routes} from '../routes/routes';
import {sha256} from './secrets';
import {endSession, type FullGrant, lockSession, refreshSession, signInOn} from './sessions';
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

const renewalOf = ({
  body,
  cookies,
  headers,
}: Pick<FastifyRequest, 'cookies' | 'headers'> & {body: z.output<typeof refreshBody>}) => ({
  refreshToken: body.refreshToken ?? cookies[COOKIE] ?? '',
  appVersion: appVersionOf(headers),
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
    options("Exchange the sign-in page's code for a session", tokenRequestSchema, GRANT),
    async ({body: {code, codeVerifier, redirectUri, ...named}, headers}, reply) => {
      const ticket = await takeTicket(db, 'code', code, now());
      if (ticket?.challenge !== sha256(codeVerifier) || ticket.redirectUri !== redirectUri) {
        throw new ApiError(400, 'badCode', 'The sign-in code is wrong or expired. Sign in again.');
      }
      const kind = redirectUri === PHONE_REDIRECT ? 'phone' : 'browser';
      const device = {...named, kind, appVersion: appVersionOf(headers)} as const;
      const grant = await signInOn(db, ticket.accountId, device, now());
      return kind === 'phone' ? grant : toBrowser(reply, grant);
    },
  );

  api.post(
    AUTH_PATHS.refresh,
    options('Renew a session', refreshBody, GRANT),
    async (request, reply) => {
      const grant = await refreshSession(db, renewalOf(request), now());
      return request.body.refreshToken ? grant : toBrowser(reply, grant);
    },
  );

  api.post(
    AUTH_PATHS.handIn,
    options(
      'Lock a revoked session, and get a token that only puts work into review',
      refreshBody.extend({officerId: tokenField}),
      {response: {200: issuedTokenSchema}},
    ),
    request => lockSession(db, {...renewalOf(request), officerId: request.body.officerId}, now()),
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
