import {z} from 'zod';
import {LANGUAGES} from '../locales/languages';
import {dateField, idField, TEXT_LIMITS} from '../records/fields';
import {COLUMNS} from './columns';
import {REGISTER_LIMITS} from './sheet';

export const SPREADSHEET_FORMATS = ['xlsx', 'csv'] as const;
export type SpreadsheetFormat = (typeof SPREADSHEET_FORMATS)[number];

export const SPREADSHEET_TYPES: Record<SpreadsheetFormat, string> = {
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  csv: 'text/csv',
};

export const EXPORT_KINDS = ['register', 'ledger', 'arrears', 'template'] as const;
export type ExportKind = (typeof EXPORT_KINDS)[number];

/** Stored as a client's `closeReason`. The app shows it in the reader's language. */
export const CLOSED_BY_IMPORT = 'Closed in the imported register';

const column = z.enum(COLUMNS);
const text = z.string().max(TEXT_LIMITS.line);

/** A name in the file, and the officer or product that it stands for. */
const nameMatches = z.array(z.object({name: text, id: idField.optional()}));
export type NameMatches = z.output<typeof nameMatches>;

export const importChoicesSchema = z.object({
  sheet: text.optional().describe('Without it, the first sheet that has known headers.'),
  asOf: dateField.optional().describe('The day of the balances. Without it, today.'),
  map: z
    .array(z.object({header: z.union([text, z.int()]), column: column.nullable()}))
    .max(REGISTER_LIMITS.columns)
    .optional()
    .describe("Matches a header, or a column's index. `null` leaves it out."),
  set: z.partialRecord(column, text).optional().describe('The value of every empty cell.'),
  officers: nameMatches.optional(),
  products: nameMatches.optional(),
  skipBadRows: z.boolean().optional(),
  language: z
    .enum(LANGUAGES)
    .optional()
    .describe('Of the problems and notes. Without it, English.'),
});

export type ImportChoices = z.output<typeof importChoicesSchema>;

const totalsSchema = z.object({
  centers: z.int(),
  groups: z.int(),
  clients: z.int(),
  loans: z.int(),
  loansInArrears: z.int(),
  savingsAccounts: z.int(),
  outstanding: z.number(),
  arrears: z.number(),
  savings: z.number(),
});

export type ImportTotals = z.output<typeof totalsSchema>;

const problemSchema = z.object({
  row: z.int().nullable(),
  column: z.string().nullable(),
  error: z.string(),
});

export const importReportSchema = z.object({
  sheets: z.array(z.string()),
  sheet: z.string(),
  columns: z.array(
    z.object({
      index: z.int(),
      header: z.string(),
      column: column.nullable(),
      samples: z.array(z.string()),
      error: z.string().optional(),
    }),
  ),
  /** Columns that are needed and absent, or whose one value cannot be read. */
  wanted: z.array(z.object({column, error: z.string(), canSet: z.boolean()})),
  officers: nameMatches,
  products: nameMatches,
  /** Whether a problem of the whole file keeps every row from being judged. */
  isBlocked: z.boolean(),
  /** What the good rows add. */
  totals: totalsSchema,
  centers: z.array(totalsSchema.extend({name: z.string()})),
  goodRows: z.int(),
  badRows: z.int(),
  problems: z.array(problemSchema),
  notes: z.array(z.string()),
  isWritten: z.boolean(),
});

export type ImportReport = z.output<typeof importReportSchema>;

export const canImport = (
  {goodRows, badRows}: ImportReport,
  {skipBadRows = false}: ImportChoices,
) => goodRows > 0 && (badRows === 0 || skipBadRows);

export const registerSizeSchema = z.object({
  records: z.int().describe('Clients, loans and savings accounts. It rises as an import goes on.'),
});

export type RegisterSize = z.output<typeof registerSizeSchema>;
