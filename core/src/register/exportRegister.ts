import type {Center} from '../centers/center';
import {nextRegularDay} from '../centers/meetings';
import type {Client} from '../clients/client';
import type {Identifier} from '../clients/identifier';
import {principalOutstanding, repaidOn} from '../lending/balances';
import {checkAgreedInstallment} from '../lending/broughtOver';
import {type DisbursedLoan, runningLoansOf} from '../lending/dues';
import {activeSavingsOf} from '../lending/savings';
import {interestOf} from '../lending/terms';
import type {Book} from '../records/book';
import {ageOn, type IsoDate} from '../values/dates';
import {judgeIdentifier, maskIdentifier} from '../values/identifiers';
import {memoize} from '../values/memoize';
import {compareText} from '../values/order';
import {WEEK_NAMES, WEEKDAY_NAMES} from './choices';
import {type Column, COLUMNS, HEADERS, TEMPLATE_COLUMNS} from './columns';
import {type Card, otherCardsText} from './identifierCells';
import {memberCard} from './member';
import {type Cell, dateCell, type Table} from './sheet';

type Cells = Partial<Record<Column, Cell>>;

export type RegisterSetting = {
  book: Book;
  country: string;
  today: IsoDate;
  hasWholeIds: boolean;
  usernames: Map<string, string>;
  /** By client id. */
  onboardingDays: Map<string, IsoDate>;
};

const capitalized = (word: string) => word.charAt(0).toUpperCase() + word.slice(1);

function centerCells(center: Center, {usernames, today}: RegisterSetting): Cells {
  const {meetingWeekday, meetingWeekOfMonth: week, meetingEveryWeeks: weeks = 1} = center;
  const weekday = WEEKDAY_NAMES[meetingWeekday - 1];
  return {
    center: center.name,
    meetingWeekday: week ? `${WEEK_NAMES.get(week)?.[0]} ${weekday}` : weekday,
    meetingTime: center.meetingTime,
    meetsEvery: week ? 'Month' : weeks === 1 ? 'Week' : `${weeks} weeks`,
    nextMeeting: dateCell(nextRegularDay(center, today)),
    officer: usernames.get(center.officerId),
  };
}

function cardCells(
  {id, memberNumber}: Client,
  {book, country, hasWholeIds}: RegisterSetting,
): Cells {
  const own = memberNumber ? memberCard(memberNumber) : undefined;
  const isMemberNumber = ({label, value}: Identifier) =>
    own && label === own.label && value === own.value;
  const cells: Cells = {};
  const others: Card[] = [];
  for (const card of book
    .find('identifier', 'clientId', id)
    .sort((a, b) => compareText(a.value, b.value))) {
    if (isMemberNumber(card)) continue;
    const {type, label} = card;
    const value = hasWholeIds ? card.value : maskIdentifier(type, card.value, country);
    // An import refuses a number of the wrong length in the card's own column.
    const isCut = card.unverified && judgeIdentifier(type, card.value, country) === 'badLength';
    if (type === 'other' || cells[type] || isCut) others.push({type, label, value});
    else cells[type] = value;
  }
  return {otherIds: otherCardsText(others) || undefined, ...cells};
}

function clientCells(client: Client, {book, today, onboardingDays}: RegisterSetting): Cells {
  const {id, memberNumber, firstName, lastName, relativeName, phone, dateOfBirth} = client;
  const {line, village, district, postalCode} =
    book.find('address', 'clientId', id).find(address => address.isPrimary) ?? {};
  return {
    memberNumber,
    firstName,
    lastName,
    relativeName,
    phone,
    line,
    village,
    district,
    postalCode,
    name: client.displayName,
    gender: capitalized(client.gender),
    dateOfBirth: dateCell(dateOfBirth),
    age: ageOn(dateOfBirth, today),
    birthDateEstimated: client.birthDateEstimated ? 'Yes' : undefined,
    joinedOn: dateCell(client.joinedOn ?? onboardingDays.get(id)),
    status: capitalized(client.status),
    group: book.get('group', client.groupId)?.name,
  };
}

