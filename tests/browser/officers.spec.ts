import {expect, test} from './support/fixtures';
import {openSheet} from './support/lending';
import type {SampleServer} from './support/server';

const manageRavi = ({url, users}: SampleServer, action: string, body = {}) =>
  fetch(`${url}/officers/${users.ravi.id}${action}`, {
    method: 'POST',
    headers: {authorization: `Bearer ${users.priya.token}`, 'content-type': 'application/json'},
    body: JSON.stringify(body),
  });

test("a phone follows its officer's role, and only a button closes a one-time password", async ({
  openPhone,
  server,
}) => {
  const phone = await openPhone('ravi');
  async function giveRole(role: string) {
    await manageRavi(server, '', {role});
    await phone.goOffline();
    await phone.goOnline();
  }

  await giveRole('admin');
  await phone.see('Waiting for you');
  await phone.fromDrawer('Officers');
  await phone.tap('New officer');
  await phone.field('Full name').fill('Anil Oraon');
  await phone.field('Username').fill('anil');
  await phone.tap('Add');
  await phone.see('One-time password');
  await phone.page.mouse.click(5, 5);
  await phone.page.keyboard.press('Escape');
  await phone.tap('Done');

  await giveRole('officer');
  await expect(phone.text('Waiting for you')).toBeHidden();
  await phone.tap('Open menu');
  await expect(phone.button('Change password')).toBeVisible();
  await expect(phone.button('Officers')).toBeHidden();
});

test('an open sheet reaches review after its officer has signed out and been deactivated', async ({
  openPhone,
  server,
}) => {
  const phone = await openPhone('ravi');
  await openSheet(phone, 'Rampur East');
  await phone.page
    .getByRole('textbox', {name: /^Collected from/})
    .first()
    .fill('7');
  await phone.backToHome();
  await phone.signOut();
  await manageRavi(server, '/deactivate');
  await phone.enterPassword('ravi');
  await phone.see('Account not enabled, contact your branch');
  await expect.poll(async () => (await server.book()).all('reviewItem').length).toBe(1);

  const admin = await openPhone('priya');
  await admin.fromDrawer('Review list');
  await admin.see('Not submitted. Its amounts');
});
