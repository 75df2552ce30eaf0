import {countedKindOf, isNonCash} from '../lending/balances';
import type {LedgerLine} from '../lending/ledgerLine';
import {type Split, splitsOf} from '../lending/split';
import type {Book} from '../records/book';
import type {LoanStanding} from '../reports/loanStandings';
import {groupBy} from '../values/groupBy';
import {sumAmounts} from '../values/money';
import {compareText} from '../values/order';
import {HEADERS} from './columns';
import {type Cell, dateCell, type Table} from './sheet';

function tableOf<Item>(
  name: string,
  items: Item[],
  columns: Record<string, (item: Item) => Cell>,
): Table {
  const readers = Object.values(columns);
  return {
    name,
    headers: Object.keys(columns),
    rows: items.map(item => readers.map(read => read(item))),
  };
}

const KIND_NAMES: Record<LedgerLine['kind'], string> = {
  disbursement: 'Disbursement',
  collection: 'Collection',
  payment: 'Payment',
  withdrawal: 'Withdrawal',
  reversal: 'Reversal',
  opening: 'Opening balance',
  writeOff: 'Write-off',
  waiver: 'Waiver',
};

/** What the branch received or, below zero, paid out. A disbursement's interest is only charged. */
function moneyMovedBy(line: LedgerLine, split?: Split): number {
  if (isNonCash(line)) return 0;
  const onLoan = countedKindOf(line) === 'disbursement' ? split?.principal : line.loanAmount;
  return sumAmounts([onLoan ?? 0, line.feeAmount ?? 0, line.savingsAmount ?? 0]);
}

/** Lines are split by working back from each loan, so `lines` has all posted since the first wanted. */
export function ledgerTable(
  book: Book,
  lines: LedgerLine[],
  isWanted: (line: LedgerLine) => boolean,
): Table {
  const splits = new Map<string, Split>();
  for (const [loanId, own] of groupBy(lines, line => line.loanAccountId)) {
    const loan = book.get('loanAccount', loanId);
    if (loan) splitsOf(loan, own).forEach((split, id) => splits.set(id, split));
  }
  const wanted = lines
    .filter(isWanted)
    .sort(
      (a, b) =>
        compareText(a.date, b.date) ||
        compareText(a.clientId, b.clientId) ||
        (a.sequence ?? 0) - (b.sequence ?? 0),
    );
  return tableOf('Ledger', wanted, {
    Date: line => dateCell(line.date),
    'Entered on': line => dateCell(line.postedOn),
    Kind: line => KIND_NAMES[line.kind],
    [HEADERS.memberNumber]: line => book.get('client', line.clientId)?.memberNumber,
    [HEADERS.name]: line => book.get('client', line.clientId)?.displayName,
    [HEADERS.center]: line => book.get('center', line.centerId)?.name,
    [HEADERS.officer]: line => book.get('officer', line.officerId)?.name,
    [HEADERS.loanNumber]: line => book.get('loanAccount', line.loanAccountId)?.loanNumber,
    Principal: line => splits.get(line.id)?.principal ?? 0,
    Interest: line => splits.get(line.id)?.interest ?? 0,
    Fee: line => line.feeAmount ?? 0,
    Savings: line => line.savingsAmount ?? 0,
    Recovery: line => splits.get(line.id)?.recovery ?? 0,
    'Money in or out': line => moneyMovedBy(line, splits.get(line.id)),
    Method: line =>
      isNonCash(line) ? undefined : line.method === 'mobileMoney' ? 'Mobile money' : 'Cash',
    Reference: line => line.reference,
    Reason: line => line.reason,
    Reverses: line => line.reversesKind && KIND_NAMES[line.reversesKind],
  });
}

/** The longest overdue first. */
export function arrearsTable(book: Book, standings: LoanStanding[]): Table {
  const late = standings
    .filter(({arrears}) => arrears > 0)
    .sort((a, b) => b.daysLate - a.daysLate || b.arrears - a.arrears);
  return tableOf('Arrears', late, {
    [HEADERS.memberNumber]: ({client}) => client.memberNumber,
    [HEADERS.name]: ({client}) => client.displayName,
    [HEADERS.relativeName]: ({client}) => client.relativeName,
    [HEADERS.phone]: ({client}) => client.phone,
    [HEADERS.center]: ({center}) => center.name,
    [HEADERS.group]: ({client}) => book.get('group', client.groupId)?.name,
    [HEADERS.officer]: ({center}) => book.get('officer', center.officerId)?.name,
    [HEADERS.loanNumber]: ({loan}) => loan.loanNumber,
    [HEADERS.product]: ({loan}) => book.get('loanProduct', loan.productId)?.name,
    [HEADERS.disbursedOn]: ({loan}) => dateCell(loan.disbursedOn),
    [HEADERS.installment]: ({loan}) => loan.installment,
    Arrears: ({arrears}) => arrears,
    'Days late': ({daysLate}) => daysLate,
    'Late since': ({lateSince}) => dateCell(lateSince),
    [HEADERS.principalOutstanding]: standing => standing.principalOutstanding,
    [HEADERS.outstanding]: ({loan}) => loan.outstanding,
  });
}
