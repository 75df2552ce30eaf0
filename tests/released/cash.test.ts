import {storedValues} from './support/phone';
import {upgradedServer} from './support/server';

test('sheets of 0.1.0 count clients, and its cash in review is marked on them', async () => {
  const server = await upgradedServer();
  const priya = await server.signIn('priya');
  const {collectionSheet, client} = await priya.pull();
  for (const {id, rowCount, presentCount} of Object.values(collectionSheet)) {
    const {entries} = await priya.get(`/reports/sheets/${id}/entries`);
    const clientsOf = rows => new Set(rows.map(row => row.clientId)).size;
    const absent = clientsOf(entries.filter(row => !row.attended));
    expect([rowCount, presentCount]).toEqual([clientsOf(entries), clientsOf(entries) - absent]);
  }
  const marks = Object.values(client).flatMap(({id, cashInReview = []}) =>
    cashInReview.map(cash => [id, cash.collectedAmount, cash.savingsAmount]),
  );
  // Gita's differing row has less than her posted one.
  expect(marks.sort()).toEqual([
    ['client-indu', 70, 0],
    ['client-lata', 0, 20],
    ['client-nila', 0, 35],
    ['client-rani', 200, 0],
  ]);

  const ravi = await server.signIn('ravi');
  const {records} = await ravi.get(
    `/sync/pull?since=${JSON.parse(storedValues(server).pull).cursor}`,
  );
  const recounted = records.filter(({data}) => data.centerId === 'center-rampur' && data.rowCount);
  expect(recounted.map(({data}) => data.rowCount)).toEqual([4, 4, 4]);
});
