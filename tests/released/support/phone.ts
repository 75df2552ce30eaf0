import {randomBytes} from 'node:crypto';
import {readFileSync} from 'node:fs';
import {syncTransport} from '@field/offline/http/syncTransport';
import {Session} from '@field/offline/session/session';
import {Store} from '@field/offline/store/store';
import {Syncer} from '@field/offline/sync/syncer';
import {plainBody} from '@field/offline/testing/fieldPhone';
import {MemoryStorage} from '@field/offline/testing/memoryStorage';
import {sendPoints} from '@field/offline/tracking/points';
import {Uploader} from '@field/offline/uploads/uploader';
import {signInForm} from '@field/server/testing/signInForm';
import {documentForm} from '../../server/support/calls';
import {afterTest, filesIn, fixture, PASSWORD, type Server} from './server';

const STORED_URL = 'https://field.example.org';
const STORE_NAME = 'uUzQxOmIqFowF_5fdxRP_40https_3a_2f_2ffield_2eexample_2eorg';

/** The test server's address takes the place of the stored one. Nothing else is touched. */
const stored = (file: string, {url}: Server) =>
  JSON.parse(readFileSync(fixture(`phone/${file}`), 'utf8').replaceAll(STORED_URL, url));

/** The values of the officer's store, by key. */
export const storedValues = (server: Server): Record<string, string> =>
  stored('storage.json', server)[STORE_NAME];

const storageOf = (values: Record<string, string>) =>
  new MemoryStorage(new Map(Object.entries(values)));

function onUnexpected(error: unknown) {
  throw error;
}

const folderOf = (files: Map<string, Buffer>) => ({
  remove: async (name: string) => void files.delete(name),
  download: jest.fn(),
  async upload(name: string, {url, headers, fields}) {
    if (!files.has(name)) return {kind: 'missing' as const};
    const body = documentForm(fields, files.get(name));
    const reply = await fetch(url, {method: 'POST', headers, body});
    return {kind: 'answered' as const, status: reply.status, body: await reply.text()};
  },
});

const releasedDevice = (server: Server) => ({
  sessionStorage: storageOf(stored('storage.json', server).session),
  storage: storageOf(storedValues(server)),
  tokens: stored('keychain.json', server),
  files: filesIn('phone/files'),
});

/** Today's app on what Ravi's phone had stored. Pass its `device` to launch it again. */
export async function upgradedPhone(server: Server, device = releasedDevice(server)) {
  const session = await Session.open({
    storage: device.sessionStorage,
    defaultServerUrl: server.url,
    phoneTime: server.now,
    gzipBody: plainBody,
    tokens: {
      usesCookie: false,
      load: async () => device.tokens,
      save: async tokens => void (device.tokens = tokens),
      clear: async () => void (device.tokens = undefined),
    },
    signInPage: {
      open: async url =>
        (await signInForm(url).submit({username: 'ravi', password: PASSWORD})).authorization,
      takeReturned: () => undefined,
    },
  });
  const {api, now, state} = session;
  const store = await Store.open({
    storage: device.storage,
    owner: state.profile!,
    now,
    randomBytes,
  });
  const syncer = new Syncer(store, syncTransport(api), onUnexpected);
  const uploader = new Uploader({store, syncer, api, folder: folderOf(device.files), onUnexpected});
  afterTest(() => store.close());

  /** Sends saves, then files and track points, and pulls what they changed. */
  async function sendAll() {
    await syncer.sync();
    const stopUploads = uploader.start();
    await uploader.wake();
    await syncer.sync();
    await uploader.wake();
    stopUploads();
    await sendPoints(store, api);
  }

  return {device, session, store, syncer, sendAll};
}

/** The saves on the Sync screen, as `[state, entity, name]`. */
export const savesOf = ({pendingChanges}: Store) =>
  pendingChanges.map(({state, changes, subject}) => [state, changes[0].entity, subject.name]);
