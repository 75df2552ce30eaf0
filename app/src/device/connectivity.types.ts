/**
 * Reports the state once it is known, then each change. It is a hint for the badge and a
 * trigger for sync, never a reason not to try. Returns the way to stop.
 */
export type WatchConnectivity = (
  serverUrl: string,
  listener: (isOnline: boolean) => void,
) => () => void;
