/** Even on 2G, a request that is alive shows it sooner than this. */
export const SILENT_MS = 4000;

/** Lets "Sync now" cut a request that hangs, and spares one that is only slow. */
export class SilenceWatch {
  private timer?: ReturnType<typeof setTimeout>;
  private isSilent = false;
  private isCutWanted = false;

  constructor(
    private readonly cut: () => void,
    private readonly silentMs = SILENT_MS,
  ) {
    this.noteProgress();
  }

  noteProgress(): void {
    this.stop();
    this.timer = setTimeout(() => {
      this.isSilent = true;
      if (this.isCutWanted) this.cut();
    }, this.silentMs);
  }

  /** Cuts now if the silence has been long enough, or else once it is. */
  cutIfSilent(): void {
    this.isCutWanted = true;
    if (this.isSilent) this.cut();
  }

  stop(): void {
    clearTimeout(this.timer);
    this.isSilent = this.isCutWanted = false;
  }
}
