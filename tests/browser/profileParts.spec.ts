import {addDaysTo, dayOf} from '@field/core/values/dates';
import {expect, test} from './support/fixtures';
import {addZoya, cardOf, fromMenu, HOME, openProfile, photograph, STALL} from './support/profile';

test('a passport added offline is shown, found and synced', async ({server, openPhone}) => {
  const {clientId} = await addZoya(server);
  const activation = {op: 'update', entity: 'client', recordId: clientId, baseVersion: 1};
  await server.push('ravi', {...activation, payload: {status: 'active'}});
  const phone = await openPhone('ravi', {permissions: ['camera']});
  const urls: string[] = [];
  phone.page.on('request', request => urls.push(request.url()));
  await phone.goOffline();
  await openProfile(phone);
  await phone.tap('Add identifier');
  await phone.choose('Passport');
  await phone.field('Passport number').fill('k 1234567');
  await phone.tap('Photograph card');
  await photograph(phone);
  await phone.tap('Save');
  await expect(cardOf(phone, 'Passport')).toContainText(/••••4567.*Not synced/);
  await expect(phone.text('K1234567')).toHaveCount(0);
  await phone.open('Show Passport');
  await phone.see('K1234567');

  await phone.restart();
  await openProfile(phone, 'Zoya Qureshi', 'K1234567');
  await phone.tap('View scan of Passport');
  await expect(phone.page.getByRole('img', {name: 'Passport'})).toBeVisible();
  await phone.goOnline();
  await expect
    .poll(async () => {
      const book = await server.book();
      return book.get('document', book.find('identifier', 'value', 'K1234567')[0]?.scanDocId);
    })
    .toMatchObject({clientId, kind: 'idScan'});
  expect([...urls, phone.page.url()].join()).not.toContain('1234567');
});

test('a card is good on its last day, and expired the day after', async ({server, openPhone}) => {
  const today = dayOf(Date.now(), server.branch.timeZone);
  const identifiers = [-1, 0, 30, 31].map(days => ({
    ...{type: 'other', label: `Card ${days + 1}`, value: 'RC445566'},
    expiry: addDaysTo(today, days),
  }));
  await addZoya(server, {identifiers});
  const phone = await openPhone('ravi');
  await openProfile(phone);
  await expect(cardOf(phone, 'Card 0')).toContainText('Expired');
  await expect(cardOf(phone, 'Card 1')).toContainText(/Expires soon.*Valid until/);
  await expect(cardOf(phone, 'Card 31')).toContainText('Expires soon');
  await expect(cardOf(phone, 'Card 32')).not.toContainText('Expire');

  await expect(phone.page.getByRole('button', {name: /^Renew/})).toHaveCount(1);
  await phone.tap('Renew Card 0');
  await phone.field('Expiry').fill(`01/01/${Number(today.slice(0, 4)) + 5}`);
  await phone.tap('Save');
  await expect(cardOf(phone, 'Card 0')).toContainText('Valid until 1 Jan');
  await expect(phone.button('Renew Card 0')).toBeHidden();
});

test('the last identifier stays, and a deleted number is free', async ({server, openPhone}) => {
  const passport = {type: 'passport', value: 'K1234567'};
  await addZoya(server, {identifiers: [{type: 'voterId', value: 'ABC7654321'}, passport]});
  const phone = await openPhone('ravi');
  await openProfile(phone);
  await fromMenu(phone, 'Delete', 'Actions for Passport');
  await phone.tap('Delete');
  await expect(cardOf(phone, 'Passport')).toBeHidden();
  await fromMenu(phone, 'Delete', 'Actions for Voter ID');
  await phone.see('A client must keep at least one identifier.');

  await phone.tap('Add identifier');
  await phone.choose('Voter ID');
  await phone.field('Voter ID number').fill('abc-7654321');
  await phone.tap('Save');
  await phone.see('This number is already registered in this branch.');
  await phone.choose('Passport');
  await phone.field('Passport number').fill('K1234567');
  await phone.tap('Save');
  await expect(cardOf(phone, 'Passport')).toBeVisible();
});

test('a known village fills its district, and a pin shows its distance', async ({
  server,
  openPhone,
}) => {
  const {center} = await addZoya(server, {addresses: [HOME, {...HOME, district: 'Nawada'}]});
  const geolocation = {latitude: center.lat! + 0.00315, longitude: center.lng!, accuracy: 8};
  const phone = await openPhone('ravi', {permissions: ['geolocation'], geolocation});
  await openProfile(phone);
  await phone.goOffline();
  await phone.choose('Addresses', 'tab');
  await phone.tap('Add address');
  await phone.field('Village').fill('Ram');
  await expect(phone.button('Rampur, Gaya')).toBeVisible();
  await phone.tap('Rampur, Nawada');
  await expect(phone.field('District')).toHaveValue('Nawada');
  await phone.field('Landmark').fill('Behind the school');
  await phone.tap('Pin this place');
  await phone.see('Pinned, ±8 m');
  await phone.tap('Save');
  const card = cardOf(phone, 'Business address in Rampur');
  await expect(card).toContainText(/Rampur, Nawada.*Behind the school/);
  await expect(card).toContainText('Pinned to ±8 m · 350 m from the center');
  await phone.checkAccessibility();

  await phone.choose('Details', 'tab');
  await phone.tap('Pin the address');
  await phone.tap('Pin this place');
  await phone.see('Pinned, ±8 m');
  await phone.tap('Save');
  await expect(phone.button('Take a photo')).toBeVisible();
  await expect(phone.button('Pin the address')).toBeHidden();
});

test('deleting the primary asks for its successor', async ({server, openPhone}) => {
  const {clientId} = await addZoya(server, {addresses: [HOME, STALL]});
  const phone = await openPhone('ravi');
  await openProfile(phone);
  await phone.choose('Addresses', 'tab');
  await phone.tap('Delete: Home address in Rampur');
  await phone.see('Which address becomes primary?');
  await expect(
    phone.page.getByRole('radio', {name: 'Business · Belaganj · Stall 9'}),
  ).toBeChecked();
  await phone.tap('Delete');
  await expect(cardOf(phone, 'Business address in Belaganj')).toContainText('Primary');
  await phone.tap('Delete: Business address in Belaganj');
  await phone.see('A client must keep at least one address.');
  await expect
    .poll(async () => (await server.book()).find('address', 'clientId', clientId))
    .toMatchObject([{village: 'Belaganj', isPrimary: true}]);
  await fromMenu(phone, 'History');
  await expect(cardOf(phone, 'Home address in Rampur deleted')).toContainText(/House 4.*Rampur/);
});

test('two phones that choose different primaries end with one', async ({server, openPhone}) => {
  const field = {...STALL, village: 'Tekari'};
  await addZoya(server, {addresses: [HOME, STALL, field]});
  const phones = [await openPhone('ravi'), await openPhone('priya')];
  for (const [index, village] of ['Belaganj', 'Tekari'].entries()) {
    await phones[index].goOffline();
    await openProfile(phones[index]);
    await phones[index].choose('Addresses', 'tab');
    await phones[index].tap(`Make primary: Business address in ${village}`);
    await phones[index].see('Primary address changed');
  }
  for (const phone of phones) {
    await phone.goOnline();
    await expect(phone.text('Not synced')).toHaveCount(0);
  }
  for (const phone of phones) {
    await phone.sync();
    await openProfile(phone);
    await phone.choose('Addresses', 'tab');
    await expect(cardOf(phone, 'Business address in Tekari')).toContainText('Primary');
    await expect(phone.text(/^Primary$/)).toHaveCount(1);
  }
});
