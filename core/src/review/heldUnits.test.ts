import {SETTINGS_ID} from '../branch/branchSettings';
import {
  ADMIN,
  create,
  FIELDS,
  LAST_WEEK,
  OFFICER,
  onboarding,
  remove,
  sheetOf,
  TODAY,
  update,
} from '../testing/memoryBranch';
import {ASHA, BINA, cash, DEVI, MemoryServer, payment, sheetAgain} from '../testing/memoryServer';
import {
  documentOrHeldFile,
  filesInReview,
  holdsUnit,
  isUnsubmittedSheet,
  outlineOf,
} from './heldChanges';
import {checkCanHold, leftCashInReview, withoutHeldChanges} from './hold';
import {destinationsOf, previewOf} from './preview';
import {releaseApplied} from './release';

const {clientId} = ASHA;
const upload = (id = 'file-one') =>
  create('document', id, {
    clientId,
    kind: 'photo',
    fileKey: 'key',
    mime: 'image/jpeg',
    sizeBytes: 9,
  });
const rename = lastName => update('client', clientId, {lastName});

let branch: MemoryServer;
beforeEach(() => void (branch = new MemoryServer()));
const item = id => branch.book.get('reviewItem', id);
const asha = () => branch.book.get('client', clientId);

test.each([
  [
    [update('client', clientId, {status: 'closed', closeReason: 'Left'})],
    {payload: {status: 'closed', closeReason: null}},
  ],
  [[remove('document', 'file-one')], {payload: {}}],
  [[upload()], {payload: {kind: 'photo'}, documentId: 'file-one'}],
  [[payment({loanAmount: 5, savingsAmount: 2})], {payload: {kind: 'payment'}, cash: 7}],
  [sheetOf(TODAY, {...ASHA, ...cash(100, 20)}), {payload: {meetingDate: TODAY}, cash: 120}],
])('the outline of unit %# names no client', (work, outline) => {
  expect(outlineOf(work)).toEqual({entity: work[0].entity, op: work[0].op, ...outline});
});

test('an officer pulls an item without its work', () => {
  const data = {id: 'item-1', work: []};
  expect(['reviewItem', 'client'].map(entity => withoutHeldChanges({entity, data}))).toEqual([
    {entity: 'reviewItem', data: {id: 'item-1'}},
    {entity: 'client', data},
  ]);
});

test.each([
  ['collectionSheet', {status: 'open'}, true],
  ['collectionSheet', {status: 'submitted'}, false],
  ['collectionSheet', null, false],
  ['transferRequest', {status: 'open'}, false],
])('a %s with %j is an unsubmitted sheet: %s', (entity, payload, expected) => {
  expect(isUnsubmittedSheet({entity, payload})).toBe(expected);
});

test.each(['leftBehind', 'deactivated', 'lostPhone', 'notSubmitted'])(
  '%s holds a whole unit',
  kind => {
    expect(holdsUnit({kind})).toBe(true);
  },
);

test.each([
  [update('reviewItem', 'item-1'), 'item-2', true, 'forbidden', false],
  [update('reviewItem', 'item-1'), 'item-2', false, undefined, false],
  [rename('Devi'), 'item-1', true, 'idTaken', false],
  [rename('Devi'), 'item-1', false, undefined, false],
  [payment({}), 'item-1', false, 'idTaken', true],
  [payment({}), 'item-2', true, undefined, false],
  [sheetOf(TODAY, ASHA)[1], 'item-1', false, 'idTaken', true],
])('no decision is held, and no item is overwritten (%#)', (edit, id, isHeld, code, leftCash) => {
  branch.hold('item-1', rename('Devi'));
  const change = {...edit, id};
  expect(checkCanHold([change], isHeld, branch.book)).toEqual(code && {change, problem: {code}});
  expect(leftCashInReview(change, branch.book)).toBe(leftCash);
});

