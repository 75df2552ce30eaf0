import {useState} from 'react';
import {useSession, useSessionState} from '../../components/context/session';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {openOtherServer} from '../../device/otherServer';
import {useTranslation} from '../../locales/useTranslation';
import {ServerDialog} from './ServerDialog';
import {Explanation, LinkText, MainButton, SignInFrame, Warning} from './signInParts';

export function SignInScreen() {
  const {t} = useTranslation();
  const session = useSession();
  const {status, revokedAs, problem, isSigningIn, isClockWrong, ...state} = useSessionState();
  const [serverUrl, setServerUrl] = useState(state.serverUrl);
  const [isChanging, setChanging] = useState(false);
  const warnings = [
    problem ? t(`signIn.problem.${problem}`) : revokedAs && t(`signIn.revoked.${revokedAs}`),
    isClockWrong && t('home.clockWrong'),
  ].filter(Boolean);

  function chooseServer(url: string) {
    setServerUrl(url);
    openOtherServer(url);
  }

  return (
    <SignInFrame title={t('common.appName')}>
      <Explanation text={t(status === 'locked' ? 'signIn.locked' : 'signIn.intro')} />
      <Warning text={warnings.join('\n')} />
      <MainButton
        label={t('signIn.button')}
        busy={isSigningIn}
        onPress={() => (serverUrl ? session.signIn(serverUrl) : setChanging(true))}
      />
      <Touchable aria-label={t('signIn.server.change')} onPress={() => setChanging(true)}>
        <Text variant="detail" tone="inverse" center>
          {!!serverUrl && `${serverUrl.replace(/^https?:\/\//, '')} · `}
          <LinkText text={t(serverUrl ? 'common.change' : 'signIn.server.label')} />
        </Text>
      </Touchable>
      {isChanging && (
        <ServerDialog
          serverUrl={serverUrl}
          onChoose={chooseServer}
          onClose={() => setChanging(false)}
        />
      )}
    </SignInFrame>
  );
}
