import {mustTellClient, quoteOf} from './quote';
import {
  create,
  FIELDS,
  idsOf,
  LAST_WEEK,
  MemoryBranch,
  NEXT_WEEK,
  PRODUCT,
  TODAY,
  update,
} from '../testing/memoryBranch';

const {clientId} = idsOf('gita');
const LOAN = 'loan-new';
const QUOTE = quoteOf({annualRatePct: 0, frequency: 'weekly', feePct: 1});
const APPROVAL = {status: 'approved'};
const DISBURSEMENT = {status: 'disbursed', disbursedOn: LAST_WEEK};
const UNDOING = {status: 'approved', undoReason: 'Wrong day'};

let branch: MemoryBranch;
beforeEach(() => void (branch = new MemoryBranch()));

const apply = (fields?) =>
  branch.attempt([
    create('loanAccount', LOAN, {...FIELDS.loanAccount, clientId, ...QUOTE, ...fields}),
  ]);
/** Gives the first refusal. */
const advance = (...steps) =>
  steps.map(fields => branch.attempt([update('loanAccount', LOAN, fields)])).find(Boolean);
const loan = () => branch.book.get('loanAccount', LOAN);

test('a quote that still holds is not kept, and asks nothing', () => {
  apply();
  expect([loan().quotedRatePct, mustTellClient(loan()), advance(APPROVAL)]).toEqual([
    undefined,
    false,
    undefined,
  ]);
});

test.each([
  [{quotedRatePct: 26}, {installment: 105, outstanding: 1050}],
  [{quotedFeePct: 0}, {feePct: 0}],
  [{quotedFrequency: 'monthly'}, {frequency: 'monthly'}],
])('a quote of %j holds only if the approval chooses it', (quote, terms) => {
  apply(quote);
  expect(loan()).toMatchObject({installment: 100, feePct: 1, frequency: 'weekly'});
  expect([mustTellClient(loan()), advance(APPROVAL).code]).toEqual([true, 'quoteDiffers']);
  advance({...APPROVAL, approvedTerms: 'quoted'}, DISBURSEMENT);
  expect([loan(), mustTellClient(loan())]).toMatchObject([terms, false]);
});

test.each([
  [LAST_WEEK, 0],
  [TODAY, 24],
  [NEXT_WEEK, undefined],
])('an application of %s with no quote was quoted the rate of its time', (today, rate) => {
  branch.save([update('loanProduct', PRODUCT, {annualRatePct: 24})]);
  branch.save([update('loanProduct', PRODUCT, {annualRatePct: 36})], {today: NEXT_WEEK});
  branch.save([create('loanAccount', LOAN, {...FIELDS.loanAccount, clientId})], {today});
  expect([loan().annualRatePct, loan().quotedRatePct]).toEqual([36, rate]);
});

test('changed terms are pointed out until a repayment or a rejection', () => {
  apply({quotedFeePct: 0});
  expect(mustTellClient({...loan(), status: 'rejected'})).toBe(false);
  advance({...APPROVAL, approvedTerms: 'changed'}, DISBURSEMENT);
  expect([loan(), {...loan(), outstanding: 999}].map(mustTellClient)).toEqual([true, false]);
});

test.each([{approvedTerms: 'quoted'}, {undoReason: 'None'}, {disbursedOn: TODAY}])(
  'an application cannot carry %j',
  fields => {
    expect(apply(fields)).toEqual({code: 'startsApplied', field: 'status'});
  },
);

test.each([
  [[{...APPROVAL, disbursedOn: TODAY}], {code: 'statusOrder'}],
  [[UNDOING], {code: 'statusOrder'}],
  [[APPROVAL, {...DISBURSEMENT, approvedTerms: 'quoted'}], {code: 'statusOrder'}],
  [[APPROVAL, {status: 'disbursed'}], {code: 'required', field: 'disbursedOn'}],
  [
    [APPROVAL, {...DISBURSEMENT, disbursedOn: NEXT_WEEK}],
    {code: 'inTheFuture', field: 'disbursedOn'},
  ],
  [[APPROVAL, DISBURSEMENT, APPROVAL], {code: 'required', field: 'undoReason'}],
  [[APPROVAL, DISBURSEMENT, {...UNDOING, approvedTerms: 'quoted'}], {code: 'statusOrder'}],
  [[APPROVAL, DISBURSEMENT, {...UNDOING, status: 'rejected'}], {code: 'statusOrder'}],
  [[APPROVAL, DISBURSEMENT, UNDOING, {status: 'rejected'}], undefined],
  [[{status: 'rejected'}], undefined],
])('the steps %j are answered %j', (steps, refusal) => {
  apply();
  expect(advance(...steps)).toEqual(refusal);
});

test('each undoing reverses the disbursement that stands, on its day and with its fee', () => {
  apply();
  advance(APPROVAL, DISBURSEMENT, UNDOING, {...DISBURSEMENT, disbursedOn: TODAY});
  expect([loan().outstanding, loan().undoReason]).toEqual([1000, undefined]);
  advance(UNDOING);
  const lines = branch.book.find('ledgerLine', 'loanAccountId', LOAN);
  expect(lines).toMatchObject([
    {id: LOAN, loanAmount: -1000, feeAmount: 10},
    {reversesId: LOAN, loanAmount: 1000, feeAmount: -10, date: LAST_WEEK, reason: 'Wrong day'},
    {kind: 'disbursement', date: TODAY},
    {reversesId: lines[2].id, date: TODAY},
  ]);
  expect([loan().status, loan().outstanding, loan().disbursedOn]).toEqual([
    'approved',
    0,
    undefined,
  ]);
});

test.each([
  [{principal: 500, termCount: 4}, undefined],
  [{principal: 5000, termCount: 20}, undefined],
  [
    {principal: 5000.01},
    {code: 'amountOutOfRange', field: 'principal', params: {min: 500, max: 5000}},
  ],
  [{termCount: 3}, {code: 'termOutOfRange', field: 'termCount', params: {min: 4, max: 20}}],
])("an application for %j, by its product's limits, is answered %j", (fields, refusal) => {
  expect(apply(fields)).toEqual(refusal);
});

test('an approval keeps its author when a colleague pays the loan out', () => {
  apply();
  branch.save([update('loanAccount', LOAN, APPROVAL)], {actor: {id: 'admin-other', role: 'admin'}});
  advance(DISBURSEMENT);
  expect(branch.book.get('loanAccount', LOAN).approvedBy).toBe('admin-other');
});
