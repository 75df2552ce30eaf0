import {comingMeetings, missedMeetings, recentMeetings} from '../collections/pastMeetings';
import {
  BRANCH,
  CENTER,
  create,
  LAST_WEEK,
  MemoryBranch,
  NEXT_WEEK,
  OFFICER,
  OTHER_CENTER,
  remove,
  sheetOf,
  TODAY,
  update,
} from '../testing/memoryBranch';
import {meetingOn, nextMeetingOf} from './calendar';
import {daysToMoveTo, holidayForm, meetingsStoppedBy} from './calendarForms';
import {listCenters} from './directory';

let branch: MemoryBranch;
beforeEach(() => void (branch = new MemoryBranch()));

const march = day => `2027-03-${String(day).padStart(2, '0')}`;
const center = (id = CENTER) => branch.book.get('center', id);
const holiday = (from, to = from) => create('holiday', `holiday-${from}`, {name: 'Holi', from, to});
const change = (date, movedTo?, id = `change-of-${date}`) =>
  create('meetingChange', id, {centerId: CENTER, date, movedTo, reason: 'Flood'});
const brief = entries => entries.map(({date, status}) => `${date.slice(5)} ${status}`);
const coming = (count, today = TODAY) => brief(comingMeetings(branch.book, center(), today, count));
const past = (today, id?) => brief(recentMeetings(branch.book, center(id), today, 8));

describe('a holiday', () => {
  test.each([
    [TODAY, undefined],
    ['2027-06-08', undefined],
    ['2027-06-09', 'periodOutOfRange'],
    [march(9), 'periodOutOfRange'],
  ])('from today to %s is answered %s', (to, code) =>
    expect(branch.attempt([holiday(TODAY, to)])?.code).toBe(code),
  );

  test("is the administrator's to set", () =>
    expect(branch.attempt([holiday(TODAY)], {actor: OFFICER})).toEqual({code: 'forbidden'}));

  test('stops the meetings of its days until it is deleted', () => {
    branch.save([holiday(TODAY, NEXT_WEEK)]);
    expect(coming(3)).toEqual(['03-10 holiday', '03-17 holiday', '03-24 planned']);
    expect(meetingOn(branch.book, center(), TODAY)).toBeUndefined();
    expect(nextMeetingOf(branch.book, center(), TODAY)).toBe(march(24));
    branch.save([remove('holiday', `holiday-${TODAY}`)]);
    expect(nextMeetingOf(branch.book, center(), TODAY)).toBe(TODAY);
  });

  test('is previewed with the meetings that would have taken place', () => {
    const stopped = days =>
      meetingsStoppedBy(branch.book, days)?.map(
        each => `${each.date.slice(8)} ${each.center.name}`,
      );
    branch.save([...sheetOf(TODAY), change(NEXT_WEEK), holiday(march(24))]);
    branch.save([change(march(31), march(29))]);
    const days = {from: TODAY, to: march(30)};
    expect(stopped(days)).toEqual(['10 Belaganj', '17 Belaganj', '29 Rampur']);
    expect(stopped({...days, id: `holiday-${march(24)}`})).toContain('24 Rampur');
    expect(stopped({from: TODAY, to: LAST_WEEK})).toBeUndefined();
  });

  test('lasts one day if its form names no last', () =>
    expect(holidayForm(BRANCH).parse({name: 'Holi', from: '10/03/2027', to: ''})).toEqual({
      name: 'Holi',
      from: TODAY,
      to: TODAY,
    }));
});

