import type {Bytes, CryptoPort, FileBytes, Keychain} from '../vault/ports';
import {MemoryStorage} from './memoryStorage';

const node = globalThis;

export const nodeCrypto: CryptoPort = {
  subtle: node.crypto.subtle,
  randomBytes: count => node.crypto.getRandomValues(new Uint8Array(count)),
  toBytes: (text, encoding) => node.Buffer.from(text, encoding),
  toText: (buffer, encoding) => node.Buffer.from(buffer).toString(encoding),
};

/** Named values, for tests and benchmarks. `beforeWrite` may throw, as a full disk would. */
class MemoryValues<Value> {
  beforeWrite?: () => void;

  constructor(readonly values = new Map<string, Value>()) {}

  get = async (name: string) => this.values.get(name);

  set = async (name: string, value: Value) => {
    this.beforeWrite?.();
    this.values.set(name, value);
  };

  remove = async (name: string) => {
    this.beforeWrite?.();
    this.values.delete(name);
  };
}

export class MemoryKeychain extends MemoryValues<string> implements Keychain {}

export class MemoryFiles extends MemoryValues<Bytes> implements FileBytes {
  read = this.get;
  write = this.set;
  list = async () => [...this.values.keys()];
  size = async (name: string) => this.values.get(name)?.length;
}

export const memoryVaultPorts = (storage = new MemoryStorage(), files = new MemoryFiles()) => ({
  name: 'officer',
  storage,
  files,
  cache: new MemoryStorage(),
  keychain: new MemoryKeychain(),
  crypto: nodeCrypto,
});
