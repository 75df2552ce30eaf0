import {missedMeetings} from '../collections/pastMeetings';
import {generateRows} from '../collections/sheet';
import {
  CENTER,
  create,
  FIELDS,
  idsOf,
  MemoryBranch,
  NEXT_WEEK,
  OTHER_CENTER,
  PRODUCT,
  sheetOf,
  TODAY,
  update,
} from '../testing/memoryBranch';
import {collectionScheduleOf, latenessOf} from './lateness';

const [ASHA, GITA] = ['asha', 'gita'].map(idsOf);

let branch: MemoryBranch;
beforeEach(() => void (branch = new MemoryBranch()));

const march = day => `2027-03-${String(day).padStart(2, '0')}`;
const loanOf = who => branch.book.get('loanAccount', who.loanAccountId);
const lendToGita = day => branch.lend(GITA.clientId, GITA.loanAccountId, day);
const change = (date, movedTo?) =>
  create('meetingChange', `change-of-${date}`, {centerId: CENTER, date, movedTo, reason: 'Flood'});

function late(today, who = ASHA) {
  const {arrears, daysLate} = latenessOf(branch.book, loanOf(who), today);
  return [arrears, daysLate];
}

/** In all, and of that in arrears. */
function asked(date, who = ASHA) {
  const rows = generateRows(branch.book, branch.book.get('client', who.clientId).centerId, date);
  const {dueAmount, arrearsAmount} = rows.find(row => row.loanAccountId === who.loanAccountId);
  return [dueAmount, arrearsAmount];
}

const firstDays = (who = ASHA) =>
  collectionScheduleOf(branch.book, loanOf(who), TODAY)
    .slice(0, 3)
    .map(({collectedOn}) => collectedOn.slice(5));

test('lateness counts from the first meeting on or after the due date', () => {
  lendToGita(march(4));
  expect(firstDays(GITA)).toEqual(['03-17', '03-24', '03-31']);
  expect([17, 18, 25].map(day => late(march(day), GITA))).toEqual([
    [0, 0],
    [100, 1],
    [200, 8],
  ]);
  branch.save(sheetOf(march(24), {...GITA, collectedAmount: 130}), {today: march(24)});
  expect([24, 25].map(day => late(march(day), GITA))).toEqual([
    [70, 0],
    [70, 1],
  ]);
  const schedule = collectionScheduleOf(branch.book, loanOf(GITA), march(24));
  expect(schedule.filter(each => each.isOverdue)).toMatchObject([{number: 2, dueOn: march(18)}]);
  expect(late('2028-03-24', GITA)).toEqual([870, 366]);
});

test.each([
  ['a holiday', create('holiday', 'holiday-holi', {name: 'Holi', from: TODAY, to: TODAY})],
  ['a meeting called off', change(TODAY)],
])('after %s the next asks for both, and neither is arrears until it has passed', (_, edit) => {
  branch.save([edit]);
  expect(firstDays()).toEqual(['03-17', '03-17', '03-24']);
  expect(asked(NEXT_WEEK)).toEqual([200, 0]);
  expect([late(NEXT_WEEK), late(march(18))]).toEqual([
    [0, 0],
    [200, 1],
  ]);
});

test.each([8, 13])('a meeting moved to day %d asks for what its regular day would have', day => {
  lendToGita(march(4));
  branch.save([change(TODAY, march(day))]);
  expect([asked(march(day)), asked(march(day), GITA)]).toEqual([
    [100, 0],
    [0, 0],
  ]);
  expect([late(march(day)), late(march(day + 1))]).toEqual([
    [0, 0],
    [100, 1],
  ]);
  expect(late(march(day + 1), GITA)).toEqual([0, 0]);
});

test('a meeting brought forward asks nothing of a loan that is paid out that day or later', () => {
  branch.save([change(TODAY), change(NEXT_WEEK, march(9))]);
  lendToGita(march(9));
  expect(asked(march(9), GITA)).toEqual([0, 0]);
  expect(firstDays(GITA)).toEqual(['03-24', '03-24', '03-31']);
});

