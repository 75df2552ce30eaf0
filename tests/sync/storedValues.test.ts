import {syncTransport} from '@field/offline/http/syncTransport';
import {draftTable, firstAnswers} from '@field/offline/onboarding/drafts';
import {openPhone, type Rig, startBranch} from './rig';

let rig: Rig;
beforeEach(async () => (rig = await startBranch()));
afterEach(() => rig.server.close());

const relaunch = () => openPhone(rig.server, rig.server.officer, rig.phone.storage);
const store = (key: string, value: unknown) =>
  rig.phone.storage.values.set(key, JSON.stringify(value));
const draftOf = (id: string) =>
  ({id, step: 'address', savedAt: 1, answers: firstAnswers(rig.phone.store.book, {})}) as const;

test('a draft with a damaged answer keeps its other answers', async () => {
  const draft = draftOf('first');
  store('shelf:clientDrafts:first', {
    ...draft,
    answers: {...draft.answers, personal: {firstName: 'Asha', lastName: 7}},
  });
  const {localTables} = (await relaunch()).store;
  const personal = {...draft.answers.personal, firstName: 'Asha'};
  expect(localTables.get(draftTable, 'first')!.answers).toEqual({...draft.answers, personal});
});

test('a value of the wrong shape is reported, reaches no screen, and is never overwritten', async () => {
  const key = 'shelf:clientDrafts:second';
  store('shelf:clientDrafts:first', draftOf('first'));
  store(key, {id: 'second', answers: 'Asha'});
  const phone = await relaunch();
  expect(phone.store.localTables.all(draftTable)).toEqual([draftOf('first')]);
  expect([...phone.store.unreadable]).toEqual([key]);
  await phone.save([draftTable.put(draftOf('second'))]);
  expect(phone.storage.values.get(`unreadable:${key}`)).toContain('Asha');
});

test('an updated app pulls, once, what the older one passed over', async () => {
  const [clientId] = await rig.admin.onboard(rig.centerId);
  await rig.admin.sync();
  const {cursor} = await syncTransport(rig.phone.api).pull();
  store('pull', {...rig.phone.store.pullState, cursor, protocol: undefined});
  const updated = await relaunch();
  expect(updated.store.book.get('center', rig.centerId)).toBeDefined();
  await updated.sync();
  expect(updated.store.book.get('client', clientId)).toBeDefined();
  expect((await relaunch()).store.pullState.cursor).toBe(cursor);
});
