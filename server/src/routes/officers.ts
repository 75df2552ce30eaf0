import {idField} from '@field/core/records/fields';
import {
  newOfficerSchema,
  officerEditSchema,
  officerListSchema,
  officerReplySchema,
  passwordReplySchema,
} from '@field/core/protocol/signIn';
import {z} from 'zod';
import {accountAddedBy, addOfficer, resetPassword} from '../auth/accounts';
import type {Caller} from '../auth/caller';
import {changeOfficer, colleagueOf} from '../auth/changeOfficer';
import {newOneTimePassword} from '../auth/passwords';
import {listOfficers} from '../auth/profiles';
import type {Routes} from './routes';

const config = {adminOnly: true};
const params = z.object({id: idField});

export const officerRoutes: Routes = (api, {database: {db}, now}) => {
  async function withNewPassword(caller: Caller, id: string) {
    const officer = await colleagueOf(db, caller, id);
    return {officer, oneTimePassword: await resetPassword(db, officer)};
  }

  const action = <Reply>(summary: string, reply: Reply) => ({
    config,
    schema: {summary, params, response: {200: reply}},
  });

  api.get(
    '/officers',
    {config, schema: {summary: "List the branch's officers", response: {200: officerListSchema}}},
    async ({caller}) => ({officers: await listOfficers(db, caller.branchId)}),
  );

  api.post(
    '/officers',
    {
      config,
      schema: {
        summary: 'Add an officer',
        body: newOfficerSchema,
        response: {200: passwordReplySchema},
      },
    },
    async ({caller, body}) => {
      const earlier = await accountAddedBy(db, caller, body, now());
      if (earlier) return withNewPassword(caller, earlier.id);
      const password = newOneTimePassword();
      const details = {branchId: caller.branchId, password, isOneTime: true, addedBy: caller.id};
      const id = await addOfficer(db, {...body, ...details}, now());
      return {officer: await colleagueOf(db, caller, id), oneTimePassword: password};
    },
  );

  api.post(
    '/officers/:id',
    {
      config,
      schema: {
        summary: "Change an officer's name or role",
        params,
        body: officerEditSchema.partial(),
        response: {200: officerReplySchema},
      },
    },
    request => changeOfficer(db, request.caller, request.params.id, request.body, now()),
  );

  api.post(
    '/officers/:id/deactivate',
    action('Deactivate an officer', officerReplySchema),
    request => changeOfficer(db, request.caller, request.params.id, {active: false}, now()),
  );

  api.post(
    '/officers/:id/reactivate',
    action('Reactivate an officer', officerReplySchema),
    request => changeOfficer(db, request.caller, request.params.id, {active: true}, now()),
  );

  api.post(
    '/officers/:id/reset-password',
    action('Replace her password with a one-time password', passwordReplySchema),
    request => withNewPassword(request.caller, request.params.id),
  );
};
