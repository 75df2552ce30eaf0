/**
 * Unicode gives Devanagari, Bengali, Gurmukhi, Gujarati, Odia, Tamil, Telugu, Kannada and Malayalam
 * one block each, with the same sound at the same offset. So one table reads all nine.
 */
const FIRST_CODE = 0x900;
const LAST_CODE = 0xd7f;
const BLOCK_SIZE = 0x80;
const INDIC = /[\u0900-\u0d7f]/;

/** A consonant is followed by an "a" unless a `sign` replaces or silences that. */
type Letter = {kind: 'consonant' | 'sign' | 'other'; latin: string};

const run = (start: number, kind: Letter['kind'], sounds: string) =>
  sounds.split(' ').map((latin, index): [number, Letter] => [start + index, {kind, latin}]);

const BY_OFFSET = new Map([
  ...run(0x01, 'other', 'n n h a a aa i ii u uu ri li e e e ai o o o au'),
  ...run(0x15, 'consonant', 'k kh g gh n ch chh j jh ñ t th d dh n t th d dh n n'),
  ...run(0x2a, 'consonant', 'p ph b bh m y r r l l l v sh sh s h'),
  ...run(0x3e, 'sign', 'aa i ii u uu ri ri e e e ai o o o au'),
  ...run(0x4d, 'sign', ''),
]);

/** What only one script has, or sounds in its own way. */
const BY_CODE = new Map([
  ...run(0x9ce, 'other', 't'),
  ...run(0x9f0, 'consonant', 'r v'),
  ...run(0xa70, 'other', 'n'),
  ...run(0xb5f, 'consonant', 'y'),
  ...run(0xb71, 'consonant', 'v'),
  ...run(0xb9a, 'consonant', 's'),
  ...run(0xd02, 'other', 'm'),
  ...run(0xd57, 'sign', 'au'),
  ...run(0xd7a, 'other', 'n n r l l k'),
]);

/** A word in Latin letters, roughly as people spell it. Other scripts pass through. */
export function toLatin(word: string): string {
  if (!INDIC.test(word)) return word;
  let latin = '';
  let impliedVowel = '';
  for (const character of word.normalize('NFC')) {
    const code = character.charCodeAt(0);
    const letter =
      code < FIRST_CODE || code > LAST_CODE
        ? {kind: 'other', latin: character}
        : (BY_CODE.get(code) ?? BY_OFFSET.get(code % BLOCK_SIZE));
    if (!letter) continue;
    latin += letter.kind === 'sign' ? letter.latin : impliedVowel + letter.latin;
    impliedVowel = letter.kind === 'consonant' ? 'a' : '';
  }
  return latin;
}
