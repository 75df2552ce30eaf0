import 'core-js/stable/typed-array/from-base64';
import 'core-js/stable/typed-array/to-base64';
import type {CryptoPort} from '@field/offline/vault/ports';
import {randomBytes} from './random';

// TypeScript 5.9 does not know these two yet.
declare global {
  interface Uint8ArrayConstructor {
    fromBase64(text: string): Uint8Array<ArrayBuffer>;
  }
  interface Uint8Array {
    toBase64(): string;
  }
}

const [encoder, decoder] = [new TextEncoder(), new TextDecoder()];

export const cryptoPort: CryptoPort = {
  subtle: crypto.subtle,
  randomBytes,
  toBytes: (text, encoding) =>
    encoding === 'utf8' ? encoder.encode(text) : Uint8Array.fromBase64(text),
  toText: (buffer, encoding) =>
    encoding === 'utf8' ? decoder.decode(buffer) : new Uint8Array(buffer).toBase64(),
};
