import {useRef, useState} from 'react';
import {toast} from './toast/toast';

export type Action = () => unknown;

/** Runs one call at a time, says while its promise is pending, and shows its failure. */
export function useAction(action: Action | undefined) {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);

  async function run() {
    if (running.current) return;
    running.current = true;
    try {
      const result = action?.();
      if (result instanceof Promise) {
        setBusy(true);
        await result;
      }
    } catch (error) {
      toast.error(error);
    } finally {
      running.current = false;
      setBusy(false);
    }
  }

  return {run, busy};
}
