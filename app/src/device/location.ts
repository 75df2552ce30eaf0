import {createListeners} from '@field/offline/listeners';
import {onForeground} from './foreground';
import type {Fix, LocationAccess, LocationProblem, PositionOutcome} from './location.types';
import {locationPermission, startFixes} from './locationSource';

const FRESH_MS = 15_000;
const GOOD_ENOUGH_M = 50;
/** A phone with location switched off says so as soon as a watch starts. */
const SWITCH_PROBE_MS = 1_000;

type Listener = (outcome: PositionOutcome) => void;

// Everything shares one watch. The library honors only its first watcher's options, and on iOS
// its one-off request ends a running watch for good.
const listeners = createListeners<PositionOutcome>();
let stopFixes: (() => void) | undefined;
let latest: PositionOutcome | undefined;

function freshFix(): Fix | undefined {
  const fix = latest?.kind === 'located' ? latest.fix : undefined;
  return fix && Math.abs(Date.now() - fix.at) <= FRESH_MS ? fix : undefined;
}

/** Restarts a watch that has gone quiet: one begun with location switched off never recovers. */
function ensureFixes() {
  if (stopFixes && (!latest || freshFix())) {
    return;
  }
  stopFixes?.();
  latest = undefined;
  stopFixes = startFixes(outcome => {
    latest = outcome;
    listeners.notify(outcome);
  });
}

function subscribe(listener: Listener) {
  const unsubscribe = listeners.subscribe(listener);
  return () => {
    unsubscribe();
    if (!listeners.isEmpty()) return;
    stopFixes?.();
    stopFixes = latest = undefined;
  };
}

type Search = {
  /** Whether it may prompt for permission. */
  ask?: boolean;
  deadlineMs?: number;
  /** With no fix at all by the deadline, it waits for the first. This signal ends it at any time. */
  waitsUntil?: AbortSignal;
};

/** The first fix within 50 m, or else the best one by the deadline. It never rejects. */
export async function currentPosition({
  ask = false,
  deadlineMs = 10_000,
  waitsUntil,
}: Search = {}): Promise<PositionOutcome> {
  const permission = await locationPermission(ask);
  if (permission !== 'granted') {
    return {kind: permission};
  }
  let best = freshFix();
  if (best && best.accuracyM <= GOOD_ENOUGH_M) {
    return {kind: 'located', fix: best};
  }

  if (waitsUntil?.aborted) {
    return {kind: 'noSignal'};
  }

  return new Promise(resolve => {
    let goodEnoughM = GOOD_ENOUGH_M;
    const deadline = setTimeout(() => {
      goodEnoughM = Infinity;
      if (best || !waitsUntil) finish();
    }, deadlineMs);
    const giveUp = () => finish();
    waitsUntil?.addEventListener('abort', giveUp);
    function finish(problem: LocationProblem = 'noSignal') {
      clearTimeout(deadline);
      waitsUntil?.removeEventListener('abort', giveUp);
      unsubscribe();
      resolve(best ? {kind: 'located', fix: best} : {kind: problem});
    }
    function listener(outcome: PositionOutcome) {
      if (outcome.kind === 'located') {
        best = best && best.accuracyM < outcome.fix.accuracyM ? best : outcome.fix;
        if (best.accuracyM <= goodEnoughM) {
          finish();
        }
      } else if (outcome.kind !== 'noSignal') {
        finish(outcome.kind);
      }
    }
    const unsubscribe = subscribe(listener);
    ensureFixes();
  });
}

/** Says whether tracking can work, prompting for permission unless `ask` is false. */
export async function requestLocation({ask = true} = {}): Promise<LocationAccess> {
  const {kind} = await currentPosition({ask, deadlineMs: SWITCH_PROBE_MS});
  return kind === 'located' || kind === 'noSignal' ? 'granted' : kind;
}

/**
 * Reports every fix, however close or rough, until the returned function is called. It never
 * prompts, and tries again whenever the officer comes back, perhaps from the settings.
 */
export function watchPosition(
  onFix: (fix: Fix) => void,
  onProblem: (problem: LocationProblem) => void,
): () => void {
  let isStopped = false;
  let unsubscribe: (() => void) | undefined;
  const listener: Listener = outcome => {
    if (!isStopped) {
      return outcome.kind === 'located' ? onFix(outcome.fix) : onProblem(outcome.kind);
    }
  };

  async function begin() {
    // Watching without permission crashes natively on Android.
    const permission = await locationPermission(false);
    if (permission !== 'granted') {
      listener({kind: permission});
    } else if (!isStopped) {
      const missed = unsubscribe ? undefined : freshFix();
      unsubscribe = subscribe(listener);
      ensureFixes();
      if (missed) {
        onFix(missed);
      }
    }
  }

  void begin();
  const stopResuming = onForeground(begin);
  return () => {
    isStopped = true;
    stopResuming();
    unsubscribe?.();
  };
}
