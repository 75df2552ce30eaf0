import {useEffect, useRef, useState} from 'react';
import type {Outcome} from '@field/offline/store/store';
import {awaitingPin} from '@field/offline/tracking/latePin';
import {currentPosition} from '../../device/location';
import type {PositionOutcome} from '../../device/location.types';
import {useStore} from '../context/storeHooks';

/** A receiver with no network can need this long. Any later, the officer may be far away. */
const AFTER_SAVE_MS = 120_000;

type Search = {found: Promise<PositionOutcome>; stop(): void; outlivesForm?: true};

/** Looks for a visit's position while a form is filled in, so that saving never waits for one. */
export function usePositionAtHand({ask = false, deadlineMs = 60_000} = {}) {
  const store = useStore();
  const search = useRef<Search>(undefined);
  const [outcome, setOutcome] = useState<PositionOutcome>();
  useEffect(() => {
    const waiting = new AbortController();
    const found = currentPosition({ask, deadlineMs, waitsUntil: waiting.signal});
    const started: Search = {found, stop: () => waiting.abort()};
    search.current = started;
    void found.then(result => waiting.signal.aborted || setOutcome(result));
    return () => void (started.outlivesForm || started.stop());
  }, [ask, deadlineMs]);

  /** If the save holds a visit without a position, that visit gets it when it comes. */
  function followSave(saved: Outcome): Outcome {
    const {current} = search;
    const visits = saved.ok ? saved.recordIds.flatMap(id => store.book.get('visit', id) ?? []) : [];
    const visit = visits.find(({lat}) => lat === undefined);
    if (!visit || !current) return saved;
    current.outlivesForm = true;
    const addPin = awaitingPin(store, [visit.id]);
    const timer = setTimeout(current.stop, AFTER_SAVE_MS);
    // Timers sleep with the phone.
    const latest = Date.now() + AFTER_SAVE_MS;
    void current.found.then(result => {
      clearTimeout(timer);
      if (result.kind === 'located' && result.fix.at <= latest) void addPin(result.fix);
    });
    return saved;
  }

  return {outcome, fix: outcome?.kind === 'located' ? outcome.fix : undefined, followSave};
}
