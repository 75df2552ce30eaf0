import {inDialog, noDialog, signInAfresh} from './support/centers';
import {expect, test} from './support/fixtures';
import {newcomer, onboard} from './support/onboarding';

test('work saved before a password reset syncs after the next sign-in', async ({
  openPhone,
  server,
}) => {
  const ravi = await openPhone('ravi');
  await ravi.goOffline();
  await onboard(ravi, newcomer(1));
  await ravi.backToHome();
  const reset = `/officers/${server.users.ravi.id}/reset-password`;
  const {oneTimePassword} = await server.call('priya', reset, {});
  await ravi.goOnline();
  await ravi.see('Sign in again to sync');
  await ravi.see('1 pending change');

  await signInAfresh(ravi, 'ravi', oneTimePassword.toUpperCase());
  await ravi.see('0 pending changes');
  expect((await server.book()).find('client', 'firstName', newcomer(1).first)).toHaveLength(1);
});

test("the review list asks for an officer's earlier work first", async ({openPhone, server}) => {
  const ravi = await openPhone('ravi');
  await ravi.goOffline();
  await onboard(ravi, newcomer(1));
  await ravi.tap('Activate');
  await ravi.backToHome();
  await ravi.see('2 pending changes');
  const [center] = (await server.book('ravi')).all('center');
  await server.push('priya', {
    ...{op: 'update', entity: 'center', recordId: center.id, baseVersion: center.version},
    payload: {officerId: server.users.meera.id},
  });
  await ravi.goOnline();
  await ravi.see('0 pending changes');

  const admin = await openPhone('priya');
  await admin.fromDrawer('Review list');
  async function apply(position: number) {
    await admin.page.getByRole('button', {name: 'Apply', exact: true}).nth(position).click();
    await admin.field('Reason').fill('Checked');
    await inDialog(admin, 'Apply');
  }
  await apply(1);
  await admin.see('Apply or dismiss that first');
  await inDialog(admin, 'Cancel');
  for (let count = 0; count < 2; count++) {
    await noDialog(admin);
    await apply(0);
  }
  await admin.see('Nothing to review');
  await admin.sync();
  const clients = (await server.book()).find('client', 'firstName', newcomer(1).first);
  expect(clients).toMatchObject([{status: 'active'}]);
});
