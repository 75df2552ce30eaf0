import {randomBytes} from 'node:crypto';
import {bringOverLoan} from '@field/core/lending/broughtOver';
import {idSeries} from '@field/core/records/ids';
import {addDaysTo, dayOf} from '@field/core/values/dates';
import type {SampleServer} from './server';
import type {Leg} from './tour';
import {chip, drawer, home, offline, scrollTo, see, steps} from './tourSteps';

/** One unpaid loan of each age. */
export async function addLateLoans(server: SampleServer) {
  const book = await server.book();
  const [product] = book.find('loanProduct', 'name', 'Group loan');
  const clients = book.find('client', 'status', 'active');
  const asOf = dayOf(Date.now(), server.branch.timeZone);
  for (const [index, days] of [25, 55, 85, 150].entries()) {
    const terms = {principal: 12_000 - 2000 * index, termCount: 20, totalInterest: 1000};
    const loan = {...terms, clientId: clients[index * 5].id, disbursedOn: addDaysTo(asOf, -days)};
    const outstanding = terms.principal + terms.totalInterest;
    await server.push(
      'priya',
      ...bringOverLoan({...loan, outstanding, asOf}, product, idSeries(randomBytes)),
    );
  }
}

const reports: Leg = {
  title: 'an administrator sees her branch',
  async begin(openPhone, server) {
    await addLateLoans(server);
    return openPhone('priya');
  },
  stops: [
    ['branch-figures', 'Main', steps('Done')],
    ['branch-waiting', 'Main', scrollTo('Waiting for you')],
    ['portfolio', 'Portfolio', steps('Principal outstanding')],
    ['savings-held', 'SavingsHeld', steps(home, 'Savings', chip('By client'))],
    ['due-today', 'DueToday', steps(home, 'Today’s meetings', chip('By center'))],
    ['admin-clients', 'Clients', steps(home, 'Clients')],
    ['admin-centers', 'Centers', steps(home, 'Centers')],
    ['arrears', 'Arrears', drawer('Arrears')],
    ['arrears-of-age', 'Arrears', phone => phone.choose(/^Over 90 days/, 'checkbox')],
    [
      'arrears-offline',
      'Arrears',
      steps(chip('By officer'), 'Ravi', offline, see('Figures as of')),
    ],
    ['center-standing', 'Center', steps(home, 'Rampur East', scrollTo('Standing'))],
  ],
};

export const REPORT_LEGS = [reports];
