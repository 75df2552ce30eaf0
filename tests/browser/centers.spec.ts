import {weekdayOf} from '@field/core/values/dates';
import {catalogOf} from '@field/core/locales/languages';
import {
  fillCenter,
  inDialog,
  noDialog,
  openCenter,
  readOneTimePassword,
  signInAfresh,
} from './support/centers';
import {expect, test} from './support/fixtures';
import {branchToday} from './support/onboarding';
import type {SampleServer} from './support/server';

const centerNamed = async (server: SampleServer, name: string) =>
  (await server.book()).find('center', 'name', name)[0];

test('an officer finds a center and keeps its place, offline', async ({openPhone, server}) => {
  const later = (weekdayOf(branchToday()) % 7) + 1;
  const payload = {name: 'Amwa', village: 'Śerghāṭī', meetingWeekday: later, meetingTime: '08:00'};
  await server.push('priya', {
    entity: 'center',
    payload: {...payload, officerId: server.users.ravi.id},
  });
  const phone = await openPhone('ravi');
  await phone.goOffline();
  await phone.open('Centers');
  const cards = phone.page.getByRole('button', {name: /^(Amwa|Rampur East)/});
  await expect(cards).toHaveText([/Rampur East/, /Amwa.*Tomorrow 08:00/]);
  await expect(phone.button('New center')).toHaveCount(0);
  await phone.checkAccessibility();
  await phone.page.getByRole('searchbox').fill(' SERGHATI ');
  await expect(cards).toHaveText([/Amwa/]);
  await phone.tap('Clear search');
  await phone.tap('Day');
  await phone.tap(catalogOf('en').calendar.weekdays[later]);
  await expect(cards).toHaveText([/Amwa/]);
  await phone.choose('Week view', 'checkbox');
  await phone.checkAccessibility();
  await phone.open('08:00');

  await phone.tap('Set the pin');
  await phone.tap('Save');
  await phone.see('No position has been taken yet');
  await phone.choose('Coordinates');
  await phone.field('Latitude and longitude').fill('95, 85');
  await phone.tap('Save');
  await expect(phone.page.getByRole('alert').last()).toContainText(/latitude/i);
  await phone.field('Latitude and longitude').fill('24,5 84,75');
  await phone.tap('Save');
  await phone.see('24.5, 84.75');
  await phone.see('Distance unknown');

  await phone.tap('Edit center');
  await expect(phone.field('Meeting time')).toHaveCount(0);
  await phone.field('Meeting place').fill('Under the neem tree');
  await phone.field('Contact person').fill('Farida Shaikh');
  await phone.field('Contact phone').fill('81234 56789');
  await phone.tap('Save');
  await expect(phone.button('Call Farida Shaikh')).toBeVisible();
  await phone.goOnline();
  await phone.sync();
  expect(await centerNamed(server, 'Amwa')).toMatchObject({
    ...payload,
    lat: 24.5,
    lng: 84.75,
    contactPhone: '+918123456789',
  });
  await openCenter(phone, 'Amwa');
  await phone.tap('More actions');
  await phone.choose('History', 'menuitem');
  await phone.see('Under the neem tree');
});

