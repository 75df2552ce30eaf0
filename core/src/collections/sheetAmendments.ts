import type {Book} from '../records/book';
import type {Context} from '../records/entity';
import type {LedgerLine} from '../lending/ledgerLine';
import {entryIdOf, linesOfEntry} from '../lending/ledger';
import {type Cash, type Payer, sumCash} from './rowCash';

/** What happened to one client's cash after the sheet was submitted. */
export type Amendment = {
  /** Names a row or a corrected line. A later amendment with the same id takes its place. */
  id: string;
  kind: 'joined' | 'disputed' | 'replaced' | 'countedBoth' | 'kept' | 'corrected';
  clientId: string;
  before: Cash;
  /** The cash that the second sheet or the correction gave. */
  given: Cash;
  by: string;
  at: number;
  reason?: string;
};

/** `entryId` is the first of a client's rows on a second sheet. */
export const rowAmendmentId = (entryId: string) => `row:${entryId}`;

export const amendmentsOf = (book: Book, {sheetId, clientId}: Payer) =>
  book.get('collectionSheet', sheetId)?.amendments?.filter(each => each.clientId === clientId) ??
  [];

function setAmendment(book: Book, sheetId: string, id: string, amendment?: Amendment) {
  const {amendments: listed = []} = book.get('collectionSheet', sheetId) ?? {};
  const amendments = listed.filter(each => each.id !== id).concat(amendment ?? []);
  if (!amendment && amendments.length === listed.length) return;
  book.patch('collectionSheet', sheetId, {
    amendments: amendments.length > 0 ? amendments : undefined,
  });
}

export const amendSheet = (
  {sheetId, clientId}: Payer,
  what: Omit<Amendment, 'clientId' | 'by' | 'at'>,
  {book, actor, at}: Context,
) => setAmendment(book, sheetId, what.id, {...what, clientId, by: actor.id, at});

export const withdrawAmendment = (book: Book, sheetId: string, id: string) =>
  setAmendment(book, sheetId, id);

export const cashOfLines = (lines: readonly LedgerLine[]) =>
  sumCash(
    lines.map(({loanAmount = 0, savingsAmount = 0}) => ({
      collectedAmount: loanAmount,
      savingsAmount,
    })),
  );

/** Lists a reversal, or a line that gives the right amounts, on the sheet whose cash it mends. */
export function noteCorrection(line: LedgerLine, context: Context) {
  const {book} = context;
  const mended = book.get('ledgerLine', line.reversesId ?? line.correctsId);
  const row = mended && book.get('collectionEntry', entryIdOf(mended));
  if (!row) return;
  const right = linesOfEntry(book, row.id).filter(each => each.correctsId === mended.id);
  const [before, given] = [cashOfLines([mended]), cashOfLines(right)];
  amendSheet(
    row,
    {id: `line:${mended.id}`, kind: 'corrected', before, given, reason: line.reason},
    context,
  );
}
