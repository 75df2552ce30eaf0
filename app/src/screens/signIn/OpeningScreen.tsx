import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {EmptyState} from '../../components/EmptyState';
import {colors} from '../../components/theme';
import {useTranslation} from '../../locales/useTranslation';
import type {Obstacle} from '../../startup/useOpenWorkspace';

/** Shown while the officer's store opens, or says why it cannot. */
export function OpeningScreen({obstacle, onRetry}: {obstacle?: Obstacle; onRetry(): void}) {
  const {t} = useTranslation();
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
