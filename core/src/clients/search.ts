import type {Book} from '../records/book';
import {foldIdentifier} from '../values/identifiers';
import {mergeSorted} from '../values/order';
import {parsePhone} from '../values/phones';
import type {Address} from './address';
import type {Client} from './client';
import {
  type Findable,
  type Query,
  RANK,
  readQuery,
  type Terms,
  termsOf,
  wordsOf,
} from './searchTerms';

export type ClientFilters = Partial<Pick<Client, 'centerId' | 'groupId' | 'status'>>;

/** `terms` wait until they are needed, so that the plain list and a first letter answer at once. */
type Entry = {client: Client; nameWords: string; terms: Terms | undefined};

const CLIENTS_PER_STEP = 100;

function byName(a: Entry, b: Entry): number {
  if (a.nameWords !== b.nameWords) return a.nameWords < b.nameWords ? -1 : 1;
  const field = a.client.displayName === b.client.displayName ? 'id' : 'displayName';
  return a.client[field] < b.client[field] ? -1 : 1;
}

const byId = (a: Entry, b: Entry) => (a.client.id < b.client.id ? -1 : 1);

/** Many clients share a name, which is folded and placed once for them all. */
function sortedEntriesOf(clients: readonly Client[]): Entry[] {
  const namesakes = new Map<string, [Entry, ...Entry[]]>();
  clients.forEach(client => {
    const others = namesakes.get(client.displayName);
    const nameWords = others ? others[0].nameWords : wordsOf(client.displayName);
    const entry = {client, nameWords, terms: undefined};
    if (others) others.push(entry);
    else namesakes.set(client.displayName, [entry]);
  });
  const sorted: Entry[] = [];
  for (const entries of [...namesakes.values()].sort((a, b) => byName(a[0], b[0]))) {
    for (const entry of entries.sort(byId)) sorted.push(entry);
  }
  return sorted;
}

function updatedEntries(entries: Entry[], clients: readonly Client[]): Entry[] {
  const fresh = new Set(clients);
  const kept = entries.filter(entry => fresh.delete(entry.client));
  return mergeSorted(kept, sortedEntriesOf([...fresh]), byName);
}

function holdersOf(book: Book, {matchesIdentifier}: Query): Set<string> | undefined {
  if (!matchesIdentifier) return undefined;
  const cards = book.all('identifier').filter(matchesIdentifier);
  return cards.length > 0 ? new Set(cards.map(({clientId}) => clientId)) : undefined;
}

class ClientIndex {
  private entries: Entry[] = [];
  private villages = new Map<string, string>();
  private clients?: readonly Client[];
  private addresses?: readonly Address[];

  /** In the order of `RANK`, and then of name. */
  find(book: Book, text: string, {centerId, groupId, status}: ClientFilters = {}): Client[] {
    this.followClients(book);
    const rankOf = this.rankingFor(book, readQuery(text));
    const ranked = Array.from({length: RANK.none}, (): Client[] => []);

    for (const entry of this.entries) {
      const {client} = entry;
      if (centerId && client.centerId !== centerId) continue;
      if (groupId && client.groupId !== groupId) continue;
      if (status && client.status !== status) continue;
      const rank = rankOf(entry);
      if (rank !== RANK.none) ranked[rank]?.push(client);
    }
    const found = ([] as Client[]).concat(...ranked.slice(0, RANK.soundsBegun));
    return found.length > 0 ? found : (ranked[RANK.soundsBegun] ?? []);
  }

  /** Builds the index ahead of the first query, in steps that fit between two frames. */
  *warmUp(book: Book) {
    yield this.followClients(book);
    yield this.followAddresses(book);
    for (let start = 0; start < this.entries.length; start += CLIENTS_PER_STEP) {
      const entries = this.entries.slice(start, start + CLIENTS_PER_STEP);
      const missing = entries.filter(entry => !entry.terms);
      if (missing.length > 0) yield missing.forEach(entry => this.index(entry));
    }
  }

  private rankingFor(book: Book, query?: Query): (entry: Entry) => number {
    if (!query) return () => RANK.whole;
    const {rankOf, rankOfName} = query;
    if (rankOfName) return entry => rankOfName(entry.nameWords);
    this.followAddresses(book);
    const holders = holdersOf(book, query);
    return entry => rankOf(entry.terms ?? this.index(entry), !!holders?.has(entry.client.id));
  }

  private index(entry: Entry): Terms {
    return (entry.terms = termsOf(entry.client, this.villages.get(entry.client.id) ?? ''));
  }

  /** Unchanged records keep their entries and their order. */
  private followClients(book: Book) {
    const clients = book.all('client');
    if (clients === this.clients) return;
    this.entries = this.clients ? updatedEntries(this.entries, clients) : sortedEntriesOf(clients);
    this.clients = clients;
  }

  private followAddresses(book: Book) {
    const addresses = book.all('address');
    if (addresses === this.addresses) return;
    const villages = new Map<string, string>();
    for (const {clientId, village} of addresses) {
      const others = villages.get(clientId);
      villages.set(clientId, others ? `${others} ${village}` : village);
    }
    for (const entry of this.entries) {
      const {id} = entry.client;
      if (entry.terms && villages.get(id) !== this.villages.get(id)) entry.terms = undefined;
    }
    [this.addresses, this.villages] = [addresses, villages];
  }
}

/** Finds clients by name, relative, village or any of their numbers. It keeps its index between calls. */
export function createClientSearch() {
  const index = new ClientIndex();
  return Object.assign(index.find.bind(index), {warmUp: index.warmUp.bind(index)});
}

export type ClientSearch = ReturnType<typeof createClientSearch>;

/** Someone who is not yet a client, with her details as they were typed. */
export type Applicant = Findable & {villages: string[]; identifiers: string[]};

/** Matches a draft, or an onboarding that the server has refused, as a client would be matched. */
export function applicantMatcher(text: string, country: string) {
  const query = readQuery(text);
  return ({villages, identifiers, phone = '', ...names}: Applicant) => {
    if (!query) return true;
    const parsed = parsePhone(phone, country);
    const person = {...names, phone: parsed.ok ? parsed.value : foldIdentifier(phone)};
    const hasIdentifier = identifiers.some(each =>
      query.matchesIdentifier?.({value: foldIdentifier(each)}),
    );
    return query.rankOf(termsOf(person, villages.join(' ')), hasIdentifier) < RANK.soundsBegun;
  };
}

/** For a short list of any kind: those whose name holds every word of the query, in any spelling. */
export function filterByName<Item>(
  items: readonly Item[],
  text: string,
  nameOf: (item: Item) => string,
) {
  const query = readQuery(text);
  if (!query) return items;
  const ranks = items.map(item => query.rankOf(termsOf({displayName: nameOf(item)}, ''), false));
  const limit = ranks.some(rank => rank < RANK.soundsBegun) ? RANK.soundsBegun : RANK.none;
  return items.filter((_, index) => Number(ranks[index]) < limit);
}
