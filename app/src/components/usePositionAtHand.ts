import {useEffect, useRef} from 'react';
import {currentPosition} from '../device/location';
import type {Fix} from '../device/location.types';

/** About as long as an onboarding or a sheet takes. */
const DEADLINE_MS = 60_000;

/** Looks for a position while a form is filled in, so that submitting never waits for one. */
export function usePositionAtHand() {
  const fix = useRef<Fix>(undefined);
  useEffect(() => {
    void currentPosition({deadlineMs: DEADLINE_MS}).then(outcome => {
      if (outcome.kind === 'located') fix.current = outcome.fix;
    });
  }, []);
  return () => fix.current;
}
