import type {TransferOutcome, TransferRequest} from './files.types';

/** A slow link may take minutes over one file, so only silence counts as failure. */
export const STALL_MS = 60_000;

/** 10 kbit/s. */
const SLOWEST_BYTES_PER_MS = 1.25;
/** The server gives a request no longer. */
const LONGEST_UPLOAD_MS = 60 * 60_000;

/** A buffering proxy takes a whole file at once, and is silent for as long as it passes it on. */
export const uploadStallMs = (sizeBytes: number) =>
  STALL_MS + Math.min(Math.ceil(sizeBytes / SLOWEST_BYTES_PER_MS), LONGEST_UPLOAD_MS);

export interface RunningTransfer {
  answer: Promise<{status: number; body: string}>;
  cancel(): void;
}

export type ReportProgress = (done: number, total: number) => void;

/** Runs a transfer, and cancels it when it stalls or the request's signal aborts. Never rejects. */
export function superviseTransfer(
  {signal, onProgress}: TransferRequest,
  start: (report: ReportProgress) => RunningTransfer,
  stallMs = STALL_MS,
): Promise<TransferOutcome> {
  if (signal?.aborted) {
    return Promise.resolve({kind: 'cancelled'});
  }
  return new Promise(resolve => {
    let stallTimer: ReturnType<typeof setTimeout> | undefined;
    let isOver = false;

    function finish(outcome: TransferOutcome) {
      isOver = true;
      clearTimeout(stallTimer);
      signal?.removeEventListener('abort', onAbort);
      resolve(outcome);
    }
    function stop(kind: 'stalled' | 'cancelled') {
      finish({kind});
      transfer.cancel();
    }
    function onAbort() {
      stop('cancelled');
    }
    function expectProgress() {
      clearTimeout(stallTimer);
      stallTimer = setTimeout(() => stop('stalled'), stallMs);
    }

    const transfer = start((done, total) => {
      if (!isOver) {
        expectProgress();
        onProgress?.(total > 0 ? Math.min(done / total, 1) : 0);
      }
    });
    expectProgress();
    signal?.addEventListener('abort', onAbort);
    transfer.answer.then(
      answer => finish({kind: 'answered', ...answer}),
      () => finish({kind: 'unreachable'}),
    );
  });
}
