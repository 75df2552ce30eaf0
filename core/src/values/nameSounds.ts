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

type Word = {spelling: string; initial: string; key: string};

/** Indian scripts leave the short "a" unwritten, and people differ on where it sounds: Kamla, Kamala. */
const wordOf = memoize((folded: string): Word => {
  const spelling = RESPELLINGS.reduce(
    (text, rule) => text.replace(rule[0], rule[1]),
    toLatin(folded),
  );
  const key = spelling.replace(/(?!^)a/g, '').replace(/m(?=[pv])/g, 'n');
  return {spelling, initial: spelling.charAt(0), key};
}, REMEMBERED_NAMES);

/** What the spellings of one folded word have in common, in Latin letters or an Indian script. */
export const soundKey = (word: string) => wordOf(word).key;

/** The key of two words written as one, from theirs: Usha Kanta, Ushakanta. */
export function joinSoundKeys(first: string, second: string): string {
  const rest = first && second[0] === 'a' ? second.slice(1) : second;
  return first + (rest[0] === first.slice(-1) ? rest.slice(1) : rest);
}

const soundsOf = memoize((name: string) => {
  const words = foldForSearch(name).split(' ').map(wordOf);
  return {words, joined: words.map(({key}) => key).reduce(joinSoundKeys)};
}, REMEMBERED_NAMES);

// One letter tells short names apart (Sita, Sima), and so does the first (Kavita, Savita).
function isSimilarWord(a: Word, b: Word): boolean {
  if (a.key === b.key) return true;
  if (a.initial !== b.initial) return false;
  const length = Math.max(a.spelling.length, b.spelling.length);
  return length > 4 && distance(a.spelling, b.spelling) <= (length > 8 ? 2 : 1);
}

function hasEveryWord(name: Word[], words: Word[]): boolean {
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
