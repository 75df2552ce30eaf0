import {isMaskedAadhaar} from '../values/identifiers';
import {memberNumberKey} from '../clients/client';
import {identifierKey} from '../clients/identifier';
import {foldForSearch} from '../values/text';
import {type Column, COLUMNS, ID_COLUMNS} from './columns';
import type {Card} from './identifierCells';
import type {ReadRow, Values} from './rowValues';
import type {RegisterProblem} from './texts';

/** The rows that are about one person, and what they say of that person together. */
export type Person = {rows: [ReadRow, ...ReadRow[]]; about: Values; problems: RegisterProblem[]};

const LOAN_COLUMNS = COLUMNS.slice(COLUMNS.indexOf('loanNumber'), COLUMNS.indexOf('paid') + 1);
const PERSONAL_COLUMNS = COLUMNS.filter(column => !LOAN_COLUMNS.includes(column));

export const cardsIn = (values: Values): Card[] => [
  ...ID_COLUMNS.flatMap(type => (values[type] ? {type, value: values[type]} : [])),
  ...(values.otherIds ?? []),
];

/** What tells one person from another. Many share the last four digits of an Aadhaar number. */
export const identityKeysOf = (values: Values): string[] => [
  ...(values.memberNumber ? [memberNumberKey(values.memberNumber)] : []),
  ...cardsIn(values)
    .filter(card => !isMaskedAadhaar(card))
    .map(identifierKey),
];

export const comparable = (value: unknown) =>
  typeof value === 'string' ? foldForSearch(value) : JSON.stringify(value);

function addRow(person: Person, row: ReadRow) {
  const about: Partial<Record<Column, unknown>> = {...person.about};
  for (const column of PERSONAL_COLUMNS) {
    const value = row.values[column];
    if (value === undefined) continue;
    about[column] ??= value;
    if (comparable(about[column]) === comparable(value)) continue;
    const other = person.rows.find(({values}) => values[column] !== undefined) ?? person.rows[0];
    person.problems.push({
      code: 'rowsDisagree',
      row: row.number,
      column,
      params: {row: other.number},
    });
    break;
  }
  person.about = about as Values;
  person.rows.push(row);
  person.problems.push(...row.problems);
}

/** Rows that share a member number or an ID, directly or by way of a third row, are one person. */
export function peopleIn(rows: ReadRow[]): Person[] {
  const firstWithKey = new Map<string, ReadRow>();
  const earlier = new Map<ReadRow, ReadRow>();
  const firstOf = (row: ReadRow) => {
    let first = row;
    for (let next = earlier.get(row); next; next = earlier.get(next)) first = next;
    return first;
  };
  for (const row of rows) {
    for (const key of identityKeysOf(row.values)) {
      if (!firstWithKey.has(key)) firstWithKey.set(key, row);
      const [own, other] = [firstOf(row), firstOf(firstWithKey.get(key) ?? row)];
      if (own.number > other.number) earlier.set(own, other);
      if (own.number < other.number) earlier.set(other, own);
    }
  }

  const people = new Map<ReadRow, Person>();
  for (const row of rows) {
    const person = people.get(firstOf(row));
    if (person) addRow(person, row);
    else people.set(row, {rows: [row], about: row.values, problems: [...row.problems]});
  }
  return [...people.values()];
}
