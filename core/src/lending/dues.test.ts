import {
  BRANCH,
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
import {centerStanding} from '../reports/portfolio';
import {dueToday, owedBy, runningLoansOf} from './dues';
import {recentMeetings} from '../collections/pastMeetings';
import {generateRows} from '../collections/sheet';
import {newDraft} from '../collections/sheetDraft';
import {cashCountedBy} from '../collections/sheetDues';
import {unsubmittedCash, unsubmittedSheets} from '../collections/unpostedCash';

const [ASHA, BINA, DEVI] = ['asha', 'bina', 'devi'].map(idsOf);
const THIRD_WEEK = '2027-03-24';

let branch: MemoryBranch;
beforeEach(() => void (branch = new MemoryBranch()));

const pay = (today, collectedAmount, savingsAmount = 0) =>
  branch.save(sheetOf(today, {...ASHA, collectedAmount, savingsAmount}), {today});

/** What Asha's row asks: in all, of that in arrears, and in savings. */
function asked(date, facts?) {
  const [{dueAmount, arrearsAmount, savingsDue}] = generateRows(branch.book, CENTER, date, facts);
  return [dueAmount, arrearsAmount, savingsDue];
}

describe('a sheet that is entered late', () => {
  test.each([
    [[100, 0], 100],
    [[100, 100], 100],
    [[150, 0], 50],
    [[200, 50], 0],
    [[0, 270], 30],
  ])('after payments of %j asks for %d', ([second, third], due) => {
    pay(NEXT_WEEK, second);
    pay(THIRD_WEEK, third);
    expect(asked(TODAY, {today: THIRD_WEEK})).toEqual([due, 0, 20]);
  });

  test.each([
    [100, [170, 70, 20]],
    [220, [50, 50, 20]],
  ])('shows the arrears of its day, as far as a later %d has left them', (later, figures) => {
    pay(NEXT_WEEK, 30);
    pay(THIRD_WEEK, later);
    expect(asked(NEXT_WEEK)).toEqual(figures);
  });
});

test("today's sheet does not read the ledger, which a phone parses only on demand", () => {
  const [find, read] = [branch.book.find.bind(branch.book), new Set()];
  branch.book.find = (entity, ...rest) => read.add(entity) && find(entity, ...rest);
  expect(asked(TODAY, {today: TODAY})).toEqual([100, 0, 20]);
  expect(read).not.toContain('ledgerLine');
});

describe('cash on an unsubmitted sheet', () => {
  function draftOf(date, ofAsha?) {
    const {
      rows: [first, ...others],
      ...draft
    } = newDraft(branch.book, BRANCH, CENTER, date);
    return {...draft, rows: [{...first, ...ofAsha}, ...others]};
  }
  const cashOn = (...drafts) => unsubmittedCash(branch.book, drafts, BRANCH);

  test('is listed by sheet, oldest first', () => {
    expect(
      unsubmittedSheets([draftOf(NEXT_WEEK), draftOf(TODAY, {collected: '60'})], BRANCH),
    ).toMatchObject([
      {centerId: CENTER, centerName: 'Rampur', date: TODAY, cash: 200},
      {date: NEXT_WEEK, cash: 440},
    ]);
  });

  test('is not asked for again, but the next deposit is', () => {
    const unsubmitted = cashOn(draftOf(TODAY, {collected: '60'}));
    expect(asked(NEXT_WEEK, {unsubmitted})).toEqual([140, 40, 20]);
    expect(dueToday(branch.book, CENTER, NEXT_WEEK, unsubmitted)).toBe(240);
    expect([ASHA, BINA, DEVI].map(row => cashCountedBy(row, NEXT_WEEK, unsubmitted))).toEqual([
      60, 100, 0,
    ]);
  });

  test('counts on its own day towards an earlier sheet', () => {
    const unsubmitted = cashOn(draftOf(NEXT_WEEK, {collected: '130'}));
    expect(asked(TODAY, {unsubmitted})).toEqual([70, 0, 20]);
  });

  test('does not count twice where another phone has entered the meeting', () => {
    const draft = draftOf(TODAY);
    pay(TODAY, 100);
    expect(asked(NEXT_WEEK, {unsubmitted: cashOn(draft)})).toEqual([100, 0, 20]);
  });

  test('keeps a savings account open, unless the row has none', () => {
    const close = ofAsha =>
      branch.attempt([update('savingsAccount', ASHA.savingsAccountId, {status: 'closed'})], {
        openSheets: [draftOf(TODAY, ofAsha)],
      })?.code;
    expect([close({collected: '0'}), close({savings: '0'})]).toEqual([
      'cashOnOpenSheet',
      undefined,
    ]);
  });
});

test("cash in review is not asked for again, but another meeting's deposit is", () => {
  const cashInReview = [
    {...ASHA, date: TODAY, collectedAmount: 60, savingsAmount: 15},
    {...DEVI, date: TODAY, collectedAmount: 1, savingsAmount: 1},
  ];
  branch.book.patch('client', ASHA.clientId, {cashInReview});
  expect(asked(TODAY)).toEqual([40, 0, 5]);
  expect(asked(NEXT_WEEK)).toEqual([140, 40, 20]);
});

test('an amount is due today only at a meeting that has no sheet yet', () => {
  const dueOn = (date, centerId = CENTER) => dueToday(branch.book, centerId, date);
  expect([dueOn(TODAY), dueOn('2027-03-11'), dueOn(TODAY, 'center-gone')]).toEqual([200, 0, 0]);
  pay(TODAY, 60);
  expect([dueOn(TODAY), dueOn(NEXT_WEEK)]).toEqual([0, 340]);
});

test("a center's arrears wait for the meeting to pass", () => {
  const figures = () => centerStanding(branch.book, branch.book.get('center', CENTER), TODAY);
  expect(figures()).toMatchObject({outstanding: 2000, arrears: 0, savings: 0});
  pay(TODAY, 60, 20);
  expect(figures()).toMatchObject({outstanding: 1940, arrears: 140, savings: 20});
});

test('a client owes on her running loans alone', () => {
  branch.lend(ASHA.clientId, 'loan-second');
  branch.save([
    create('loanAccount', 'loan-applied', {...FIELDS.loanAccount, clientId: ASHA.clientId}),
  ]);
  pay(TODAY, 60);
  expect(runningLoansOf(branch.book, ASHA.clientId)).toHaveLength(2);
  expect(owedBy(branch.book, ASHA.clientId)).toBe(1940);
});

test('past meetings are those with a sheet, and those missed since the schedule was set', () => {
  const past = count =>
    recentMeetings(branch.book, branch.book.get('center', CENTER), THIRD_WEEK, count).map(
      ({date, sheet}) => `${date} ${sheet ? 'held' : 'missed'}`,
    );
  expect(past(9)).toEqual([`${NEXT_WEEK} missed`, `${TODAY} missed`]);
  for (const date of ['2027-03-12', LAST_WEEK, THIRD_WEEK]) pay(date, 0);
  expect(past(3)).toEqual([`${THIRD_WEEK} held`, `${NEXT_WEEK} missed`, '2027-03-12 held']);
  expect(past(9).slice(3)).toEqual([`${TODAY} missed`, `${LAST_WEEK} held`]);
});
