import {expect, test} from '../support/fixtures';
import {
  addLakeside,
  atLakeside,
  BORROWERS,
  fillApplication,
  openAccounts,
  seeFigure,
  submitSheet,
} from '../support/lending';

test.beforeEach(({server}) => addLakeside(server));

test('Acceptance 5: an amount above the product’s maximum is refused', async ({
  openPhone,
  server,
}) => {
  const phone = await openPhone('meera');
  await openAccounts(phone, 'Amina Zed');
  await fillApplication(phone, '6000', '12');
  await phone.tap('Submit application');
  await phone.see('The amount must be between 1,000 and 5,000.');

  await phone.tap('Go back');
  await phone.tap('Discard');
  await phone.see('Free loan');
  await expect(phone.text('Starter loan')).toHaveCount(0);
  await phone.sync();
  expect((await server.book()).find('loanAccount', 'clientId', 'client-Amina')).toHaveLength(1);
});

test('Acceptance 6: 1200 over 12 months at 24% shows an installment of 124.00', async ({
  openPhone,
}) => {
  const phone = await openPhone('meera');
  await phone.goOffline();
  await openAccounts(phone, 'Amina Zed');
  await fillApplication(phone, '1200', '12');
  await seeFigure(phone, 'Installment: ₹124.00');
  await phone.checkAccessibility();

  await phone.tap('Submit application');
  await phone.see('Applied on');
  await seeFigure(phone, 'Installment: ₹124.00');
});

test('Acceptance 7: 100, 50 and 0 make 150, and the sheet becomes read-only', async ({
  openPhone,
  server,
}) => {
  const phone = await atLakeside(openPhone);
  for (const [index, amount] of ['100', '50', '0'].entries()) {
    const field = phone.field(`Collected from ${BORROWERS[index]}`);
    await expect(field).toHaveValue('100');
    await field.fill(amount);
  }
  await phone.checkAccessibility();
  await submitSheet(phone);

  await seeFigure(phone, 'Collected: ₹150.00');
  await expect(phone.page.getByRole('textbox')).toHaveCount(0);
  await expect(phone.button('Submit sheet')).toBeHidden();
  await phone.checkAccessibility();

  await phone.goOnline();
  await phone.see(/^Synced$/);
  const book = await server.book();
  const owed = name => book.find('loanAccount', 'clientId', `client-${name}`)[0].outstanding;
  expect(['Amina', 'Bela', 'Chanda'].map(owed)).toEqual([900, 950, 1000]);
});
