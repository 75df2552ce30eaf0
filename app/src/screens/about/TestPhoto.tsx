import {useRef} from 'react';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {FullScreen} from '../../components/files/FullScreen';
import {useCameraPermission, Viewfinder} from '../../components/files/Viewfinder';
import {space} from '../../components/theme';
import type {CameraHandle} from '../../device/camera.types';
import {discardPicked} from '../../device/pickedFiles';
import {useTranslation} from '../../locales/useTranslation';
import type {Finding} from './findings';

type Props = {onFinding(finding: Finding): void; onClose(): void};

export function TestPhoto({onFinding, onClose}: Props) {
  const {t} = useTranslation();
  const camera = useRef<CameraHandle>(null);
  const permission = useCameraPermission();

  async function shoot() {
    const photo = await camera.current?.capture();
    if (photo) await discardPicked(photo);
    onFinding({code: photo?.sizeBytes ? 'photoTaken' : 'noPhoto'});
    onClose();
  }

  return (
    <FullScreen title={t('phoneCheck.testPhoto')} onClose={onClose}>
      <Viewfinder ref={camera} permission={permission} withoutCamera={t('phoneCheck.noCamera')} />
      <Button icon="camera" label={t('files.takePhoto')} onPress={shoot} style={styles.button} />
    </FullScreen>
  );
}

const styles = StyleSheet.create({button: {margin: space.lg}});
