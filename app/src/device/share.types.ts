/** A file that the app has made. `name` is what its receiver sees. */
export interface SharedFile {
  name: string;
  mime: string;
  content: string | Uint8Array;
}

/** `offered`: the share sheet or the browser took it. Nobody can tell whether it was then sent. */
export type ShareOutcome = 'offered' | 'copied' | 'failed';
