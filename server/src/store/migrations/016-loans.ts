import {type Kysely, sql} from 'kysely';
import {addColumns} from './addColumns';

/** Names whoever set each loan to this status. Only an applied change keeps its payload. */
const fillFromHistory = (column: string, status: string) =>
  sql`update "loanAccount" set ${sql.ref(column)} = step."officerId" from "change" as step
    where step."branchId" = "loanAccount"."branchId" and step."recordId" = "loanAccount"."id"
      and step."entity" = 'loanAccount' and step."payload" like ${`%"status":"${status}"%`}`;

export async function extendLoans(db: Kysely<unknown>) {
  await addColumns({
    loanProduct: {roundingStep: 'int'},
    loanAccount: {
      roundingStep: 'int',
      quotedRoundingStep: 'int',
      householdIncome: 'int',
      otherRepayments: 'int',
      broughtOverOn: 'text',
      loanNumber: 'text',
      agreedInstallment: 'int',
      totalInterest: 'int',
      approvedBy: 'text',
      disbursedBy: 'text',
      waived: 'int',
      writtenOff: 'int',
      recovered: 'int',
    },
    ledgerLine: {recoveredAmount: 'int'},
  })(db);
  await fillFromHistory('approvedBy', 'approved').execute(db);
  await fillFromHistory('disbursedBy', 'disbursed').execute(db);
}
