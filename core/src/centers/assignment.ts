import type {Book} from '../records/book';
import type {Center} from './center';
import type {Officer} from '../branch/officer';
import {type Schedule, schedulesClash} from './meetings';
import {byName} from '../values/order';

/** A center as it is, or as a form would make it. */
export type Planned = Schedule & {id?: string; officerId: string};

export const centersOf = (book: Book, officerId: string): Center[] =>
  book.find('center', 'officerId', officerId).sort(byName);

export const openCentersOf = (book: Book, officerId: string): Center[] =>
  centersOf(book, officerId).filter(center => !center.closed);

/** Those who can take a center. */
export const activeOfficers = (book: Book): Officer[] =>
  book
    .all('officer')
    .filter(officer => officer.active)
    .sort(byName);

/** The officer's other open centers that meet at the same time. */
export const clashesWith = (book: Book, planned: Planned): Center[] =>
  openCentersOf(book, planned.officerId).filter(
    other => other.id !== planned.id && schedulesClash(planned, other),
  );

/** Pairs of a center handed over and one that the receiver already has at that time. */
export const handoverClashes = (book: Book, fromId: string, toId: string): [Center, Center][] =>
  openCentersOf(book, fromId).flatMap(center =>
    clashesWith(book, {...center, officerId: toId}).map((other): [Center, Center] => [
      center,
      other,
    ]),
  );
