import {totalsOf} from '@field/core/lending/sheet';
import {
  type CheckedRow,
  checkRow,
  type DraftRow,
  newDraft,
  resumedDraft,
} from '@field/core/lending/sheetDraft';
import {sheetKey} from '@field/core/entities/collectionSheet';
import type {IsoDate} from '@field/core/values/dates';
import {sheetDrafts} from '@field/offline/lending/sheets';
import type {Store} from '@field/offline/store/store';
import {isSaved} from '../../../components/context/storeHooks';
import {createSignal} from '../../../components/signal';

/** An open sheet outside React, so that a keystroke reaches only its own row and the totals. */
export function createDraftEditor(store: Store, centerId: string, date: IsoDate) {
  const {
    book,
    shelves,
    owner: {branch},
  } = store;
  const shelved = shelves.get(sheetDrafts, sheetKey(centerId, date));
  const draft = createSignal(
    shelved ? resumedDraft(book, shelved) : newDraft(book, branch, centerId, date),
  );
  const checked = new WeakMap<DraftRow, CheckedRow>();
  let waitingSave: Promise<boolean> | undefined;

  function check(row: DraftRow): CheckedRow {
    const result = checked.get(row) ?? checkRow(row, branch);
    checked.set(row, result);
    return result;
  }

  /** Keystrokes that come while a write waits its turn share that write. */
  function save(): Promise<boolean> {
    const plan = () => {
      waitingSave = undefined;
      return [sheetDrafts.put(draft.get())];
    };
    return (waitingSave ??= store.save(plan).then(isSaved));
  }

  return {
    draft,
    check,
    save,
    totals: (rows: readonly DraftRow[]) => totalsOf(rows.map(check)),
    change(index: number, change: (row: DraftRow) => DraftRow) {
      const current = draft.get();
      draft.set({
        ...current,
        rows: current.rows.map((row, at) => (at === index ? change(row) : row)),
      });
      void save();
    },
  };
}

export type DraftEditor = ReturnType<typeof createDraftEditor>;
