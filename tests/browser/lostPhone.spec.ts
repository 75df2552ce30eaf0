import {readdirSync, readFileSync} from 'node:fs';
import {resolve} from 'node:path';
import {expect, test} from './support/fixtures';
import {openSheet, submitSheet} from './support/lending';
import {
  branchToday,
  fillPersonal,
  fillWizard,
  newcomer,
  next,
  photograph,
  submit,
  WITH_CAMERA_AND_GPS,
} from './support/onboarding';
import {type Phone, PIN} from './support/phone';
import type {SampleServer} from './support/server';
import {overwrite, storedBytes} from './support/storedBytes';
import {requirePin} from './support/tourLock';
import {placeAfter, startAndWalk, WITH_LOCATION} from './support/walking';

const JPEG_MARKS = ['ÿØÿà', 'JFIF\0', '.jpg'];
const STORE_KEY = 'keychain/key.';
const RECORDS_OR_FILE = /.{3000}|^files:/m;

/** What of the branch can be read in the browser's storage, as it is or behind base64. */
async function readableIn(phone: Phone, server: SampleServer, ...more: string[]) {
  const [stored, book] = [await storedBytes(phone), await server.book()];
  const decoded = stored.match(/[\w+/]{40,}/g)?.map(run => Buffer.from(run, 'base64'));
  const text = stored + Buffer.concat(decoded ?? []).toString('latin1');
  return [
    ...book.all('client').flatMap(({id, displayName, phone: number}) => [id, displayName, number]),
    ...book.all('identifier').map(({value}) => value),
    ...book.all('center').flatMap(({id, name}) => [id, name]),
    ...book.all('officer').map(({name}) => name),
    ...JPEG_MARKS,
    ...more,
  ].filter(secret => secret && text.includes(secret));
}

const shownPhoto = ({page}: Phone) =>
  page.waitForFunction(() =>
    [...document.images].some(image => image.src.startsWith('blob:') && image.naturalWidth > 0),
  );

test('a whole day leaves nothing readable, and a lost key loses none of it', async ({
  openPhone,
  server,
}) => {
  const today = branchToday();
  const restore = await server.backUp();
  const phone = await openPhone('ravi', {...WITH_CAMERA_AND_GPS, geolocation: placeAfter(0)});
  await phone.open('Path');
  await phone.backToHome();
  await phone.goOffline();
  await startAndWalk(phone, 200);
  const [client, draft] = [newcomer(1, {phone: '9876501234'}), newcomer(12)];
  await phone.open('Rampur East');
  await phone.tap('New client');
  await fillWizard(phone, client);
  await photograph(phone);
  await submit(phone);
  await phone.tap('Add another');
  await fillPersonal(phone, draft);
  await next(phone, 2);
  await phone.restart();
  await openSheet(phone, 'Rampur East');
  await submitSheet(phone);
  const ofTheDay = [client.last, client.id, client.phone!, draft.last, '24.79', today];
  expect(await readableIn(phone, server, ...ofTheDay)).toEqual([]);
  expect(await storedBytes(phone)).toMatch(/^files:\S+\/[0-9a-f]{32} /m);

  await overwrite(phone, 'keychain');
  await phone.page.reload();
  await phone.see('Your unsynced work is kept');
  await restore();
  await phone.goOnline();
  await phone.signIn('ravi');
  await phone.see('0 pending changes');
  const {db} = server.database;
  const lastNames = await db.selectFrom('client').select('lastName').execute();
  expect(lastNames).toContainEqual({lastName: client.last});
  expect(await server.files.list()).toHaveLength(1);
  await phone.see(`${draft.first} ${draft.last}`);
});

test('the administrator signs out of a shared computer', async ({openPhone, server}) => {
  const ravi = await openPhone('ravi', WITH_CAMERA_AND_GPS);
  await ravi.open('Rampur East');
  await ravi.tap('New client');
  await fillWizard(ravi, newcomer(1));
  await photograph(ravi);
  await submit(ravi);
  await expect.poll(() => server.files.list()).toHaveLength(1);

  const desk = await openPhone('priya');
  await desk.open('Clients');
  await desk.page.getByRole('searchbox').fill('Tirkey');
  await desk.tap(/Doja Tirkey/);
  await shownPhoto(desk);
  expect(await readableIn(desk, server)).toEqual([]);
  const signedIn = await storedBytes(desk);
  expect(signedIn).toContain(STORE_KEY);
  expect(signedIn).toMatch(RECORDS_OR_FILE);
  await desk.backToHome();
  await desk.signOut();
  await expect.poll(async () => (await storedBytes(desk)).includes('keychain/')).toBe(false);
  expect(await storedBytes(desk)).not.toMatch(RECORDS_OR_FILE);
  await desk.signIn('priya');
  await desk.see('Rampur East');
});

test('what 0.1.0 left of an officer who signed out is sealed at launch', async ({
  openPhone,
  server,
}) => {
  const released = resolve(__dirname, '../released/0.1.0/phone');
  const {install, session, ...stores} = JSON.parse(
    readFileSync(`${released}/storage.json`, 'utf8'),
  );
  const [name] = Object.keys(stores);
  const photos = readdirSync(`${released}/files`).map(file => [
    file,
    [...readFileSync(`${released}/files/${file}`)],
  ]);
  const phone = await openPhone();
  await expect(phone.button('Sign in')).toBeVisible();
  await overwrite(phone, name, stores[name]);
  await overwrite(phone, `files:${name}`, Object.fromEntries(photos));
  const readable = () => readableIn(phone, server, 'Tara Devi');
  expect(await readable()).toEqual(expect.arrayContaining(['Tara Devi', '.jpg']));
  await phone.page.reload();
  await expect.poll(readable).toEqual([]);
});

test('the PIN covers a half-filled dialog, while tracking and sync go on', async ({
  openPhone,
  server,
}) => {
  await requirePin(server);
  const phone = await openPhone(undefined, WITH_LOCATION);
  await phone.page.clock.install();
  await phone.signIn('ravi');
  await startAndWalk(phone, 100);
  await phone.goOffline();
  await phone.open('Rampur East');
  await phone.tap('New group');
  await phone.field('Group name').fill('Marigold Two');
  await phone.tap('Add');
  await phone.tap('New group');
  await phone.field('Group name').fill('Half typ');

  await phone.page.clock.fastForward('05:30');
  await phone.see('Enter your PIN');
  await expect(phone.text(/Rampur|Group name/)).toHaveCount(0);
  await phone.page.keyboard.press('Escape');
  await phone.context.setGeolocation(placeAfter(200));
  await phone.goOnline();
  const groups = async () => (await server.book()).all('group').map(({name}) => name);
  await expect.poll(groups).toContain('Marigold Two');
  await phone.enterPin('402818');
  await phone.see('Wrong PIN');

  await phone.tap('Change PIN');
  await phone.page.keyboard.type(PIN);
  await phone.choosePin('736251');
  await expect(phone.field('Group name')).toHaveValue('Half typ');
  await phone.page.reload();
  await phone.enterPin('736251');
  await phone.see('0.2 km so far');
});
