import {sheetDrafts, submitSheet} from '@field/offline/lending/sheets';
import {revision} from '@field/offline/store/edits';
import {branchForEachTest, CENTER, idsOf, OTHER_CENTER, saved} from './branch';

const branch = branchForEachTest();

describe('a duplicate sheet', () => {
  let second;
  beforeEach(async () => {
    second = await branch.phoneOf(branch.server.officer);
    await branch.officer.submit({gita: null});
    await second.submit({bina: {collected: '60'}});
    await branch.officer.sync();
    await second.sync();
    await branch.admin.sync();
  });

  test.each(['keepMine', 'keepServer'])(
    'is merged as a conflict, and %s posts nothing',
    async kind => {
      const [pending] = second.store.pendingChanges;
      expect(pending.results[0]).toMatchObject({status: 'conflict', code: 'duplicateSheet'});
      await saved(second.store.decide(pending, {kind}));
      await second.sync();
      expect(['asha', 'bina', 'gita'].map(second.owed)).toEqual([900, 900, 900]);
      expect(second.store.book.all('collectionSheet')).toMatchObject([
        {collectedTotal: 300, rowCount: 4},
      ]);
    },
  );

  test.each([
    ['applied', 940, 260],
    ['dismissed', 900, 300],
  ] as const)('has its differing row %s', async (status, owed, collectedTotal) => {
    const {admin, decide} = branch;
    expect((await decide(status)).kind).toBe('differingRow');
    expect(admin.owed('bina')).toBe(owed);
    expect(admin.store.book.all('collectionSheet')).toMatchObject([{collectedTotal}]);
  });
});

describe('cash above what is owed', () => {
  const overpay = async (name: string) => {
    const {admin, officer, post} = branch;
    await admin.save(post(name, {loanAmount: 970}));
    await admin.sync();
    await officer.submit();
    await officer.sync();
  };

  test.each([
    ['applied', 90],
    ['dismissed', 20],
  ] as const)('closes the loan, and once %s leaves savings of %d', async (status, savings) => {
    const {admin, decide} = branch;
    await overpay('asha');
    const item = await decide(status);
    expect(item).toMatchObject({kind: 'overpayment', work: [{payload: {collectedAmount: 70}}]});
    expect([admin.owed('asha'), admin.savings('asha'), admin.owed('bina')]).toEqual([
      0,
      savings,
      900,
    ]);
  });

  test('stays in review while no account can take it', async () => {
    const {admin, decide} = branch;
    await overpay('bina');
    await decide('applied');
    expect(admin.store.pendingChanges[0].results).toMatchObject([{code: 'noAccountForCash'}]);
    expect(admin.store.confirmedBook.all('reviewItem')).toMatchObject([{status: 'open'}]);
  });

  test('keeps its client from being closed', async () => {
    const {admin, officer} = branch;
    await overpay('bina');
    await admin.sync();
    const [{work}] = admin.store.book.all('reviewItem');
    const closing = revision('client', work[0].payload.clientId, {
      status: 'closed',
      closeReason: 'Repaid',
    });
    expect(admin.refusal(closing)).toBe('cashInReview');
    await officer.save(closing);
    await officer.sync();
    expect(officer.store.pendingChanges.at(-1).results).toMatchObject([{code: 'cashInReview'}]);
  });
});

test("a client moved while her 100 is collected offline: it is in review, and the others' is posted", async () => {
  const {admin, officer, decide, phoneOf, server} = branch;
  await admin.save(revision('client', idsOf('bina').clientId, {centerId: OTHER_CENTER}));
  await admin.sync();
  await officer.submit();
  await officer.sync();
  const colleague = await phoneOf(server.colleague);
  expect([officer.owed('asha'), colleague.owed('bina')]).toEqual([900, 1000]);
  expect(officer.store.pendingChanges).toMatchObject([{state: 'review'}]);

  expect((await decide('applied')).kind).toBe('staleRow');
  await colleague.sync();
  expect(colleague.owed('bina')).toBe(900);
});

test('a deposit for an account closed meanwhile goes to review alone', async () => {
  const {admin, officer, decide} = branch;
  await admin.save(revision('savingsAccount', idsOf('asha').savingsAccountId, {status: 'closed'}));
  await admin.sync();
  await officer.submit();
  await officer.sync();
  const item = await decide('dismissed');
  expect(item.work[0].payload).toMatchObject({collectedAmount: 0, savingsAmount: 20});
  expect([admin.owed('asha'), admin.savings('asha'), admin.savings('devi')]).toEqual([900, 0, 20]);
});

test('the sheet of a center that was reassigned is held whole, and posted when applied', async () => {
  const {admin, officer, decide, server} = branch;
  await admin.save(revision('center', CENTER, {officerId: server.colleague.id}));
  await admin.sync();
  await officer.submit();
  await officer.sync();
  expect((await decide('applied')).kind).toBe('leftBehind');
  expect(['asha', 'bina', 'gita'].map(admin.owed)).toEqual([900, 900, 900]);
});

test('an open sheet can still be handed in after its center has left the phone', async () => {
  const {admin, officer, decide, server} = branch;
  const draft = officer.draft();
  await officer.save(sheetDrafts.put(draft));
  await admin.save(revision('center', CENTER, {officerId: server.colleague.id}));
  await admin.sync();
  await officer.sync();
  expect(officer.store.book.all('center')).toEqual([]);

  await saved(submitSheet(officer.store, draft));
  await officer.sync();
  expect((await decide('applied')).kind).toBe('leftBehind');
  expect(admin.owed('asha')).toBe(900);
});
