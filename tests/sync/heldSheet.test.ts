import {earlierOnSameClients, reviewGroups, unappliedCreatorsOf} from '@field/core/review/groups';
import {destinationsOf} from '@field/core/review/preview';
import {onboarding} from '@field/core/testing/memoryBranch';
import {noteOn, reviewNotes} from '@field/offline/review/notes';
import {markDecisionsSeen, ownReviews} from '@field/offline/review/ownReviews';
import {previewApplying} from '@field/offline/review/preview';
import {creation, revision} from '@field/offline/store/edits';
import {toEdit} from '@field/offline/testing/toEdit';
import {branchForEachTest, CENTER, idsOf, saved} from '../lending/branch';
import {openPhone} from './rig';

const branch = branchForEachTest();

const groups = () => reviewGroups(branch.admin.store.book);
const groupOf = entity => groups().find(([{outline}]) => outline.entity === entity);

async function submitAfterHandOver(typed?) {
  const {admin, officer, server} = branch;
  server.clock.now += 1000;
  await officer.submit(typed);
  await admin.save(revision('center', CENTER, {officerId: server.colleague.id}));
  for (const each of [admin, officer, admin]) await each.sync();
}

async function decide([{id}], status) {
  await branch.admin.save(revision('reviewItem', id, {status, reason: 'Checked'}));
  await branch.admin.sync();
}

function destinations() {
  const sheet = groupOf('collectionSheet');
  return destinationsOf(sheet[0], previewApplying(sheet, branch.admin.store));
}

test("a held sheet is applied while an edit of its client's phone is undecided", async () => {
  const {admin, officer} = branch;
  await officer.save(revision('client', idsOf('asha').clientId, {phone: '9000000001'}));
  await submitAfterHandOver();
  expect(destinations()).toEqual({loans: 300, savings: 40, alreadyPosted: 0, review: 0});
  await decide(groupOf('collectionSheet'), 'applied');
  expect([admin.owed('asha'), admin.savings('asha')]).toEqual([900, 20]);
  expect(groups()).toEqual([groupOf('client')]);
});

test("a second sheet's preview tells what is posted already from what differs", async () => {
  await branch.admin.submit({gita: null});
  await submitAfterHandOver({bina: {collected: '60'}});
  expect(destinations()).toEqual({loans: 100, savings: 0, alreadyPosted: 140, review: 60});
});

test('dismissing a new client leaves the sheet with that client on it in the list', async () => {
  const {admin, officer} = branch;
  const {clientId, savingsAccountId} = idsOf('doja');
  await officer.save(...onboarding('doja', {centerId: CENTER}).map(toEdit));
  await officer.save(revision('client', clientId, {status: 'active'}));
  await officer.save(creation('savingsAccount', savingsAccountId, {clientId, meetingAmount: 90}));
  await submitAfterHandOver();
  await decide(groupOf('client'), 'dismissed');

  expect(groups()).toMatchObject([[{outline: {cash: 430}}]]);
  expect(destinations()).toEqual({loans: 300, savings: 40, alreadyPosted: 0, review: 90});
  await decide(groupOf('collectionSheet'), 'applied');
  expect(admin.owed('asha')).toBe(900);
  expect(groups()).toMatchObject([[{heldAmount: 90}]]);
  expect(unappliedCreatorsOf(groups()[0], admin.store.book)).toMatchObject([
    {status: 'dismissed', outline: {entity: 'client'}},
  ]);
});

test('a closing that held cash stands in the way of names that sheet', async () => {
  const {admin, officer} = branch;
  await submitAfterHandOver();
  const {id: recordId, version: baseVersion} = admin.store.book.get('client', 'client-devi');
  const payload = {status: 'closed', closeReason: 'Left'};
  const closing = {id: 'the-closing', entity: 'client', op: 'update', recordId, baseVersion};
  await officer.api.post('/sync/push', {changes: [{...closing, payload}]});
  await admin.sync();
  const group = groupOf('client');
  expect(previewApplying(group, admin.store).refused.problem.code).toBe('cashInReview');
  expect(earlierOnSameClients(group, admin.store.book)).toEqual(groupOf('collectionSheet'));
});

test.each(['applied', 'dismissed'])(
  'the officer is told once that a sheet was %s',
  async status => {
    const {store, sync, storage} = branch.officer;
    await submitAfterHandOver();
    await decide(groupOf('collectionSheet'), status);
    await sync();
    const {open, unseen} = ownReviews(store);
    expect([open, unseen]).toMatchObject([[], [{status, reason: 'Checked', outline: {cash: 340}}]]);
    expect(JSON.stringify(unseen)).not.toMatch(/rampur|asha/i);

    await saved(markDecisionsSeen(store));
    const again = (await openPhone(branch.server, branch.server.officer, storage)).store;
    expect([again.pendingChanges, ownReviews(again).unseen]).toEqual([[], []]);
    expect(noteOn(unseen[0], again).name).toBe('Rampur');
    await again.dropConfirmed();
    expect(again.localTables.all(reviewNotes)).toEqual([]);
  },
);

test('a sheet that release 0.1.0 held, with no outline, is decided and reported', async () => {
  const {admin, officer, server} = branch;
  await submitAfterHandOver();
  await server.database.db.updateTable('reviewItem').set({outline: null}).execute();
  await admin.store.startAfresh();
  await admin.sync();
  expect(groups()[0][0].outline).toBeUndefined();
  await decide(groups()[0], 'applied');
  await officer.sync();
  expect(admin.owed('asha')).toBe(900);
  expect(ownReviews(officer.store).unseen).toMatchObject([{outline: {cash: 340}}]);
});

test("after Keep server, a duplicate sheet's cash and its decision stay on the phone", async () => {
  const {admin, officer, server} = branch;
  await admin.submit();
  await officer.submit({bina: {collected: '60'}});
  for (const each of [admin, officer]) await each.sync();
  const {store} = officer;
  await saved(store.decide(store.pendingChanges[0], {kind: 'keepServer'}));
  await officer.sync();
  expect(ownReviews(store).open).toMatchObject([{heldAmount: 60}]);

  await branch.decide('dismissed');
  await officer.sync();
  const [item] = ownReviews(store).unseen;
  expect(item).toMatchObject({heldAmount: 60, decidedBy: server.admin.id, reason: 'Checked'});
  expect(noteOn(item, store)).toMatchObject({name: 'bina Rao', meetingDate: branch.today()});
});
