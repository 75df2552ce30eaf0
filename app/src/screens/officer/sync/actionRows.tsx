import {holdsUnit} from '@field/core/changes/reviewOrder';
import type {ReviewItem} from '@field/core/entities/reviewItem';
import {type Action, failureOf} from '@field/offline/store/action';
import {reviewItemsOf, wasDismissed} from '@field/offline/store/settle';
import {Button} from '../../../components/Button';
import {isSaved, useBook, useStore, useSyncStatus} from '../../../components/context/storeHooks';
import {useFormats} from '../../../components/context/workspace';
import {StatusPill} from '../../../components/Pill';
import {ListRow} from '../../../components/rows';
import {Text} from '../../../components/Text';
import {useTranslation} from '../../../locales/useTranslation';
import {describe, payerOf, rowsIn} from './describe';
import {DifferingRows} from './DifferingRows';

export function QueuedRow({action, isHeldUp}: {action: Action; isHeldUp: boolean}) {
  const {t} = useTranslation();
  const isSending = useSyncStatus(({sending}) => sending.has(action.seq));
  return (
    <ListRow
      {...describe(action.changes, action.subject.name, useFormats())}
      {...(isHeldUp && {detail: t('sync.action.heldUp'), tone: 'warning'})}
      trailing={<StatusPill status={isSending ? 'sending' : 'queued'} />}
    />
  );
}

/** Says just what was dismissed, so that she never hands back cash that was posted. */
function Dismissal({item, action}: {item: ReviewItem; action: Action}) {
  const {t} = useTranslation();
  const [{book}, {money}] = [useStore(), useFormats()];
  const {kind, entryId, heldAmount = 0, reason = ''} = item;
  const [row] = rowsIn(action.changes.filter(({recordId}) => recordId === entryId));
  const key = kind === 'differingRow' ? 'firstRowStands' : 'cashDismissed';
  return (
    <Text variant="detail" tone="danger">
      {row
        ? t(`sync.review.${key}`, {name: payerOf(row, book), cash: money(heldAmount), reason})
        : t('sync.review.dismissed', {reason})}
    </Text>
  );
}

/** Work that an administrator has yet to decide, or has dismissed. */
export function ReviewRow({action}: {action: Action}) {
  const {t} = useTranslation();
  const store = useStore();
  const items = useBook(book => reviewItemsOf(action, book), [action]);
  const dismissed = items.filter(({status}) => status === 'dismissed');
  const isOver = wasDismissed(action, store.book);
  const heldRows = items.filter(item => !holdsUnit(item));
  const count = heldRows.filter(({status}) => status === 'open').length;
  const isSecondSheet = heldRows.some(({kind}) => kind === 'differingRow');
  const merged = failureOf(action)?.result;
  const acknowledge = async () => isSaved(await store.acknowledge(action));
  return (
    <ListRow
      {...describe(action.changes, action.subject.name, useFormats())}
      trailing={!isOver && <StatusPill status="review" />}
      action={isOver && <Button variant="link" label={t('common.done')} onPress={acknowledge} />}>
      {!isOver && (
        <Text variant="detail">
          {count > 0 ? t('sync.review.rows', {count}) : t('sync.review.open')}
        </Text>
      )}
      {dismissed.map(item => (
        <Dismissal key={item.id} item={item} action={action} />
      ))}
      {heldRows.length > 0 && (
        <Text variant="detail">
          {t(isSecondSheet ? 'sync.review.restMerged' : 'sync.review.restPosted')}
        </Text>
      )}
      {merged?.status === 'conflict' && (
        <DifferingRows
          rows={rowsIn(action.changes)}
          postedSheetId={merged.record?.id ?? ''}
          titles={[t('sync.conflict.mine'), t('sync.conflict.server')]}
        />
      )}
    </ListRow>
  );
}
