import {JPEG_BYTES} from '@field/server/testing/oneClient';
import {
  call,
  documentForm,
  expectOk,
  onboarding,
  outcomesOf,
  pullInto,
  push,
  unitOf,
} from './support/calls';
import {servingBranch} from './support/deployment';

const WRITERS = 4;
const ROUNDS = 15;

test('two processes skip no row, post nothing twice and admit no duplicate identifier', async () => {
  const {start, server, rows, admin, officer} = await servingBranch();
  const urls = [server.url, (await start()).url];
  const [clientId, savingsAccountId] = ['client-saver', 'savings-1'];
  const opening = unitOf(
    'opening',
    {
      entity: 'client',
      recordId: clientId,
      op: 'update',
      baseVersion: 1,
      payload: {status: 'active'},
    },
    {entity: 'savingsAccount', recordId: savingsAccountId, payload: {clientId}},
  );
  expectOk(await push(urls[0], officer, [...onboarding('saver'), ...opening]));

  async function write(writer: number) {
    for (let round = 0; round < ROUNDS; round++) {
      const name = `${writer}-${round}`;
      const payload = {
        ...{clientId, savingsAccountId, kind: 'payment', savingsAmount: 10},
        ...{date: '2020-01-01', reason: 'Paid at the branch'},
      };
      const deposit = unitOf(name, {entity: 'ledgerLine', recordId: `deposit-${name}`, payload});
      const [rivals, repeats] = await Promise.all([
        Promise.all(
          urls.map((url, side) => push(url, officer, onboarding(`${name}-${side}`, `R${name}K77`))),
        ),
        Promise.all(urls.map(url => push(url, admin, deposit))),
      ]);
      const outcomes = rivals.flatMap(outcomesOf).filter(outcome => outcome !== 'waiting');
      expect(outcomes.sort()).toEqual(['duplicateIdentifier', 'ok', 'ok', 'ok']);
      repeats.forEach(expectOk);
    }
  }

  let isWriting = true;
  async function read(first: number) {
    const seen = new Map<string, any>();
    let cursor = '';
    for (let turn = first; isWriting; turn++) {
      cursor = await pullInto(seen, urls[turn % 2], officer, cursor);
    }
    await pullInto(seen, urls[first], officer, cursor);
    return seen;
  }

  const readers = Promise.all([read(0), read(1)]);
  const writers = Array.from({length: WRITERS}, (_, writer) => write(writer));
  await Promise.all(writers).finally(() => (isWriting = false));

  const afresh = new Map<string, any>();
  await pullInto(afresh, urls[0], officer);
  for (const seen of await readers) expect(seen).toEqual(afresh);
  expect(await rows('identifier')).toHaveLength(WRITERS * ROUNDS + 1);
  expect(afresh.get(savingsAccountId).data.balance).toBe(WRITERS * ROUNDS * 10);

  const {body} = await call(urls[0], officer, 'POST', '/documents', documentForm({clientId}));
  expect((await call(urls[1], officer, 'GET', `/documents/${body.fileKey}`)).body).toEqual(
    JPEG_BYTES,
  );
});
