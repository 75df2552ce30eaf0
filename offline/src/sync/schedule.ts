import {isVersionMismatch} from '@field/core/protocol/version';
import type {Store} from '../store/store';
import type {Syncer} from './syncer';

const IDLE_MS = 120_000;
const RETRY_MS = {first: 2000, longest: 25_000};

/** Jitter keeps a branch's phones from all coming back at the same moment. */
export const retryDelay = (failures: number, random: number) =>
  Math.min(RETRY_MS.longest, RETRY_MS.first * 2 ** (failures - 1)) * (0.7 + 0.3 * random);

/**
 * Syncs now, after each write, and on a timer that backs off while the link fails. The app adds
 * reconnect and foreground by calling `syncer.sync`. Returns the function that stops it.
 */
export function startSchedule(store: Store, syncer: Syncer): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;
  let {queuedCount} = store;
  const stops = [
    store.subscribe(() => {
      if (store.queuedCount === queuedCount) return;
      queuedCount = store.queuedCount;
      void syncer.sync();
    }),
    syncer.subscribe(() => {
      const {phase, trouble} = syncer.status;
      if (phase !== 'idle') return;
      failures = trouble ? failures + 1 : 0;
      const needsPerson =
        trouble === 'signIn' || trouble === 'revoked' || isVersionMismatch(trouble);
      clearTimeout(timer);
      timer = setTimeout(
        syncer.sync,
        trouble && !needsPerson ? retryDelay(failures, Math.random()) : IDLE_MS,
      );
    }),
  ];
  void syncer.sync();
  return () => {
    stops.forEach(stop => stop());
    clearTimeout(timer);
  };
}
