import type {Book} from '../records/book';
import {foldIdentifier} from '../values/identifiers';
import {parsePhone} from '../values/phones';
import {foldForSearch} from '../values/text';
import type {Address} from './address';
import type {Client} from './client';
import {type Findable, type Query, RANK, readQuery, type Terms, termsOf} from './searchTerms';

export type ClientFilters = Partial<Pick<Client, 'centerId' | 'groupId' | 'status'>>;

/** `terms` wait until a query or the warm-up needs them, so that the plain list opens at once. */
type Entry = {client: Client; sortKey: string; terms?: Terms};

const CLIENTS_PER_STEP = 100;

function byName(a: Entry, b: Entry): number {
  if (a.sortKey !== b.sortKey) return a.sortKey < b.sortKey ? -1 : 1;
  return a.client.id < b.client.id ? -1 : 1;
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
    const query = readQuery(text);
    this.followClients(book);
    if (query) this.followAddresses(book);
    const holders = query && holdersOf(book, query);
    const ranked = Array.from({length: RANK.none}, (): Client[] => []);

    for (const entry of this.entries) {
      const {client} = entry;
      if (centerId && client.centerId !== centerId) continue;
      if (groupId && client.groupId !== groupId) continue;
      if (status && client.status !== status) continue;
      const rank = query?.rankOf(entry.terms ?? this.index(entry), !!holders?.has(client.id));
      if (rank !== RANK.none) ranked[rank ?? RANK.whole]?.push(client);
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

  private index(entry: Entry): Terms {
    return (entry.terms = termsOf(entry.client, this.villages.get(entry.client.id) ?? ''));
  }

  /** Unchanged records keep their entries and their order, which leaves the sort almost no work. */
  private followClients(book: Book) {
    const clients = book.all('client');
    if (clients === this.clients) return;
    const fresh = new Set(clients);
    const kept = this.entries.filter(entry => fresh.delete(entry.client));
    for (const client of fresh) kept.push({client, sortKey: foldForSearch(client.displayName)});
    [this.clients, this.entries] = [clients, kept.sort(byName)];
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
