import {NONCE_BYTES} from '@field/core/protocol/storeKey';
import type {Bytes, CryptoPort} from './ports';

const KEY_BYTES = 32;
const DEFLATE_FROM_LENGTH = 20_000;
/** Starts a sealed text that was deflated first. Base64 has no such character. */
const DEFLATED = '*';

export const randomBase64 = ({randomBytes, toText}: CryptoPort, count: number) =>
  toText(Uint8Array.from(randomBytes(count)).buffer, 'base64');

export const newKey = (crypto: CryptoPort) => randomBase64(crypto, KEY_BYTES);

export type Cipher = ReturnType<typeof cipherWith>;

/** AES-256-GCM with a random nonce. Opening rejects under another key, and for a damaged value. */
export function cipherWith(port: CryptoPort, key: object) {
  const {subtle, randomBytes, toBytes, toText, compression} = port;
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

  const sealAsBase64 = async (plain: Bytes) => toText((await seal(plain)).buffer, 'base64');
  const openBase64 = (sealed: string) => open(toBytes(sealed, 'base64'));

  return {
    seal,
    open: async (sealed: Bytes) => new Uint8Array(await open(sealed)),
    sealText: async (text: string) =>
      compression && text.length >= DEFLATE_FROM_LENGTH
        ? DEFLATED + (await sealAsBase64(await compression.deflate(text)))
        : sealAsBase64(toBytes(text, 'utf8')),
    openText: async (sealed: string) =>
      compression && sealed.startsWith(DEFLATED)
        ? compression.inflate(await openBase64(sealed.slice(DEFLATED.length)))
        : toText(await openBase64(sealed), 'utf8'),
  };
}

/** `key` is in base64, as from `newKey`. */
export async function createCipher(port: CryptoPort, key: string): Promise<Cipher> {
  const [bytes, algorithm] = [port.toBytes(key, 'base64'), {name: 'AES-GCM'} as const];
  const imported = port.subtle.importKey('raw', bytes, algorithm, false, ['encrypt', 'decrypt']);
  return cipherWith(port, await imported);
}
