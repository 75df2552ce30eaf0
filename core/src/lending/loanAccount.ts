import {z} from 'zod';
import {FREQUENCIES, MAX_TERM} from './terms';
import {ofClient} from '../ownership';
import {type Entity} from '../records/entity';
import {
  amountField,
  dateField,
  fieldKinds,
  idField,
  labelField,
  lineField,
  type Stored,
} from '../records/fields';
import type {FormerCollections} from './lateness';
import {checkLoan} from './loanChecks';
import {loanEffects} from './loanEffects';
import {feeField, rateField} from './loanProduct';

const LOAN_STATUSES = ['applied', 'approved', 'disbursed', 'closed', 'rejected'] as const;
export const APPROVED_TERMS = ['quoted', 'changed'] as const;

export const loanAccountSchema = z.object({
  clientId: idField,
  productId: idField,
  principal: amountField,
  termCount: z.int().min(1).max(MAX_TERM),
  purpose: lineField.optional(),
  /** Both are for a month, as the client told the officer. */
  householdIncome: amountField.optional(),
  otherRepayments: amountField.optional(),
  status: z.enum(LOAN_STATUSES).default('applied'),
  disbursedOn: dateField.optional(),
  rejectReason: lineField.optional(),
  /** The product's terms as the officer's phone had them. They are kept only if they differ. */
  quotedRatePct: rateField.optional(),
  quotedFrequency: z.enum(FREQUENCIES).optional(),
  quotedFeePct: feeField.optional(),
  /** 0 stands for no rounding. */
  quotedRoundingStep: amountField.optional(),
  /** Where the quote differs, an approval must say which terms hold. */
  approvedTerms: z.enum(APPROVED_TERMS).optional(),
  /** Why the disbursement was undone. The next disbursement clears it. */
  undoReason: lineField.optional(),
  /** Marks a loan that was paid out under other books. Only such a loan has the fields below. */
  broughtOverOn: dateField.optional(),
  loanNumber: labelField.optional(),
  agreedInstallment: amountField.optional(),
  totalInterest: amountField.optional(),
});

/** A loan keeps its product's terms as they were when its application arrived. */
const derived = z.object({
  annualRatePct: z.number(),
  frequency: z.enum(FREQUENCIES),
  feePct: z.number(),
  roundingStep: amountField.optional(),
  appliedOn: dateField,
  approvedBy: idField.optional(),
  disbursedBy: idField.optional(),
  installment: amountField,
  outstanding: amountField,
  waived: amountField.optional(),
  writtenOff: amountField.optional(),
  recovered: amountField.optional(),
  /** The line that paid the loan out, where that does not have the loan's id. */
  disbursementId: idField.optional(),
  lastSequence: z.int().optional(),
  formerCollections: z.custom<FormerCollections>().register(fieldKinds, {kind: 'json'}).optional(),
});

export type LoanAccount = Stored<typeof loanAccountSchema, typeof derived>;

export const isLoanOpen = ({status}: LoanAccount) => status !== 'closed' && status !== 'rejected';

export const loanAccount: Entity<LoanAccount> = {
  schema: loanAccountSchema,
  derived,
  parent: ofClient,
  rights: {
    officer: {create: true},
    admin: {
      create: true,
      update: ['status', 'disbursedOn', 'rejectReason', 'approvedTerms', 'undoReason'],
    },
  },
  references: {clientId: 'client', productId: 'loanProduct'},
  check: checkLoan,
  effects: loanEffects,
};
