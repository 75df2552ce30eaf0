import {applyChange, checkUnit} from '../records/apply';
import {Book} from '../records/book';
import {parsePayload} from '../protocol/payload';
import {holdUnit} from '../review/hold';
import {releaseApplied} from '../review/release';
import {
  ADMIN,
  BRANCH,
  create,
  idsOf,
  LAST_WEEK,
  MemoryBranch,
  OFFICER,
  sheetOf,
  TODAY,
  update,
} from '../testing/memoryBranch';
import {cashDayOf, cashLinesOf} from './cashDay';
import {enterCash} from './enterCash';
import {receiptOf, receiptsNumbered} from './receipt';
import {receiptNumberOf} from './receiptNumber';

const ASHA = idsOf('asha');
const BINA = {...idsOf('bina'), savingsAccountId: undefined};
const ROW = `row-${TODAY}-0`;
const MOBILE = {method: 'mobileMoney', reference: 'QK7AB12'};

let branch: MemoryBranch;
let count = 0;
const newId = () => `made-id-${++count}`;
beforeEach(() => void (branch = new MemoryBranch()));

/** As the server takes a unit. */
function take(actor, edits, {isHeld = false, today = TODAY} = {}) {
  const context = branch.context({actor, today, book: new Book(branch.book)});
  const unit = [edits].flat().map(edit => ({
    ...{...edit, id: newId(), baseVersion: edit.op === 'create' ? 0 : 1},
    payload: parsePayload(edit, BRANCH).payload,
  }));
  if (isHeld) holdUnit('leftBehind', unit, context);
  else {
    const steps = unit.map(change => applyChange(change, context));
    expect(
      checkUnit(steps, context) ?? releaseApplied(unit, context, () => newId).refused,
    ).toBeUndefined();
  }
  enterCash(unit, branch.book, context, () => newId);
  branch.book.absorb(context.book);
}

const day = (who = OFFICER) => cashDayOf(cashLinesOf(branch.book, who.id), TODAY);
const inHand = (who?) => day(who).inHand;
const payment = (fields, id = 'payment-1') =>
  create('ledgerLine', id, {...ASHA, kind: 'payment', date: TODAY, ...fields});
const correction = (id, loanAmount) => [
  create('ledgerLine', `${id}-undone`, {
    clientId: ASHA.clientId,
    kind: 'reversal',
    date: TODAY,
    reversesId: id,
    reason: 'Slip',
  }),
  payment({correctsId: id, loanAmount, reason: 'Slip'}, `${id}-right`),
];
const secondSheet = (...rows) =>
  sheetOf(TODAY, ...rows).map(edit => ({
    ...edit,
    recordId: `${edit.recordId}b`,
    payload: {...edit.payload, sheetId: `sheet-${TODAY}b`},
  }));
const openItem = () => branch.book.find('reviewItem', 'status', 'open')[0];
const decide = (status, fields?) =>
  take(ADMIN, update('reviewItem', openItem().id, {status, reason: 'Checked', ...fields}));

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
