import {randomBytes} from 'node:crypto';
import {readFileSync} from 'node:fs';
import {syncTransport} from '@field/offline/http/syncTransport';
import {withProfileInKeychain} from '@field/offline/session/profileInKeychain';
import {Session} from '@field/offline/session/session';
import {Store} from '@field/offline/store/store';
import {Syncer} from '@field/offline/sync/syncer';
import {plainBody} from '@field/offline/testing/fieldPhone';
import {MemoryStorage} from '@field/offline/testing/memoryStorage';
import {MemoryFiles, memoryVaultPorts} from '@field/offline/testing/memoryVault';
import {sendPoints} from '@field/offline/tracking/points';
import {Uploader} from '@field/offline/uploads/uploader';
import {keyRecoveryOf, wrapBy} from '@field/offline/vault/keyRecovery';
import type {FileBytes} from '@field/offline/vault/ports';
import {Vault} from '@field/offline/vault/vault';
import {signInForm} from '@field/server/testing/signInForm';
import {documentForm} from '../../server/support/calls';
import {afterTest, filesIn, fixture, PASSWORD, type Server} from './server';

type Address = Pick<Server, 'url'>;

const STORED_URL = 'https://field.example.org';
const STORE_NAME = 'uUzQxOmIqFowF_5fdxRP_40https_3a_2f_2ffield_2eexample_2eorg';

/** The test server's address takes the place of the stored one. Nothing else is touched. */
const stored = (file: string, {url}: Address) =>
  JSON.parse(readFileSync(fixture(`phone/${file}`), 'utf8').replaceAll(STORED_URL, url));

/** The values of the officer's store, by key. */
export const storedValues = (server: Address): Record<string, string> =>
  stored('storage.json', server)[STORE_NAME];

const storageOf = (values: Record<string, string>) =>
  new MemoryStorage(new Map(Object.entries(values)));

function onUnexpected(error: unknown) {
  throw error;
}

const folderOf = (files: FileBytes) => ({
  remove: files.remove,
  download: jest.fn(),
  async upload(name: string, {url, headers, fields}) {
    const bytes = await files.read(name);
    if (!bytes) return {kind: 'missing' as const};
    const body = documentForm(fields, Buffer.from(bytes));
    const reply = await fetch(url, {method: 'POST', headers, body});
    return {kind: 'answered' as const, status: reply.status, body: await reply.text()};
  },
});

export const releasedDevice = (server: Address) => ({
  sessionStorage: storageOf(stored('storage.json', server).session),
  tokens: stored('keychain.json', server),
  ports: memoryVaultPorts(storageOf(storedValues(server)), new MemoryFiles(filesIn('phone/files'))),
});

export type Device = ReturnType<typeof releasedDevice>;

export const openSession = (server: Server, device: Device) =>
  Session.open({
    storage: withProfileInKeychain(device.sessionStorage, device.ports.keychain),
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

/** Today's app on what Ravi's phone had stored. Pass its `device` to launch it again. */
export async function upgradedPhone(server: Server, device = releasedDevice(server)) {
  const session = await openSession(server, device);
  const {api, now, state} = session;
  const vault = await Vault.open(device.ports, keyRecoveryOf(session));
  const store = await Store.open({
    storage: vault.storage,
    owner: state.profile!,
    now,
    randomBytes,
  });
  const syncer = new Syncer(store, syncTransport(api), onUnexpected);
  const uploader = new Uploader({store, syncer, api, folder: folderOf(vault.files), onUnexpected});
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

  const wrapKey = () => vault.keepRecoverable(wrapBy(api), store.pullState.epoch);
  const readFile = async (name: string) => Buffer.from((await vault.files.read(name))!);
  return {device, session, vault, store, syncer, sendAll, wrapKey, readFile};
}

/** The saves on the Sync screen, as `[state, entity, name]`. */
export const savesOf = ({pendingChanges}: Store) =>
  pendingChanges.map(({state, changes, subject}) => [state, changes[0].entity, subject.name]);
