import {randomBytes} from 'node:crypto';
import {syncTransport} from '@field/offline/http/syncTransport';
import type {Tokens} from '@field/offline/session/ports';
import {Session} from '@field/offline/session/session';
import {Store} from '@field/offline/store/store';
import {Syncer} from '@field/offline/sync/syncer';
import {plainBody} from '@field/offline/testing/fieldPhone';
import {MemoryStorage} from '@field/offline/testing/memoryStorage';
import {Uploader} from '@field/offline/uploads/uploader';
import {signInForm} from '@field/server/testing/signInForm';
import {TEST_PASSWORD} from '@field/server/testing/testServer';
import {documentForm} from './calls';

function onUnexpected(error: unknown) {
  throw error;
}

/** The app's real session, store, syncer and uploader, signed in through the server's page. */
export async function signedInPhone(url: string, username: string, phoneTime = Date.now) {
  const keychain: {tokens?: Tokens} = {};
  const session = await Session.open({
    storage: new MemoryStorage(),
    defaultServerUrl: url,
    tokens: {
      usesCookie: false,
      load: async () => keychain.tokens,
      save: async tokens => void (keychain.tokens = tokens),
      clear: async () => void (keychain.tokens = undefined),
    },
    signInPage: {
      open: async () =>
        (await signInForm(url).submit({username, password: TEST_PASSWORD})).authorization,
      takeReturned: () => undefined,
    },
    gzipBody: plainBody,
    phoneTime,
  });
  await session.signIn();
  const {api, now, state} = session;
  const storage = new MemoryStorage();
  const store = await Store.open({storage, owner: (state as any).profile, now, randomBytes});
  const syncer = new Syncer(store, syncTransport(api), onUnexpected);
  const folder = {
    remove: jest.fn(),
    download: jest.fn(),
    async upload(_name, {url: to, headers, fields}) {
      const reply = await fetch(to, {method: 'POST', headers, body: documentForm(fields)});
      return {kind: 'answered' as const, status: reply.status, body: await reply.text()};
    },
  };
  const uploader = new Uploader({store, syncer, api, folder, onUnexpected});

  /** Makes the session token expire, so that the next call replaces both tokens. */
  const ageSession = () => void (keychain.tokens!.sessionTokenExpiresAt = 0);

  return {session, store, syncer, uploader, keychain, ageSession};
}
