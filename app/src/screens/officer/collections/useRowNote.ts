import {cashInReviewOf} from '@field/core/review/cashInReview';
import type {DraftRow} from '@field/core/collections/sheetDraft';
import {cashCountedBy} from '@field/core/collections/sheetDues';
import {useStoreValue} from '../../../components/context/storeHooks';
import {useTranslation} from '../../../locales/useTranslation';
import type {DraftEditor} from './draftEditor';
import {useBareAmount} from './sheetParts';

/** Why a row asks for less than its accounts show, and how its due has changed since it was made. */
export function useRowNote(editor: DraftEditor, row: DraftRow | undefined): string {
  const {t} = useTranslation();
  const bare = useBareAmount();
  const {date} = editor.draft.get();
  return useStoreValue(({book}) => {
    if (!row) return '';
    const paid = editor.paidSince(row);
    const notes = [
      ['unsubmitted', cashCountedBy(row, date, editor.unsubmitted)],
      ['inReview', cashCountedBy(row, date, cashInReviewOf(book, row.clientId))],
      ['paidSince', paid],
      ['dueSince', -paid],
    ] as const;
    return notes
      .filter(([, amount]) => amount > 0)
      .map(([key, amount]) => t(`collections.row.${key}`, {amount: bare(amount)}))
      .join('\n');
  });
}
