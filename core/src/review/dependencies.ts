import {uniq} from 'es-toolkit/array/uniq';
import type {Book} from '../records/book';
import {DOCUMENT_FIELDS} from '../clients/document';
import type {ReviewItem} from './reviewItem';
import {groupBy} from '../values/groupBy';
import {compareText} from '../values/order';
import {clientIdOf, type HeldChange, holdsCash, holdsUnit, isOpen} from './heldChanges';

const workOf = ({work = []}: ReviewItem) => work;

function indexBy(items: ReviewItem[], keysOf: (change: HeldChange) => string[]) {
  const keyed = items.flatMap(item =>
    workOf(item)
      .flatMap(keysOf)
      .map(key => ({key, item})),
  );
  const index = groupBy(keyed, ({key}) => key);
  return (keys: string[]) => uniq(keys.flatMap(key => index.get(key) ?? []).map(({item}) => item));
}

/** A file is left out, since a record may name one that has yet to be uploaded. */
const idsNamedBy = ({recordId, op, payload}: HeldChange) => [
  ...(op === 'create' ? [] : [recordId]),
  ...Object.entries(payload ?? {}).flatMap(([field, id]) =>
    field.endsWith('Id') && !DOCUMENT_FIELDS.includes(field) && id ? String(id) : [],
  ),
];

/** A change keeps its place after each earlier one that `sets` a fact which it `follows`. */
function factsOf(change: HeldChange, book: Book): {sets: string[]; follows: string[]} {
  const {entity, recordId, op, payload} = change;
  const record = `${entity}/${recordId}`;
  const client = `client/${clientIdOf(change, book)}`;
  const fields = op === 'update' ? Object.keys(payload ?? {}) : [];
  const overwritten = fields.map(field => `${record}/${field}`);
  if (fields.includes('centerId')) overwritten.push(`${record}/groupId`);
  if (payload?.isPrimary) overwritten.push(`${client}/primaryAddress`);

  const sets = [...overwritten, record, `${client}/${entity}`];
  const follows = [...overwritten];
  // A client keeps an identifier and a primary address, so a deletion may rely on a successor.
  const needsSuccessor = entity === 'identifier' || entity === 'address';
  if (op === 'delete') follows.push(needsSuccessor ? `${client}/${entity}` : record);
  if (entity === 'loanAccount' || entity === 'savingsAccount') follows.push(`${client}/status`);
  if (payload?.leaderClientId) follows.push(`client/${String(payload.leaderClientId)}/groupId`);
  return {sets, follows};
}

/** Among units of one instant, an activation precedes an account, and an edit the next edit. */
function byTime(a: ReviewItem, b: ReviewItem) {
  const [[first], [second]] = [workOf(a), workOf(b)];
  return (
    a.at - b.at ||
    Number(second?.entity === 'client') - Number(first?.entity === 'client') ||
    (first?.baseVersion ?? 0) - (second?.baseVersion ?? 0) ||
    compareText(a.id, b.id)
  );
}

/** `start` and all that `next` leads to, each after what it leads to. */
export function closureOf(start: ReviewItem[], next: (item: ReviewItem) => ReviewItem[]) {
  const [visited, ordered] = [new Set<string>(), [] as ReviewItem[]];
  function visit(item: ReviewItem) {
    if (visited.has(item.id)) return;
    visited.add(item.id);
    next(item).forEach(visit);
    ordered.push(item);
  }
  start.forEach(visit);
  return ordered;
}

/** How the units held from one officer depend on each other. */
export function dependenciesOf(officerId: string, book: Book) {
  const held = book.find('reviewItem', 'officerId', officerId).filter(holdsUnit).sort(byTime);
  const holding = indexBy(held, ({id}) => [id]);
  const creating = indexBy(held, ({op, recordId}) => (op === 'create' ? [recordId] : []));
  const setting = indexBy(held.filter(isOpen), change => factsOf(change, book).sets);

  /** The other units, decided or not, that create a record which this item names. */
  const creatorsOf = (item: ReviewItem) =>
    creating(workOf(item).flatMap(idsNamedBy)).filter(({id}) => id !== item.id);

  // Time orders only what `after` leaves free, since a phone's clock may have been set back.
  const inOrder = closureOf(held, item => [
    ...holding(workOf(item).flatMap(({after = []}) => after)),
    ...creatorsOf(item),
  ]);
  const places = new Map(inOrder.map(({id}, place) => [id, place]));
  const placeOf = ({id}: ReviewItem) => places.get(id) ?? places.size;

  /** The open units to decide before this one is applied. Cash waits for none. */
  function blockersOf(item: ReviewItem) {
    if (holdsCash(item)) return [];
    const followed = setting(workOf(item).flatMap(change => factsOf(change, book).follows));
    return uniq([...creatorsOf(item), ...followed]).filter(
      other => isOpen(other) && placeOf(other) < placeOf(item),
    );
  }

  /** The open units that mean nothing without this one. Cash is never among them. */
  function dependantsOf(item: ReviewItem) {
    const candidates = held.filter(each => isOpen(each) && !holdsCash(each));
    const naming = indexBy(candidates, idsNamedBy);
    const idsCreatedBy = (creator: ReviewItem) =>
      workOf(creator)
        .filter(({entity, recordId, op}) => op === 'create' && !book.get(entity, recordId))
        .map(({recordId}) => recordId);
    return closureOf([item], each => naming(idsCreatedBy(each))).filter(({id}) => id !== item.id);
  }

  return {inOrder, placeOf, creatorsOf, blockersOf, dependantsOf};
}
