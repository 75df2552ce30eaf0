import {handOver, inDialog, noDialog, signInAfresh} from './support/centers';
import {expect, test} from './support/fixtures';
import {
  fillWizard,
  newcomer,
  onboard,
  photograph,
  submit,
  WITH_CAMERA_AND_GPS,
} from './support/onboarding';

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

test('a held client is one card, whose photo can be dismissed alone', async ({
  openPhone,
  server,
}) => {
  const ravi = await openPhone('ravi', WITH_CAMERA_AND_GPS);
  await ravi.goOffline();
  await ravi.tap('New client');
  await fillWizard(ravi, newcomer(1));
  await photograph(ravi);
  await submit(ravi);
  await ravi.tap('Activate');
  await ravi.backToHome();
  await handOver(server, 'ravi', 'meera');
  await ravi.goOnline();
  await ravi.see('0 pending changes');

  const admin = await openPhone('priya');
  await admin.tap('1 item to review');
  await expect(admin.page.locator('img[src^="blob:"]')).toHaveCount(1);
  async function confirm(button: string, reason: string) {
    await admin.field('Reason').fill(reason);
    await inDialog(admin, button);
    await noDialog(admin);
  }
  await admin.tap('Decide these 3 one by one');
  await admin.tap('Dismiss this: Document added: Doja Tirkey');
  await confirm('Dismiss', 'Blurred');
  await admin.page.getByRole('button', {name: 'Apply', exact: true}).click();
  await confirm('Apply', 'Checked');
  await admin.see('Nothing to review');
  await admin.sync();
  const [client] = (await server.book()).find('client', 'firstName', newcomer(1).first);
  expect([client.status, client.photoDocId]).toEqual(['active', undefined]);

  await ravi.tap(/pending change/);
  await ravi.tap('Sync now');
  await ravi.see('Dismissed: Blurred');
  await ravi.tap('Done');
  await ravi.tap('Decided items');
  await ravi.see('Document added: Doja Tirkey');
});
