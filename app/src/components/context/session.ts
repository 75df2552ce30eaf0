import {createContext, useContext, useSyncExternalStore} from 'react';
import type {Session} from '@field/offline/session/session';

export const SessionContext = createContext<Session | undefined>(undefined);

export function useSession(): Session {
  const session = useContext(SessionContext);
  if (!session) throw new Error('This needs an open session.');
  return session;
}

export function useSessionState() {
  const session = useSession();
  return useSyncExternalStore(session.subscribe, () => session.state);
}
