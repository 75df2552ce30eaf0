import {type Kysely, sql} from 'kysely';

const COLUMNS = [
  ['ledgerLine', 'sequence', 'bigint'],
  ['ledgerLine', 'reversesKind', 'text'],
  ['loanAccount', 'quotedRatePct', 'double precision'],
  ['loanAccount', 'quotedFrequency', 'text'],
  ['loanAccount', 'quotedFeePct', 'double precision'],
  ['loanAccount', 'approvedTerms', 'text'],
  ['loanAccount', 'undoReason', 'text'],
  ['loanAccount', 'disbursementId', 'text'],
  ['loanAccount', 'lastSequence', 'bigint'],
  ['loanProduct', 'formerPricings', 'text'],
  ['savingsAccount', 'openedAt', 'bigint'],
  ['savingsAccount', 'lastSequence', 'bigint'],
] as const;

export async function extendLedger(db: Kysely<unknown>) {
  for (const [table, column, type] of COLUMNS) {
    await db.schema.alterTable(table).addColumn(column, type).execute();
  }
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
