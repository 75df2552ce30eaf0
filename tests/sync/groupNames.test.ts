import {creation, revision} from '@field/offline/store/edits';
import {startBranch} from './rig';

test('of two groups given one name offline, the later is numbered and keeps its members', async () => {
  const {server, admin, phone, centerId} = await startBranch();
  await admin.save([creation('group', 'group-first', {centerId, name: 'Lotus'})]);
  await phone.save([creation('group', 'group-second', {centerId, name: 'LOTUS'})]);
  const [clientId] = await phone.onboard(centerId);
  await phone.save([revision('client', clientId, {groupId: 'group-second'})]);
  await phone.save([revision('group', 'group-second', {leaderClientId: clientId})]);
  for (const each of [admin, phone, admin]) await each.sync();
  await server.close();

  for (const {store} of [admin, phone]) {
    expect(store.pendingChanges).toEqual([]);
    expect(store.book.get('group', 'group-first').name).toBe('Lotus');
    expect(store.book.get('group', 'group-second')).toMatchObject({
      name: 'LOTUS (2)',
      leaderClientId: clientId,
    });
  }
});
