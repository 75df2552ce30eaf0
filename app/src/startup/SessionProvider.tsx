import {type ReactNode, useEffect, useState} from 'react';
import type {Session} from '@field/offline/session/session';
import {SessionContext} from '../components/context/session';
import {onForeground} from '../device/foreground';
import {openSession} from './openSession';

const CHECK_EVERY_MS = 60_000;

export function SessionProvider({children}: {children: ReactNode}) {
  const [session, setSession] = useState<Session>();

  useEffect(() => {
    // Thrown while drawing, a failure reaches the error boundary, which offers another try.
    openSession().then(setSession, (error: unknown) =>
      setSession(() => {
        throw error;
      }),
    );
  }, []);

  useEffect(() => {
    if (!session) return undefined;
    const timer = setInterval(session.check, CHECK_EVERY_MS);
    const stop = onForeground(session.check);
    return () => {
      clearInterval(timer);
      stop();
    };
  }, [session]);

  return session && <SessionContext value={session}>{children}</SessionContext>;
}