test.each([march(11), march(31)])(
  'a monthly center collects a monthly loan of %s in each following month',
  day => {
    branch.save([
      update('center', CENTER, {meetingWeekday: 2, meetingWeekOfMonth: 2}),
      update('loanProduct', PRODUCT, {frequency: 'monthly'}),
    ]);
    lendToGita(day);
    expect(firstDays(GITA)).toEqual(['04-13', '05-11', '06-08']);
    expect(asked('2027-05-11', GITA)).toEqual([200, 100]);
    expect(late('2027-04-14', GITA)).toEqual([100, 1]);
    expect(asked('2027-04-13')).toEqual([500, 0]);
  },
);

test.each([
  [{}, NEXT_WEEK, [1000, 900], 57],
  [{meetingEveryWeeks: 2, firstMeetingOn: NEXT_WEEK}, NEXT_WEEK, [1000, 800], 50],
  [{meetingWeekOfMonth: 3}, NEXT_WEEK, [1000, 600], 50],
  [{firstMeetingOn: march(31)}, march(31), [1000, 900], 57],
])(
  'a first schedule of %j reaches back to an older loan, and misses nothing',
  (fields, next, figures, days) => {
    const today = march(11);
    const center = create('center', 'center-new', {...FIELDS.center, name: 'Dobhi', ...fields});
    branch.save([center, update('client', GITA.clientId, {centerId: 'center-new'})], {today});
    lendToGita('2027-01-06');
    expect(asked(next, GITA)).toEqual(figures);
    expect(late(today, GITA)).toEqual([figures[1], days]);
    expect(missedMeetings(branch.book, [branch.book.get('center', 'center-new')], next)).toEqual(
      [],
    );
  },
);

describe.each([
  ['a rescheduling', [update('center', CENTER, {meetingWeekday: 1})]],
  ['a move', [update('client', ASHA.clientId, {centerId: OTHER_CENTER})]],
  [
    "her group's move",
    [
      create('group', 'group-lotus', {centerId: CENTER, name: 'Lotus'}),
      update('client', ASHA.clientId, {groupId: 'group-lotus'}),
      update('group', 'group-lotus', {centerId: OTHER_CENTER}),
    ],
  ],
])('after %s from Wednesdays to Mondays', (_, edits) => {
  beforeEach(() => branch.save([update('center', OTHER_CENTER, {meetingWeekday: 1})]));

  test('a client is as late as before', () => {
    branch.save(edits, {today: march(12)});
    expect(firstDays()).toEqual(['03-10', '03-22', '03-29']);
    expect([late(march(12)), asked(march(15))]).toEqual([
      [100, 2],
      [100, 100],
    ]);
  });

  test.each([
    [true, '03-10'],
    [false, '03-15'],
  ])("that day's meeting counts only if it was held (%s)", (wasHeld, day) => {
    if (wasHeld) branch.save(sheetOf(TODAY));
    branch.save(edits);
    expect(firstDays()[0]).toBe(day);
  });
});

test("a client is not late for her new center's meetings before she came", () => {
  branch.save([update('center', OTHER_CENTER, {meetingWeekday: 5})]);
  lendToGita(march(4));
  branch.save([update('client', GITA.clientId, {centerId: OTHER_CENTER})], {today: march(13)});
  expect([late(march(14), GITA), firstDays(GITA)[0]]).toEqual([[0, 0], '03-19']);
});

test('a loan that is paid out afresh forgets the days of its first disbursement', () => {
  const today = march(12);
  for (const edit of [
    update('client', ASHA.clientId, {centerId: OTHER_CENTER}),
    update('loanAccount', ASHA.loanAccountId, {status: 'approved', undoReason: 'Wrong day'}),
    update('loanAccount', ASHA.loanAccountId, {status: 'disbursed', disbursedOn: today}),
  ]) {
    branch.save([edit], {today});
  }
  expect(firstDays()).toEqual(['03-24', '03-31', '04-07']);
});
