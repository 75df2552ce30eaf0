import {expect, test} from './support/fixtures';
import {
  addLakeside,
  atLakeside,
  fillApplication,
  openAccounts,
  openSheet,
  seeFigure,
  submitSheet,
  tapText,
} from './support/lending';

test.beforeEach(({server}) => addLakeside(server));

test('a loan goes from application to closed', async ({openPhone}) => {
  const officer = await openPhone('meera');
  await openAccounts(officer, 'Amina Zed');
  await fillApplication(officer, '1,200', '12');
  await officer.tap('Submit application');
  await officer.see('Applied on');
  await expect(officer.button('Approve')).toBeHidden();
  await officer.sync();

  const admin = await openPhone('priya');
  await admin.tap(/^\d applications are waiting/);
  await tapText(admin, 'Amina Zed');
  await admin.tap('Approve');
  await admin.tap('Disburse');
  await admin.field('Disbursed on').fill('01/01/2199');
  await admin.tap('Disburse');
  await admin.see('This date is in the future');
  await admin.field('Disbursed on').fill('01/01/2020');
  await admin.tap('Disburse');
  await admin.see('With 1 Jan 2020 as the date, ₹1,488.00 is due at once.');
  await admin.tap('Keep editing');
  await admin.tap('Cancel');
  await admin.tap('Disburse');
  await admin.tap('Disburse');
  await seeFigure(admin, 'Outstanding: ₹1,488.00');
  await admin.checkAccessibility();

  await admin.tap('More actions');
  await admin.choose('Undo disbursement', 'menuitem');
  await admin.field('Reason').fill('Wrong day');
  await admin.tap('Undo');
  await seeFigure(admin, 'Disbursement undone: Wrong day');
  await admin.tap('Disburse');
  await admin.tap('Disburse');

  await admin.tap('Record payment');
  await admin.field('Amount').fill('1500');
  await admin.field('Reason').fill('Paid at the branch');
  await admin.tap('Save');
  await admin.see('This is more than is owed.');
  await admin.field('Amount').fill('1488');
  await admin.tap('Save');
  await admin.see(/^Closed$/);
  await expect(admin.text(/^Paid$/)).toHaveCount(12);
});

test('both sides see that a rate has changed since it was quoted', async ({openPhone, server}) => {
  const officer = await openPhone('meera');
  await officer.goOffline();
  await openAccounts(officer, 'Amina Zed');
  await fillApplication(officer, '1,200', '12');
  await officer.tap('Submit application');
  await officer.see('Applied on');
  const [{id, version}] = (await server.book()).find('loanProduct', 'name', 'Starter loan');
  await server.push('priya', {
    op: 'update',
    entity: 'loanProduct',
    recordId: id,
    baseVersion: version,
    payload: {annualRatePct: 36},
  });
  await officer.goOnline();
  await officer.sync();
  await tapText(officer, 'Tell Amina Zed');
  await officer.see('₹124.00');

  const admin = await openPhone('priya');
  await admin.tap(/^\d applications are waiting/);
  await tapText(admin, 'Amina Zed');
  await admin.tap('Approve');
  await expect(admin.page.getByRole('dialog')).toContainText(/Quoted₹124.00.*₹136.00/);
  await admin.choose('As quoted');
  await admin.checkAccessibility();
  await admin.tap('Approve');
  await seeFigure(admin, 'Installment: ₹124.00');
});

test('a corrected repayment shows in the history and in the totals', async ({openPhone}) => {
  const officer = await openPhone('meera');
  await openSheet(officer, 'Lakeside');
  await submitSheet(officer);
  await officer.see(/^Synced$/);

  const admin = await openPhone('priya');
  await openAccounts(admin, 'Amina Zed');
  await tapText(admin, 'Free loan');
  await admin.choose('Repayments');
  await admin.tap(/^Correct ₹100.00/);
  await admin.field('Right loan payment').fill('10');
  await admin.field('Reason').fill('Miscounted');
  await admin.tap('Save');
  await seeFigure(admin, 'Outstanding: ₹990.00');
  await admin.see('Collected at meeting · Reversed');
  await admin.sync();

  await admin.fromDrawer('Collection totals');
  await admin.choose('Today');
  await seeFigure(admin, 'Total: ₹210.00');
  await admin.choose('By officer');
  await admin.see('Meera Joshi');
  await admin.choose('By center');
  await admin.see('Lakeside');
  await admin.checkAccessibility();

  await officer.sync();
  await openSheet(officer, 'Lakeside');
  await officer.see('An amount was corrected later');
});

