export const ID_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789-_';
const STEM_LENGTH = 16;
/** A stem's own part comes first, since receipt numbers are made from that. */
const OWN_LENGTH = 4;

export type RandomBytes = (count: number) => Uint8Array;
export type NewId = () => string;

export const stemOf = (id: string) => id.slice(0, STEM_LENGTH);

const randomText = (randomBytes: RandomBytes, length: number) =>
  Array.from(randomBytes(length), byte => ID_ALPHABET[byte % ID_ALPHABET.length]).join('');

function seriesOf(stem: string): NewId {
  let counter = 0;
  return () => stem + (counter++).toString(36);
}

/** Ids for one user action: a random stem (96 bits) plus a counter, which gzip shrinks well. */
export const idSeries = (randomBytes: RandomBytes): NewId =>
  seriesOf(randomText(randomBytes, STEM_LENGTH));

/**
 * Gives a series for each action of one launch. Their stems have one random ending, which tells
 * them from those of any other launch and is sent only once in a day's push.
 */
export function idSeriesOfLaunch(randomBytes: RandomBytes): () => NewId {
  const ending = randomText(randomBytes, STEM_LENGTH - OWN_LENGTH);
  const used = new Set<string>();
  return function nextSeries() {
    const own = randomText(randomBytes, OWN_LENGTH);
    if (used.has(own)) return nextSeries();
    used.add(own);
    return seriesOf(own + ending);
  };
}
