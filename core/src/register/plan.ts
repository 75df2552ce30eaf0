import type {Branch} from '../branch/branch';
import {groupsNamed} from '../centers/group';
import {keptValueOf} from '../clients/identifier';
import {bringOverLoan, bringOverSavings} from '../lending/broughtOver';
import type {Book} from '../records/book';
import type {Change} from '../records/change';
import {freeId} from '../records/freeId';
import type {NewId} from '../records/ids';
import type {EntityName, Fields} from '../records/record';
import {isMaskedAadhaar} from '../values/identifiers';
import {centerKey, checkCenterDetails} from './centerDetails';
import {type Column, isColumn} from './columns';
import {columnOfCard} from './identifierCells';
import {accountsLacking, knownAs} from './knownMember';
import {type Member, memberCard} from './member';
import {comparable, identityKeysOf} from './people';
import type {Register} from './register';
import type {Finding, Note, RegisterProblem} from './texts';
import {CLOSED_BY_IMPORT} from './wire';

/** The cell to name if a change is refused. */
export type Blame = {row?: number; column?: Column};

export type Step = Pick<Change, 'entity' | 'recordId' | 'op' | 'payload'> & Blame;

export type Plan = {
  member: Member;
  /** The new center and group, which other members share. Each is a unit by itself. */
  places: Step[];
  /** One unit, so that the branch never holds half a member. */
  own: Step[];
  notes: Note[];
  problem?: RegisterProblem;
};

export type PlanSetting = {
  register: Register;
  branch: Branch;
  /** The same ids for the same seed, so that a second import meets the records of the first. */
  idsFor(seed: string): NewId;
  /** The first of those, for a seed that many members share. */
  sharedId(seed: string): string;
};

/** A center's members begin their ids alike, so that writing in the order of ids keeps them together. */
const CENTER_PREFIX_LENGTH = 3;

const creation = (
  entity: EntityName,
  recordId: string,
  payload: Fields,
  column?: Column,
): Step => ({
  op: 'create',
  entity,
  recordId,
  payload,
  column,
});

function accountSteps(
  {about}: Member,
  {loans, lacksSavings}: Pick<Member, 'loans'> & {lacksSavings: boolean},
  {clientId, asOf}: {clientId: string; asOf: string},
  newId: NewId,
): Step[] {
  const steps = loans.flatMap(({row, product, terms}) =>
    bringOverLoan({clientId, asOf, ...terms}, product, newId).map((step): Step => ({row, ...step})),
  );
  const {savingsBalance, status = 'active'} = about;
  const meetingAmount = about.meetingAmount || undefined;
  const saves =
    status === 'active' ? (savingsBalance ?? meetingAmount) !== undefined : savingsBalance;
  if (!saves || !lacksSavings) return steps;
  const savings = {clientId, asOf, balance: savingsBalance ?? 0, meetingAmount};
  return [...steps, ...bringOverSavings(savings, newId)];
}

function placeOf({center, about}: Member, book: Book, {register, sharedId}: PlanSetting) {
  const key = centerKey(center);
  const [stored] = book.find('center', 'uniqueKey', key);
  const inFile = register.centers.get(key);
  const idOf = (entity: EntityName, seed: string) =>
    freeId(book, entity, sharedId(`${entity}/${seed}`));

  const centerId = stored?.id ?? idOf('center', key);
  const places = stored ? [] : [creation('center', centerId, {...inFile?.made}, 'center')];
  const name = about.group;
  let groupId = name && groupsNamed(book, centerId, name)[0]?.id;
  if (name && !groupId) {
    groupId = idOf('group', `${centerId}/${comparable(name) || name}`);
    places.push(creation('group', groupId, {centerId, name}, 'group'));
  }
  return {centerId, groupId, places};
}

function checkPlace({center, about}: Member, {centers, storedCenters, officers}: Register) {
  const inFile = centers.get(centerKey(center));
  return (
    inFile && checkCenterDetails(about, inFile, storedCenters.get(centerKey(center)), officers.idOf)
  );
}

function cardsToKeep({cards, client}: Member, book: Book, {country}: Branch) {
  const kept = cards.map(card => ({...card, value: keptValueOf(card, book, country)}));
  const needsAnother = kept.every(isMaskedAadhaar) && client.memberNumber;
  return needsAnother ? [...kept, memberCard(needsAnother)] : kept;
}

