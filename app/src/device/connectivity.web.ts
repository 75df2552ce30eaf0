import type {WatchConnectivity} from './connectivity.types';

/** Follows the browser's own flag, and sends no request. */
export const watchConnectivity: WatchConnectivity = (_serverUrl, listener) => {
  const watching = new AbortController();
  const report = () => {
    if (!watching.signal.aborted) {
      listener(navigator.onLine);
    }
  };
  window.addEventListener('online', report, {signal: watching.signal});
  window.addEventListener('offline', report, {signal: watching.signal});
  queueMicrotask(report);
  return () => watching.abort();
};
