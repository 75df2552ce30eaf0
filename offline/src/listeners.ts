/** `subscribe` returns the way to stop, as `useSyncExternalStore` expects. */
export function createListeners<Event = void>() {
  const listeners = new Set<(event: Event) => void>();
  return {
    subscribe(listener: (event: Event) => void): () => void {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    notify: (event: Event) => listeners.forEach(listener => listener(event)),
    isEmpty: () => listeners.size === 0,
  };
}
