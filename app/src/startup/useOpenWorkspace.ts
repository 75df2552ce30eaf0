import {useEffect, useState} from 'react';
import {StoreTooNew} from '@field/offline/store/format';
import {KeyMissing} from '@field/offline/vault/vault';
import {useSession, useSessionState} from '../components/context/session';
import type {Workspace} from '../components/context/workspace';
import {reportError} from '../components/reportError';
import {removeTemporaryFiles} from '../device/temporaryFiles';
import {openWorkspace} from './openWorkspace';
import {clearSignedOutStores} from './vaults';

export type Obstacle = 'otherTab' | 'tooNew' | 'failed' | KeyMissing['reason'];

type Opening = {owner?: string; workspace?: Workspace; obstacle?: Obstacle};

/** A store is never opened before its last opening has finished writing. */
let lastClosed: Promise<unknown> = removeTemporaryFiles().catch(reportError);

function obstacleOf(error: unknown): Obstacle {
  if (error instanceof StoreTooNew) return 'tooNew';
  if (error instanceof KeyMissing) return error.reason;
  reportError(error);
  return 'failed';
}

/** Keeps the signed-in officer's workspace open, also while her session is locked or revoked. */
export function useOpenWorkspace() {
  const session = useSession();
  // Rights and screens follow from the role, so a new one opens the workspace again.
  const role = useSessionState().profile?.role;
  const owner = role && session.owner;
  const [opening, setOpening] = useState<Opening>({});
  const [attempts, setAttempts] = useState(0);
  const {workspace, obstacle}: Opening = opening.owner === owner ? opening : {};
  // A sign-in under way may bring another officer, or the right to ask for a missing key.
  const mustWait = useSessionState().isSigningIn && !workspace;

  useEffect(() => {
    const {profile} = session.state;
    if (!owner || !profile || mustWait) return undefined;
    let isWanted = true;
    const show = (outcome: Opening) => isWanted && setOpening({...outcome, owner});
    const opened = lastClosed
      .then(() => openWorkspace(session, profile, {takeOver: attempts > 0, onLost}))
      .then(
        open => {
          show(open ? {workspace: open.workspace} : {obstacle: 'otherTab'});
          return open;
        },
        (error: unknown) => void show({obstacle: obstacleOf(error)}),
      );
    function close() {
      isWanted = false;
      lastClosed = Promise.all([lastClosed, opened.then(open => open?.close())]);
    }
    function onLost() {
      show({obstacle: 'otherTab'});
      close();
    }
    return () => {
      close();
      setOpening({});
    };
  }, [session, owner, role, attempts, mustWait]);

  useEffect(() => {
    lastClosed = lastClosed.then(() => clearSignedOutStores(session)).catch(reportError);
  }, [session, owner]);

  return {workspace, obstacle, openHere: () => setAttempts(count => count + 1)};
}
