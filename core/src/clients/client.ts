import {z} from 'zod';
import {keepCollectionDays} from '../lending/lateness';
import type {Book} from '../records/book';
import {checkNoCashOnOpenSheet} from '../collections/unpostedCash';
import type {UnpostedCash} from '../collections/sheetDues';
import type {Problem} from '../problems/problem';
import {ageOn, type IsoDate} from '../values/dates';
import {memoize} from '../values/memoize';
import {foldForSearch} from '../values/text';
import {checkPrimaryAddress} from './address';
import {
  checkNotFuture,
  type Context,
  type Entity,
  fieldsExcept,
  type Step,
} from '../records/entity';
import {
  dateField,
  idField,
  instantField,
  jsonField,
  labelField,
  lineField,
  nameField,
  phoneField,
  type Stored,
} from '../records/fields';
import {cashRowsIn} from '../review/cashInReview';
import {checkHasIdentifier} from './identifier';
import {checkMerge, mergeInto} from './merge';
import {isLoanOpen} from '../lending/loanAccount';

export const GENDERS = ['female', 'male', 'other'] as const;
/** A draft is never a record: it stays on the phone until it is submitted. */
export const CLIENT_STATUSES = ['pending', 'active', 'closed'] as const;
const AGE_LIMITS = {min: 18, max: 75};

/** Optional texts. The personal form, drafts, the recap and the profile follow this list. */
export const clientTexts = z.object({
  relativeName: nameField.optional(),
  phone: phoneField.optional(),
  memberNumber: labelField.optional(),
});

export const clientSchema = z.object({
  firstName: nameField,
  lastName: nameField,
  dateOfBirth: dateField,
  birthDateEstimated: z.boolean().optional(),
  gender: z.enum(GENDERS),
  ...clientTexts.shape,
  status: z.enum(CLIENT_STATUSES).default('pending'),
  closeReason: lineField.optional(),
  /** For a client who comes from an earlier register. The age limits hold on this day. */
  joinedOn: dateField.optional(),
  centerId: idField,
  groupId: idField.optional(),
  photoDocId: idField.optional(),
  /** Set on a duplicate, once and for good: the client who stays. */
  mergedIntoId: idField.optional(),
});

const derived = z.object({
  displayName: z.string(),
  createdBy: idField,
  updatedAt: instantField,
  cashInReview: jsonField<UnpostedCash[]>().optional(),
});

export type Client = Stored<typeof clientSchema, typeof derived>;

export const displayNameOf = (names: Pick<Client, 'firstName' | 'lastName'>) =>
  `${names.firstName.trim()} ${names.lastName.trim()}`.trim();

/** Case, punctuation and the script of digits do not count, but 1/23 is not 12/3. */
export const memberNumberKey = memoize(
  (text: string) => foldForSearch(text).replace(/(\D) | (?=\D)/g, '$1') || text,
);

export const clientWithMemberNumber = (book: Book, text: string): Client | undefined =>
  book.find('client', 'uniqueKey', memberNumberKey(text))[0];

const checkMemberNumber = (record: Client, book: Book): Problem | undefined =>
  book.rivalOf('client', record) && {code: 'memberNumberTaken', field: 'memberNumber'};

export function checkAge(dateOfBirth: IsoDate, today: IsoDate): Problem | undefined {
  const field = 'dateOfBirth';
  const age = ageOn(dateOfBirth, today);
  if (age >= AGE_LIMITS.min && age <= AGE_LIMITS.max) return undefined;
  return (
    checkNotFuture(dateOfBirth, today, field) ?? {
      code: 'ageOutOfRange',
      field,
      params: {age, ...AGE_LIMITS},
    }
  );
}

/** What stands in the way of closing a client, if anything. */
function checkCanClose(clientId: string, context: Context): Problem | undefined {
  const {book} = context;
  if (book.find('loanAccount', 'clientId', clientId).some(isLoanOpen)) return {code: 'loanOpen'};
  const savings = book.find('savingsAccount', 'clientId', clientId);
  if (savings.some(account => account.balance > 0)) return {code: 'savingsRemain'};
  const hasCashHeld = book
    .find('reviewItem', 'status', 'open')
    .flatMap(({work}) => cashRowsIn(work))
    .some(row => row.clientId === clientId);
  return hasCashHeld
    ? {code: 'cashInReview'}
    : checkNoCashOnOpenSheet('clientId', clientId, context);
}

