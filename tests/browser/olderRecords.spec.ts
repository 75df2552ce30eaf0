import {test} from './support/fixtures';
import {openAccounts, tapText} from './support/lending';

test.use({sample: {clients: 10, weeks: 10}});

test('the administrator corrects an old collection online, and finds that on its sheet', async ({
  openPhone,
  server,
}) => {
  const book = await server.book();
  const center = book.all('center').find(({name}) => name === 'Rampur East');
  const [oldest] = book
    .find('collectionSheet', 'centerId', center.id)
    .sort((a, b) => a.submittedAt - b.submittedAt);
  const {lines} = await server.call('priya', `/reports/sheets/${oldest.id}/entries`);
  const {clientId, loanAccountId} = lines.find(line => line.loanAmount > 0);
  const {productId} = book.get('loanAccount', loanAccountId);

  const admin = await openPhone('priya');
  await admin.goOffline();
  await openAccounts(admin, book.get('client', clientId).displayName);
  await tapText(admin, book.get('loanProduct', productId).name);
  await admin.choose('Repayments');
  await admin.see('Older records could not be loaded');
  await admin.goOnline();
  await admin.see('Disbursed, with interest');
  await admin.tap(/^Correct /);
  await admin.field('Right loan payment').fill('10');
  await admin.field('Reason').fill('Typo');
  await admin.tap('Save');
  await admin.see('Reversal · Typo');

  await admin.backToHome();
  await tapText(admin, 'Centers');
  await tapText(admin, center.name);
  await admin.tap('Calendar');
  await admin.tap('Show older');
  await admin
    .text(/^Held$/)
    .nth(9)
    .waitFor();
  await admin.tap(/Held/);
  await admin.see(/Priya .*: Typo/);
  await admin.see('Receipt');
});
