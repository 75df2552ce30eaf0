import {noDialog, openCenter} from './support/centers';
import {expect, test} from './support/fixtures';
import {atStep, fillPersonal, newcomer, next, submit} from './support/onboarding';
import type {Phone} from './support/phone';
import {addZoya, openProfile} from './support/profile';
import type {SampleServer} from './support/server';
import {slowGps} from './support/slowGps';

/** The latitudes of a client's addresses and visits on the server. */
const placesOf = (server: SampleServer, firstName: string) =>
  expect.poll(async () => {
    const book = await server.book();
    const [client] = book.find('client', 'firstName', firstName);
    const of = entity =>
      book
        .find(entity, 'clientId', client?.id)
        .map(({lat}) => lat)
        .sort();
    return {addresses: of('address'), visits: of('visit')};
  });

async function startPinning(phone: Phone, person: ReturnType<typeof newcomer>) {
  await fillPersonal(phone, person);
  await next(phone, 2);
  await phone.field('Aadhaar number').fill(person.id);
  await phone.button('Next').dblclick({delay: 40});
  await atStep(phone, 3);
  await phone.tap('Pin this place');
  await phone.see('Finding your position');
}

test('a late pin joins a resumed draft or a submitted client, and places the visit', async ({
  openPhone,
  server,
}) => {
  const phone = await openPhone('ravi');
  const sendFix = await slowGps(phone);
  await phone.tap('New client');
  await startPinning(phone, newcomer(0));
  await phone.tap('Close and keep the draft');
  await phone.open('Boja Tirkey');
  await phone.field('Village').fill('Rampur');
  await phone.field('District').fill('Gaya');
  await sendFix(24.1);
  await phone.see('Pinned, ±9 m');
  await phone.tap('Close and keep the draft');
  await phone.open('Boja Tirkey');
  await sendFix(24.9);
  await next(phone, 4);
  await submit(phone);
  await placesOf(server, 'Boja').toEqual({addresses: [24.1], visits: [24.1]});

  // The village is now filled in, so a second tap on Next would pass the address step too.
  await phone.tap('Add another');
  await startPinning(phone, newcomer(11));
  await next(phone, 4);
  await submit(phone);
  await phone.see(/the pin is added when/);
  await sendFix(24.2);
  await phone.see('The address of Doja Virkey is now pinned.');
  await placesOf(server, 'Doja').toEqual({addresses: [24.2], visits: [24.2]});
});

test('an address, a visit and a center are saved at once, and get their position when it comes', async ({
  openPhone,
  server,
}) => {
  await addZoya(server);
  const phone = await openPhone('ravi', {viewport: {width: 360, height: 640}});
  const sendFix = await slowGps(phone);
  await phone.page.clock.install();
  await openProfile(phone);
  await phone.choose('Addresses', 'tab');
  async function saveWhilePinning() {
    await phone.tap(/^Edit.*Rampur/);
    await phone.tap('Pin this place');
    await phone.tap('Save');
    await phone.see(/the pin is added when/);
  }
  await saveWhilePinning();
  await phone.page.clock.fastForward(61_000);
  await phone.see(/the address of Zoya Qureshi was not pinned/);
  await saveWhilePinning();
  await phone.page.clock.fastForward(30_000);
  await sendFix(24.3);

  await phone.choose('Visits', 'tab');
  await phone.tap('Record a visit');
  await phone.tap('Cancel');
  await phone.tap('Record a visit');
  await phone.tap('Save');
  await phone.see('No location');
  await phone.page.clock.fastForward(90_000);
  await sendFix(24.4);
  await placesOf(server, 'Zoya').toEqual({addresses: [24.3], visits: [24.4]});
  await phone.tap(/^Delete the visit/);
  await phone.tap('Delete');
  await placesOf(server, 'Zoya').toEqual({addresses: [24.3], visits: []});

  await phone.page.clock.fastForward(60_000);
  await openCenter(phone, 'Rampur East');
  await phone.tap('Move pin');
  await phone.tap('Pin this place');
  await phone.tap('Save');
  await noDialog(phone);
  await sendFix(24.5);
  await phone.see('Rampur East is now pinned.');
  await expect
    .poll(async () => (await server.book()).find('center', 'name', 'Rampur East'))
    .toMatchObject([{lat: 24.5, accuracyM: 9}]);
});
