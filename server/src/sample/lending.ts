import {installmentOf} from '@field/core/lending/terms';
import type {Random} from '@field/core/testing/random';
import {addDaysTo, type IsoDate} from '@field/core/values/dates';
import {sumAmounts} from '@field/core/values/money';
import {selectCashReport} from '../reports/cash';
import type {Db} from '../store/tables';
import type {SampleAuthor} from './author';
import {PURPOSES} from './names';

const GROUP_LOAN = {annualRatePct: 22, frequency: 'weekly', feePct: 1} as const;

/** Returns the id of the weekly group loan, which the sample's loans use. */
export function addProducts(admin: SampleAuthor): string {
  const products = [
    {
      name: 'Group loan',
      ...GROUP_LOAN,
      minAmount: 5000,
      maxAmount: 60_000,
      minTerm: 12,
      maxTerm: 104,
    },
    {
      name: 'Starter loan',
      annualRatePct: 24,
      frequency: 'monthly',
      feePct: 1,
      minAmount: 1000,
      maxAmount: 5000,
      minTerm: 3,
      maxTerm: 12,
    },
    {
      name: 'Harvest loan',
      annualRatePct: 20,
      frequency: 'biweekly',
      feePct: 1.5,
      roundingStep: 10,
      minAmount: 5000,
      maxAmount: 40_000,
      minTerm: 6,
      maxTerm: 26,
    },
    {
      name: 'School loan',
      annualRatePct: 18,
      frequency: 'monthly',
      feePct: 0,
      minAmount: 2000,
      maxAmount: 15_000,
      minTerm: 6,
      maxTerm: 12,
    },
  ] as const;
  const [groupLoanId = ''] = products.map(product =>
    admin.startUnit().create('loanProduct', product),
  );
  return groupLoanId;
}

export type Member = {
  clientId: string;
  savingsAccountId: string;
  meetingAmount: number;
  loan?: {id: string; installment: number; arrears: number};
};

type Opening = {clientId: string; productId: string; weeks: number; random: Random};

export function applyForLoan(officer: SampleAuthor, {clientId, productId, weeks, random}: Opening) {
  const terms = {
    principal: random.int(5, 30) * 1000,
    termCount: Math.min(104, weeks + random.int(12, 44)),
  };
  const purpose = random.pick(PURPOSES);
  const id = officer
    .startUnit()
    .create('loanAccount', {clientId, productId, purpose, householdIncome: 18_000, ...terms});
  return {id, installment: installmentOf({...terms, ...GROUP_LOAN}), arrears: 0};
}

export function openSavings(officer: SampleAuthor, clientId: string, random: Random): Member {
  const meetingAmount = random.pick([20, 20, 50]);
  const savingsAccountId = officer.startUnit().create('savingsAccount', {clientId, meetingAmount});
  return {clientId, savingsAccountId, meetingAmount};
}

/** The first installment falls due at the first meeting. */
export function disburse(admin: SampleAuthor, loanId: string, firstMeeting: IsoDate) {
  admin.startUnit().update('loanAccount', loanId, 1, {status: 'approved'});
  const disbursedOn = addDaysTo(firstMeeting, -7);
  admin.startUnit().update('loanAccount', loanId, 2, {status: 'disbursed', disbursedOn});
}

type Meeting = {centerId: string; meetingDate: IsoDate; members: Member[]; random: Random};

/** Most pay in full. A client who is away pays nothing, and makes it up at the next meeting. */
export function holdMeeting(
  officer: SampleAuthor,
  {centerId, meetingDate, members, random}: Meeting,
) {
  const sheetId = officer.startUnit().create('collectionSheet', {centerId, meetingDate});
  for (const {clientId, savingsAccountId, meetingAmount, loan} of members) {
    const attended = random.chance(0.94);
    const dueAmount = loan ? sumAmounts([loan.installment, loan.arrears]) : 0;
    officer.create('collectionEntry', {
      sheetId,
      clientId,
      loanAccountId: loan?.id,
      savingsAccountId,
      dueAmount,
      arrearsAmount: loan?.arrears || undefined,
      collectedAmount: attended ? dueAmount : 0,
      savingsAmount: attended ? meetingAmount : 0,
      attended,
    });
    if (loan) loan.arrears = attended ? 0 : dueAmount;
  }
}

export async function takeAllCash(db: Db, admin: SampleAuthor, date: IsoDate) {
  const {officers} = await selectCashReport(db, admin.caller.branchId);
  for (const {officerId, cashInHand: amount} of officers) {
    if (amount > 0) admin.startUnit().create('cashHandover', {officerId, amount, date});
  }
}
