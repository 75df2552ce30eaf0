import type {Pin} from '@field/core/clients/addressForm';
import {createAutoSaver} from '../store/autoSaver';
import type {Outcome, Store} from '../store/store';
import {type Answers, type Draft, draftTable, isBlank, type StepName} from './drafts';

const contentsOf = ({step, answers}: Draft) => JSON.stringify([step, answers]);

/** Holds an onboarding draft, and writes it after every change. */
export class DraftKeeper {
  /** Resolves to whether all changes so far are on disk. */
  readonly flush: () => Promise<boolean>;

  constructor(
    private readonly store: Store,
    public draft: Draft,
    onWritten: (outcome: Outcome) => void,
  ) {
    const storedAtOpen = this.stored;
    let wasStored = storedAtOpen !== undefined;
    const plan = () => {
      const {stored} = this;
      // Once it has been submitted or discarded, a late change must not bring it back.
      if (wasStored && !stored) return [];
      if (!stored && isBlank(this.draft)) return [];
      const unchanged = stored && stored !== storedAtOpen ? stored : draft;
      if (contentsOf(this.draft) === contentsOf(unchanged)) return [];
      return [draftTable.put({...this.draft, savedAt: store.now()})];
    };
    this.flush = createAutoSaver(store, plan, outcome => {
      wasStored ||= outcome.ok;
      onWritten(outcome);
    });
  }

  private get stored() {
    return this.store.localTables.get(draftTable, this.draft.id);
  }

  /** Changes only the pin, since another keeper may have resumed the draft by now. */
  pinStored(pin: Pin): Promise<Outcome> {
    return this.store.save(() => {
      const {stored} = this;
      if (!stored) return [];
      const answers = {...stored.answers, address: {...stored.answers.address, pin}};
      return [draftTable.put({...stored, answers})];
    });
  }

  /** For when the wizard closes: all that was typed may have been erased again. */
  dropIfBlank(): Promise<Outcome> {
    return this.store.save(() =>
      this.stored && isBlank(this.stored) ? [draftTable.remove(this.draft.id)] : [],
    );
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
