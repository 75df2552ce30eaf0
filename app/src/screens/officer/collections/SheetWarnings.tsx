import {paidSince, type SheetDraft} from '@field/core/lending/sheetDraft';
import {daysBetween} from '@field/core/values/dates';
import {useStoreValue} from '../../../components/context/storeHooks';
import {useFormats, useToday} from '../../../components/context/workspace';
import {Notice} from '../../../components/Notice';
import {useTranslation} from '../../../locales/useTranslation';

type Props = {
  draft: SheetDraft;
  /** Leaves room for the total, where she counts her cash. */
  isBrief?: boolean;
};

/** What could make an open sheet's prefilled amounts wrong. She sees it again before she confirms. */
export function SheetWarnings({draft: {date, rows}, isBrief}: Props) {
  const {t} = useTranslation();
  const formats = useFormats();
  const daysAgo = daysBetween(date, useToday());
  const paidRows = useStoreValue(
    ({book}) => rows.filter(row => paidSince(book, row, date) > 0).length,
  );
  return (
    <>
      {daysAgo > 0 && (
        <Notice
          icon="calendar-alert"
          title={t('collections.earlier', {date: formats.date(date), count: daysAgo})}
        />
      )}
      {paidRows > 0 && (
        <Notice
          title={t('collections.paidSince', {count: paidRows})}
          detail={isBrief ? undefined : t('collections.paidSinceDetail')}
        />
      )}
    </>
  );
}
