import {cashInHand} from '@field/core/collections/sheet';
import {addUp} from '@field/core/collections/totals';
import {bringOverLoan, bringOverSavings} from '@field/core/lending/broughtOver';
import {totalRepayable} from '@field/core/lending/terms';
import {ageOf, AGES, loanStandings} from '@field/core/reports/loanStandings';
import {
  atRiskOfAge,
  portfolioOf,
  portfolioReportSchema,
  savingsHeld,
} from '@field/core/reports/portfolio';
import {onboarding} from '@field/core/testing/memoryBranch';
import {createRandom, type Random} from '@field/core/testing/random';
import {addDaysTo} from '@field/core/values/dates';
import {sumAmounts} from '@field/core/values/money';
import {correctLine} from '@field/offline/lending/corrections';
import {creation, revision} from '@field/offline/store/edits';
import {toEdit} from '@field/offline/testing/toEdit';
import {branchForEachTest, CENTER, idsOf, OTHER_CENTER, PRODUCT, saved} from './branch';

const branch = branchForEachTest();

const ask = (path: string) => branch.server.call(branch.server.admin, 'GET', `/reports/${path}`);
const report = async (path: string) => (await ask(path)).body;
const sum = (items, amountOf) => sumAmounts(items.map(amountOf));

async function holdMeeting(typed?) {
  await branch.officer.submit(typed);
  await branch.officer.sync();
  await branch.admin.sync();
}

test('a loan is wholly at risk from the day after it is more than so many days late', async () => {
  await holdMeeting({asha: {collected: '40'}});
  for (const name of ['bina', 'gita'])
    await branch.admin.save(branch.post(name, {loanAmount: 900}));
  await branch.admin.sync();

  let passed = 0;
  for (const [days, par0, par30, par60, par90] of [
    [0, 0, 0, 0, 0],
    [1, 960, 0, 0, 0],
    [30, 960, 0, 0, 0],
    [31, 960, 960, 0, 0],
    [60, 960, 960, 0, 0],
    [61, 960, 960, 960, 0],
    [90, 960, 960, 960, 0],
    [91, 960, 960, 960, 960],
  ]) {
    branch.passDays(days - passed);
    passed = days;
    const expected = {borrowers: 1, principalOutstanding: 960, par0, par30, par60, par90};
    expect(await report('portfolio')).toMatchObject({...expected, loansInArrears: 1});
  }
});

test("today's due stays once the sheet is in, and what was collected follows a correction", async () => {
  const today = {meetingsToday: 2, dueToday: 300};
  expect(await report('portfolio')).toMatchObject({...today, sheetsToday: 0, collectedToday: 0});
  await holdMeeting({bina: {collected: '500'}});
  expect(await report('portfolio')).toMatchObject({...today, sheetsToday: 1, collectedToday: 700});

  const line = branch.admin.store.book.all('ledgerLine').find(each => each.loanAmount === 500);
  await saved(correctLine(branch.admin, line, {loanAmount: 50, savingsAmount: 0, reason: 'Typo'}));
  await branch.admin.sync();
  expect(await report('portfolio')).toMatchObject({...today, collectedToday: 250, arrears: 50});
  const {weeks} = await report('weeks');
  expect(weeks).toHaveLength(12);
  expect(weeks.at(-1)).toEqual({from: '2027-03-08', collectedTotal: 250, savingsTotal: 40});
});

test.each([
  ['from=2027-03-10&to=2027-03-09', /last day must be on or after the first/],
  ['from=2025-03-10&to=2027-03-10', /within 366 days/],
])('the period %s is refused by name', async (period, cause) => {
  expect(await ask(`collections?${period}`)).toMatchObject({
    status: 400,
    body: {code: 'periodOutOfRange', error: expect.stringMatching(cause)},
  });
});

const NAMES = ['hema', 'indu', 'jaya', 'kala', 'lata', 'mina', 'nita', 'puja'];

