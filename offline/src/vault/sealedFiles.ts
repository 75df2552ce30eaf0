import {NONCE_BYTES, TAG_BYTES} from '@field/core/protocol/storeKey';
import type {KeyValueStorage} from '../store/disk';
import type {Cipher} from './cipher';
import type {CryptoPort, FileBytes} from './ports';

/** `file:NAME` holds the random name under which that file is stored. */
const PREFIX = 'file:';

/** A sealed file's stored name has no extension, and every name of 0.1.0 has one. */
const isPlain = (storedName: string) => storedName.includes('.');

export const randomHex = ({randomBytes}: Pick<CryptoPort, 'randomBytes'>) =>
  Array.from(randomBytes(16), byte => byte.toString(16).padStart(2, '0')).join('');

type Sealing = {storage: KeyValueStorage; cipher: Cipher; crypto: CryptoPort};

/**
 * Files whose names and contents are sealed. It first seals those that 0.1.0 stored, and can be cut
 * off anywhere in that. One that a full disk leaves plain stays readable until the next launch.
 */
export async function openSealedFiles(
  stored: FileBytes,
  {storage, cipher, crypto}: Sealing,
): Promise<FileBytes> {
  const plainNames = new Set((await stored.list()).filter(isPlain));
  const storedNameOf = async (name: string) =>
    (await storage.getMany([PREFIX + name]))[PREFIX + name];

  async function removePlain(name: string) {
    if (plainNames.has(name)) await stored.remove(name);
    plainNames.delete(name);
  }

  const files: FileBytes = {
    async list() {
      const keys = (await storage.getAllKeys()).filter(key => key.startsWith(PREFIX));
      return [...new Set([...keys.map(key => key.slice(PREFIX.length)), ...plainNames])];
    },

    async size(name) {
      if (plainNames.has(name)) return stored.size(name);
      const storedName = await storedNameOf(name);
      const size = storedName ? await stored.size(storedName) : undefined;
      return size && Math.max(0, size - NONCE_BYTES - TAG_BYTES);
    },

    /** A damaged file counts as missing. */
    async read(name) {
      if (plainNames.has(name)) return stored.read(name);
      const storedName = await storedNameOf(name);
      const sealed = storedName ? await stored.read(storedName) : undefined;
      return sealed && cipher.open(sealed).catch(() => undefined);
    },

    async write(name, bytes) {
      const storedName = (await storedNameOf(name)) ?? randomHex(crypto);
      await storage.setMany({[PREFIX + name]: storedName});
      await stored.write(storedName, await cipher.seal(bytes));
      await removePlain(name);
    },

    async remove(name) {
      await removePlain(name);
      const storedName = await storedNameOf(name);
      if (!storedName) return;
      await stored.remove(storedName);
      await storage.removeMany([PREFIX + name]);
    },
  };

  for (const name of [...plainNames]) {
    await stored
      .read(name)
      .then(bytes => bytes && files.write(name, bytes))
      .catch(() => {});
  }
  return files;
}
