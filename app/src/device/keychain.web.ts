import {cipherWith} from '@field/offline/vault/cipher';
import type {Keychain} from '@field/offline/vault/ports';
import {once} from 'es-toolkit/function/once';
import {type DBSchema, openDB} from 'idb';
import {cryptoPort} from './crypto';

interface KeychainDatabase extends DBSchema {
  entries: {key: string; value: {key: CryptoKey; sealed: string}};
}

const database = once(() =>
  openDB<KeychainDatabase>('keychain', 1, {
    upgrade: created => void created.createObjectStore('entries'),
  }),
);

/** A browser has no keychain. Each entry is sealed under a key that scripts cannot export. */
export const keychain: Keychain = {
  async get(name) {
    const entry = await (await database()).get('entries', name);
    return entry && cipherWith(cryptoPort, entry.key).openText(entry.sealed);
  },
  async set(name, secret) {
    const algorithm = {name: 'AES-GCM', length: 256};
    const key = await crypto.subtle.generateKey(algorithm, false, ['encrypt', 'decrypt']);
    const sealed = await cipherWith(cryptoPort, key).sealText(secret);
    // A key must be on the disk before anything that is sealed under it.
    const writing = (await database()).transaction('entries', 'readwrite', {durability: 'strict'});
    await Promise.all([writing.store.put({key, sealed}, name), writing.done]);
  },
  remove: async name => (await database()).delete('entries', name),
};
