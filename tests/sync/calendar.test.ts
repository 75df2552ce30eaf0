import {calendarOf, nextMeetingOf} from '@field/core/centers/calendar';
import {centerRoster} from '@field/core/centers/members';
import {addDaysTo, dayOf} from '@field/core/values/dates';
import {creation, deletion, revision} from '@field/offline/store/edits';
import {failureOf} from '@field/offline/store/pendingChange';
import {pullChanges} from '@field/server/feed/pull';
import {recoverFormerSchedules} from '@field/server/store/migrations/formerSchedules';
import {type Rig, startBranch} from './rig';

let rig: Rig;
beforeEach(async () => void (rig = await startBranch()));
afterEach(() => rig.server.close());

const today = () => dayOf(rig.phone.store.now(), rig.phone.store.owner.branch.timeZone);
const failures = phone => phone.stuck().map(each => failureOf(each).result);
const historyOf = async (phone, id) => (await phone.api.get(`/history/center/${id}`)).entries;

async function syncAll(...phones) {
  for (const each of phones) await each.sync();
}

test("a holiday reaches every phone, and a meeting's change only its center's", async () => {
  const {admin, phone, colleague, centerId} = rig;
  const {book} = phone.store;
  const [first, second] = calendarOf(book, book.get('center', centerId)).from(today(), 2);
  const movedTo = addDaysTo(second.date, 1);
  const change = {centerId, date: second.date, reason: 'Wedding'};
  await admin.save([
    creation('holiday', 'holiday-fair', {name: 'Fair', from: first.date, to: first.date}),
  ]);
  await phone.save([creation('meetingChange', 'change-moved', {...change, movedTo})]);
  await admin.save([creation('meetingChange', 'change-rival', change)]);
  await syncAll(phone, admin, phone, colleague);

  for (const {store} of [phone, admin]) {
    expect(nextMeetingOf(store.book, store.book.get('center', centerId), today())).toBe(movedTo);
  }
  expect(failures(admin)).toMatchObject([{code: 'meetingAlreadyChanged'}]);
  expect(colleague.store.book.all('holiday')).toHaveLength(1);
  expect(colleague.store.book.all('meetingChange')).toEqual([]);

  await phone.save([deletion('meetingChange', 'change-moved')]);
  await phone.sync();
  expect((await historyOf(phone, centerId)).slice(0, 2)).toMatchObject([
    {entity: 'meetingChange', op: 'delete', record: {date: second.date}},
    {entity: 'meetingChange', op: 'create', record: {movedTo, reason: 'Wedding'}},
  ]);
});

/** The officer's pages from this cursor, each as small as the server can make it. */
async function smallestPages(cursor?: string) {
  const {database, officer, branch, clock} = rig.server;
  const caller = {id: officer.id, role: 'officer', branchId: branch.id, active: true} as const;
  const page = await pullChanges(database, caller, cursor, clock.now, {pageRows: 1});
  return page.more ? [page, ...(await smallestPages(page.cursor))] : [page];
}

