import {
  ADMIN,
  CENTER,
  create,
  LAST_WEEK,
  OFFICER,
  sheetOf,
  TODAY,
  update,
} from '../testing/memoryBranch';
import {
  ASHA,
  BINA,
  cash,
  DEVI,
  GITA,
  MemoryServer,
  payment,
  reversal,
  sheetAgain,
} from '../testing/memoryServer';
import {seenFieldsOf} from './cashDecision';
import {tryHeldCash} from './heldCash';

const [SHEET, ROW] = [`sheet-${TODAY}`, `row-${TODAY}-0`];
const PAYER = {sheetId: SHEET, clientId: ASHA.clientId};
const LATE = {receivedAt: Date.parse('2027-05-01')};
const {loanAccountId, savingsAccountId} = ASHA;

let branch: MemoryServer;
beforeEach(() => void (branch = new MemoryServer()));
const sheet = () => branch.book.get('collectionSheet', SHEET);
const lastLine = () => branch.book.all('ledgerLine').at(-1);
const closing = ({clientId}) => update('client', clientId, {status: 'closed', closeReason: 'Left'});
const withdrawal = savingsAmount => payment({kind: 'withdrawal', savingsAmount}, 'withdrawal');

describe('applied cash', () => {
  test.each([
    [
      TODAY,
      cash(1200, 20),
      {date: TODAY, loanAccountId, loanAmount: 1000, savingsAccountId, savingsAmount: 220},
    ],
    ['2027-02-24', cash(100), {date: LAST_WEEK, loanAccountId, loanAmount: 100}],
    ['2027-02-24', cash(0, 20), {date: '2027-02-24', savingsAccountId, savingsAmount: 20}],
  ])("of %s, %j, is its officer's, and repays no loan before it began", (date, amounts, moved) => {
    branch.take(sheetOf(date, {...ASHA, ...amounts}), LATE);
    branch.decide('applied');
    const {id, version, sequence, ...line} = lastLine();
    expect(line).toEqual({
      ...{kind: 'collection', heldFromId: `row-${date}-0`, reason: 'Checked', postedOn: TODAY},
      ...{clientId: ASHA.clientId, centerId: CENTER, officerId: OFFICER.id, ...moved},
    });
  });

  test('needs a savings account only for what the loan cannot take', () => {
    branch.take(payment({...BINA, loanAmount: 1000}), LATE);
    expect(branch.decide('applied')).toBeUndefined();
    branch.take(sheetOf(TODAY, {...BINA, ...cash(200)}));
    expect(branch.decide('applied')).toEqual({code: 'noAccountForCash'});
    branch.save([create('savingsAccount', 'savings-bina', {clientId: BINA.clientId})]);
    branch.decide('applied');
    expect(branch.balancesOf({...BINA, savingsAccountId: 'savings-bina'})).toEqual([0, 200]);
  });

  test.each([
    [DEVI, 'noAccountForCash'],
    [{clientId: 'client-unknown'}, 'notFound'],
  ])('of the closed or unknown %j is refused as %s', (client, code) => {
    branch.save([closing(DEVI)]);
    branch.take(sheetOf(TODAY, {...client, ...cash(0, 20)}));
    expect(branch.decide('applied')).toEqual({code});
  });

  test('of a merged duplicate goes to the client who stayed', () => {
    branch.save([
      update('client', GITA.clientId, {mergedIntoId: ASHA.clientId, closeReason: 'Twice'}),
    ]);
    branch.take(sheetOf(TODAY, {...GITA, ...cash(0, 20)}));
    branch.decide('applied');
    expect(lastLine()).toMatchObject({
      clientId: ASHA.clientId,
      savingsAccountId,
      savingsAmount: 20,
    });
  });
});

test.each([
  ['a row', sheetOf(TODAY, {...BINA, ...cash(1200)})],
  ['a payment', payment({...BINA, loanAmount: 1200})],
])('a client cannot be closed while the cash of %s is in review', (_, edits) => {
  branch.take(edits);
  expect([BINA, GITA].map(client => branch.attempt([closing(client)])?.code)).toEqual([
    'cashInReview',
    undefined,
  ]);
  branch.decide('dismissed');
  expect([branch.attempt([closing(BINA)]), sheet()?.amendments]).toEqual([undefined, undefined]);
});

test.each([
  ['applied', {countBoth: true}, 'countBoth'],
  ['applied', {stillOwed: true}, 'stillOwed'],
])('an overpayment cannot be %s with %j', (status, fields, field) => {
  branch.take(sheetOf(TODAY, {...ASHA, ...cash(1200)}));
  expect(branch.decide(status, fields)).toEqual({code: 'invalid', field});
});

