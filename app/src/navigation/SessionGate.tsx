import {useSessionState} from '../components/context/session';
import {useOpenWorkspace} from '../components/context/useOpenWorkspace';
import {WorkspaceContext} from '../components/context/workspace';
import {OnlineReads} from '../components/api/OnlineReads';
import {OpeningScreen} from '../screens/signIn/OpeningScreen';
import {SignInScreen} from '../screens/signIn/SignInScreen';
import {allFeatures} from './features';
import {SignedInStack} from './SignedInStack';

/** Picks the sign-in screen or the app. Behind a locked screen, her services still send her work. */
export function SessionGate() {
  const {status} = useSessionState();
  const {workspace, obstacle, openHere} = useOpenWorkspace();
  const isAdmitted = status === 'active' || status === 'needsSignIn';
  if (!workspace) {
    return isAdmitted ? <OpeningScreen obstacle={obstacle} onRetry={openHere} /> : <SignInScreen />;
  }
  const withServices = allFeatures()
    .flatMap(feature => feature.services ?? [])
    .reduceRight(
      (inner, Service) => <Service>{inner}</Service>,
      isAdmitted ? <SignedInStack /> : <SignInScreen />,
    );
  return (
    <WorkspaceContext value={workspace}>
      <OnlineReads>{withServices}</OnlineReads>
    </WorkspaceContext>
  );
}
