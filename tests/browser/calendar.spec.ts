import {noDialog, openCenter} from './support/centers';
import {expect, test} from './support/fixtures';

test("an officer moves today's meeting offline, and puts it back", async ({openPhone, server}) => {
  const phone = await openPhone('ravi');
  await phone.goOffline();
  await openCenter(phone, 'Rampur East');
  await phone.tap('Calendar');
  await phone.tap('Move or call off: Today');
  await phone.open('New day');
  await phone.open('Tomorrow');
  await phone.field('Reason').fill('A wedding');
  await phone.tap('Save');
  await phone.see(/Moved from .*: A wedding/);
  await phone.backToHome();
  await expect(phone.button(/^Rampur East/)).toContainText('Tomorrow');
  await phone.goOnline();
  await phone.sync();
  expect((await server.book()).all('meetingChange')).toMatchObject([{reason: 'A wedding'}]);

  await phone.open('Rampur East');
  await phone.tap('Calendar');
  await phone.tap('Move or call off: Tomorrow');
  await phone.choose('As scheduled');
  await phone.tap('Save');
  await noDialog(phone);
  await phone.backToHome();
  await phone.see('Today: 0 of 1 meeting done');
});

test('an administrator merges two centers, and makes the one monthly', async ({
  openPhone,
  server,
}) => {
  const [other] = (await server.book('meera')).all('center');
  const admin = await openPhone('priya');
  await openCenter(admin, other.name);
  await admin.tap('More actions');
  await admin.choose('Move groups', 'menuitem');
  await admin.choose(/^Everyone/, 'checkbox');
  await admin.open('To center');
  await admin.open('Rampur East');
  await admin.see(/Meera.* loses these clients/);
  await admin.tap(/^Move \d+ clients/);
  await admin.see('Moved to Rampur East');

  await openCenter(admin, 'Rampur East');
  await admin.tap('Edit center');
  for (const chip of ['Tue', 'Monthly', 'Second']) await admin.choose(chip);
  await admin.tap('Save');
  await admin.see('Meets on the second Tuesday of the month');
  await admin.sync();
  const left = await server.book('meera');
  expect([...left.all('group'), ...left.all('client')]).toEqual([]);
});
