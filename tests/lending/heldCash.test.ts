import {cashInReviewOf} from '@field/core/review/cashInReview';
import {sumCash} from '@field/core/collections/rowCash';
import {addDaysTo} from '@field/core/values/dates';
import {revision} from '@field/offline/store/edits';
import {branchForEachTest, CENTER, idsOf, OTHER_CENTER} from './branch';

const branch = branchForEachTest();
const ONLY_BINA = {asha: null, gita: null, devi: null};

describe('cash in review, on the phone of the next officer', () => {
  const inReview = (phone, name: string) =>
    Object.values(sumCash(cashInReviewOf(phone.store.book, idsOf(name).clientId)));

  async function handOver() {
    await branch.admin.save(revision('center', CENTER, {officerId: branch.server.colleague.id}));
    await branch.admin.sync();
  }

  test.each(['applied', 'dismissed'] as const)(
    'is marked until its whole sheet is %s',
    async status => {
      const {officer, phoneOf, server, today, decide} = branch;
      await handOver();
      await officer.submit();
      await officer.sync();
      const next = await phoneOf(server.colleague);
      expect(inReview(next, 'asha')).toEqual([100, 20]);
      expect(next.row('asha')).toMatchObject({collected: '0', savings: '0'});
      expect(next.row('asha', addDaysTo(today(), 7))).toMatchObject({
        collected: '100',
        arrearsAmount: 0,
        savings: '20',
      });
      await decide(status);
      await next.sync();
      expect(inReview(next, 'asha')).toEqual([0, 0]);
    },
  );

  test('counts once when two held sheets tell of it', async () => {
    const {officer, phoneOf, server} = branch;
    const second = await phoneOf(server.officer);
    await handOver();
    for (const phone of [officer, second]) {
      await phone.submit();
      await phone.sync();
    }
    expect(inReview(await phoneOf(server.colleague), 'asha')).toEqual([100, 20]);
  });

  test('is only what a differing row has beyond the posted one', async () => {
    const {officer, phoneOf, server} = branch;
    const second = await phoneOf(server.officer);
    await officer.submit();
    await second.submit({asha: {collected: '240'}, bina: {collected: '60'}});
    await officer.sync();
    await second.sync();
    await handOver();
    const next = await phoneOf(server.colleague);
    expect([...inReview(next, 'asha'), ...inReview(next, 'bina')]).toEqual([140, 0, 0, 0]);
  });

  test('follows a client who moves, and tells nothing of the others', async () => {
    const {admin, officer, phoneOf, server} = branch;
    await admin.save(revision('client', idsOf('bina').clientId, {centerId: OTHER_CENTER}));
    await admin.sync();
    await officer.submit();
    await officer.sync();
    const next = await phoneOf(server.colleague);
    expect(inReview(next, 'bina')).toEqual([100, 0]);
    expect(JSON.stringify(await next.api.get('/sync/pull'))).not.toMatch(/asha|gita|reviewItem/);
  });
});

describe('cash with a doubtful date', () => {
  /** Bina's 100 on a sheet of this date, pushed as a script would, with an `at` of its choosing. */
  async function push(user, meetingDate: string, at?: number) {
    const {api} = await branch.phoneOf(user);
    const {clientId, loanAccountId} = idsOf('bina');
    const row = {
      sheetId: 'the-sheet',
      clientId,
      loanAccountId,
      dueAmount: 100,
      collectedAmount: 100,
      attended: true,
    };
    const changes = [
      {
        id: 'sheet-change',
        entity: 'collectionSheet',
        recordId: 'the-sheet',
        payload: {centerId: CENTER, meetingDate},
      },
      {id: 'entry-change', entity: 'collectionEntry', recordId: 'the-entry', payload: row},
    ].map(change => ({...change, op: 'create', baseVersion: 0, unit: 'unit', at}));
    const {results} = await api.post('/sync/push', {changes});
    return {result: results[1], admin: await branch.phoneOf(branch.server.admin)};
  }

  test('before its loan is held, and once applied is dated at the disbursement', async () => {
    const {result, admin} = await push(branch.server.officer, '2001-03-07');
    expect([result.review, admin.owed('bina')]).toEqual([true, 1000]);
    expect((await branch.decide('applied')).kind).toBe('beforeLoan');
    expect(branch.admin.store.book.find('ledgerLine', 'heldFromId', 'the-entry')).toMatchObject([
      {loanAmount: 100, date: addDaysTo(branch.today(), -7), officerId: branch.server.officer.id},
    ]);
  });

  test.each([
    ['officer', 30, [], 900],
    ['officer', 31, ['lateCash'], 1000],
    ['admin', 31, [], 900],
  ])(
    'from the %s, %d days late by the server’s clock, is held as %j',
    async (role, days, kinds, owed) => {
      const [date, at] = [branch.today(), branch.server.clock.now];
      branch.passDays(days);
      const {admin} = await push(branch.server[role], date, at);
      expect(admin.store.book.all('reviewItem').map(({kind}) => kind)).toEqual(kinds);
      expect(admin.owed('bina')).toBe(owed);
    },
  );

  test('before its loan is posted for the administrator', async () => {
    const {admin} = await push(branch.server.admin, '2001-03-07');
    expect(admin.owed('bina')).toBe(900);
  });
});

test('only two sheets can both be counted', async () => {
  const {admin, officer} = branch;
  await admin.save(revision('client', idsOf('bina').clientId, {centerId: OTHER_CENTER}));
  await admin.sync();
  await officer.submit(ONLY_BINA);
  await officer.sync();
  await admin.sync();
  const [{id}] = admin.store.book.all('reviewItem');
  const both = revision('reviewItem', id, {
    status: 'applied',
    reason: 'Paid twice',
    countBoth: true,
  });
  expect(admin.refusal(both)).toBe('invalid');
});
