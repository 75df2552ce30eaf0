import {type CashLine, cashDayOf, cashLinesOf} from '@field/core/cash/cashDay';
import {takingIn} from '@field/core/cash/cashEntry';
import {dayOf} from '@field/core/values/dates';
import type {Store} from '../store/store';

/** A refused sheet or payment counts too: its cash is in the officer's hand until she discards it. */
function unsyncedLines({pendingChanges, owner}: Store, entered: readonly CashLine[]): CashLine[] {
  return pendingChanges.flatMap(({changes, isPulled}) => {
    const taking = isPulled ? undefined : takingIn(changes, owner.role);
    if (!taking || entered.some(line => line.sourceId === taking.sourceId)) return [];
    const at = changes[0]?.at ?? 0;
    return {...taking, id: taking.sourceId, at, date: dayOf(at, owner.branch.timeZone)};
  });
}

/** An officer's cash as the server last told it and, on her own phone, with what it has yet to see. */
export function cashToday(store: Store, officerId = store.owner.id) {
  const entered = cashLinesOf(store.book, officerId);
  const unsynced = officerId === store.owner.id ? unsyncedLines(store, entered) : [];
  return cashDayOf([...entered, ...unsynced], dayOf(store.now(), store.owner.branch.timeZone));
}
