import {
  ADMIN,
  CENTER,
  create,
  LAST_WEEK,
  OFFICER,
  OTHER_CENTER,
  sheetOf,
  TODAY,
  update,
} from '../testing/memoryBranch';
import {ASHA, BINA, cash, DEVI, GITA, MemoryServer} from '../testing/memoryServer';
import {addDaysTo} from '../values/dates';

const [SHEET, ROW] = [`sheet-${TODAY}`, `row-${TODAY}-0`];
const BEFORE_LOAN = addDaysTo(LAST_WEEK, -1);

let branch: MemoryServer;
beforeEach(() => void (branch = new MemoryServer()));
const held = () => branch.openItems.flatMap(({kind, heldAmount}) => [kind, heldAmount]);
const daysLater = days => ({receivedAt: Date.parse(addDaysTo(TODAY, days))});

test.each([
  [true, 'synced'],
  [false, 'submitted'],
])('a sheet adds up its rows, and counts clients (on the server: %s)', (onServer, status) => {
  const rows = [
    {...ASHA, savingsAccountId: undefined, dueAmount: 100, ...cash(90)},
    {...ASHA, loanAccountId: undefined, ...cash(0, 20)},
    {...BINA, dueAmount: 100, attended: false},
  ];
  branch.take(sheetOf(TODAY, ...rows), {onServer, at: 7});
  expect(branch.book.get('collectionSheet', SHEET)).toEqual({
    ...{id: SHEET, version: 1, centerId: CENTER, meetingDate: TODAY},
    ...{status, submittedAt: 7, officerId: OFFICER.id},
    ...{dueTotal: 200, collectedTotal: 90, savingsTotal: 20, rowCount: 2, presentCount: 1},
  });
});

test.each([
  [cash(100), {loanAccountId: ASHA.loanAccountId, loanAmount: 100, sequence: 2}],
  [cash(0, 20), {savingsAccountId: ASHA.savingsAccountId, savingsAmount: 20, sequence: 1}],
])('the line of %j names only the account that it moves', (amounts, moved) => {
  branch.take(sheetOf(TODAY, {...ASHA, ...amounts}), daysLater(1));
  expect(branch.book.get('ledgerLine', ROW)).toEqual({
    ...{id: ROW, version: 1, kind: 'collection', date: TODAY, postedOn: addDaysTo(TODAY, 1)},
    ...{clientId: ASHA.clientId, centerId: CENTER, officerId: OFFICER.id, ...moved},
  });
});

test.each([
  ['nothing', {}, [1000, 0], []],
  ['all that is owed', cash(1000, 20), [0, 20], []],
  ['more than is owed', cash(1200, 20), [0, 20], ['overpayment', 200]],
  [
    "another's loan",
    {...cash(100, 20), loanAccountId: BINA.loanAccountId},
    [1000, 20],
    ['staleRow', 100],
  ],
  ['an unknown loan', {...cash(100), loanAccountId: 'loan-unknown'}, [1000, 0], ['staleRow', 100]],
  [
    "another's savings",
    {...cash(100, 20), savingsAccountId: DEVI.savingsAccountId},
    [900, 0],
    ['staleRow', 20],
  ],
  [
    'too much and no savings',
    {...cash(1200, 20), savingsAccountId: undefined},
    [0, 0],
    ['staleRow', 220],
  ],
  ['an unknown client', {...cash(100), clientId: 'client-unknown'}, [1000, 0], ['staleRow', 100]],
  ['an unknown client and no cash', {clientId: 'client-unknown'}, [1000, 0], []],
])('a row with %s posts what it can and holds the rest', (_, fields, balances, inReview) => {
  branch.take(sheetOf(TODAY, {...ASHA, ...fields}));
  expect([branch.balancesOf(ASHA), held()]).toEqual([balances, inReview]);
  expect(!!branch.book.get('ledgerLine', ROW)).toBe(String(balances) !== '1000,0');
});

