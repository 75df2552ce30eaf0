import {SessionContext, useSessionState} from '../components/context/session';
import {WorkspaceContext} from '../components/context/workspace';
import {OnlineReads} from '../components/api/OnlineReads';
import {useSignal} from '../components/signal';
import {PinGate} from '../screens/lock/PinGate';
import {OpeningScreen} from '../screens/signIn/OpeningScreen';
import {SignInScreen} from '../screens/signIn/SignInScreen';
import type {RunningApp} from '../startup/launch';
import {useRunningApp} from '../startup/useRunningApp';
import {SignedInStack} from './SignedInStack';

/** Picks the sign-in screen or the app. Behind a locked screen, the workspace still syncs. */
export function SessionGate() {
  const app = useRunningApp();
  return (
    app && (
      <SessionContext value={app.session}>
        <SignInOrApp {...app} />
      </SessionContext>
    )
  );
}

function SignInOrApp({opening, openHere}: RunningApp) {
  const {status} = useSessionState();
  const {workspace, obstacle} = useSignal(opening);
  const isAdmitted = status === 'active' || status === 'needsSignIn';
  if (!workspace) {
    return isAdmitted ? <OpeningScreen obstacle={obstacle} onRetry={openHere} /> : <SignInScreen />;
  }
  return (
    <WorkspaceContext value={workspace}>
      {isAdmitted && <PinGate />}
      <OnlineReads>{isAdmitted ? <SignedInStack /> : <SignInScreen />}</OnlineReads>
    </WorkspaceContext>
  );
}
