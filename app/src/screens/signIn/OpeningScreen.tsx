import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {discardVault} from '@field/offline/vault/vault';
import {useSession} from '../../components/context/session';
import {EmptyState} from '../../components/EmptyState';
import {colors} from '../../components/theme';
import {useTranslation} from '../../locales/useTranslation';
import type {Obstacle} from '../../startup/keepWorkspaceOpen';
import {storeNameOf, vaultPortsOf} from '../../startup/vaults';
import {KeyLostScreen} from '../lock/KeyLostScreen';
import {PasswordNeeded} from '../lock/PasswordNeeded';
import {Link} from './signInParts';

/** Shown while the officer's store opens, or says why it cannot. */
export function OpeningScreen({obstacle, onRetry}: {obstacle?: Obstacle; onRetry(): void}) {
  const {t} = useTranslation();
  const {owner} = useSession();
  if (obstacle === 'needsPassword') {
    return (
      <PasswordNeeded detail={t('lock.keyMissing.needsPassword')}>
        <Link label={t('common.retry')} onPress={onRetry} />
      </PasswordNeeded>
    );
  }
  if (obstacle === 'unrecoverable') {
    const discard = () => discardVault(vaultPortsOf(storeNameOf(owner))).then(onRetry);
    return <KeyLostScreen onDiscard={discard} />;
  }
  return (
    <View style={styles.page}>
      {obstacle ? (
        <EmptyState
          icon={obstacle === 'otherTab' ? 'tab' : 'alert-circle-outline'}
          title={t(`signIn.obstacle.${obstacle}.title`)}
          detail={t(`signIn.obstacle.${obstacle}.detail`)}
          action={{label: t(`signIn.obstacle.${obstacle}.action`), onPress: onRetry}}
        />
      ) : (
        <ActivityIndicator size="large" color={colors.primary} aria-label={t('common.loading')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: {flex: 1, justifyContent: 'center', backgroundColor: colors.page},
});