describe("with a Friday center beside today's", () => {
  const [WEDNESDAY, FRIDAY] = ['2027-03-10', '2027-03-12'];
  beforeEach(() =>
    rig.admin.save([
      revision('center', rig.otherCenterId, {officerId: rig.server.officer.id, meetingWeekday: 5}),
    ]),
  );

  test('the first download starts with the one that really meets today', async () => {
    const {admin, centerId, otherCenterId} = rig;
    await admin.save(id => [
      creation('meetingChange', id(), {centerId, date: WEDNESDAY, reason: 'Flood'}),
      creation('meetingChange', id(), {
        centerId: otherCenterId,
        date: FRIDAY,
        movedTo: WEDNESDAY,
        reason: 'Fair',
      }),
    ]);
    await admin.sync();
    const rows = (await smallestPages()).flatMap(page => page.records);
    expect(rows.filter(row => row.entity === 'center')).toMatchObject([
      {id: otherCenterId},
      {id: centerId},
    ]);
  });

  test('a group that moves between them is never removed, however the pages fall', async () => {
    const {admin, centerId, otherCenterId} = rig;
    await admin.save([creation('group', 'group-lotus', {centerId, name: 'Lotus'})]);
    await admin.sync();
    for (const destination of [otherCenterId, centerId]) {
      const {cursor} = (await smallestPages()).at(-1);
      await admin.save([revision('group', 'group-lotus', {centerId: destination})]);
      await admin.sync();
      const pages = await smallestPages(cursor);
      expect(pages.flatMap(page => page.removed)).toEqual([]);
      expect(pages[0].records).toMatchObject([{data: {centerId: destination}}]);
    }
  });

  test('an upgrade finds its former schedule in the history', async () => {
    await rig.admin.sync();
    const {db} = rig.server.database;
    const stored = () =>
      db.selectFrom('center').select('formerSchedules').orderBy('meetingWeekday').execute();
    await db.updateTable('center').set({formerSchedules: null}).execute();
    await recoverFormerSchedules(db);
    expect((await stored()).map(row => JSON.parse(row.formerSchedules))).toEqual([
      null,
      [{meetingWeekday: 3, since: WEDNESDAY}],
    ]);
  });
});

describe("a group that moves to a colleague's center", () => {
  const groupId = 'group-lotus';
  let leaderId: string;
  const moveTo = centerId => rig.admin.save([revision('group', groupId, {centerId})]);

  async function join() {
    const [clientId] = await rig.phone.onboard(rig.centerId);
    await rig.phone.save([revision('client', clientId, {groupId})]);
    return clientId;
  }

  beforeEach(async () => {
    const {admin, phone, centerId} = rig;
    await phone.save([creation('group', groupId, {centerId, name: 'Lotus'})]);
    leaderId = await join();
    await phone.save([revision('group', groupId, {leaderClientId: leaderId})]);
    await syncAll(phone, admin);
  });

  test('changes phones whole, with a member whom the mover had not seen, and can come back', async () => {
    const {admin, phone, colleague, centerId, otherCenterId} = rig;
    await join();
    await phone.sync();
    for (const [from, to, destination] of [
      [phone, colleague, otherCenterId],
      [colleague, phone, centerId],
    ] as const) {
      await moveTo(destination);
      await syncAll(admin, from, to);
      for (const {store} of [to, admin]) {
        expect(centerRoster(store.book, destination).groups).toMatchObject([
          {leader: {id: leaderId}, openMembers: 2},
        ]);
        expect(store.book.all('address')).toHaveLength(2);
      }
      for (const entity of ['group', 'client', 'identifier', 'address'] as const) {
        expect(from.store.book.all(entity)).toEqual([]);
      }
    }
  });

  test("is in both centers' histories, and the first learns nothing of it afterwards", async () => {
    const {admin, phone, colleague, centerId, otherCenterId} = rig;
    await moveTo(otherCenterId);
    await admin.save([revision('group', groupId, {name: 'Jasmine'})]);
    await admin.sync();
    const move = {
      op: 'update',
      record: {name: 'Lotus', centerId: otherCenterId},
      former: {centerId},
    };
    const left = await historyOf(phone, centerId);
    expect(left.slice(0, 2)).toMatchObject([move, {record: {name: 'Lotus', centerId}}]);
    expect(JSON.stringify(left)).not.toContain('Jasmine');
    expect((await historyOf(colleague, otherCenterId))[1]).toMatchObject(move);
  });

  test("sends the first officer's unsent edit of it to review, and lets a new member be placed anew", async () => {
    const {admin, phone, otherCenterId} = rig;
    await join();
    await phone.save([revision('group', groupId, {name: 'Rose'})]);
    await moveTo(otherCenterId);
    await syncAll(admin, phone, admin);
    expect(admin.store.book.all('reviewItem')).toMatchObject([
      {kind: 'leftBehind', work: [{payload: {name: 'Rose'}}]},
    ]);
    expect(failures(phone)).toMatchObject([{code: 'groupOfOtherCenter', field: 'groupId'}]);
  });
});
