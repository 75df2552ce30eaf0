import type {KeyValueStorage} from '../store/disk';
import {markAsSealed, requireKnownFormat} from '../store/format';
import {type Cipher, createCipher, newKey} from './cipher';
import type {CryptoPort, FileBytes, Keychain} from './ports';
import {openSealedFiles} from './sealedFiles';
import {holdsSealedValues, SealedStorage, WrongKey} from './sealedStorage';
import {readWrapping, wrapUnderToken, writeWrapping} from './storeKey';

/** Where one officer's data is on this device. */
export type VaultPorts = {
  /** Unique to the server and officer. */
  name: string;
  storage: KeyValueStorage;
  /** For what was read online. */
  cache: KeyValueStorage;
  files: FileBytes;
  keychain: Keychain;
  crypto: CryptoPort;
};

export type KeyRecovery = {
  /** Asks the server for a key that the keychain lacks. It may reject with `KeyMissing`. */
  unwrap(wrappedKeys: string[]): Promise<string | undefined>;
  refreshToken?: string;
};

/** The store holds sealed work, and has been left untouched. */
export class KeyMissing extends Error {
  constructor(readonly reason: 'needsPassword' | 'unrecoverable') {
    super(`The store's key is missing: ${reason}.`);
  }
}

const entryOf = ({name}: VaultPorts) => `key.${name}`;

/** Everything that the device keeps for one officer, sealed under one key. */
export class Vault {
  private constructor(
    private readonly ports: VaultPorts,
    private readonly key: string,
    private readonly cipher: Cipher,
    readonly storage: KeyValueStorage,
    readonly files: FileBytes,
  ) {}

  /** Proves the key before anything is written, and then seals whatever is still plain. */
  static async open(ports: VaultPorts, recovery: KeyRecovery): Promise<Vault> {
    const {storage, keychain} = ports;
    await requireKnownFormat(storage);
    if (!holdsSealedValues(await storage.getAllKeys())) await makeKey(ports, recovery);

    const kept = await Vault.openWith(ports, await keychain.get(entryOf(ports)).catch(() => ''));
    if (kept) return kept;
    const {wrappedKeys} = await readWrapping(storage);
    const recovered = await Vault.openWith(ports, await recovery.unwrap(wrappedKeys));
    if (!recovered) throw new KeyMissing('unrecoverable');
    // If the keychain is still broken, the work can be sent all the same.
    await recovered.keepKey().catch(() => {});
    return recovered;
  }

  private static async openWith(ports: VaultPorts, key: string | undefined) {
    const {crypto} = ports;
    const cipher = key && (await createCipher(crypto, key).catch(() => undefined));
    if (!cipher) return undefined;
    const storage = await SealedStorage.open(ports.storage, cipher).catch(unlessWrongKey);
    if (!storage) return undefined;
    await storage.sealPlainValues();
    const files = await openSealedFiles(ports.files, {storage, cipher, crypto});
    return new Vault(ports, key, cipher, storage, files);
  }

  /** A cache that is damaged starts empty. */
  async openCache(): Promise<KeyValueStorage> {
    const open = () => SealedStorage.open(this.ports.cache, this.cipher);
    return (await open().catch(unlessWrongKey)) ?? clear(this.ports.cache).then(open);
  }

  /** Has the server wrap the key once in each epoch, since a restore may change its secrets. */
  async keepRecoverable(wrap: (key: string) => Promise<string[]>, epoch?: string): Promise<void> {
    const {storage} = this.ports;
    const known = await readWrapping(storage);
    if (known.epoch !== undefined && known.epoch === (epoch ?? known.epoch)) return;
    const wrappedKeys = [...known.wrappedKeys, ...(await wrap(this.key))];
    await writeWrapping(storage, {wrappedKeys, epoch: epoch ?? ''});
  }

  keepKey = () => this.ports.keychain.set(entryOf(this.ports), this.key);

  /** Drops the cache, and takes the key off the device unless the server could not give it back. */
  async giveUpKey(): Promise<void> {
    const {ports} = this;
    await clear(ports.cache);
    const {epoch} = await readWrapping(ports.storage);
    if (epoch !== undefined) await ports.keychain.remove(entryOf(ports));
  }
}

/** For a store whose key is gone for good, once the officer has agreed. */
export async function discardVault({storage, files}: VaultPorts): Promise<void> {
  for (const name of await files.list()) await files.remove(name);
  await clear(storage);
}

/** Nothing is sealed until all of this has happened, so after a kill it simply starts again. */
async function makeKey(ports: VaultPorts, {refreshToken}: KeyRecovery) {
  const {storage, crypto} = ports;
  const key = newKey(crypto);
  await ports.keychain.set(entryOf(ports), key);
  const wrappedKeys = refreshToken ? [await wrapUnderToken(crypto, key, refreshToken)] : [];
  await clear(ports.cache);
  await writeWrapping(storage, {wrappedKeys});
  await markAsSealed(storage);
}

const clear = async (storage: KeyValueStorage) => storage.removeMany(await storage.getAllKeys());

function unlessWrongKey(error: unknown): undefined {
  if (!(error instanceof WrongKey)) throw error;
}
