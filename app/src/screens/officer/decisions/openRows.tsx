import type {ReviewItem} from '@field/core/review/reviewItem';
import {holdsUnit, isOpen} from '@field/core/review/heldChanges';
import {type PendingChange, failureOf} from '@field/offline/store/pendingChange';
import {reviewItemsOf} from '@field/offline/store/results';
import {useBook, useStore} from '../../../components/context/storeHooks';
import {useFormats} from '../../../components/context/workspace';
import {StatusPill} from '../../../components/Pill';
import {ListRow} from '../../../components/rows';
import {Text} from '../../../components/Text';
import {useTranslation} from '../../../locales/useTranslation';
import {describe, rowsIn} from '../sync/describe';
import {describeHeld, detailLineOf} from '../sync/describeHeld';
import {DifferingRows} from '../sync/DifferingRows';

/** A save that an administrator has yet to decide, wholly or in part. */
export function HeldChangeRow({pending}: {pending: PendingChange}) {
  const {t} = useTranslation();
  const items = useBook(book => reviewItemsOf(pending, book), [pending]);
  const heldRows = items.filter(item => !holdsUnit(item) && item.outline?.entity !== 'ledgerLine');
  const count = heldRows.filter(isOpen).length;
  const isSecondSheet = heldRows.some(({kind}) => kind === 'differingRow');
  const isRestPosted = count > 0 && heldRows.every(({status}) => status !== 'dismissed');
  const merged = failureOf(pending)?.result;
  return (
    <ListRow
      {...describe(pending.changes, pending.subject.name, useFormats())}
      trailing={<StatusPill status="review" />}>
      <Text variant="detail">{count > 0 ? t('decisions.rows', {count}) : t('decisions.open')}</Text>
      {isRestPosted && (
        <Text variant="detail">
          {t(isSecondSheet ? 'decisions.restMerged' : 'decisions.restPosted')}
        </Text>
      )}
      {merged?.status === 'conflict' && (
        <DifferingRows
          rows={rowsIn(pending.changes)}
          postedSheet={merged.record}
          titles={[t('sync.conflict.mine'), t('sync.conflict.server')]}
        />
      )}
    </ListRow>
  );
}

/** An open item with no save in the queue: a file, a row of a merged sheet, or another phone's work. */
export function HeldItemRow({item}: {item: ReviewItem}) {
  const {t} = useTranslation();
  const description = describeHeld(item, useStore(), useFormats());
  return (
    <ListRow
      icon={description.icon}
      title={description.title}
      detail={detailLineOf(description)}
      trailing={<StatusPill status="review" />}>
      <Text variant="detail">{t('decisions.open')}</Text>
    </ListRow>
  );
}
