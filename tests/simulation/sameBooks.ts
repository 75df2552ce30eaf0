import assert from 'node:assert/strict';
import {isUnaccepted} from '@field/offline/store/pendingChange';
import type {SimulatedServer} from './server';
import type {World} from './world';

/** Every record with its version, tombstones included, and the history of who changed what. */
async function booksOf(server: SimulatedServer) {
  const {book, history} = await server.inspect();
  const records = book.ownRecords().map(([entity, byId]) => [entity, Object.fromEntries(byId)]);
  const changes = history
    .sort((a, b) => a.seq - b.seq || a.position - b.position)
    .map(({seq, position, ...change}) => change);
  return {...Object.fromEntries(records), changes};
}

/** Restores a branch at rest. Its phones return in any order, over bad links, and nobody decides. */
export async function checkRestoreGivesSameBooks(world: World) {
  const {server, phones, random} = world;
  const before = await booksOf(server);
  await world.restore();
  world.hasLinkFaults = true;
  for (let turn = 0; turn < 6; turn++) {
    const phone = random.pick(phones);
    const isKilled = random.chance(0.2);
    if (isKilled) phone.failWritesAfter(random.int(0, 4));
    await phone.sync();
    if (isKilled) await phone.launch();
  }
  world.hasLinkFaults = false;
  for (const phone of [...phones, ...phones, ...phones]) await phone.sync();
  assert.deepEqual(await booksOf(server), before, 'A restore gives back the same books');
  for (const {store} of phones) {
    assert(
      !store.recovery.isRecovering && !store.pendingChanges.some(isUnaccepted),
      'Nobody is asked anything twice',
    );
  }
}
