import {seenFieldsOf} from '@field/core/review/cashDecision';
import {owedBy} from '@field/core/lending/dues';
import {activeSavingsOf} from '@field/core/lending/savings';
import {tryHeldCash} from '@field/core/review/heldCash';
import {rowsCreatedBy} from '@field/core/collections/rowCash';
import {addDaysTo} from '@field/core/values/dates';
import {correctLine} from '@field/offline/lending/corrections';
import {creation, revision} from '@field/offline/store/edits';
import {contextOn} from '@field/offline/store/replay';
import {branchForEachTest, CENTER, idsOf, PRODUCT, saved} from './branch';

const branch = branchForEachTest();
const [ASHA, BINA] = [idsOf('asha'), idsOf('bina')];

const book = () => branch.admin.store.confirmedBook;
const openItems = () => book().find('reviewItem', 'status', 'open');
const theSheet = () => book().all('collectionSheet')[0];
const savingsOf = ({clientId}) => activeSavingsOf(book(), clientId).map(({balance}) => balance);
const refusals = phone =>
  phone.store.pendingChanges.flatMap(({results = []}) => results.flatMap(({code}) => code ?? []));

async function syncAll(...phones) {
  for (const phone of [branch.officer, ...phones, branch.admin, branch.officer]) await phone.sync();
}

/** A decision with the figures that the administrator's phone shows now. */
function decision(fields, item = openItems()[0]) {
  const seen = seenFieldsOf(branch.admin.store.book, rowsCreatedBy(item.work)[0]);
  return revision('reviewItem', item.id, {
    status: 'applied',
    reason: 'Asked the client',
    ...seen,
    ...fields,
  });
}

async function decide(fields = {}) {
  await branch.admin.save(decision(fields));
  await syncAll();
}

describe('a savings account that two devices open', () => {
  const opening = (id: string) =>
    creation('savingsAccount', id, {clientId: BINA.clientId, meetingAmount: 30});
  const setStatus = (id: string, status) => revision('savingsAccount', id, {status});
  beforeEach(async () => {
    await branch.officer.save(opening('by-officer'));
    await branch.admin.save(opening('by-the-admin'));
  });

  test('is one account, and a deposit on both sheets is saved once', async () => {
    await branch.officer.submit();
    await branch.admin.submit();
    await syncAll();
    expect(savingsOf(BINA)).toEqual([30]);
    expect(openItems()).toEqual([]);
  });

  test('takes the rows and lines that name the one merged away', async () => {
    const {admin, post} = branch;
    await admin.submit();
    await admin.save(post('bina', {savingsAccountId: 'by-the-admin', savingsAmount: 500}));
    await admin.save(
      post('bina', {kind: 'withdrawal', savingsAccountId: 'by-the-admin', savingsAmount: 100}),
    );
    await syncAll();
    expect([savingsOf(BINA), openItems(), refusals(admin)]).toEqual([[430], [], []]);
  });

  test('does not come back through an edit of the one merged away', async () => {
    await branch.admin.save(revision('savingsAccount', 'by-the-admin', {meetingAmount: 50}));
    await syncAll();
    expect(refusals(branch.admin)).toEqual(['savingsAlreadyOpen']);
    expect(activeSavingsOf(branch.admin.store.book, BINA.clientId)).toHaveLength(1);
  });

  test('is one account when the other comes through review', async () => {
    const {admin, officer, server} = branch;
    await admin.save(revision('center', CENTER, {officerId: server.colleague.id}));
    await admin.sync();
    await officer.sync();
    await branch.decide('applied');
    expect([savingsOf(BINA), openItems()]).toEqual([[0], []]);
  });

  test('a closed one is not reopened beside it, by hand or by a reversal', async () => {
    const {admin, post} = branch;
    const money = {savingsAccountId: 'by-the-admin', savingsAmount: 80};
    const withdrawal = post('bina', {...money, kind: 'withdrawal'});
    await admin.save(post('bina', money));
    await admin.save(withdrawal);
    await admin.save(setStatus('by-the-admin', 'closed'));
    await admin.sync();
    await syncAll();
    expect(admin.refusal(setStatus('by-the-admin', 'active'))).toBe('savingsAlreadyOpen');

    const line = book().get('ledgerLine', withdrawal.recordId);
    await saved(correctLine(admin, line, {loanAmount: 0, savingsAmount: 50, reason: 'Took 50'}));
    await syncAll();
    expect(savingsOf(BINA)).toEqual([30]);
  });
});

