import type {Book} from '../records/book';
import type {Client} from './client';
import {foldIdentifier} from '../values/identifiers';
import {phoneQueryKey} from '../values/phones';
import {foldForSearch} from '../values/text';

export type ClientFilters = Partial<Pick<Client, 'centerId' | 'groupId' | 'status'>>;

export type ClientSearch = (book: Book, query: string, filters?: ClientFilters) => Client[];

/** In `words` a space leads each word; `letters` has no spaces. */
type Entry = {client: Client; words: string; letters: string; phone: string};

const SHORTEST_NUMBER = 3;

function entryOf(client: Client): Entry {
  const name = foldForSearch(client.displayName);
  const phone = client.phone ?? '';
  return {client, words: ` ${name}`, letters: name.replaceAll(' ', ''), phone};
}

function byName(a: Entry, b: Entry): number {
  if (a.words !== b.words) return a.words < b.words ? -1 : 1;
  return a.client.id < b.client.id ? -1 : 1;
}

/** Unchanged records keep their entries and their order, which leaves the sort almost no work. */
function updated(entries: Entry[], clients: readonly Client[]): Entry[] {
  const fresh = new Set(clients);
  const kept = entries.filter(entry => fresh.delete(entry.client));
  for (const client of fresh) kept.push(entryOf(client));
  return kept.sort(byName);
}

function holdersOf(book: Book, query: string): Set<string> {
  const holders = new Set<string>();
  const number = foldIdentifier(query);
  if (number.length < SHORTEST_NUMBER) return holders;
  // Letters alone are more likely a name, so they must be the whole identifier.
  const isPart = /\d/.test(number);
  for (const {value, clientId} of book.all('identifier')) {
    if (isPart ? value.includes(number) : value === number) holders.add(clientId);
  }
  return holders;
}

/** Whether a name holds every word of the query, in any order and however it is spaced. */
export function nameMatcher(query: string): (name: string) => boolean {
  const words = foldForSearch(query).split(' ');
  return name => hasWords(foldForSearch(name).replaceAll(' ', ''), words);
}

function hasWords(letters: string, words: string[]): boolean {
  for (const word of words) if (!letters.includes(word)) return false;
  return true;
}

/**
 * A search by name, identifier or phone, which keeps its index between calls. Results are in order
 * of name, except that those with the query only inside a word come last.
 */
export function createClientSearch(): ClientSearch {
  let indexed: readonly Client[] | undefined;
  let entries: Entry[] = [];

  return (book, query, {centerId, groupId, status} = {}) => {
    const clients = book.all('client');
    if (clients !== indexed) [indexed, entries] = [clients, updated(entries, clients)];
    const words = [...new Set(foldForSearch(query).split(' '))];
    const wordStart = ` ${words[0]}`;
    const digits = phoneQueryKey(query);
    const holders = holdersOf(book, query);
    const hasHolders = holders.size > 0;
    const best: Client[] = [];
    const others: Client[] = [];

    for (const entry of entries) {
      const {client} = entry;
      if (centerId && client.centerId !== centerId) continue;
      if (groupId && client.groupId !== groupId) continue;
      if (status && client.status !== status) continue;
      if ((digits && entry.phone.includes(digits)) || (hasHolders && holders.has(client.id))) {
        best.push(client);
      } else if (hasWords(entry.letters, words)) {
        (entry.words.includes(wordStart) ? best : others).push(client);
      }
    }
    return best.concat(others);
  };
}
