import {setTimeout as sleep} from 'node:timers/promises';
import {pack} from '@field/core/protocol/packing';
import {unsentSchema} from '@field/core/protocol/phones';
import {
  changeSchema,
  pullReplySchema,
  pullRequestSchema,
  pushReplySchema,
  pushRequestSchema,
  type Result,
  type Row,
} from '@field/core/protocol/sync';
import {SYNC_LIMITS} from '@field/core/records/change';
import type {FastifyBaseLogger} from 'fastify';
import {z} from 'zod';
import {noteSync} from '../auth/phones';
import {removeUnwantedFiles} from '../files/removeUnwanted';
import {ApiError} from '../http/errors';
import {unpackChanges, usesPacking} from '../http/packing';
import {appVersionOf} from '../http/protocol';
import {noteDelivered} from '../recovery/pushLog';
import {BadCursor} from '../feed/cursor';
import {PACKED_PAGE_ROWS, PAGE_ROWS, pullChanges} from '../feed/pull';
import {type Routes, serializerCompiler} from './routes';

/** Described but not checked here: a bad change rejects its own unit, never the request. */
const uncheckedChange = z.unknown().meta({
  ...(z.toJSONSchema(changeSchema, {io: 'input', target: 'openapi-3.0'}) as object),
  description: 'Change: one create, update or delete. Its `id` makes a repeat harmless.',
});

const pushBody = pushRequestSchema.extend({
  changes: z.array(uncheckedChange).max(SYNC_LIMITS.changesPerPush),
});

const NOTE_WAIT_MS = 40;

export const syncRoutes: Routes = (api, services) => {
  const {database, reader, runPush, now} = services;

  /** With a connection of its own, a pull waits only briefly for a write, which then ends later. */
  function note(writing: Promise<void>, log: FastifyBaseLogger) {
    const written = writing.catch(err => log.error({err}, 'A pull could not be noted'));
    return reader === database ? written : Promise.race([written, sleep(NOTE_WAIT_MS)]);
  }

  api.post(
    '/sync/push',
    {
      schema: {summary: 'Apply changes in order', body: pushBody, response: {200: pushReplySchema}},
      config: {openToDeactivated: true, openToLost: true},
      preValidation: unpackChanges,
      serializerCompiler,
    },
    async ({caller, log, headers, body, protocolVersion: protocol}) => {
      const reply = await runPush(caller, {...body, protocol}, now());
      await removeUnwantedFiles(services, caller.branchId, body.changes).catch(err =>
        log.error({err}, 'A deleted file could not be removed'),
      );
      if (!usesPacking(headers)) return reply;
      return {...reply, results: pack(reply.results.map(({id, ...result}) => result)) as Result[]};
    },
  );

  api.get(
    '/sync/pull',
    {
      schema: {
        summary: "Read what has changed in the caller's centers",
        querystring: pullRequestSchema.extend(unsentSchema.shape),
        response: {200: pullReplySchema},
      },
      serializerCompiler,
    },
    async ({caller, bearer, headers, log, query: {since, kept, history, ...unsent}}) => {
      if (kept) await note(noteDelivered(database.db, caller.branchId, kept.split('.')), log);
      const isPacked = usesPacking(headers);
      const page = await pullChanges(reader, caller, since || undefined, now(), {
        keepsProofs: kept !== undefined,
        skipsHistory: history === 'recent',
        pageRows: isPacked ? PACKED_PAGE_ROWS : PAGE_ROWS,
      }).catch(error => {
        throw error instanceof BadCursor ? new ApiError(400, 'badCursor', error.message) : error;
      });
      if (bearer && !page.more) {
        const sync = {appVersion: appVersionOf(headers), unsent, hasNews: page.records.length > 0};
        await note(noteSync(database.db, bearer, sync, now()), log);
      }
      // The schema describes the default.
      return isPacked ? {...page, records: pack(page.records) as Row[]} : page;
    },
  );
};
