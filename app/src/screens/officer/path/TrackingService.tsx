import {createContext, type ReactNode, useContext, useEffect, useMemo} from 'react';
import {Tracker} from '@field/offline/tracking/tracker';
import {useWorkspace} from '../../../components/context/workspace';
import {reportError} from '../../../components/reportError';
import {createSignal, type Signal} from '../../../components/signal';
import {onForeground} from '../../../device/foreground';
import {followPosition, type TrackingProblem} from './followPosition';

type Tracking = {tracker: Tracker; problem: Signal<TrackingProblem | undefined>};

const TrackingContext = createContext<Tracking | undefined>(undefined);

export function useTracking(): Tracking {
  const tracking = useContext(TrackingContext);
  if (!tracking) throw new Error('Tracking needs a signed-in officer.');
  return tracking;
}

/** Keeps a started day going for as long as she is signed in. */
export function TrackingService({children}: {children: ReactNode}) {
  const {store, syncer, api} = useWorkspace();
  const tracking = useMemo((): Tracking => {
    const problem = createSignal<TrackingProblem | undefined>(undefined);
    const tracker = new Tracker({
      store,
      syncer,
      api,
      follow: onFix => followPosition(onFix, problem.set),
      onUnexpected: reportError,
    });
    return {tracker, problem};
  }, [store, syncer, api]);
  useEffect(() => tracking.tracker.open(), [tracking]);
  useEffect(() => onForeground(tracking.tracker.check), [tracking]);
  return <TrackingContext value={tracking}>{children}</TrackingContext>;
}
