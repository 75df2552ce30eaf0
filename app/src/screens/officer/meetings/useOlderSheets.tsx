import {schedulesOf} from '@field/core/centers/meetings';
import {POSTING_DAYS} from '@field/core/protocol/sync';
import {useHistoryFrom, useOlderOnRequest} from '../../../components/api/olderRecords';
import {useBook} from '../../../components/context/storeHooks';
import {Text} from '../../../components/Text';
import {useTranslation} from '../../../locales/useTranslation';

/**
 * For a list of one center's meetings, or of all centers'. The book has every sheet `from` that day
 * on, and `footer` leads to the earlier ones.
 */
export function useOlderSheets(centerId?: string) {
  const {t} = useTranslation();
  const historyFrom = useHistoryFrom();
  const hasOlder = useBook(
    book =>
      book
        .all('center')
        .filter(({id}) => !centerId || id === centerId)
        .some(center => schedulesOf(center).some(({since}) => since < historyFrom)),
    [centerId, historyFrom],
  );
  const {isWhole, control} = useOlderOnRequest(
    hasOlder && centerId && `/reports/centers/${centerId}/sheets`,
  );
  if (hasOlder && !centerId) {
    const footer = <Text variant="detail">{t('older.inCalendar', {days: POSTING_DAYS})}</Text>;
    return {from: historyFrom, footer, showsOlder: false};
  }
  return {from: isWhole ? '' : historyFrom, footer: control, showsOlder: hasOlder && isWhole};
}
