import {SingleBar} from 'cli-progress';
import type {OnProgress} from '../backup/progress';

/** Shows a bar on standard error while `work` runs, if that is a terminal. */
export async function withProgressBar<T>(work: (onProgress: OnProgress) => Promise<T>) {
  const bar = new SingleBar({
    format: '[{bar}] {percentage}% {stage}, {duration_formatted}',
    barsize: 30,
    clearOnComplete: true,
    // Otherwise it turns the terminal's wrapping off, and a kill would leave it so.
    linewrap: true,
  });
  let shown: string | undefined;
  return work((stage, done, total) => {
    if (stage !== shown) bar.start(total, done, {stage});
    shown = stage;
    bar.update(done);
  }).finally(() => bar.stop());
}
