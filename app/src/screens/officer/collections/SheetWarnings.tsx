import {daysBetween} from '@field/core/values/dates';
import {useStoreValue} from '../../../components/context/storeHooks';
import {useFormats, useToday} from '../../../components/context/workspace';
import {Notice} from '../../../components/Notice';
import {useTranslation} from '../../../locales/useTranslation';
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
  const {date, rows} = editor.draft.get();
  const daysAgo = daysBetween(date, useToday());
  const paidClients = useStoreValue(
    () => new Set(rows.filter(row => editor.paidSince(row) > 0).map(row => row.clientId)).size,
  );
  return (
    <>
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
