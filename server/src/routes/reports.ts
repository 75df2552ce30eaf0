import {idField} from '@field/core/records/fields';
import {
  clientLedgerSchema,
  collectionReportSchema,
  periodSchema,
  sheetEntriesSchema,
} from '@field/core/collections/totals';
import {portfolioReportSchema} from '@field/core/reports/portfolio';
import {weeklyReportSchema} from '@field/core/reports/weeks';
import {z} from 'zod';
import {ApiError} from '../http/errors';
import {selectRecords} from '../store/records';
import type {Caller} from '../auth/caller';
import {reachRecord, type RecordName} from '../auth/reach';
import {type Routes, serializerCompiler} from './routes';
import {sendJson} from './sendJson';

const params = z.object({id: idField});

export const reportRoutes: Routes = (api, {database: {db}, now, runJob}) => {
  async function requireReach(caller: Caller, name: RecordName) {
    const {reach} = await reachRecord(db, caller, name);
    if (reach !== 'now') throw new ApiError(404, 'notFound', 'Your centers have no such record.');
  }

  api.get(
    '/reports/clients/:id/ledger',
    {
      schema: {
        summary: "Every ledger line of a client's accounts, however old",
        params,
        response: {200: clientLedgerSchema},
      },
      serializerCompiler,
    },
    async ({caller, params: {id}}) => {
      await requireReach(caller, {entity: 'client', id});
      return {lines: await selectRecords(db, caller.branchId, 'ledgerLine', 'clientId', [id])};
    },
  );

  api.get(
    '/reports/sheets/:id/entries',
    {
      schema: {
        summary: 'The rows of a collection sheet, however old',
        params,
        response: {200: sheetEntriesSchema},
      },
      serializerCompiler,
    },
    async ({caller, params: {id}}) => {
      await requireReach(caller, {entity: 'collectionSheet', id});
      return {
        entries: await selectRecords(db, caller.branchId, 'collectionEntry', 'sheetId', [id]),
      };
    },
  );

  api.get(
    '/reports/portfolio',
    {
      config: {adminOnly: true},
      schema: {
        summary: "The branch's loans, arrears, savings and dues as of today, and each center's",
        response: {200: portfolioReportSchema},
      },
    },
    ({caller: {branchId}}, reply) =>
      sendJson(reply, runJob('portfolioReport', {branchId, now: now()})),
  );

  api.get(
    '/reports/weeks',
    {
      config: {adminOnly: true},
      schema: {
        summary: 'Repayments and deposits in each of the last twelve weeks',
        response: {200: weeklyReportSchema},
      },
    },
    ({caller: {branchId}}, reply) =>
      sendJson(reply, runJob('weeklyReport', {branchId, now: now()})),
  );

  api.get(
    '/reports/collections',
    {
      config: {adminOnly: true},
      schema: {
        summary: 'Repayments and deposits by day, officer and center, and those entered late',
        querystring: periodSchema,
        response: {200: collectionReportSchema},
      },
    },
    ({caller: {branchId}, query}, reply) =>
      sendJson(reply, runJob('collectionReport', {branchId, ...query})),
  );
};
