import {useController} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import type {KeptFile} from '@field/offline/uploads/uploads';
import {Avatar} from '../../../components/Avatar';
import {Button} from '../../../components/Button';
import {useDocumentUri} from '../../../components/files/useDocumentUri';
import {usePhotoCapture} from '../../../components/files/usePhotoCapture';
import {IconButton} from '../../../components/IconButton';
import {Column, Row} from '../../../components/layout';
import {TOUCH_TARGET} from '../../../components/theme';
import type {Action} from '../../../components/useAction';
import {useTranslation} from '../../../locales/useTranslation';

const PORTRAIT_SIZE = 96;

/** `beforeCamera` is awaited first, since the system may end the app while the camera is open. */
export function PhotoField({name, beforeCamera}: {name: string; beforeCamera: Action}) {
  const {t} = useTranslation();
  const {field} = useController({name});
  const {takePhoto, pickFromGallery, discard, cameraScreen} = usePhotoCapture();
  const photo: KeptFile | null = field.value;
  const uri = useDocumentUri(photo ?? undefined);

  async function replace(next: KeptFile | null) {
    field.onChange(next);
    if (photo) await discard(photo);
  }

  async function getFrom(source: typeof takePhoto) {
    await beforeCamera();
    const file = await source('portrait');
    if (file) await replace(file);
  }

  return (
    <Column gap="sm" style={styles.block}>
      <View style={styles.portrait}>
        <Avatar uri={uri} size={PORTRAIT_SIZE} />
        {photo && (
          <View style={styles.remove}>
            <IconButton
              icon="close"
              tone="neutral"
              label={t('onboarding.removePhoto')}
              onPress={() => replace(null)}
            />
          </View>
        )}
      </View>
      <Row wrap style={styles.sources}>
        <Button
          variant="outline"
          icon="camera"
          label={t('files.camera')}
          onPress={() => getFrom(takePhoto)}
          style={styles.source}
        />
        <Button
          variant="outline"
          icon="image"
          label={t('files.gallery')}
          onPress={() => getFrom(pickFromGallery)}
          style={styles.source}
        />
      </Row>
      {cameraScreen}
    </Column>
  );
}

const styles = StyleSheet.create({
  block: {alignItems: 'center'},
  portrait: {paddingHorizontal: TOUCH_TARGET},
  remove: {position: 'absolute', top: 0, right: 0},
  sources: {alignSelf: 'stretch', justifyContent: 'center'},
  source: {minWidth: 132},
});
