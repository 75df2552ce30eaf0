import {cashInReviewOf} from '../review/cashInReview';
import {ADMIN, OFFICER, sheetOf, TODAY} from '../testing/memoryBranch';
import {
  ASHA,
  BINA,
  cash,
  DEVI,
  MemoryServer,
  payment,
  reversal,
  sheetAgain,
} from '../testing/memoryServer';

const ROW = `row-${TODAY}-0`;
const repaying = amount => ({...ASHA, savingsAccountId: undefined, ...cash(amount)});
const saving = amount => ({...ASHA, loanAccountId: undefined, ...cash(0, amount)});

let branch: MemoryServer;
beforeEach(() => {
  branch = new MemoryServer();
  branch.take(sheetOf(TODAY, {...ASHA, ...cash(100, 20)}, {...DEVI, ...cash(0, 20)}));
});
const sheet = () => branch.book.get('collectionSheet', `sheet-${TODAY}`);

test.each([
  ['the same row', [{...ASHA, ...cash(100, 20)}]],
  ['another split', [{...ASHA, ...cash(120)}]],
  ['two rows', [repaying(100), saving(20)]],
])('the same cash in %s is a copy, and changes nothing', (_, rows) => {
  const before = sheet();
  branch.take(sheetAgain('b', {...DEVI, ...cash(0, 20)}, ...rows));
  expect([sheet(), branch.openItems, branch.balancesOf(ASHA)]).toEqual([before, [], [900, 20]]);
  expect(branch.book.all('collectionEntry')).toHaveLength(2);
  expect(branch.book.all('collectionSheet')).toHaveLength(1);
});

test("all of a client's differing rows are held as one item, and the sheet says so", () => {
  branch.take(sheetAgain('b', repaying(130), saving(30)), {at: 7});
  expect(branch.openItems).toMatchObject([
    {kind: 'differingRow', entryId: `${ROW}b`, heldAmount: 160, outline: {cash: 160}},
  ]);
  expect(sheet().amendments).toEqual([
    {
      ...{id: `row:${ROW}b`, kind: 'disputed', clientId: ASHA.clientId, by: OFFICER.id, at: 7},
      ...{before: cash(100, 20), given: cash(130, 30)},
    },
  ]);
  expect(branch.balancesOf(ASHA)).toEqual([900, 20]);
});

test('a client whom the first sheet lacks joins it with all her rows', () => {
  branch.lend(BINA.clientId, 'loan-second');
  branch.take(
    sheetAgain('b', {...BINA, ...cash(50)}, {...BINA, loanAccountId: 'loan-second', ...cash(5)}),
  );
  expect(sheet()).toMatchObject({
    ...{collectedTotal: 155, rowCount: 3, presentCount: 3},
    amendments: [{kind: 'joined', before: cash(0), given: cash(55)}],
  });
  expect([branch.openItems, branch.balancesOf(BINA)[0]]).toEqual([[], 950]);
});

test.each([
  [undefined, undefined, 1],
  ['applied', undefined, 0],
  ['applied', true, 0],
  ['dismissed', undefined, 1],
])(
  'a copy of a differing sheet that is %s (both: %s) leaves %d in review',
  (verdict, countBoth, count) => {
    branch.take(sheetAgain('b', repaying(150)));
    if (verdict) branch.decide(verdict, {countBoth});
    branch.take(sheetAgain('c', repaying(150)));
    expect(branch.openItems).toHaveLength(count);
  },
);

test("one client's disputed cash does not account for another's", () => {
  branch.take(sheetAgain('b', repaying(150), {...DEVI, ...cash(0, 150)}));
  expect(sheet().amendments.map(each => each.clientId)).toEqual([ASHA.clientId, DEVI.clientId]);
  expect(cashInReviewOf(branch.book, DEVI.clientId)).toMatchObject([cash(0, 130)]);
});

test('a sheet lists each correction of its cash, with who made it and why', () => {
  const right = (correctsId, loanAmount, id) =>
    payment({correctsId, loanAmount, reason: 'Recounted'}, id);
  branch.save([reversal(ROW), right(ROW, 80, 'line-right')]);
  branch.save([reversal('line-right')]);
  expect(sheet().amendments).toMatchObject([
    {kind: 'corrected', before: cash(100, 20), given: cash(80), by: ADMIN.id, reason: 'Recounted'},
    {kind: 'corrected', before: cash(80), given: cash(0), reason: 'Slip'},
  ]);
});
