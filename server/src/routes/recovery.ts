import {
  RECOVERY_PATHS,
  recoveryReplySchema,
  recoveryRequestSchema,
  recoveryStandingSchema,
} from '@field/core/protocol/recovery';
import {bearerTokenOf} from '../auth/guards';
import {notSignedIn} from '../auth/refusals';
import {removeUnwantedFiles} from '../files/removeUnwanted';
import {requireKnownProtocol} from '../http/protocol';
import {handIn, type Holder, holderOf, recoveryStanding, stillLacking} from '../recovery/recovery';
import {retakePushes} from '../recovery/retakePushes';
import type {Routes} from './routes';

declare module 'fastify' {
  interface FastifyRequest {
    holder: Holder;
  }
}

/** It needs no session, since it takes only what this server has vouched for, and shows no record. */
export const handInRoutes: Routes = (api, services) => {
  const {db} = services.database;
  requireKnownProtocol(api);
  api.decorateRequest('holder');
  api.addHook('preParsing', async request => {
    const holder = await holderOf(db, bearerTokenOf(request) ?? '');
    if (!holder) throw notSignedIn();
    request.holder = holder;
  });

  api.post(
    RECOVERY_PATHS.handIn,
    {
      schema: {
        summary: 'Give a restored server the work that it had taken since its backup',
        description: "The bearer token is a sync reply's `checkpoint`.",
        body: recoveryRequestSchema,
        response: {200: recoveryReplySchema},
      },
    },
    async ({holder, body}) => {
      await removeUnwantedFiles(services, holder.branchId, await handIn(db, holder, body));
      return stillLacking(db, holder, body);
    },
  );
};

export const recoveryRoutes: Routes = (api, services) => {
  const {db} = services.database;
  const options = (summary: string) => ({
    config: {adminOnly: true},
    schema: {summary, response: {200: recoveryStandingSchema}},
  });

  api.get(
    RECOVERY_PATHS.standing,
    options('After a restore: whose phones are awaited, and what waits for them'),
    ({caller}) => recoveryStanding(db, caller.branchId),
  );

  api.post(
    RECOVERY_PATHS.proceed,
    options('Go on without the phones that are awaited'),
    async ({caller: {branchId}}) => {
      const changes = await retakePushes(db, branchId, {skipsGaps: true});
      await removeUnwantedFiles(services, branchId, changes);
      return recoveryStanding(db, branchId);
    },
  );
};
