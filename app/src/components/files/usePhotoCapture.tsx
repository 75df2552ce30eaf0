import {useState} from 'react';
import type {PhotoShape} from '@field/core/values/photoBudgets';
import type {KeptFile} from '@field/offline/uploads/uploads';
import type {PickOutcome} from '../../device/files.types';
import {pickPhoto, shrinkPhoto} from '../../device/photos';
import {useTranslation} from '../../locales/useTranslation';
import {useWorkspace} from '../context/workspace';
import {whileAway} from '../lock/screenLock';
import {CameraScreen} from './CameraScreen';
import {keepChosenFile, keepPicked} from './keepPicked';

type Request = {shape: PhotoShape; answer(file?: KeptFile): void};

/**
 * Three ways to a file. Each resolves to one that is checked and in private storage, or to nothing
 * when the officer cancelled or was told why not. Render `cameraScreen` for `takePhoto` to work.
 */
export function usePhotoCapture() {
  const {t} = useTranslation();
  const {folder} = useWorkspace();
  const [request, setRequest] = useState<Request>();
  const labels = {
    title: t('files.crop.title'),
    choose: t('files.crop.choose'),
    cancel: t('common.cancel'),
  };

  const keep = async (picking: Promise<PickOutcome>, shape: PhotoShape) =>
    keepPicked(folder, await whileAway(picking), shape);
  const pickFromGallery = (shape: PhotoShape) => keep(pickPhoto(shape, labels), shape);
  const pickFile = (shape: PhotoShape) => keepChosenFile(folder, shape, labels);

  const takePhoto = (shape: PhotoShape) =>
    whileAway(
      new Promise<KeptFile | undefined>(resolve => {
        function answer(file?: KeptFile) {
          setRequest(undefined);
          resolve(file);
        }
        setRequest({shape, answer});
      }),
    );

  const finish = (file?: KeptFile) => file && request?.answer(file);
  const cameraScreen = request && (
    <CameraScreen
      onPhoto={photo => keep(shrinkPhoto(photo, request.shape, labels), request.shape).then(finish)}
      onGallery={() => pickFromGallery(request.shape).then(finish)}
      onFile={() => pickFile(request.shape).then(finish)}
      onClose={() => request.answer()}
    />
  );

  /** For a file that was replaced, or whose draft was discarded, before it was queued. */
  const discard = (file: KeptFile) => folder.remove(file.name);

  return {takePhoto, pickFromGallery, pickFile, discard, cameraScreen};
}