describe("a second sheet's differing row", () => {
  const DUE = {dueAmount: 100, arrearsAmount: 10};
  const differ = (fields: object = cash(150, 5)) =>
    branch.take(sheetAgain('b', {...ASHA, ...DUE, ...fields}));
  beforeEach(() => branch.take(sheetOf(TODAY, {...ASHA, ...DUE, ...cash(100, 20)})));

  test.each([
    ['applied', undefined, 'replaced', [150, 5]],
    ['applied', true, 'countedBoth', [250, 25]],
    ['dismissed', undefined, 'kept', [100, 20]],
  ])(
    'once %s (both: %s) is listed as %s, and leaves %j',
    (status, countBoth, kind, [repaid, saved]) => {
      differ();
      branch.decide(status, {countBoth, ...seenFieldsOf(branch.book, PAYER)});
      expect(branch.balancesOf(ASHA)).toEqual([1000 - repaid, saved]);
      expect(sheet()).toMatchObject({
        ...{dueTotal: 100, collectedTotal: repaid, savingsTotal: saved, rowCount: 1},
        amendments: [
          {kind, before: cash(100, 20), given: cash(150, 5), by: ADMIN.id, reason: 'Checked'},
        ],
      });
      expect(branch.book.all('collectionEntry')).toHaveLength(countBoth ? 2 : 1);
      expect(branch.book.get('client', ASHA.clientId).cashInReview).toBeUndefined();
    },
  );

  test.each([
    [false, {posted: 155, owed: 850, saved: 5}],
    [true, {posted: 275, owed: 750, saved: 25}],
  ])('can be tried (both: %s) without writing', (countBoth, figures) => {
    differ();
    expect(tryHeldCash({...branch.openItems[0], countBoth}, PAYER, branch.context())).toEqual(
      figures,
    );
    expect(seenFieldsOf(branch.book, PAYER)).toEqual({
      seenPosted: 120,
      seenOwed: 900,
      seenSaved: 20,
    });
  });

  test("counted beside the first, adds another loan's due and leaves out an empty row", () => {
    branch.lend(ASHA.clientId, 'loan-second');
    const other = {
      clientId: ASHA.clientId,
      loanAccountId: 'loan-second',
      dueAmount: 70,
      ...cash(70),
    };
    branch.take(sheetAgain('b', ASHA, other));
    branch.decide('applied', {countBoth: true});
    branch.take(sheetAgain('c', {...other, ...cash(9)}));
    branch.decide('applied', {countBoth: true});
    expect([sheet().dueTotal, branch.book.all('collectionEntry').length]).toEqual([170, 3]);
  });

  test.each([
    ['applied', {seenPosted: 120}, 'staleFigures'],
    ['applied', {seenPosted: 0, seenOwed: 900}, 'staleFigures'],
    ['dismissed', {seenSaved: 20}, 'staleFigures'],
    ['applied', {}, 'correctedSince'],
    ['dismissed', {countBoth: true}, 'invalid'],
    ['applied', {seenPosted: 0, seenOwed: 1000, seenSaved: 0}, undefined],
    ['applied', {countBoth: true}, undefined],
    ['dismissed', {}, undefined],
  ])('after a reversal, %s with %j is answered %s', (status, fields, code) => {
    differ();
    branch.save([reversal(ROW)]);
    expect(branch.decide(status, fields)?.code).toBe(code);
  });

  test('is judged on its figures by the server alone', () => {
    differ();
    const decision = update('reviewItem', branch.openItems[0].id, {
      status: 'applied',
      reason: 'Seen',
      seenPosted: 1,
    });
    expect(branch.attempt([decision], {onServer: false})).toBeUndefined();
  });

  test('does not unknowingly replace cash that was counted beside the first', () => {
    differ();
    branch.decide('applied', {countBoth: true});
    branch.take(sheetAgain('c', {...ASHA, ...cash(7)}));
    expect(branch.decide('applied')).toEqual({code: 'correctedSince'});
  });

  test('replaces a correction, and not the line that was already reversed', () => {
    differ();
    branch.save([reversal(ROW), payment({correctsId: ROW, loanAmount: 80, reason: 'Slip'})]);
    expect(branch.decide('applied')).toEqual({code: 'correctedSince'});
    branch.decide('applied', {seenPosted: 80});
    expect(branch.balancesOf(ASHA)).toEqual([850, 5]);
    expect(branch.book.find('ledgerLine', 'reversesId', 'payment-1')).toMatchObject([
      {reason: 'Checked'},
    ]);
  });

  test.each([
    ['the same account', []],
    [
      'the account that took its place',
      [
        update('savingsAccount', savingsAccountId, {status: 'closed'}),
        create('savingsAccount', 'savings-new', {clientId: ASHA.clientId}),
      ],
    ],
  ])('cannot take a deposit that was withdrawn out of %s', (_, edits) => {
    differ();
    for (const edit of [withdrawal(20), ...edits]) branch.save([edit]);
    expect(branch.decide('applied')?.code).toBe('moreThanSaved');
  });

  describe('as 0.1.0 stored it, without the rest of her rows,', () => {
    const SECOND = {clientId: ASHA.clientId, loanAccountId: 'loan-second'};
    function apply(fields) {
      differ(fields);
      branch.book.patch('collectionSheet', SHEET, {amendments: undefined});
      expect(branch.decide('applied')).toBeUndefined();
      return [...branch.balancesOf(ASHA), branch.balancesOf(SECOND)[0], sheet().dueTotal];
    }
    beforeEach(() => branch.lend(ASHA.clientId, SECOND.loanAccountId));

    test.each([
      [cash(150, 5), [850, 5, 1000, 100]],
      [{savingsAccountId: undefined, ...cash(150)}, [850, 20, 1000, 100]],
      [{...SECOND, ...cash(70, 5)}, [900, 5, 930, 200]],
    ])('with %j replaces only the accounts that it names', (fields, figures) => {
      expect(apply(fields)).toEqual(figures);
    });

    test('leaves her other row alone', () => {
      branch.take(sheetAgain('c', {...SECOND, ...cash(70)}));
      branch.decide('applied', {countBoth: true});
      expect(apply({...SECOND, savingsAccountId: undefined, ...cash(60)})).toEqual([
        900, 20, 940, 200,
      ]);
      expect(branch.book.all('collectionEntry').map(row => row.id)).toEqual([ROW, `${ROW}b`]);
    });
  });

  test('with no deposit replaces the deposit too', () => {
    differ({savingsAccountId: undefined, ...cash(150)});
    branch.decide('applied');
    expect(branch.balancesOf(ASHA)).toEqual([850, 0]);
  });
});
