import type {CollectionEntry} from '@field/core/entities/collectionEntry';
import {rowsAgree, sharesAccount} from '@field/core/lending/sheetPosting';
import {useStore} from '../../../components/context/storeHooks';
import {FieldComparison} from '../../../components/records/FieldComparison';
import {useWording} from '../../../components/records/useWording';
import {useTranslation} from '../../../locales/useTranslation';
import {payerOf} from './describe';

type Props = {
  rows: CollectionEntry[];
  postedSheetId: string;
  titles: [mine: string, posted: string];
};

/** Those of the rows that differ from the posted sheet's, each beside the posted one. */
export function DifferingRows({rows, postedSheetId, titles}: Props) {
  const {t} = useTranslation();
  const {book, formats} = useWording();
  const postedRows = useStore().confirmedBook.find('collectionEntry', 'sheetId', postedSheetId);
  const textOf = ({attended, collectedAmount, savingsAmount}: CollectionEntry) =>
    t(attended ? 'sync.conflict.row' : 'sync.conflict.absentRow', {
      collected: formats.money(collectedAmount),
      savings: formats.money(savingsAmount),
    });
  const differences = rows.flatMap((row, index) => {
    const posted = postedRows.find(each => sharesAccount(each, row));
    if (!posted || rowsAgree(posted, row)) return [];
    const label = payerOf(row, book);
    return {field: String(index), label, left: textOf(row), right: textOf(posted)};
  });
  return <FieldComparison differences={differences} titles={titles} />;
}
