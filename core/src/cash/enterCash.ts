import {countedKindOf} from '../lending/balances';
import type {LedgerLine} from '../lending/ledgerLine';
import {cashPartOf, paymentsCreatedBy} from '../lending/payment';
import {type Book, writtenIn} from '../records/book';
import type {Change} from '../records/change';
import type {Context} from '../records/entity';
import type {NewId} from '../records/ids';
import {holdsCash, holdsUnit, isOpen} from '../review/heldChanges';
import type {ReviewItem} from '../review/reviewItem';
import {groupBy} from '../values/groupBy';
import {sumAmounts} from '../values/money';
import {takingIn} from './cashEntry';
import {cashAtStake, cashWhileOpen} from './heldCashInHand';

type Move = {officerId: string; amount: number};

/** Whether the cash that a unit releases for this client was never in the officer's figure. */
type WasUncounted = (officerId: string, clientId: unknown) => boolean;

const isTakenFromClient = (line: LedgerLine) =>
  countedKindOf(line) === 'collection' || countedKindOf(line) === 'payment';

function movesOfLines(unit: readonly Change[], wasUncounted: WasUncounted, context: Context) {
  const {book, actor} = context;
  const byHand = new Set(actor.role === 'admin' ? paymentsCreatedBy(unit).map(({id}) => id) : []);
  return writtenIn(book, 'ledgerLine')
    .filter(isTakenFromClient)
    .flatMap((line): Move[] => {
      const mended = book.get('ledgerLine', line.reversesId ?? line.correctsId);
      // A line that 0.1.0 stored has no sequence.
      const isBranchCash = mended
        ? mended.isBranchCash || mended.sequence === undefined
        : byHand.has(line.id) || wasUncounted(line.officerId, line.clientId);
      if (!isBranchCash) return [{officerId: line.officerId, amount: cashPartOf(line)}];
      book.patch('ledgerLine', line.id, {isBranchCash});
      return [];
    });
}

/** A dismissal that does not say whether the cash is still owed leaves the figure as it was. */
function cashOnceDecided(item: ReviewItem, book: Book): number {
  if (item.status === 'applied' || item.stillOwed === false) return 0;
  return item.stillOwed ? cashAtStake(item, book) : (item.countedCash ?? 0);
}

function recount(item: ReviewItem, countedCash: number, book: Book): Move {
  book.patch('reviewItem', item.id, {countedCash});
  return {officerId: item.officerId, amount: sumAmounts([countedCash, -(item.countedCash ?? 0)])};
}

/**
 * Enters what a unit has done to each officer's cash in hand, by the lines and review items that it
 * wrote. The context's book must be the unit's own layer over `before`.
 */
export function enterCash(
  unit: readonly [Change, ...Change[]],
  before: Book,
  context: Context,
  idsFrom: (seed: string) => NewId,
) {
  const {book, actor, at, today} = context;
  const taking = takingIn(unit, actor.role);
  const items = writtenIn(book, 'reviewItem').filter(holdsCash);
  const wasOpen = ({id}: ReviewItem) => before.get('reviewItem', id)?.status === 'open';
  const decided = items.filter(item => !isOpen(item) && wasOpen(item));
  const wasUncounted: WasUncounted = (officerId, clientId) =>
    decided
      .filter(item => item.officerId === officerId && item.countedCash === undefined)
      .some(({work}) => work?.some(({payload}) => payload?.clientId === clientId));
  const isCounted = (item: ReviewItem) =>
    holdsUnit(item) ? taking : !wasUncounted(item.officerId, item.work?.[0]?.payload?.clientId);
  const opened = items.filter(item => isOpen(item) && !wasOpen(item) && isCounted(item));

  const moves = [
    ...(taking ? [{officerId: actor.id, amount: 0}] : []),
    ...movesOfLines(unit, wasUncounted, context),
    ...opened.map(item => recount(item, cashWhileOpen(item, book), book)),
    ...decided.map(item => recount(item, cashOnceDecided(item, book), book)),
  ];
  for (const [officerId, own] of groupBy(moves, move => move.officerId)) {
    const amount = sumAmounts(own.map(move => move.amount));
    // Even an entry of 0 tells the phone to stop counting its own copy of the sheet or payment.
    const taken = officerId === actor.id ? taking : undefined;
    if (amount === 0 && !taken) continue;
    const rest = taken ? sumAmounts([taken.amount, taken.uncountedAmount ?? 0, -amount]) : 0;
    const item = decided.find(each => each.officerId === officerId);
    book.put('cashEntry', {
      id: idsFrom(`cash/${actor.id}/${unit[0].id}/${officerId}`)(),
      version: 1,
      officerId,
      kind: taken?.kind ?? (item ? 'decision' : 'correction'),
      sourceId: taken?.sourceId ?? item?.id ?? unit[0].recordId,
      amount,
      ...(rest > 0 && {uncountedAmount: rest}),
      date: today,
      at,
    });
  }
}
