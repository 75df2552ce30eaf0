import type {Branch} from '../branch';
import type {Book} from '../changes/book';
import {sheetKey} from '../entities/collectionSheet';
import {accept, type Parsed, type Problem, refuse} from '../problems/problem';
import type {IsoDate} from '../values/dates';
import {parseAmount, sumAmounts, toTypedAmount} from '../values/money';
import {wasDisbursed} from './dues';
import {unpaidBy} from './schedule';
import {generateRows, type RowFigures, type SheetRow} from './sheet';

/** A row with its amounts as they are typed. */
export type DraftRow = SheetRow & {collected: string; savings: string; attended: boolean};

/** An open sheet. It keeps the names and dues that the officer saw, whatever a later sync brings. */
export type SheetDraft = {
  id: string;
  centerId: string;
  centerName: string;
  date: IsoDate;
  rows: DraftRow[];
};

export const AMOUNT_COLUMNS = ['collected', 'savings'] as const;
export type AmountColumn = (typeof AMOUNT_COLUMNS)[number];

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
): SheetDraft => ({
  id: sheetKey(centerId, date),
  centerId,
  centerName: book.get('center', centerId)?.name ?? '',
  date,
  rows: generateRows(book, centerId, date).map(row => ({
    ...row,
    ...paidInFull(row, branch),
    attended: true,
  })),
});

/** Accounts opened since the draft began join it at 0: she may have counted her cash already. */
export function resumedDraft(book: Book, draft: SheetDraft): SheetDraft {
  const listed = new Set(draft.rows.flatMap(row => [row.loanAccountId, row.savingsAccountId]));
  const added = generateRows(book, draft.centerId, draft.date, listed);
  const rows = [...draft.rows, ...added.map(row => ({...row, ...NOTHING_PAID, attended: true}))];
  return {...draft, rows};
}

/** Absence empties the prefilled amounts and presence brings them back. Typed ones stay. */
export function withAttendance(row: DraftRow, attended: boolean, branch: Branch): DraftRow {
  const full = paidInFull(row, branch);
  const [from, to] = attended ? [NOTHING_PAID, full] : [full, NOTHING_PAID];
  const amountIn = (column: AmountColumn) => (row[column] === from[column] ? to : row)[column];
  return {...row, collected: amountIn('collected'), savings: amountIn('savings'), attended};
}

/** How much of what a row asks has been paid in some other way since the draft began. */
export function paidSince(book: Book, row: SheetRow, date: IsoDate): number {
  const loan = book.get('loanAccount', row.loanAccountId);
  if (!loan || !wasDisbursed(loan) || loan.outstanding === row.outstanding) return 0;
  return Math.max(0, sumAmounts([row.dueAmount, -unpaidBy(loan, date)]));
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
    dueAmount: row.dueAmount,
    collectedAmount: amountOf('collected', row.outstanding),
    savingsAmount: amountOf('savings'),
    attended: row.attended,
    problems,
  };
}
