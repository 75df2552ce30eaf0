import {phoneListSchema} from '@field/core/protocol/phones';
import {officerReplySchema} from '@field/core/protocol/signIn';
import {idField} from '@field/core/records/fields';
import {z} from 'zod';
import {colleagueOf} from '../auth/changeOfficer';
import {listPhones, signOutAllPhones, signOutPhone} from '../auth/phones';
import {ApiError} from '../http/errors';
import type {Routes} from './routes';

const config = {adminOnly: true};

export const phoneRoutes: Routes = (api, {database: {db}, now}) => {
  api.get(
    '/phones',
    {config, schema: {summary: "List the officers' phones", response: {200: phoneListSchema}}},
    async ({caller}) => ({phones: await listPhones(db, caller.branchId, now())}),
  );

  api.post(
    '/officers/:id/sign-out',
    {
      config,
      schema: {
        summary: "Sign out all of an officer's phones as lost",
        params: z.object({id: idField}),
        response: {200: officerReplySchema},
      },
    },
    async ({caller, params}) => {
      const officer = await colleagueOf(db, caller, params.id);
      await signOutAllPhones(db, officer.id, now());
      return {officer};
    },
  );

  api.post(
    '/officers/:id/phones/:phoneId/sign-out',
    {
      config,
      schema: {
        summary: 'Sign out one phone as lost',
        params: z.object({id: idField, phoneId: idField}),
        response: {200: officerReplySchema},
      },
    },
    async ({caller, params}) => {
      const officer = await colleagueOf(db, caller, params.id);
      if (await signOutPhone(db, officer.id, params.phoneId)) return {officer};
      throw new ApiError(404, 'notFound', 'This officer has no such phone.');
    },
  );
};
