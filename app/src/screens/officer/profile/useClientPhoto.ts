import {revision} from '@field/offline/store/edits';
import {queueUpload} from '@field/offline/uploads/uploads';
import {isSaved, useStore} from '../../../components/context/storeHooks';
import {usePhotoCapture} from '../../../components/files/usePhotoCapture';
import {toast} from '../../../components/toast/toast';
import {useTranslation} from '../../../locales/useTranslation';

/** Takes the client's photo. A former one stays among the client's documents. Render `cameraScreen`. */
export function useClientPhoto(clientId: string) {
  const {t} = useTranslation();
  const store = useStore();
  const {takePhoto, discard, cameraScreen} = usePhotoCapture();

  async function take() {
    const file = await takePhoto('portrait');
    if (!file) return;
    const outcome = await store.save(newId => {
      const id = newId();
      return [
        revision('client', clientId, {photoDocId: id}),
        queueUpload(file, {id, clientId, kind: 'photo', at: store.now()}),
      ];
    });
    if (isSaved(outcome)) toast.success(t('profile.photo.saved'));
    else await discard(file);
  }

  return {take, cameraScreen};
}
