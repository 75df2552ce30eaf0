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

function through(transform: GenericTransformStream, data: BufferSource) {
  const source = new ReadableStream({
    start(controller) {
      controller.enqueue(data);
      controller.close();
    },
  });
  return source.pipeThrough(transform);
}

async function deflate(text: string) {
  const deflated = through(new CompressionStream('deflate-raw'), encoder.encode(text));
  return new Uint8Array(await new Response(deflated).arrayBuffer());
}

const inflate = (buffer: ArrayBuffer) =>
  new Response(through(new DecompressionStream('deflate-raw'), buffer)).text();

export const cryptoPort: CryptoPort = {
  subtle: crypto.subtle,
  randomBytes,
  compression: {deflate, inflate},
  toBytes: (text, encoding) =>
    encoding === 'utf8' ? encoder.encode(text) : Uint8Array.fromBase64(text),
  toText: (buffer, encoding) =>
    encoding === 'utf8' ? decoder.decode(buffer) : new Uint8Array(buffer).toBase64(),
};
