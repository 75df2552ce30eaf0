import {MAX_FILE_BYTES} from '@field/core/values/files';
import {openClientTab, pickFile} from './support/clientTabs';
import {expect, test} from './support/fixtures';
import {WITH_LOCATION} from './support/walking';

const PDF = Buffer.from('%PDF-1.4\n%%EOF\n');

test('a family member is added, edited and deleted', async ({openPhone, server}) => {
  const phone = await openPhone('ravi');
  const {id} = await openClientTab(phone, server, 'Family');
  const onServer = async () =>
    (await server.book()).find('familyMember', 'clientId', id).filter(({name}) => name === 'Ma Nu');
  await phone.tap('Add family member');
  await phone.field('Name').fill('Ma Nu');
  await phone.field('Date of birth').fill('31021960');
  await phone.field('Occupation').fill('Weaver');
  await phone.tap('Save');
  await phone.see('Choose one.');
  await phone.see(/February/);
  await phone.choose('Child');
  await phone.field('Date of birth').fill('28021940');
  await phone.tap('Save');
  await phone.see(/Is Ma Nu really \d+ years old/);
  await phone.tap('Correct it');
  await phone.choose('Parent');
  await phone.tap('Save');
  await expect.poll(onServer).toMatchObject([{dateOfBirth: '1940-02-28', occupation: 'Weaver'}]);
  await phone.checkAccessibility();

  await phone.tap('Edit Ma Nu');
  await phone.field('Occupation').fill('');
  await phone.tap('Save');
  await expect.poll(onServer).toEqual([expect.not.objectContaining({occupation: 'Weaver'})]);
  await phone.tap('Delete Ma Nu');
  await phone.tap('Delete');
  await expect.poll(onServer).toEqual([]);
});

test('a visit has coordinates when location is allowed, and none when it is denied', async ({
  openPhone,
  server,
}) => {
  for (const lat of [WITH_LOCATION.geolocation.latitude, undefined]) {
    const phone = await openPhone('ravi', lat ? WITH_LOCATION : {});
    if (!lat) await phone.context.grantPermissions([]);
    await openClientTab(phone, server, 'Visits');
    await phone.tap('Record a visit');
    await phone.see(lat ? /Location found/ : /saved without it/);
    const note = lat ? 'Roof mended' : 'Gone to the fair';
    await phone.field('Note').fill(note);
    await phone.tap('Save');
    await phone.see('Visit recorded');
    await phone.see(note);
    const places = async () =>
      (await server.book()).all('visit').flatMap(visit => (visit.note === note ? [visit.lat] : []));
    await expect.poll(places).toEqual([lat]);
  }
});

test('with the camera denied she picks a file, and bad files are refused by name', async ({
  openPhone,
  server,
}) => {
  const phone = await openPhone('ravi');
  await phone.context.grantPermissions([]);
  await openClientTab(phone, server, 'Documents');
  await phone.tap('Add document');
  await phone.choose('Agreement');
  await phone.tap('Camera');
  await phone.see('The camera is not allowed');
  await pickFile(phone, 'blank.pdf', 'application/pdf', Buffer.alloc(0));
  await phone.see('“blank.pdf” is empty');
  await pickFile(phone, 'huge.pdf', 'application/pdf', Buffer.concat([PDF], MAX_FILE_BYTES + 1));
  await phone.see('“huge.pdf” is larger than 10 MB');
  await pickFile(phone, 'page.jpg', 'image/jpeg', Buffer.from('<html>Hello</html>'));
  await phone.see('“page.jpg” is damaged');
  await pickFile(phone, 'loan.pdf', 'application/pdf', PDF);
  await expect(phone.button(/^Agreement/)).toContainText('Uploaded');
  expect(await server.files.list()).toHaveLength(1);

  await phone.open('Agreement');
  const download = phone.page.waitForEvent('download');
  await phone.tap('Open PDF');
  expect((await download).suggestedFilename()).toMatch(/\.pdf$/);
});

test('another phone downloads a photo, shows it offline, and deletes it for all', async ({
  openPhone,
  server,
}) => {
  const phone = await openPhone('ravi', {permissions: ['camera']});
  await openClientTab(phone, server, 'Documents');
  await phone.tap('Add document');
  await phone.tap('Camera');
  await phone.tap('Take photo');
  await expect(phone.button(/^ID scan/)).toContainText('Uploaded');

  const other = await openPhone('priya');
  await openClientTab(other, server, 'Documents');
  await expect(other.button(/^ID scan/).locator('img')).toBeAttached();
  await other.goOffline();
  await other.restart();
  await openClientTab(other, server, 'Documents');
  await other.open('ID scan');
  const photo = other.page.getByRole('dialog').locator('img');
  await expect.poll(() => photo.evaluate((image: any) => image.naturalWidth)).toBeGreaterThan(0);
  await other.checkAccessibility();
  await other.tap('Delete document');
  await other.tap('Delete');
  await other.see('No documents yet');
  await other.goOnline();
  await expect.poll(() => server.files.list()).toEqual([]);

  await phone.sync();
  await openClientTab(phone, server, 'Documents');
  await phone.see('No documents yet');
});
