import {addDaysTo, dayOf, weekdayOf} from '@field/core/values/dates';
import type {Phone} from './phone';
import {expect} from './fixtures';
import type {SampleServer} from './server';

export const BORROWERS = ['Amina Zed', 'Bela Zed', 'Chanda Zed'];

/** Adds Meera's center "Lakeside", which meets today, and whose three clients each owe 100 today. */
export async function addLakeside(server: SampleServer) {
  const today = dayOf(Date.now(), server.branch.timeZone);
  const create = (entity: string, payload: object) => server.push('priya', {entity, payload});
  const update = (entity: string, recordId: string, baseVersion: number, payload: object) =>
    server.push('priya', {op: 'update', entity, recordId, baseVersion, payload});
  const limits = {minAmount: 1, maxAmount: 1000, minTerm: 1, maxTerm: 10};
  const [productId] = await create('loanProduct', {
    name: 'Free loan',
    annualRatePct: 0,
    frequency: 'weekly',
    ...limits,
  });
  const [centerId] = await create('center', {
    name: 'Lakeside',
    meetingWeekday: weekdayOf(today),
    meetingTime: '18:00',
    officerId: server.users.meera.id,
  });
  for (const name of BORROWERS) {
    const [firstName, lastName] = name.split(' ');
    const clientId = `client-${firstName}`;
    const person = {firstName, lastName, dateOfBirth: addDaysTo(today, -12_000), gender: 'female'};
    await server.push(
      'priya',
      {entity: 'client', recordId: clientId, payload: {...person, centerId}},
      {entity: 'identifier', payload: {clientId, type: 'voterId', value: `${firstName}4821`}},
      {
        entity: 'address',
        payload: {clientId, type: 'home', village: 'Rampur', district: 'Gaya', isPrimary: true},
      },
    );
    await update('client', clientId, 1, {status: 'active'});
    const [loanId] = await create('loanAccount', {
      clientId,
      productId,
      principal: 1000,
      termCount: 10,
    });
    await update('loanAccount', loanId, 1, {status: 'approved'});
    await update('loanAccount', loanId, 2, {
      status: 'disbursed',
      disbursedOn: addDaysTo(today, -7),
    });
  }
}

/** The administrator takes a repayment from Amina. */
export async function payAtBranch(server: SampleServer, loanAmount: number) {
  const clientId = 'client-Amina';
  const [loan] = (await server.book()).find('loanAccount', 'clientId', clientId);
  const payment = {kind: 'payment', date: loan.disbursedOn, reason: 'Paid at the branch'};
  await server.push('priya', {
    entity: 'ledgerLine',
    payload: {...payment, clientId, loanAccountId: loan.id, loanAmount},
  });
}

/** Taps the row or tile that holds this text. */
export const tapText = (phone: Phone, text: string) => phone.tap(new RegExp(text));

export async function openAccounts(phone: Phone, name: string) {
  await tapText(phone, 'Clients');
  await tapText(phone, name);
  await phone.choose(/Accounts/, 'tab');
}

/** "Starter loan" lends 1,000 to 5,000 at 24%, monthly. */
export async function fillApplication(phone: Phone, amount: string, term: string) {
  await phone.tap('Apply for a loan');
  await phone.tap(/^Product/);
  await tapText(phone, 'Starter loan');
  await phone.field('Amount').fill(amount);
  await phone.field('Term, in installments').fill(term);
  await phone.field('Purpose').fill('Two goats');
}

export async function openSheet(phone: Phone, center: string) {
  await tapText(phone, 'Collections');
  await tapText(phone, `${center} · Today`);
}

export async function submitSheet(phone: Phone) {
  await phone.tap('Submit sheet');
  await phone.tap('Confirm');
  await phone.see(/Read-only/);
}

export const seeFigure = (phone: Phone, line: string) =>
  expect(phone.page.getByRole('group', {name: line, exact: true}).last()).toBeVisible();

/** Two of Meera's phones submit Lakeside's sheet. Returns the later one, which took 60 from Bela. */
export async function submitFromTwoPhones(openPhone: (username: string) => Promise<Phone>) {
  const [first, second] = await Promise.all([openPhone('meera'), openPhone('meera')]);
  await second.goOffline();
  await openSheet(first, 'Lakeside');
  await submitSheet(first);
  await first.see(/^Synced$/);
  await openSheet(second, 'Lakeside');
  await second.field('Collected from Bela Zed').fill('60');
  await submitSheet(second);
  await second.goOnline();
  return second;
}

/** Meera's phone, offline, with Lakeside's sheet open. */
export async function atLakeside(openPhone: (username: string) => Promise<Phone>) {
  const phone = await openPhone('meera');
  await phone.goOffline();
  await openSheet(phone, 'Lakeside');
  return phone;
}
