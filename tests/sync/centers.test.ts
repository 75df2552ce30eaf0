import {handoverClashes} from '@field/core/centers/assignment';
import {centerForm, toTypedCenter} from '@field/core/centers/forms';
import {centerRoster} from '@field/core/centers/members';
import {creation, deletion, revision} from '@field/offline/store/edits';
import {type Rig, startBranch} from './rig';

let rig: Rig;
beforeEach(async () => void (rig = await startBranch()));
afterEach(() => rig.server.close());

let serial = 0;

/** Sends one update past the phone's own checks. */
async function send(user, entity: 'center' | 'group', recordId: string, payload, op = 'update') {
  await rig.admin.sync();
  const baseVersion = rig.admin.store.book.get(entity, recordId)!.version;
  const change = {id: `by-hand-${serial++}`, entity, recordId, op, payload, baseVersion};
  const {body} = await rig.server.call(user, 'POST', '/sync/push', {changes: [change]});
  await rig.admin.sync();
  return body.results[0];
}

const edit = (user, payload) => send(user, 'center', rig.centerId, payload);
const center = () => rig.admin.store.book.get('center', rig.centerId)!;

test('bad input is refused by name, and changes nothing', async () => {
  const {admin, addOtherBranch} = rig.server;
  const stranger = await addOtherBranch();
  const before = center();
  for (const [payload, code] of [
    [{meetingWeekday: 0}, 'notAWeekday'],
    [{meetingWeekday: 8}, 'notAWeekday'],
    [{meetingTime: '25:00'}, 'noSuchTime'],
    [{lat: 91, lng: 85}, 'offTheGlobe'],
    [{lng: -181, lat: 24}, 'offTheGlobe'],
    [{name: ' MEERA '}, 'centerNameTaken'],
    [{officerId: stranger.id}, 'officerUnavailable'],
    [{firstMeetingOn: '2027-03-11', meetingEveryWeeks: 2}, 'firstMeetingOffDay'],
  ] as const) {
    const [field] = Object.keys(payload);
    expect(await edit(admin, payload)).toMatchObject({status: 'rejected', code, field});
  }
  expect(center()).toEqual(before);
});

test('"9:30" and "9.30" mean 09:30', async () => {
  for (const meetingTime of ['9:30', '9.30', ' ९:३० ']) {
    await edit(rig.server.admin, {meetingTime: '14:00'});
    await edit(rig.server.admin, {meetingTime});
    expect(center().meetingTime).toBe('09:30');
  }
});

test('an officer keeps the place of her own center, and nothing else', async () => {
  const {officer, colleague} = rig.server;
  const place = {
    lat: 24.8,
    lng: 85,
    accuracyM: 9,
    meetingPlace: 'School',
    notes: 'Cross the canal',
  };
  expect(await edit(officer, {...place, contactPhone: '081234 56789'})).toMatchObject({
    status: 'ok',
  });
  expect(center()).toMatchObject({...place, contactPhone: '+918123456789'});

  const reserved = {
    name: 'Amwa',
    meetingWeekday: 5,
    meetingTime: '11:00',
    closed: true,
    officerId: colleague.id,
  };
  for (const [field, value] of Object.entries(reserved)) {
    expect(await edit(officer, {[field]: value})).toMatchObject({code: 'forbidden', field});
  }
  expect(await edit(colleague, {notes: 'Mine'})).toMatchObject({status: 'rejected'});
  const {body} = await rig.server.call(officer, 'GET', `/history/center/${rig.centerId}`);
  expect(body.entries[0]).toMatchObject({officerId: officer.id});
});

test("an officer's form leaves every schedule as it stands", async () => {
  const {phone, server, centerId} = rig;
  for (const meetingEveryWeeks of [1, 2, 4]) {
    for (const firstMeetingOn of ['2026-12-30', '2027-06-02']) {
      await edit(server.admin, {meetingEveryWeeks, firstMeetingOn});
      await phone.sync();
      const setting = {branch: server.branch, today: '2027-03-10', opened: center()};
      const fields = centerForm(setting).parse({...toTypedCenter(setting), notes: 'New'});
      expect(phone.store.problemsWith([revision('center', centerId, fields)])).toEqual([]);
    }
  }
});

test('a center closes only once its clients have', async () => {
  const {phone, server, centerId} = rig;
  const [clientId] = await phone.onboard(centerId);
  await phone.sync();
  expect(await edit(server.admin, {closed: true})).toMatchObject({code: 'centerHasClients'});
  await phone.save([revision('client', clientId, {status: 'closed', closeReason: 'Moved away'})]);
  await phone.sync();
  expect(await edit(server.admin, {closed: true})).toMatchObject({status: 'ok'});
  await phone.sync();
  await expect(phone.onboard(centerId)).rejects.toThrow('centerClosed');
});

test('a leader is a member, and a group that she leaves has none', async () => {
  const {phone, admin, server, centerId} = rig;
  const [groupId] = await phone.save(id => [creation('group', id(), {centerId, name: 'Lotus'})]);
  const [leaderClientId] = await phone.onboard(centerId);
  await phone.sync();
  const lead = () => send(server.officer, 'group', groupId, {leaderClientId});
  const roster = () => centerRoster(admin.store.book, centerId);
  expect(await lead()).toMatchObject({code: 'leaderNotMember'});

  await phone.save([revision('client', leaderClientId, {groupId})]);
  await phone.sync();
  await lead();
  expect(roster()).toMatchObject({groups: [{leader: {id: leaderClientId}}], ungrouped: []});
  expect(await send(server.officer, 'group', groupId, null, 'delete')).toMatchObject({
    code: 'groupNotEmpty',
  });

  await phone.sync();
  await phone.save([revision('client', leaderClientId, {groupId: null})]);
  await phone.sync();
  await admin.sync();
  expect(roster()).toMatchObject({
    groups: [{leader: undefined}],
    ungrouped: [{id: leaderClientId}],
  });
  await phone.save([deletion('group', groupId)]);
  await phone.sync();
  await admin.sync();
  expect(roster().groups).toEqual([]);
});

test('a handover names its clashes, and moves the center whole', async () => {
  const {phone, colleague, admin, server, centerId, otherCenterId} = rig;
  await phone.onboard(centerId);
  await phone.sync();
  expect(handoverClashes(admin.store.book, server.officer.id, server.colleague.id)).toMatchObject([
    [{id: centerId}, {id: otherCenterId}],
  ]);
  await admin.save([revision('center', centerId, {officerId: server.colleague.id})]);
  for (const each of [admin, phone, colleague]) await each.sync();
  for (const entity of ['client', 'identifier', 'address'] as const) {
    expect(colleague.store.book.all(entity)).toHaveLength(1);
    expect(phone.store.book.all(entity)).toEqual([]);
  }
  await server.call(server.admin, 'POST', `/officers/${server.officer.id}/deactivate`);
  expect(await edit(server.admin, {officerId: server.officer.id})).toMatchObject({
    code: 'officerUnavailable',
  });
});
