import {COLUMNS, HEADERS} from './columns';
import {findHeader, matchColumns} from './layout';
import {readRegister} from './register';
import {meaningOf} from './spellings';

const STATE: any = {
  branch: {country: 'IN', currency: 'INR'},
  today: '2027-03-10',
  officers: [{id: 'officer-ravi', names: ['ravi', 'Ravi Kumar']}],
  products: [
    {id: 'product-1', name: 'Weekly', annualRatePct: 24, frequency: 'weekly', active: true},
  ],
  centers: [],
};

const CENTER = {
  center: 'Silao',
  meetingWeekday: 'Wed',
  meetingTime: '10:00',
  officer: 'ravi kumar',
};
const SET = {...CENTER, gender: 'F', age: '30', village: 'Silao', district: 'Nalanda'};
const LOAN = {product: 'Weekly', principal: '5200', termCount: '52', disbursedOn: '2026-12-30'};

function readGrid(grid: any[][], {map, set = {...SET, ...LOAN}}: any = {}) {
  const rows = grid.map((cells, index) => ({number: index + 1, cells}));
  const register = readRegister(rows, matchColumns(findHeader(rows, map), map), STATE, {set});
  const all = [...register.fileProblems, ...register.rowProblems];
  return {...register, problems: all.map(({row, column, code}) => [row, column, code].join(' '))};
}

/** Gives each row a member number and a name of its own. */
const read = (headers: string[], ...rows: any[][]) =>
  readGrid([
    ['Member no.', 'Name', ...headers],
    ...rows.map((cells, index) => [`N${index}`, 'Gita Devi', ...cells]),
  ]);

test.each([
  ...COLUMNS.map(column => [HEADERS[column], column]),
  ["Father's / Husband's Name*", 'relativeName'],
  ['D/O', 'relativeName'],
  ['# of Repayments', 'termCount'],
  ['Date of Disbursement', 'disbursedOn'],
  ['CO Name', 'officer'],
  ['C/O Name', 'relativeName'],
  ['आधार नंबर', 'nationalId'],
  ['সঞ্চয় স্থিতি', 'savingsBalance'],
  ['Kiasi cha Mkopo', 'principal'],
  ['ঋণ স্থিতি', 'unclearBalance'],
  ['Nominee name', undefined],
  ['Interest', undefined],
])('the header %s means %s', (header, meaning) => expect(meaningOf(header)).toBe(meaning));

test.each([
  ['dateOfBirth', '5.3.84', {date: '1984-03-05'}],
  ['dateOfBirth', 30746, {date: '1984-03-05'}],
  ['dateOfBirth', '1984-03-05 00:00:00', {date: '1984-03-05'}],
  ['dateOfBirth', 1984, {date: '1984-07-01', isEstimated: true}],
  ['joinedOn', 'Oct 21, 26', '2026-10-21'],
  ['phone', '8123450071.0', '+918123450071'],
  ['phone', 'N/A', undefined],
  ['nationalId', '="234123412346"', '234123412346'],
  ['nationalId', '**** **** 2346', 'XXXXXXXX2346'],
  ['savingsBalance', '₹ १,२५०/-', 1250],
  ['savingsBalance', 0.1 + 0.2, 0.3],
  ['savingsBalance', '2.6040E+04', 26_040],
  ['meetingTime', 9.3, '09:30'],
  ['meetingWeekday', 'second Tues.', {weekday: 2, week: 2}],
  ['relativeName', 'Nil', 'Nil'],
])('%s takes %p', (column, cell, value) => {
  expect(read([HEADERS[column]], [cell]).members[0].about[column]).toEqual(value);
});

test.each([
  ['nationalId', '2.34568E+11', 'lostDigits'],
  ['nationalId', 234568000000, 'lostDigits'],
  ['nationalId', '2341 2341 234', 'idLength'],
  ['voterId', 19841234567890120, 'lostDigits'],
  ['voterId', '••••••0714', 'maskedId'],
  ['phone', '9.19877E+11', 'lostDigits'],
  ['savingsBalance', '#N/A', 'errorCell'],
  ['savingsBalance', '1.200', 'ambiguousAmount'],
  ['relativeName', '???? ?????', 'lostLetters'],
  ['gender', 'Widow', 'notAChoice'],
  ['joinedOn', '31/02/2020', 'noSuchDay'],
  ['outstanding', 6449, 'aboveLoan'],
  ['principalOutstanding', 5201, 'abovePrincipal'],
])('%s refuses %p', (column, cell, code) => {
  expect(read([HEADERS[column]], [cell]).problems).toEqual([`2 ${column} ${code}`]);
});

describe('a column of dates', () => {
  const births = (...cells) => read(['DOB'], ...cells.map(cell => [cell]));

  test('takes the order that one value proves, and says so', () => {
    const {members, notes} = births('03/05/1984', '11/23/1991');
    expect(members.map(({client}) => client.dateOfBirth)).toEqual(['1984-03-05', '1991-11-23']);
    expect(notes).toEqual([{code: 'monthFirst', params: {name: 'DOB', row: 3}}]);
  });

  test('is a problem where it proves both orders', () => {
    const {problems} = births('23/11/1991', '11/23/1991', '03/05/1984', '01/01/1975');
    expect(problems).toEqual([2, 3, 4].map(row => `${row} dateOfBirth mixedDateOrders`));
  });

  test('is a problem where a spreadsheet has made dates of only those that it could swap', () => {
    expect(births({date: '1984-05-03'}, '23/11/1991').problems).toEqual([
      '2 dateOfBirth swappedDate',
    ]);
    expect(births({date: '1984-05-03'}, {date: '1984-05-30'}, '23/11/1991').problems).toEqual([]);
  });
});

