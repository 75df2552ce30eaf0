import {distance} from 'fastest-levenshtein';
import {toLatin} from './indicScripts';
import {memoize} from './memoize';
import {foldForSearch, REMEMBERED_NAMES} from './text';

/** The usual ways of spelling one sound, evened out in this order. */
const RESPELLINGS: [RegExp, string][] = [
  [/ee/g, 'i'],
  [/oo|ou|ow(?![aeiou])/g, 'u'],
  [/e(?=h|[dr]$)|u(?=m$)/g, 'a'], // Mehtab, Ahmed, Begum
  [/ph/g, 'f'],
  [/ao$/, 'av'], // Rao
  [/w|b/g, 'v'], // Bimla, Vimla
  [/x/g, 'ks'],
  [/z/g, 'j'],
  [/qu(?=[ai])|q|c(?![ch])/g, 'k'],
  [/jñ|dny|^[gj]n/g, 'gy'], // Gyan, Dnyan
  [/ñ|ngh$/g, 'n'], // Singh
  [/y/g, 'i'],
  [/([cdgjkstv])h+|h$/g, '$1'],
  [/(\D)\1+/g, '$1'],
];

const spellingOf = memoize(
  (word: string) => RESPELLINGS.reduce((text, [from, to]) => text.replace(from, to), toLatin(word)),
  REMEMBERED_NAMES,
);

/**
 * What the spellings of one folded word have in common, in Latin letters or an Indian script. Those
 * scripts leave the short "a" unwritten, and people differ on where it sounds: Kamla, Kamala.
 */
export const soundKey = memoize(
  (word: string) =>
    spellingOf(word)
      .replace(/(?!^)a/g, '')
      .replace(/m(?=[pv])/g, 'n'),
  REMEMBERED_NAMES,
);

/** The key of two words written as one, from theirs: Usha Kanta, Ushakanta. */
export function joinSoundKeys(first: string, second: string): string {
  const rest = first && second[0] === 'a' ? second.slice(1) : second;
  return first + (rest[0] === first.slice(-1) ? rest.slice(1) : rest);
}

const soundsOf = memoize((name: string) => {
  const words = foldForSearch(name).split(' ');
  return {words, joined: words.map(soundKey).reduce(joinSoundKeys)};
}, REMEMBERED_NAMES);

// One letter tells short names apart (Sita, Sima), and so does the first (Kavita, Savita).
function isSimilarWord(first: string, second: string): boolean {
  if (soundKey(first) === soundKey(second)) return true;
  const [a, b] = [spellingOf(first), spellingOf(second)];
  if (a[0] !== b[0]) return false;
  const length = Math.max(a.length, b.length);
  return length > 4 && distance(a, b) <= (length > 8 ? 2 : 1);
}

function hasEveryWord(name: string[], words: string[]): boolean {
  if (words.length < Math.min(name.length, 2) || words.length > name.length) return false;
  const unmatched = name.slice();
  for (const word of words) {
    const index = unmatched.findIndex(other => isSimilarWord(word, other));
    if (index < 0) return false;
    unmatched.splice(index, 1);
  }
  return true;
}

/** Whether two full names may be one person's, whatever the script, spelling, order or middle name. */
export function isSimilarName(a: string, b: string): boolean {
  const first = soundsOf(a);
  const second = soundsOf(b);
  if (first.joined === second.joined) return first.joined !== '';
  return hasEveryWord(first.words, second.words) || hasEveryWord(second.words, first.words);
}
