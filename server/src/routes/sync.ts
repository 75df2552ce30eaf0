import {noteSync} from '../auth/accounts';
import {removeUnwantedFiles} from '../files/removeUnwanted';
import {ApiError} from '../http/errors';
import {noteDelivered} from '../recovery/pushLog';
import {BadCursor} from '../sync/cursor';
import {pullChanges} from '../sync/pull';
import {pushChanges} from '../sync/push';
import type {Routes} from './routes';
import {pullQuery, pullReply, pushReply, pushRequest} from './syncSchemas';

/** These replies are large and already typed, so their schemas only describe them. */
const serializerCompiler = () => (reply: unknown) => JSON.stringify(reply);

export const syncRoutes: Routes = (api, services) => {
  const {database, now} = services;
  api.post(
    '/sync/push',
    {
      schema: {summary: 'Apply changes in order', body: pushRequest, response: {200: pushReply}},
      config: {openToDeactivated: true},
      serializerCompiler,
    },
    async ({caller, log, body, protocolVersion: protocol}) => {
      const reply = await pushChanges(database, caller, {...body, protocol}, now());
      await removeUnwantedFiles(services, caller.branchId, body.changes).catch(err =>
        log.error({err}, 'A deleted file could not be removed'),
      );
      return reply;
    },
  );

  api.get(
    '/sync/pull',
    {
      schema: {
        summary: "Read what has changed in the caller's centers",
        querystring: pullQuery,
        response: {200: pullReply},
      },
      serializerCompiler,
    },
    async ({caller, query: {since, kept}}) => {
      if (kept) await noteDelivered(database.db, caller.branchId, kept.split('.'));
      const keepsProofs = kept !== undefined;
      const page = await pullChanges(database, caller, since || undefined, now(), {
        keepsProofs,
      }).catch(error => {
        throw error instanceof BadCursor ? new ApiError(400, 'badCursor', error.message) : error;
      });
      if (!page.more) await noteSync(database.db, caller.id, now());
      return page;
    },
  );
};
