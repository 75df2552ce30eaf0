import {expect, test} from './support/fixtures';
import {seeFigure} from './support/lending';
import {addSecondApplication, openApplication, openOtherLoan} from './support/tourLoans';

test('a waiver and a write-off are no cash, a recovery is, and the printed card says so', async ({
  openPhone,
  server,
}) => {
  await addSecondApplication(server);
  const admin = await openPhone('priya');
  await openApplication(admin, server);
  await admin.see('2 of 12 installments late');
  await openOtherLoan(admin);

  await admin.tap('More actions');
  await admin.choose('Enter earlier repayments', 'menuitem');
  await admin.field('Amount').fill('124');
  await admin.tap('Save');
  await admin.tap('More actions');
  await admin.choose('Waive a part', 'menuitem');
  await admin.field('Amount to waive').fill('1,365');
  await admin.field('Reason').fill('Flood');
  await admin.tap('Waive');
  await admin.see('A waiver cannot be more than the 1,364.00 that is owed.');
  await admin.field('Amount to waive').fill('64');
  await admin.tap('Waive');
  await admin.tap('More actions');
  await admin.choose('Write off', 'menuitem');
  await seeFigure(admin, 'Principal owed: ₹1,100.00');
  await admin.field('Reason').fill('She has died');
  await admin.tap('Write off');
  await admin.tap('Record recovery');
  await admin.field('Amount').fill('300');
  await admin.field('Reason').fill('From her son');
  await admin.tap('Save');

  await admin.tap('Loan card');
  await admin.see('Payments so far');
  await admin.page.emulateMedia({media: 'print'});
  const printed = await admin.page.locator('body').innerText();
  expect(printed).not.toContain('Print');
  for (const line of [
    'Loan number\n<b>L&7</b>',
    'APR, fee included\n43.8%',
    'Written off\n₹1,300.00',
    'Recovered\n₹300.00',
  ])
    expect(printed).toContain(line);
  await admin.page.emulateMedia({media: 'screen'});

  await admin.sync();
  await admin.fromDrawer('Collection totals');
  await admin.choose('Today');
  await seeFigure(admin, 'Total: ₹300.00');
});
