import type {Book} from '../records/book';
import type {Client} from './client';
import {addMonthsTo, type IsoDate} from '../values/dates';
import {isSimilarName} from '../values/nameSounds';

/** People who guess their age round it, often to the nearest five years. */
const YEARS_APART = {known: 2, estimated: 5};

export type Person = {
  /** The id of the client being edited. */
  id?: string;
  name: string;
  dateOfBirth: IsoDate;
  birthDateEstimated?: boolean;
};

function bornWithin(years: number, date: IsoDate) {
  const [from, to] = [addMonthsTo(date, -12 * years), addMonthsTo(date, 12 * years)];
  return (other: IsoDate) => other >= from && other <= to;
}

/** Clients with a similar name and age, the nearest in age first. Closed ones count too. */
export function lookAlikesOf(book: Book, person: Person): Client[] {
  const isClose = bornWithin(YEARS_APART.known, person.dateOfBirth);
  const isRoughlyClose = bornWithin(YEARS_APART.estimated, person.dateOfBirth);
  const gap = ({dateOfBirth}: Client) =>
    Math.abs(Date.parse(dateOfBirth) - Date.parse(person.dateOfBirth));
  return book
    .all('client')
    .filter(client => {
      const isEstimated = client.birthDateEstimated || person.birthDateEstimated;
      return (
        (isEstimated ? isRoughlyClose : isClose)(client.dateOfBirth) &&
        isSimilarName(client.displayName, person.name) &&
        client.id !== person.id &&
        !client.mergedIntoId
      );
    })
    .sort((a, b) => gap(a) - gap(b));
}

/** The other clients who gave this number, which is in international form. */
export const sharersOfPhone = (book: Book, phone: string, ownId?: string): Client[] =>
  book.find('client', 'phone', phone).filter(client => client.id !== ownId && !client.mergedIntoId);

/** Whom to offer for a merge: those alike in name and age, and then those with the same phone. */
export const likelyDuplicatesOf = (book: Book, client: Client): Client[] => [
  ...new Set([
    ...lookAlikesOf(book, {...client, name: client.displayName}),
    ...sharersOfPhone(book, client.phone ?? '', client.id),
  ]),
];
