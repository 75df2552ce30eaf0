import {
  CENTER,
  create,
  FIELDS,
  idsOf,
  MemoryBranch,
  OFFICER,
  onboarding,
  OTHER_CENTER,
  sheetOf,
  TODAY,
  update,
} from '../testing/memoryBranch';
import {duplicateBehind, forSurvivor, MERGED_PARTS, survivorFor, survivorOf} from './merge';

const [ASHA, DEVI, GITA] = ['asha', 'devi', 'gita'].map(name => idsOf(name).clientId);
const merging = (id: string, mergedIntoId: string | null) => [update('client', id, {mergedIntoId})];

let branch: MemoryBranch;
beforeEach(() => void (branch = new MemoryBranch()));

test('all her parts move, and she is closed and stops leading', () => {
  const {book} = branch;
  book.put('document', {id: 'photo-of-gita', version: 1, clientId: GITA, kind: 'photo'});
  branch.save([
    create('group', 'group-lotus', {centerId: CENTER, name: 'Lotus', leaderClientId: GITA}),
    update('client', GITA, {groupId: 'group-lotus', photoDocId: 'photo-of-gita'}),
    create('familyMember', 'son-of-gita', {clientId: GITA, name: 'Ram', relation: 'child'}),
    create('visit', 'visit-to-gita', {clientId: GITA, purpose: 'followUp', at: 1}),
  ]);
  branch.save(merging(GITA, ASHA));
  const countsOf = (id: string) => MERGED_PARTS.map(part => book.find(part, 'clientId', id).length);
  expect([countsOf(GITA), countsOf(ASHA)]).toEqual([
    [0, 0, 0, 0, 0],
    [2, 2, 1, 1, 1],
  ]);
  expect(book.get('address', 'home-of-asha').isPrimary).toBe(true);
  expect(book.get('address', 'home-of-gita')).toMatchObject({isPrimary: false, version: 2});
  expect(book.get('visit', 'visit-to-gita')).not.toHaveProperty('isPrimary');
  expect(book.get('client', ASHA)).toMatchObject({status: 'active', photoDocId: 'photo-of-gita'});
  expect(book.get('client', GITA).status).toBe('closed');
  expect(book.get('client', GITA)).not.toHaveProperty('photoDocId');
  expect(book.get('group', 'group-lotus')).not.toHaveProperty('leaderClientId');
});

test('a merge keeps its reason, and excuses no other rule', () => {
  const withFields = (fields: object) => [update('client', GITA, {mergedIntoId: ASHA, ...fields})];
  branch.save([update('client', ASHA, {memberNumber: '7'})]);
  expect(branch.attempt(withFields({memberNumber: '7'})).code).toBe('memberNumberTaken');
  branch.save(withFields({closeReason: 'Duplicate'}));
  expect(branch.book.get('client', GITA)).toMatchObject({
    status: 'closed',
    closeReason: 'Duplicate',
  });
});

test('the client who stays keeps her own photo', () => {
  for (const id of [ASHA, GITA]) branch.save([update('client', id, {photoDocId: `photo-${id}`})]);
  branch.save(merging(GITA, ASHA));
  expect(branch.book.get('client', ASHA).photoDocId).toBe(`photo-${ASHA}`);
});

test('a duplicate with money on record is refused, even where the lines are not at hand', () => {
  const {savingsAccountId} = idsOf('devi');
  branch.save(sheetOf(TODAY, {clientId: DEVI, savingsAccountId, savingsAmount: 20}));
  for (const {id} of branch.book.all('ledgerLine')) branch.book.forget('ledgerLine', id);
  for (const id of [ASHA, DEVI])
    expect(branch.attempt(merging(id, GITA)).code).toBe('duplicateHasLedger');
  branch.book.put('ledgerLine', {id: 'line-of-gita', version: 1, clientId: GITA});
  expect(branch.attempt(merging(GITA, ASHA)).code).toBe('duplicateHasLedger');
});

