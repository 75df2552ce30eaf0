import {DAY_MS} from '@field/core/values/dates';
import {expect, test} from './support/fixtures';
import {addGuest} from './support/tourSignIn';

test('signs in, and opens again with no network', async ({openPhone}) => {
  const phone = await openPhone();
  await expect(phone.button('Sign in')).toBeVisible();
  await phone.checkAccessibility();
  await phone.signIn('ravi');
  await phone.see('Ready for offline work');
  await phone.goOffline();
  await phone.restart();
  await phone.see(/Good \w+, Ravi/);
  await phone.see('0 pending changes');
  await phone.checkAccessibility();
});

test('a wrong password is named, and keeps the username', async ({openPhone}) => {
  const phone = await openPhone();
  await phone.enterPassword('ravi', 'not her password');
  await phone.see('Wrong username or password');
  await expect(phone.page.getByLabel('Username')).toHaveValue('ravi');
});

test('an account with no officer profile is not enabled', async ({openPhone, server}) => {
  await addGuest(server);
  const phone = await openPhone();
  await phone.enterPassword('guest');
  await phone.see('Account not enabled, contact your branch');
});

test('an unreachable server and a plain-HTTP address are named', async ({openPhone, server}) => {
  const phone = await openPhone();
  await expect(phone.button('Sign in')).toBeVisible();
  server.switches.offline = true;
  await phone.tap('Sign in');
  await phone.see('The server cannot be reached');
  await phone.tap('Change server address');
  await phone.field('Server address').fill('http://branch.example.org');
  await phone.tap('Save');
  await phone.see('The address must start with https://');
});

test('warns after five days offline, and locks after seven', async ({openPhone}) => {
  const phone = await openPhone('ravi');
  await phone.goOffline();
  await phone.page.clock.setSystemTime(Date.now() + 5.5 * DAY_MS);
  await phone.restart();
  await phone.see('The app locks within 2 days');
  await phone.page.clock.setSystemTime(Date.now() + 7.1 * DAY_MS);
  await phone.page.reload();
  await phone.see('You have been offline for over 7 days');
  await phone.page.clock.setSystemTime(Date.now());
  await phone.page.reload();
  await phone.see('You have been offline for over 7 days');
});

test('a second tab must take the store over before it can write', async ({openPhone}) => {
  const phone = await openPhone('ravi');
  const second = await phone.context.newPage();
  await second.goto('/');
  await second.getByRole('button', {name: 'Use here'}).click();
  await expect(second.getByText('0 pending changes')).toBeVisible();
  await phone.see('Open in another tab');
});
