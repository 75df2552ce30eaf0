import {Component, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {t} from '../locales/i18n';
import {EmptyState} from './EmptyState';
import {colors} from './theme';

type Props = {children: ReactNode; onError(error: Error): void};

export class ErrorBoundary extends Component<Props, {failed: boolean}> {
  override state = {failed: false};

  static getDerivedStateFromError = () => ({failed: true});

  override componentDidCatch(error: Error) {
    this.props.onError(error);
  }

  private recover = () => this.setState({failed: false});

  override render() {
    if (!this.state.failed) return this.props.children;
    return (
      <View role="alert" style={styles.fallback}>
        <EmptyState
          icon="alert-circle-outline"
          title={t('common.crash.title')}
          detail={t('common.crash.detail')}
          action={{label: t('common.crash.action'), onPress: this.recover}}
        />
      </View>
    );
  }
}

const styles = StyleSheet.create({
  fallback: {flex: 1, justifyContent: 'center', backgroundColor: colors.page},
});
