import type {UnpostedCash} from '@field/core/collections/sheetDues';
import {asRow, paymentsCreatedBy} from '@field/core/lending/payment';
import {changesLeftOut} from '../store/leftOut';
import type {Store} from '../store/store';
import {leftOutSheets} from './leftOutSheets';

/** What clients paid on sheets and payments that are stuck, and that no balance counts. */
export function leftOutCash(store: Store): (UnpostedCash & {clientId: string})[] {
  const saves = changesLeftOut(store);
  const payments = saves.flatMap(({pending}) => paymentsCreatedBy(pending.changes));
  return [
    ...leftOutSheets(saves, store.book).flatMap(({rows}) => rows),
    ...payments.map(payment => ({...asRow(payment), date: payment.date})),
  ];
}
