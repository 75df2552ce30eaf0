import assert from 'node:assert/strict';
import {survivorOf} from '@field/core/clients/merge';
import type {Book} from '@field/core/records/book';
import type {Random} from '@field/core/testing/random';

/** What a client handed over once, in cents. A mistyped one is on a sheet, but was never paid. */
type Payment = {clientId: string; occasion: string; cents: number; isMistyped: boolean};

const sum = (numbers: number[]) => numbers.reduce((total, each) => total + each, 0);

export const centsIn = (record: any) =>
  Math.round(
    100 * ((record.collectedAmount ?? record.loanAmount ?? 0) + (record.savingsAmount ?? 0)),
  );

/** These hold a sheet's whole entry for a client, which another sheet may have too. */
const MAY_BE_COPIES = ['differingRow', 'leftBehind', 'deactivated'];

/** The cash that really changed hands. It uses none of the product's rules. */
export class CashTally {
  private readonly byMeeting = new Map<string, Payment[]>();
  private readonly byRow = new Map<string, Payment>();
  private readonly atDoor = new Map<string, Payment>();

  /** What a device enters for a client: a payment that another has entered, a new one or a slip. */
  paymentAt(meeting: string, clientId: string, random: Random): Payment {
    const key = `${meeting}/${clientId}`;
    const earlier = this.byMeeting.get(key) ?? [];
    const real = earlier.filter(({isMistyped}) => !isMistyped);
    if (real.length > 0 && random.chance(0.5)) return random.pick(real);
    // Nobody could tell two equal payments at one meeting from a copy, so their cents differ.
    const cents = random.pick([0, 2000, 12_000, 12_000, 17_000]) + ((2 ** earlier.length) >> 1);
    const payment = {clientId, occasion: key, cents, isMistyped: random.chance(0.25)};
    this.byMeeting.set(key, [...earlier, payment]);
    return payment;
  }

  enter(rowId: string, payment: Payment) {
    this.byRow.set(rowId, payment);
  }

  enterAtDoor(id: string, clientId: string, amounts: object) {
    this.atDoor.set(id, {clientId, occasion: id, cents: centsIn(amounts), isMistyped: false});
  }

  cashBehind(recordId: string) {
    return this.byRow.get(recordId) ?? this.atDoor.get(recordId);
  }

  /** What an administrator learns by asking the client about two sheets that differ. */
  askClient(heldRowId: string, countedRowIds: string[]) {
    const held = this.byRow.get(heldRowId)!;
    const counted = countedRowIds.map(id => this.byRow.get(id)!);
    if (held.isMistyped || counted.includes(held)) return 'first';
    return counted.every(({isMistyped}) => isMistyped) ? 'second' : 'both';
  }

  /** For every client, the cash that reached the server is posted, in review or knowingly dismissed. */
  check(book: Book, history: any[]) {
    const applied = new Set(history.map(({recordId}) => recordId));
    const lines = book.all('ledgerLine').flatMap(line => {
      const original = book.get('ledgerLine', line.reversesId) ?? line;
      if (original.kind !== 'collection') return [];
      const payment = this.byRow.get(original.heldFromId ?? original.id);
      const isByHand = line !== original && applied.has(line.id);
      return payment?.isMistyped
        ? []
        : {clientId: line.clientId, payment, cents: centsIn(line), isByHand};
    });
    const held = book.all('reviewItem').flatMap(item =>
      item.status === 'applied'
        ? []
        : item.work!.flatMap(({recordId, payload}) => {
            const payment = this.byRow.get(recordId);
            return payment ? {item, payment, cents: centsIn(payload)} : [];
          }),
    );
    const arrived = new Set([
      ...held.map(({payment}) => payment),
      ...[...applied].flatMap(id => this.byRow.get(id) ?? []),
    ]);

    /** A held copy stands for its payment only where nothing else does, and only once. */
    function heldOf(payment: Payment) {
      const parts = held.filter(part => part.payment === payment);
      const own = parts.filter(({item}) => !MAY_BE_COPIES.includes(item.kind));
      const isEntered = own.length > 0 || lines.some(line => line.payment === payment);
      return isEntered ? own : parts.filter(({item}) => item === parts[0].item);
    }

    const ownerOf = ({clientId}) => survivorOf(book, clientId);
    for (const clientId of new Set([...arrived, ...lines].map(ownerOf))) {
      const payments = [...arrived].filter(each => ownerOf(each) === clientId && !each.isMistyped);
      const own = lines.filter(line => ownerOf(line) === clientId);
      const centsOf = (parts: {cents: number}[]) => sum(parts.map(({cents}) => cents));
      const heldAs = (status: string) =>
        centsOf(payments.flatMap(heldOf).filter(({item}) => item.status === status));
      const found = {
        posted: centsOf(own),
        inReview: heldAs('open'),
        dismissed: heldAs('dismissed') - centsOf(own.filter(line => line.isByHand)),
      };
      assert(
        sum(Object.values(found)) === centsOf(payments),
        `Exactly once: ${clientId} handed over ${centsOf(payments)} cents, not ${JSON.stringify(found)}`,
      );
    }

    const savers = book.find('savingsAccount', 'status', 'active').map(({clientId}) => clientId);
    assert.equal(new Set(savers).size, savers.length, 'A client has one active savings account');
  }
}
