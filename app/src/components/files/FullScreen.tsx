import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTranslation} from '../../locales/useTranslation';
import {ConfirmHost} from '../dialog/ConfirmHost';
import {Window} from '../dialog/Window';
import {Header} from '../Header';
import {IconButton} from '../IconButton';
import {colors, COLUMN_WIDTH} from '../theme';
import {ToastHost} from '../toast/ToastHost';

type Props = {title: string; onClose: () => void; actions?: ReactNode; children: ReactNode};

/** Covers the screen, or a dialog, for as long as it is rendered. */
export function FullScreen({title, onClose, actions, children}: Props) {
  const {t} = useTranslation();
  const {bottom} = useSafeAreaInsets();
  const close = <IconButton icon="close" label={t('common.close')} onPress={onClose} />;
  return (
    <Window title={title} onClose={onClose}>
      <View style={styles.desk}>
        <View style={[styles.page, {paddingBottom: bottom}]}>
          <Header title={title} leading={close} actions={actions} />
          {children}
        </View>
      </View>
      <ToastHost />
      <ConfirmHost />
    </Window>
  );
}

const styles = StyleSheet.create({
  desk: {flex: 1, backgroundColor: colors.desk},
  page: {
    flex: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    backgroundColor: colors.page,
  },
});
