import type {ReviewItem} from '@field/core/entities/reviewItem';
import {placeOfCash} from '@field/core/lending/heldCash';
import {useWording} from '../../../components/records/useWording';
import {Text} from '../../../components/Text';
import {useTranslation} from '../../../locales/useTranslation';
import {rowsIn} from '../../officer/sync/describe';
import {DifferingRows} from '../../officer/sync/DifferingRows';
import type {Choice} from './DecisionDialog';
import {ReviewFrame} from './ReviewFrame';

/** The cash of a sheet's row. */
export function HeldRowCard({item}: {item: ReviewItem}) {
  const {t} = useTranslation();
  const {book} = useWording();
  const [row] = rowsIn(item.work ?? []);
  const differs = item.kind === 'differingRow';
  const isUnknown = !differs && !book.get('client', row?.clientId);
  const lacksAccount = !differs && !isUnknown && row && placeOfCash(book, row).lacksAccount;
  const choices: Choice[] = [{label: t('reviews.dismiss'), status: 'dismissed'}];
  if (!isUnknown && !lacksAccount) choices.push({label: t('reviews.apply'), status: 'applied'});
  return (
    <ReviewFrame
      items={[item]}
      why={t(`reviews.kind.${isUnknown ? 'unknownClient' : item.kind}`)}
      choices={choices}
      clientId={lacksAccount ? row.clientId : undefined}>
      {isUnknown && <Text tone="warning">{t('reviews.advice.unknownClient')}</Text>}
      {lacksAccount && <Text tone="warning">{t('problems.noAccountForCash')}</Text>}
      {differs && row && (
        <DifferingRows
          rows={[row]}
          postedSheetId={row.sheetId}
          titles={[t('reviews.held'), t('reviews.posted')]}
        />
      )}
    </ReviewFrame>
  );
}
