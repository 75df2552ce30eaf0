import type {CollectionEntry} from '@field/core/collections/collectionEntry';
import {type CollectionSheet, sheetKey} from '@field/core/collections/collectionSheet';
import type {Visit} from '@field/core/paths/visit';
import {
  checkRow,
  type DraftRow,
  newDraft,
  resumedDraft,
  type SheetDraft,
  sheetDraftSchema,
} from '@field/core/collections/sheetDraft';
import {unsubmittedCash} from '@field/core/collections/unpostedCash';
import {dayOf, type IsoDate} from '@field/core/values/dates';
import {creation} from '../store/edits';
import {changesLeftOut} from '../store/leftOut';
import {syncStatesOf} from '../store/syncStates';
import {wasDismissed} from '../store/results';
import {defineLocalTable} from '../store/localTables';
import type {Outcome, Store} from '../store/store';
import {leftOutSheets} from './leftOutSheets';

export const sheetDrafts = defineLocalTable<SheetDraft>('sheetDrafts', sheetDraftSchema);

/** What the sheet of this meeting must take into account beside the records. */
export function factsFor(
  {pendingChanges, leftOut, book, localTables, owner: {branch}, now}: Store,
  centerId: string,
  date: IsoDate,
) {
  const others = localTables.all(sheetDrafts).filter(({id}) => id !== sheetKey(centerId, date));
  const unsubmitted = [
    ...unsubmittedCash(book, others, branch),
    ...leftOutSheets(changesLeftOut({pendingChanges, leftOut}), book).flatMap(({rows}) => rows),
  ];
  return {today: dayOf(now(), branch.timeZone), unsubmitted};
}

/** The sheet of this meeting as the officer left it, or a new one. */
export function openDraft(store: Store, centerId: string, date: IsoDate): SheetDraft {
  const {book, localTables, owner} = store;
  const localWrites = localTables.get(sheetDrafts, sheetKey(centerId, date));
  const facts = factsFor(store, centerId, date);
  return localWrites
    ? resumedDraft(book, localWrites, facts)
    : newDraft(book, owner.branch, centerId, date, facts);
}

type Pin = Pick<Visit, 'lat' | 'lng' | 'accuracyM'>;

/** Queues a stored draft as one unit, with its visit. A second call finds the draft gone. */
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
  {pendingChanges, book}: Pick<Store, 'pendingChanges' | 'book'>,
  {centerId, meetingDate}: Pick<CollectionSheet, 'centerId' | 'meetingDate'>,
) {
  const pending = pendingChanges.find(
    ({changes: [first]}) =>
      first?.payload?.meetingDate === meetingDate && first.payload.centerId === centerId,
  );
  const [sheet, ...others] = pending?.changes ?? [];
  if (!pending || !sheet) return undefined;
  const syncState = syncStatesOf(pendingChanges).get(sheet.recordId);
  const isDecided = syncState === 'review' && wasDismissed(pending, book);
  return {
    trouble: syncState === 'unsynced' || isDecided ? undefined : syncState,
    rows: others
      .filter(({entity}) => entity === 'collectionEntry')
      .map(({payload}) => payload as Partial<CollectionEntry>),
  };
}
