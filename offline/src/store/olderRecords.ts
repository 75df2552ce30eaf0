import type {LedgerLine} from '@field/core/lending/ledgerLine';
import {
  agedOutTest,
  type HistoryWindow,
  type Holder,
  OLDER_LISTS,
  type OlderRecords,
} from '@field/core/protocol/recentHistory';
import {Book} from '@field/core/records/book';

/** What a screen has read online. `ledgerOf` names the client whose every line is among them. */
export type OlderRead = {records: OlderRecords; ledgerOf?: string};

/** The server may be ahead of the phone, whose balances then do not count the line yet. */
function isCounted(
  {loanAccountId, savingsAccountId, sequence = 0, ...line}: LedgerLine,
  book: Book,
) {
  const account = line.loanAmount
    ? book.get('loanAccount', loanAccountId)
    : book.get('savingsAccount', savingsAccountId);
  return sequence <= (account?.lastSequence ?? 0);
}

/** The confirmed records with those of the reads that are too old for the phone. Pulls bring the rest. */
export function withOlderRecords(
  confirmed: Book,
  reads: ReadonlySet<OlderRead>,
  window: HistoryWindow,
  holder: Holder,
): Book {
  if (reads.size === 0) return confirmed;
  const book = new Book(confirmed);
  const isAgedOut = agedOutTest(book, window, holder);
  for (const {records} of reads) {
    for (const list of Object.keys(OLDER_LISTS) as (keyof OlderRecords)[]) {
      const entity = OLDER_LISTS[list];
      const counted = list === 'lines' && records.lines?.filter(line => isCounted(line, confirmed));
      for (const record of counted || (records[list] ?? [])) {
        if (isAgedOut(entity, record)) book.put(entity, record);
      }
    }
  }
  return book;
}
