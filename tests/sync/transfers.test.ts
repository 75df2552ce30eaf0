import {creation, revision} from '@field/offline/store/edits';
import {type Rig, startBranch} from './rig';

let rig: Rig;
let clientId: string;
let heard: string[];

beforeEach(async () => {
  rig = await startBranch();
  [clientId] = await rig.colleague.onboard(rig.otherCenterId, 'K1234567');
  await rig.colleague.sync();
  heard = [];
  for (const method of ['get', 'post']) {
    const send = rig.phone.api[method];
    rig.phone.api[method] = async (...request) => {
      const reply = await send(...request);
      heard.push(JSON.stringify(reply));
      return reply;
    };
  }
});
afterEach(() => rig.server.close());

async function ask(value: string) {
  const fields = {type: 'passport', value, name: 'Gita Rao', centerId: rig.centerId} as const;
  const [id] = await rig.phone.save(newId => [creation('transferRequest', newId(), fields)]);
  for (const each of [rig.phone, rig.admin, rig.colleague]) await each.sync();
  return id;
}

async function decide(...edits) {
  await rig.admin.save(edits);
  for (const each of [rig.admin, rig.phone, rig.colleague]) await each.sync();
}

test('a request and its refusal reveal nothing of the client, not even that there is one', async () => {
  const ids = [await ask('K1234567'), await ask('K7654321')];
  await decide(...ids.map(id => revision('transferRequest', id, {status: 'declined'})));
  const [held, free] = ids.map(id => rig.phone.store.book.get('transferRequest', id));
  expect(held).toEqual({...free, id: held.id, value: 'K1234567', status: 'declined'});
  expect(heard.join()).toContain('Gita Rao');
  for (const secret of [clientId, rig.otherCenterId, '"Asha'])
    expect(heard.join()).not.toContain(secret);
  expect(rig.colleague.store.book.all('transferRequest')).toEqual([]);
});

test('granting it moves the client to the officer who asked', async () => {
  const id = await ask('K1234567');
  await decide(
    revision('client', clientId, {centerId: rig.centerId}),
    revision('transferRequest', id, {status: 'granted'}),
  );
  const {book} = rig.phone.store;
  expect(book.get('transferRequest', id).status).toBe('granted');
  expect(book.all('identifier')).toMatchObject([{clientId, value: 'K1234567'}]);
  expect(rig.colleague.store.book.all('client')).toEqual([]);
});
