import {
  CENTER,
  create,
  FIELDS,
  OFFICER,
  onboarding,
  OTHER_CENTER,
  remove,
  sheetOf,
  TODAY,
  update,
} from '../testing/memoryBranch';
import {ASHA, BINA, cash, MemoryServer} from '../testing/memoryServer';
import {dependenciesOf} from './dependencies';
import {
  decidedTogether,
  earlierOnSameClients,
  mattersToReview,
  partsOf,
  reviewGroups,
  unappliedCreatorsOf,
} from './groups';

const {clientId} = ASHA;
const HEMA = {clientId: 'client-hema'};
const asha = fields => update('client', clientId, fields);
const address = fields =>
  create('address', 'address-new', {...FIELDS.address, clientId, ...fields});
const card = (owner = clientId) =>
  create('identifier', 'card-new', {clientId: owner, type: 'passport', value: 'P1234567'});
const savings = (owner = ASHA) =>
  create('savingsAccount', 'savings-new', {clientId: owner.clientId});
const FILE = create('document', 'file-one', {
  clientId,
  kind: 'photo',
  fileKey: 'key',
  mime: 'image/jpeg',
  sizeBytes: 9,
});

let branch: MemoryServer;
beforeEach(() => void (branch = new MemoryServer()));

/** Holds each unit under its key, a moment after the one before. */
const hold = units =>
  Object.entries(units).forEach(([id, edits], at) =>
    branch.hold(id, edits, {at: branch.context().at + at}),
  );
const items = (...ids) => ids.map(id => branch.book.get('reviewItem', id));
const idsIn = list => list.map(({id}) => id).join(' ');
const groups = () => reviewGroups(branch.book).map(idsIn);
const order = () => idsIn(dependenciesOf(OFFICER.id, branch.book).inOrder);

test.each([
  [
    'an edit of a new client',
    onboarding('hema'),
    update('client', HEMA.clientId, {lastName: 'Bai'}),
  ],
  ["a new client's card", onboarding('hema'), card(HEMA.clientId)],
  ['an edit of the same field', asha({lastName: 'Bai'}), asha({lastName: 'Devi'})],
  ['a group after a move', asha({centerId: OTHER_CENTER}), asha({groupId: 'group-one'})],
  [
    'a second primary address',
    address({isPrimary: true}),
    update('address', 'home-of-asha', {isPrimary: true}),
  ],
  ["deleting a card's predecessor", card(), remove('identifier', 'card-of-asha')],
  ["deleting an address's predecessor", address({}), remove('address', 'home-of-asha')],
  [
    'deleting what was edited',
    update('group', 'group-one', {name: 'Rose'}),
    remove('group', 'group-one'),
  ],
  ['savings after an activation', asha({status: 'active'}), savings()],
  [
    'a loan after an activation',
    asha({status: 'active'}),
    create('loanAccount', 'loan-new', {...FIELDS.loanAccount, clientId}),
  ],
  [
    'a leader who has just joined',
    asha({groupId: 'group-one'}),
    update('group', 'group-one', {leaderClientId: clientId}),
  ],
])('%s waits for the earlier unit', (_, first, second) => {
  hold({first, second});
  expect(groups()).toEqual(['first second']);
  expect(branch.decide('applied', {}, 'second')).toEqual({code: 'earlierReviewOpen'});
  expect(branch.decide('dismissed', {}, 'second')).toBeUndefined();
});

test.each([
  ['an edit of another field', asha({lastName: 'Bai'}), asha({groupId: 'group-one'})],
  [
    'an address that is not primary',
    address({}),
    update('address', 'home-of-asha', {isPrimary: true}),
  ],
  ["deleting another client's card", card(), remove('identifier', 'card-of-bina')],
  ['an edit of another card', card(), update('identifier', 'card-of-asha', {expiry: TODAY})],
  [
    'deleting another group',
    update('group', 'group-one', {name: 'Rose'}),
    remove('group', 'group-two'),
  ],
  ['a card after an activation', asha({status: 'active'}), card()],
  ['an activation after savings', savings(), asha({status: 'active'})],
  ["a new client's cash", onboarding('hema'), sheetOf(TODAY, {...HEMA, ...cash(0, 20)})],
])('%s stands alone', (_, first, second) => {
  hold({first, second});
  expect(groups()).toEqual(['first', 'second']);
});

test('a unit follows what it names or was saved after, although the clock was set back', () => {
  hold({
    edit: {...asha({lastName: 'Bai'}), after: ['card']},
    card: card(HEMA.clientId),
    hema: onboarding('hema'),
    last: address({}),
  });
  expect(order()).toBe('hema card edit last');
});

test.each(['a b c d', 'd c b a', 'c a d b'])(
  'units of one instant, held as %s, go by client, version and id',
  ids => {
    const units = {
      a: savings(),
      b: card(),
      c: {...asha({lastName: 'Bai'}), baseVersion: 3},
      d: {...asha({status: 'active'}), baseVersion: 2},
    };
    for (const id of ids.split(' ')) branch.hold(id, units[id]);
    expect(order()).toBe('d c a b');
  },
);

