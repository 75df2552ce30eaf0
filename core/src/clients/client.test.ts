import {newDraft} from '../collections/sheetDraft';
import {
  BRANCH,
  CENTER,
  create,
  FIELDS,
  idsOf,
  MemoryBranch,
  NEXT_WEEK,
  OFFICER,
  onboarding,
  OTHER_CENTER,
  sheetOf,
  TODAY,
  update,
} from '../testing/memoryBranch';

const [ASHA, DEVI, GITA] = ['asha', 'devi', 'gita'].map(idsOf);
const CLOSED = {status: 'closed', closeReason: 'Moved away'};

let branch: MemoryBranch;
beforeEach(() => void (branch = new MemoryBranch()));

const change = (fields, {clientId} = GITA, setting?) =>
  branch.attempt([update('client', clientId, fields)], setting);
const gita = () => branch.book.get('client', GITA.clientId);

test('a client is named, dated and credited to the officer who onboarded her', () => {
  branch.save(onboarding('Uma'), {actor: OFFICER});
  expect(change({lastName: 'Devi'}, idsOf('Uma'), {at: 7})).toBeUndefined();
  expect(branch.book.get('client', 'client-Uma')).toMatchObject({
    displayName: 'Uma Devi',
    status: 'pending',
    createdBy: OFFICER.id,
    updatedAt: 7,
  });
});

test('an onboarding starts as pending, with an identifier and an address', () => {
  const [client, card, home] = onboarding('uma');
  expect(branch.attempt([client, home])).toEqual({code: 'needsIdentifier'});
  expect(branch.attempt([client, card])).toEqual({code: 'needsAddress'});
  expect(branch.attempt(onboarding('uma', {status: 'active'}))).toEqual({
    code: 'startsPending',
    field: 'status',
  });
});

const outOfRange = age => ({
  code: 'ageOutOfRange',
  field: 'dateOfBirth',
  params: {age, min: 18, max: 75},
});

test.each([
  ['2009-03-10', undefined],
  ['2009-03-11', outOfRange(17)],
  ['1951-03-11', undefined],
  ['1951-03-10', outOfRange(76)],
  [NEXT_WEEK, {code: 'inTheFuture', field: 'dateOfBirth'}],
])('a client born on %s', (dateOfBirth, refusal) => expect(change({dateOfBirth})).toEqual(refusal));

test('a client who has since turned 76 can still be edited', () => {
  expect(change({lastName: 'Devi'}, GITA, {today: '2070-01-01'})).toBeUndefined();
});

test('only an active client cannot go back to pending', () => {
  expect(change({status: 'pending'})).toEqual({code: 'statusOrder'});
  expect([change(CLOSED), change({status: 'pending'})]).toEqual([undefined, undefined]);
});

test('a client has a reason for as long as she is closed', () => {
  const needsReason = {code: 'closeNeedsReason', field: 'closeReason'};
  expect(change({status: 'closed'})).toEqual(needsReason);
  change(CLOSED);
  expect(gita()).toMatchObject(CLOSED);
  expect(change({closeReason: null})).toEqual(needsReason);
  change({status: 'active'});
  expect(gita()).not.toHaveProperty('closeReason');
});

test('one open application among rejected ones keeps a client open', () => {
  const apply = id => create('loanAccount', id, {...FIELDS.loanAccount, clientId: GITA.clientId});
  const reject = id => update('loanAccount', id, {status: 'rejected', rejectReason: 'Too soon'});
  for (const edit of [apply('loan-first'), reject('loan-first'), apply('loan-second')])
    branch.save([edit]);
  expect(change(CLOSED)).toEqual({code: 'loanOpen'});
  branch.save([reject('loan-second')]);
  expect(change(CLOSED)).toBeUndefined();
});

test('savings in any of her accounts keep a client open', () => {
  const empty = branch.book.get('savingsAccount', DEVI.savingsAccountId);
  branch.book.put('savingsAccount', {...empty, id: 'savings-second', balance: 0.01});
  expect(change(CLOSED, DEVI)).toEqual({code: 'savingsRemain'});
});

test("a client's own cash in review keeps her open, and no other held work does", () => {
  const visit = create('visit', 'visit-held', {clientId: DEVI.clientId});
  const work = [...sheetOf(TODAY, GITA), visit];
  branch.book.put('reviewItem', {id: 'change-held', version: 1, status: 'open', work});
  // An officer's phone has the item without its work.
  branch.book.put('reviewItem', {id: 'change-unseen', version: 1, status: 'open'});
  expect([change(CLOSED), change(CLOSED, DEVI)]).toEqual([{code: 'cashInReview'}, undefined]);
});

test("a client's own cash on an open sheet keeps her open", () => {
  const openSheets = [newDraft(branch.book, BRANCH, CENTER, TODAY)];
  expect(change(CLOSED, DEVI, {openSheets})).toEqual({
    code: 'cashOnOpenSheet',
    params: {center: 'Rampur'},
  });
  expect(change(CLOSED, GITA, {openSheets})).toBeUndefined();
});

test('so does a repayment on an open sheet, of a loan that was paid off meanwhile', () => {
  const draft = newDraft(branch.book, BRANCH, CENTER, NEXT_WEEK);
  branch.save(sheetOf(TODAY, {...ASHA, collectedAmount: 1000}));
  const closeWith = collected =>
    change(CLOSED, ASHA, {
      openSheets: [{...draft, rows: [{...draft.rows[0], collected, savings: '0'}]}],
    })?.code;
  expect([closeWith('100'), closeWith('0')]).toEqual(['cashOnOpenSheet', undefined]);
});

test('only a closed client can be in a closed center', () => {
  const centerClosed = {code: 'centerClosed', field: 'centerId'};
  branch.save([update('center', OTHER_CENTER, {closed: true})]);
  expect(change({centerId: OTHER_CENTER})).toEqual(centerClosed);
  expect(change({centerId: OTHER_CENTER, ...CLOSED})).toBeUndefined();
  expect(change({status: 'active'})).toEqual(centerClosed);
});

describe('the leader of a group', () => {
  const leaderId = () => branch.book.get('group', 'group-near').leaderClientId;

  beforeEach(() =>
    branch.save([
      create('group', 'group-near', {
        centerId: CENTER,
        name: 'Lotus',
        leaderClientId: GITA.clientId,
      }),
      create('group', 'group-far', {centerId: OTHER_CENTER, name: 'Rose'}),
      ...[GITA, ASHA].map(({clientId}) => update('client', clientId, {groupId: 'group-near'})),
    ]),
  );

  test("cannot join another center's group", () => {
    expect(change({groupId: 'group-far'})).toEqual({code: 'groupOfOtherCenter', field: 'groupId'});
  });

  test.each([
    [{lastName: 'Devi'}, 'group-near', GITA.clientId],
    [{groupId: null}, undefined, undefined],
    [{centerId: OTHER_CENTER}, undefined, undefined],
    [{centerId: OTHER_CENTER, groupId: 'group-far'}, 'group-far', undefined],
    [CLOSED, 'group-near', undefined],
  ])('given %j is in %s, and hers is led by %s', (fields, groupId, leader) => {
    expect([change(fields), gita().groupId, leaderId()]).toEqual([undefined, groupId, leader]);
  });

  test('stays when a new client joins', () => {
    branch.save(onboarding('uma', {groupId: 'group-near'}));
    expect(leaderId()).toBe(GITA.clientId);
  });

  test('stays when another member leaves', () => {
    expect([change({groupId: null}, ASHA), leaderId()]).toEqual([undefined, GITA.clientId]);
  });
});
