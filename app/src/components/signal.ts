import {useSyncExternalStore} from 'react';

/** A value that lives outside React, for state that plain functions set and components show. */
export function createSignal<Value>(initial: Value) {
  let value = initial;
  const listeners = new Set<() => void>();
  return {
    get: () => value,
    set(next: Value) {
      value = next;
      listeners.forEach(listener => listener());
    },
    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

export type Signal<Value> = ReturnType<typeof createSignal<Value>>;

export const useSignal = <Value>({subscribe, get}: Signal<Value>) =>
  useSyncExternalStore(subscribe, get);
