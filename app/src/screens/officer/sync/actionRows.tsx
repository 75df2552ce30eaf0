import {holdsUnit} from '@field/core/changes/reviewOrder';
import {type Action, failureOf} from '@field/offline/store/action';
import {reviewItemsOf} from '@field/offline/store/settle';
import {Button} from '../../../components/Button';
import {isSaved, useBook, useStore, useSyncStatus} from '../../../components/context/storeHooks';
import {useFormats} from '../../../components/context/workspace';
import {StatusPill} from '../../../components/Pill';
import {ListRow} from '../../../components/rows';
import {Text} from '../../../components/Text';
import {useTranslation} from '../../../locales/useTranslation';
import {describe, rowsIn} from './describe';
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

/** Work that an administrator has yet to decide, or has dismissed. */
export function ReviewRow({action}: {action: Action}) {
  const {t} = useTranslation();
  const store = useStore();
  const items = useBook(book => reviewItemsOf(action, book), [action]);
  const dismissed = items.filter(({status}) => status === 'dismissed');
  const isOver = dismissed.length > 0 && items.every(({status}) => status !== 'open');
  const count = items.filter(item => item.status === 'open' && !holdsUnit(item)).length;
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
      {dismissed.map(({id, reason = ''}) => (
        <Text key={id} variant="detail" tone="danger">
          {t('sync.review.dismissed', {reason})}
        </Text>
      ))}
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
