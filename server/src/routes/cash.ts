import {cashReportSchema, receiptRecordsSchema} from '@field/core/cash/reports';
import {z} from 'zod';
import {selectCashReport} from '../reports/cash';
import type {Routes} from './routes';
import {sendJson} from './sendJson';

export const cashRoutes: Routes = (api, {database: {db}, runJob}) => {
  api.get(
    '/reports/cash',
    {
      config: {adminOnly: true},
      schema: {summary: "Each officer's cash in hand", response: {200: cashReportSchema}},
    },
    ({caller}) => selectCashReport(db, caller.branchId),
  );

  api.get(
    '/reports/receipts/:number',
    {
      config: {adminOnly: true},
      schema: {
        summary: 'The sheet rows and payments with a receipt number, however old',
        params: z.object({number: z.string().regex(/^\d{9}$/)}),
        response: {200: receiptRecordsSchema},
      },
    },
    ({caller: {branchId}, params}, reply) =>
      sendJson(reply, runJob('receiptRecords', {branchId, ...params})),
  );
};
