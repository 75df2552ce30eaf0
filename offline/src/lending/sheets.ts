import {checkRow, type DraftRow, type SheetDraft} from '@field/core/lending/sheetDraft';
import type {Visit} from '@field/core/entities/visit';
import {creation} from '../store/edits';
import {defineShelf} from '../store/shelves';
import type {Outcome, Store} from '../store/store';

export const sheetDrafts = defineShelf<SheetDraft>('sheetDrafts');

type Pin = Pick<Visit, 'lat' | 'lng' | 'accuracyM'>;

/** Queues a shelved draft as one unit, with its visit. A second call finds the draft gone. */
export async function submitSheet(store: Store, draft: SheetDraft, pin?: Pin): Promise<Outcome> {
  const {centerId, date: meetingDate} = draft;
  const check = (row: DraftRow) => checkRow(row, store.owner.branch);
  const problems = draft.rows.flatMap(row => check(row).problems);
  if (problems.length > 0) return {ok: false, problems};

  return store.save(newId => {
    const [sheetId, at] = [newId(), store.now()];
    const entryFor = (row: DraftRow) => {
      const {problems: _none, ...figures} = check(row);
      const {clientId, loanAccountId, savingsAccountId} = row;
      const arrearsAmount = row.arrearsAmount || undefined;
      const accounts = {clientId, loanAccountId, savingsAccountId};
      return creation('collectionEntry', newId(), {
        sheetId,
        ...accounts,
        ...figures,
        arrearsAmount,
      });
    };
    return [
      creation('collectionSheet', sheetId, {centerId, meetingDate, submittedAt: at}),
      ...draft.rows.map(entryFor),
      creation('visit', newId(), {centerId, purpose: 'collection', at, ...pin}),
      sheetDrafts.consume(draft.id),
    ];
  });
}
