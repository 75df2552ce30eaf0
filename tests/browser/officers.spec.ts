import {expect, test} from './support/fixtures';

test("a phone follows its officer's role, and only a button closes a one-time password", async ({
  openPhone,
  server,
}) => {
  const phone = await openPhone('ravi');
  async function giveRole(role: string) {
    await fetch(`${server.url}/officers/${server.users.ravi.id}`, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${server.users.priya.token}`,
        'content-type': 'application/json',
      },
      body: JSON.stringify({role}),
    });
    await phone.goOffline();
    await phone.goOnline();
  }

  await giveRole('admin');
  await expect(async () => {
    await phone.button('Open menu').click({timeout: 1000});
    await phone.button('Officers').click({timeout: 1000});
  }).toPass();
  await phone.tap('New officer');
  await phone.field('Full name').fill('Anil Oraon');
  await phone.field('Username').fill('anil');
  await phone.tap('Add');
  await phone.see('One-time password');
  await phone.page.mouse.click(5, 5);
  await phone.page.keyboard.press('Escape');
  await phone.tap('Done');

  await giveRole('officer');
  await phone.tap('Open menu');
  await expect(phone.button('Change password')).toBeVisible();
  await expect(phone.button('Officers')).toBeHidden();
});
