import type {CollectionEntry} from '@field/core/entities/collectionEntry';
import type {CollectionSheet} from '@field/core/entities/collectionSheet';
import {checkRow, type DraftRow, type SheetDraft} from '@field/core/lending/sheetDraft';
import type {Visit} from '@field/core/entities/visit';
import {creation} from '../store/edits';
import {marksOf} from '../store/marks';
import {wasDismissed} from '../store/settle';
import {defineShelf} from '../store/shelves';
import type {Outcome, Store} from '../store/store';

export const sheetDrafts = defineShelf<SheetDraft>('sheetDrafts');

type Pin = Pick<Visit, 'lat' | 'lng' | 'accuracyM'>;

/** Queues a shelved draft as one unit, with its visit. A second call finds the draft gone. */
export async function submitSheet(store: Store, draft: SheetDraft, pin?: Pin): Promise<Outcome> {
  const {centerId, date: meetingDate} = draft;
  const {lat, lng, accuracyM} = pin ?? {};
  const check = (row: DraftRow) => checkRow(row, store.owner.branch);
  const problems = draft.rows.flatMap(row => check(row).problems);
  if (problems.length > 0) return {ok: false, problems};

  return store.save(newId => {
    const [sheetId, at] = [newId(), store.now()];
    // The center may have gone to a colleague since the sheet was begun.
    const center = store.book.get('center', centerId);
    const entryFor = (row: DraftRow) => {
      const {problems: _none, ...figures} = check(row);
      const {clientId, loanAccountId, savingsAccountId} = row;
      const arrearsAmount = row.arrearsAmount || undefined;
      const accounts = {clientId, loanAccountId, savingsAccountId};
      return creation('collectionEntry', newId(), {
        sheetId,
        ...accounts,
        clientName: store.confirmedBook.get('client', clientId) ? undefined : row.clientName,
        ...figures,
        arrearsAmount,
      });
    };
    return [
      creation('collectionSheet', sheetId, {centerId, meetingDate, submittedAt: at}),
      ...draft.rows.map(entryFor),
      creation('visit', newId(), {
        centerId: center?.id,
        purpose: 'collection',
        at,
        lat,
        lng,
        accuracyM,
      }),
      sheetDrafts.consume(draft.id),
    ];
  });
}

/** This phone's own sheet for a meeting, for as long as it is in the queue. */
export function submissionOf(
  {actions, book}: Pick<Store, 'actions' | 'book'>,
  {centerId, meetingDate}: Pick<CollectionSheet, 'centerId' | 'meetingDate'>,
) {
  const action = actions.find(
    ({changes: [first]}) =>
      first?.payload?.meetingDate === meetingDate && first.payload.centerId === centerId,
  );
  const [sheet, ...others] = action?.changes ?? [];
  if (!action || !sheet) return undefined;
  const mark = marksOf(actions).get(sheet.recordId);
  const isDecided = mark === 'review' && wasDismissed(action, book);
  return {
    trouble: mark === 'unsynced' || isDecided ? undefined : mark,
    rows: others
      .filter(({entity}) => entity === 'collectionEntry')
      .map(({payload}) => payload as Partial<CollectionEntry>),
  };
}
