import {inDialog} from './support/centers';
import {updateOf} from './support/edits';
import {expect, test} from './support/fixtures';
import {addLakeside, atLakeside, submitSheet} from './support/lending';
import {cardOf as listedClient, newcomer, onboard} from './support/onboarding';
import {addZoya, cardOf, HOME, openProfile, STALL} from './support/profile';

const SMALL = {viewport: {width: 360, height: 640}};

test('a mark leads to its card, where each field is chosen', async ({openPhone, server}) => {
  const {clientId} = await addZoya(server);
  const phone = await openPhone('ravi', SMALL);
  await phone.goOffline();
  await openProfile(phone);
  await phone.tap('Edit personal details');
  await phone.field('Phone').fill('81234 22222');
  await phone.field('Last name').fill('Ansari');
  await phone.tap('Save');
  await phone.tap('Activate');
  await server.push('priya', updateOf('client', clientId, {phone: '8123411111'}));
  await phone.goOnline();
  await phone.see('A save is in conflict');
  await phone.see('81234 11111');

  await phone.tap('Conflict');
  await phone.see('Discards your change to Phone.');
  await phone.see('Status: Active');
  await phone.tap('Choose by field');
  await phone.choose(/Qureshi/);
  await phone.checkAccessibility();
  await phone.tap('Keep these');
  await expect(phone.button('Edit personal details')).toBeVisible();
  await expect
    .poll(async () => (await server.book()).get('client', clientId))
    .toMatchObject({lastName: 'Qureshi', phone: '+918123422222', status: 'active'});
});

test('a card names the address that the other side deleted', async ({openPhone, server}) => {
  await addZoya(server, {addresses: [HOME, STALL]});
  const [stall] = (await server.book()).find('address', 'line', STALL.line);
  const phone = await openPhone('ravi', SMALL);
  await phone.goOffline();
  await openProfile(phone);
  await phone.choose('Addresses', 'tab');
  await phone.tap(/^Make primary/);
  await server.push('priya', {entity: 'address', recordId: stall.id, op: 'delete', baseVersion: 1});
  await phone.goOnline();
  await phone.see('A save is in conflict');
  await expect(cardOf(phone, 'Home address in Rampur')).toContainText('Primary');
  await phone.tap('Open');
  await phone.see('Business · Stall 9 · Belaganj');
  await phone.see('Deleted by Priya Nair');
});

test('a new client with a taken number stays in sight', async ({openPhone, server}) => {
  const [taken] = (await server.book('meera')).find('identifier', 'type', 'nationalId');
  const phone = await openPhone('ravi', SMALL);
  await phone.goOffline();
  await onboard(phone, newcomer(1, {id: taken.value}));
  await phone.goOnline();
  await phone.see('Discards the new client Doja Tirkey.');
  await phone.checkAccessibility();
  await phone.backToHome();
  await phone.open('Clients');
  await listedClient(phone, 'Doja Tirkey').click();
  await phone.tap('Keep mine');
  await phone.field('Aadhaar number').fill(newcomer(1).id);
  await phone.tap('Resend');
  await expect(phone.button('Edit personal details')).toBeVisible();
});

test('a refused sheet keeps its cash in sight, and does not open anew', async ({
  openPhone,
  server,
}) => {
  await addLakeside(server);
  const phone = await atLakeside(openPhone);
  await submitSheet(phone);
  // The meeting is then in the server's future.
  server.clock.aheadMs = -2 * 86_400_000;
  await phone.goOnline();
  await phone.see('This cash is not posted');
  await phone.see('Amina Zed: ₹100.00');
  await phone.backToHome();
  await expect(phone.button(/^Lakeside/)).not.toContainText('due');
  await phone.open('Collections');
  await phone.open('Lakeside');
  server.clock.aheadMs = 0;
  await phone.tap('Retry');
  await phone.see(/^Synced$/);
});

test('a refused handover is not reported as done', async ({openPhone, server}) => {
  const admin = await openPhone('priya');
  await admin.fromDrawer('Officers');
  await admin.open('Ravi Ranjan');
  await admin.tap('Hand over all centers');
  await admin.open('Meera');
  await server.call('priya', `/officers/${server.users.meera.id}/deactivate`, {});
  await inDialog(admin, 'Hand over');
  await admin.see('The centers were not handed over');
  await admin.see('A save was refused');
  await admin.see('Rampur East');
});
