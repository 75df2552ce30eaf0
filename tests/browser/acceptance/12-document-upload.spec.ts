import {openClientTab} from '../support/clientTabs';
import {expect, test} from '../support/fixtures';

test('Acceptance 12: a document photo taken offline is local, then uploaded', async ({
  openPhone,
  server,
}) => {
  const phone = await openPhone('ravi', {permissions: ['camera']});
  await phone.goOffline();
  await openClientTab(phone, server, 'Documents');
  await phone.tap('Add document');
  await phone.tap('Camera');
  await phone.tap('Take photo');
  await expect(phone.button(/^ID scan/)).toContainText('Local');
  await phone.checkAccessibility();

  await phone.restart();
  const client = await openClientTab(phone, server, 'Documents');
  await expect(phone.button(/^ID scan/)).toContainText('Local');
  await phone.goOnline();
  await expect(phone.button(/^ID scan/)).toContainText('Uploaded');
  const [stored] = (await server.book()).find('document', 'clientId', client.id);
  expect(await server.files.get(stored.fileKey)).toHaveLength(stored.sizeBytes);
});
