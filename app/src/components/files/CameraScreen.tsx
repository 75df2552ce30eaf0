import {useEffect, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {requestCamera} from '../../device/camera';
import type {CameraAccess, CameraHandle} from '../../device/camera.types';
import {CameraPreview} from '../../device/CameraPreview';
import type {PickedFile} from '../../device/files.types';
import {onForeground} from '../../device/foreground';
import {openSettings} from '../../device/settings';
import {useTranslation} from '../../locales/useTranslation';
import {Button, ButtonRow} from '../Button';
import {EmptyState} from '../EmptyState';
import {Column} from '../layout';
import {colors, space} from '../theme';
import {toast} from '../toast/toast';
import type {Action} from '../useAction';
import {FullScreen} from './FullScreen';

type Props = {
  onPhoto: (photo: PickedFile) => Promise<unknown>;
  onGallery: Action;
  onFile: Action;
  onClose: () => void;
};

/** The viewfinder. Gallery and file are always on offer, so a denied camera blocks nothing. */
export function CameraScreen({onPhoto, onGallery, onFile, onClose}: Props) {
  const {t} = useTranslation();
  const camera = useRef<CameraHandle>(null);
  const [access, setAccess] = useState<CameraAccess>();
  const ask = () => requestCamera().then(setAccess);
  useEffect(() => void ask(), []);
  // The officer may be coming back from the settings. A plain refusal is not asked again unbidden.
  useEffect(() => (access === 'blocked' ? onForeground(ask) : undefined), [access]);

  async function shoot() {
    const photo = await camera.current?.capture();
    return photo ? onPhoto(photo) : toast.error(t('files.noPhoto'));
  }

  async function toSettings() {
    if (!(await openSettings())) toast.error(t('files.noCamera.byHand'));
  }

  const remedies = {
    denied: {label: t('files.noCamera.allow'), onPress: ask},
    blocked: {label: t('files.openSettings'), onPress: toSettings},
    unavailable: {label: t('common.retry'), onPress: ask},
  };
  return (
    <FullScreen title={t('files.camera')} onClose={onClose}>
      <View style={styles.body}>
        {access === 'granted' && (
          <CameraPreview
            ref={camera}
            accessibilityLabel={t('files.cameraView')}
            onError={() => setAccess('unavailable')}
            style={styles.preview}
          />
        )}
        {access && access !== 'granted' && (
          <EmptyState
            icon="camera-off-outline"
            title={t(`files.noCamera.${access === 'unavailable' ? access : 'denied'}`)}
            detail={t('files.noCamera.detail')}
            action={{...remedies[access], variant: 'link'}}
          />
        )}
      </View>
      <Column gap="sm" style={styles.footer}>
        <ButtonRow>
          <Button
            grow
            variant="outline"
            icon="image"
            label={t('files.gallery')}
            onPress={onGallery}
          />
          <Button
            grow
            variant="outline"
            icon="paperclip"
            label={t('files.file')}
            onPress={onFile}
          />
        </ButtonRow>
        {access === 'granted' && (
          <Button tone="success" icon="camera" label={t('files.takePhoto')} onPress={shoot} />
        )}
      </Column>
    </FullScreen>
  );
}

const styles = StyleSheet.create({
  body: {flex: 1, justifyContent: 'center'},
  preview: {flex: 1, backgroundColor: colors.signIn},
  footer: {padding: space.lg, backgroundColor: colors.card},
});
