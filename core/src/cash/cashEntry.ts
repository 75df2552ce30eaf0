import {z} from 'zod';
import type {Role} from '../branch/branch';
import {rowsCreatedBy, totalCashOf} from '../collections/rowCash';
import {cashPartOf, paymentsCreatedBy, totalOf} from '../lending/payment';
import type {Book} from '../records/book';
import type {Change} from '../records/change';
import type {Entity} from '../records/entity';
import {amountField, dateField, fieldKinds, idField, instantField} from '../records/fields';
import type {Stored} from '../records/fields';
import type {IsoDate} from '../values/dates';
import {sumAmounts} from '../values/money';

const derived = z.object({
  officerId: idField,
  kind: z.enum(['sheet', 'payment', 'correction', 'decision', 'carriedOver']),
  /** The sheet as its phone made it, the payment, the reversal or the review item. */
  sourceId: idField,
  /** What it adds to the officer's cash in hand. It may be 0 or less. */
  amount: z.number().register(fieldKinds, {kind: 'money'}),
  /** The rest of a sheet or payment: mobile money, or what an earlier sheet has too. */
  uncountedAmount: amountField.optional(),
  date: dateField,
  at: instantField,
});

export type CashEntry = Stored<typeof derived>;

/**
 * What one unit did to one officer's cash in hand. Only the server writes these. They belong to the
 * officer, so her phone has them all, whichever centers and postings it no longer holds.
 */
export const cashEntry: Entity<CashEntry> = {
  schema: z.object({}),
  derived,
  parent: ({officerId}) => ({entity: 'officer', id: officerId}),
  rights: {},
};

/**
 * The sum of an officer's entries through a day, which an administrator's phone holds in their place.
 * It has the officer's id, and is never stored on the server.
 */
export const carryOver = (officerId: string, amount: number, through: IsoDate): CashEntry => ({
  ...{id: officerId, version: 1, officerId, sourceId: officerId},
  kind: 'carriedOver',
  amount,
  date: through,
  at: 0,
});

export function isCarriedOver({kind, officerId, date}: CashEntry, book: Book): boolean {
  const sum = book.get('cashEntry', officerId);
  return sum?.kind === 'carriedOver' && kind !== 'carriedOver' && date <= sum.date;
}

export type Taking = Pick<CashEntry, 'kind' | 'sourceId' | 'amount' | 'uncountedAmount'>;

/** The cash that a unit says its author took. What an administrator posts by hand is the branch's. */
export function takingIn(unit: readonly Change[], role: Role): Taking | undefined {
  const sheet = unit.find(({entity}) => entity === 'collectionSheet');
  const payments = role === 'officer' ? paymentsCreatedBy(unit) : [];
  const sourceId = sheet?.recordId ?? payments[0]?.id;
  if (!sourceId) return undefined;
  const cash = sumAmounts(payments.map(cashPartOf));
  return {
    kind: sheet ? 'sheet' : 'payment',
    sourceId,
    amount: sumAmounts([totalCashOf(rowsCreatedBy(unit)), cash]),
    uncountedAmount: sumAmounts([...payments.map(totalOf), -cash]),
  };
}
