import {DAY_MS} from '@field/core/values/dates';
import {expect, test} from './support/fixtures';

test('a half-finished download is neither synced nor searched as if whole', async ({openPhone}) => {
  const phone = await openPhone(undefined, {viewport: {width: 360, height: 640}});
  await phone.context.route('**/sync/pull*', async route => {
    if (route.request().url().includes('since=')) return route.abort();
    const response = await route.fetch();
    const progress = {done: 4, total: 20, todayReady: false};
    return route.fulfill({response, json: {...(await response.json()), more: true, progress}});
  });
  await phone.enterPassword('ravi');
  await phone.see('4 of 20 centers downloaded');
  await phone.tap('Search clients');
  await phone.page.getByPlaceholder('Name, identifier or phone').fill('Xyzzyq');
  await phone.see('Nothing matches so far');
  await phone.backToHome();
  await phone.tap(/pending change/);
  await expect(phone.button('Sync now')).toBeVisible();
  await expect(phone.text('Everything is synced')).toHaveCount(0);
  await phone.context.unrouteAll();
  await phone.tap('Sync now');
  await phone.see('Everything is synced');

  await phone.context.route('**/sync/pull*', route =>
    route.continue({headers: {...route.request().headers(), 'x-protocol': '999'}}),
  );
  await phone.tap('Sync now');
  await phone.see('This app is newer than the server');
  await phone.see('Could not check with the server');
});

test('Home asks the day when a wrong clock may have been put right', async ({
  openPhone,
  server,
}) => {
  const phone = await openPhone(undefined, {viewport: {width: 360, height: 640}});
  const serverTime = Number((await fetch(`${server.url}/health`)).headers.get('x-server-time'));
  await phone.context.clock.setSystemTime(serverTime - 3 * DAY_MS);
  await phone.signIn('ravi');
  await phone.goOffline();
  await phone.restart();
  await phone.context.clock.setSystemTime(serverTime + DAY_MS / 24);
  await phone.restart();
  await phone.see('Which day is it?');
  await phone.page
    .getByRole('button', {name: /^It is/})
    .first()
    .click();
  await expect(phone.text('Which day is it?')).toHaveCount(0);
});