test('an officer shares a loan card offline, with the cash that she has just taken', async ({
  openPhone,
}) => {
  const officer = await atLakeside(openPhone);
  await officer.page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await submitSheet(officer);
  await officer.backToHome();
  await openAccounts(officer, 'Amina Zed');
  await tapText(officer, 'Free loan');
  await officer.tap('Loan card');
  await officer.tap('Share');
  await officer.see('The loan card is copied');
  expect(await officer.page.evaluate(() => navigator.clipboard.readText())).toMatch(
    /Name: Amina Zed.*Outstanding: ₹900.00.*\(Paid\): ₹100.00.*Payments so far\n[^\n]*₹100.00/s,
  );
});

test('a savings account takes deposits and withdrawals up to its balance', async ({openPhone}) => {
  const admin = await openPhone('priya');
  await openAccounts(admin, 'Amina Zed');
  await admin.tap('Open a savings account');
  await admin.field('To save at each meeting').fill('20');
  await admin.tap('Open account');
  await tapText(admin, 'Balance');
  await admin.tap('Deposit');
  await admin.field('Amount').fill('50');
  await admin.field('Reason').fill('Opening deposit');
  await admin.field('Date').fill('01/06/2020');
  await admin.tap('Save');
  await admin.see('Deposited before the account was opened?');
  await admin.tap('The date is right');
  await admin.tap('Withdraw');
  await admin.field('Amount').fill('60');
  await admin.tap('Save');
  await admin.see('more than the savings hold');
  await admin.field('Amount').fill('15');
  await admin.field('Date').fill('31/05/2020');
  await admin.tap('Save');
  await admin.see('The savings would be below zero');
  await admin.field('Date').fill('01/06/2020');
  await admin.tap('Save');
  await seeFigure(admin, 'Balance: ₹35.00');

  await expect(admin.text('-₹15.00')).toHaveCount(1);
});

test('the administrator adds, edits and deactivates a product, which an officer only reads', async ({
  openPhone,
}) => {
  const admin = await openPhone('priya');
  await tapText(admin, 'Products');
  await admin.tap('New product');
  const typed = {
    Name: 'Dairy loan',
    'Interest, % a year': '18.5',
    'Minimum amount': '2,000',
    'Maximum amount': '200',
    'Fewest installments': '10',
    'Most installments': '40',
  };
  for (const [label, text] of Object.entries(typed)) await admin.field(label).fill(text);
  await admin.tap('Save');
  await admin.see('The maximum cannot be less than the minimum.');
  await admin.field('Maximum amount').fill('20 000');
  await admin.tap('Save');
  await tapText(admin, 'Dairy loan');
  await admin.tap('Edit product');
  await admin.field('Fee, % of the amount').fill('2');
  await admin.field('Round installments up to').fill('₹10');
  await admin.tap('Save');
  await admin.tap('Deactivate');
  await admin.page.getByRole('dialog').getByRole('button', {name: 'Deactivate'}).click();
  await admin.see(/^Inactive$/);
  await admin.sync();

  const officer = await openPhone('meera');
  await tapText(officer, 'Products');
  await tapText(officer, 'Dairy loan');
  for (const text of [
    '18.5% a year, flat',
    '₹2,000.00 to ₹20,000.00',
    '2% of the amount',
    'Inactive',
  ])
    await officer.see(text);
  await seeFigure(officer, 'Installment: ₹210.00');
  await seeFigure(officer, 'Last installment: ₹181.15');
  await officer.field('Term, in installments').fill('40');
  await officer.see('the installments repay this loan before its last one');
  await expect(officer.button('Edit product')).toBeHidden();
});