test('a held change remembers whose record it alters', () => {
  branch.hold('item-1', [{...remove('address', 'home-of-asha'), former: {}}, upload()]);
  expect(item('item-1').work.map(change => [change.clientId, change.former])).toEqual([
    [clientId, undefined],
    [undefined, undefined],
  ]);
});

test.each([
  [[], 'open', {}, {code: 'required', field: 'status'}],
  [[], 'applied', {reason: undefined}, {code: 'required', field: 'reason'}],
  [[], 'applied', {seenKind: 'lostPhone'}, {code: 'staleFigures'}],
  [['applied'], 'dismissed', {}, {code: 'alreadyDecided'}],
  [['dismissed'], 'dismissed', {}, {code: 'alreadyDecided'}],
])('after %j, the verdict %s with %j is refused', (earlier, status, fields, refusal) => {
  branch.hold('item-1', rename('Devi'));
  for (const verdict of earlier) branch.decide(verdict);
  expect(branch.decide(status, fields, 'item-1')).toEqual(refusal);
});

describe('an applied unit', () => {
  test("is its officer's work, of the day on which it was saved", () => {
    branch.hold(
      'item-1',
      [...onboarding('hema'), create('loanAccount', 'loan-new', {...FIELDS.loanAccount, clientId})],
      {today: LAST_WEEK},
    );
    branch.decide('applied');
    expect(branch.book.get('client', 'client-hema').createdBy).toBe(OFFICER.id);
    expect(branch.book.get('loanAccount', 'loan-new').appliedOn).toBe(LAST_WEEK);
    expect(item('item-1')).toMatchObject({decidedBy: ADMIN.id, decidedAt: branch.context().at});
  });

  test('builds on the present version, and passes over what exists or is gone', () => {
    branch.hold('item-1', [rename('Devi'), ...onboarding('bina'), remove('visit', 'visit-gone')]);
    branch.save([update('client', clientId, {firstName: 'Usha'})]);
    const {version} = asha();
    branch.decide('applied');
    expect(asha()).toMatchObject({displayName: 'Usha Devi', version: version + 1});
  });

  test.each([
    [update('client', 'client-unknown', {lastName: 'Devi'}), {code: 'notFound'}],
    [sheetOf(TODAY, ASHA), {code: 'idTaken'}],
    [payment({loanAmount: 5}, ASHA.loanAccountId), {code: 'idTaken'}],
    [
      create('loanAccount', 'loan-new', {...FIELDS.loanAccount, clientId, principal: 1}),
      {code: 'amountOutOfRange', params: {min: 500, max: 5000}},
    ],
  ])('is refused where it cannot be carried out (%#)', (edits, refusal) => {
    branch.take(sheetOf(TODAY, BINA));
    branch.hold('item-1', edits);
    expect(branch.decide('applied')).toEqual(refusal);
  });

  test('posts a payment of an earlier day, and holds its excess again', () => {
    branch.hold('item-1', payment({loanAmount: 1200, date: LAST_WEEK}));
    branch.decide('applied');
    expect(branch.openItems).toMatchObject([{kind: 'overpayment', heldAmount: 200}]);
    expect(item('item-1').status).toBe('applied');
  });

  test('follows those that were saved before it, in whatever order they are decided', () => {
    const names = ['Devi', 'Kumari', 'Bai', 'Rani'];
    names.forEach((name, at) => branch.hold(name, rename(name), {at}));
    for (const id of names)
      branch.book.patch('reviewItem', id, {status: id === 'Rani' ? 'dismissed' : 'applied'});
    const unit = [
      ...['Kumari', 'Rani', 'Bai', 'Devi'].map(id => update('reviewItem', id)),
      update('client', 'Devi'),
    ];
    expect(releaseApplied(unit, branch.context(), () => branch.newId).released).toMatchObject(
      names.slice(0, 3).map(lastName => ({officerId: OFFICER.id, step: {record: {lastName}}})),
    );
  });
});

