import {type Kysely, sql} from 'kysely';
import {addColumns} from './addColumns';

export async function extendLedger(db: Kysely<unknown>) {
  await addColumns({
    ledgerLine: {sequence: 'int', reversesKind: 'text'},
    loanAccount: {
      quotedRatePct: 'real',
      quotedFrequency: 'text',
      quotedFeePct: 'real',
      approvedTerms: 'text',
      undoReason: 'text',
      disbursementId: 'text',
      lastSequence: 'int',
    },
    loanProduct: {formerPricings: 'text'},
    savingsAccount: {openedAt: 'int', lastSequence: 'int'},
  })(db);
  await db.schema
    .createIndex('ledgerLine_branchId_postedOn')
    .on('ledgerLine')
    .columns(['branchId', 'postedOn'])
    .execute();
  // Only an applied change keeps its payload.
  await sql`update "savingsAccount" set "openedAt" = opening."at" from "change" as opening
    where opening."branchId" = "savingsAccount"."branchId"
      and opening."recordId" = "savingsAccount"."id" and opening."entity" = 'savingsAccount'
      and opening."op" = 'create' and opening."payload" is not null`.execute(db);
}
