import {readFileSync} from 'node:fs';
import {inDialog, noDialog, readOneTimePassword, signInAfresh} from './support/centers';
import {serveEmptyBranch} from './support/emptyServer';
import {expect, test as base} from './support/fixtures';
import {openSheet, seeFigure, submitSheet} from './support/lending';
import type {Phone} from './support/phone';
import {chooseRegister, registerAsKept} from './support/register';

const test = base.extend({
  async server({}, use) {
    const server = await serveEmptyBranch();
    await use(server as any);
    await server.close();
  },
});

const PRODUCT = {
  Name: 'Weekly 52',
  'Interest, % a year': '24',
  'Minimum amount': '1000',
  'Maximum amount': '20000',
  'Fewest installments': '10',
  'Most installments': '52',
};

async function download(phone: Phone, button: string) {
  const started = phone.page.waitForEvent('download');
  await phone.tap(button);
  return readFileSync(await (await started).path(), 'utf8');
}

test('an empty branch imports its register, and its officer collects offline', async ({
  openPhone,
}) => {
  const admin = await openPhone('priya');
  await admin.open('Add an officer');
  await admin.tap('New officer');
  await admin.field('Full name').fill('Ravi Kumar');
  await admin.field('Username').fill('ravi');
  await admin.tap('Add');
  const password = await readOneTimePassword(admin);
  await admin.backToHome();
  await admin.open('Add a loan product');
  for (const [label, text] of Object.entries(PRODUCT)) await admin.field(label).fill(text);
  await admin.tap('Save');

  await admin.open('Import your register');
  await chooseRegister(admin, 'Choose a file', registerAsKept('WEEKLY 52'));
  await admin.open('Balance 10,750');
  await admin.open('Principal outstanding');
  await noDialog(admin);
  await admin.open('District');
  await admin.field('District').fill('Nalanda');
  await admin.tap('Save');
  await admin.open('R. Kumar');
  await admin.open('Ravi Kumar');
  await admin.tap('Preview');
  await admin.see('Row 5, D.O.B');
  await seeFigure(admin, 'Outstanding: ₹13,330.00');
  await admin.tap('Import 2 good rows');
  await inDialog(admin, 'Import');
  await admin.see('Ask for a backup soon');

  const problems = await download(admin, 'Download the rows with problems');
  await chooseRegister(admin, 'Import another', problems.replaceAll('1893', '1993'));
  await admin.tap('Preview');
  await admin.see('1 loan starts in arrears');
  await admin.tap('Import');
  await inDialog(admin, 'Import');
  await admin.tap('Done');

  const ravi = await openPhone();
  await signInAfresh(ravi, 'ravi', password);
  await ravi.goOffline();
  await openSheet(ravi, 'Silao Bazar');
  await expect(ravi.field(/^Collected from Phulwa Devi/)).toHaveValue('310');
  await expect(ravi.field(/^Collected from Anjum Ara/)).toHaveValue('1860');
  await submitSheet(ravi);
  await seeFigure(ravi, 'Collected: ₹2,170.00');
  await ravi.goOnline();
  await ravi.see(/^Synced$/);

  await admin.fromDrawer('Export');
  expect(await download(admin, 'Download register')).toMatch(/^PK/);
  await admin.choose('CSV');
  expect(await download(admin, 'Download ledger')).toMatch(
    'Collection,S-72,Anjum Ara,Silao Bazar,Ravi Kumar,,1500,360,',
  );
});
