import {MAX_WRAPPED_KEYS, wrappedKeysSchema, wrappingText} from '@field/core/protocol/storeKey';
import {z} from 'zod';
import type {KeyValueStorage} from '../store/disk';
import {createCipher} from './cipher';
import type {CryptoPort} from './ports';
import {WRAPPED_KEY} from './sealedStorage';

const wrappingSchema = wrappedKeysSchema.extend({
  /** Set once the server has wrapped the key: the epoch that the phone then knew, or ''. */
  epoch: z.string().optional(),
});

/** The copies of a store's key that are kept beside the store. Only the server can open them. */
export type Wrapping = z.output<typeof wrappingSchema>;

export async function readWrapping(stored: KeyValueStorage): Promise<Wrapping> {
  const text = (await stored.getMany([WRAPPED_KEY]))[WRAPPED_KEY];
  try {
    return wrappingSchema.parse(JSON.parse(text ?? ''));
  } catch {
    return {wrappedKeys: []};
  }
}

export function writeWrapping(stored: KeyValueStorage, {wrappedKeys, epoch}: Wrapping) {
  const wrapping = {wrappedKeys: wrappedKeys.slice(-MAX_WRAPPED_KEYS), epoch};
  return stored.setMany({[WRAPPED_KEY]: JSON.stringify(wrapping)});
}

/** Needs no network: the server knows the token's hash, until the second refresh from now. */
export async function wrapUnderToken(port: CryptoPort, key: string, refreshToken: string) {
  const sha256 = async (text: string) =>
    port.toText(await port.subtle.digest('SHA-256', port.toBytes(text, 'utf8')), 'base64');
  const hash = (await sha256(refreshToken)).replace(/\+/g, '-').replace(/\//g, '_').slice(0, -1);
  return (await createCipher(port, await sha256(wrappingText(hash)))).sealText(key);
}
