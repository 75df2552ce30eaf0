import {outcomesOf, unitOf} from '../server/support/calls';
import {AT_BACKUP, booksOf, IN_DATA_FOLDER, WITH_UNSENT_WORK} from './support/books';
import {storedValues} from './support/phone';
import {restoredServer, upgradedServer} from './support/server';

describe.each([
  ['the data of 0.1.0', upgradedServer, IN_DATA_FOLDER],
  ['a backup of 0.1.0', restoredServer, AT_BACKUP],
])('%s', (_name, open, books) => {
  test('holds the same books', async () => {
    expect(await booksOf(await open())).toEqual(books);
  });

  test("holds an officer's centers, with their details and history", async () => {
    const ravi = await (await open()).signIn('ravi');
    const records = await ravi.pull();
    const centers = Object.values(records.center).map(({name}) => name);
    expect(centers.sort()).toEqual(['Dobhi', 'Konch', 'Rampur', 'Tekari']);
    expect(records).toMatchObject({
      center: {
        'center-rampur': {
          meetingWeekday: 4,
          meetingTime: '09:30',
          notes: 'By the well',
          lat: 24.79,
        },
      },
      group: {'group-lotus': {name: 'Lotus', centerId: 'center-rampur'}},
      client: {
        'client-asha': {
          version: 3,
          status: 'active',
          groupId: 'group-lotus',
          photoDocId: 'photo-of-asha',
        },
        'client-gita': {dateOfBirth: '1990-01-01', phone: '+919876500002'},
      },
      identifier: {'card-of-asha': {type: 'voterId', value: 'ASHA4821'}},
      address: {'home-of-asha': {village: 'रामपुर', district: 'Gaya', isPrimary: true}},
      familyMember: {'son-of-asha': {name: 'Raju', relation: 'child', dateOfBirth: '2015-06-01'}},
      loanAccount: {
        'loan-of-bina': {status: 'disbursed', disbursedOn: '2026-12-17', installment: 100},
        'loan-of-bina-2': {status: 'disbursed', principal: 500, installment: 50},
        'loan-of-devi': {status: 'applied', principal: 100, annualRatePct: 24},
      },
      savingsAccount: {
        'savings-asha': {status: 'active', meetingAmount: 20},
        'savings-asha-2': {status: 'active', meetingAmount: 10},
      },
    });
    const {entries} = await ravi.get('/history/client/client-gita');
    expect(entries).toHaveLength(5);
    expect(entries[0]).toMatchObject({record: {phone: '+919876500002'}, former: {phone: null}});
  });

  test('holds a corrected line, its reversal and its correction', async () => {
    const priya = await (await open()).signIn('priya');
    const {lines} = await priya.get('/reports/clients/client-veda/ledger');
    const byKind = Object.fromEntries(lines.map(line => [line.kind, line]));
    expect(lines).toHaveLength(4);
    expect(byKind).toMatchObject({
      disbursement: {date: '2026-12-17', loanAmount: -1000, feeAmount: 10},
      collection: {date: '2026-12-24', loanAmount: 100, savingsAmount: 20},
      reversal: {reversesId: byKind.collection.id, loanAmount: -100, savingsAmount: -20},
      payment: {correctsId: byKind.collection.id, loanAmount: 70.5, reason: 'Miscounted'},
    });
  });

  test.each([
    ['dismissed', {}, {}],
    // Gita's posted row has 140, and the differing one 80.
    ['applied', {gita: books.owed.gita + 60, rani: 800}, {indu: 90, lata: 20, nila: 55}],
  ])('lets its open review items be %s', async (status, owed, saved) => {
    const server = await open();
    const priya = await server.signIn('priya');
    const items = Object.values((await priya.pull()).reviewItem);
    for (const {id, kind, version} of items.filter(item => item.status === 'open')) {
      const decision = {entity: 'reviewItem', recordId: id, op: 'update', baseVersion: version};
      const changes = unitOf(kind, {...decision, payload: {status, reason: 'Checked'}});
      expect([kind, ...outcomesOf({body: await priya.push({changes})})]).toEqual([kind, 'ok']);
    }
    expect(await booksOf(server)).toMatchObject({
      owed: {...books.owed, ...owed},
      saved: {...books.saved, ...saved},
    });
  });
});

test('a phone that still runs 0.1.0 has its queue applied once by an upgraded server', async () => {
  const server = await upgradedServer();
  const values = storedValues(server);
  const changes = [15, 16, 17, 18, 19].flatMap(seq => JSON.parse(values[`action:${seq}`]).changes);
  const {epoch, cursor} = JSON.parse(values.pull);
  const ravi = await server.signIn('ravi');

  const reply = await ravi.push({changes, epoch});
  expect(reply).toMatchObject({epoch, results: changes.map(({id}) => ({id, status: 'ok'}))});
  expect((await ravi.push({changes, epoch})).results).toEqual(reply.results);

  const {photos, trackPoints} = IN_DATA_FOLDER;
  expect(await booksOf(server)).toEqual({...WITH_UNSENT_WORK, photos, trackPoints});
  const {records} = await ravi.get(`/sync/pull?since=${cursor}`);
  const loan = records.find(({entity, id}) => entity === 'loanAccount' && id === 'loan-of-veda');
  expect(loan.data.outstanding).toBe(779.5);
});
