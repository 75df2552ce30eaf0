import type {Kysely} from 'kysely';
import {addColumns} from './addColumns';
import {addEntity} from './addEntity';

const OF_OFFICER = {references: {officerId: 'officer'}, lookups: ['officerId']};

/** It enters no earlier cash, so every officer starts with none in hand. */
export async function createCashBook(db: Kysely<unknown>) {
  const shared = {officerId: 'text', amount: 'int', date: 'text', at: 'int'} as const;
  const entry = {kind: 'text', sourceId: 'text', uncountedAmount: 'int?'} as const;
  await addEntity('cashEntry', {...shared, ...entry}, OF_OFFICER)(db);
  await addEntity('cashHandover', {...shared, note: 'text?', receivedBy: 'text'}, OF_OFFICER)(db);
  await addColumns({
    ledgerLine: {method: 'text', reference: 'text', referenceKey: 'text', isBranchCash: 'flag'},
    savingsAccount: {lastDeposit: 'text'},
    reviewItem: {stillOwed: 'flag', countedCash: 'int'},
  })(db);
  await db.schema
    .createIndex('ledgerLine_branchId_referenceKey')
    .on('ledgerLine')
    .columns(['branchId', 'referenceKey'])
    .execute();
}
