import type {Profile} from '@field/core/branch/branch';
import {createRandom} from '@field/core/testing/random';
import {createApi} from '../http/api';
import {createLink, type GzipBody} from '../http/link';
import {syncTransport} from '../http/syncTransport';
import {Store} from '../store/store';
import {Syncer} from '../sync/syncer';
import {MemoryStorage} from './memoryStorage';

type Server = {url: string; branch: Profile['branch']; clock: {now: number}};
type User = Omit<Profile, 'branch' | 'centerIds'> & {token: string};

let launches = 0;

export const plainBody: GzipBody = async body => ({
  body,
  headers: {'Content-Type': 'application/json'},
});

/** A store and syncer that talk to a test server. Pass the same `storage` to launch again. */
export async function openFieldPhone(
  server: Server,
  user: User,
  storage = new MemoryStorage(),
  gzipBody = plainBody,
) {
  const random = createRandom(++launches);
  const link = createLink({gzipBody, onServerTime: () => {}});
  const api = createApi(link, server.url, {
    token: async () => user.token,
    onRevoked: async () => {},
  });
  const store = await Store.open({
    storage,
    owner: {...user, branch: server.branch},
    now: () => server.clock.now,
    randomBytes: count => Uint8Array.from({length: count}, () => random.int(0, 255)),
  });
  const onUnexpected = (error: unknown) => {
    throw error;
  };
  const syncer = new Syncer(store, syncTransport(api), onUnexpected);
  return {api, store, syncer, storage, onUnexpected};
}
