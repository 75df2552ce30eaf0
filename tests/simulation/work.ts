import {payableOn} from '@field/core/lending/balances';
import type {Book} from '@field/core/records/book';
import {holdsCash} from '@field/core/review/heldChanges';
import type {Random} from '@field/core/testing/random';
import {addDaysTo} from '@field/core/values/dates';
import {reversalFieldsOf} from '@field/offline/lending/corrections';
import {creation, deletion, type Edit, revision} from '@field/offline/store/edits';
import {changeMeeting, declareHoliday, gatherGroup, moveGroup, reschedule} from './calendarWork';
import type {CashTally} from './cashTally';
import {correctPayment, countHandover, takeAtDoor} from './cashWork';
import {decideItem, enterMeeting} from './meetingWork';
import {STAFF} from './server';

export type Desk = {
  book: Book;
  random: Random;
  cash: CashTally;
  today: string;
  newId(): string;
  word(): string;
};

/** One thing that a person might do, from what her phone shows. It gives nothing if she cannot. */
export type Task = (desk: Desk) => Edit[] | undefined;

/** Edits write a word never used before to these fields, so that an overwrite can be traced. */
export const TRACED: Record<string, string> = {
  client: 'lastName',
  address: 'line',
  familyMember: 'occupation',
  center: 'notes',
};

const any = <T>({random}: Desk, items: readonly T[]) =>
  items.length > 0 ? random.pick(items) : undefined;

const on =
  (
    entity: any,
    edits: (record: any, desk: Desk) => Edit[] | undefined,
    when = (_: any) => true,
  ): Task =>
  desk => {
    const record = any(desk, desk.book.all(entity).filter(when));
    return record && edits(record, desk);
  };

/** Drawn from a small pool, so that phones often race for the same number. */
export const cardNumber = (random: Random) => `CARD${random.int(1001, 1030)}`;

const identifierFor = (clientId: string, {newId, random}: Desk) =>
  creation('identifier', newId(), {clientId, type: 'passport', value: cardNumber(random)});

const addressFor = (clientId: string, isPrimary: boolean, {newId}: Desk) =>
  creation('address', newId(), {
    clientId,
    type: 'home',
    village: 'Rampur',
    district: 'Gaya',
    isPrimary,
  });

export const onboard = on('center', (center, desk) => {
  const clientId = desk.newId();
  const groupId = any(desk, desk.book.find('group', 'centerId', center.id))?.id;
  const person = {firstName: 'Asha', lastName: desk.word(), dateOfBirth: '1990-03-14'};
  return [
    creation('client', clientId, {...person, gender: 'female', centerId: center.id, groupId}),
    identifierFor(clientId, desk),
    addressFor(clientId, true, desk),
    creation('familyMember', desk.newId(), {clientId, name: 'Mohan', relation: 'spouse'}),
  ];
});

const isPendingClient = (client: any) => client.status === 'pending';
const isActive = (client: any) => client.status === 'active';

export const activate = on(
  'client',
  ({id}) => [revision('client', id, {status: 'active'})],
  isPendingClient,
);

export const openAccounts = on(
  'client',
  ({id: clientId}, {newId, book}) => [
    creation('savingsAccount', newId(), {clientId}),
    creation('loanAccount', newId(), {
      clientId,
      productId: book.all('loanProduct')[0]?.id,
      principal: 200,
      termCount: 4,
    }),
  ],
  isActive,
);

export const advanceLoan = on(
  'loanAccount',
  ({id, status}, {today}) => [
    revision(
      'loanAccount',
      id,
      status === 'applied'
        ? {status: 'approved'}
        : {status: 'disbursed', disbursedOn: addDaysTo(today, -1)},
    ),
  ],
  ({status}) => status === 'applied' || status === 'approved',
);

const retype = (entity: any) =>
  on(entity, ({id}, {word}) => [revision(entity, id, {[TRACED[entity]]: word()})]);

export const submitSheet = on('center', enterMeeting);

const payAtDoor = on('client', takeAtDoor, isActive);

const deleteAddress = on('address', (address, {book}) => {
  const heir = book.find('address', 'clientId', address.clientId).find(({id}) => id !== address.id);
  return (
    heir && [
      deletion('address', address.id),
      revision('address', heir.id, {isPrimary: address.isPrimary || undefined}),
    ]
  );
});

const moveClient = on('client', ({id}, desk) => [
  revision('client', id, {centerId: any(desk, desk.book.all('center'))?.id}),
]);

