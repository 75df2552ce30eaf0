import type {Branch} from '../branch/branch';
import type {Book} from '../records/book';
import type {Context} from '../records/entity';
import type {Problem} from '../problems/problem';
import {daysBetween} from '../values/dates';
import {memoizeByObject} from '../values/memoize';
import {sumAmounts} from '../values/money';
import {sheetOn} from './pastMeetings';
import {checkRow, type SheetDraft} from './sheetDraft';
import type {UnpostedCash} from './sheetDues';

declare module '../records/entity' {
  interface Context {
    /** The sheets that are open on the phone that saves the change. */
    openSheets?: readonly SheetDraft[];
  }
}

type RowCash = UnpostedCash & {clientId: string};

// Drafts are immutable, and a keystroke on one sheet must not read the others again.
const cashOn = memoizeByObject((draft: SheetDraft, branch: Branch): RowCash[] =>
  draft.rows.map(row => ({...row, ...checkRow(row, branch), date: draft.date})),
);

/** The sheets that were begun on this phone and not submitted, oldest first. */
export const unsubmittedSheets = (drafts: readonly SheetDraft[], branch: Branch) =>
  drafts
    .map(draft => {
      const {id, centerId, centerName, date} = draft;
      const amounts = cashOn(draft, branch).flatMap(row => [
        row.collectedAmount,
        row.savingsAmount,
      ]);
      return {id, centerId, centerName, date, cash: sumAmounts(amounts)};
    })
    .sort((a, b) => daysBetween(b.date, a.date));

/** A draft of a meeting that another phone has entered is left out: that cash is posted. */
export const unsubmittedCash = (
  book: Book,
  drafts: readonly SheetDraft[],
  branch: Branch,
): UnpostedCash[] =>
  drafts
    .filter(({centerId, date}) => !sheetOn(book, centerId, date))
    .flatMap(draft => cashOn(draft, branch));

/** Closing a client or an account would leave her cash on an open sheet with nowhere to go. */
export function checkNoCashOnOpenSheet(
  owner: 'clientId' | 'savingsAccountId',
  id: string,
  {branch, openSheets}: Context,
): Problem | undefined {
  const isAtStake = (row: RowCash) =>
    row[owner] === id &&
    (row.savingsAmount > 0 || (owner === 'clientId' && row.collectedAmount > 0));
  const sheet = openSheets?.find(draft => cashOn(draft, branch).some(isAtStake));
  return sheet && {code: 'cashOnOpenSheet', params: {center: sheet.centerName}};
}
