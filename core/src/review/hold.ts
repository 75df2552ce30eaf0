import {applyChange} from '../records/apply';
import {Book} from '../records/book';
import type {Row} from '../protocol/sync';
import type {Change} from '../records/change';
import type {Context} from '../records/entity';
import {holdForReview} from './reviewItem';
import type {Problem} from '../problems/problem';
import {isNewPayment} from '../lending/payment';
import {clientIdOf, type HeldChange, type UnitKind} from './heldChanges';

const mayLeaveCash = (change: Change) =>
  change.entity === 'collectionEntry' || isNewPayment(change);

/** Why a unit is refused although it, or with `isHeld` false a row of it, might go to review. */
export function checkCanHold(
  unit: readonly Change[],
  isHeld: boolean,
  book: Book,
): {change: Change; problem: Problem} | undefined {
  // Held and then released, a decision would close its item without carrying out the work in it.
  const decision = isHeld && unit.find(({entity}) => entity === 'reviewItem');
  if (decision) return {change: decision, problem: {code: 'forbidden'}};
  // A review item takes its change's id, which is unique only for one officer.
  const [taken] = unit.filter(
    change => (isHeld || mayLeaveCash(change)) && book.get('reviewItem', change.id),
  );
  return taken && {change: taken, problem: {code: 'idTaken'}};
}

/** A change without the values that its record would not keep. That record may be in review too. */
function redacted(change: Change, context: Context): HeldChange {
  if (!context.book.entityOf(change.entity).redact) return change;
  const trial = {...context, book: new Book(context.book)};
  const heldCreation = trial.book
    .find('reviewItem', 'status', 'open')
    .flatMap(({work = []}) => work)
    .find(
      ({op, entity, recordId}) =>
        op === 'create' && entity === change.entity && recordId === change.recordId,
    );
  if (heldCreation && change.op === 'update') applyChange(heldCreation, trial);
  const step = applyChange(change, trial);
  return step?.isRedacted ? {...step.change, isRedacted: true} : change;
}

export function holdUnit(
  kind: UnitKind,
  [first, ...rest]: readonly [Change, ...Change[]],
  context: Context,
) {
  // Only a resent change has `former`, and its item must be the same as the first time.
  const toHeld = ({former, ...change}: Change): HeldChange => {
    const clientId = change.op !== 'create' && clientIdOf(change, context.book);
    return {...redacted(change, context), ...(clientId && {clientId})};
  };
  holdForReview(kind, [toHeld(first), ...rest.map(toHeld)], context);
}

/** Whether an applied change left some of its cash in review. */
export const leftCashInReview = (change: Change, book: Book) =>
  mayLeaveCash(change) && book.get('reviewItem', change.id) !== undefined;

/** A row as an officer may pull it: the officer may have lost access to held work since. */
export function withoutHeldChanges(row: Row): Row {
  if (row.entity !== 'reviewItem') return row;
  const {work, ...data} = row.data;
  return {...row, data};
}