describe('a held upload', () => {
  beforeEach(() => {
    branch.hold('item-other', upload('file-two'));
    branch.hold('item-name', rename('Devi'));
    branch.hold('item-file', upload());
  });

  test("once applied is its officer's document", () => {
    branch.decide('applied', {}, 'item-file');
    expect(documentOrHeldFile(branch.book, 'file-one')).toMatchObject({
      officerId: OFFICER.id,
      uploadState: 'uploaded',
    });
  });

  test('can be looked at until it is decided', () => {
    expect(documentOrHeldFile(branch.book, 'file-one')).toMatchObject({id: 'file-one', clientId});
    branch.decide('dismissed', {}, 'item-file');
    expect(filesInReview(branch.book)).toMatchObject([{id: 'file-two'}]);
  });

  test.each([
    ['dismissed', undefined],
    ['applied', 'file-one'],
  ])('once %s leaves the photo that names it %s', (verdict, photoDocId) => {
    branch.save([update('client', clientId, {photoDocId: 'file-one'})]);
    branch.decide(verdict, {}, 'item-file');
    expect(asha().photoDocId).toBe(photoDocId);
  });

  test.each([
    ['item-file', undefined],
    ['item-other', 'file-one'],
    ['item-name', 'file-one'],
  ])('after %s is dismissed, a held edit sets the photo to %s', (id, photoDocId) => {
    branch.hold(
      'item-edit',
      update('client', clientId, {photoDocId: 'file-one', memberNumber: 'file-one'}),
    );
    branch.decide('dismissed', {}, id);
    branch.decide('applied', {}, 'item-edit');
    expect([asha().photoDocId, asha().memberNumber]).toEqual([photoDocId, 'file-one']);
  });
});

describe('a preview', () => {
  const preview = () => previewOf(branch.openItems, branch.newId, branch.context());

  test('names the first item that is refused, shows the others applied, and writes nothing', () => {
    branch.hold('item-1', update('client', clientId, {firstName: 'Usha', status: 'pending'}));
    branch.hold('item-2', rename('Devi'));
    branch.hold('item-3', remove('address', 'home-of-asha'));
    const {book, refused} = preview();
    expect(refused).toMatchObject({item: {id: 'item-1'}, problem: {code: 'statusOrder'}});
    expect([book.get('client', clientId).displayName, asha().displayName]).toEqual([
      'asha Devi',
      'asha Rao',
    ]);
    expect(book.get('reviewItem', 'item-2').status).toBe('applied');
  });

  test("says where a sheet's cash would go", () => {
    branch.take(sheetOf(TODAY, {...ASHA, ...cash(70)}));
    branch.hold(
      'item-1',
      sheetAgain('b', {...ASHA, ...cash(70)}, {...BINA, ...cash(1200)}, {...DEVI, ...cash(0, 20)}),
    );
    expect(destinationsOf(item('item-1'), preview())).toEqual({
      loans: 1000,
      savings: 20,
      alreadyPosted: 70,
      review: 200,
    });
  });
});

describe('where Aadhaar numbers are masked', () => {
  const card = {clientId: 'client-hema', type: 'nationalId', value: '999941057058'};
  beforeEach(() => {
    branch.save([create('branchSettings', SETTINGS_ID, {masksAadhaar: true})]);
    branch.hold('item-1', onboarding('hema').with(1, create('identifier', 'card-of-hema', card)));
  });

  test('held work keeps no whole one, and applies without a second card', () => {
    expect(JSON.stringify(item('item-1'))).not.toContain('99994105');
    expect(branch.decide('applied')).toBeUndefined();
    expect(branch.book.get('identifier', 'card-of-hema').value).toBe('XXXXXXXX7058');
  });

  test('nor does a held correction of a number that is held too', () => {
    branch.hold('item-2', update('identifier', 'card-of-hema', {value: '234123412346'}));
    expect(item('item-2').work[0].payload).toEqual({value: 'XXXXXXXX2346'});
  });
});
