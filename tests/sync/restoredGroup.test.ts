import {creation, deletion, revision} from '@field/offline/store/edits';
import {type Rig, startBranch} from './rig';

let rig: Rig;
beforeEach(async () => void (rig = await startBranch()));
afterEach(() => rig.server.close());

test.each([true, false])(
  'Keep mine brings back a group that got a leader (a member before: %s)',
  async wasMember => {
    const {phone, admin, centerId} = rig;
    const [clientId] = await phone.onboard(centerId);
    const [groupId] = await phone.save(newId => [
      creation('group', newId(), {centerId, name: 'Lotus'}),
    ]);
    const join = () => phone.save([revision('client', clientId, {groupId})]);
    if (wasMember) await join();
    await phone.sync();
    await admin.sync();
    await admin.save([revision('client', clientId, {groupId: null}), deletion('group', groupId)]);
    await admin.sync();

    await join();
    await phone.save([revision('group', groupId, {leaderClientId: clientId})]);
    await phone.sync();
    await phone.store.decide(phone.stuck().at(-1)!, {kind: 'keepMine'});
    expect(phone.store.book.get('group', groupId)).toMatchObject({name: 'Lotus'});
    for (const refused of phone.stuck()) await phone.store.decide(refused, {kind: 'retry'});
    await phone.sync();
    await admin.sync();

    const {book} = admin.store;
    expect(phone.stuck()).toEqual([]);
    expect(book.get('group', groupId)).toEqual({id: groupId, centerId, name: 'Lotus', version: 3});
    expect(book.find('client', 'groupId', groupId)).toHaveLength(wasMember ? 0 : 1);
  },
);
