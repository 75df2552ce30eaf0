import type {Book} from '@field/core/records/book';
import type {Change} from '@field/core/records/change';
import type {CollectionSheet} from '@field/core/collections/collectionSheet';
import type {Identifier} from '@field/core/clients/identifier';
import {sheetOn} from '@field/core/collections/pastMeetings';
import {
  earlierOnSameClients,
  type ReviewGroup,
  unappliedCreatorsOf,
} from '@field/core/review/groups';
import type {Preview} from '@field/core/review/preview';
import type {Formats} from '@field/core/values/formats';
import {bookAfterDecisions} from '@field/offline/review/preview';
import type {Store} from '@field/offline/store/store';
import {recordName} from '../../../components/records/fieldText';
import {t} from '../../../locales/i18n';
import {problemText} from '../../../locales/problemText';
import {describeHeld} from '../../officer/sync/describeHeld';

/** `clientId` is the client to open, who stands in the way. */
type Advice = {canApply: boolean; text?: string; clientId?: string};

function onSecondSheet({entity, payload}: Change, book: Book): Advice | undefined {
  if (entity !== 'collectionSheet') return undefined;
  const {centerId, meetingDate} = payload as CollectionSheet;
  const first = sheetOn(book, centerId, meetingDate);
  if (!first) return undefined;
  const name = recordName('officer', first.officerId, book);
  return {canApply: true, text: t('reviews.advice.secondSheet', {name})};
}

function onTakenNumber({entity, recordId: id, payload}: Change, book: Book): Advice | undefined {
  if (entity !== 'identifier' || !payload) return undefined;
  const card = {...book.get(entity, id), ...payload, id} as Identifier;
  const {clientId} = book.rivalOf(entity, card) ?? {};
  if (!clientId) return undefined;
  const name = recordName('client', clientId, book);
  return {canApply: false, text: t('reviews.advice.numberTaken', {name}), clientId};
}

/** Whether held units can be applied, and what an administrator must know before deciding them. */
export function adviceOn(
  group: ReviewGroup,
  {refused}: Preview,
  store: Store,
  formats: Formats,
): Advice {
  const book = bookAfterDecisions(store);
  const {work = []} = refused?.item ?? group[0];
  const advise = refused ? onTakenNumber : onSecondSheet;
  const particular = work.map(change => advise(change, book)).find(Boolean);
  if (particular || !refused) return particular ?? {canApply: true};
  // The card's frame names the dismissed work.
  if (unappliedCreatorsOf(group, book).some(({status}) => status === 'dismissed')) {
    return {canApply: false};
  }
  // A phone drops a deleted record, but the server keeps it.
  const editsDeleted = ({op, entity, recordId}: Change) =>
    op === 'update' && !book.get(entity, recordId);
  if (refused.problem.code === 'notFound' && work.some(editsDeleted)) {
    return {canApply: true, text: t('reviews.advice.deletedSince')};
  }
  const earlier = earlierOnSameClients(group, book).map(item =>
    t('reviews.advice.decideFirst', {title: describeHeld(item, store, formats).title}),
  );
  const why =
    refused.problem.code === 'notFound'
      ? t('reviews.advice.needsDeleted')
      : problemText(refused.problem);
  return {canApply: false, text: [why, ...earlier].join(' ')};
}
