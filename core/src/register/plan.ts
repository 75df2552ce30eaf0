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

/** A change, and the cell to blame if it is refused. */
export type Step = Pick<Change, 'entity' | 'recordId' | 'op' | 'payload'> & {
  row?: number;
  column?: Column;
};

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
};

/** A center's members begin their ids alike, so that writing in the order of ids keeps them together. */
const CENTER_PREFIX_LENGTH = 3;

const CLOSE_REASON = 'Closed in the imported register';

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
  account: {clientId: string; asOf: string},
  newId: NewId,
): Step[] {
  const steps = loans.flatMap(({row, product, terms}) =>
    bringOverLoan({...account, ...terms}, product, newId).map((step): Step => ({...step, row})),
  );
  const {savingsBalance, status = 'active'} = about;
  const meetingAmount = about.meetingAmount || undefined;
  const saves =
    status === 'active' ? (savingsBalance ?? meetingAmount) !== undefined : savingsBalance;
  if (!saves || !lacksSavings) return steps;
  const savings = {...account, balance: savingsBalance ?? 0, meetingAmount};
  return [...steps, ...bringOverSavings(savings, newId)];
}

function placeOf({center, about}: Member, book: Book, {register, idsFor}: PlanSetting) {
  const key = centerKey(center);
  const [stored] = book.find('center', 'uniqueKey', key);
  const inFile = register.centers.get(key);
  const idOf = (entity: EntityName, seed: string) =>
    freeId(book, entity, idsFor(`${entity}/${seed}`)());

  const centerId = stored?.id ?? idOf('center', key);
  const places = stored ? [] : [creation('center', centerId, {...inFile?.made}, 'center')];
  const name = about.group;
  let groupId = name && groupsNamed(book, centerId, name)[0]?.id;
  if (name && !groupId) {
    groupId = idOf('group', `${centerId}/${comparable(name) || name}`);
    places.push(creation('group', groupId, {centerId, name}, 'group'));
  }
  const problem =
    inFile &&
    checkCenterDetails(about, inFile, register.storedCenters.get(key), register.officers.idOf);
  return {centerId, groupId, places, problem};
}

function cardsToKeep({cards, client}: Member, book: Book, {country}: Branch) {
  const kept = cards.map(card => ({...card, value: keptValueOf(card, book, country)}));
  const needsAnother = kept.every(isMaskedAadhaar) && client.memberNumber;
  return needsAnother ? [...kept, memberCard(needsAnother)] : kept;
}

/** The changes that give the branch all that it lacks of a member. */
export function planMember(member: Member, book: Book, setting: PlanSetting): Plan {
  const {client, address, about, loans} = member;
  const {register, branch, idsFor} = setting;
  const [[row], {asOf}] = [member.rows, register];
  const nothing: Plan = {member, places: [], own: [], notes: []};

  const who = [
    identityKeysOf(about)[0],
    client.firstName,
    client.lastName,
    about.dateOfBirth?.date,
  ];
  const ownId = idsFor(JSON.stringify([...who, client.relativeName]));
  const prefix = idsFor(centerKey(member.center))().slice(0, CENTER_PREFIX_LENGTH);
  const newId = () => prefix + ownId().slice(CENTER_PREFIX_LENGTH);
  const clientId = newId();
  const known = knownAs(member, clientId, book);
  if (known.problem) return {...nothing, problem: {...known.problem, row}};

  if (known.client) {
    const {id} = known.client;
    const lacking = accountsLacking(member, id, book);
    const count = book.find('loanAccount', 'clientId', id).length;
    const seed = JSON.stringify([id, count, lacking.loans.map(({terms}) => terms)]);
    const own = accountSteps(member, lacking, {clientId: id, asOf}, idsFor(seed));
    const notes: Note[] = [{code: own.length > 0 ? 'addsAccount' : 'alreadyThere', row}];
    if (lacking.isBalanceOther) notes.push({code: 'balanceKept', row});
    return {...nothing, own, notes};
  }

  const {centerId, groupId, places, problem} = placeOf(member, book, setting);
  if (problem) return {...nothing, problem: {...problem, row}};
  const own = [
    creation('client', clientId, {...client, centerId, groupId}),
    ...cardsToKeep(member, book, branch).map(card =>
      creation('identifier', newId(), {clientId, ...card}, columnOfCard(card)),
    ),
    creation('address', newId(), {clientId, type: 'home', isPrimary: true, ...address}),
  ];
  const {status = 'active'} = about;
  if (status !== 'pending') {
    const payload = {status, ...(status === 'closed' && {closeReason: CLOSE_REASON})};
    own.push({op: 'update', entity: 'client', recordId: clientId, payload});
  }
  own.push(...accountSteps(member, {loans, lacksSavings: true}, {clientId, asOf}, newId));
  return {member, places, own, notes: member.notes};
}

/** A unit as a phone would send it. */
export const changesOf = (steps: Step[]): Change[] =>
  steps.map(({entity, recordId, op, payload}) => ({
    id: op === 'create' ? recordId : `${recordId}-${op}`,
    unit: steps[0]?.recordId,
    baseVersion: op === 'create' ? 0 : 1,
    entity,
    recordId,
    op,
    payload,
  }));

const ABOUT_STATUS: Finding['code'][] = ['clientNotActive', 'loanOpen', 'savingsRemain'];

/** A rule's refusal, at the cell that it is about. Columns are named after the fields that they fill. */
export function problemAt(
  {rows, about}: Member,
  {row = rows[0], column}: Step,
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
