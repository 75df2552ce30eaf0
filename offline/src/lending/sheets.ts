import type {CollectionEntry} from '@field/core/entities/collectionEntry';
import {type CollectionSheet, sheetKey} from '@field/core/entities/collectionSheet';
import type {Visit} from '@field/core/entities/visit';
import {
  checkRow,
  type DraftRow,
  newDraft,
  resumedDraft,
  type SheetDraft,
  sheetDraftSchema,
} from '@field/core/lending/sheetDraft';
import {unsubmittedCash} from '@field/core/lending/unpostedCash';
import {dayOf, type IsoDate} from '@field/core/values/dates';
import {creation} from '../store/edits';
import {savesLeftOut} from '../store/leftOut';
import {marksOf} from '../store/marks';
import {wasDismissed} from '../store/settle';
import {defineShelf} from '../store/shelves';
import type {Outcome, Store} from '../store/store';
import {leftOutSheets} from './leftOutSheets';

export const sheetDrafts = defineShelf<SheetDraft>('sheetDrafts', sheetDraftSchema);

/** What the sheet of this meeting must take into account beside the records. */
export function factsFor(
  {actions, leftOut, book, shelves, owner: {branch}, now}: Store,
  centerId: string,
  date: IsoDate,
) {
  const others = shelves.all(sheetDrafts).filter(({id}) => id !== sheetKey(centerId, date));
  const unsubmitted = [
    ...unsubmittedCash(book, others, branch),
    ...leftOutSheets(savesLeftOut({actions, leftOut}), book).flatMap(({rows}) => rows),
  ];
  return {today: dayOf(now(), branch.timeZone), unsubmitted};
}

/** The sheet of this meeting as the officer left it, or a new one. */
export function openDraft(store: Store, centerId: string, date: IsoDate): SheetDraft {
  const {book, shelves, owner} = store;
  const shelved = shelves.get(sheetDrafts, sheetKey(centerId, date));
  const facts = factsFor(store, centerId, date);
  return shelved
    ? resumedDraft(book, shelved, facts)
    : newDraft(book, owner.branch, centerId, date, facts);
}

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