test('only an administrator merges, two clients who exist, and never with a loan under way', () => {
  const field = 'mergedIntoId';
  expect(branch.attempt(merging(GITA, ASHA), {actor: OFFICER})).toEqual({code: 'forbidden', field});
  expect(branch.attempt(onboarding('hema', {mergedIntoId: ASHA}))).toEqual({
    code: 'forbidden',
    field,
  });
  expect(branch.attempt(merging(GITA, GITA))).toEqual({code: 'mergeWithSelf', field});
  expect(branch.attempt(merging(GITA, 'client-nobody'))).toEqual({code: 'notFound', field});
  branch.save([create('loanAccount', 'loan-of-gita', {...FIELDS.loanAccount, clientId: GITA})]);
  expect(branch.attempt(merging(GITA, ASHA)).code).toBe('loanOpen');
});

test('a merge is final, and leads on through later ones', () => {
  branch.save(merging(GITA, DEVI));
  for (const edits of [
    merging(GITA, null),
    merging(GITA, ASHA),
    merging(DEVI, GITA),
    [update('client', GITA, {status: 'active'})],
  ]) {
    expect(branch.attempt(edits).code).toBe('alreadyMerged');
  }
  branch.save(merging(DEVI, ASHA));
  expect([GITA, DEVI, ASHA].map(id => survivorOf(branch.book, id))).toEqual([ASHA, ASHA, ASHA]);
});

test.each([
  [update('client', GITA, {phone: '1'}), 2, true],
  [create('visit', 'new-visit', {clientId: GITA}), 0, true],
  [update('group', 'any-group', {leaderClientId: GITA}), 1, true],
  [update('savingsAccount', 'savings-gita', {meetingAmount: 5}), 1, true],
  [update('address', 'home-of-gita', {}), 1, true],
  [update('address', 'home-of-gita', {}), 2, false],
  [create('address', 'home-of-gita', {}), 0, false],
  [update('address', 'home-of-asha', {}), 0, false],
  [create('collectionEntry', 'new-entry', {clientId: GITA}), 0, false],
  [merging(GITA, DEVI)[0], 2, false],
])('%j on version %i is late work: %s', (edit, baseVersion, isLate) => {
  branch.save([create('savingsAccount', 'savings-gita', {clientId: GITA})]);
  branch.save(merging(GITA, ASHA));
  expect(duplicateBehind({...edit, id: 'late', baseVersion}, branch.book)?.id).toBe(
    isLate ? GITA : undefined,
  );
});

test('held work names the client who stayed', () => {
  branch.save(merging(GITA, ASHA));
  const redirected = edit => forSurvivor(edit, branch.book);
  expect(redirected(update('client', GITA, {phone: '1'}))).toEqual(
    update('client', ASHA, {phone: '1'}),
  );
  const rowOf = (clientId: string) => [create('collectionEntry', 'late-row', {clientId})];
  expect([GITA, DEVI].map(id => survivorFor(rowOf(id), branch.book)?.id)).toEqual([
    ASHA,
    undefined,
  ]);
  const visit = (clientId: string) => create('visit', GITA, {clientId, centerId: CENTER});
  expect(redirected(visit(GITA))).toEqual(visit(ASHA));
});

describe('a transfer request', () => {
  const fields = {type: 'voterId', value: 'gita 4821', name: 'Geeta', centerId: OTHER_CENTER};
  const asking = (more?: object) =>
    branch.attempt([create('transferRequest', 'request-1', {...fields, ...more})], {
      actor: OFFICER,
    });
  const deciding = (status: string) => update('transferRequest', 'request-1', {status});

  test('is decided only by an administrator, and once', () => {
    expect(asking({status: 'granted'})).toEqual({code: 'forbidden', field: 'status'});
    expect(asking()).toBeUndefined();
    expect(branch.attempt([deciding('declined')], {actor: OFFICER}).code).toBe('forbidden');
    branch.save([deciding('declined')]);
    expect(branch.book.get('transferRequest', 'request-1').officerId).toBe(OFFICER.id);
    expect(branch.attempt([deciding('open')]).code).toBe('alreadyDecided');
  });

  test('is granted only together with the move', () => {
    asking();
    expect(branch.attempt([deciding('granted')]).code).toBe('transferNotMade');
    expect(
      branch.attempt([deciding('granted'), update('client', GITA, {centerId: OTHER_CENTER})]),
    ).toBeUndefined();
  });
});
