import {type AppliedStep, applyChange, checkUnit} from '../records/apply';
import type {Book} from '../records/book';
import type {Change} from '../records/change';
import type {NewId} from '../records/ids';
import {DOCUMENT_FIELDS} from '../clients/document';
import {forSurvivor} from '../clients/merge';
import type {Context} from '../records/entity';
import type {ReviewItem} from './reviewItem';
import {applyHeldCash} from './heldCash';
import type {Problem} from '../problems/problem';
import {dayOf} from '../values/dates';
import {memoize} from '../values/memoize';
import {dependenciesOf} from './dependencies';
import {heldFileOf, holdsUnit} from './heldChanges';

type Release = {steps: AppliedStep[]; problem?: Problem};

/** A record must not name a file that will never exist. */
function withoutDismissedFiles({payload}: Change, officerId: string, book: Book) {
  const isDismissed = (fileId: unknown) =>
    book
      .find('reviewItem', 'officerId', officerId)
      .some(item => item.status === 'dismissed' && heldFileOf(item)?.id === fileId);
  const isKept = ([field, value]: [string, unknown]) =>
    !DOCUMENT_FIELDS.includes(field) || !isDismissed(value);
  return payload && Object.fromEntries(Object.entries(payload).filter(isKept));
}

/** The administrator has seen the records as they are now, so versions are not compared. */
function releaseUnit({officerId, work = []}: ReviewItem, context: Context): Release {
  const steps: AppliedStep[] = [];
  for (const held of work.map(change => forSurvivor(change, context.book))) {
    const current = context.book.peek(held.entity, held.recordId);
    if (!current && held.op === 'update') return {steps, problem: {code: 'notFound'}};
    // A create of what exists is passed over, and that must not happen to cash.
    const isCash = held.entity === 'collectionEntry' || held.entity === 'ledgerLine';
    if (current && isCash) return {steps, problem: {code: 'idTaken'}};
    const payload = withoutDismissedFiles(held, officerId, context.book);
    const step = applyChange({...held, payload, baseVersion: current?.version ?? 0}, context);
    if (step) steps.push({isRedacted: held.isRedacted, ...step});
  }
  const refused = checkUnit(steps, context);
  return {steps, problem: refused && {code: refused.refusal.code, params: refused.refusal.params}};
}

/** Carries out the work that an item holds: in its officer's name, with an administrator's reach. */
export function release(item: ReviewItem, newId: NewId, decided: Context): Release {
  if (!holdsUnit(item)) return {steps: [], problem: applyHeldCash(item, newId, decided)};
  const {officerId: id, at} = item;
  const today = dayOf(at, decided.branch.timeZone);
  return releaseUnit(item, {...decided, actor: {id, role: 'admin'}, at, today, isReleased: true});
}

/**
 * Carries out the items that a checked unit has applied, in the order in which they were saved.
 * `idsFrom` must give the same ids for the same seed, since a unit may be judged again.
 */
export function releaseApplied(
  unit: readonly Change[],
  context: Context,
  idsFrom: (seed: string) => NewId,
) {
  const {book} = context;
  const applied = unit.flatMap(change => {
    const item = change.entity === 'reviewItem' && book.get('reviewItem', change.recordId);
    return item && item.status === 'applied' ? {change, item} : [];
  });
  const orderOf = memoize((officerId: string) => dependenciesOf(officerId, book).placeOf);
  const placeOf = (item: ReviewItem) => orderOf(item.officerId)(item);
  const released: {step: AppliedStep; officerId: string}[] = [];
  for (const {change, item} of applied.sort((a, b) => placeOf(a.item) - placeOf(b.item))) {
    const {steps, problem} = release(item, idsFrom(`${item.id}/${change.id}`), context);
    if (problem) return {released, refused: {change, problem}};
    released.push(...steps.map(step => ({step, officerId: item.officerId})));
  }
  return {released};
}
