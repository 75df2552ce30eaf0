import {writeFileSync} from 'node:fs';
import {resolve} from 'node:path';
import UPNG from 'upng-js';
import {noDialog, openCenter} from '../browser/support/centers';
import {test} from '../browser/support/fixtures';
import {openSheet} from '../browser/support/lending';
import {fillPersonal, newcomer} from '../browser/support/onboarding';
import type {Phone} from '../browser/support/phone';
import {openProfile} from '../browser/support/profile';
import {chooseRegister, registerAsKept} from '../browser/support/register';
import {settle} from '../browser/support/settle';
import {WITH_LOCATION} from '../browser/support/walking';

test.use({sample: 'demo'});

async function picture(phone: Phone, name: string) {
  await phone.page.mouse.move(0, 0);
  await settle(phone);
  const image = UPNG.decode(await phone.page.screenshot());
  const paletted = UPNG.encode(UPNG.toRGBA8(image), image.width, image.height, 256);
  writeFileSync(resolve(__dirname, `../../docs/screens/${name}.png`), Buffer.from(paletted));
}

test("the officer's guide", async ({openPhone, server}) => {
  const phone = await openPhone('ravi', WITH_LOCATION);
  await phone.tap('Done');
  await phone.tap('Start Day');
  await phone.see('km so far');
  await picture(phone, 'home');
  await phone.open('Path');
  await phone.tap('Day before');
  await phone.page.getByRole('img', {name: /^Path of/}).waitFor();
  await picture(phone, 'path');

  await openCenter(phone, 'Rampur East');
  await phone.see(/of you/);
  await picture(phone, 'center');
  await openCenter(phone, 'Kurkihar');
  await phone.tap('Calendar');
  await phone.text('Recent meetings').evaluate(heading => heading.scrollIntoView());
  await picture(phone, 'calendar');
  await phone.backToHome();
  await phone.open('Overdue');
  await picture(phone, 'overdue');
  await phone.backToHome();
  await phone.open('Cash today');
  await picture(phone, 'cash');
  await phone.tap(/Payment ·/);
  await phone.see('Still owed');
  await picture(phone, 'receipt');

  const [client] = (await server.book('ravi')).find('client', 'displayName', 'Dulari Bind');
  await openProfile(phone, client.displayName);
  await picture(phone, 'profile');
  await phone.goOffline();
  await phone.tap('Edit personal details');
  await phone.field('Phone').fill('81234 22222');
  await phone.tap('Save');
  await phone.see('Not synced');
  await phone.backToHome();
  await openSheet(phone, 'Rampur East');
  await phone.text(/^Saved$/).waitFor({state: 'hidden'});
  await picture(phone, 'sheet');

  await server.push('priya', {
    ...{op: 'update', entity: 'client', recordId: client.id, baseVersion: client.version},
    payload: {phone: '8123411111'},
  });
  await phone.goOnline();
  await phone.sync();
  await phone.tap(/pending change/);
  await phone.see('Also changed by');
  await picture(phone, 'sync');

  await phone.backToHome();
  await phone.tap('New client');
  await fillPersonal(phone, newcomer(1, {first: 'Kavita', phone: '81234 56789'}));
  await picture(phone, 'onboarding');
});

test("the administrator's guide", async ({openPhone, server}) => {
  // A pull counts as a sync, so that no officer's phone is shown as overdue.
  for (const officer of ['ravi', 'meera']) await server.book(officer);
  const admin = await openPhone('priya', {viewport: {width: 1366, height: 768}});
  await admin.tap('Done');
  await admin.see('Repayments');
  await picture(admin, 'branch-figures');
  await admin.tap('Arrears');
  await picture(admin, 'arrears');
  await admin.open('Loan applications');
  await admin.page
    .getByRole('row', {name: /Applied ₹/})
    .first()
    .click();
  await admin.see('Applicant');
  await picture(admin, 'application');

  await admin.tap('Home');
  await admin.page.setViewportSize({width: 390, height: 844});
  async function fromMenu(entry: string) {
    await admin.backToHome();
    await admin.tap('Open menu');
    await admin.open(entry);
  }
  await fromMenu('Review list');
  await admin.see('Two sheets differ');
  await picture(admin, 'reviews');
  await fromMenu('Handover');
  await admin.open('Ravi');
  await admin.see(/^Phone /);
  await picture(admin, 'handover');
  await fromMenu('Collection totals');
  await admin.see('By officer');
  await picture(admin, 'totals');

  await fromMenu('Import register');
  await chooseRegister(admin, 'Choose a file', registerAsKept('Starter loan'));
  await admin.see('To answer');
  await picture(admin, 'import-columns');
  await admin.tap(/^Balance 10,750/);
  await admin.open('Principal outstanding');
  await noDialog(admin);
  await admin.open('District');
  await admin.field('District').fill('Nalanda');
  await admin.tap('Save');
  await noDialog(admin);
  await admin.open('R. Kumar');
  await admin.open('Ravi');
  await noDialog(admin);
  await admin.tap('Preview');
  await admin.see('This will add');
  await picture(admin, 'import-preview');
});
