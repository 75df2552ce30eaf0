import {creation, deletion, revision} from '@field/offline/store/edits';
import {pullChanges} from '@field/server/feed/pull';
import {clientWork} from '@field/server/testing/clientWork';
import {openPhone, type Rig, startBranch} from './rig';

let rig: Rig;
beforeEach(async () => void (rig = await startBranch()));
afterEach(() => rig.server.close());

async function syncAll() {
  for (const each of [rig.admin, rig.phone, rig.colleague, rig.admin]) await each.sync();
}

/** The officer's duplicate, and the client who is to stay. */
async function twoRecords(where: 'same center' | 'other center') {
  const {phone, colleague, centerId, otherCenterId} = rig;
  const [duplicateId, cardId, homeId] = await phone.onboard(centerId);
  const [survivorId] = await (where === 'same center'
    ? phone.onboard(centerId)
    : colleague.onboard(otherCenterId));
  await syncAll();
  async function merge() {
    await rig.admin.save([revision('client', duplicateId, {mergedIntoId: survivorId})]);
    await rig.admin.sync();
  }
  return {duplicateId, cardId, homeId, survivorId, merge};
}

async function applyAll() {
  const items = rig.admin.store.book.find('reviewItem', 'status', 'open');
  await rig.admin.save(
    items.map(({id}) => revision('reviewItem', id, {status: 'applied', reason: 'Hers'})),
  );
  await syncAll();
  expect(rig.admin.stuck()).toEqual([]);
  return items;
}

const ownerOf = ({store}, cardId: string) => store.book.get('identifier', cardId)?.clientId;

test('her records leave one officer for the other, also on a new phone', async () => {
  const {duplicateId, cardId, survivorId, merge} = await twoRecords('other center');
  await merge();
  await syncAll();
  const fresh = await openPhone(rig.server, rig.server.officer);
  await fresh.sync();
  expect([rig.phone, fresh, rig.colleague, rig.admin].map(each => ownerOf(each, cardId))).toEqual([
    undefined,
    undefined,
    survivorId,
    survivorId,
  ]);
  expect(fresh.store.book.all('address')).toEqual([]);
  expect(fresh.store.book.get('client', duplicateId).status).toBe('closed');
});

test.each(['same center', 'other center'] as const)(
  'no page takes away a record that moved within reach: %s',
  async where => {
    const {cardId, merge} = await twoRecords(where);
    const {database, admin, clock} = rig.server;
    const pull = (since?: string, pageRows?: number) =>
      pullChanges(database, {...admin, active: true}, since, clock.now, {pageRows});
    const pages = [await pull()];
    await merge();
    do pages.push(await pull(pages.at(-1).cursor, 1));
    while (pages.at(-1).more);
    expect(pages.length).toBeGreaterThan(2);
    expect(pages.flatMap(page => page.removed)).toEqual([]);
    expect(pages.slice(1).flatMap(page => page.records.map(row => row.id))).toContain(cardId);
  },
);

test.each(['same center', 'other center'] as const)(
  'late work goes to review, and then to the client who stayed: %s',
  async where => {
    const {duplicateId: clientId, cardId, homeId, survivorId, merge} = await twoRecords(where);
    const {phone, admin} = rig;
    await phone.save([revision('client', clientId, {phone: '9876543210'})]);
    await phone.save(newId => [
      creation('familyMember', newId(), {clientId, name: 'Ram', relation: 'spouse'}),
    ]);
    await phone.save([revision('address', homeId, {landmark: 'Well'})]);
    await phone.save(newId => [
      creation('identifier', newId(), {clientId, type: 'voterId', value: 'ABC1234567'}),
      deletion('identifier', cardId),
    ]);
    await merge();
    await syncAll();
    expect(phone.stuck()).toEqual([]);
    expect(admin.store.book.get('address', homeId).landmark).toBeUndefined();

    expect(await applyAll()).toHaveLength(4);
    const {book} = admin.store;
    expect(book.get('client', survivorId).phone).toBe('+919876543210');
    expect(book.all('familyMember')).toMatchObject([{clientId: survivorId}]);
    expect(book.get('address', homeId)).toMatchObject({clientId: survivorId, landmark: 'Well'});
    expect(book.all('identifier').map(card => card.clientId)).toEqual([survivorId, survivorId]);
  },
);

test('a moved record is edited as usual by one who has seen the merge, and by nobody else', async () => {
  const {homeId, merge} = await twoRecords('other center');
  await merge();
  await syncAll();
  await rig.colleague.save([revision('address', homeId, {landmark: 'Well'})]);
  await syncAll();
  expect(rig.admin.store.book.get('address', homeId).landmark).toBe('Well');
  expect(
    await clientWork(rig.server).change(rig.server.officer, 'address', homeId, {landmark: 'Tank'}),
  ).toBe('notFound');
});

test('her late cash is held by itself, and then saved for the client who stayed', async () => {
  const {duplicateId, survivorId, merge} = await twoRecords('same center');
  const {phone, admin, centerId} = rig;
  const accounts = new Map<string, string>();
  for (const clientId of [duplicateId, survivorId]) {
    await phone.save([revision('client', clientId, {status: 'active'})]);
    accounts.set(
      clientId,
      (await phone.save(newId => [creation('savingsAccount', newId(), {clientId})]))[0],
    );
  }
  await syncAll();
  await phone.save(newId => {
    const sheetId = newId();
    const row = {sheetId, dueAmount: 0, collectedAmount: 0, savingsAmount: 20, attended: true};
    return [
      creation('collectionSheet', sheetId, {
        centerId,
        meetingDate: '2027-03-10',
        status: 'submitted',
      }),
      ...[...accounts].map(([clientId, savingsAccountId]) =>
        creation('collectionEntry', newId(), {...row, clientId, savingsAccountId}),
      ),
    ];
  });
  await merge();
  await syncAll();
  const balances = () =>
    [...accounts.values()].map(id => admin.store.book.get('savingsAccount', id).balance);
  expect(balances()).toEqual([0, 20]);
  expect(await applyAll()).toMatchObject([{kind: 'staleRow', heldAmount: 20}]);
  expect(balances()).toEqual([0, 40]);
});
