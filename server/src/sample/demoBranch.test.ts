import {overdueClients} from '@field/core/cash/overdue';
import {likelyDuplicatesOf} from '@field/core/clients/lookAlikes';
import {comingMeetings, missedMeetings, recentMeetings} from '@field/core/collections/pastMeetings';
import {emptyBook, ENTITY_NAMES} from '@field/core/entities';
import {AGES} from '@field/core/reports/loanStandings';
import {atRiskOfAge, portfolioOf} from '@field/core/reports/portfolio';
import {createRandom} from '@field/core/testing/random';
import {dayOf} from '@field/core/values/dates';
import {isMaskedAadhaar} from '@field/core/values/identifiers';
import {addAccount} from '../auth/accounts';
import {listPhones} from '../auth/phones';
import {selectAll} from '../register/branchRecords';
import {selectCashReport} from '../reports/cash';
import {openTestDatabase, type TestDatabase} from '../testing/testDatabase';
import {SampleAuthor} from './author';
import {addDemoBranch} from './demoBranch';
import {addDemoPhones} from './demoPhones';

let opened: TestDatabase;
beforeEach(async () => (opened = await openTestDatabase()));
afterEach(() => opened.drop());

// Every weekday, with both ends of a day in India, of a month and of a year, and a leap day.
test.each([
  '2027-01-04T18:31Z',
  '2027-02-14T06:00Z',
  '2027-03-01T18:29Z',
  '2027-04-15T06:00Z',
  '2027-08-28T06:00Z',
  '2027-12-31T06:00Z',
  '2028-03-15T06:00Z',
])('the demo shows every feature at %s', async instant => {
  const {database} = opened;
  const now = Date.parse(instant);
  const {branch, officers} = await addDemoBranch(database, {clients: 3, now});
  const today = dayOf(now, branch.timeZone);
  const book = emptyBook();
  for (const entity of ENTITY_NAMES) {
    for (const record of await selectAll(database.db, branch.id, entity)) book.put(entity, record);
  }
  const [ravi, meera, priya] = officers;
  const centers = book.all('center');
  const center = (name: string) => centers.find(each => each.name === name)!;

  const unnumbered = book.all('client').filter(client => !client.memberNumber);
  expect(unnumbered).toMatchObject([{displayName: 'Somari Devi', relativeName: 'Budhan Manjhi'}]);
  expect(book.all('address').some(address => address.postalCode)).toBe(true);
  expect(book.all('identifier').some(isMaskedAadhaar)).toBe(true);

  const statuses = (entries: {status: string}[]) => entries.map(({status}) => status);
  expect(statuses(recentMeetings(book, center('Kurkihar'), today, 9))).toEqual([
    'held',
    'calledOff',
    'held',
    'holiday',
  ]);
  expect(statuses(comingMeetings(book, center('Kurkihar'), today, 1))).toEqual(['moved']);
  expect(comingMeetings(book, center('Rampur East'), today, 1)).toMatchObject([{date: today}]);
  expect(missedMeetings(book, centers, today)).toMatchObject([{center: {name: 'Cherki'}}]);
  expect(center('Bakraur').meetingWeekOfMonth).toBeDefined();
  const [monthly] = book.find('collectionSheet', 'centerId', center('Bakraur').id);
  expect(monthly.collectedTotal).toBeGreaterThan(0);

  const lines = book.all('ledgerLine');
  expect([...new Set(lines.map(line => line.kind))].sort()).toEqual([
    'collection',
    'disbursement',
    'opening',
    'payment',
    'waiver',
    'withdrawal',
    'writeOff',
  ]);
  expect(lines.some(line => line.recoveredAmount)).toBe(true);
  expect(lines.some(line => line.method === 'mobileMoney' && line.date === today)).toBe(true);
  expect(book.find('loanAccount', 'status', 'approved')).toMatchObject([{installment: 850}]);

  const portfolio = portfolioOf(book, centers, today);
  expect(AGES.filter(age => atRiskOfAge(portfolio, age) === 0)).toEqual([]);
  expect(portfolio).toMatchObject({meetingsToday: 2, sheetsToday: 1});
  expect(overdueClients(book, today)[0].client.displayName).toBe('Dulari Bind');

  const cash = (await selectCashReport(database.db, branch.id)).officers;
  const cashOf = ({id}: {id: string}) => cash.find(each => each.officerId === id)!.cashInHand;
  const [sheet] = book.find('collectionSheet', 'meetingDate', today);
  expect(cashOf(ravi)).toBe(850);
  expect(cashOf(meera)).toBe(sheet.collectedTotal + sheet.savingsTotal);

  const items = book.all('reviewItem').map(({kind, status}) => `${status} ${kind}`);
  expect(items.sort()).toEqual(['dismissed overpayment', 'open differingRow', 'open overpayment']);
  expect(book.all('transferRequest')).toMatchObject([{status: 'open'}]);

  for (const {id, username} of officers) {
    await addAccount(database.db, {id, branchId: branch.id}, {username, passwordHash: 'none'});
  }
  await addDemoPhones(database.db, officers, now);
  const synced = {status: 'signedIn', lastSyncAt: now};
  expect(await listPhones(database.db, branch.id, now)).toMatchObject([synced, synced]);

  const [duplicate] = unnumbered;
  const [original] = likelyDuplicatesOf(book, duplicate);
  expect(original.displayName).toBe('सोमरी देवी');
  const caller = {...priya, branchId: branch.id, active: true};
  const admin = new SampleAuthor(database, caller, createRandom(5));
  admin.startUnit().update('client', duplicate.id, duplicate.version, {mergedIntoId: original.id});
  await expect(admin.push(now)).resolves.toBeUndefined();
});
