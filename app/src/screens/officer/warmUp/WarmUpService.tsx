import {type ReactNode, useEffect} from 'react';
import {useStore, useStoreValue} from '../../../components/context/storeHooks';
import {choresOf} from './chores';

/** Leaves the screen time to finish drawing. */
const START_MS = 100;

/** Does the chores one at a time after a launch or a sync, so that no screen has to wait for them. */
export function WarmUpService({children}: {children: ReactNode}) {
  const store = useStore();
  const lastSyncAt = useStoreValue(({pullState}) => pullState.lastSyncAt);
  useEffect(() => {
    const chores = choresOf(store);
    let timer = setTimeout(function doNext() {
      if (!chores.next().done) timer = setTimeout(doNext, 0);
    }, START_MS);
    return () => clearTimeout(timer);
  }, [store, lastSyncAt]);
  return children;
}
