import {type Kysely, sql} from 'kysely';

/** Lets collection totals be read from an index alone, and finds the few lines entered late. */
export async function indexForReports(db: Kysely<unknown>) {
  await db.schema.dropIndex('ledgerLine_branchId_date').execute();
  await sql`create index "ledgerLine_totals" on "ledgerLine" ("branchId", "date", "postedOn",
    "officerId", "centerId", "kind", "reversesId", "loanAmount", "savingsAmount")`.execute(db);
  await sql`create index "ledgerLine_entered_late" on "ledgerLine" ("branchId", "postedOn", "date")
    where "postedOn" > "date"`.execute(db);
}
