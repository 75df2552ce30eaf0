import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {isCameraAllowed, requestCamera} from '../../device/camera';
import type {CameraAccess, CameraPreviewProps} from '../../device/camera.types';
import {CameraPreview} from '../../device/CameraPreview';
import {onForeground} from '../../device/foreground';
import {openSettings} from '../../device/settings';
import {useTranslation} from '../../locales/useTranslation';
import {EmptyState} from '../EmptyState';
import {colors} from '../theme';
import {toast} from '../toast/toast';

/** Asks for the camera at once. */
export function useCameraPermission() {
  const [access, setAccess] = useState<CameraAccess>();
  const ask = () => requestCamera().then(setAccess);
  useEffect(() => void ask(), []);
  useEffect(() => {
    if (access !== 'blocked' && access !== 'denied') return undefined;
    // The officer may be coming back from the settings.
    return onForeground(async () => (await isCameraAllowed()) && setAccess('granted'));
  }, [access]);
  return {access, ask, onError: () => setAccess('unavailable')};
}

type Props = Pick<CameraPreviewProps, 'ref' | 'onCode'> & {
  permission: ReturnType<typeof useCameraPermission>;
  /** What the officer can do instead. */
  withoutCamera: string;
};

/** What the camera sees, or why it cannot and how to mend that. */
export function Viewfinder({permission: {access, ask, onError}, withoutCamera, ...preview}: Props) {
  const {t} = useTranslation();

  async function toSettings() {
    if (!(await openSettings())) toast.error(t('files.noCamera.byHand'));
  }

  const remedies = {
    denied: {label: t('files.noCamera.allow'), onPress: ask},
    blocked: {label: t('files.openSettings'), onPress: toSettings},
    unavailable: {label: t('common.retry'), onPress: ask},
  };
  return (
    <View style={styles.body}>
      {access === 'granted' && (
        <CameraPreview
          {...preview}
          accessibilityLabel={t('files.cameraView')}
          onError={onError}
          style={styles.preview}
        />
      )}
      {access && access !== 'granted' && (
        <EmptyState
          icon="camera-off-outline"
          title={t(`files.noCamera.${access === 'unavailable' ? access : 'denied'}`)}
          detail={withoutCamera}
          action={{...remedies[access], variant: 'link'}}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  body: {flex: 1, justifyContent: 'center'},
  preview: {flex: 1, backgroundColor: colors.signIn},
});
