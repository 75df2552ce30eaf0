import {memoize} from './memoize';
import {foldForSearch, REMEMBERED_NAMES} from './text';

/** Numbers are padded, so that "Ward 2" comes before "Ward 10". */
export const nameSortKey = memoize(
  (name: string) => foldForSearch(name).replace(/\d+/g, digits => digits.padStart(8, '0')),
  REMEMBERED_NAMES,
);

export const compareText = (a: string, b: string) => Number(a > b) - Number(a < b);

/** Hermes makes `localeCompare` slow. */
export const compareNames = (a: string, b: string) => compareText(nameSortKey(a), nameSortKey(b));

export const byName = (a: {name: string}, b: {name: string}) => compareNames(a.name, b.name);

/** Two sorted lists as one. Hermes would sort their concatenation from scratch. */
export function mergeSorted<Item>(a: Item[], b: Item[], compare: (a: Item, b: Item) => number) {
  const merged: Item[] = [];
  let next = 0;
  for (const item of b) {
    while (next < a.length && compare(a[next] as Item, item) <= 0) merged.push(a[next++] as Item);
    merged.push(item);
  }
  return merged.concat(a.slice(next));
}