test('a client who already has two savings accounts keeps both, and saves into each', async () => {
  const {server, admin, phoneOf} = branch;
  await admin.save(
    creation('savingsAccount', 'second-savings', {
      clientId: ASHA.clientId,
      status: 'closed',
      meetingAmount: 5,
    }),
  );
  await admin.sync();
  await server.database.db.updateTable('savingsAccount').set({status: 'active'}).execute();
  const phone = await phoneOf(server.officer);
  await phone.save(revision('savingsAccount', 'second-savings', {meetingAmount: 7}));
  await phone.submit();
  await phone.sync();
  const balances = activeSavingsOf(phone.store.confirmedBook, ASHA.clientId).map(
    each => each.balance,
  );
  expect(balances.sort((a, b) => a - b)).toEqual([7, 20]);
});

describe('a client with two loans on two sheets', () => {
  const [FIRST, SECOND] = [ASHA.loanAccountId, 'second-loan'];
  const {clientId, savingsAccountId} = ASHA;
  const standing = () => [owedBy(book(), clientId), ...savingsOf(ASHA)];

  /** Each row is a loan, its repayment and, where it has the savings account, a deposit. */
  async function enter(phone, ...rows: [string, number, number?][]) {
    const newId = phone.store.newIds();
    const sheetId = newId();
    await phone.save(
      creation('collectionSheet', sheetId, {centerId: CENTER, meetingDate: branch.today()}),
      ...rows.map(([loanAccountId, collectedAmount, savingsAmount]) =>
        creation('collectionEntry', newId(), {
          ...{sheetId, clientId, loanAccountId, collectedAmount, dueAmount: 100, attended: true},
          ...(savingsAmount !== undefined && {savingsAccountId, savingsAmount}),
        }),
      ),
    );
  }

  beforeEach(async () => {
    const {admin, officer, today} = branch;
    await admin.save(
      creation('loanAccount', SECOND, {
        clientId,
        productId: PRODUCT,
        principal: 1000,
        termCount: 10,
      }),
    );
    await admin.save(revision('loanAccount', SECOND, {status: 'approved'}));
    await admin.save(
      revision('loanAccount', SECOND, {status: 'disbursed', disbursedOn: addDaysTo(today(), -7)}),
    );
    await syncAll();
    await enter(officer, [FIRST, 100, 20], [SECOND, 100]);
  });

  // prettier-ignore
  test.each([
    ['paired otherwise', [[SECOND, 100, 20], [FIRST, 100]]],
    ['on one loan', [[SECOND, 200, 20]]],
    ['without the deposit apart', [[FIRST, 120, 0], [SECOND, 100]]],
    ['with an empty row after it', [[FIRST, 220], [SECOND, 0]]],
  ])('the same cash %s is equal', async (_, rows: any) => {
    await enter(branch.admin, ...rows);
    await syncAll();
    expect([standing(), openItems()]).toEqual([[1800, 20], []]);
    expect(theSheet()).toMatchObject({rowCount: 1, presentCount: 1});
    expect([theSheet().amendments, book().get('client', clientId).cashInReview]).toEqual([undefined, undefined]);
  });

  test('more cash after an equal first row is held whole', async () => {
    await enter(branch.admin, [FIRST, 200, 20], [SECOND, 50]);
    await syncAll();
    expect(openItems()).toMatchObject([{kind: 'differingRow', heldAmount: 270}]);
  });

  test.each([
    ['kept', {status: 'dismissed'}, 200, 20],
    ['replaced', {}, 210, 30],
    ['countedBoth', {countBoth: true}, 410, 50],
  ])(
    'other cash is one item, and once %s no repayment is lost',
    async (kind, fields, repaid, deposited) => {
      const {admin, officer, server} = branch;
      await enter(admin, [SECOND, 100, 30], [FIRST, 110]);
      await syncAll();
      expect(openItems()).toHaveLength(1);
      await decide(fields);
      expect([standing(), openItems()]).toEqual([[2000 - repaid, deposited], []]);
      expect(officer.store.book.all('collectionSheet')).toMatchObject([
        {
          ...{
            dueTotal: 200,
            collectedTotal: repaid,
            savingsTotal: deposited,
            rowCount: 1,
            presentCount: 1,
          },
          amendments: [
            {
              ...{kind, clientId, by: server.admin.id, reason: 'Asked the client'},
              before: {collectedAmount: 200, savingsAmount: 20},
              given: {collectedAmount: 210, savingsAmount: 30},
            },
          ],
        },
      ]);
    },
  );

  test('an item stored by 0.1.0, which holds one row, leaves the other loan repaid', async () => {
    await enter(branch.admin, [SECOND, 60, 30]);
    await syncAll();
    await branch.server.database.db
      .updateTable('collectionSheet')
      .set({amendments: null})
      .execute();
    await branch.decide('applied');
    expect(standing()).toEqual([1840, 30]);
    expect(theSheet()).toMatchObject({
      dueTotal: 200,
      collectedTotal: 160,
      savingsTotal: 30,
      rowCount: 1,
    });
  });

  test('a third sheet with the cash that is in review adds no item', async () => {
    const third = await branch.phoneOf(branch.server.officer);
    await enter(third, [FIRST, 60]);
    await enter(branch.admin, [SECOND, 60]);
    await syncAll(third);
    expect(openItems()).toHaveLength(1);
  });
});

