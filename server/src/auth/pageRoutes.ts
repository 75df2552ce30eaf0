import formbody from '@fastify/formbody';
import type {Language} from '@field/core/locales/languages';
import {isAcceptablePassword, normalizePassword} from '@field/core/protocol/passwords';
import {AUTH_PATHS, OAUTH_CLIENT_ID, PHONE_REDIRECT} from '@field/core/protocol/signIn';
import type {FastifyReply, FastifyRequest} from 'fastify';
import {z} from 'zod';
import type {Routes} from '../routes/routes';
import {accountOf, findAccount, setPassword} from './accounts';
import {badLinkPage, NEW_PASSWORD_PATH, newPasswordPage, signInPage} from './page';
import {languageAmong, type PageText} from './pageTexts';
import {asOneTimePassword, isPasswordOf} from './passwords';
import {isActiveOfficer} from './profiles';
import type {AccountRow, TicketRow} from './tables';
import {admitAttempt, forgetAttempts} from './throttle';
import {issueTicket, takeTicket} from './tickets';

const linkSchema = z.object({
  response_type: z.literal('code'),
  client_id: z.literal(OAUTH_CLIENT_ID),
  redirect_uri: z.string(),
  state: z.string().regex(/^[ -~]{1,200}$/),
  code_challenge: z.string().regex(/^[\w-]{43}$/),
  code_challenge_method: z.literal('S256'),
});

/** The OAuth request, which each form carries along. */
type Link = z.output<typeof linkSchema> & {ui_locales: Language};

const languageSchema = z.object({ui_locales: z.string()});

const typed = z.string().catch('');
const signInForm = z.object({username: typed, password: typed});
const newPasswordForm = z.object({ticket: typed, newPassword: typed, repeatPassword: typed});

const ROUTE_OPTIONS = {schema: {hide: true}, bodyLimit: 16_384};

const show = (reply: FastifyReply, status: number, html: string) =>
  reply.code(status).type('text/html; charset=utf-8').send(html);

type Step = (link: Link, request: FastifyRequest, reply: FastifyReply) => Promise<unknown>;

/** A code goes only to the phone app, or to the browser build on this same origin. */
const withLink = (step: Step) => (request: FastifyRequest, reply: FastifyReply) => {
  const given = request.body ?? request.query;
  const link = linkSchema.safeParse(given).data;
  const asked = languageSchema.safeParse(given).data?.ui_locales;
  const language = languageAmong(asked ?? request.headers['accept-language']);
  const registered = [PHONE_REDIRECT, `${request.protocol}://${request.host}/`];
  const isValid = link && registered.includes(link.redirect_uri);
  return isValid
    ? step({...link, ui_locales: language}, request, reply)
    : show(reply, 400, badLinkPage(language));
};

async function faultOfPassword({passwordHash}: AccountRow, password: string, repeated: string) {
  if (!isAcceptablePassword(password)) return 'badLength';
  if (normalizePassword(password) !== normalizePassword(repeated)) return 'notRepeated';
  return (await isPasswordOf(passwordHash, password)) ? 'samePassword' : undefined;
}

/** The server's own sign-in page: OAuth's authorization endpoint. */
export const signInPageRoutes: Routes = (pages, {database: {db}, now}) => {
  void pages.register(formbody);

  const ticketFor = (purpose: TicketRow['purpose'], accountId: string, link: Link) =>
    issueTicket(
      db,
      {purpose, accountId, challenge: link.code_challenge, redirectUri: link.redirect_uri},
      now(),
    );

  async function returnToApp(accountId: string, link: Link, reply: FastifyReply) {
    const code = await ticketFor('code', accountId, link);
    const query = new URLSearchParams({code, state: link.state});
    return reply.redirect(`${link.redirect_uri}?${query}`, 303);
  }

  async function askForPassword(id: string, link: Link, reply: FastifyReply, problem?: PageText) {
    const ticket = await ticketFor('newPassword', id, link);
    return show(reply, problem ? 400 : 200, newPasswordPage({...link, ticket}, problem));
  }

  const isDeactivated = async ({id, branchId}: AccountRow) =>
    branchId !== null && !(await isActiveOfficer(db, branchId, id));

  pages.get(
    AUTH_PATHS.page,
    {schema: ROUTE_OPTIONS.schema},
    withLink(async (link, _request, reply) => show(reply, 200, signInPage(link))),
  );

  pages.post(
    AUTH_PATHS.page,
    ROUTE_OPTIONS,
    withLink(async (link, request, reply) => {
      const {username, password} = signInForm.parse(request.body ?? {});
      if (!(await admitAttempt(db, username, request.ip, now()))) {
        return show(reply, 429, signInPage(link, username, 'throttled'));
      }
      const account = await findAccount(db, username);
      const given = account?.mustChangePassword ? asOneTimePassword(password) : password;
      if (!(await isPasswordOf(account?.passwordHash, given)) || !account) {
        return show(reply, 400, signInPage(link, username, 'wrongPassword'));
      }
      await forgetAttempts(db, username);
      if (!account.mustChangePassword) return returnToApp(account.id, link, reply);
      if (await isDeactivated(account)) {
        return show(reply, 403, signInPage(link, username, 'notEnabled'));
      }
      return askForPassword(account.id, link, reply);
    }),
  );

  pages.post(
    NEW_PASSWORD_PATH,
    ROUTE_OPTIONS,
    withLink(async (link, request, reply) => {
      const {ticket, newPassword, repeatPassword} = newPasswordForm.parse(request.body ?? {});
      const id = (await takeTicket(db, 'newPassword', ticket, now()))?.accountId;
      if (!id) return show(reply, 400, signInPage(link, '', 'tookTooLong'));
      const account = await accountOf(db, id);
      if (await isDeactivated(account)) return show(reply, 403, signInPage(link, '', 'notEnabled'));
      const fault = await faultOfPassword(account, newPassword, repeatPassword);
      if (fault) return askForPassword(id, link, reply, fault);
      await setPassword(db, id, newPassword);
      return returnToApp(id, link, reply);
    }),
  );
};
