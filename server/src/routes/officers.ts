import {idField} from '@field/core/records/fields';
import {
  newOfficerSchema,
  officerListSchema,
  officerReplySchema,
  passwordReplySchema,
} from '@field/core/protocol/signIn';
import {z} from 'zod';
import {addOfficer, resetPassword} from '../auth/accounts';
import {newOneTimePassword} from '../auth/passwords';
import {listOfficers} from '../auth/profiles';
import {deactivated} from '../auth/refusals';
import {signOutAsLost} from '../auth/sessions';
import {ApiError} from '../http/errors';
import {withBranchLock} from '../store/branches';
import type {Db} from '../store/tables';
import type {Caller} from '../auth/caller';
import {saveOfficer} from '../auth/saveOfficer';
import type {Routes} from './routes';

const config = {adminOnly: true};
const params = z.object({id: idField});

async function colleague(db: Db, caller: Caller, id: string) {
  const [officer] = await listOfficers(db, caller.branchId, id);
  if (!officer) throw new ApiError(404, 'notFound', 'Your branch has no such officer.');
  return officer;
}

export const officerRoutes: Routes = (api, {database: {db}, now}) => {
  const setActive = (caller: Caller, id: string, active: boolean) =>
    withBranchLock(db, caller.branchId, async (transaction, branch) => {
      if (id === caller.id && !active) {
        throw new ApiError(409, 'ownAccount', 'You cannot deactivate your own account.');
      }
      // Read again under the lock, so that two administrators cannot deactivate each other.
      if (!(await colleague(transaction, caller, caller.id)).active) throw deactivated();
      const officer = {...(await colleague(transaction, caller, id)), active};
      const {name, role} = officer;
      const author = {changedBy: caller.id, changedAt: now()};
      await saveOfficer(transaction, branch, {id, name, role, active}, author);
      return {officer};
    });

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
      const password = newOneTimePassword();
      const details = {branchId: caller.branchId, password, isOneTime: true, addedBy: caller.id};
      const id = await addOfficer(db, {...body, ...details}, now());
      return {officer: await colleague(db, caller, id), oneTimePassword: password};
    },
  );

  api.post(
    '/officers/:id/deactivate',
    action('Deactivate an officer', officerReplySchema),
    request => setActive(request.caller, request.params.id, false),
  );

  api.post(
    '/officers/:id/reactivate',
    action('Reactivate an officer', officerReplySchema),
    request => setActive(request.caller, request.params.id, true),
  );

  api.post(
    '/officers/:id/reset-password',
    action('Replace her password with a one-time password', passwordReplySchema),
    async request => {
      const officer = await colleague(db, request.caller, request.params.id);
      return {officer, oneTimePassword: await resetPassword(db, officer)};
    },
  );

  api.post(
    '/officers/:id/sign-out',
    action('Sign out her phones as lost', officerReplySchema),
    async request => {
      const officer = await colleague(db, request.caller, request.params.id);
      await signOutAsLost(db, officer.id);
      return {officer};
    },
  );
};
