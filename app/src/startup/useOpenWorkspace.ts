import {useEffect, useState} from 'react';
import {StoreTooNew} from '@field/offline/store/format';
import {useSession, useSessionState} from '../components/context/session';
import type {Workspace} from '../components/context/workspace';
import {reportError} from '../components/reportError';
import {openWorkspace} from './openWorkspace';

export type Obstacle = 'otherTab' | 'tooNew' | 'failed';

type Opening = {owner?: string; workspace?: Workspace; obstacle?: Obstacle};

/** A store is never opened before its last opening has finished writing. */
let lastClosed: Promise<unknown> = Promise.resolve();

/** Keeps the signed-in officer's workspace open, also while her session is locked or revoked. */
export function useOpenWorkspace() {
  const session = useSession();
  // Rights and screens follow from the role, so a new one opens the workspace again.
  const role = useSessionState().profile?.role;
  const owner = role && session.owner;
  const [opening, setOpening] = useState<Opening>({});
  const [attempts, setAttempts] = useState(0);

  useEffect(() => {
    const {profile} = session.state;
    if (!owner || !profile) return undefined;
    let isWanted = true;
    const show = (outcome: Opening) => isWanted && setOpening({...outcome, owner});
    const opened = lastClosed
      .then(() => openWorkspace(session, profile, {takeOver: attempts > 0, onLost}))
      .then(
        open => {
          show(open ? {workspace: open.workspace} : {obstacle: 'otherTab'});
          return open;
        },
        (error: unknown) => {
          if (!(error instanceof StoreTooNew)) reportError(error);
          show({obstacle: error instanceof StoreTooNew ? 'tooNew' : 'failed'});
        },
      );
    function close() {
      isWanted = false;
      lastClosed = opened.then(open => open?.close());
    }
    function onLost() {
      show({obstacle: 'otherTab'});
      close();
    }
    return () => {
      close();
      setOpening({});
    };
  }, [session, owner, role, attempts]);

  const {workspace, obstacle}: Opening = opening.owner === owner ? opening : {};
  return {workspace, obstacle, openHere: () => setAttempts(count => count + 1)};
}
