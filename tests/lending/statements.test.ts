import {statementOf} from '@field/core/lending/statement';
import {addDaysTo} from '@field/core/values/dates';
import {correctLine} from '@field/offline/lending/corrections';
import {openPhone} from '../sync/rig';
import {branchForEachTest, idsOf, saved} from './branch';
import {pushEdits} from './pushEdits';

const branch = branchForEachTest();
const {clientId, savingsAccountId} = idsOf('asha');

/** A deposit or, if negative, a withdrawal. */
const move = (amount: number, daysAgo = 0) =>
  branch.post('asha', {
    kind: amount < 0 ? 'withdrawal' : 'payment',
    savingsAmount: Math.abs(amount),
    date: addDaysTo(branch.today(), -daysAgo),
  });

async function enter(...edits) {
  for (const edit of edits) await branch.admin.save(edit);
  await branch.admin.sync();
  expect(branch.admin.store.pendingChanges).toEqual([]);
}

async function outliveHistory() {
  branch.passDays(61);
  await branch.admin.sync();
}

async function readOnline() {
  const {api, store} = branch.admin;
  const records = await api.get(`/reports/clients/${clientId}/ledger`);
  await store.includeOlder({records, ledgerOf: clientId});
  return records.lines;
}

function statement({book}, lines = book.all('ledgerLine')) {
  const account = book.get('savingsAccount', savingsAccountId);
  return statementOf(lines, {side: 'savings', account})
    .map(({amount, balance}) => `${amount}: ${balance}`)
    .reverse();
}

async function correct(amount: number, savingsAmount: number) {
  const lines = await readOnline();
  const line = lines.find(each => each.savingsAmount === amount);
  return correctLine(branch.admin, line, {loanAmount: 0, savingsAmount, reason: 'Miscounted'});
}

describe('savings are negative on no day', () => {
  test.each([1, 365, 36_500])(
    'a withdrawal dated %d days before the deposit is refused',
    async days => {
      const {admin, server} = branch;
      await enter(move(500));
      expect(admin.refusal(move(-400, days))).toBe('overdrawnOnDay');
      expect(await pushEdits(server, server.admin, [move(-400, days)])).toEqual(['overdrawnOnDay']);
    },
  );

  test('the phone leaves to the server the days for which it lacks lines', async () => {
    const {admin, server} = branch;
    await enter(move(50, 30), move(-50));
    await outliveHistory();
    await enter(move(100, 70));
    expect(await pushEdits(server, server.admin, [move(-51, 80)])).toEqual(['overdrawnOnDay']);
    await enter(move(-50, 80));
    expect(admin.savings('asha')).toBe(50);
  });
});

describe('a statement', () => {
  test('is in order of posting, with a running balance, before a sync and after', async () => {
    const {admin} = branch;
    for (const edit of [move(50), move(-30), move(5, 3), move(-25), move(70)])
      await admin.save(edit);
    const expected = ['50: 50', '-30: 20', '5: 25', '-25: 0', '70: 70'];
    expect(statement(admin.store)).toEqual(expected);
    await enter();
    expect(statement(admin.store)).toEqual(expected);
  });

  test('is right with only 60 days, and with a server that is ahead of the phone', async () => {
    const {admin, server} = branch;
    const {store} = admin;
    await enter(move(50));
    await outliveHistory();
    await enter(move(-30));
    expect(statement(store)).toEqual(['-30: 20']);
    await pushEdits(server, server.admin, [move(7)]);
    await readOnline();
    expect(statement(store)).toEqual(['50: 50', '-30: 20']);
  });
});

test.each([
  [50, 40, ['-50: -30', '40: 10']],
  [-30, 10, ['30: 50', '-10: 40']],
])(
  'the correction of an old line of %d is queued, outlasts a restart and posts once',
  async (amount, right, expected) => {
    const {admin, server} = branch;
    await enter(move(50), move(-30));
    await outliveHistory();
    await saved(correct(amount, right));
    expect((await correct(amount, right)).problems).toMatchObject([{code: 'alreadyReversed'}]);

    const {store, sync} = await openPhone(server, server.admin, admin.storage);
    expect([store.pendingChanges.length, statement(store)]).toEqual([1, expected]);
    await sync();
    expect([store.pendingChanges.length, statement(store)]).toEqual([0, expected]);
  },
);
