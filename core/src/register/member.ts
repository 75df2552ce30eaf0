import type {Address} from '../clients/address';
import type {Client} from '../clients/client';
import {birthDateForAge} from '../values/dates';
import {foldIdentifier, parseIdentifier} from '../values/identifiers';
import {type Column, HEADERS} from './columns';
import type {Card} from './identifierCells';
import {cardsIn, comparable, identityKeysOf, type Person} from './people';
import {loanOf, type LoanSetting, type RowLoan} from './rowLoan';
import type {Values} from './rowValues';
import type {Note, RegisterProblem} from './texts';

type Names = Pick<Client, 'firstName' | 'lastName'>;

/** A person whose rows are sound and complete. */
export type Member = {
  rows: [number, ...number[]];
  client: Names &
    Pick<Client, 'gender' | 'dateOfBirth' | 'birthDateEstimated'> &
    Pick<Values, 'memberNumber' | 'relativeName' | 'phone' | 'joinedOn'>;
  cards: Card[];
  address: Pick<Address, 'line' | 'village' | 'district' | 'postalCode'>;
  center: string;
  loans: RowLoan[];
  about: Values;
  notes: Note[];
};

export const MEMBER_CARD_LABEL = HEADERS.memberNumber;

/** 17 or 1111 is no identifier by itself, so it becomes M0017 or M1111. */
export function memberCard(memberNumber: string): Card {
  const parsed = parseIdentifier(memberNumber);
  const value = parsed.ok ? parsed.value : `M${foldIdentifier(memberNumber).padStart(4, '0')}`;
  return {type: 'other', label: MEMBER_CARD_LABEL, value};
}

function namesOf({firstName, lastName, name}: Values): Partial<Names> {
  if (firstName && lastName) return {firstName, lastName};
  const words = (name ?? firstName)?.split(' ') ?? [];
  const last = words.length > 1 ? words.at(-1) : undefined;
  if (!last || comparable(lastName ?? last) !== comparable(last)) {
    return {firstName: words.join(' '), lastName};
  }
  return {firstName: words.slice(0, -1).join(' '), lastName: last};
}

const loanKey = ({product, terms}: RowLoan) => comparable(terms.loanNumber ?? [product.id, terms]);

function loansOf({rows}: Person, setting: LoanSetting) {
  const loans = new Map<string, RowLoan>();
  const [problems, notes]: [RegisterProblem[], Note[]] = [[], []];
  for (const row of rows.filter(({hasLoan}) => hasLoan)) {
    const {loan, problem, note} = loanOf(row, setting);
    if (problem) problems.push(problem);
    if (note) notes.push(note);
    if (!loan) continue;
    const twin = loans.get(loanKey(loan));
    if (!twin) loans.set(loanKey(loan), loan);
    else
      problems.push({
        code: 'repeatedLoan',
        row: loan.row,
        column: 'loanNumber',
        params: {row: twin.row},
      });
  }
  return {loans: [...loans.values()], problems, notes};
}

export type MemberSetting = LoanSetting & {
  /** Of columns that serve alike, the first that the file has. */
  columnAmong(...columns: [Column, ...Column[]]): Column;
};

/** A member, or all that keeps the person from being one. */
export function memberOf(person: Person, setting: MemberSetting): Member | RegisterProblem[] {
  if (person.problems.length > 0) return person.problems;
  const {asOf, columnAmong} = setting;
  const {about} = person;
  const {gender, village, district, center, age, relativeName} = about;
  const [{number: row}, ...later] = person.rows;
  const {loans, problems, notes} = loansOf(person, setting);

  const {firstName, lastName: ownLastName} = namesOf(about);
  const lastName = ownLastName ?? relativeName;
  const dateOfBirth =
    about.dateOfBirth?.date ?? (age === undefined ? undefined : birthDateForAge(age, asOf));
  const needed: [Column, unknown, RegisterProblem['code']?][] = [
    [columnAmong('firstName', 'name'), firstName],
    [columnAmong('lastName', 'name', 'firstName'), lastName ?? !firstName, 'oneWordName'],
    [
      columnAmong('memberNumber', 'nationalId', 'voterId'),
      identityKeysOf(about)[0],
      'noIdentifier',
    ],
    [columnAmong('dateOfBirth', 'age'), dateOfBirth],
    ...(Object.entries({gender, village, district, center}) as [Column, unknown][]),
  ];
  for (const [column, value, code = 'required'] of needed) {
    if (!value) problems.push({code, row, column});
  }
  const isWhole = firstName && lastName && dateOfBirth && gender && village && district && center;
  if (!isWhole || problems.length > 0) return problems;

  const isEstimated =
    !about.dateOfBirth || about.dateOfBirth.isEstimated || about.birthDateEstimated;
  if (!ownLastName) notes.push({code: 'borrowedLastName', row});
  if (isEstimated) notes.push({code: 'estimatedBirth', row});
  if (!about.group) notes.push({code: 'withoutGroup', row});
  const {memberNumber, phone, joinedOn, line, postalCode} = about;
  const birth = {dateOfBirth, birthDateEstimated: isEstimated || undefined};
  return {
    rows: [row, ...later.map(({number}) => number)],
    client: {firstName, lastName, relativeName, gender, ...birth, memberNumber, phone, joinedOn},
    cards: cardsIn(about),
    address: {line, village, district, postalCode},
    center,
    loans,
    about,
    notes,
  };
}
