import type {LocalWrite} from './localTables';
import type {Outcome, Store} from './store';

/**
 * Returns the function to call after each change to a draft, which resolves to whether that change
 * is on disk. `plan` runs when the write has its turn, so changes made until then share it.
 */
export function createAutoSaver(
  store: Store,
  plan: () => LocalWrite[],
  onWritten: (outcome: Outcome) => void,
): () => Promise<boolean> {
  let waiting: Promise<boolean> | undefined;
  async function save() {
    let writes: LocalWrite[] | undefined;
    const outcome = await store.save(() => {
      waiting = undefined;
      return (writes = plan());
    });
    if (writes?.length !== 0) onWritten(outcome);
    return outcome.ok;
  }
  return () => (waiting ??= save());
}
