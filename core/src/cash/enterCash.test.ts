import {
  ADMIN,
  create,
  LAST_WEEK,
  NEXT_WEEK,
  OFFICER,
  sheetOf,
  TODAY,
  update,
} from '../testing/memoryBranch';
import {
  ASHA,
  BINA,
  cash,
  MemoryServer,
  payment,
  reversal,
  sheetAgain,
} from '../testing/memoryServer';
import {cashDayOf, cashLinesOf, handoversOf} from './cashDay';
import {receiptOf, receiptsNumbered} from './receipt';
import {receiptNumberOf} from './receiptNumber';

const ROW = `row-${TODAY}-0`;
const MOBILE = {method: 'mobileMoney', reference: 'QK7AB12'};

let branch: MemoryServer;
beforeEach(() => void (branch = new MemoryServer()));

const take = (actor, edits, {isHeld = false, ...setting} = {}) =>
  isHeld ? branch.hold(branch.newId(), edits, {actor}) : branch.take(edits, {actor, ...setting});
const day = (who = OFFICER) => cashDayOf(cashLinesOf(branch.book, who.id), TODAY);
const inHand = (who?) => day(who).inHand;
const correction = (id, loanAmount) => [
  reversal(id),
  payment({correctsId: id, loanAmount, reason: 'Slip'}, `${id}-right`),
];
const secondSheet = (...rows) => sheetAgain('b', ...rows);
const decide = (status, fields?) => expect(branch.decide(status, fields)).toBeUndefined();

test('a day lists sheets, payments and handovers after what was carried over', () => {
  take(OFFICER, payment({savingsAmount: 0.1, date: LAST_WEEK}, 'payment-0'), {today: LAST_WEEK});
  take(OFFICER, sheetOf(TODAY, {...ASHA, collectedAmount: 100, savingsAmount: 20.2}));
  take(OFFICER, payment({loanAmount: 70, ...MOBILE}));
  take(
    ADMIN,
    create('cashHandover', 'handover-1', {officerId: OFFICER.id, amount: 120, date: TODAY}),
  );
  expect(day()).toMatchObject({
    carriedOver: 0.1,
    lines: [
      {kind: 'sheet', sourceId: `sheet-${TODAY}`, amount: 120.2},
      {kind: 'payment', sourceId: 'payment-1', amount: 0, uncountedAmount: 70},
      {kind: 'handover', amount: -120},
    ],
    inHand: 0.3,
  });
  expect(branch.book.get('cashHandover', 'handover-1').receivedBy).toBe(ADMIN.id);
});

test("what an administrator posts or corrects by hand is in nobody's hand", () => {
  take(ADMIN, payment({loanAmount: 100, savingsAmount: 50, reason: 'At the branch'}));
  take(
    ADMIN,
    payment(
      {kind: 'waiver', loanAmount: 9, savingsAccountId: undefined, reason: 'Ill'},
      'waiver-1',
    ),
  );
  take(ADMIN, correction('payment-1', 80));
  expect(branch.book.all('cashEntry')).toEqual([]);
});

test.each([
  ['a row', sheetOf(TODAY, {...ASHA, collectedAmount: 100}), ROW, 80],
  ['a payment', payment({loanAmount: 100}), 'payment-1', 80],
  ['mobile money', payment({loanAmount: 100, ...MOBILE}), 'payment-1', 0],
])('a correction of %s stays with the officer who took it', (_, edits, id, expected) => {
  take(OFFICER, edits);
  take(ADMIN, correction(id, 80));
  expect([inHand(), inHand(ADMIN)]).toEqual([expected, 0]);
  expect(receiptOf(branch.book, id).standing).toBe('corrected');
});

describe.each([
  ['a row', sheetOf(TODAY, {...ASHA, collectedAmount: 1200}), false, 1000],
  ['a payment', payment({loanAmount: 1200}), false, 1000],
  ['a whole sheet', sheetOf(TODAY, {...ASHA, collectedAmount: 1200}), true, 0],
  ['a whole payment', payment({loanAmount: 1200}), true, 0],
])('held cash of %s counts', (_, edits, isHeld, posted) => {
  test.each([
    ['applied', undefined, 1200],
    ['dismissed', undefined, 1200],
    ['dismissed', true, 1200],
    ['dismissed', false, posted],
  ])('and once %s, with stillOwed %s, leaves %d', (status, stillOwed, expected) => {
    take(OFFICER, edits, {isHeld});
    expect(inHand()).toBe(1200);
    decide(status, {stillOwed});
    expect(inHand()).toBe(expected);
  });
});

