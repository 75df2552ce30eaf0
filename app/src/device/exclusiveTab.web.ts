import type {HoldStore, StoreHold} from './exclusiveTab.types';

/** After a reload the previous page can keep its lock for a moment. */
const HANDOVER_MS = 1500;

function requestLock(name: string, options: LockOptions, onLost: () => void) {
  return new Promise<StoreHold | null>(resolve => {
    let isHeld = false;
    navigator.locks
      .request(`store:${name}`, options, async lock => {
        if (!lock) {
          return resolve(null);
        }
        isHeld = true;
        await new Promise<void>(release => resolve({release}));
      })
      // The request rejects when its wait is aborted, and when its lock is stolen.
      .catch(() => (isHeld ? onLost() : resolve(null)));
  });
}

export const holdStore: HoldStore = async (name, onLost, {takeOver = false} = {}) =>
  (await requestLock(name, takeOver ? {steal: true} : {ifAvailable: true}, onLost)) ??
  requestLock(name, {signal: AbortSignal.timeout(HANDOVER_MS)}, onLost);
