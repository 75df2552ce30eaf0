import type {CollectionEntry} from '@field/core/collections/collectionEntry';
import {cashOf, lacksRowsOf, rowsOfPayer, sumCash} from '@field/core/collections/rowCash';
import type {Row} from '@field/core/protocol/sync';
import {AwaitingOlder, useLedgerFrom, useOlderRecords} from '../../../components/api/olderRecords';
import {useStore} from '../../../components/context/storeHooks';
import {FieldComparison} from '../../../components/records/FieldComparison';
import {useWording} from '../../../components/records/useWording';
import {cashLines} from '../collections/cashText';
import {payerOf} from './describe';

type Props = {
  rows: CollectionEntry[];
  postedSheet?: Row;
  titles: [mine: string, posted: string];
};

/** The clients whose cash on these rows differs from the posted sheet's, with both side by side. */
export function DifferingRows({rows, postedSheet, titles}: Props) {
  const [{confirmedBook, serverBook}, {book, formats}] = [useStore(), useWording()];
  const sheetId = postedSheet?.id ?? '';
  const isOlder =
    String(postedSheet?.data.meetingDate) < useLedgerFrom() && lacksRowsOf(confirmedBook, sheetId);
  const older = useOlderRecords(isOlder && `/reports/sheets/${sheetId}/entries`);
  if (isOlder && !older.data) return <AwaitingOlder read={older} />;
  const payers = new Map(rows.map(row => [row.clientId, payerOf(row, book)]));
  const differences = [...payers].flatMap(([clientId, label]) => {
    const postedRows = rowsOfPayer(serverBook, {sheetId, clientId});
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
