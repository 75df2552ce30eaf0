export const ID_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789-_';
const STEM_LENGTH = 16;

export type RandomBytes = (count: number) => Uint8Array;
export type NewId = () => string;

export const stemOf = (id: string) => id.slice(0, STEM_LENGTH);

/** Ids for one user action: a random stem (96 bits) plus a counter, which gzip shrinks well. */
export function idSeries(randomBytes: RandomBytes): NewId {
  let stem = '';
  for (const byte of randomBytes(STEM_LENGTH)) stem += ID_ALPHABET[byte % ID_ALPHABET.length];
  let counter = 0;
  return () => stem + (counter++).toString(36);
}
