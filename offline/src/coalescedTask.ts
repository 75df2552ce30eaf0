/** Runs a task on request, never twice at once. Requests made during a run share one more run. */
export class CoalescedTask<Result> {
  private running?: Promise<void>;
  private isRequested = false;

  constructor(
    /** It must not reject. */
    private readonly run: () => Promise<Result>,
    private readonly onIdle?: (lastResult: Result) => void,
  ) {}

  /** Resolves once no run is under way or requested. */
  request(): Promise<void> {
    this.isRequested = true;
    return (this.running ??= this.runWhileRequested());
  }

  dropRequests(): void {
    this.isRequested = false;
  }

  private async runWhileRequested() {
    let result: Result;
    do {
      this.isRequested = false;
      result = await this.run();
    } while (this.isRequested);
    this.running = undefined;
    this.onIdle?.(result);
  }
}
