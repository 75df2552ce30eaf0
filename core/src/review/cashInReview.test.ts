import {create, LAST_WEEK, sheetOf, TODAY} from '../testing/memoryBranch';
import {ASHA, BINA, cash, MemoryServer, payment, sheetAgain} from '../testing/memoryServer';
import {cashInReviewOf} from './cashInReview';

let branch: MemoryServer;
beforeEach(() => void (branch = new MemoryServer()));
const inReview = ({clientId} = ASHA) => cashInReviewOf(branch.book, clientId);
const asha = (repaid, saved?) => ({...ASHA, ...cash(repaid, saved)});

test.each([
  [cash(130, 25), [cash(30, 5)]],
  [cash(150, 0), [cash(30, 0)]],
  [cash(90, 50), [cash(0, 20)]],
  [cash(110, 0), []],
])("beside a posted 100 and 20, a second sheet's %j has %j more", (amounts, more) => {
  branch.take(sheetOf(TODAY, asha(100, 20)));
  branch.take(sheetAgain('b', {...ASHA, ...amounts}));
  expect(inReview()).toMatchObject(more);
});

test("the excess is spread over the client's rows, none getting more than it has", () => {
  branch.lend(ASHA.clientId, 'loan-second');
  branch.take(sheetOf(TODAY, asha(100)));
  branch.take(
    sheetAgain('b', asha(30), {
      clientId: ASHA.clientId,
      loanAccountId: 'loan-second',
      ...cash(120),
    }),
  );
  expect(inReview()).toMatchObject([cash(30), {loanAccountId: 'loan-second', ...cash(20)}]);
});

test('of held sheets of one meeting only the largest counts, and other meetings and payments add up', () => {
  branch.hold('item-3', sheetAgain('c', asha(0, 130)));
  branch.hold('item-1', [
    ...sheetOf(LAST_WEEK, asha(40)),
    ...sheetOf(TODAY, asha(100), {...BINA, ...cash(9)}),
  ]);
  branch.hold('item-2', sheetAgain('b', asha(130)));
  branch.hold('item-4', payment({loanAmount: 5}, 'payment-1'));
  branch.hold('item-5', payment({savingsAmount: 6}, 'payment-2'));
  expect(inReview()).toMatchObject([
    {date: LAST_WEEK, ...cash(40)},
    {date: TODAY, ...cash(130)},
    cash(5),
    cash(0, 6),
  ]);
  expect(inReview(BINA)).toMatchObject([cash(9)]);
});

test('an overpayment counts in full, although its sheet is posted', () => {
  branch.take(sheetOf(TODAY, asha(1200)));
  const {clientId, ...accounts} = ASHA;
  expect(inReview()).toEqual([{date: TODAY, ...accounts, ...cash(200)}]);
});

test("a held sheet's cash stops counting once another sheet of the meeting posts it", () => {
  branch.hold('item-1', sheetAgain('b', asha(100)));
  branch.take(sheetOf(TODAY, asha(100)));
  expect(inReview()).toEqual([]);
});

test('a third sheet counts beyond whichever sheet stands', () => {
  branch.take(sheetOf(TODAY, asha(100)));
  branch.take(sheetAgain('b', asha(130)));
  branch.take(sheetAgain('c', asha(170)));
  branch.decide('applied');
  expect(inReview()).toMatchObject([cash(40)]);
});

test('a deposit whose account is in review too counts towards the account that the client has', () => {
  branch.hold(
    'item-1',
    sheetOf(TODAY, {...BINA, savingsAccountId: 'savings-held', ...cash(0, 20)}),
  );
  branch.save([create('savingsAccount', 'savings-bina', {clientId: BINA.clientId})]);
  expect(inReview(BINA)).toMatchObject([{savingsAccountId: 'savings-bina'}]);
});

test("a phone, which lacks other officers' items, leaves the client's record alone", () => {
  branch.take(sheetOf(TODAY, asha(1200)), {onServer: false});
  expect([branch.openItems.length, inReview()]).toEqual([1, []]);
});

test('a client with nothing more in review is not written, so no phone pulls her again', () => {
  branch.take(sheetOf(TODAY, asha(100)));
  const before = branch.book.get('client', ASHA.clientId);
  branch.take(sheetAgain('b', asha(90)));
  expect(branch.book.get('client', ASHA.clientId)).toBe(before);
});
