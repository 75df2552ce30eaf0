import {useRef} from 'react';
import {StyleSheet} from 'react-native';
import type {CameraHandle} from '../../device/camera.types';
import type {PickedFile} from '../../device/files.types';
import {useTranslation} from '../../locales/useTranslation';
import {Button, ButtonRow} from '../Button';
import {Column} from '../layout';
import {colors, space} from '../theme';
import {toast} from '../toast/toast';
import type {Action} from '../useAction';
import {FullScreen} from './FullScreen';
import {useCameraPermission, Viewfinder} from './Viewfinder';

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
  const permission = useCameraPermission();

  async function shoot() {
    const photo = await camera.current?.capture();
    return photo ? onPhoto(photo) : toast.error(t('files.noPhoto'));
  }

  return (
    <FullScreen title={t('files.camera')} onClose={onClose}>
      <Viewfinder ref={camera} permission={permission} withoutCamera={t('files.noCamera.detail')} />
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
        {permission.access === 'granted' && (
          <Button tone="success" icon="camera" label={t('files.takePhoto')} onPress={shoot} />
        )}
      </Column>
    </FullScreen>
  );
}

const styles = StyleSheet.create({footer: {padding: space.lg, backgroundColor: colors.card}});
