import {overdueClients} from '@field/core/cash/overdue';
import {listCenters} from '@field/core/centers/directory';
import {missedMeetings} from '@field/core/collections/pastMeetings';
import {dueToday} from '@field/core/lending/dues';
import {addDaysTo, dayOf} from '@field/core/values/dates';
import {cashToday} from '@field/offline/cash/cashInHand';
import {openPhone} from '../sync/rig';
import {idsOf, openBranch} from './branch';

let branch;
let server;

beforeEach(async () => {
  branch = await openBranch();
  ({server} = branch);
});
afterEach(() => server.close());

const linesOf = ({store}) => store.book.find('ledgerLine', 'clientId', idsOf('asha').clientId);
const owedOn = ({store}) => store.book.get('loanAccount', idsOf('asha').loanAccountId).outstanding;

/** The storage of a phone that has pulled one disbursement and one collection for Asha. */
async function storageWithHistory() {
  await branch.officer.submit();
  await branch.officer.sync();
  const phone = await openPhone(server, server.officer);
  await phone.sync();
  expect(linesOf(phone)).toHaveLength(2);
  return phone.storage;
}

async function storageWithUnsentSheet() {
  await branch.officer.submit();
  return branch.officer.storage;
}

const keysWith = (storage, prefix: string) =>
  [...storage.values.keys()].filter(key => key.startsWith(prefix));

test('history that a launch has put off is there at its first reading', async () => {
  const phone = await openPhone(server, server.officer, await storageWithHistory());
  expect(linesOf(phone)).toHaveLength(2);
  expect(phone.store.confirmedBook.runDeferredLoad()).toBe(false);
});

test('a launch counts an unsent sheet without reading the history', async () => {
  const phone = await openPhone(server, server.officer, await storageWithUnsentSheet());
  expect(owedOn(phone)).toBe(900);
  expect(phone.store.confirmedBook.runDeferredLoad()).toBe(true);
  expect(linesOf(phone)).toHaveLength(2);
});

test("Home's figures need no history", async () => {
  const {store} = await openPhone(server, server.officer, await storageWithUnsentSheet());
  const [{book}, day] = [store, addDaysTo(dayOf(store.now(), store.owner.branch.timeZone), 21)];
  const load = jest.spyOn(store.confirmedBook, 'runDeferredLoad');
  expect(cashToday(store).inHand).toBeGreaterThan(0);
  expect(overdueClients(book, day)).not.toEqual([]);
  expect(missedMeetings(book, book.all('center'), day)).not.toEqual([]);
  expect(listCenters(book, day).map(({center}) => dueToday(book, center.id, day))).not.toEqual([]);
  expect(load).not.toHaveBeenCalled();
});

test('a launch counts once a queued sheet that the unread history already holds', async () => {
  const storage = await storageWithUnsentSheet();
  const queued = keysWith(storage, 'action:').map(key => [key, storage.values.get(key)]);
  await branch.officer.sync();
  for (const [key, text] of queued) storage.values.set(key, text);
  const phone = await openPhone(server, server.officer, storage);
  expect([phone.store.pendingChanges.length, owedOn(phone)]).toEqual([1, 900]);
  expect(linesOf(phone)).toHaveLength(2);
});

test('history stored among the other records opens whole', async () => {
  const storage = await storageWithHistory();
  for (const key of keysWith(storage, 'history:')) {
    storage.values.set(key.replace('history:', 'records:'), storage.values.get(key));
    storage.values.delete(key);
  }
  expect(linesOf(await openPhone(server, server.officer, storage))).toHaveLength(2);
});

test('damaged history leaves balances right, and is downloaded again', async () => {
  const storage = await storageWithHistory();
  storage.values.set(keysWith(storage, 'history:')[0], '[["ledgerLine",[{"id"');
  const phone = await openPhone(server, server.officer, storage);
  expect([linesOf(phone), owedOn(phone)]).toEqual([[], 900]);
  await phone.sync();
  await phone.sync();
  expect(linesOf(phone)).toHaveLength(2);
  expect(linesOf(await openPhone(server, server.officer, storage))).toHaveLength(2);
});
