import {expect, test} from './support/fixtures';
import {addLakeside, openSheet, seeFigure, submitSheet} from './support/lending';
import type {Phone} from './support/phone';

async function tapAndType(phone: Phone, label: string, text: string) {
  phone.taps++;
  await phone.field(label).fill(text);
}

/** Types into the field that has the focus already, which takes no tap. */
async function typeIn(phone: Phone, label: string, text: string) {
  await expect(phone.field(label)).toBeFocused();
  await phone.field(label).fill(text);
}

test("an officer's offline day adds up, through to the handover", async ({openPhone, server}) => {
  await addLakeside(server);
  await server.push('priya', {entity: 'savingsAccount', payload: {clientId: 'client-Chanda'}});
  const phone = await openPhone('meera', {permissions: ['clipboard-read', 'clipboard-write']});
  await phone.goOffline();

  await test.step('a payment from the profile leaves the open sheet asking for the rest', async () => {
    await openSheet(phone, 'Lakeside');
    await phone.choose('Bela Zed is present', 'checkbox');
    await phone.choose('Chanda Zed is present', 'checkbox');
    await phone.tap(/^Amina Zed.*Owes 1,000/);
    phone.taps = 0;
    await phone.tap('Take payment');
    await typeIn(phone, 'Loan repayment', '40');
    await phone.tap('Save');
    expect(phone.taps).toBe(2);
    await seeFigure(phone, 'Still owed: ₹960.00');
    await phone.tap('Go back');
    await phone.tap('Go back');
    await expect(phone.field('Collected from Amina Zed')).toHaveValue('60');
    await submitSheet(phone);
    await phone.open('Receipt for Amina Zed');
    await seeFigure(phone, 'Still owed: ₹900.00');
  });

  await test.step('loan and savings by mobile money take 4 taps from the overdue list', async () => {
    await phone.backToHome();
    await phone.open('Overdue');
    phone.taps = 0;
    await phone.tap('Take payment from Chanda Zed');
    await tapAndType(phone, 'Savings deposit', '20');
    await phone.choose('Mobile money');
    await typeIn(phone, 'Reference', 'QK7AB12');
    await phone.tap('Save');
    expect(phone.taps).toBe(4);
    await seeFigure(phone, 'Total paid: ₹120.00');
    await phone.tap('Go back');
    await expect(phone.button('Take payment from Chanda Zed')).toBeHidden();
  });

  const receipt = await test.step('bad input is refused by name, or counted once', async () => {
    await phone.tap('Take payment from Bela Zed');
    await phone.choose('Mobile money');
    await typeIn(phone, 'Reference', 'qk7 ab12');
    await phone.tap('Save');
    await phone.see('Another payment has this reference');
    await phone.choose('Cash');
    await tapAndType(phone, 'Loan repayment', '1001');
    await phone.tap('Save');
    await phone.see('This is more than the 1,000.00 that is owed.');
    await tapAndType(phone, 'Loan repayment', '100');
    await phone.button('Save').click({clickCount: 3});
    await phone.tap('Share');
    await phone.see('The receipt is copied');
    return phone.page.evaluate(() => navigator.clipboard.readText());
  });
  expect(receipt).toMatch(
    /^Receipt \d{3}-\d{3}-\d{3}\nClient: Bela Zed\nDate: .*\nLoan repayment: ₹100.00\n(.*\n){2}Still owed: ₹900.00\nOfficer: Meera.*\nBranch: .+$/,
  );

  await phone.restart();
  await phone.tap(/^Cash today.*₹200.00/);
  await phone.see('₹120.00 by mobile money, which is not cash.');
  await seeFigure(phone, 'Cash in hand: ₹200.00');
  await phone.goOnline();
  await phone.sync();
  await phone.goOffline();

  const admin = await openPhone('priya');
  await admin.fromDrawer('Handover');
  await admin.tap(/^Meera.*₹200.00/);
  await admin.tap('Record handover');
  await typeIn(admin, 'Amount counted', '190');
  await admin.see('₹10.00 short. It carries forward.');
  await admin.tap('Save');
  await seeFigure(admin, 'Should hold: ₹10.00');
  await admin.see('Phone has not synced since the handover');
  const inHand = async () => (await server.call('priya', '/reports/cash')).officers[0];
  await expect.poll(inHand).toMatchObject({officerId: server.users.meera.id, cashInHand: 10});

  await phone.goOnline();
  await expect(phone.button(/^Cash today.*₹10.00/)).toBeVisible();
  await admin.backToHome();
  await admin.fromDrawer('Handover');
  await expect(admin.button(/^Meera.*Phone synced today/)).toBeVisible();

  await admin.backToHome();
  await admin.fromDrawer('Find a receipt');
  await admin.page.getByRole('searchbox').fill(receipt.split('\n')[0]);
  await seeFigure(admin, 'Client: Bela Zed');
});
