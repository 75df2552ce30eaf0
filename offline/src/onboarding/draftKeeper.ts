import type {Outcome, Store} from '../store/store';
import {type Answers, type Draft, draftShelf, type StepName} from './drafts';

/** Writes a draft after every change. Changes made during a write go out together in the next. */
export class DraftKeeper {
  private isStored: boolean;
  private written: string;
  private lastWrite: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly store: Store,
    public draft: Draft,
    private readonly onWritten: (outcome: Outcome) => void,
  ) {
    this.isStored = store.shelves.get(draftShelf, draft.id) !== undefined;
    this.written = this.contents();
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

  /** Resolves to whether all changes so far are on disk. */
  flush(): Promise<boolean> {
    const write = this.lastWrite.then(() => this.write());
    this.lastWrite = write.catch(() => {});
    return write;
  }

  private contents = () => JSON.stringify([this.draft.step, this.draft.answers]);

  private async write(): Promise<boolean> {
    const contents = this.contents();
    if (contents === this.written) return true;
    // Once it has been submitted or discarded, a late change must not bring it back.
    if (this.isStored && !this.store.shelves.get(draftShelf, this.draft.id)) return true;
    const draft = {...this.draft, savedAt: this.store.now()};
    const outcome = await this.store.save([draftShelf[this.isStored ? 'replace' : 'put'](draft)]);
    if (outcome.ok) [this.isStored, this.written] = [true, contents];
    this.onWritten(outcome);
    return outcome.ok;
  }
}
