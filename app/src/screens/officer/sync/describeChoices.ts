import {totalCashOf} from '@field/core/collections/rowCash';
import {isNewPayment} from '@field/core/lending/payment';
import type {Book} from '@field/core/records/book';
import {cashRowsIn} from '@field/core/review/cashInReview';
import {isOpen} from '@field/core/review/heldChanges';
import {type PendingChange, failureOf, isMergedSheet} from '@field/offline/store/pendingChange';
import type {Loss} from '@field/offline/store/decisions';
import {choiceOf, type Dispute} from '@field/offline/store/dispute';
import {isOnboarding} from '@field/offline/store/leftOut';
import {reviewItemsOf} from '@field/offline/store/results';
import {differencesBetween} from '../../../components/records/differences';
import type {Wording} from '../../../components/records/fieldText';
import {t} from '../../../locales/i18n';

/** The officer's value and the server's, for each field of these choices. */
export function differencesIn(dispute: Dispute, choices: readonly string[], wording: Wording) {
  const {change, mine, theirs} = dispute;
  const fields = Object.keys(mine).filter(field =>
    choices.includes(choiceOf(change.entity, field)),
  );
  return differencesBetween(change.entity, [{...theirs, ...mine}, theirs], wording, fields);
}

const labelsOf = (dispute: Dispute, choices: readonly string[], wording: Wording) =>
  differencesIn(dispute, choices, wording)
    .map(({label}) => label)
    .join(', ');

/** How the rows stand in which a merged sheet differed from the first, if any did. */
export function differingRowsState(pending: PendingChange, book: Book) {
  if (!pending.results?.some(each => each.status === 'ok' && each.review)) return undefined;
  const items = reviewItemsOf(pending, book);
  return items.length > 0 && !items.some(isOpen) ? 'sheetDecided' : 'sheetDiffers';
}

export function describeKeepMine(
  pending: PendingChange,
  dispute: Dispute | undefined,
  wording: Wording,
) {
  if (isMergedSheet(pending)) {
    const isUndecided = differingRowsState(pending, wording.book) === 'sheetDiffers';
    return t(isUndecided ? 'stuck.mine.sheet' : 'stuck.loss.sheet');
  }
  if (failureOf(pending)?.result.code === 'duplicateIdentifier') return t('stuck.mine.number');
  if (!dispute) return t('stuck.mine.review');
  if (dispute.change.op === 'delete') return t('stuck.mine.deletes');
  if (dispute.theirs.deleted) return t('stuck.mine.restores');
  if (dispute.clashing.length === 0) return t('stuck.mine.both');
  return t('stuck.mine.fields', {fields: labelsOf(dispute, dispute.clashing, wording)});
}

/** What Keep server or Discard will do. */
export function describeLoss(
  pending: PendingChange,
  dispute: Dispute | undefined,
  {discarded, fromServer}: Loss,
  wording: Wording,
) {
  function firstLoss() {
    if (isOnboarding(pending)) {
      return t('stuck.loss.client', {name: pending.subject.name ?? ''});
    }
    const cash = totalCashOf(cashRowsIn(pending.changes));
    const kind = pending.changes.some(isNewPayment) ? 'payment' : 'cash';
    if (cash > 0) return t(`stuck.loss.${kind}`, {cash: wording.formats.money(cash)});
    if (pending.changes.length > 1 && discarded.length > 0) return t('stuck.loss.unit');
    if (dispute?.theirs.deleted) return t('stuck.loss.staysDeleted');
    if (dispute?.change.op === 'delete') return t('stuck.loss.notDeleted');
    const fields = dispute && labelsOf(dispute, fromServer, wording);
    return fields ? t('stuck.loss.fields', {fields}) : t('stuck.loss.change');
  }
  if (isMergedSheet(pending)) return t('stuck.loss.sheet');
  const count = discarded.length - 1;
  return count > 0 ? `${firstLoss()} ${t('stuck.loss.later', {count})}` : firstLoss();
}
