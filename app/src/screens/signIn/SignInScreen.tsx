import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {useSession, useSessionState} from '../../components/context/session';
import {Icon} from '../../components/Icon';
import {Row} from '../../components/layout';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {openOtherServer} from '../../device/otherServer';
import {useTranslation} from '../../locales/useTranslation';
import {LanguageDialog} from './LanguageDialog';
import {ServerDialog} from './ServerDialog';
import {Explanation, LinkText, MainButton, SignInFrame, Warning} from './signInParts';

/** Its icon shows the way to someone who cannot read the present language. */
function LanguageLink() {
  const {t} = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const label = t('common.labelled', {label: t('language.title'), value: t('language.name')});
  return (
    <>
      <Touchable aria-label={label} onPress={() => setOpen(true)}>
        <Row gap="sm" style={styles.language}>
          <Icon name="translate" size={20} tone="inverse" />
          <LinkText text={t('language.name')} />
        </Row>
      </Touchable>
      {isOpen && <LanguageDialog onClose={() => setOpen(false)} />}
    </>
  );
}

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
      <LanguageLink />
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

const styles = StyleSheet.create({language: {justifyContent: 'center'}});
