import type {Session} from '@field/offline/session/session';
import {clearSignedOutStore} from '@field/offline/vault/signedOut';
import type {VaultPorts} from '@field/offline/vault/vault';
import {reportError} from '../components/reportError';
import {cryptoPort} from '../device/crypto';
import {holdStore} from '../device/exclusiveTab';
import {openFileBytes} from '../device/fileBytes';
import {keychain} from '../device/keychain';
import {openStorage} from '../device/storage';
import {listStorageNames} from '../device/storageNames';

const CACHE_SUFFIX = '-reads';

/** It becomes a file name, so anything but letters, digits and dashes is spelled out. */
export const storeNameOf = (owner = '') =>
  owner.replace(/[^A-Za-z0-9-]/g, character => `_${character.charCodeAt(0).toString(16)}`);

const isStoreName = (name: string) =>
  /^[\w-]+$/.test(name) && name.includes(storeNameOf('@http')) && !name.endsWith(CACHE_SUFFIX);

export const vaultPortsOf = (name: string): VaultPorts => ({
  name,
  storage: openStorage(name),
  cache: openStorage(name + CACHE_SUFFIX),
  files: openFileBytes(name),
  keychain,
  crypto: cryptoPort,
});

/** Also at launch, since a sign-out may have been cut off, or made under 0.1.0. */
export async function clearSignedOutStores(session: Session): Promise<void> {
  for (const name of (await listStorageNames()).filter(isStoreName)) {
    const hold = name !== storeNameOf(session.owner) && (await holdStore(name, () => {}));
    if (hold)
      await clearSignedOutStore(vaultPortsOf(name)).catch(reportError).finally(hold.release);
  }
}
