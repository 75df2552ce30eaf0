import {totalsOf} from '@field/core/collections/sheet';
import {
  type AmountColumn,
  checkRow,
  type DraftRow,
  paidSince,
  withAmount,
  withAttendance,
} from '@field/core/collections/sheetDraft';
import type {IsoDate} from '@field/core/values/dates';
import {memoizeByObject} from '@field/core/values/memoize';
import {factsFor, openDraft, sheetDrafts} from '@field/offline/lending/sheets';
import {createAutoSaver} from '@field/offline/store/autoSaver';
import type {Store} from '@field/offline/store/store';
import {isSaved} from '../../../components/context/storeHooks';
import {createSignal} from '../../../components/signal';

/** An open sheet outside React, so that a keystroke reaches only its own row and the totals. */
export function createDraftEditor(
  store: Store,
  centerId: string,
  date: IsoDate,
  lacksHistory: boolean,
) {
  const {branch} = store.owner;
  const draft = createSignal(openDraft(store, centerId, date));
  const facts = factsFor(store, centerId, date);
  const check = memoizeByObject((row: DraftRow) => checkRow(row, branch));
  const save = createAutoSaver(store, () => [sheetDrafts.put(draft.get())], isSaved);

  function setRows(rows: DraftRow[]) {
    draft.set({...draft.get(), rows});
    void save();
  }

  return {
    draft,
    check,
    save,
    unsubmitted: facts.unsubmitted,
    totals: (rows: readonly DraftRow[]) => totalsOf(rows.map(check)),
    // Without the lines since the meeting, later meetings' cash would pass for this one's.
    paidSince: (row: DraftRow) =>
      lacksHistory ? 0 : paidSince(row, {...facts, book: store.book, date}),
    setAmount: (index: number, column: AmountColumn, text: string) =>
      setRows(
        draft
          .get()
          .rows.map((row, at) => (at === index ? withAmount(row, column, text, branch) : row)),
      ),
    setAttendance: (clientId: string, attended: boolean) =>
      setRows(withAttendance(draft.get().rows, clientId, attended, branch)),
  };
}

export type DraftEditor = ReturnType<typeof createDraftEditor>;
