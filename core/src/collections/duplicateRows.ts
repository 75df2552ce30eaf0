import type {Change} from '../records/change';
import type {CollectionEntry} from './collectionEntry';
import type {CollectionSheet} from './collectionSheet';
import type {Context} from '../records/entity';
import {holdForReview} from '../review/reviewItem';
import {markCashInReview} from '../review/cashInReview';
import {cashOf, lacksRowsOf, rowsCreatedBy, rowsOfPayer, sumCash} from './rowCash';
import {
  type Amendment,
  amendmentsOf,
  amendSheet,
  rowAmendmentId,
  withdrawAmendment,
} from './sheetAmendments';

/** An earlier duplicate's cash that is in review or posted. A further sheet with it is a copy too. */
const isAccountedFor = ({kind}: Amendment) => kind === 'disputed' || kind === 'countedBoth';

/**
 * Compares all of a client's cash on a duplicate sheet with the first sheet's, and holds it for
 * review if it differs. Rows arrive one by one, so each of a client's rows renews the verdict.
 * `row` already names the first sheet. It returns false if that sheet lacks the client.
 */
export function compareWithFirstSheet(
  row: CollectionEntry,
  change: Change,
  duplicate: CollectionSheet,
  context: Context,
): boolean {
  const {book} = context;
  const {sheetId, clientId} = row;
  const arrived: Change = {...change, payload: {...change.payload, sheetId}};
  const duplicateRows = [...(duplicate.duplicateRows ?? []), arrived];
  book.put('collectionSheet', {...duplicate, duplicateRows});

  const own = duplicateRows.filter(({payload}) => payload?.clientId === clientId);
  const [leading = arrived, ...further] = own;
  const firstRows = rowsOfPayer(book, row).filter(
    ({id}) => !own.some(each => each.recordId === id),
  );
  const entryId = leading.recordId;
  const id = rowAmendmentId(entryId);
  const [before, given] = [sumCash(firstRows), sumCash(rowsCreatedBy(own))];
  // A phone that no longer holds the first sheet's rows cannot tell, and must count nothing twice.
  const isUnknown = !context.onServer && firstRows.length === 0 && lacksRowsOf(book, sheetId);
  if (firstRows.length === 0 && !isUnknown) {
    amendSheet(row, {id, kind: 'joined', before, given}, context);
    return false;
  }

  book.put('collectionEntry', {...row, deleted: true});
  if (isUnknown) return true;
  const [premature] = further.length > 0 ? book.find('reviewItem', 'entryId', entryId) : [];
  if (premature) {
    book.forget('reviewItem', premature.id);
    withdrawAmendment(book, sheetId, id);
    markCashInReview(own, context);
  }
  const earlier = amendmentsOf(book, row).filter(isAccountedFor);
  if ([before, ...earlier.map(each => each.given)].some(cash => cashOf(cash) === cashOf(given))) {
    return true;
  }
  amendSheet(row, {id, kind: 'disputed', before, given}, context);
  holdForReview('differingRow', [leading, ...further], context, {
    entryId,
    heldAmount: cashOf(given),
  });
  return true;
}
