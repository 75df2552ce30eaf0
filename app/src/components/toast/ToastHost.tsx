import {useEffect} from 'react';
import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {type ToastConfig, type ToastConfigParams} from 'react-native-toast-message';
import {Icon} from '../Icon';
import {Row} from '../layout';
import {Text} from '../Text';
import {colors, radius, space} from '../theme';
import {carryToastOver} from './toast';

const ABOVE_FOOTER = 88;

function renderToast({type, text1, isVisible}: ToastConfigParams<unknown>) {
  if (!isVisible) return null;
  const failed = type === 'error';
  return (
    <Row role={failed ? 'alert' : 'status'} style={[styles.toast, failed && styles.failed]}>
      <Icon name={failed ? 'alert-circle' : 'check-circle'} size={20} tone="inverse" />
      <Text tone="inverse">{text1}</Text>
    </Row>
  );
}

const config: ToastConfig = {success: renderToast, error: renderToast};

export function ToastHost() {
  const {bottom} = useSafeAreaInsets();
  useEffect(() => carryToastOver, []);
  return <Toast config={config} position="bottom" bottomOffset={bottom + ABOVE_FOOTER} />;
}

const styles = StyleSheet.create({
  toast: {
    maxWidth: 480,
    marginHorizontal: space.lg,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.banner,
    pointerEvents: 'none',
  },
  failed: {backgroundColor: colors.danger},
});
