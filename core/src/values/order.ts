import {memoize} from './memoize';
import {foldForSearch} from './text';

/** Numbers are padded, so that "Ward 2" comes before "Ward 10". */
export const nameSortKey = memoize((name: string) =>
  foldForSearch(name).replace(/\d+/g, digits => digits.padStart(8, '0')),
);

export const compareText = (a: string, b: string) => Number(a > b) - Number(a < b);

/** Hermes makes `localeCompare` slow. */
export const compareNames = (a: string, b: string) => compareText(nameSortKey(a), nameSortKey(b));

export const byName = (a: {name: string}, b: {name: string}) => compareNames(a.name, b.name);
