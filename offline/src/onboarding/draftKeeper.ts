import {createAutoSaver} from '../store/autoSaver';
import type {Outcome, Store} from '../store/store';
import {type Answers, type Draft, draftTable, type StepName} from './drafts';

const contentsOf = ({step, answers}: Draft) => JSON.stringify([step, answers]);

/** Holds an onboarding draft, and writes it after every change. */
export class DraftKeeper {
  /** Resolves to whether all changes so far are on disk. */
  readonly flush: () => Promise<boolean>;

  constructor(
    store: Store,
    public draft: Draft,
    onWritten: (outcome: Outcome) => void,
  ) {
    const read = () => store.localTables.get(draftTable, draft.id);
    const storedAtOpen = read();
    let wasStored = storedAtOpen !== undefined;
    const plan = () => {
      const stored = read();
      // Once it has been submitted or discarded, a late change must not bring it back.
      if (wasStored && !stored) return [];
      const unchanged = stored && stored !== storedAtOpen ? stored : draft;
      if (contentsOf(this.draft) === contentsOf(unchanged)) return [];
      return [draftTable.put({...this.draft, savedAt: store.now()})];
    };
    this.flush = createAutoSaver(store, plan, outcome => {
      wasStored ||= outcome.ok;
      onWritten(outcome);
    });
  }

  moveTo(step: StepName): void {
    this.draft = {...this.draft, step};
    void this.flush();
  }

  answer(changed: Partial<Answers>): void {
    // A form changes its values in place, so the draft takes a copy.
    const answers = {...this.draft.answers, ...JSON.parse(JSON.stringify(changed))};
    this.draft = {...this.draft, answers};
    void this.flush();
  }
}
