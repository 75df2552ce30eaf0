import {startRelay} from './relay';
import {openPhone, startBranch} from './rig';

test('Sync now cuts short a request that hangs, and sends the work', async () => {
  const {server, centerId} = await startBranch();
  const relay = await startRelay(server.url);
  const phone = await openPhone({...server, url: relay.url}, server.officer);
  await phone.sync();
  // With no timeout, only Sync now can end the request.
  const {get} = phone.api;
  phone.api.get = (path, query) => get(path, query, {timeoutMs: 0});
  await Promise.race([relay.holdNext(), phone.sync()]);
  await phone.onboard(centerId);
  await phone.syncer.syncNow();
  relay.close();
  await server.close();
  expect(phone.syncer.status.trouble).toBeUndefined();
  expect(phone.store.confirmedBook.all('client')).toHaveLength(1);
});