describe('a differing row of 240 whose posted 100 is corrected to 70', () => {
  let early;
  beforeEach(async () => {
    const {admin, officer, phoneOf, server} = branch;
    const second = await phoneOf(server.officer);
    await officer.submit();
    await second.submit({bina: {collected: '240'}});
    await syncAll(second);
    early = decision({}).fields;
    const line = book()
      .find('ledgerLine', 'clientId', BINA.clientId)
      .find(({kind}) => kind === 'collection');
    await saved(correctLine(admin, line, {loanAmount: 70, savingsAmount: 0, reason: 'Miscounted'}));
    await syncAll();
  });

  test('shows the correction on the sheet, with who made it and why', () => {
    expect(branch.officer.store.book.all('collectionSheet')[0].amendments).toMatchObject([
      {kind: 'disputed', given: {collectedAmount: 240}, by: branch.server.officer.id},
      {
        kind: 'corrected',
        before: {collectedAmount: 100},
        given: {collectedAmount: 70},
        by: branch.server.admin.id,
        reason: 'Miscounted',
      },
    ]);
  });

  test.each([
    [undefined, 240],
    [true, 310],
  ])('with countBoth %s leaves what the card foretold', async (countBoth, posted) => {
    const {store, owed} = branch.admin;
    const [item] = openItems();
    expect(decision({}).fields).toMatchObject({seenPosted: 70, seenOwed: 930});
    const context = contextOn(store.book, store.owner, store.now());
    const foretold = tryHeldCash({...item, countBoth}, rowsCreatedBy(item.work)[0], context);
    expect(foretold).toEqual({posted, owed: 1000 - posted, saved: 0});
    await decide({countBoth});
    expect(owed('bina')).toBe(foretold.owed);
  });

  test.each([{}, {countBoth: true}, {status: 'dismissed'}])(
    'refuses %j on the earlier figures',
    async fields => {
      await decide({...early, ...fields});
      expect(refusals(branch.admin)).toEqual(['staleFigures']);
      expect([owedBy(book(), BINA.clientId), openItems().length]).toEqual([930, 1]);
    },
  );

  test.each([
    ['applied', ['correctedSince']],
    ['dismissed', []],
  ] as const)('keeps the correction when %s with no figures', async (status, codes) => {
    await branch.decide(status);
    expect([owedBy(book(), BINA.clientId), refusals(branch.admin)]).toEqual([930, codes]);
  });
});
