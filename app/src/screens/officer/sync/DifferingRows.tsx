import type {CollectionEntry} from '@field/core/collections/collectionEntry';
import {cashOf, rowsOfPayer, sumCash} from '@field/core/collections/rowCash';
import {useStore} from '../../../components/context/storeHooks';
import {FieldComparison} from '../../../components/records/FieldComparison';
import {useWording} from '../../../components/records/useWording';
import {cashLines} from '../collections/cashText';
import {payerOf} from './describe';

type Props = {
  rows: CollectionEntry[];
  postedSheetId: string;
  titles: [mine: string, posted: string];
};

/** The clients whose cash on these rows differs from the posted sheet's, with both side by side. */
export function DifferingRows({rows, postedSheetId: sheetId, titles}: Props) {
  const [{confirmedBook}, {book, formats}] = [useStore(), useWording()];
  const payers = new Map(rows.map(row => [row.clientId, payerOf(row, book)]));
  const differences = [...payers].flatMap(([clientId, label]) => {
    const postedRows = rowsOfPayer(confirmedBook, {sheetId, clientId});
    const [own, posted] = [
      sumCash(rows.filter(row => row.clientId === clientId)),
      sumCash(postedRows),
    ];
    if (postedRows.length === 0 || cashOf(own) === cashOf(posted)) return [];
    return {
      field: clientId,
      label,
      left: cashLines(own, formats),
      right: cashLines(posted, formats),
    };
  });
  return <FieldComparison differences={differences} titles={titles} />;
}
