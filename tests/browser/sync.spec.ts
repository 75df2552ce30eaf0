import {editZoya, updateOf} from './support/edits';
import {expect, test} from './support/fixtures';
import {newcomer, onboard} from './support/onboarding';
import {addZoya, fromMenu, openProfile} from './support/profile';

test('Keep mine resends my field, and keeps the other edit', async ({openPhone, server}) => {
  const {clientId} = await addZoya(server);
  const phone = await openPhone('ravi');
  await phone.goOffline();
  await editZoya(phone, 'Phone', '81234 22222');
  await server.push('priya', updateOf('client', clientId, {gender: 'other', phone: '8123411111'}));
  await phone.goOnline();
  await phone.see('1 to decide');
  await openProfile(phone);
  await phone.see('Conflict');
  await phone.backToHome();
  await phone.tap(/pending change/);
  await phone.see('Also changed by Priya Nair');
  await expect(phone.text(/other details/)).toHaveCount(0);
  await phone.tap('Keep mine');
  await phone.see('Everything is synced');
  const client = (await server.book()).get('client', clientId);
  expect(client).toMatchObject({gender: 'other', phone: '+918123422222'});
});

test('a conflict says when the other edit was to other details', async ({openPhone, server}) => {
  const {clientId} = await addZoya(server);
  const phone = await openPhone('ravi');
  await phone.goOffline();
  await editZoya(phone, 'Phone', '81234 22222');
  await server.push('priya', updateOf('client', clientId, {gender: 'other'}));
  await phone.goOnline();
  await phone.tap(/pending change/);
  await phone.see('Their change was to other details');
});

test('a refused change says why, and is corrected', async ({openPhone, server}) => {
  const {clientId, center} = await addZoya(server);
  const [groupId] = await server.push('ravi', {
    entity: 'group',
    payload: {centerId: center.id, name: 'Neem'},
  });
  const phone = await openPhone('ravi', {viewport: {width: 360, height: 640}});
  await phone.goOffline();
  await openProfile(phone);
  await fromMenu(phone, 'Move to another group or center');
  await phone.choose(/^Neem/);
  await phone.tap('Save');
  await phone.see('Not synced');
  await phone.backToHome();
  await editZoya(phone, 'Phone', '81234 22222');
  await server.push('priya', {entity: 'group', recordId: groupId, op: 'delete', baseVersion: 1});
  await phone.goOnline();
  await phone.see('1 to decide');
  await phone.tap(/pending change/);
  await phone.see('Group: It has been deleted');
  await phone.see('Waits for your decision above');
  await phone.checkAccessibility();

  await phone.tap('Discard');
  await expect(phone.page.getByRole('dialog')).toContainText(/Zoya Qureshi \(Group\)(?![^]*Phone)/);
  await phone.tap('Cancel');
  await phone.tap('Correct');
  await phone.tap(/^Group:/);
  await phone.tap('Lotus');
  await phone.tap('Resend');
  await phone.see('Everything is synced');
  const book = await server.book();
  const client = book.get('client', clientId)!;
  expect([book.get('group', client.groupId)!.name, client.phone]).toEqual([
    'Lotus',
    '+918123422222',
  ]);
});

test('work for a center taken away is reviewed, not lost', async ({openPhone, server}) => {
  const {clientId, center} = await addZoya(server);
  const phone = await openPhone('ravi');
  await phone.goOffline();
  await editZoya(phone, 'Phone', '81234 22222');
  await onboard(phone, newcomer(1));
  await phone.backToHome();
  await server.push('priya', updateOf('center', center.id, {officerId: server.users.meera.id}));
  await phone.tap(/pending change/);
  await phone.see('New client: Doja Tirkey');
  await phone.goOnline();
  await expect(phone.text('In review')).toHaveCount(2);

  const admin = await openPhone('priya');
  await admin.tap('Open menu');
  await admin.tap('Review list');
  await admin.see('New client: Doja Tirkey');
  await admin.checkAccessibility();
  for (const [button, reason] of [
    ['Apply', 'Met her myself'],
    ['Dismiss', 'Number is wrong'],
  ]) {
    await admin.tap(button);
    await admin.field('Reason').fill(reason);
    await admin.page.getByRole('dialog').getByRole('button', {name: button}).click();
    await expect(admin.page.getByRole('dialog')).toHaveCount(0);
  }
  await admin.see('Nothing to review');
  await admin.sync();

  await phone.tap('Sync now');
  await phone.see('Applied: Met her myself');
  await phone.see('Dismissed: Number is wrong');
  await phone.tap('Done');
  await phone.see('Everything is synced');
  const colleagues = await server.book('meera');
  expect(colleagues.find('client', 'displayName', 'Doja Tirkey')).toHaveLength(1);
  expect(colleagues.get('client', clientId)!.phone).toBe('+918123400001');
});

test("a second officer on the phone sees none of the first's unsynced work", async ({
  openPhone,
  server,
}) => {
  const {clientId} = await addZoya(server);
  const phone = await openPhone('ravi');
  await phone.goOffline();
  for (const number of ['81234 11111', '81234 22222', '81234 33333'])
    await editZoya(phone, 'Phone', number);
  await phone.see('3 pending changes');
  await phone.signOut();
  await phone.goOnline();

  await phone.signIn('meera');
  await phone.see('0 pending changes');
  await phone.tap('Search clients');
  await phone.page.getByRole('searchbox').fill('Zoya');
  await expect(phone.text('Zoya Qureshi')).toHaveCount(0);
  expect((await server.book()).get('client', clientId)!.version).toBe(1);
  await phone.backToHome();
  await phone.signOut();

  await phone.signIn('ravi');
  await phone.see('0 pending changes');
  const {entries} = await server.call('priya', `/history/client/${clientId}`);
  expect(entries.slice(0, 3).map((entry: any) => entry.officerId)).toEqual(
    Array(3).fill(server.users.ravi.id),
  );
  expect((await server.book()).get('client', clientId)).toMatchObject({
    phone: '+918123433333',
    version: 4,
  });
});

test('server trouble is a banner, and sync recovers by itself', async ({openPhone, server}) => {
  await addZoya(server);
  const phone = await openPhone('ravi');
  server.switches.failing = true;
  await editZoya(phone, 'Phone', '81234 22222');
  await phone.see('The server has a problem. Your work is saved on this phone.');
  server.switches.failing = false;
  await phone.see('0 pending changes');
  await expect(phone.text('The server has a problem')).toHaveCount(0);
});

test('a clock that says 1970 gives a warning, and onboarding still works', async ({openPhone}) => {
  const phone = await openPhone('ravi');
  await phone.goOffline();
  await phone.page.clock.setSystemTime(60_000);
  await phone.restart();
  await phone.see("The phone's clock is wrong");
  await onboard(phone, newcomer(1));
  await phone.see('(30 years)');
});
