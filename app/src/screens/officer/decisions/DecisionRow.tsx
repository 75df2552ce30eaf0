import type {ReviewItem} from '@field/core/review/reviewItem';
import {uploadTable} from '@field/offline/uploads/uploads';
import {useStore} from '../../../components/context/storeHooks';
import {useToday} from '../../../components/context/workspace';
import {LocalImage} from '../../../components/files/LocalImage';
import {recordName} from '../../../components/records/fieldText';
import {useWording} from '../../../components/records/useWording';
import {whenText} from '../../../components/records/whenText';
import {ListRow} from '../../../components/rows';
import {Text} from '../../../components/Text';
import {useTranslation} from '../../../locales/useTranslation';
import {describeHeld, detailLineOf} from '../sync/describeHeld';

/** Says just what became of cash, so that an officer never hands back what was posted. */
function verdictOf({kind, status, countBoth, heldAmount, outline}: ReviewItem) {
  if (countBoth) return 'bothCounted';
  if (kind === 'differingRow') return status === 'applied' ? 'secondStands' : 'firstStands';
  if (status === 'applied') return 'applied';
  return (heldAmount ?? outline?.cash) ? 'notPosted' : 'dismissed';
}

/** A decided item: what, how much and whose it was, and who decided it, when and why. */
export function DecisionRow({item}: {item: ReviewItem}) {
  const {t} = useTranslation();
  const [store, today, {book, formats}] = [useStore(), useToday(), useWording()];
  const {officerId, at, decidedBy = '', decidedAt, reason = '', outline} = item;
  const description = describeHeld(item, store, formats);
  const isApplied = item.status === 'applied';
  const tone = isApplied ? 'success' : 'danger';
  const upload = store.localTables.get(uploadTable, outline?.documentId ?? '');
  const name = recordName('officer', decidedBy, book);
  return (
    <ListRow
      icon={isApplied ? 'check-circle' : 'close-circle'}
      iconTone={tone}
      title={description.title}
      detail={detailLineOf(description)}
      trailing={upload && <LocalImage source={upload.file} />}>
      <Text variant="label" tone={tone}>
        {t(`decisions.verdict.${verdictOf(item)}`, {reason})}
      </Text>
      {item.stillOwed !== undefined && (
        <Text variant="detail" tone="plain">
          {t(`cashToday.stillOwed.${item.stillOwed ? 'owed' : 'notOwed'}`)}
        </Text>
      )}
      <Text variant="detail">
        {decidedAt
          ? t('decisions.byAt', {name, when: whenText(decidedAt, today, formats)})
          : t('decisions.by', {name})}
      </Text>
      {officerId !== store.owner.id && (
        <Text variant="detail">
          {t('reviews.from', {
            name: recordName('officer', officerId, book),
            when: whenText(at, today, formats),
          })}
        </Text>
      )}
    </ListRow>
  );
}
