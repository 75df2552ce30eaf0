import {useSyncExternalStore} from 'react';
import {documentRemoval, isUnsent, uploadTable} from '@field/offline/uploads/uploads';
import {useTranslation} from '../../locales/useTranslation';
import {isSaved, useLocalTable} from '../context/storeHooks';
import {useWorkspace} from '../context/workspace';
import {confirm} from '../dialog/confirm';
import {toast} from '../toast/toast';

/** Files that the server does not have yet, failed ones included. */
export const usePendingUploads = () => useLocalTable(uploadTable).filter(isUnsent);

/** From 0 to 1 while this file is being sent. */
export function useUploadProgress(id: string): number | undefined {
  const {uploader} = useWorkspace();
  return useSyncExternalStore(uploader.subscribe, () =>
    uploader.sending?.id === id ? uploader.sending.fraction : undefined,
  );
}

/** Asks, deletes a document whether or not it was uploaded, and resolves to whether it did. */
export function useDocumentRemoval() {
  const {t} = useTranslation();
  const {store, folder} = useWorkspace();
  return async (id: string): Promise<boolean> => {
    const upload = store.localTables.get(uploadTable, id);
    const isSure = await confirm({
      title: t('files.remove.title'),
      detail: t(upload && isUnsent(upload) ? 'files.remove.onlyCopy' : 'files.remove.detail'),
      confirmLabel: t('common.delete'),
      tone: 'danger',
    });
    if (!isSure || !isSaved(await store.save(() => documentRemoval(store, id)))) return false;
    if (upload) await folder.remove(upload.file.name);
    toast.success(t('files.remove.done'));
    return true;
  };
}
