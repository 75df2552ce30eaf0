import {useId, useLayoutEffect} from 'react';
import {type Signal, useSignal} from './signal';

/** For a part that each window has. Whether this one is the newest in `mounted`, and so on top. */
export function useIsTopmost(mounted: Signal<string[]>): boolean {
  const id = useId();
  useLayoutEffect(() => {
    mounted.set([...mounted.get(), id]);
    return () => mounted.set(mounted.get().filter(each => each !== id));
  }, [id, mounted]);
  return useSignal(mounted).at(-1) === id;
}
