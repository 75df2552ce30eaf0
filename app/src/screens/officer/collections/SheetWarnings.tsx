import {calendarOf} from '@field/core/centers/calendar';
import {daysBetween} from '@field/core/values/dates';
import {useBook, useStoreValue} from '../../../components/context/storeHooks';
import {useFormats, useToday} from '../../../components/context/workspace';
import {Notice} from '../../../components/Notice';
import {useTranslation} from '../../../locales/useTranslation';
import {changeText} from '../meetings/changeText';
import type {DraftEditor} from './draftEditor';

type Props = {
  editor: DraftEditor;
  /** Leaves room for the total, where the officer counts her cash. */
  isBrief?: boolean;
};

/** What could make an open sheet's prefilled amounts wrong. The recap shows it again. */
export function SheetWarnings({editor, isBrief}: Props) {
  const {t} = useTranslation();
  const formats = useFormats();
  const {centerId, date, rows} = editor.draft.get();
  const daysAgo = daysBetween(date, useToday());
  const paidClients = useStoreValue(
    () => new Set(rows.filter(row => editor.paidSince(row) > 0).map(row => row.clientId)).size,
  );
  const meeting = useBook(
    book => {
      const center = book.get('center', centerId);
      const calendar = center && calendarOf(book, center);
      return calendar?.on(date) ?? calendar?.regularOn(date);
    },
    [centerId, date],
  );
  const change = meeting?.date === date && !isBrief && changeText(meeting, formats);
  return (
    <>
      {!!change && (
        <Notice
          tone="primary"
          icon="calendar-alert"
          title={change}
          detail={meeting.isOff ? t('meetings.sheetWhileOff') : undefined}
        />
      )}
      {daysAgo > 0 && (
        <Notice
          icon="calendar-alert"
          title={t('collections.earlier', {date: formats.date(date), count: daysAgo})}
        />
      )}
      {paidClients > 0 && (
        <Notice
          title={t('collections.paidSince', {count: paidClients})}
          detail={isBrief ? undefined : t('collections.paidSinceDetail')}
        />
      )}
    </>
  );
}
