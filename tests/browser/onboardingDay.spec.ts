import {expect, test} from './support/fixtures';
import {
  cardOf,
  fillWizard,
  newcomer,
  next,
  onboard,
  photograph,
  searchClients,
  submit,
  WITH_CAMERA_AND_GPS,
} from './support/onboarding';

const isNewcomer = ({lastName}: {lastName: string}) => lastName.endsWith('irkey');

test('ten clients with photos, offline and across a reload; one repeats an unseen number', async ({
  openPhone,
  server,
}) => {
  const [taken] = (await server.book('meera')).find('identifier', 'type', 'nationalId');
  const phone = await openPhone('ravi', WITH_CAMERA_AND_GPS);
  await phone.goOffline();
  await phone.tap('New client');
  for (let serial = 0; serial < 10; serial++) {
    await fillWizard(phone, newcomer(serial, serial === 0 ? {id: taken.value} : {}));
    if (serial === 0) {
      await phone.tap('New group');
      await phone.field('Group name').fill('Sunrise');
      await phone.tap('Add');
    }
    await photograph(phone);
    if (serial === 4) {
      await phone.restart();
      await phone.open('Joja Tirkey');
      await expect(phone.button('Remove photo')).toBeVisible();
    }
    await submit(phone);
    await phone.tap('Add another');
  }
  await phone.tap('Close and keep the draft');
  await phone.goOnline();
  const onServer = async () => {
    const book = await server.book();
    const clients = book.all('client').filter(isNewcomer);
    return clients.map(client => [
      book.get('group', client.groupId)?.name,
      book.get('document', client.photoDocId)?.kind,
    ]);
  };
  await expect.poll(onServer, {timeout: 90_000}).toEqual(Array(9).fill(['Sunrise', 'photo']));

  await phone.open('Clients');
  await expect(cardOf(phone, 'Boja Tirkey')).toContainText('Conflict');
  await phone.backToHome();
  await phone.tap(/pending change/);
  await phone.see('is already registered in this branch');
  await phone.tap('Keep server');
  await phone.see("The client's photo or document");
  await phone.tap('Cancel');
  await phone.tap('Keep mine');
  await phone.tap('Resend');
  await phone.see('The number is unchanged');
  await phone.tap('Keep editing');
  await phone.field('Aadhaar number').fill(newcomer(0).id);
  await phone.tap('Resend');
  await expect.poll(onServer, {timeout: 90_000}).toEqual(Array(10).fill(['Sunrise', 'photo']));
  await phone.see('Everything is synced');
});

test('the second client takes at most 7 taps, and keeps center, group and village', async ({
  openPhone,
  server,
}) => {
  const phone = await openPhone('ravi', WITH_CAMERA_AND_GPS);
  await phone.tap('New client');
  await fillWizard(phone, newcomer(0));
  await phone.choose(/^Lotus/);
  await submit(phone);

  // Types only where the focus already is, and moves on with the keyboard's Next.
  async function type(label: string, text: string) {
    await expect(phone.field(label)).toBeFocused();
    await phone.page.keyboard.type(text);
    await phone.page.keyboard.press('Enter');
  }
  const second = newcomer(1);
  phone.taps = 0;
  await phone.tap('Add another');
  await type('First name', second.first);
  await type('Last name', second.last);
  await type('Date of birth', second.born);
  await expect(phone.field('Phone')).toBeFocused();
  await phone.page.keyboard.type('९८७६५ ४३२१०');
  await phone.choose('Female');
  await next(phone, 2);
  await type('Aadhaar number', second.id);
  await type('Expiry', '');
  await type('House and street', 'Ward 4');
  await phone.tap('Pin this place');
  await phone.see('Pinned, ±12 m');
  await next(phone, 4);
  await photograph(phone);
  await submit(phone);
  expect(phone.taps).toBe(6);

  const find = async () => (await server.book()).find('client', 'firstName', second.first);
  await expect.poll(find).toHaveLength(1);
  const [[client], book] = [await find(), await server.book()];
  const pin = {lat: 24.7955, lng: 84.9994};
  expect(client.phone).toBe('+919876543210');
  expect(book.get('group', client.groupId).name).toBe('Lotus');
  expect(book.find('address', 'clientId', client.id)).toMatchObject([
    {village: 'Rampur', district: 'Gaya', line: 'Ward 4', isPrimary: true, ...pin},
  ]);
  expect(book.find('visit', 'clientId', client.id)).toMatchObject([
    {purpose: 'onboarding', ...pin},
  ]);
});

test('a client submitted offline is whole after a restart', async ({openPhone}) => {
  const phone = await openPhone('ravi');
  await phone.goOffline();
  const person = newcomer(0, {first: 'Ma', last: 'Nu'});
  await onboard(phone, person);
  await phone.restart();
  await phone.open('Clients');
  await searchClients(phone, 'nu');
  await expect(cardOf(phone, 'Ma Nu')).toContainText('Pending');
  await cardOf(phone, 'Ma Nu').click();
  await phone.see(`•••• •••• ${person.id.slice(-4)}`);
  await phone.choose(/Addresses/, 'tab');
  await phone.see('Rampur, Gaya');
});

test('forty clients onboarded offline are all listed, and arrive exactly once', async ({
  openPhone,
  server,
}) => {
  test.slow();
  const phone = await openPhone('ravi');
  await phone.goOffline();
  await phone.tap('New client');
  for (let serial = 0; serial < 40; serial++) {
    await fillWizard(phone, newcomer(serial));
    await submit(phone);
    await phone.tap('Add another');
  }
  await phone.tap('Close and keep the draft');
  await phone.tap(/40 pending changes/);
  await phone.see('New client: Boja Tirkey');
  const more = phone.button(/^Show \d+ more/);
  while (await more.isVisible()) await more.click();
  await expect(phone.text(/^New client: /)).toHaveCount(40);
  await phone.goOnline();
  await phone.see('Everything is synced');
  expect((await server.book()).all('client').filter(isNewcomer)).toHaveLength(40);
});

test('three quick taps on Submit make one client', async ({openPhone, server}) => {
  const phone = await openPhone('ravi');
  await phone.tap('New client');
  await fillWizard(phone, newcomer(0));
  await expect(phone.button('Submit')).toBeEnabled();
  await phone.button('Submit').evaluate(async (button: HTMLElement) => {
    for (const pauseMs of [0, 5, 100]) {
      await new Promise(resolve => setTimeout(resolve, pauseMs));
      button.click();
    }
  });
  await phone.see('Client saved');
  await phone.sync();
  expect((await server.book()).all('client').filter(isNewcomer)).toHaveLength(1);
  await expect(phone.text('Drafts')).toHaveCount(0);
});
