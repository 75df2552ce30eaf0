import type {CollectionSheet} from '@field/core/collections/collectionSheet';
import {sheetOn} from '@field/core/collections/pastMeetings';
import {lacksRowsOf} from '@field/core/collections/rowCash';
import type {ReviewGroup} from '@field/core/review/groups';
import {isUnsubmittedSheet, outlineOf} from '@field/core/review/heldChanges';
import {previewApplying} from '@field/offline/review/preview';
import type {Store} from '@field/offline/store/store';
import {AwaitingOlder, useOlderRecords} from '../../../components/api/olderRecords';
import {useBook, useStore} from '../../../components/context/storeHooks';
import {useFormats} from '../../../components/context/workspace';
import {Text} from '../../../components/Text';
import {useTranslation} from '../../../locales/useTranslation';
import {adviceOn} from './adviceOn';
import type {Choice} from './DecisionDialog';
import {HeldParts} from './HeldParts';
import {HeldSheet} from './HeldSheet';
import {ReviewFrame} from './ReviewFrame';

/** Where to read the sheet that a held one may repeat, if the phone no longer has all of it. */
function olderMeetingPathOf([{work}]: ReviewGroup, {confirmedBook: book, pullState}: Store) {
  const held = work?.find(({entity}) => entity === 'collectionSheet');
  if (!held) return undefined;
  const {centerId, meetingDate} = held.payload as CollectionSheet;
  const first = sheetOn(book, centerId, meetingDate);
  if (first) return lacksRowsOf(book, first.id) && `/reports/sheets/${first.id}/entries`;
  const isOlder = meetingDate < (pullState.historyFrom ?? '') && !!book.get('center', centerId);
  return isOlder && `/reports/centers/${centerId}/meetings/${meetingDate}`;
}

/** A held sheet, or held saves that belong together. */
export function HeldUnitsCard({group}: {group: ReviewGroup}) {
  const {t} = useTranslation();
  const [store, formats] = [useStore(), useFormats()];
  const [first] = group;
  const {entity, cash} = outlineOf(first.work) ?? {};
  const preview = useBook(() => previewApplying(group, store), [group]);
  const olderPath = useBook(() => olderMeetingPathOf(group, store), [group]);
  const older = useOlderRecords(olderPath);
  if (olderPath && !older.data) {
    return (
      <ReviewFrame items={group} why={t(`reviews.kind.${first.kind}`)} choices={[]}>
        <AwaitingOlder read={older} />
      </ReviewFrame>
    );
  }
  const {canApply, text, clientId} = adviceOn(group, preview, store, formats);
  const outcome = cash ? t('reviews.notPosted', {cash: formats.money(cash)}) : undefined;
  const choices: Choice[] = [{label: t('reviews.dismiss'), status: 'dismissed', outcome}];
  if (canApply) choices.push({label: t('reviews.apply'), status: 'applied'});
  return (
    <ReviewFrame items={group} why={t(`reviews.kind.${first.kind}`)} {...{choices, clientId}}>
      {first.work?.some(isUnsubmittedSheet) && (
        <Text tone="warning">{t('reviews.notSubmitted')}</Text>
      )}
      {!!text && <Text tone="warning">{text}</Text>}
      {entity === 'collectionSheet' ? (
        <HeldSheet item={first} preview={preview} />
      ) : (
        <HeldParts group={group} />
      )}
    </ReviewFrame>
  );
}
