/** Where documents' bytes live. Keys are made by the server: 64 hexadecimal digits. */
export type FileStore = {
  /** Resolves once the bytes would outlive a power cut. A reader never sees half a file. */
  put(key: string, bytes: Uint8Array): Promise<void>;
  get(key: string): Promise<Buffer | undefined>;
  /** Removing a missing file is no error. */
  remove(key: string): Promise<void>;
  list(): Promise<string[]>;
};

export const FILE_KEY = /^[0-9a-f]{64}$/;
