import type {RandomBytes} from '@field/core/records/ids';

export type Bytes = Uint8Array<ArrayBuffer>;

type Gcm = {name: 'AES-GCM'; iv: Bytes; tagLength: 128};
type Pbkdf2 = {name: 'PBKDF2'; hash: 'SHA-256'; salt: Bytes; iterations: number};

/** The part of Web Crypto that is used. A key is whatever `importKey` gives. */
type Subtle = {
  importKey(
    format: 'raw',
    key: Bytes,
    algorithm: {name: 'AES-GCM' | 'PBKDF2'},
    extractable: false,
    usages: ('encrypt' | 'decrypt' | 'deriveBits')[],
  ): Promise<object>;
  encrypt(algorithm: Gcm, key: object, data: Bytes): Promise<ArrayBuffer>;
  decrypt(algorithm: Gcm, key: object, data: Bytes): Promise<ArrayBuffer>;
  deriveBits(algorithm: Pbkdf2, key: object, bits: number): Promise<ArrayBuffer>;
  digest(algorithm: 'SHA-256', data: Bytes): Promise<ArrayBuffer>;
};

export type Encoding = 'utf8' | 'base64';

/** All of it must be native code: a launch passes the whole store through it. */
export type CryptoPort = {
  subtle: Subtle;
  randomBytes: RandomBytes;
  toBytes(text: string, encoding: Encoding): Bytes;
  toText(buffer: ArrayBuffer, encoding: Encoding): string;
  /** A browser has it. Inflating a long text is quicker than reading and decrypting it whole. */
  compression?: {
    deflate(text: string): Promise<Bytes>;
    inflate(buffer: ArrayBuffer): Promise<string>;
  };
};

/** Small secrets by name. `get` rejects for an entry that the system can no longer decrypt. */
export type Keychain = {
  get(name: string): Promise<string | undefined>;
  set(name: string, secret: string): Promise<void>;
  remove(name: string): Promise<void>;
};

/** The files of one officer, as stored. A write is whole or does not happen. */
export type FileBytes = {
  list(): Promise<string[]>;
  size(name: string): Promise<number | undefined>;
  read(name: string): Promise<Bytes | undefined>;
  write(name: string, bytes: Bytes): Promise<void>;
  /** Removing a missing file is no error. */
  remove(name: string): Promise<void>;
};
