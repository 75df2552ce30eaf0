import {sheetKey} from '@field/core/collections/collectionSheet';
import {olderRecordsSchema} from '@field/core/protocol/recentHistory';
import {dateField, idField} from '@field/core/records/fields';
import type {EntityName} from '@field/core/records/record';
import {z} from 'zod';
import type {Caller} from '../auth/caller';
import {loadReach, reachRecord} from '../auth/reach';
import {bundleOf, centerScope} from '../feed/scopes';
import {ApiError} from '../http/errors';
import {selectInChunks} from '../store/chunks';
import {LoadedBook} from '../store/loadedBook';
import {selectRecords} from '../store/records';
import {type Routes, serializerCompiler} from './routes';

const params = z.object({id: idField});
const postingsSchema = olderRecordsSchema.omit({visits: true});

const idsOf = (records: readonly {id: string}[]) => records.map(({id}) => id);

/** What has left a phone, or never reached it, is read here. */
export const olderRecordRoutes: Routes = (api, {database: {db}}) => {
  async function requireReach(caller: Caller, entity: EntityName, id: string) {
    const {reach} = await reachRecord(db, caller, {entity, id});
    if (reach !== 'now') throw new ApiError(404, 'notFound', 'Your centers have no such record.');
  }

  /** A sheet's clients may since have moved to a colleague's center, and a client's sheets stay behind. */
  async function inReach<Name extends EntityName>(caller: Caller, entity: Name, ids: string[]) {
    const book = new LoadedBook(db, caller.branchId);
    const named = [...new Set(ids)].map(id => ({entity, id}));
    const reachOf = await loadReach(db, caller, book, named);
    return named
      .flatMap(({id}) => book.get(entity, id) ?? [])
      .filter(record => reachOf(book, entity, record) === 'now');
  }

  async function linesOf(
    {branchId}: Caller,
    clients: {id: string}[],
    dated: '=' | '>=',
    date: string,
  ) {
    const found = await selectInChunks(idsOf(clients), clientIds =>
      db
        .selectFrom('ledgerLine')
        .select('id')
        .where('branchId', '=', branchId)
        .where('clientId', 'in', clientIds)
        .where('date', dated, date)
        .execute(),
    );
    return selectRecords(db, branchId, 'ledgerLine', 'id', idsOf(found));
  }

  /** The feed is the one index of a center's sheets and of anyone's visits. */
  async function inFeed<Name extends EntityName>(
    {branchId}: Caller,
    entity: Name,
    column: 'scope' | 'bundle',
    key: string,
  ) {
    const found = await db
      .selectFrom('feed')
      .select('id')
      .where('branchId', '=', branchId)
      .where(column, '=', key)
      .where('entity', '=', entity)
      .where('gone', '=', 0)
      .execute();
    return selectRecords(db, branchId, entity, 'id', idsOf(found));
  }

  const entriesOf = ({branchId}: Caller, sheets: {id: string}[]) =>
    selectRecords(db, branchId, 'collectionEntry', 'sheetId', idsOf(sheets));

  api.get(
    '/reports/clients/:id/ledger',
    {
      schema: {
        summary: "Every ledger line of a client's accounts, however old",
        params,
        querystring: z.object({
          entryId: idField.optional().describe('Adds this sheet row of the client, and its sheet.'),
        }),
        response: {200: postingsSchema},
      },
      serializerCompiler,
    },
    async ({caller, params: {id}, query: {entryId}}) => {
      const {branchId} = caller;
      await requireReach(caller, 'client', id);
      const named = await selectRecords(
        db,
        branchId,
        'collectionEntry',
        'id',
        entryId ? [entryId] : [],
      );
      const sheetIds = named.flatMap(row => (row.clientId === id ? row.sheetId : []));
      const sheets = await inReach(caller, 'collectionSheet', sheetIds);
      const lines = await selectRecords(db, branchId, 'ledgerLine', 'clientId', [id]);
      return {sheets, entries: sheets.length > 0 ? named : [], lines};
    },
  );

  api.get(
    '/reports/sheets/:id/entries',
    {
      schema: {
        summary:
          "A collection sheet, however old, with its rows and their clients' lines of that day",
        params,
        response: {200: postingsSchema},
      },
      serializerCompiler,
    },
    async ({caller, params: {id}}) => {
      await requireReach(caller, 'collectionSheet', id);
      const sheets = await selectRecords(db, caller.branchId, 'collectionSheet', 'id', [id]);
      const entries = await entriesOf(caller, sheets);
      const payers = await inReach(
        caller,
        'client',
        entries.map(row => row.clientId),
      );
      return {
        sheets,
        entries,
        lines: await linesOf(caller, payers, '=', sheets[0]?.meetingDate ?? ''),
      };
    },
  );

  api.get(
    '/reports/centers/:id/meetings/:date',
    {
      schema: {
        summary: "A meeting's sheet and rows, if any, and the lines of the center's clients since",
        params: params.extend({date: dateField}),
        response: {200: postingsSchema},
      },
      serializerCompiler,
    },
    async ({caller, params: {id, date}}) => {
      const {branchId} = caller;
      await requireReach(caller, 'center', id);
      const sheets = await selectRecords(db, branchId, 'collectionSheet', 'uniqueKey', [
        sheetKey(id, date),
      ]);
      const clients = await selectRecords(db, branchId, 'client', 'centerId', [id]);
      return {
        sheets,
        entries: await entriesOf(caller, sheets),
        lines: await linesOf(caller, clients, '>=', date),
      };
    },
  );

  api.get(
    '/reports/centers/:id/sheets',
    {
      schema: {
        summary: 'Every sheet of a center, without its rows',
        params,
        response: {200: olderRecordsSchema.pick({sheets: true})},
      },
      serializerCompiler,
    },
    async ({caller, params: {id}}) => {
      await requireReach(caller, 'center', id);
      return {sheets: await inFeed(caller, 'collectionSheet', 'scope', centerScope(id))};
    },
  );

  for (const entity of ['client', 'center'] as const) {
    api.get(
      `/reports/${entity}s/:id/visits`,
      {
        schema: {
          summary: `Every visit to a ${entity}, however old`,
          params,
          response: {200: olderRecordsSchema.pick({visits: true})},
        },
        serializerCompiler,
      },
      async ({caller, params: {id}}) => {
        await requireReach(caller, entity, id);
        const bundle = bundleOf({[`${entity}Id`]: id}, entity, id);
        return {visits: await inFeed(caller, 'visit', 'bundle', bundle)};
      },
    );
  }
};