test.each([
  [TODAY, cash(100, 20), daysLater(30), []],
  [TODAY, cash(100, 20), daysLater(31), ['lateCash', 120]],
  [TODAY, cash(100), {...daysLater(31), actor: ADMIN}, []],
  [LAST_WEEK, cash(100), {}, []],
  [BEFORE_LOAN, cash(100, 20), {}, ['beforeLoan', 120]],
  [BEFORE_LOAN, cash(0, 20), {}, []],
  [BEFORE_LOAN, cash(100), {onServer: false}, []],
])('of a sheet of %s with %j, sent with %j, review gets %j', (date, amounts, setting, inReview) => {
  branch.take(sheetOf(date, {...ASHA, ...amounts}), setting);
  expect(held()).toEqual(inReview);
});

test.each([
  [
    'whose account is closed',
    [update('savingsAccount', DEVI.savingsAccountId, {status: 'closed'})],
  ],
  ['who is closed', [update('client', DEVI.clientId, {status: 'closed', closeReason: 'Left'})]],
  [
    "who has moved to a colleague's center",
    [
      update('center', OTHER_CENTER, {officerId: ADMIN.id}),
      update('client', DEVI.clientId, {centerId: OTHER_CENTER}),
    ],
  ],
])('the deposit of a client %s is held', (_, edits) => {
  branch.save(edits);
  branch.take(sheetOf(TODAY, {...DEVI, ...cash(0, 20)}));
  expect(held()).toEqual(['staleRow', 20]);
});

describe('a phone that replays its sheet over what it has pulled', () => {
  const sheet = amounts =>
    sheetOf(TODAY, {...ASHA, ...amounts}).map((edit, at) => ({...edit, id: `change-of-${at}`}));

  test.each([cash(100), {...cash(0, 20), savingsAccountId: undefined}])(
    'counts %j once',
    amounts => {
      branch.take(sheet(amounts));
      const before = [branch.balancesOf(ASHA), held()];
      branch.take(sheet(amounts), {onServer: false});
      expect([branch.balancesOf(ASHA), held()]).toEqual(before);
    },
  );

  test('posts a row whose line has not come yet', () => {
    branch.take(sheet(cash(100)));
    branch.book.forget('ledgerLine', ROW);
    branch.book.patch('loanAccount', ASHA.loanAccountId, {outstanding: 1000});
    branch.take(sheet(cash(100)), {onServer: false});
    expect(branch.balancesOf(ASHA)).toEqual([900, 0]);
  });
});

const [LOAN_ONLY, SAVINGS_ONLY] = [
  {...ASHA, savingsAccountId: undefined},
  {...ASHA, loanAccountId: undefined},
];

test.each([
  [ASHA, LOAN_ONLY, 'repeatedRow'],
  [SAVINGS_ONLY, ASHA, 'repeatedRow'],
  [GITA, GITA, 'repeatedRow'],
  [LOAN_ONLY, BINA, undefined],
  [SAVINGS_ONLY, DEVI, undefined],
  [LOAN_ONLY, {clientId: ASHA.clientId}, undefined],
  [GITA, {clientId: ASHA.clientId}, undefined],
])('rows for %j and %j are answered %s', (first, second, code) => {
  expect(branch.judge(sheetOf(TODAY, first, second))?.code).toBe(code);
});

test('a row goes only with its own sheet, and two sheets may each have the client', () => {
  const [sheet, row] = sheetOf(TODAY, ASHA);
  const lookAlike = create('visit', SHEET, {purpose: 'collection', at: 1});
  expect(branch.judge([lookAlike, ...sheetOf(LAST_WEEK), row, sheet])).toEqual({
    code: 'sheetClosed',
  });
  expect(branch.judge([...sheetOf(LAST_WEEK, ASHA), sheet, row])).toBeUndefined();
});

test.each([
  ['1999-12-31', {code: 'clockWrong', field: 'meetingDate'}],
  ['2000-01-01', undefined],
  [addDaysTo(TODAY, 1), {code: 'inTheFuture', field: 'meetingDate'}],
])('a sheet of %s is answered %j', (date, refusal) => {
  expect(branch.judge(sheetOf(date))).toEqual(refusal);
});
