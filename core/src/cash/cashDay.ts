import type {Book} from '../records/book';
import type {IsoDate} from '../values/dates';
import {sumAmounts} from '../values/money';
import {type CashEntry, isCarriedOver} from './cashEntry';

/** A line of an officer's cash book. A handover is its own source, and its amount is negative. */
export type CashLine = Pick<CashEntry, 'id' | 'sourceId' | 'amount' | 'date' | 'at'> & {
  kind: CashEntry['kind'] | 'handover';
  uncountedAmount?: number;
};

export const handoversOf = (book: Book, officerId: string) =>
  book.find('cashHandover', 'officerId', officerId).sort((a, b) => b.at - a.at);

export const cashLinesOf = (book: Book, officerId: string): CashLine[] => [
  ...book.find('cashEntry', 'officerId', officerId).filter(entry => !isCarriedOver(entry, book)),
  ...handoversOf(book, officerId).map(({id, amount, date, at}): CashLine => ({
    ...{id, date, at},
    kind: 'handover',
    sourceId: id,
    amount: sumAmounts([-amount]),
  })),
];

const sumOf = (lines: readonly CashLine[]) => sumAmounts(lines.map(line => line.amount));

/** The day's lines in order, between what was carried over and what is in hand. */
export const cashDayOf = (lines: readonly CashLine[], today: IsoDate) => ({
  carriedOver: sumOf(lines.filter(line => line.date < today)),
  lines: lines.filter(line => line.date >= today).sort((a, b) => a.at - b.at),
  inHand: sumOf(lines),
});

export type CashDay = ReturnType<typeof cashDayOf>;
