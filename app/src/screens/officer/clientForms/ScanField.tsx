import {useController} from 'react-hook-form';
import type {KeptFile} from '@field/offline/uploads/uploads';
import {Button} from '../../../components/Button';
import {LocalImage} from '../../../components/files/LocalImage';
import {type FileSource} from '../../../components/files/useDocumentUri';
import {usePhotoCapture} from '../../../components/files/usePhotoCapture';
import {IconButton} from '../../../components/IconButton';
import {ListRow} from '../../../components/rows';
import type {Action} from '../../../components/useAction';
import {useTranslation} from '../../../locales/useTranslation';

type Props = {
  name: string;
  /** Awaited first, since the system may end the app while the camera is open. */
  beforeCamera?: Action;
};

/** An optional photo of a card. Its value is a `KeptFile` or `null`. */
export function ScanField({name, beforeCamera}: Props) {
  const {t} = useTranslation();
  const {field} = useController({name});
  const {takePhoto, discard, cameraScreen} = usePhotoCapture();
  const scan: KeptFile | null = field.value;

  async function take() {
    await beforeCamera?.();
    field.onChange((await takePhoto('card')) ?? null);
  }

  function remove(file: KeptFile) {
    field.onChange(null);
    return discard(file);
  }

  return scan ? (
    <TakenScan source={scan} onRemove={() => remove(scan)} />
  ) : (
    <>
      <Button variant="outline" icon="camera" label={t('clientForms.scan.take')} onPress={take} />
      {cameraScreen}
    </>
  );
}

export function TakenScan({source, onRemove}: {source: FileSource; onRemove: Action}) {
  const {t} = useTranslation();
  return (
    <ListRow
      leading={<LocalImage source={source} size={48} />}
      title={t('clientForms.scan.taken')}
      action={
        <IconButton
          icon="close"
          tone="neutral"
          label={t('clientForms.scan.remove')}
          onPress={onRemove}
        />
      }
    />
  );
}
