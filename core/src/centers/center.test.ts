import {
  ADMIN,
  BRANCH,
  CENTER,
  create,
  LAST_WEEK,
  MemoryBranch,
  OFFICER,
  OTHER_CENTER,
  remove,
  TODAY,
  update,
} from '../testing/memoryBranch';
import {checkGroupName} from './group';

const CLOSED = {status: 'closed', closeReason: 'Moved away'};

let branch: MemoryBranch;
beforeEach(() => void (branch = new MemoryBranch()));

const gita = fields => update('client', 'client-gita', fields);

describe('a center', () => {
  const change = (fields, id = CENTER) => branch.attempt([update('center', id, fields)]);
  const notAWeekday = {code: 'notAWeekday', field: 'meetingWeekday'};

  test.each([
    [{name: 'BELAGANJ'}, {code: 'centerNameTaken', field: 'name'}],
    [{name: 'RAMPUR'}, undefined],
    [{meetingWeekday: 0}, notAWeekday],
    [{meetingWeekday: 1.5}, notAWeekday],
    [{meetingEveryWeeks: 2}, {code: 'required', field: 'firstMeetingOn'}],
    [
      {meetingEveryWeeks: 4, firstMeetingOn: '2027-03-11'},
      {code: 'firstMeetingOffDay', field: 'firstMeetingOn'},
    ],
    [{meetingEveryWeeks: 4, firstMeetingOn: TODAY}, undefined],
  ])('given %j', (fields, refusal) => expect(change(fields)).toEqual(refusal));

  test('goes only to an active officer, but can be edited after its own has left', () => {
    branch.book.patch('officer', OFFICER.id, {active: false});
    expect(change({notes: 'By the well'})).toBeUndefined();
    expect(change({officerId: ADMIN.id})).toBeUndefined();
    expect(change({officerId: OFFICER.id})).toEqual({
      code: 'officerUnavailable',
      field: 'officerId',
    });
  });

  test('closes once all its clients are closed', () => {
    branch.save([gita({centerId: OTHER_CENTER, ...CLOSED})]);
    expect(change({closed: true})).toEqual({code: 'centerHasClients', params: {open: 3}});
    expect(change({closed: false})).toBeUndefined();
    expect(change({closed: true}, OTHER_CENTER)).toBeUndefined();
  });

  test.each([
    [{meetingTime: '10:00'}, LAST_WEEK],
    [{meetingWeekday: 5}, TODAY],
    [{meetingEveryWeeks: 1}, TODAY],
    [{firstMeetingOn: TODAY}, TODAY],
  ])('given %j has had its schedule since %s', (fields, scheduledSince) => {
    change(fields);
    expect(branch.book.get('center', CENTER)).toMatchObject({
      ...fields,
      scheduledSince,
      branchId: BRANCH.id,
    });
  });
});

describe('a group', () => {
  const group = (name, id = 'group-one', centerId = CENTER) =>
    create('group', id, {centerId, name});
  const names = () => branch.book.all('group').map(each => each.name);

  test('is deleted only once it is empty', () => {
    branch.save([group('Lotus'), gita({groupId: 'group-one'})]);
    expect(branch.attempt([remove('group', 'group-one')])).toEqual({code: 'groupNotEmpty'});
    expect(branch.attempt([gita({groupId: null}), remove('group', 'group-one')])).toBeUndefined();
  });

  test('is led by a member who is not closed', () => {
    const lead = fields =>
      branch.attempt([
        group('Lotus'),
        gita(fields),
        update('group', 'group-one', {leaderClientId: 'client-gita'}),
      ]);
    const refusal = {code: 'leaderNotMember', field: 'leaderClientId'};
    expect(lead({})).toEqual(refusal);
    expect(lead({groupId: 'group-one', ...CLOSED})).toEqual(refusal);
    expect(lead({groupId: 'group-one'})).toBeUndefined();
  });

  test.each([
    [
      ['Lotus', 'lotus', 'Lotus', 'Rose'],
      ['Lotus', 'lotus (2)', 'Lotus (3)', 'Rose'],
    ],
    [
      ['★', '☀', '★'],
      ['★', '☀', '★ (2)'],
    ],
    [
      ['a'.repeat(100), 'a'.repeat(100)],
      ['a'.repeat(100), `${'a'.repeat(96)} (2)`],
    ],
  ])('is numbered by the server where its name is taken (%#)', (given, stored) => {
    branch.save(given.map((name, index) => group(name, `group-no-${index}`)));
    expect(names()).toEqual(stored);
  });

  test('keeps its name on the phone, whose form refuses a namesake in the same center', () => {
    branch.save([group('Lotus'), group('Lotus', 'group-two')], {onServer: false});
    expect(names()).toEqual(['Lotus', 'Lotus']);
    const check = centerId =>
      checkGroupName(branch.book, {id: 'group-one', centerId, name: 'Lotus'});
    expect([CENTER, OTHER_CENTER].map(check)).toEqual([
      {code: 'groupNameTaken', field: 'name'},
      undefined,
    ]);
  });
});
