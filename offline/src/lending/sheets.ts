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
import type {NewId} from '@field/core/records/ids';
import {dayOf, type IsoDate} from '@field/core/values/dates';
import {creation} from '../store/edits';
import {syncStatesOf} from '../store/syncStates';
import {wasDismissed} from '../store/results';
import {defineLocalTable} from '../store/localTables';
import type {Outcome, Store} from '../store/store';
import {leftOutCash} from './leftOutCash';

export const sheetDrafts = defineLocalTable<SheetDraft>('sheetDrafts', sheetDraftSchema);

/** The cash that only this phone knows of, and that must not be asked for again. */
export const unpostedCashOn = (store: Store, drafts = store.localTables.all(sheetDrafts)) => [
  ...unsubmittedCash(store.book, drafts, store.owner.branch),
  ...leftOutCash(store),
];

/** What the sheet of this meeting must take into account beside the records. */
export function factsFor(store: Store, centerId: string, date: IsoDate) {
  const {localTables, owner, now} = store;
  const others = localTables.all(sheetDrafts).filter(({id}) => id !== sheetKey(centerId, date));
  return {today: dayOf(now(), owner.branch.timeZone), unsubmitted: unpostedCashOn(store, others)};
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

function sheetEdits(
  {confirmedBook, owner}: Store,
  {centerId, date: meetingDate, rows}: SheetDraft,
  fields: Partial<Pick<CollectionSheet, 'status' | 'submittedAt'>>,
  newId: NewId,
) {
  const sheetId = newId();
  const entryFor = (row: DraftRow) => {
    const {problems: _shown, ...figures} = checkRow(row, owner.branch);
    const {clientId, loanAccountId, savingsAccountId} = row;
    return creation('collectionEntry', newId(), {
      ...{sheetId, loanAccountId, savingsAccountId, ...figures},
      clientName: confirmedBook.get('client', clientId) ? undefined : row.clientName,
      arrearsAmount: row.arrearsAmount || undefined,
    });
  };
  return [
    creation('collectionSheet', sheetId, {centerId, meetingDate, ...fields}),
    ...rows.map(entryFor),
  ];
}

type Pin = Pick<Visit, 'lat' | 'lng' | 'accuracyM'>;

/** Queues a stored draft as one unit, with its visit. A second call finds the draft gone. */
export async function submitSheet(store: Store, draft: SheetDraft, pin?: Pin): Promise<Outcome> {
  const {lat, lng, accuracyM} = pin ?? {};
  const problems = draft.rows.flatMap(row => checkRow(row, store.owner.branch).problems);
  if (problems.length > 0) return {ok: false, problems};

  return store.save(newId => {
    const at = store.now();
    // The center may have gone to a colleague since the sheet was begun.
    const center = store.book.get('center', draft.centerId);
    return [
      ...sheetEdits(store, draft, {submittedAt: at}, newId),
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

/** Queues each open sheet as it stands, also with more cash than a loan owes, to be held for review. */
export async function handInOpenSheets(store: Store): Promise<void> {
  for (const draft of store.localTables.all(sheetDrafts)) {
    const rows = draft.rows.map(row => ({...row, outstanding: Infinity}));
    await store.save(newId => [
      ...sheetEdits(store, {...draft, rows}, {status: 'open'}, newId),
      sheetDrafts.consume(draft.id),
    ]);
  }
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
