import {linesOfEntry} from '@field/core/lending/ledger';
import {addDaysTo} from '@field/core/values/dates';
import {creation, revision} from '@field/offline/store/edits';
import {branchForEachTest, CENTER, idsOf, PRODUCT} from './branch';
import {pushEdits} from './pushEdits';

const branch = branchForEachTest();
const {clientId, loanAccountId} = idsOf('bina');

const rowOf = (sheetId: string, recordId: string, collectedAmount: number, name = 'bina') =>
  creation('collectionEntry', recordId, {
    ...idsOf(name),
    savingsAccountId: undefined,
    sheetId,
    dueAmount: 100,
    collectedAmount,
    attended: true,
  });

const sheetOf = (id: string, daysAgo = 0) =>
  creation('collectionSheet', id, {
    centerId: CENTER,
    meetingDate: addDaysTo(branch.today(), -daysAgo),
  });

async function push(who: 'officer' | 'admin', ...edits) {
  const answers = await pushEdits(branch.server, branch.server[who], edits);
  await branch.admin.sync();
  return answers;
}

async function holdSheet(row) {
  await branch.admin.save(revision('center', CENTER, {officerId: branch.server.colleague.id}));
  await branch.admin.sync();
  await push('officer', {...sheetOf('sheet-01'), id: 'held-sheet'}, row);
}

const release = () =>
  push('admin', {
    ...revision('reviewItem', 'held-sheet', {status: 'applied', reason: 'Checked'}),
    baseVersion: 1,
  });

test.each([loanAccountId, 'loan-of-asha', 'payment-01'])(
  'a row with the id of the line %s is posted',
  async id => {
    const {admin, post} = branch;
    await push('admin', {...post('gita', {loanAmount: 5}), recordId: 'payment-01'});
    const taken = admin.store.book.get('ledgerLine', id);
    expect(await push('officer', sheetOf('sheet-01'), rowOf('sheet-01', id, 100))).toEqual([
      'ok',
      'ok',
    ]);
    expect(admin.owed('bina')).toBe(900);
    expect(admin.store.book.get('ledgerLine', id)).toEqual(taken);
    expect(linesOfEntry(admin.store.book, id)).toMatchObject([
      {kind: 'collection', loanAmount: 100},
    ]);
  },
);

test("a loan with a row's id is disbursed, and undoing it reverses its own line", async () => {
  const {admin, today} = branch;
  const id = 'shared-id';
  await push('officer', sheetOf('sheet-01'), rowOf('sheet-01', id, 100));
  await admin.save(
    creation('loanAccount', id, {clientId, productId: PRODUCT, principal: 500, termCount: 5}),
  );
  await admin.save(revision('loanAccount', id, {status: 'approved'}));
  await admin.save(revision('loanAccount', id, {status: 'disbursed', disbursedOn: today()}));
  await admin.sync();
  expect(admin.store.confirmedBook.get('loanAccount', id).outstanding).toBe(500);

  await admin.save(revision('loanAccount', id, {status: 'approved', undoReason: 'Wrong loan'}));
  await admin.sync();
  const book = admin.store.confirmedBook;
  const [{reversesId}] = book.find('ledgerLine', 'kind', 'reversal');
  expect(book.get('ledgerLine', reversesId)).toMatchObject({
    kind: 'disbursement',
    loanAccountId: id,
  });
});

test('two rows under one change id are refused, and not half posted', async () => {
  const rows = ['bina', 'gita'].map(name => ({
    ...rowOf('sheet-01', `row-of-${name}`, 100, name),
    id: 'change-01',
  }));
  expect(await push('officer', sheetOf('sheet-01'), ...rows)).toEqual([
    'waiting',
    'idTaken',
    'idTaken',
  ]);
  expect([branch.admin.owed('bina'), branch.admin.owed('gita')]).toEqual([1000, 1000]);
});

test('a held row whose id has since been taken is refused, and not passed over', async () => {
  await holdSheet(rowOf('sheet-01', 'entry-01', 100));
  await push('admin', sheetOf('sheet-02', 1), rowOf('sheet-02', 'entry-01', 5, 'gita'));
  expect(await release()).toEqual(['idTaken']);
});

test("a held row is posted, and its excess held, although a review item has taken its change's id", async () => {
  const {admin} = branch;
  await holdSheet({...rowOf('sheet-01', 'entry-01', 1030), id: 'change-01'});
  await push('admin', sheetOf('sheet-02', 1), {
    ...rowOf('sheet-02', 'entry-02', 1005, 'gita'),
    id: 'change-01',
  });
  expect(await release()).toEqual(['ok']);
  expect(admin.owed('bina')).toBe(0);
  const held = admin.store.book.find('reviewItem', 'status', 'open').map(item => item.heldAmount);
  expect(new Set(held)).toEqual(new Set([5, 30]));
});
