import {ID_PATTERN} from '../records/fields';
import {
  ADMIN,
  CENTER,
  create,
  idsOf,
  LAST_WEEK,
  MemoryBranch,
  NEXT_WEEK,
  OFFICER,
  sheetOf,
  TODAY,
  update,
} from '../testing/memoryBranch';
import {createRandom} from '../testing/random';
import {addDaysTo} from '../values/dates';
import {isRowPosted, linesOfEntry, postLine} from './ledger';
import {statementOf} from './statement';

const {clientId, loanAccountId, savingsAccountId} = idsOf('asha');
const ROW = `row-${TODAY}-0`;

let branch: MemoryBranch;
let count: number;
beforeEach(() => void ([branch, count] = [new MemoryBranch(), 0]));

const line = fields =>
  create('ledgerLine', `line-no-${++count}`, {
    clientId,
    kind: 'payment',
    date: TODAY,
    reason: 'Checked',
    ...fields,
  });
const reversal = (reversesId: string, fields?) => line({kind: 'reversal', reversesId, ...fields});
/** A deposit or, if negative, a withdrawal. */
const move = (amount: number, daysAgo = 0, fields?) =>
  line({
    kind: amount < 0 ? 'withdrawal' : 'payment',
    savingsAccountId,
    savingsAmount: Math.abs(amount),
    date: addDaysTo(TODAY, -daysAgo),
    ...fields,
  });
const enter = (...edits) => edits.forEach(edit => branch.save([edit]));
const savings = () => branch.book.get('savingsAccount', savingsAccountId);
const statement = (lines = branch.book.all('ledgerLine')) =>
  statementOf(lines, {side: 'savings', account: savings()})
    .map(({amount, balance}) => `${amount}: ${balance}`)
    .reverse();

describe('ids', () => {
  test('a line whose derived id was foreseen and taken overwrites nothing', () => {
    const payment = {
      id: 'x'.repeat(64),
      kind: 'payment',
      clientId,
      date: TODAY,
      loanAccountId,
      loanAmount: 1,
    } as const;
    const ids = Array.from({length: 20}, () => postLine(branch.context(), payment));
    expect(new Set(ids.filter(id => ID_PATTERN.test(id))).size).toBe(20);
    expect(branch.book.find('ledgerLine', 'kind', 'payment')).toHaveLength(20);
  });

  test.each([ROW, loanAccountId])('the row %s has its own line, and no other', recordId => {
    const [sheet, row] = sheetOf(TODAY, {clientId, loanAccountId, collectedAmount: 100});
    expect(isRowPosted(branch.book, recordId)).toBe(false);
    branch.save([sheet, {...row, recordId}]);
    expect(isRowPosted(branch.book, recordId)).toBe(true);
    expect(linesOfEntry(branch.book, recordId)).toMatchObject([{loanAmount: 100}]);
  });
});

describe('savings are negative on no day', () => {
  test('property: a line is refused exactly when some day would end below zero', () => {
    const random = createRandom(14);
    const posted = [];
    for (let step = 0; step < 200; step++) {
      const next = {amount: random.pick([-30, -20, -10, 10, 20]), daysAgo: random.int(0, 5)};
      const endOf = day =>
        [...posted, next].reduce((sum, each) => sum + (each.daysAgo >= day ? each.amount : 0), 0);
      const isSound = [0, 1, 2, 3, 4, 5].every(day => endOf(day) >= 0);
      expect(!branch.attempt([move(next.amount, next.daysAgo)])).toBe(isSound);
      if (isSound) posted.push(next);
    }
  });

  test('a reversal or a correction cannot take what was withdrawn since', () => {
    enter(move(100, 6), move(-80, 4), move(500));
    const correcting = (correctsId: string, amount: number, daysAgo: number) =>
      branch.attempt([reversal(correctsId), move(amount, daysAgo, {correctsId})]);
    const refusal = {code: 'overdrawnOnDay', field: 'date'};
    expect(branch.attempt([reversal('line-no-1')])).toEqual(refusal);
    expect(correcting('line-no-1', 79, 6)).toEqual(refusal);
    expect(correcting('line-no-2', -101, 4)).toEqual(refusal);
    expect(correcting('line-no-1', 80, 6)).toBeUndefined();
  });

  test('a day that is already negative can be mended bit by bit', () => {
    enter(move(500));
    postLine(branch.context(), {
      id: 'line-old',
      kind: 'withdrawal',
      clientId,
      date: LAST_WEEK,
      savingsAccountId,
      savingsAmount: -400,
    });
    expect(branch.attempt([move(10, 9)])).toBeUndefined();
  });
});