/** Clients of both centers, with up to two loans of any age and any part repaid. */
async function addBorrowers(random: Random) {
  const {admin} = branch;
  const [asOf, newId] = [branch.today(), admin.store.newIds()];
  await admin.save(revision('loanProduct', PRODUCT, {annualRatePct: random.int(1, 4000) / 100}));
  const product = admin.store.book.get('loanProduct', PRODUCT);
  for (const name of NAMES) {
    const {clientId} = idsOf(name);
    const centerId = random.pick([CENTER, OTHER_CENTER]);
    await admin.save(...onboarding(name, {centerId}, {isPrimary: true}).map(toEdit));
    await admin.save(revision('client', clientId, {status: 'active'}));
    await admin.save(
      ...bringOverSavings({clientId, asOf, balance: random.int(0, 99_999) / 100}, newId).map(
        toEdit,
      ),
    );
    for (let loans = random.int(0, 2); loans > 0; loans--) {
      const terms = {principal: random.int(500, 5000), termCount: random.int(4, 30)};
      const outstanding = random.int(1, Math.floor(totalRepayable({...product, ...terms})));
      const disbursedOn = addDaysTo(asOf, -random.int(1, 200));
      await admin.save(
        ...bringOverLoan({clientId, asOf, outstanding, disbursedOn, ...terms}, product, newId).map(
          toEdit,
        ),
      );
    }
  }
}

/** The phone may refuse any of these, which leaves the books as they were. */
function doSomething(random: Random) {
  const {admin, post, today} = branch;
  const {store} = admin;
  const loan = random.pick(store.book.all('loanAccount'));
  const onLoan = fields =>
    store.save([post(loan.clientId.replace('client-', ''), {loanAccountId: loan.id, ...fields})]);
  const part = random.int(1, Math.max(1, Math.floor(loan.outstanding * 50))) / 100;
  const holiday = addDaysTo(today(), random.int(0, 7));
  return random.pick([
    () => branch.passDays(random.pick([1, 6, 7, 7])),
    () =>
      store.book.all('collectionSheet').some(sheet => sheet.meetingDate === today()) ||
      admin.submit(),
    () => onLoan({loanAmount: part, date: addDaysTo(today(), -random.int(0, 3))}),
    () => onLoan({kind: 'waiver', loanAmount: part}),
    () => onLoan({kind: 'writeOff', loanAmount: loan.outstanding}),
    () =>
      correctLine(admin, random.pick(store.book.all('ledgerLine')), {
        loanAmount: 1,
        savingsAmount: 0,
        reason: 'Typo',
      }),
    () =>
      store.save([
        revision('client', loan.clientId, {centerId: random.pick([CENTER, OTHER_CENTER])}),
      ]),
    () =>
      store.save([
        creation('holiday', store.newIds()(), {name: 'Holi', from: holiday, to: holiday}),
      ]),
  ])();
}

async function expectFiguresToAddUp() {
  const [{book}, today] = [branch.admin.store, branch.today()];
  const centers = book.all('center');
  const portfolio = portfolioOf(book, centers, today);
  const answer = portfolioReportSchema.parse(await report('portfolio'));
  expect(answer).toEqual({...portfolio, at: branch.server.clock.now});

  for (const standing of [portfolio, ...portfolio.centers] as any[]) {
    const own = centers.filter(({id}) => (standing.centerId ?? id) === id);
    const loans = loanStandings(book, own, today);
    expect(standing).toMatchObject({
      borrowers: new Set(loans.map(({loan}) => loan.clientId)).size,
      principalOutstanding: sum(loans, each => each.principalOutstanding),
      arrears: sum(loans, each => each.arrears),
      savings: sum(savingsHeld(book, own), ({account}) => account.balance),
    });
    for (const age of AGES) {
      const ofAge = loans.filter(each => ageOf(each.daysLate) === age);
      expect(atRiskOfAge(standing, age)).toBe(sum(ofAge, each => each.principalOutstanding));
    }
  }

  const running = book.find('loanAccount', 'status', 'disbursed');
  const lines = book.all('ledgerLine');
  expect(portfolio.outstanding).toBe(sum(running, loan => loan.outstanding));
  expect(portfolio.savings).toBe(sum(lines, line => line.savingsAmount ?? 0));

  const {from, to, weeks} = await report('weeks');
  const {totals} = await report(`collections?from=${from}&to=${to}`);
  const cash = lines.filter(line =>
    ['collection', 'payment'].includes(line.reversesKind ?? line.kind),
  );
  expect(addUp(weeks)).toEqual(addUp(totals));
  expect(cashInHand(addUp(weeks))).toBe(
    sum(cash, line => (line.loanAmount ?? 0) + (line.savingsAmount ?? 0)),
  );
  return portfolio;
}

test.each([1, 2, 3])(
  'each figure is the sum of its list, on phone and server: seed %i',
  async seed => {
    const random = createRandom(seed);
    await addBorrowers(random);
    await branch.admin.sync();
    expect((await expectFiguresToAddUp()).par30).toBeGreaterThan(0);
    for (let step = 0; step < 25; step++) {
      await doSomething(random);
      await branch.admin.sync();
      await expectFiguresToAddUp();
    }
  },
);