test('held mobile money never counts, and keeps its reference once posted', () => {
  take(OFFICER, payment({loanAmount: 1200, ...MOBILE}));
  expect(receiptOf(branch.book, 'payment-1')).toMatchObject({
    total: 1200,
    heldAmount: 200,
    stillOwed: 0,
    standing: 'inReview',
  });
  decide('applied');
  expect(inHand()).toBe(0);
  expect(branch.book.get('ledgerLine', 'payment-1-1')).toMatchObject({
    savingsAmount: 200,
    officerId: OFFICER.id,
    ...MOBILE,
  });
});

test.each([
  ['applied', {}, 180],
  ['applied', {countBoth: true}, 280],
  ['dismissed', {}, 150],
  ['dismissed', {stillOwed: false}, 150],
  ['dismissed', {stillOwed: true}, 180],
])("a duplicate's differing row counts only once %s with %j", (status, fields, expected) => {
  take(OFFICER, sheetOf(TODAY, {...ASHA, collectedAmount: 100}));
  take(OFFICER, secondSheet({...ASHA, collectedAmount: 130}, {...BINA, collectedAmount: 50}));
  expect(day().lines[1]).toMatchObject({amount: 50, uncountedAmount: 130});
  decide(status, fields);
  expect(inHand()).toBe(expected);
});

test.each([
  ['applied', {}, [0, 130]],
  ['dismissed', {stillOwed: true}, [100, 130]],
])("a differing row beside a colleague's, once %s", (status, fields, expected) => {
  take(ADMIN, sheetOf(TODAY, {...ASHA, collectedAmount: 100}));
  take(OFFICER, secondSheet({...ASHA, collectedAmount: 130}));
  decide(status, fields);
  expect([inHand(ADMIN), inHand()]).toEqual(expected);
});

test("a decision that reverses a colleague's cash is a correction in the colleague's book", () => {
  take(ADMIN, sheetOf(TODAY, {...ASHA, ...cash(100)}));
  take(OFFICER, secondSheet({...ASHA, ...cash(130)}));
  decide('applied');
  expect([ADMIN, OFFICER].map(who => day(who).lines.at(-1).kind)).toEqual([
    'correction',
    'decision',
  ]);
});

test('a payment in cash is counted whole', () => {
  take(OFFICER, payment({loanAmount: 70}));
  expect(day().lines.map(line => [line.amount, line.uncountedAmount])).toEqual([[70, undefined]]);
});

test('a held sheet counts only the clients whom no earlier sheet of its meeting has', () => {
  take(ADMIN, sheetOf(TODAY, {...ASHA, collectedAmount: 100}));
  take(OFFICER, secondSheet({...ASHA, collectedAmount: 100}, {...BINA, collectedAmount: 50}), {
    isHeld: true,
  });
  expect(inHand()).toBe(50);
  decide('applied');
  expect(inHand()).toBe(50);
});

test('cash that 0.1.0 posted or held stays out, through decisions and corrections', () => {
  branch.save(sheetOf(TODAY, {...ASHA, collectedAmount: 1200}), {actor: OFFICER});
  branch.book.patch('ledgerLine', ROW, {sequence: undefined});
  take(ADMIN, correction(ROW, 500));
  take(ADMIN, correction(`${ROW}-right`, 400));
  decide('applied');
  take(ADMIN, correction(branch.book.all('ledgerLine').at(-1).id, 150));
  expect(branch.book.all('cashEntry')).toEqual([]);
});

test('a receipt keeps what was owed after it, and is found by its number even while held', () => {
  take(OFFICER, sheetOf(TODAY, {...ASHA, collectedAmount: 100, savingsAmount: 20}));
  take(OFFICER, payment({loanAmount: 50}));
  take(OFFICER, payment({loanAmount: 5}, 'held-payment'), {isHeld: true});
  const found = id => receiptsNumbered(branch.book, receiptNumberOf(id));
  expect([ROW, 'payment-1', 'held-payment'].flatMap(found)).toMatchObject([
    {total: 120, stillOwed: 900, date: TODAY, officerId: OFFICER.id, standing: 'posted'},
    {total: 50, stillOwed: 850},
    {total: 5, officerId: OFFICER.id, standing: 'inReview'},
  ]);
  expect(found(ASHA.loanAccountId)).toEqual([]);
});

