import type {TransferOutcome, TransferRequest} from './files.types';

/** A slow link may take minutes over one file, so only silence counts as failure. */
export const STALL_MS = 60_000;

export interface RunningTransfer {
  answer: Promise<{status: number; body: string}>;
  cancel(): void;
}

export type ReportProgress = (done: number, total: number) => void;

/** Runs a transfer, and cancels it when it stalls or the request's signal aborts. Never rejects. */
export function superviseTransfer(
  {signal, onProgress}: TransferRequest,
  start: (report: ReportProgress) => RunningTransfer,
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
      stallTimer = setTimeout(() => stop('stalled'), STALL_MS);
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
