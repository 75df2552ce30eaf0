import {NONCE_BYTES} from '@field/core/protocol/storeKey';
import type {Bytes, CryptoPort} from './ports';

const KEY_BYTES = 32;

export const randomBase64 = ({randomBytes, toText}: CryptoPort, count: number) =>
  toText(Uint8Array.from(randomBytes(count)).buffer, 'base64');

export const newKey = (crypto: CryptoPort) => randomBase64(crypto, KEY_BYTES);

export type Cipher = ReturnType<typeof cipherWith>;

/** AES-256-GCM with a random nonce. Opening rejects under another key, and for a damaged value. */
export function cipherWith({subtle, randomBytes, toBytes, toText}: CryptoPort, key: object) {
  const withNonce = (iv: Bytes) => ({name: 'AES-GCM', iv, tagLength: 128}) as const;

  async function seal(plain: Bytes): Promise<Bytes> {
    const nonce = Uint8Array.from(randomBytes(NONCE_BYTES));
    const encrypted = new Uint8Array(await subtle.encrypt(withNonce(nonce), key, plain));
    const sealed = new Uint8Array(NONCE_BYTES + encrypted.length);
    sealed.set(nonce);
    sealed.set(encrypted, NONCE_BYTES);
    return sealed;
  }

  const open = (sealed: Bytes) =>
    subtle.decrypt(withNonce(sealed.slice(0, NONCE_BYTES)), key, sealed.subarray(NONCE_BYTES));

  return {
    seal,
    open: async (sealed: Bytes) => new Uint8Array(await open(sealed)),
    sealText: async (text: string) => toText((await seal(toBytes(text, 'utf8'))).buffer, 'base64'),
    openText: async (sealed: string) => toText(await open(toBytes(sealed, 'base64')), 'utf8'),
  };
}

/** `key` is in base64, as from `newKey`. */
export async function createCipher(port: CryptoPort, key: string): Promise<Cipher> {
  const [bytes, algorithm] = [port.toBytes(key, 'base64'), {name: 'AES-GCM'} as const];
  const imported = port.subtle.importKey('raw', bytes, algorithm, false, ['encrypt', 'decrypt']);
  return cipherWith(port, await imported);
}