test("the list has every officer's open groups and held cash, oldest first, and then transfer requests", () => {
  branch.hold('late', asha({lastName: 'Bai'}), {at: 9});
  branch.hold('decided', card(), {at: 1});
  branch.hold('colleague', asha({lastName: 'Devi'}), {
    at: 9,
    actor: {...OFFICER, id: 'officer-meena'},
  });
  const [sheet, row] = sheetOf(TODAY, {...ASHA, ...cash(1200)});
  branch.take([sheet, {...row, id: 'overpaid'}], {at: 5});
  branch.take(
    create('transferRequest', 'request', {
      type: 'passport',
      value: 'P1234567',
      name: 'Hema',
      centerId: CENTER,
    }),
  );
  branch.decide('dismissed', {}, 'decided');
  expect(mattersToReview(branch.book).map(matter => idsIn([matter].flat()))).toEqual([
    'overpaid',
    'colleague',
    'late',
    'request',
  ]);
});

describe('a new client with later work', () => {
  beforeEach(() =>
    hold({
      hema: onboarding('hema'),
      savings: savings(HEMA),
      amount: update('savingsAccount', 'savings-new', {meetingAmount: 30}),
      card: card(HEMA.clientId),
      cash: sheetOf(TODAY, {...HEMA, savingsAccountId: 'savings-new', ...cash(0, 30)}),
    }),
  );

  test.each([
    ['amount', 'applied', 'hema savings amount'],
    ['hema', 'applied', 'hema'],
    ['savings', 'dismissed', 'savings amount'],
    ['hema', 'dismissed', 'hema savings amount card'],
  ])('%s is %s together with %s', (id, verdict, together) => {
    expect(idsIn(decidedTogether(items(id), verdict, branch.book))).toBe(together);
  });

  test('once applied, holds up nothing', () => {
    expect(groups()).toEqual(['hema savings amount card', 'cash']);
    branch.decide('applied', {}, 'hema');
    expect(groups()).toEqual(['savings amount', 'card', 'cash']);
    expect(branch.decide('applied', {}, 'card')).toBeUndefined();
  });

  test('once dismissed, takes along all but cash, and those may still be dismissed by name', () => {
    branch.decide('dismissed', {}, 'hema');
    expect(groups()).toEqual(['cash']);
    expect(items('amount')).toMatchObject([{status: 'dismissed', reason: 'Checked'}]);
    expect(branch.decide('applied', {}, 'card')).toEqual({code: 'alreadyDecided'});
    expect(branch.decide('dismissed', {}, 'card')).toBeUndefined();
  });

  test('takes nothing along if she has reached the books in another way', () => {
    branch.save(onboarding('hema'));
    branch.decide('dismissed', {}, 'hema');
    expect(groups()).toEqual(['savings amount', 'card', 'cash']);
  });

  test('is what her cash lacks first, and then her account', () => {
    const lacking = (...ids) => idsIn(unappliedCreatorsOf(items(...ids), branch.book));
    expect([lacking('cash'), lacking('hema', 'savings')]).toEqual(['hema', '']);
    branch.decide('applied', {}, 'hema');
    expect(lacking('cash')).toBe('savings');
  });
});

test.each([
  [[asha({photoDocId: 'file-one'})], 'file', 'edit file'],
  [[update('identifier', 'card-of-asha', {scanDocId: 'file-one'})], 'file', 'edit file'],
  [[asha({photoDocId: 'file-one', lastName: 'Bai'})], 'edit file', 'file'],
  [[asha({photoDocId: 'file-one'}), remove('document', 'file-old')], 'edit file', 'file'],
])('an upload is one part with an edit that only attaches it (%#)', (edit, parts, together) => {
  hold({edit, file: FILE});
  expect(reviewGroups(branch.book).map(partsOf).map(idsIn)).toEqual([parts]);
  expect(idsIn(decidedTogether(items('file'), 'dismissed', branch.book))).toBe(together);
});

test('the earlier items on the same client may explain a refusal', () => {
  branch.hold('earlier', sheetOf(TODAY, ASHA, BINA), {at: 1});
  branch.hold('other', remove('identifier', 'card-of-bina'), {at: 1});
  branch.hold('first', asha({lastName: 'Bai'}), {at: 2});
  branch.hold('second', [asha({lastName: 'Devi'}), remove('group', 'group-one')], {at: 3});
  branch.hold('beside', remove('identifier', 'card-of-asha'), {at: 3});
  branch.hold('nobody', remove('group', 'group-two'), {at: 3});
  branch.hold('later', card(), {at: 4});
  expect(idsIn(earlierOnSameClients(items('first', 'second'), branch.book))).toBe('earlier beside');
});