describe('a loan', () => {
  const owed = ({members}) =>
    members.flatMap(({loans}) => loans.map(({terms}) => terms.outstanding));

  test('has one balance, whichever way the register gives it', () => {
    const headers = ['Total outstanding', 'Principal outstanding', 'Paid so far'];
    const rows = [[6200], [undefined, 5000], [undefined, undefined, 248], [6200, 5000, 248]];
    expect(owed(read(headers, ...rows))).toEqual([6200, 6200, 6200, 6200]);
    expect(read(headers, [undefined, 5000, 200]).problems).toEqual(['2 paid balancesDisagree']);
  });

  test('without a balance is a problem, and with Nil is repaid', () => {
    const {problems, members} = read(
      ['Principal', 'Total outstanding'],
      [5200, '-'],
      [5200, 'Nil'],
    );
    expect(problems).toEqual(['2 outstanding noBalance']);
    expect(members[0].loans).toEqual([]);
    expect(members[0].notes).toContainEqual({code: 'repaidLoan', row: 3});
  });

  test('of 12 months is not one of 12 weeks', () => {
    const {problems} = read(['Period', 'Total outstanding'], ['12 months', 100], ['12 weeks', 100]);
    expect(problems).toEqual(['2 termCount termInOtherUnit']);
  });

  test('is never guessed from a column headed only Outstanding', () => {
    const grid = [
      ['Member no.', 'Name', 'Outstanding'],
      ['17', 'Gita Devi', 5000],
    ];
    expect(readGrid(grid).problems).toEqual(['1  unclearBalance']);
    expect(
      owed(readGrid(grid, {map: [{header: 'outstanding', column: 'principalOutstanding'}]})),
    ).toEqual([6200]);
  });

  test('is read under a header of two rows', () => {
    const header = [
      ['Member no.', 'Name', 'Outstanding', undefined],
      [undefined, undefined, 'Interest', 'Principal'],
    ];
    expect(owed(readGrid([...header, ['17', 'Gita Devi', 1200, 5000], ...header]))).toEqual([6200]);
  });
});

test('rows that share a number or an ID are one member, unless they disagree', () => {
  const header = ['Member no.', 'Voter ID', 'Name', 'Savings', 'Total outstanding'];
  const first = ['17', undefined, 'Gita Devi', 40, 100];
  const {members} = readGrid([
    header,
    first,
    [undefined, 'ZZC2200714', 'GITA DEVI', 40, 200],
    ['17', 'ZZC2200714', undefined, undefined, 300],
  ]);
  expect(members).toMatchObject([
    {rows: [2, 3, 4], about: {savingsBalance: 40}, loans: {length: 3}},
  ]);
  expect(readGrid([header, first, ['17', undefined, 'Gita Devi', 50, 200]]).problems).toEqual([
    '3 savingsBalance rowsDisagree',
    '2  otherRowOfMember',
  ]);
  expect(readGrid([header, first, first]).problems[0]).toBe('3 loanNumber repeatedLoan');
});

test('no member is taken for a title or a total', () => {
  const grid = [
    ['Member no.', 'Name', 'Group'],
    ['17', 'Gita Devi', 'Total'],
    [undefined, 'Sita Devi'],
    ['18', 'Rita'],
    ['Center: Silao'],
  ];
  const {members, problems, notes} = readGrid(grid);
  expect(members).toHaveLength(1);
  expect(problems).toEqual(['3 memberNumber noIdentifier', '4 name oneWordName']);
  expect(notes).toEqual([{code: 'titleRow', row: 5}]);
});

test('columns that are doubled, missing, shifted or reordered are problems', () => {
  expect(read(['Mobile', 'Phone'], []).problems).toEqual(['1  repeatedColumn']);
  expect(read(['Savings'], ['1', '250'], ['40']).problems).toEqual(['2  tooManyCells']);
  const header = ['Member no.', 'Name', 'Village', 'District'];
  const row = ['17', 'Gita Devi'];
  expect(readGrid([header, row], {set: {...SET, gender: undefined}}).problems).toEqual([
    '1 gender missingColumn',
  ]);
  expect(readGrid([header, row, [...header].reverse()]).problems).toEqual(['3  otherHeader']);
});

test.each([
  ['Fortnightly', '17/03/2027', {meetingEveryWeeks: 2, firstMeetingOn: '2027-03-17'}],
  ['Monthly', '17/03/2027', {meetingWeekday: 3, meetingWeekOfMonth: 3}],
  ['Fortnightly', undefined, {code: 'required', column: 'nextMeeting'}],
  ['Weekly', '18/03/2027', {code: 'nextMeetingOffDay'}],
])('a center that meets %s, next on %s', (every, next, made) => {
  const {centers} = read(['Meets every', 'Next meeting'], [], [every, next]);
  expect(centers.get('silao').made).toMatchObject(made);
});

test('a repeated header may differ in a column that is left out', () => {
  const {notes, problems} = readGrid([
    ['Member no.', 'Name', 'Page 1'],
    ['17', 'Gita Devi'],
    ['MEMBER NO', 'Name', 'Page 2'],
  ]);
  expect([notes, problems]).toEqual([[{code: 'headerRow', row: 3}], []]);
});