describe('a change to one meeting', () => {
  const asOfficer = (today, edit) => branch.attempt([edit], {actor: OFFICER, today})?.code;

  test.each([
    [march(11), undefined, 'noMeetingThatDay'],
    [TODAY, TODAY, 'movedNowhere'],
    [TODAY, NEXT_WEEK, 'movedTooFar'],
    [TODAY, LAST_WEEK, 'movedTooFar'],
    [TODAY, '2028-03-11', 'movedTooFar'],
    [TODAY, march(13), 'movedToHoliday'],
    [TODAY, march(8), 'movedToSheet'],
    [LAST_WEEK, march(8), undefined],
    [TODAY, march(16), undefined],
    [TODAY, march(4), undefined],
  ])('from %s to %s is answered %s', (date, movedTo, code) => {
    branch.save([holiday(march(13)), ...sheetOf(march(8))]);
    expect(branch.attempt([change(date, movedTo)])?.code).toBe(code);
  });

  test('may pass a meeting that is off, but not one that has moved into its way', () => {
    branch.save([change(NEXT_WEEK), change(march(24), march(20))]);
    expect(branch.attempt([change(TODAY, march(20))]).code).toBe('movedTooFar');
    branch.save([change(TODAY, march(19))]);
    expect(coming(4)).toEqual(['03-17 calledOff', '03-19 moved', '03-20 moved', '03-31 planned']);
  });

  test('takes a meeting out of a holiday, and a later holiday stops it again', () => {
    branch.save([holiday(TODAY), change(TODAY, march(12))]);
    expect(coming(1)).toEqual(['03-12 moved']);
    branch.save([holiday(march(12))]);
    expect(coming(1)).toEqual(['03-12 holiday']);
  });

  test("is an officer's to make or undo up to 7 days back, and the administrator's after", () => {
    expect(asOfficer(march(18), change(TODAY))).toBe('tooLongAgo');
    expect(asOfficer(NEXT_WEEK, change(TODAY, march(9)))).toBe('tooLongAgo');
    expect(asOfficer(NEXT_WEEK, change(TODAY, march(15)))).toBeUndefined();
    const id = `change-of-${TODAY}`;
    expect(asOfficer(march(22), remove('meetingChange', id))).toBe('tooLongAgo');
    expect(asOfficer(march(22), update('meetingChange', id, {movedTo: null}))).toBeUndefined();
    expect(branch.attempt([remove('meetingChange', id)], {today: '2027-06-01'})).toBeUndefined();
  });

  test('is made once, and again only after it is undone', () => {
    branch.save([change(TODAY)]);
    const second = change(TODAY, march(11), 'change-second');
    expect(branch.attempt([second])).toEqual({code: 'meetingAlreadyChanged'});
    expect(branch.attempt([remove('meetingChange', `change-of-${TODAY}`), second])).toBeUndefined();
  });

  test('is refused once the meeting has a sheet, but for its reason', () => {
    branch.save([change(LAST_WEEK, march(5)), ...sheetOf(march(5)), ...sheetOf(TODAY)]);
    const id = `change-of-${LAST_WEEK}`;
    expect(
      [
        change(TODAY),
        update('meetingChange', id, {movedTo: march(6)}),
        remove('meetingChange', id),
        update('meetingChange', id, {reason: 'Wedding'}),
      ].map(edit => branch.attempt([edit])?.code),
    ).toEqual(['meetingHeld', 'meetingHeld', 'meetingHeld', undefined]);
  });

  test('is offered the free days, coming ones first', () => {
    branch.save([holiday(march(12), march(15))]);
    const meeting = meetingOn(branch.book, center(), TODAY);
    expect(
      daysToMoveTo(branch.book, center(), meeting, {role: 'officer', today: march(15)}),
    ).toEqual([16, 11, 9, 8].map(march));
  });
});

