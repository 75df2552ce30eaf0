import type {LoanProduct} from '../lending/loanProduct';
import {foldForSearch} from '../values/text';
import type {NameMatches} from './wire';

/** Its names, the surest first: a username comes before a full name. */
export type Named = {id: string; names: (string | undefined)[]};

/** Of two products with one name, the one that is still offered is meant. */
export const productNames = (products: LoanProduct[]): Named[] =>
  products.map(({id, name, active}) => ({id, names: [active ? name : undefined, name]}));

const keyOf = (name = '') => foldForSearch(name).replaceAll(' ', '');

function onlyOneNamed(name: string, known: Named[]): Named | undefined {
  for (const rank of known[0]?.names.keys() ?? []) {
    const found = known.filter(({names}) => names[rank] && keyOf(names[rank]) === keyOf(name));
    if (found.length > 0) return found.length === 1 ? found[0] : undefined;
  }
  return undefined;
}

/** Says which officer or product each name in a file stands for. A near miss is never taken. */
export function matchNames(
  names: (string | undefined)[],
  known: Named[],
  chosen: NameMatches = [],
) {
  const chosenIds = new Map(chosen.map(({name, id}) => [keyOf(name), id]));
  const matches = new Map<string, NameMatches[number]>();
  for (const name of new Set(names)) {
    if (!name || matches.has(keyOf(name))) continue;
    const match =
      known.find(({id}) => id === chosenIds.get(keyOf(name))) ?? onlyOneNamed(name, known);
    matches.set(keyOf(name), {name, id: match?.id});
  }
  return {
    matches: [...matches.values()],
    idOf: (name: string | undefined) => (name ? matches.get(keyOf(name))?.id : undefined),
  };
}
