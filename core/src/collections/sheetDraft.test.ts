import {
  BRANCH as INDIA,
  CENTER,
  create,
  idsOf,
  MemoryBranch,
  sheetOf,
  TODAY,
} from '../testing/memoryBranch';
import {totalsOf} from './sheet';
import {
  checkRow,
  newDraft,
  paidSince,
  resumedDraft,
  sheetDraftSchema,
  withAmount,
  withAttendance,
} from './sheetDraft';

const [ASHA, BINA] = ['asha', 'bina'].map(idsOf);
const COLOMBIA = {...INDIA, country: 'CO', currency: 'COP'};

/** As 0.1.0 stored it. */
const ROW = {
  clientId: ASHA.clientId,
  clientName: 'asha Rao',
  dueAmount: 100,
  arrearsAmount: 0,
  outstanding: 1500,
  savingsDue: 20,
  collected: '100',
  savings: '20',
  attended: true,
};

test.each([
  ['1,200', INDIA, 1200],
  ['1 200', INDIA, 1200],
  ['१२००', INDIA, 1200],
  ['1.200', COLOMBIA, 1200],
  ['12,5', COLOMBIA, 12.5],
  ['1500', INDIA, 1500],
  [' ', INDIA, 0],
])('reads %j', (collected, branch, collectedAmount) => {
  expect(checkRow({...ROW, collected}, branch)).toMatchObject({collectedAmount, problems: []});
});

test.each([
  ['collected', '-5', 'negativeAmount'],
  ['collected', '1500.01', 'aboveOutstanding'],
  ['collected', '10.125', 'tooManyDecimals'],
  ['collected', '1.200', 'ambiguousAmount'],
  ['savings', '-1', 'negativeAmount'],
  ['savings', 'ten', 'notANumber'],
])('refuses %s of %j as %s', (field, text, code) => {
  expect(checkRow({...ROW, [field]: text}, INDIA).problems).toMatchObject([{field, code}]);
});

test('more than is owed counts as 0, and says what is owed', () => {
  expect(checkRow({...ROW, collected: '1501'}, INDIA)).toMatchObject({
    collectedAmount: 0,
    savingsAmount: 20,
    problems: [{params: {max: 1500}}],
  });
});

const marking = (rows, attended) => withAttendance(rows, ASHA.clientId, attended, INDIA);
const amountsOf = rows => rows.map(row => `${row.collected} ${row.savings}`);
const begin = ({book}) => newDraft(book, INDIA, CENTER, TODAY);

test('absence empties every row of a client with two loans, and counts her once', () => {
  const branch = new MemoryBranch();
  branch.lend(ASHA.clientId, 'loan-second');
  const {rows} = begin(branch);
  const absent = marking(rows, false);
  expect(amountsOf(rows)).toEqual(['100 20', '100 0', '100 0', '0 20']);
  expect(amountsOf(absent)).toEqual(['0 0', '0 0', '100 0', '0 20']);
  expect(totalsOf(absent.map(row => checkRow(row, INDIA)))).toEqual({
    dueTotal: 300,
    collectedTotal: 100,
    savingsTotal: 20,
    rowCount: 3,
    presentCount: 2,
  });
  expect(marking(absent, true)).toEqual(rows);
});

test.each(['0', '', '50', '100'])('a typed %j is never replaced', text => {
  const [row] = begin(new MemoryBranch()).rows;
  const absent = marking([withAmount(row, 'collected', text, INDIA)], false);
  expect(amountsOf(absent)).toEqual([`${text} 0`]);
  expect(amountsOf(marking(absent, true))).toEqual([`${text} 20`]);
  const typedWhileAbsent = withAmount(absent[0], 'savings', text, INDIA);
  expect(amountsOf(marking([typedWhileAbsent], true))).toEqual([`${text} ${text}`]);
});

test('in a draft of 0.1.0, only a full payment follows attendance', () => {
  const absent = marking([{...ROW, collected: '0'}], false);
  expect(amountsOf([...absent, ...marking(absent, true)])).toEqual(['0 0', '0 20']);
});

test('a stored draft is read whole, also one of 0.1.0', () => {
  const draft = begin(new MemoryBranch());
  expect(draft).toMatchObject({id: `${CENTER}:${TODAY}`, centerName: 'Rampur'});
  for (const stored of [draft, {...draft, rows: [ROW]}])
    expect(sheetDraftSchema.parse(stored)).toEqual(stored);
});

test("an account opened meanwhile joins at 0, stays there, and shares its client's attendance", () => {
  const branch = new MemoryBranch();
  const draft = begin(branch);
  branch.lend(ASHA.clientId, 'loan-second');
  const {rows} = resumedDraft(branch.book, {...draft, rows: marking(draft.rows, false)});
  expect(rows.map(row => row.attended)).toEqual([false, true, true, false]);
  expect(amountsOf(marking(rows, true))).toEqual(['100 20', '100 0', '0 20', '0 0']);
});

test('a row follows a savings account that was merged into another', () => {
  const branch = new MemoryBranch();
  const draft = begin(branch);
  const accountsOf = () => resumedDraft(branch.book, draft).rows.map(row => row.savingsAccountId);
  const own = branch.book.get('savingsAccount', ASHA.savingsAccountId);
  branch.book.put('savingsAccount', {...own, id: 'savings-first'});
  branch.save([create('savingsAccount', BINA.savingsAccountId, BINA)]);
  expect(accountsOf()).toEqual([
    own.id,
    undefined,
    'savings-devi',
    'savings-first',
    'savings-bina',
  ]);
  const withBoth = resumedDraft(branch.book, draft);
  branch.book.forget('savingsAccount', own.id);
  expect(resumedDraft(branch.book, withBoth)).toEqual(withBoth);
  expect(accountsOf()).toEqual(['savings-first', undefined, 'savings-devi', 'savings-bina']);
  branch.book.forget('savingsAccount', 'savings-first');
  expect(accountsOf()[0]).toBe(own.id);
});

test('a row knows how its due has changed since it was made', () => {
  const branch = new MemoryBranch();
  const {rows} = begin(branch);
  const since = row => paidSince(row, {book: branch.book, date: TODAY});
  branch.save(sheetOf(TODAY, {...ASHA, collectedAmount: 40}));
  expect(rows.map(since)).toEqual([40, 0, 0]);
  expect(since({...rows[1], dueAmount: 30})).toBe(-70);
  branch.book.patch('loanAccount', ASHA.loanAccountId, {disbursedOn: undefined});
  expect(since(rows[0])).toBe(0);
});
