import {EventEmitter} from 'node:events';

/** What the faked native modules answer from. A test sets it. */
export const hardware = {
  isOnline: true,
  freeBytes: 4e9,
  /** What is typed into the sign-in page. */
  credentials: {username: '', password: ''},
  position: {latitude: 24.7955, longitude: 84.9994, accuracy: 12},
  keychain: new Map<string, string>(),
  /** `network`, `appState` and `fix`. */
  events: new EventEmitter().setMaxListeners(0),
};

export function listen(event: string, listener: (...args: any[]) => void) {
  hardware.events.on(event, listener);
  return () => void hardware.events.off(event, listener);
}
