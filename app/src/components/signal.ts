import {useSyncExternalStore} from 'react';
import {createListeners} from '@field/offline/listeners';

/** A value that lives outside React, for state that plain functions set and components show. */
export function createSignal<Value>(initial: Value) {
  let value = initial;
  const {subscribe, notify} = createListeners();
  return {
    get: () => value,
    set(next: Value) {
      value = next;
      notify();
    },
    subscribe,
  };
}

export type Signal<Value> = ReturnType<typeof createSignal<Value>>;

export const useSignal = <Value>({subscribe, get}: Signal<Value>) =>
  useSyncExternalStore(subscribe, get);