test('a group gains members and a leader, loses them and is deleted', async ({
  openPhone,
  server,
}) => {
  const book = await server.book('ravi');
  const center = await centerNamed(server, 'Rampur East');
  const [taken] = book.find('group', 'centerId', center.id);
  const {displayName} = book
    .find('client', 'groupId', taken.id)
    .find(each => each.status === 'active')!;
  const phone = await openPhone('ravi');
  await phone.goOffline();
  await phone.open('Rampur East');
  await phone.tap('New group');
  await phone.field('Group name').fill(taken.name.toUpperCase());
  await phone.tap('Add');
  await phone.see('already has a group of this name');
  await phone.field('Group name').fill('Tulip');
  await phone.tap('Add');
  await noDialog(phone);
  await phone.open('Tulip');
  await phone.tap('Add member');
  await phone.open(displayName);
  await phone.tap('Choose the leader');
  await inDialog(phone, displayName);
  await expect(phone.button('Change the leader')).toBeVisible();
  await noDialog(phone);
  await phone.checkAccessibility();
  await phone.tap('Rename group');
  await phone.field('Group name').fill('Tulsi');
  await phone.tap('Save');

  await phone.tap('More actions');
  await phone.choose('Delete group', 'menuitem');
  await phone.see('This group still has members');
  await phone.tap(`Remove ${displayName}`);
  await inDialog(phone, 'Remove');
  await phone.see('This group has no leader');
  await phone.tap('More actions');
  await phone.choose('Delete group', 'menuitem');
  await phone.see('Delete Tulsi?');
  await inDialog(phone, 'Delete');
  await phone.see('In no group');
  await phone.goOnline();
  await phone.sync();
  await phone.see('0 pending changes');
  const after = await server.book();
  expect(after.find('group', 'name', 'Tulsi')).toEqual([]);
  expect(after.find('client', 'displayName', displayName)[0].groupId).toBeUndefined();
});

test('the administrator is told of bad input, clashes and open clients', async ({
  openPhone,
  server,
}) => {
  const rampur = await centerNamed(server, 'Rampur East');
  const ravi = (await server.book()).get('officer', rampur.officerId)!;
  const admin = await openPhone('priya');
  await admin.open('Centers');
  await admin.tap('New center');
  await fillCenter(
    admin,
    'rampur  east',
    ravi.name,
    catalogOf('en').calendar.shortWeekdays[rampur.meetingWeekday],
    '25:00',
  );
  await admin.tap('Save');
  await expect(admin.page.getByRole('alert').last()).toContainText('25:00');
  await admin.field('Meeting time').fill(rampur.meetingTime);
  await admin.tap('Save');
  await admin.see('Another center already has this name.');
  await admin.field('Name').fill('Amwa');
  await admin.choose('Every 2 weeks');
  await admin.tap('Save');
  await admin.see(`${ravi.name} also has Rampur East at ${rampur.meetingTime}.`);
  await admin.tap('Save anyway');
  await admin.see(/Meets every 2 weeks/);

  await admin.tap('More actions');
  await admin.choose('Close center', 'menuitem');
  await inDialog(admin, 'Close center');
  await admin.see('This center is closed');
  await admin.tap('Reopen');
  await admin.see('Next: today');
  await openCenter(admin, 'Rampur East');
  await admin.tap('More actions');
  await admin.choose('Close center', 'menuitem');
  await admin.see(/still has open clients/);
});

test('the administrator resets, signs out, deactivates and hands over', async ({
  openPhone,
  server,
}) => {
  const book = await server.book();
  const [ravi, meera] = ['ravi', 'meera'].map(name => book.get('officer', server.users[name].id)!);
  const admin = await openPhone('priya');
  await admin.fromDrawer('Officers');
  await admin.tap('New officer');
  await admin.field('Full name').fill('Another Ravi');
  await admin.field('Username').fill('RAVI');
  await admin.tap('Add');
  await admin.see('That username is taken');
  await admin.tap('Cancel');

  await admin.open(ravi.name);
  await admin.checkAccessibility();
  await admin.tap('Reset password');
  await inDialog(admin, 'Reset');
  const phone = await openPhone();
  await signInAfresh(phone, 'ravi', await readOneTimePassword(admin));
  await admin.tap('Sign out all phones');
  await inDialog(admin, 'Sign out');
  await admin.see('phones are signed out');
  await phone.page.reload();
  await expect(phone.button('Sign in')).toBeVisible();

  await admin.tap('Deactivate');
  await inDialog(admin, 'Deactivate');
  await admin.see('These centers need another officer');
  await admin.tap('Hand over all centers');
  await admin.open(meera.name);
  await inDialog(admin, 'Hand over');
  await admin.see('No centers');
  await noDialog(admin);
  await admin.sync();
  expect((await server.book('meera')).all('client')).toHaveLength(book.all('client').length);
});
