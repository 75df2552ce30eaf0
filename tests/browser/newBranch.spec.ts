import {
  chooseOfficer,
  fillCenter,
  noDialog,
  openCenter,
  readOneTimePassword,
  signInAfresh,
} from './support/centers';
import {serveEmptyBranch} from './support/emptyServer';
import {expect, test as base} from './support/fixtures';
import {fillWizard, newcomer, submit, WITH_CAMERA_AND_GPS} from './support/onboarding';
import type {Phone} from './support/phone';

const test = base.extend({
  async server({}, use) {
    const server = await serveEmptyBranch();
    await use(server as any);
    await server.close();
  },
});

async function addOfficer(admin: Phone, name: string, username: string) {
  await admin.tap('New officer');
  await admin.field('Full name').fill(name);
  await admin.field('Username').fill(username);
  await admin.tap('Add');
  return readOneTimePassword(admin);
}

test('a branch is set up from nothing, and its center is reassigned', async ({openPhone}) => {
  const admin = await openPhone('priya');
  await admin.see('Set up your branch');
  await admin.checkAccessibility();
  await admin.open('Products');
  await admin.see('No products yet');
  await admin.checkAccessibility();
  await admin.backToHome();
  await admin.fromDrawer('Loan applications');
  await admin.see('No applications');
  await admin.checkAccessibility();
  await admin.backToHome();
  await admin.open('Add an officer');
  const ravisPassword = await addOfficer(admin, 'Ravi Kumar', 'Ravi');
  const meerasPassword = await addOfficer(admin, 'Meera Singh', 'meera');
  await admin.checkAccessibility();
  await admin.backToHome();
  await admin.open('Add a center');
  await fillCenter(admin, 'Rampur East', 'Ravi Kumar', 'Wed', '9.30');
  await admin.checkAccessibility();
  await admin.tap('Save');
  await admin.see('Meets every Wednesday, 09:30');
  await admin.sync();

  const ravi = await openPhone(undefined, WITH_CAMERA_AND_GPS);
  await signInAfresh(ravi, 'ravi', ravisPassword);
  await ravi.goOffline();
  await ravi.open('Rampur East');
  await ravi.tap('Set the pin');
  await ravi.tap('Pin this place');
  await ravi.see('Pinned, ±12 m');
  await ravi.tap('Save');
  await ravi.see('You are at the pin');
  await ravi.tap('New group');
  await ravi.field('Group name').fill('Lotus');
  await ravi.tap('Add');
  await noDialog(ravi);
  await ravi.open('Lotus');
  await ravi.tap('New client');
  await fillWizard(ravi, newcomer(1));
  await submit(ravi);
  await ravi.goOnline();
  await ravi.backToHome();
  await ravi.see('0 pending changes');

  await ravi.goOffline();
  await ravi.open('Rampur East');
  await ravi.tap('New client');
  await fillWizard(ravi, newcomer(2));
  await submit(ravi);
  await openCenter(ravi, 'Rampur East');

  await admin.sync();
  await admin.open('Rampur East');
  await admin.tap('Edit center');
  await chooseOfficer(admin, 'Meera Singh');
  await admin.tap('Save');
  await expect(admin.button('Edit center')).toBeVisible();
  await admin.sync();

  const meera = await openPhone(undefined, {
    permissions: ['geolocation'],
    geolocation: {latitude: 24.7879, longitude: 84.991},
  });
  await signInAfresh(meera, 'meera', meerasPassword);
  await meera.goOffline();
  await meera.open('Rampur East');
  await meera.see('1.2 km north-east of you');
  await meera.see('24.7955, 84.9994 Pinned to ±12 m');
  await meera.checkAccessibility();
  await meera.open('Lotus');
  await meera.open('Doja Tirkey');
  await meera.see(newcomer(1).id.slice(-4));
  await meera.choose('Addresses', 'tab');
  await meera.see('Rampur, Gaya');

  await ravi.goOnline();
  await ravi.see('This center is no longer on your phone');
  await ravi.backToHome();
  await ravi.see('No centers yet');

  await admin.sync();
  await admin.fromDrawer('Review list');
  await admin.see('New client: Foja Tirkey');
});