test('an entry says what caused it, and one that changes nothing is left out', () => {
  take(OFFICER, sheetOf(TODAY, {...ASHA, ...cash(1200)}, {...BINA, ...cash(1050)}), {at: 5});
  const [{id}] = branch.openItems;
  decide('dismissed', {stillOwed: false});
  decide('dismissed', {stillOwed: true});
  take(ADMIN, correction(ROW, 900), {at: 9});
  expect(
    day().lines.map(line => [line.kind, line.sourceId, line.amount, line.uncountedAmount]),
  ).toEqual([
    ['sheet', `sheet-${TODAY}`, 2250, undefined],
    ['correction', `${ROW}-undone`, -100, undefined],
    ['decision', id, -200, undefined],
  ]);
});

test('a copy of a sheet is entered at 0, so that its phone stops counting it', () => {
  take(ADMIN, sheetOf(TODAY, {...ASHA, ...cash(100)}));
  take(OFFICER, secondSheet({...ASHA, ...cash(100)}));
  expect(day().lines).toMatchObject([{amount: 0, uncountedAmount: 100}]);
});

test('a sheet that opens an account first is still entered as the sheet', () => {
  const account = create('savingsAccount', 'savings-bina', {clientId: BINA.clientId});
  take(OFFICER, [account, ...sheetOf(TODAY, {...ASHA, ...cash(100)})]);
  take(OFFICER, update('client', ASHA.clientId, {lastName: 'Devi'}), {isHeld: true});
  expect(day().lines).toMatchObject([{sourceId: `sheet-${TODAY}`, amount: 100}]);
});

test("deciding what 0.1.0 held leaves out that officer's cash from that client, and no other", () => {
  const colleague = {id: 'officer-meena', role: 'officer'};
  branch.hold('item-old', sheetOf(TODAY, {...ASHA, ...cash(1100)}));
  branch.book.patch('reviewItem', 'item-old', {countedCash: undefined});
  branch.book.forget('cashEntry', branch.book.all('cashEntry')[0].id);
  branch.hold('item-bina', payment({...BINA, loanAmount: 30}, 'payment-2'));
  branch.hold('item-asha', payment({savingsAmount: 7}, 'payment-3'), {actor: colleague});
  take(
    ADMIN,
    branch.openItems.map(({id}) => update('reviewItem', id, {status: 'applied', reason: 'Seen'})),
  );
  expect(branch.openItems).toMatchObject([{heldAmount: 100}]);
  expect([inHand(), inHand(colleague)]).toEqual([30, 7]);
});

describe('a handover', () => {
  const handover = (fields?, id = 'handover-1') =>
    create('cashHandover', id, {officerId: OFFICER.id, amount: 50, date: TODAY, ...fields});
  const NEEDS_NOTE = {code: 'correctionNeedsNote', field: 'note'};

  test.each([
    [{amount: 0}, 'nothingToPost', 'amount'],
    [{date: NEXT_WEEK}, 'inTheFuture', 'date'],
    [{officerId: 'officer-nobody'}, 'notFound', 'officerId'],
  ])('with %j is refused as %s', (fields, code, field) => {
    expect(branch.attempt([handover(fields)])).toEqual({code, field});
  });

  test.each([
    [{amount: 40}, NEEDS_NOTE],
    [{amount: 40, note: null}, NEEDS_NOTE],
    [{amount: 0, note: 'Counted again'}, undefined],
    [{note: 'Counted again'}, undefined],
    [{amount: 50}, undefined],
  ])('corrected with %j is answered %j', (fields, refusal) => {
    branch.save([handover({note: 'In coins'})]);
    expect(branch.attempt([update('cashHandover', 'handover-1', fields)])).toEqual(refusal);
  });

  test('keeps its time and receiver through a correction, and the latest is listed first', () => {
    for (const at of [2, 3, 1]) branch.save([handover({}, `handover-${at}`)], {at});
    branch.save([update('cashHandover', 'handover-1', {note: 'In coins'})], {
      actor: {...ADMIN, id: 'admin-other'},
    });
    expect(handoversOf(branch.book, OFFICER.id)).toMatchObject(
      [3, 2, 1].map(at => ({at, receivedBy: ADMIN.id})),
    );
  });
});
