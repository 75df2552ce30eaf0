import {editZoya} from '../support/edits';
import {expect, test} from '../support/fixtures';
import {addZoya, openProfile} from '../support/profile';

test('Acceptance 8: the second phone shows a conflict, and Keep server discards its edit', async ({
  openPhone,
  server,
}) => {
  const {clientId} = await addZoya(server);
  const [first, second] = [await openPhone('ravi'), await openPhone('ravi')];
  await first.goOffline();
  await second.goOffline();
  await editZoya(first, 'Phone', '81234 11111');
  await editZoya(second, 'Phone', '81234 22222');

  await first.goOnline();
  await first.see('0 pending changes');
  await second.goOnline();
  await second.see('1 to decide');
  await second.tap(/pending change/);
  await second.see('Details changed: Zoya Qureshi');
  await second.see('Also changed by Ravi Ranjan');
  await second.see('81234 11111');
  await second.see('81234 22222');
  await second.checkAccessibility();

  await second.tap('Keep server');
  await second.see('Everything is synced');
  await openProfile(second);
  await second.see('81234 11111');
  expect((await server.book()).get('client', clientId)!.phone).toBe('+918123411111');
});
