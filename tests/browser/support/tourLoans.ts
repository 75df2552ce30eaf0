import {addDaysTo, dayOf} from '@field/core/values/dates';
import type {SampleServer} from './server';
import type {Leg} from './tour';
import {back, chip, dismiss, drawer, menuItem, scrollTo, see, steps, tap, type} from './tourSteps';

/** A borrower of the sample branch, late with a loan that was brought over, asks for another. */
export async function addSecondApplication(server: SampleServer) {
  const today = dayOf(Date.now(), server.branch.timeZone);
  const book = await server.book();
  const [{id: productId}] = book.find('loanProduct', 'name', 'Starter loan');
  const {clientId} = book
    .find('loanAccount', 'status', 'disbursed')
    .find(loan => book.find('familyMember', 'clientId', loan.clientId).length > 1)!;
  const terms = {clientId, productId, principal: 1200, termCount: 12};
  const running = {status: 'disbursed', disbursedOn: addDaysTo(today, -75), broughtOverOn: today};
  await server.push('priya', {
    entity: 'loanAccount',
    payload: {...terms, ...running, loanNumber: '<b>L&7</b>'},
  });
  const told = {purpose: 'Two goats', householdIncome: 14_000, otherRepayments: 1500};
  await server.push('priya', {
    entity: 'loanAccount',
    payload: {...terms, ...told, principal: 4321},
  });
}

export const openApplication = steps(drawer('Loan applications'), tap(/4,321/));
export const openOtherLoan = tap(/^Starter loan, ₹1,200/);

const appraising: Leg = {
  title: 'an administrator weighs an application and writes a loan off',
  async begin(openPhone, server) {
    await addSecondApplication(server);
    return openPhone('priya');
  },
  stops: [
    ['applicant', 'Loan', steps(openApplication, see('installments late'), scrollTo('Applicant'))],
    ['applicant-loans', 'Loan', scrollTo('Other loans')],
    ['brought-over', 'Loan', openOtherLoan],
    ['loan-card', 'LoanCard', tap('Loan card')],
    ['waiver', 'Loan', steps(back, 'More actions', menuItem('Waive a part'))],
    ['write-off', 'Loan', steps(dismiss, 'More actions', menuItem('Write off'))],
    [
      'written-off',
      'Loan',
      steps(type('Reason', 'She has died'), 'Write off', see('Record recovery')),
    ],
    ['write-off-reversal', 'Loan', steps(chip('Repayments'), 'Correct ')],
  ],
};

export const LOAN_LEGS = [appraising];
