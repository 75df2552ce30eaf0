import {mattersToReview} from '@field/core/review/groups';
import {useBook} from '../../../components/context/storeHooks';
import {useTranslation} from '../../../locales/useTranslation';
import {WaitingRow} from '../WaitingRow';

export function ReviewsWaiting() {
  const {t} = useTranslation();
  const count = useBook(book => mattersToReview(book).length, []);
  return (
    count > 0 && (
      <WaitingRow icon="inbox-arrow-down" title={t('reviews.waiting', {count})} route="Reviews" />
    )
  );
}
