import assert from 'node:assert/strict';
import type {Book} from '@field/core/records/book';
import {type CashTally, centsIn} from './cashTally';

type Seen = {book: Book; history: any[]; heldAt: Map<string, number>; cash: {officers: any[]}};

/** What each officer has taken from clients, in cents, by what was handed over and then decided. */
function takenBy(tally: CashTally, {book, history, heldAt}: Seen) {
  const taken = new Map<string, number>();
  const add = (officerId: string, cents: number) =>
    taken.set(officerId, (taken.get(officerId) ?? 0) + cents);
  const [enteredAt, takers] = [new Map<string, number>(), new Map<string, string>()];

  // Whoever first enters a client's cash at a meeting has it.
  for (const {recordId, officerId, seq} of [...history].sort(
    (a, b) => a.seq - b.seq || a.position - b.position,
  )) {
    const payment = tally.cashBehind(recordId);
    if (!payment) continue;
    takers.set(recordId, officerId);
    if (enteredAt.has(payment.occasion)) continue;
    enteredAt.set(payment.occasion, seq);
    add(officerId, payment.cents);
  }

  for (const {id, kind, status, stillOwed, officerId, work} of book.all('reviewItem')) {
    for (const {recordId, payload} of work!) {
      const payment = tally.cashBehind(recordId);
      if (!payment) continue;
      if (kind === 'differingRow') {
        if (status === 'applied') add(officerId, centsIn(payload));
      } else if (kind === 'leftBehind') {
        const isCopy = enteredAt.get(payment.occasion)! < heldAt.get(id)!;
        if (status !== 'applied' && stillOwed !== false && !isCopy)
          add(officerId, centsIn(payload));
      } else if (stillOwed === false) add(officerId, -centsIn(payload));
    }
  }

  const rootOf = line => {
    const mended = book.get('ledgerLine', line.reversesId ?? line.correctsId);
    return mended ? rootOf(mended) : line;
  };
  for (const line of book.all('ledgerLine').filter(each => rootOf(each) !== each)) {
    const {id, heldFromId} = rootOf(line);
    // The held rest of a payment is posted under the payment's id and a suffix.
    const taker = takers.get(heldFromId ?? id) ?? takers.get(id.replace(/-1$/, ''));
    if (taker) add(taker, centsIn(line));
  }
  return taken;
}

export function checkCashInHand(tally: CashTally, seen: Seen) {
  const taken = takenBy(tally, seen);
  for (const {officerId, cashInHand} of seen.cash.officers) {
    const handedOver = seen.history
      .filter(({entity}) => entity === 'cashHandover')
      .map(({payload}) => JSON.parse(payload))
      .reduce((sum, each) => sum + (each.officerId === officerId ? each.amount : 0), 0);
    const [found, expected] = [
      Math.round(100 * (cashInHand + handedOver)),
      taken.get(officerId) ?? 0,
    ];
    assert(found === expected, `Exactly once: ${officerId} took ${expected} cents, not ${found}`);
  }
}
