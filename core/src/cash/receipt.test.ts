import {ADMIN, MemoryBranch, OFFICER, sheetOf, TODAY} from '../testing/memoryBranch';
import {ASHA, BINA, cash, MemoryServer, payment, sheetAgain} from '../testing/memoryServer';
import {receiptOf, receiptsNumbered} from './receipt';
import {receiptNumberOf} from './receiptNumber';

const [ROW, SECOND_ROW] = [`row-${TODAY}-0`, `row-${TODAY}-0b`];
const LATE = {receivedAt: Date.parse('2027-05-01')};

let branch: MemoryServer;
beforeEach(() => void (branch = new MemoryServer()));
const found = (id, online?, book = branch.book) =>
  receiptsNumbered(book, receiptNumberOf(id), online);

test.each([
  [100, undefined, 'posted', 'setAside'],
  [130, undefined, 'posted', 'inReview'],
  [130, 'dismissed', 'posted', 'dismissed'],
  [130, 'applied', 'corrected', 'posted'],
])(
  'beside 100, a second row of %d (%s) leaves the receipts %s and %s',
  (total, verdict, first, second) => {
    branch.take(sheetOf(TODAY, {...ASHA, ...cash(100)}));
    branch.take(sheetAgain('b', {...ASHA, ...cash(total)}));
    if (verdict) branch.decide(verdict);
    expect([ROW, SECOND_ROW].map(id => receiptOf(branch.book, id))).toMatchObject([
      {total: 100, standing: first},
      {total, standing: second},
    ]);
  },
);

test("a second sheet's receipts name its own officer", () => {
  branch.take(sheetOf(TODAY, {...ASHA, ...cash(100)}), {actor: ADMIN});
  branch.take(sheetAgain('b', {...ASHA, ...cash(130)}, {...BINA, ...cash(50)}));
  const officers = [ROW, SECOND_ROW, `row-${TODAY}-1b`].map(
    id => receiptOf(branch.book, id).officerId,
  );
  expect(officers).toEqual([ADMIN.id, OFFICER.id, OFFICER.id]);
});

test.each([
  ['whole', LATE],
  ['in part', {}],
])('a payment that was held %s has the same total once it is applied', (_, setting) => {
  branch.take(payment({loanAmount: 1200}), setting);
  branch.decide('applied');
  expect(found('payment-1')).toMatchObject([{total: 1200, standing: 'posted'}]);
});

test("a deposit's receipt says what all the client's loans owe", () => {
  branch.lend(ASHA.clientId, 'loan-second');
  branch.take(payment({loanAccountId: undefined, savingsAmount: 20}));
  expect(receiptOf(branch.book, 'payment-1').stillOwed).toBe(2000);
});

test("a recovery's receipt says what is still to recover, and a write-off has none", () => {
  branch.save([payment({kind: 'writeOff', reason: 'Left'}, 'write-off')]);
  branch.take(payment({loanAmount: 300}));
  expect(receiptOf(branch.book, 'payment-1').stillOwed).toBe(700);
  expect([receiptOf(branch.book, 'write-off'), receiptOf(branch.book, 'no-such-id')]).toEqual([
    undefined,
    undefined,
  ]);
});

test("a number finds a held sheet's row, but not one on which nothing was paid", () => {
  branch.hold('item-sheet', sheetOf(TODAY, {...ASHA, ...cash(100, 20)}, BINA));
  expect([...found(ROW), ...found(`row-${TODAY}-1`)]).toMatchObject([
    {total: 120, date: TODAY, officerId: OFFICER.id, stillOwed: 1000, standing: 'inReview'},
  ]);
});

test('records from the server stand in for those that have left the phone', () => {
  branch.take(sheetOf(TODAY, {...ASHA, ...cash(100)}));
  branch.take(sheetAgain('b', {...ASHA, ...cash(100)}));
  branch.take(payment({loanAmount: 50}));
  const {book} = new MemoryBranch();
  book.put('collectionSheet', branch.book.all('collectionSheet')[0]);
  book.put('loanAccount', branch.book.get('loanAccount', ASHA.loanAccountId));
  const online = {
    entries: [ROW, SECOND_ROW].map(id => ({
      ...branch.book.peek('collectionEntry', id),
      deleted: undefined,
    })),
    setAsideIds: [SECOND_ROW],
    lines: branch.book.all('ledgerLine'),
  };
  expect([ROW, SECOND_ROW, 'payment-1'].flatMap(id => found(id, online, book))).toMatchObject([
    {stillOwed: 900, standing: 'posted'},
    {standing: 'setAside'},
    {stillOwed: 850},
  ]);
});
