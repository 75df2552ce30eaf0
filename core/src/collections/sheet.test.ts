import {
  CENTER,
  create,
  FIELDS,
  idsOf,
  LAST_WEEK,
  MemoryBranch,
  NEXT_WEEK,
  sheetOf,
  TODAY,
  update,
} from '../testing/memoryBranch';
import {cashInHand, generateRows, groupRows, shortfallOf} from './sheet';
import {unusualAmounts} from './unusualAmounts';

const [ASHA, BINA, DEVI, GITA] = ['asha', 'bina', 'devi', 'gita'].map(idsOf);

let branch: MemoryBranch;
beforeEach(() => void (branch = new MemoryBranch()));

const rowsOn = date => generateRows(branch.book, CENTER, date);

test('a sheet has a row for each loan and savings account, with arrears apart', () => {
  const loan = {dueAmount: 200, arrearsAmount: 100, outstanding: 1000};
  const noLoan = {loanAccountId: undefined, dueAmount: 0, arrearsAmount: 0, outstanding: 0};
  expect(rowsOn(NEXT_WEEK)).toEqual([
    {...ASHA, ...loan, clientName: 'asha Rao', savingsDue: 20},
    {...BINA, ...loan, clientName: 'bina Rao', savingsDue: 0, savingsAccountId: undefined},
    {...DEVI, ...noLoan, clientName: 'devi Rao', savingsDue: 20},
  ]);
});

test('a closed client, a closed account, an application and a later loan have no row', () => {
  branch.save([
    update('client', DEVI.clientId, {status: 'closed', closeReason: 'Moved away'}),
    update('savingsAccount', ASHA.savingsAccountId, {status: 'closed'}),
    create('loanAccount', 'loan-applied', {...FIELDS.loanAccount, clientId: GITA.clientId}),
  ]);
  expect(rowsOn('2027-03-02')).toEqual([]);
  expect(rowsOn(LAST_WEEK).map(row => row.clientId)).toEqual([ASHA.clientId, BINA.clientId]);
});

test('accounts are paired in the order of their ids', () => {
  for (const id of ['loan-zzz', 'loan-aaa']) branch.lend(ASHA.clientId, id);
  expect(
    rowsOn(TODAY)
      .slice(0, 3)
      .map(row => [row.loanAccountId, row.savingsAccountId]),
  ).toEqual([
    ['loan-aaa', ASHA.savingsAccountId],
    [ASHA.loanAccountId, undefined],
    ['loan-zzz', undefined],
  ]);
});

test("rows go by group and name, with the nameless last and a client's own together", () => {
  branch.save([
    ...['Rose', 'Lotus'].map(name => create('group', `group-${name}`, {centerId: CENTER, name})),
    update('client', DEVI.clientId, {groupId: 'group-Rose'}),
    update('client', GITA.clientId, {groupId: 'group-Lotus'}),
  ]);
  const namesake = {clientId: 'client-moved', clientName: 'asha Rao'};
  const rows = [BINA, {clientId: 'client-unknown'}, ASHA, namesake, ASHA, ASHA, DEVI, GITA];
  const shown = groupRows(branch.book, rows).map(group => [
    group.id,
    ...group.rows.map(({name, position}) => `${name} ${position}`),
  ]);
  expect(shown).toEqual([
    ['group-Lotus', 'gita Rao 1'],
    ['group-Rose', 'devi Rao 1'],
    ['', 'asha Rao 1', 'asha Rao 2', 'asha Rao 3', 'asha Rao 1', 'bina Rao 1', 'undefined 1'],
  ]);
});

test('cash in hand includes savings, and paying ahead is no shortfall', () => {
  expect(cashInHand({collectedTotal: 0.1, savingsTotal: 0.2})).toBe(0.3);
  expect([60, 150].map(collectedAmount => shortfallOf({dueAmount: 100, collectedAmount}))).toEqual([
    40, 0,
  ]);
});

describe('an unusual amount', () => {
  const BLANK = {
    clientName: 'Asha',
    dueAmount: 0,
    savingsDue: 0,
    collectedAmount: 0,
    savingsAmount: 0,
  };
  const among = (...rows) =>
    unusualAmounts(
      branch.book,
      rows.map(row => ({...BLANK, ...row})),
    );

  test.each([
    [{savingsAmount: 2000}, 'savings', 2000, 20],
    [{savingsAmount: 99_999_999_999}, 'savings', 99_999_999_999, 20],
    [{collectedAmount: 1000, dueAmount: 100}, 'collected', 1000, 100],
  ])('is found in %j', (row, column, amount, usual) => {
    expect(among({...ASHA, ...row})).toEqual([{name: 'Asha', column, amount, usual}]);
  });

  test.each([
    {savingsAmount: 100},
    {collectedAmount: 500, savingsAccountId: undefined},
    {collectedAmount: 900, dueAmount: 900},
  ])('is not found in %j', row => expect(among({...ASHA, ...row})).toEqual([]));

  test('of a client with no usual deposit is judged by the sheet, or else by her balance', () => {
    branch.save([
      update('savingsAccount', DEVI.savingsAccountId, {meetingAmount: null}),
      ...sheetOf(TODAY, {...DEVI, loanAccountId: undefined, savingsAmount: 10}),
    ]);
    const found = (savingsAmount, ...others) => among({...DEVI, savingsAmount}, ...others).length;
    expect([found(500, ASHA), found(501, ASHA), found(50), found(51)]).toEqual([0, 1, 0, 1]);
  });
});