describe('a monthly center', () => {
  test.each([
    [2, ['04-13', '05-11', '06-08']],
    [4, ['03-23', '04-27', '05-25']],
    [-1, ['03-30', '04-27', '05-25']],
  ])('meets on Tuesday number %d', (meetingWeekOfMonth, days) => {
    branch.save([update('center', CENTER, {meetingWeekday: 2, meetingWeekOfMonth})]);
    expect(coming(3)).toEqual(days.map(day => `${day} planned`));
  });

  test('is never also fortnightly', () => {
    const set = fields => branch.attempt([update('center', CENTER, fields)])?.code;
    const fortnightly = {meetingEveryWeeks: 2, firstMeetingOn: TODAY};
    expect(set({...fortnightly, meetingWeekOfMonth: 1})).toBe('monthlyOrByWeeks');
    for (const fields of [fortnightly, {meetingWeekOfMonth: 1}]) set(fields);
    expect([center().meetingEveryWeeks, center().meetingWeekOfMonth]).toEqual([undefined, 1]);
    set(fortnightly);
    expect([center().meetingEveryWeeks, center().meetingWeekOfMonth]).toEqual([2, undefined]);
  });
});

describe('a meeting is missed', () => {
  const missed = today =>
    missedMeetings(branch.book, branch.book.all('center'), today).map(({date}) => date);

  test('until it has a sheet or a reason, if there was anything to collect', () => {
    expect(missed(march(25))).toEqual([24, 17, 10].map(march));
    branch.save([...sheetOf(TODAY), change(NEXT_WEEK), change(march(24), march(25))]);
    expect([missed(march(25)), missed(march(26))]).toEqual([[], [march(25)]]);
    expect(past(march(26))).toEqual(['03-25 missed', '03-17 calledOff', '03-10 held']);
  });

  test('but not if it was held by an officer who had not heard of its move', () => {
    branch.save([change(TODAY, march(12))]);
    branch.save(sheetOf(TODAY));
    expect(past(march(13))).toEqual(['03-10 held']);
  });

  test('also under a former schedule, but not on the day of the rescheduling', () => {
    branch.save([update('center', CENTER, {meetingWeekday: 5})], {today: march(12)});
    expect(coming(1, march(12))).toEqual(['03-12 planned']);
    expect(past(march(20))).toEqual(['03-19 missed', '03-10 missed']);
  });

  test('but not while its center was closed', () => {
    branch.save([update('center', OTHER_CENTER, {closed: true})]);
    expect(past(march(18), OTHER_CENTER)).toEqual([]);
    branch.save([update('center', OTHER_CENTER, {closed: null})], {today: march(18)});
    expect(past(march(25), OTHER_CENTER)).toEqual(['03-24 missed']);
  });
});

test("today's meeting is done, and no longer to come, once its sheet is submitted", () => {
  branch.save(sheetOf(TODAY));
  expect(listCenters(branch.book, TODAY).map(each => each.isDone)).toEqual([false, true]);
  expect(coming(1)).toEqual(['03-17 planned']);
});

describe('a group that moves', () => {
  const move = update('group', 'group-lotus', {centerId: OTHER_CENTER});
  beforeEach(() =>
    branch.save([
      create('group', 'group-lotus', {
        centerId: CENTER,
        name: 'Lotus',
        leaderClientId: 'client-asha',
      }),
      update('client', 'client-asha', {groupId: 'group-lotus'}),
      update('client', 'client-gita', {
        groupId: 'group-lotus',
        status: 'closed',
        closeReason: 'Left',
      }),
    ]),
  );

  test('takes its members and leader, and is numbered beside a namesake', () => {
    branch.save([create('group', 'group-namesake', {centerId: OTHER_CENTER, name: 'Lotus'}), move]);
    expect(branch.book.find('client', 'centerId', OTHER_CENTER)).toMatchObject([
      {id: 'client-asha', groupId: 'group-lotus'},
      {id: 'client-gita', groupId: 'group-lotus'},
    ]);
    expect(branch.book.get('group', 'group-lotus')).toMatchObject({
      name: 'Lotus (2)',
      leaderClientId: 'client-asha',
    });
  });

  test('cannot go to a closed center', () => {
    branch.save([update('center', OTHER_CENTER, {closed: true})]);
    expect(branch.attempt([move])).toEqual({code: 'centerClosed', field: 'centerId'});
  });
});
