import type {Book} from '../records/book';
import type {Address} from './address';
import {memoizeByObject} from '../values/memoize';
import {foldForSearch} from '../values/text';

export type Village = Pick<Address, 'village' | 'district'>;

type Known = Village & {words: string; uses: number};

const MOST_SUGGESTIONS = 4;

/** Each village once, in the spelling that most addresses use, and the most used first. */
const tally = memoizeByObject((addresses: readonly Address[]): Known[] => {
  const spellings = new Map<string, Known>();
  for (const {village, district} of addresses) {
    const key = `${village}\n${district}`;
    const known = spellings.get(key);
    if (known) known.uses++;
    else spellings.set(key, {village, district, words: ` ${foldForSearch(village)}`, uses: 1});
  }
  const villages = new Map<string, Known>();
  for (const known of [...spellings.values()].sort((a, b) => b.uses - a.uses)) {
    const key = `${known.words}\n${foldForSearch(known.district)}`;
    if (!villages.has(key)) villages.set(key, known);
  }
  return [...villages.values()];
});

/** Known villages with a word that starts as typed. There are none once one is typed in full. */
export function suggestVillages(book: Book, typed: Village): Village[] {
  const known = tally(book.all('address'));
  const start = ` ${foldForSearch(typed.village)}`;
  const matches = known.filter(({words}) => words.includes(start));
  const isChosen = matches.some(
    ({village, district}) => village === typed.village && district === typed.district,
  );
  const isWhole = ({words}: Known) => Number(words === start);
  return (isChosen ? [] : matches.sort((a, b) => isWhole(b) - isWhole(a)))
    .slice(0, MOST_SUGGESTIONS)
    .map(({village, district}) => ({village, district}));
}
