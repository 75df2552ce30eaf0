import {z} from 'zod';
import {recordSchemaOf} from '../protocol/sync';
import {idField} from '../records/fields';

const officerCashSchema = z.object({
  officerId: idField,
  name: z.string(),
  taken: z.number().describe('All the cash counted so far, after corrections and decisions.'),
  handedOver: z.number(),
  cashInHand: z.number().describe('`taken` less `handedOver`.'),
  lastSyncAt: z.number().optional().describe('Cash taken after this is in no figure.'),
});

export const cashReportSchema = z.object({officers: z.array(officerCashSchema)});

export type CashReport = z.output<typeof cashReportSchema>;

export const receiptRecordsSchema = z.object({
  entries: z.array(recordSchemaOf('collectionEntry')).describe('The rows with this number.'),
  sheets: z.array(recordSchemaOf('collectionSheet')).describe('The sheets of those rows.'),
  setAsideIds: z.array(idField).describe('Those of them that another sheet stands in for.'),
  lines: z.array(recordSchemaOf('ledgerLine')).describe('The ledger of each client concerned.'),
});

export type ReceiptRecords = z.output<typeof receiptRecordsSchema>;