const PERIOD_NAMES = {weekly: 'weeks', biweekly: 'fortnights', monthly: 'months'};

function loanCells(loan: DisbursedLoan, book: Book): Cells {
  const {loanNumber, principal, termCount, installment, outstanding, frequency} = loan;
  const product = book.get('loanProduct', loan.productId);
  return {
    loanNumber,
    principal,
    outstanding,
    product: product?.name,
    // With its unit, an import cannot take the term for one of the product as it is now.
    termCount:
      frequency === product?.frequency ? termCount : `${termCount} ${PERIOD_NAMES[frequency]}`,
    installment: checkAgreedInstallment({...loan, agreedInstallment: installment})
      ? undefined
      : installment,
    totalInterest: interestOf(loan),
    disbursedOn: dateCell(loan.disbursedOn),
    principalOutstanding: principalOutstanding(loan),
    paid: loan.waived ? undefined : repaidOn(loan),
  };
}

/** Two rows that are alike would be read as one row entered twice, so the second gets a number. */
function loanRowsOf({id}: Client, book: Book): Cells[] {
  const keyOf = (cells?: Cells) => JSON.stringify([cells?.disbursedOn, cells]);
  return runningLoansOf(book, id)
    .map(loan => loanCells(loan, book))
    .sort((a, b) => compareText(keyOf(a), keyOf(b)))
    .map((cells, index, all) =>
      index > 0 && keyOf(cells) === keyOf(all[index - 1])
        ? {...cells, loanNumber: `${id}-${index}`}
        : cells,
    );
}

const cellIn = (parts: Cells[], column: Column) => parts.find(part => column in part)?.[column];

/** Every client, with a row for each running loan, in the columns that an import reads. */
export function registerTable(setting: RegisterSetting): Table {
  const {book} = setting;
  const cellsOfCenter = memoize((id: string): Cells => {
    const center = book.get('center', id);
    return center ? centerCells(center, setting) : {};
  }, Infinity);
  const rows = book
    .all('client')
    .filter(client => !client.mergedIntoId)
    .map(client => {
      const about = Object.assign(clientCells(client, setting), cardCells(client, setting));
      const center = cellsOfCenter(client.centerId);
      const order = [
        center.center,
        about.group,
        about.memberNumber,
        about.name,
        client.dateOfBirth,
      ].join('\n');
      return {client, about, center, order};
    })
    .sort((a, b) => compareText(a.order, b.order))
    .flatMap(({client, about, center}): Cells[][] => {
      const [first = {}, ...later] = loanRowsOf(client, book);
      const [savings] = activeSavingsOf(book, client.id);
      return [
        [
          about,
          center,
          first,
          {savingsBalance: savings?.balance, meetingAmount: savings?.meetingAmount || undefined},
        ],
        ...later.map(loan => [about, center, loan]),
      ];
    });
  const columns = COLUMNS.filter(
    column => TEMPLATE_COLUMNS.includes(column) || rows.some(parts => cellIn(parts, column)),
  );
  return {
    name: 'Register',
    headers: columns.map(column => HEADERS[column]),
    rows: rows.map(parts => columns.map(column => cellIn(parts, column))),
  };
}

const TEXT_COLUMNS: Column[] = [
  'memberNumber',
  'phone',
  'nationalId',
  'voterId',
  'passport',
  'postalCode',
  'loanNumber',
];
const PREPARED_ROWS = 2000;

/** In a workbook, columns of numbers such as IDs are formatted as text before anyone types in them. */
export function templateTable(isWorkbook: boolean): Table {
  const row = TEMPLATE_COLUMNS.map(column => (TEXT_COLUMNS.includes(column) ? '' : undefined));
  return {
    name: 'Register',
    headers: TEMPLATE_COLUMNS.map(column => HEADERS[column]),
    rows: Array.from({length: isWorkbook ? PREPARED_ROWS : 0}, () => row),
  };
}