describe('a correction', () => {
  test("stays its officer's, center's and row's cash, and is stamped with its own day", () => {
    branch.save(sheetOf(TODAY, {clientId, loanAccountId, collectedAmount: 100}), {actor: OFFICER});
    branch.save([reversal(ROW), move(100, 0, {correctsId: ROW}), move(5)], {today: NEXT_WEEK});
    const origin = {officerId: OFFICER.id, centerId: CENTER, date: TODAY, postedOn: NEXT_WEEK};
    expect(
      [1, 2, 3].map(number => branch.book.get('ledgerLine', `line-no-${number}`)),
    ).toMatchObject([
      {...origin, kind: 'reversal', loanAmount: -100},
      {...origin, heldFromId: ROW},
      {officerId: ADMIN.id, centerId: CENTER},
    ]);
  });

  test('of a repayment leaves a closed savings account closed', () => {
    const both = {loanAccountId, loanAmount: 100};
    enter(
      move(20, 0, both),
      move(-20),
      update('savingsAccount', savingsAccountId, {status: 'closed'}),
    );
    branch.save([
      reversal('line-no-1'),
      move(20, 0, {...both, loanAmount: 90, correctsId: 'line-no-1'}),
    ]);
    expect(savings()).toMatchObject({status: 'closed', balance: 0});
    expect(branch.attempt([move(5)])).toEqual({code: 'accountNotOpen', field: 'savingsAccountId'});
  });

  test('reverses the stored line, whatever the change says of it', () => {
    enter(move(50));
    enter(
      reversal('line-no-1', {reversesKind: 'withdrawal', savingsAccountId, savingsAmount: 999}),
    );
    expect(savings().balance).toBe(0);
  });
});

test.each([
  [{kind: 'collection'}, 'forbidden', 'kind'],
  [{kind: 'disbursement'}, 'forbidden', 'kind'],
  [{reason: undefined}, 'required', 'reason'],
  [{reversesId: loanAccountId}, 'invalid', 'reversesId'],
  [{correctsId: loanAccountId}, 'notFound', 'correctsId'],
  [{kind: 'withdrawal', loanAmount: 5}, 'invalid', 'loanAmount'],
  [{savingsAmount: 0}, 'nothingToPost', 'savingsAmount'],
  [{loanAmount: 5}, 'accountNotOpen', 'loanAccountId'],
  [{savingsAccountId: undefined}, 'accountNotOpen', 'savingsAccountId'],
  [{savingsAccountId: 'savings-devi'}, 'accountNotOpen', 'savingsAccountId'],
  [{date: NEXT_WEEK}, 'inTheFuture', 'date'],
  [
    {kind: 'reversal', reversesId: 'line-unknown', reversesKind: 'withdrawal'},
    'notFound',
    'reversesId',
  ],
  [{kind: 'reversal', reversesId: 'loan-of-bina'}, 'notFound', 'reversesId'],
  [{kind: 'reversal', reversesId: loanAccountId}, 'notReversible', undefined],
])('a deposit with %j is refused as %s', (fields, code, field) => {
  expect(branch.attempt([move(5, 0, fields)])).toEqual({code, field});
});

describe('a statement', () => {
  test("follows a line that two accounts share into each one's order", () => {
    const repayment = {loanAccountId, loanAmount: 100};
    enter(move(50), move(-30), move(5, 3, repayment), line(repayment), reversal('line-no-3'));
    expect(statement()).toEqual(['50: 50', '-30: 20', '5: 25', '-5: 20']);
    const account = branch.book.get('loanAccount', loanAccountId);
    const lines = statementOf(branch.book.all('ledgerLine'), {side: 'loan', account});
    expect(lines.map(each => each.balance)).toEqual([900, 800, 900, 1000]);
    expect(lines.map(each => each.isReversed)).toEqual([false, false, true, false]);
  });

  test('puts lines without a number first, and their deposits before their withdrawals', () => {
    enter({...move(50), recordId: 'line-zzz'}, {...move(-30), recordId: 'line-aaa'}, move(5));
    const lines = branch.book
      .all('ledgerLine')
      .map(each => (each.sequence < 3 ? {...each, sequence: undefined} : each));
    expect(statement(lines)).toEqual(['50: 50', '-30: 20', '5: 25']);
  });
});