function memberIds({client, about, center}: Member, {idsFor, sharedId}: PlanSetting): NewId {
  const {firstName, lastName, relativeName} = client;
  const who = [
    identityKeysOf(about)[0],
    firstName,
    lastName,
    relativeName,
    about.dateOfBirth?.date,
  ];
  const ownId = idsFor(JSON.stringify(who));
  const prefix = sharedId(centerKey(center)).slice(0, CENTER_PREFIX_LENGTH);
  return () => prefix + ownId().slice(CENTER_PREFIX_LENGTH);
}

/** Gives a function that reads all that a member's plan depends on. It may be run many times. */
export function findMember(member: Member, setting: PlanSetting) {
  const newId = memberIds(member, setting);
  const clientId = newId();
  return (book: Book) => {
    const {client, problem} = knownAs(member, clientId, book);
    const known = client && {
      id: client.id,
      lacking: accountsLacking(member, client.id, book),
      loanCount: book.find('loanAccount', 'clientId', client.id).length,
    };
    const place = placeOf(member, book, setting);
    return {
      member,
      clientId,
      newId,
      known,
      problem,
      place,
      cards: cardsToKeep(member, book, setting.branch),
    };
  };
}

type Found = ReturnType<ReturnType<typeof findMember>>;

/** The changes that give the branch all that it lacks of a member. */
export function planMember(found: Found, {register, idsFor}: PlanSetting): Plan {
  const {member, clientId, newId, known, place, cards} = found;
  const {client, address, about, loans} = member;
  const [[row], {asOf}] = [member.rows, register];
  const problem = found.problem ?? (known ? undefined : checkPlace(member, register));
  if (problem) return {member, places: [], own: [], notes: [], problem: {...problem, row}};

  if (known) {
    const {id, lacking, loanCount} = known;
    const seed = JSON.stringify([id, loanCount, lacking.loans.map(({terms}) => terms)]);
    const own = accountSteps(member, lacking, {clientId: id, asOf}, idsFor(seed));
    const notes: Note[] = [{code: own.length > 0 ? 'addsAccount' : 'alreadyThere', row}];
    if (lacking.isBalanceOther) notes.push({code: 'balanceKept', row});
    return {member, places: [], own, notes};
  }

  const {centerId, groupId, places} = place;
  const own = [
    creation('client', clientId, {centerId, groupId, ...client}),
    ...cards.map(card => creation('identifier', newId(), {clientId, ...card}, columnOfCard(card))),
    creation('address', newId(), {clientId, type: 'home', isPrimary: true, ...address}),
  ];
  const {status = 'active'} = about;
  if (status !== 'pending') {
    const payload = {status, ...(status === 'closed' && {closeReason: CLOSED_BY_IMPORT})};
    own.push({op: 'update', entity: 'client', recordId: clientId, payload});
  }
  own.push(...accountSteps(member, {loans, lacksSavings: true}, {clientId, asOf}, newId));
  return {member, places, own, notes: member.notes};
}

/** A step as a phone would send it, in the unit that `first` begins. */
export const changeOf = ({entity, recordId, op, payload}: Step, first: Step): Change => ({
  id: op === 'create' ? recordId : `${recordId}-${op}`,
  unit: first.recordId,
  baseVersion: op === 'create' ? 0 : 1,
  entity,
  recordId,
  op,
  payload,
});

const ABOUT_STATUS: Finding['code'][] = ['clientNotActive', 'loanOpen', 'savingsRemain'];

/** A rule's refusal, at the cell that it is about. Columns are named after the fields that they fill. */
export function problemAt(
  {rows, about}: Member,
  {row = rows[0], column}: Blame,
  {code, params, field}: Finding & {field?: string},
): RegisterProblem {
  if (ABOUT_STATUS.includes(code)) return {code: 'inactiveWithMoney', row, column: 'status'};
  if (field === 'agreedInstallment') return {code, params, row, column: 'installment'};
  if (field === 'dateOfBirth' && !about.dateOfBirth) return {code, params, row, column: 'age'};
  return {
    code,
    params,
    row,
    column: column ?? (isColumn(field) ? field : field === 'centerId' ? 'center' : undefined),
  };
}
