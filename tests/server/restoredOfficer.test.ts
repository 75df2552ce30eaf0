import {addDaysTo, DAY_MS} from '@field/core/values/dates';
import {toEdit} from '@field/offline/testing/toEdit';
import {chunkTable, sendPoints, todayIn, withPoint} from '@field/offline/tracking/points';
import {centerOf, onboardingOf} from '@field/server/testing/oneClient';
import {TEST_PASSWORD} from '@field/server/testing/testServer';
import {newDeployment, scratchFolder, servingBranch} from './support/deployment';
import {signedInPhone} from './support/phone';

test('an officer added since the backup gets her work and path back under the same username', async () => {
  const live = await servingBranch({embedded: true});
  const {url} = live.server;
  const backups = scratchFolder();
  await live.printed(`backup ${backups}`);
  const [branch] = await live.rows('branch');
  const addMeera = ({printed}: Pick<typeof live, 'printed'>, username: string) =>
    printed(`user add --branch ${branch.id} --role officer --name Meera ${username}`, {
      input: TEST_PASSWORD,
    });

  const id = await addMeera(live, 'meera');
  const [admin, meera] = [await signedInPhone(url, 'priya'), await signedInPhone(url, 'meera')];
  const {store, session} = meera;
  await admin.syncer.sync();
  await admin.store.save([toEdit(centerOf('center-2', {id} as any))]);
  for (const {syncer} of [admin, meera]) await syncer.sync();
  await store.save(onboardingOf('client-2', 'center-2', 'K1234567').map(toEdit));
  const point = {id: 'point-of-old', lat: 24.8, lng: 85, accuracyM: 9, at: store.now() - DAY_MS};
  const dayDate = addDaysTo(todayIn(store), -1);
  await store.save([chunkTable.put(withPoint(undefined, {...point, dayDate}))]);
  await meera.syncer.sync();
  await sendPoints(store, session.api);
  expect(await live.rows('trackPoint')).toHaveLength(1);
  await live.server.stop('SIGKILL');

  const restored = await newDeployment();
  await restored.printed(`restore ${backups}`);
  await restored.start(`serve --port ${new URL(url).port}`);
  const {owner} = session;
  await meera.syncer.sync();
  expect(meera.syncer.status.trouble).toBe('signIn');

  await admin.session.signIn();
  await admin.syncer.sync();
  await addMeera(restored, 'MEERA');
  await session.signIn();
  expect(session.owner).toBe(owner);
  await meera.syncer.sync();
  for (const phone of [admin, meera]) expect(phone.store.pendingChanges).toEqual([]);
  await sendPoints(store, session.api);
  expect(await restored.rows('client')).toMatchObject([{id: 'client-2', createdBy: id}]);
  expect(await restored.rows('trackPoint')).toMatchObject([{...point, officerId: id}]);
});
