import {DAY_MS} from '@field/core/values/dates';
import {startTestServer, type TestServer} from '@field/server/testing/testServer';
import {openFieldPhone} from '../testing/fieldPhone';
import {chunkTable, KEEP_SENT_DAYS, pointsOn, POINTS_PER_CHUNK, sendPoints} from './points';
import {Tracker, workingDayIn} from './tracker';

const DATE = '2027-03-10';
const atClock = (time: string) => Date.parse(`${DATE}T${time}+05:30`);

let server: TestServer;
let phone: Awaited<ReturnType<typeof openFieldPhone>>;
let tracker: Tracker;
let close: () => void;
let gps: {isFollowed: boolean; report?: (fix: any) => void};

async function launch(storage?: typeof phone.storage) {
  phone = await openFieldPhone(server, server.officer, storage);
  tracker = new Tracker({
    ...phone,
    syncer: {status: phone.syncer.status, sync: async () => {}, subscribe: () => () => {}},
    follow(report) {
      gps = {isFollowed: true, report};
      return () => void (gps.isFollowed = false);
    },
  });
  close = tracker.open();
}

beforeEach(async () => {
  gps = {isFollowed: false};
  server = await startTestServer();
  await launch();
  await tracker.startDay();
});
afterEach(() => (close(), server.close()));

async function fix(seconds: number, metersNorth: number, accuracyM = 10) {
  server.clock.now += seconds * 1000;
  gps.report?.({lat: metersNorth / 111_195, lng: 85, accuracyM});
  await phone.store.save([]);
}

const chunks = () => phone.store.localTables.all(chunkTable);
const stored = () => pointsOn(chunks(), DATE).map(({lat}) => Math.round(lat * 111_195));
const served = async () => (await server.call(server.officer, 'GET', `/tracks?date=${DATE}`)).body;

test('keeps a point every 60 s or 50 m, and none worse than 100 m', async () => {
  await fix(0, 0);
  await fix(10, 49);
  await fix(10, 51);
  await fix(59, 52);
  await fix(1, 53);
  await fix(60, 500, 101);
  await fix(1, 600, 100);
  await fix(60, NaN);
  expect(stored()).toEqual([0, 51, 53, 600]);
});

test('a position that arrives after Stop Day is not stored', async () => {
  server.clock.now = atClock('17:00');
  await fix(0, 0);
  await tracker.stopDay();
  await fix(60, 100);
  expect([stored(), gps.isFollowed]).toEqual([[0], false]);
});

test('the way between Stop Day and Start Day is not counted, and a kill is no stop', async () => {
  await fix(0, 0);
  close();
  await launch(phone.storage);
  await fix(900, 1000);
  await tracker.stopDay();
  await tracker.startDay();
  await fix(240, 11_000);
  await sendPoints(phone.store, phone.api);
  expect(await served()).toMatchObject({distanceKm: 1, points: {length: 3}});
});

test("stops at the branch's midnight although no timer has fired", async () => {
  server.clock.now = atClock('23:59:59');
  await fix(0, 0);
  await fix(1, 100);
  expect([chunks().length, stored(), gps.isFollowed]).toEqual([1, [0], false]);
  expect(workingDayIn(phone.store)).toBeUndefined();
});

test('goes on after a kill on the same day, and not on the next', async () => {
  await fix(0, 0);
  close();
  await launch(phone.storage);
  await fix(60, 100);
  expect(stored()).toEqual([0, 100]);
  close();
  server.clock.now += DAY_MS;
  await launch(phone.storage);
  expect(gps.isFollowed).toBe(false);
});

test('a long day is written in small chunks, sent once, and leaves the phone three days later', async () => {
  for (let step = 0; step < 1100; step++) await fix(10, step * 55);
  expect(Math.max(...chunks().map(({points}) => points.length))).toBe(POINTS_PER_CHUNK);
  server.switches.repliesToLose = 1;
  await expect(sendPoints(phone.store, phone.api)).rejects.toThrow();
  await sendPoints(phone.store, phone.api);
  await fix(10, 1100 * 55);
  server.clock.now += DAY_MS;
  await sendPoints(phone.store, phone.api);
  server.clock.now += KEEP_SENT_DAYS * DAY_MS + 1;
  await sendPoints(phone.store, phone.api);
  const {points, distanceKm} = await served();
  expect([points.length, distanceKm]).toEqual([1101, 60.5]);
  expect([...phone.storage.values.keys()].filter(key => key.includes('track'))).toEqual([]);
});

test('the day ends when its officer is deactivated, and its path is handed in', async () => {
  await fix(0, 0);
  close();
  const stopFollowing = jest.fn();
  close = new Tracker({...phone, follow: () => stopFollowing}).open();
  await server.call(server.admin, 'POST', `/officers/${server.officer.id}/deactivate`);
  await phone.syncer.sync();
  await phone.store.save([]);
  expect(stopFollowing).toHaveBeenCalledTimes(1);
  expect(workingDayIn(phone.store)).toBeUndefined();
  while (chunks()[0]?.sent === 0) await phone.syncer.sync();
  expect(await server.database.db.selectFrom('trackPoint').select('id').execute()).toHaveLength(1);
  await phone.syncer.sync();
});
