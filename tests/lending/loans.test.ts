import {mustTellClient, quoteOf} from '@field/core/lending/quote';
import {statementOf} from '@field/core/lending/statement';
import {correctLine} from '@field/offline/lending/corrections';
import {failureOf} from '@field/offline/store/pendingChange';
import {creation, revision} from '@field/offline/store/edits';
import {branchForEachTest, idsOf, PRODUCT, saved} from './branch';
import {pushEdits} from './pushEdits';

const branch = branchForEachTest();
const {clientId, loanAccountId} = idsOf('bina');

describe('a quote', () => {
  const LOAN = 'loan-0002';
  const QUOTED = {annualRatePct: 24, frequency: 'monthly', feePct: 1} as const;
  const application = {
    clientId,
    productId: PRODUCT,
    principal: 1200,
    termCount: 12,
    ...quoteOf(QUOTED),
  };
  const approval = (approvedTerms?) =>
    revision('loanAccount', LOAN, {status: 'approved', approvedTerms});

  async function officerSees() {
    for (const phone of [branch.admin, branch.officer, branch.admin]) await phone.sync();
    return branch.officer.store.confirmedBook.get('loanAccount', LOAN);
  }

  async function applyBefore(changed) {
    await branch.admin.save(revision('loanProduct', PRODUCT, QUOTED));
    await officerSees();
    await branch.officer.save(creation('loanAccount', LOAN, application));
    await branch.admin.save(revision('loanProduct', PRODUCT, changed));
    return officerSees();
  }

  test.each([{annualRatePct: 36}, {feePct: 2}, {frequency: 'weekly'}])(
    'outdated by %j stops a plain approval, and the officer is told',
    async changed => {
      const {admin, server} = branch;
      expect(mustTellClient(await applyBefore(changed))).toBe(true);
      expect(admin.store.problemsWith([approval()])).toMatchObject([
        {code: 'quoteDiffers', params: {quoted: 124}},
      ]);
      expect(await pushEdits(server, server.admin, [approval()], {baseVersion: 1})).toEqual([
        'quoteDiffers',
      ]);
    },
  );

  test.each([
    ['quoted', 124, 1488, false],
    ['changed', 136, 1632, true],
  ])('approved as %s gives installments of %d', async (terms, installment, outstanding, isTold) => {
    const {admin, today, post} = branch;
    await applyBefore({annualRatePct: 36});
    await admin.save(approval(terms));
    await admin.save(revision('loanAccount', LOAN, {status: 'disbursed', disbursedOn: today()}));
    const loan = await officerSees();
    expect([loan, mustTellClient(loan)]).toMatchObject([{installment, outstanding}, isTold]);
    await admin.save(post('bina', {loanAmount: 10, loanAccountId: LOAN}));
    expect(mustTellClient(await officerSees())).toBe(false);
  });
});

describe('undoing a disbursement', () => {
  const update = fields => revision('loanAccount', loanAccountId, fields);
  const undoing = update({status: 'approved', undoReason: 'Wrong day'});

  test('leaves nothing owed, and the loan can be disbursed again or rejected', async () => {
    const {admin, officer, server, today} = branch;
    await admin.sync();
    await admin.save(undoing);
    expect([admin.owed('bina'), admin.row('bina')?.loanAccountId]).toEqual([0, undefined]);
    await admin.save(update({status: 'disbursed', disbursedOn: today()}));
    await admin.save(undoing);
    await admin.save(update({status: 'rejected', rejectReason: 'Withdrawn'}));
    await admin.sync();
    await officer.sync();

    const {book} = officer.store;
    const account = book.get('loanAccount', loanAccountId);
    expect([account.status, account.disbursedOn]).toEqual(['rejected', undefined]);
    const pair = [
      {balance: 0, line: {reason: 'Wrong day', feeAmount: -10}},
      {balance: 1000, isReversed: true, line: {feeAmount: 10}},
    ];
    expect(statementOf(book.all('ledgerLine'), {side: 'loan', account})).toMatchObject([
      ...pair,
      ...pair,
    ]);
    const {body} = await server.call(
      server.admin,
      'GET',
      `/reports/collections?from=2027-03-01&to=${today()}`,
    );
    expect(body).toEqual({totals: [], late: []});
  });

  test('needs an administrator, a reason, and no repayment that stands', async () => {
    const {admin, officer, post} = branch;
    expect(officer.refusal(undoing)).toBe('forbidden');
    expect(admin.refusal(update({status: 'approved'}))).toBe('required');
    expect(admin.refusal(update({undoReason: 'Wrong day'}))).toBe('statusOrder');
    await admin.save(post('bina', {loanAmount: 0.01}));
    expect(admin.refusal(undoing)).toBe('alreadyRepaid');
    const [payment] = admin.store.book.find('ledgerLine', 'kind', 'payment');
    await saved(
      correctLine(admin, payment, {loanAmount: 0, savingsAmount: 0, reason: 'Never paid'}),
    );
    expect(admin.refusal(undoing)).toBeUndefined();
  });

  test('is refused when a repayment reached the server first', async () => {
    const {admin, officer} = branch;
    await admin.save(undoing);
    await officer.submit();
    await officer.sync();
    await admin.sync();
    expect(failureOf(admin.store.pendingChanges[0]).result.code).toBe('alreadyRepaid');
    expect(admin.store.confirmedBook.get('loanAccount', loanAccountId)).toMatchObject({
      status: 'disbursed',
      outstanding: 900,
    });
  });

  test('works after its line has left the phone', async () => {
    const {admin, passDays} = branch;
    passDays(61);
    await admin.sync();
    await admin.save(undoing);
    await admin.sync();
    expect([admin.store.pendingChanges, admin.owed('bina')]).toEqual([[], 0]);
  });
});