function checkStatus(
  {change, before, record}: Step<Client>,
  context: Context,
): Problem | undefined {
  const status = change.payload?.status;
  if (!before) return status === 'pending' ? undefined : {code: 'startsPending', field: 'status'};
  if (status === 'pending' && before.status === 'active') return {code: 'statusOrder'};
  if (record.status !== 'closed') return undefined;
  if (!record.closeReason) return {code: 'closeNeedsReason', field: 'closeReason'};
  return checkCanClose(record.id, context);
}

function checkPlacement(record: Client, book: Book): Problem | undefined {
  if (record.status !== 'closed' && book.get('center', record.centerId)?.closed) {
    return {code: 'centerClosed', field: 'centerId'};
  }
  const isInOwnCenter =
    !record.groupId || book.get('group', record.groupId)?.centerId === record.centerId;
  return isInOwnCenter ? undefined : {code: 'groupOfOtherCenter', field: 'groupId'};
}

const checkJoining = ({joinedOn}: Client, {actor, today}: Context): Problem | undefined =>
  actor.role === 'admin'
    ? checkNotFuture(joinedOn, today, 'joinedOn')
    : {code: 'forbidden', field: 'joinedOn'};

function check(step: Step<Client>, context: Context): Problem | undefined {
  const {book, today} = context;
  const {before, record, sets} = step;
  if (before?.mergedIntoId) return {code: 'alreadyMerged'};
  return (
    (record.mergedIntoId
      ? (checkMerge(step, book) ?? checkCanClose(record.id, context))
      : undefined) ??
    (sets('joinedOn') ? checkJoining(record, context) : undefined) ??
    (sets('dateOfBirth', 'joinedOn')
      ? checkAge(record.dateOfBirth, record.joinedOn ?? today)
      : undefined) ??
    (sets('memberNumber') ? checkMemberNumber(record, book) : undefined) ??
    (sets('status', 'closeReason') ? checkStatus(step, context) : undefined) ??
    (sets('centerId', 'groupId', 'status') ? checkPlacement(record, book) : undefined) ??
    (before
      ? undefined
      : (checkHasIdentifier(book, record.id) ?? checkPrimaryAddress(book, record.id)))
  );
}

function effects({before, record, sets}: Step<Client>, {book, actor, at, today}: Context) {
  if (before && sets('centerId')) keepCollectionDays(book, record.id, before.centerId, today);
  const groupId = sets('centerId') && !sets('groupId') ? undefined : record.groupId;
  const status = record.mergedIntoId ? 'closed' : record.status;
  book.patch('client', record.id, {
    status,
    displayName: displayNameOf(record),
    createdBy: before?.createdBy ?? actor.id,
    updatedAt: at,
    groupId,
    closeReason: status === 'closed' ? record.closeReason : undefined,
  });
  if (record.mergedIntoId) mergeInto(record.mergedIntoId, record, book);
  const hasLeftGroup = groupId !== before?.groupId || status === 'closed';
  const formerGroup = hasLeftGroup ? book.get('group', before?.groupId) : undefined;
  if (formerGroup?.leaderClientId === record.id) {
    book.patch('group', formerGroup.id, {leaderClientId: undefined});
  }
}

export const client: Entity<Client> = {
  schema: clientSchema,
  derived,
  parent: ({id}) => ({entity: 'client', id}),
  rights: {
    officer: {create: true, update: fieldsExcept(clientSchema, 'mergedIntoId')},
    admin: {create: true, update: fieldsExcept(clientSchema)},
  },
  references: {centerId: 'center', groupId: 'group', mergedIntoId: 'client'},
  looseReferences: {photoDocId: 'document'},
  uniqueKey: ({memberNumber}) => memberNumber && memberNumberKey(memberNumber),
  check,
  effects,
};
