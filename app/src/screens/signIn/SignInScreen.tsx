import {useState} from 'react';
import {ActivityIndicator, ScrollView, StatusBar, StyleSheet} from 'react-native';
import {useSession, useSessionState} from '../../components/context/session';
import {Text} from '../../components/Text';
import {colors, radius, space} from '../../components/theme';
import {Touchable} from '../../components/Touchable';
import {openOtherServer} from '../../device/otherServer';
import {useTranslation} from '../../locales/useTranslation';
import {Logo} from './Logo';
import {ServerDialog} from './ServerDialog';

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
    <ScrollView style={styles.page} contentContainerStyle={styles.content}>
      <StatusBar barStyle="light-content" />
      <Logo />
      <Text variant="display" tone="inverse" role="heading" center>
        {t('common.appName')}
      </Text>
      <Text tone="inverse" center>
        {t(status === 'locked' ? 'signIn.locked' : 'signIn.intro')}
      </Text>
      {warnings.length > 0 && (
        <Text variant="strong" role="alert" center style={styles.warning}>
          {warnings.join('\n')}
        </Text>
      )}
      <Touchable
        aria-label={t('signIn.button')}
        disabled={isSigningIn}
        onPress={() => (serverUrl ? session.signIn(serverUrl) : setChanging(true))}
        style={styles.button}>
        {isSigningIn ? (
          <ActivityIndicator aria-hidden color={colors.signIn} />
        ) : (
          <Text variant="heading" center style={styles.buttonText}>
            {t('signIn.button')}
          </Text>
        )}
      </Touchable>
      <Touchable aria-label={t('signIn.server.change')} onPress={() => setChanging(true)}>
        <Text variant="detail" tone="inverse" center>
          {!!serverUrl && `${serverUrl.replace(/^https?:\/\//, '')} · `}
          <Text variant="detail" tone="inverse" style={styles.link}>
            {t(serverUrl ? 'common.change' : 'signIn.server.label')}
          </Text>
        </Text>
      </Touchable>
      {isChanging && (
        <ServerDialog
          serverUrl={serverUrl}
          onChoose={chooseServer}
          onClose={() => setChanging(false)}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: {backgroundColor: colors.signIn},
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
    padding: space.xl,
  },
  warning: {color: colors.signInWarning},
  button: {
    width: '100%',
    maxWidth: 400,
    minHeight: 54,
    borderRadius: radius.pill,
    backgroundColor: colors.signInButton,
  },
  buttonText: {color: colors.signIn},
  link: {textDecorationLine: 'underline'},
});
