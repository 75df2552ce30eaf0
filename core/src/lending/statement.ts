import type {LedgerLine} from '../entities/ledgerLine';

/** A line can move a loan and a savings account at once. A statement shows one side. */
export type AccountSide = {side: 'loan' | 'savings'; account: {id: string; clientId: string}};

export type StatementLine = {line: LedgerLine; amount: number; isReversed: boolean};

// Within a day, an entry comes before its reversal, and that before its correction.
const orderOf = ({date, postedOn, correctsId, reversesId, id}: LedgerLine) =>
  `${date} ${postedOn} ${correctsId ? 2 : Number(Boolean(reversesId))} ${id}`;

/** The account's payments and withdrawals, newest first. A line given twice shows once. */
export function statementOf(
  lines: readonly LedgerLine[],
  {side, account}: AccountSide,
): StatementLine[] {
  const reversed = new Set(lines.map(line => line.reversesId));
  return [...new Map(lines.map(line => [line.id, line])).values()]
    .filter(line => line[`${side}AccountId`] === account.id && line.kind !== 'disbursement')
    .sort((a, b) => (orderOf(a) < orderOf(b) ? 1 : -1))
    .map(line => ({line, amount: line[`${side}Amount`] ?? 0, isReversed: reversed.has(line.id)}));
}
