import {z} from 'zod';
import type {Branch} from '../branch/branch';
import type {Book} from '../records/book';
import {sheetKey} from './collectionSheet';
import {dateField} from '../records/fields';
import {accept, type Parsed, type Problem, refuse} from '../problems/problem';
import type {IsoDate} from '../values/dates';
import {parseAmount, sumAmounts, toTypedAmount} from '../values/money';
import {wasDisbursed} from '../lending/dues';
import {activeSavingsOf} from '../lending/savings';
import {absentClients, generateRows, type RowFigures, type SheetRow, sheetRowSchema} from './sheet';
import {
  cashCountedBy,
  loanDueAt,
  type PhoneFacts,
  type SheetSetting,
  type UnpostedCash,
} from './sheetDues';

export const AMOUNT_COLUMNS = ['collected', 'savings'] as const;
export type AmountColumn = (typeof AMOUNT_COLUMNS)[number];

/** A row with its amounts as they are typed. */
const draftRowSchema = sheetRowSchema.extend({
  collected: z.string(),
  savings: z.string(),
  attended: z.boolean(),
  /** The amounts that the app filled in. Only these follow the client's attendance. */
  prefilled: z.array(z.enum(AMOUNT_COLUMNS)).optional(),
});

export type DraftRow = z.output<typeof draftRowSchema>;

/** An open sheet. It keeps the names and dues that the officer saw, whatever a later sync brings. */
export const sheetDraftSchema = z.object({
  id: z.string(),
  centerId: z.string(),
  centerName: z.string(),
  date: dateField,
  rows: z.array(draftRowSchema),
});

export type SheetDraft = z.output<typeof sheetDraftSchema>;

const NOTHING_PAID = {collected: '0', savings: '0'};

const paidInFull = (row: SheetRow, branch: Branch) => ({
  collected: toTypedAmount(row.dueAmount, branch),
  savings: toTypedAmount(row.savingsDue, branch),
});

export const newDraft = (
  book: Book,
  branch: Branch,
  centerId: string,
  date: IsoDate,
  facts?: PhoneFacts,
): SheetDraft => ({
  id: sheetKey(centerId, date),
  centerId,
  centerName: book.get('center', centerId)?.name ?? '',
  date,
  rows: generateRows(book, centerId, date, facts).map(row => ({
    ...row,
    ...paidInFull(row, branch),
    attended: true,
    prefilled: [...AMOUNT_COLUMNS],
  })),
});

/** A savings account that two phones opened leaves one of them, and its row follows the other. */
function withLiveAccount(book: Book, row: DraftRow, rows: readonly DraftRow[]): DraftRow {
  if (!row.savingsAccountId || book.get('savingsAccount', row.savingsAccountId)) return row;
  const successor = activeSavingsOf(book, row.clientId).find(({id}) =>
    rows.every(each => each.savingsAccountId !== id),
  );
  return successor ? {...row, savingsAccountId: successor.id} : row;
}

/** Accounts opened since the draft began join it at 0: the officer may have counted her cash. */
export function resumedDraft(book: Book, draft: SheetDraft, facts?: PhoneFacts): SheetDraft {
  const kept = draft.rows.map(row => withLiveAccount(book, row, draft.rows));
  const listed = new Set(kept.flatMap(row => [row.loanAccountId, row.savingsAccountId]));
  const added = generateRows(book, draft.centerId, draft.date, facts, listed);
  const absent = absentClients(kept);
  const rows = [...kept, ...added.map(row => ({...row, ...NOTHING_PAID, prefilled: []}))];
  return {...draft, rows: rows.map(row => ({...row, attended: !absent.has(row.clientId)}))};
}

/** A draft stored by 0.1.0 does not say, so all but a full payment counts as typed. */
const prefilledOf = (row: DraftRow, branch: Branch) =>
  row.prefilled ?? AMOUNT_COLUMNS.filter(column => row[column] === paidInFull(row, branch)[column]);

export function withAmount(row: DraftRow, column: AmountColumn, text: string, branch: Branch) {
  const prefilled = prefilledOf(row, branch).filter(each => each !== column);
  return {...row, [column]: text, prefilled};
}

/** In each of the client's rows, absence empties the prefilled amounts and presence restores them. */
export const withAttendance = (
  rows: readonly DraftRow[],
  clientId: string,
  attended: boolean,
  branch: Branch,
): DraftRow[] =>
  rows.map(row => {
    if (row.clientId !== clientId) return row;
    const marked = {...row, attended, prefilled: prefilledOf(row, branch)};
    const amounts = attended ? paidInFull(row, branch) : NOTHING_PAID;
    for (const column of marked.prefilled) marked[column] = amounts[column];
    return marked;
  });

/**
 * How much of what a row asks has been paid in some other way since the draft began. It is negative
 * when more is due now, as after a reversal, or after an earlier open sheet was discarded.
 */
export function paidSince(row: SheetRow, setting: SheetSetting): number {
  const loan = setting.book.get('loanAccount', row.loanAccountId);
  if (!loan || !wasDisbursed(loan)) return 0;
  return sumAmounts([row.dueAmount, -loanDueAt(loan, setting).dueAmount]);
}

/**
 * A row that asks only for the rest, once this cash is paid outside the meeting. The setting's book
 * does not have the payment yet. Amounts that the officer has typed stay as they are.
 */
export function afterPayment(
  row: DraftRow,
  cash: UnpostedCash,
  setting: SheetSetting,
  branch: Branch,
): DraftRow {
  const less = (amount: number, paid: number) => Math.max(0, sumAmounts([amount, -paid]));
  const withCash = {...setting, unsubmitted: [...(setting.unsubmitted ?? []), cash]};
  const repaid = less(paidSince(row, withCash), Math.max(0, paidSince(row, setting)));
  const {loanAccountId, savingsAccountId} = row;
  const rest = {
    ...row,
    dueAmount: less(row.dueAmount, repaid),
    arrearsAmount: less(row.arrearsAmount, repaid),
    outstanding: less(
      row.outstanding,
      cashCountedBy({loanAccountId}, setting.date, [{...cash, savingsAmount: 0}]),
    ),
    savingsDue: less(
      row.savingsDue,
      cashCountedBy({savingsAccountId}, setting.date, [{...cash, collectedAmount: 0}]),
    ),
    prefilled: prefilledOf(row, branch),
  };
  return withAttendance([rest], row.clientId, row.attended, branch)[0] ?? rest;
}

const readAmount = (text: string, branch: Branch): Parsed<number> =>
  text.trim() ? parseAmount(text, branch) : accept(0);

export type CheckedRow = RowFigures & {problems: (Problem & {field: AmountColumn})[]};

/** An empty amount is 0. One that has a problem counts as 0 until it is mended. */
export function checkRow(row: DraftRow, branch: Branch): CheckedRow {
  const problems: CheckedRow['problems'] = [];
  function amountOf(field: AmountColumn, max = Infinity) {
    let parsed = readAmount(row[field], branch);
    if (parsed.ok && parsed.value > max) parsed = refuse('aboveOutstanding', {max});
    if (parsed.ok) return parsed.value;
    problems.push({...parsed.problem, field});
    return 0;
  }
  return {
    clientId: row.clientId,
    dueAmount: row.dueAmount,
    collectedAmount: amountOf('collected', row.outstanding),
    savingsAmount: amountOf('savings'),
    attended: row.attended,
    problems,
  };
}