const CALENDAR_TASKS = [
  on('center', changeMeeting),
  on('meetingChange', ({id}) => [deletion('meetingChange', id)]),
  on('group', moveGroup),
];

export const formGroup = on('center', gatherGroup);

export const OFFICER_TASKS: Task[] = [
  ...CALENDAR_TASKS,
  onboard,
  activate,
  openAccounts,
  submitSheet,
  submitSheet,
  submitSheet,
  payAtDoor,
  payAtDoor,
  payAtDoor,
  moveClient,
  deleteAddress,
  ...['client', 'client', 'client', 'address', 'familyMember', 'center'].map(retype),
  on('client', ({id}, desk) => [addressFor(id, desk.random.chance(0.5), desk)]),
  on('address', ({id}) => [revision('address', id, {isPrimary: true})]),
  on('client', ({id}, desk) => [identifierFor(id, desk)]),
  on('identifier', ({id}, {random}) => [revision('identifier', id, {value: cardNumber(random)})]),
  on('identifier', ({id}) => [deletion('identifier', id)]),
  on('familyMember', ({id}) => [deletion('familyMember', id)]),
  on('center', ({id}, {newId}) => [creation('group', newId(), {centerId: id, name: 'Lotus'})]),
  on('group', ({id}) => [deletion('group', id)]),
  on('client', ({id, groupId}) => groupId && [revision('group', groupId, {leaderClientId: id})]),
  on('client', ({id}) => [revision('client', id, {status: 'closed', closeReason: 'Left'})]),
  on('client', ({id}, {word, random}) => [
    revision('client', id, {lastName: word(), phone: `812340000${random.int(1, 2)}`}),
  ]),
];

const decideReview = on('reviewItem', decideItem, ({status}) => status === 'open');

export const decideCash = on(
  'reviewItem',
  decideItem,
  item => item.status === 'open' && holdsCash(item),
);

const postOnLoan = (kind: any, amountOf: (loan: any, desk: Desk) => number | undefined) =>
  on('loanAccount', (loan, desk) => [
    creation('ledgerLine', desk.newId(), {
      clientId: loan.clientId,
      kind,
      loanAccountId: loan.id,
      loanAmount: amountOf(loan, desk),
      date: desk.today,
      reason: 'Settled',
    }),
  ]);

const mergeDuplicate = on('client', ({id}, desk) => [
  revision('client', id, {mergedIntoId: any(desk, desk.book.all('client'))?.id}),
]);

export const ADMIN_TASKS: Task[] = [
  ...CALENDAR_TASKS,
  mergeDuplicate,
  mergeDuplicate,
  declareHoliday,
  on('holiday', ({id}) => [deletion('holiday', id)]),
  on('center', reschedule),
  advanceLoan,
  moveClient,
  submitSheet,
  decideReview,
  decideReview,
  decideCash,
  on('officer', countHandover),
  on('ledgerLine', correctPayment, ({loanAmount}) => loanAmount > 0),
  retype('client'),
  on('center', ({id, officerId}) => [
    revision('center', id, {
      officerId: officerId === STAFF.ravi.id ? STAFF.meera.id : STAFF.ravi.id,
    }),
  ]),
  on('ledgerLine', (line, {newId, today}) => [
    creation('ledgerLine', newId(), {
      ...reversalFieldsOf(line),
      clientId: line.clientId,
      date: today,
      reason: 'Mistyped',
    }),
  ]),
  on('savingsAccount', ({id, clientId}, {newId, today}) => [
    creation('ledgerLine', newId(), {
      clientId,
      kind: 'withdrawal',
      savingsAccountId: id,
      savingsAmount: 20,
      date: today,
    }),
  ]),
  postOnLoan('payment', payableOn),
  postOnLoan('waiver', () => 30),
  postOnLoan('writeOff', ({outstanding}, {random}) =>
    random.chance(0.5) ? outstanding : undefined,
  ),
  on('center', ({id, closed}) => [revision('center', id, {closed: closed ? null : true})]),
];

export const foundBranch: Task = ({newId}) => [
  creation('loanProduct', newId(), {
    name: 'Group loan',
    annualRatePct: 26,
    frequency: 'weekly',
    minAmount: 100,
    maxAmount: 5000,
    minTerm: 1,
    maxTerm: 52,
  }),
  ...[STAFF.ravi, STAFF.ravi, STAFF.meera].map(({id: officerId}, index) =>
    creation('center', newId(), {
      name: `Center ${index}`,
      officerId,
      meetingWeekday: index + 2,
      meetingTime: '09:30',
    }),
  ),
];
