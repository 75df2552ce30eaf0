import type {Profile} from '@field/core/branch/branch';
import type {Session} from '@field/offline/session/session';
import {StoreTooNew} from '@field/offline/store/format';
import {KeyMissing} from '@field/offline/vault/vault';
import {isEqual} from 'es-toolkit/predicate/isEqual';
import type {Workspace} from '../components/context/workspace';
import {reportError} from '../components/reportError';
import {createSignal} from '../components/signal';
import {removeTemporaryFiles} from '../device/temporaryFiles';
import {openWorkspace} from './openWorkspace';
import {clearSignedOutStores} from './vaults';

export type Obstacle = 'otherTab' | 'tooNew' | 'failed' | KeyMissing['reason'];

type Opening = {owner?: string; workspace?: Workspace; obstacle?: Obstacle};

function obstacleOf(error: unknown): Obstacle {
  if (error instanceof StoreTooNew) return 'tooNew';
  if (error instanceof KeyMissing) return error.reason;
  reportError(error);
  return 'failed';
}

/** Keeps the signed-in officer's workspace open, also while the session is locked or revoked. */
export function keepWorkspaceOpen(session: Session) {
  const opening = createSignal<Opening>({});
  /** A store is never opened before its last opening has finished writing. */
  let lastClosed: Promise<unknown> = removeTemporaryFiles().catch(reportError);
  let followed: {owner?: string; role?: string; mustWait: boolean; attempts: number} | undefined;
  let closeCurrent: (() => void) | undefined;

  function open(owner: string, profile: Profile, takeOver: boolean) {
    let isWanted = true;
    const show = (outcome: Opening) => isWanted && opening.set({...outcome, owner});
    const opened = lastClosed
      .then(() => openWorkspace(session, profile, {takeOver, onLost}))
      .then(
        result => {
          show(result ? {workspace: result.workspace} : {obstacle: 'otherTab'});
          return result;
        },
        (error: unknown) => void show({obstacle: obstacleOf(error)}),
      );
    function close() {
      isWanted = false;
      lastClosed = Promise.all([lastClosed, opened.then(result => result?.close())]);
    }
    function onLost() {
      show({obstacle: 'otherTab'});
      close();
    }
    return close;
  }

  function follow(attempts = followed?.attempts ?? 0) {
    const {profile, isSigningIn} = session.state;
    const {owner} = session;
    const isOpen = opening.get().owner === owner && !!opening.get().workspace;
    // A sign-in under way may bring another officer, or the right to ask for a missing key.
    const mustWait = isSigningIn && !isOpen;
    // Rights and screens follow from the role, so a new one opens the workspace again.
    const [before, wanted] = [followed, {owner, role: profile?.role, mustWait, attempts}];
    if (isEqual(before, wanted)) return;
    followed = wanted;
    opening.set({});
    closeCurrent?.();
    closeCurrent = owner && profile && !mustWait ? open(owner, profile, attempts > 0) : undefined;
    if (!before || before.owner !== owner)
      lastClosed = lastClosed.then(() => clearSignedOutStores(session)).catch(reportError);
  }

  session.subscribe(() => follow());
  follow();
  return {opening, openHere: () => follow((followed?.attempts ?? 0) + 1)};
}
