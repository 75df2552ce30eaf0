import {StyleSheet} from 'react-native';
import {isVersionMismatch} from '@field/core/protocol/version';
import {useTranslation} from '../locales/useTranslation';
import {Button} from './Button';
import {useSession, useSessionState} from './context/session';
import {useIsOnline, useSyncStatus} from './context/storeHooks';
import {Icon} from './Icon';
import {Column, Row} from './layout';
import {Text} from './Text';
import {colors, NARROW_TEXT_SCALE, space} from './theme';
import {toast} from './toast/toast';

function useTrouble() {
  const isOnline = useIsOnline();
  const trouble = useSyncStatus(status => status.trouble);
  const {status} = useSessionState();
  if (!isOnline) return 'offline';
  if (status === 'needsSignIn') return 'signIn';
  if (
    trouble === 'timeout' ||
    trouble === 'storage' ||
    trouble === 'restoring' ||
    isVersionMismatch(trouble)
  )
    return trouble;
  return trouble === 'busy' || trouble === 'refused' || trouble === 'unexpected'
    ? 'busy'
    : undefined;
}

/** Says why work is not reaching the server. It never blocks the screen under it. */
export function ConnectionBanner() {
  const {t} = useTranslation();
  const session = useSession();
  const trouble = useTrouble();
  if (!trouble) return null;

  async function signIn() {
    await session.signIn();
    const {problem} = session.state;
    if (problem) toast.error(t(`signIn.problem.${problem}`));
  }

  return (
    <Row gap="sm" role="status" aria-live="polite" style={styles.banner}>
      <Icon
        name={trouble === 'offline' ? 'cloud-off-outline' : 'cloud-alert-outline'}
        size={18}
        tone="inverse"
      />
      <Column grow>
        <Text variant="detail" maxFontSizeMultiplier={NARROW_TEXT_SCALE} tone="inverse">
          {t(`link.banner.${trouble}`)}
        </Text>
      </Column>
      {trouble === 'signIn' && <Button label={t('signIn.button')} onPress={signIn} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {paddingHorizontal: space.lg, paddingVertical: 6, backgroundColor: colors.banner},
});
