import type {Book} from '../records/book';
import type {Client} from '../clients/client';
import type {Group} from './group';
import {byName, compareNames} from '../values/order';

export type GroupRoster = {
  group: Group;
  /** The leader first and closed clients last, and otherwise by name. */
  members: Client[];
  openMembers: number;
  leader?: Client;
};

export type CenterRoster = {
  byStatus: Record<Client['status'], number>;
  groups: GroupRoster[];
  /** Open clients in no group, by name. */
  ungrouped: Client[];
};

const isOpen = (client: Client) => client.status !== 'closed';

const byDisplayName = (a: Client, b: Client) => compareNames(a.displayName, b.displayName);

export const openClientsOf = (book: Book, centerId: string): Client[] =>
  book.find('client', 'centerId', centerId).filter(isOpen);

export function groupRoster(book: Book, group: Group): GroupRoster {
  const rank = (client: Client) =>
    client.id === group.leaderClientId ? -1 : isOpen(client) ? 0 : 1;
  const members = book
    .find('client', 'groupId', group.id)
    .sort((a, b) => rank(a) - rank(b) || byDisplayName(a, b));
  const leader = members.find(member => member.id === group.leaderClientId);
  return {group, members, openMembers: members.filter(isOpen).length, leader};
}

export function centerRoster(book: Book, centerId: string): CenterRoster {
  const clients = book.find('client', 'centerId', centerId);
  const byStatus = {pending: 0, active: 0, closed: 0};
  for (const {status} of clients) byStatus[status]++;
  const groups = book.find('group', 'centerId', centerId).sort(byName);
  return {
    byStatus,
    groups: groups.map(group => groupRoster(book, group)),
    ungrouped: clients.filter(client => isOpen(client) && !client.groupId).sort(byDisplayName),
  };
}

/** The center's open clients outside this group, those in no group first. */
export const candidatesFor = (book: Book, group: Group): Client[] =>
  openClientsOf(book, group.centerId)
    .filter(client => client.groupId !== group.id)
    .sort((a, b) => Number(!!a.groupId) - Number(!!b.groupId) || byDisplayName(a, b));
