import {useEffect, useState} from 'react';
import {documentOrHeldFile} from '@field/core/review/heldChanges';
import {type KeptFile, uploadTable} from '@field/offline/uploads/uploads';
import {useIsOnline, useStoreValue} from '../context/storeHooks';
import {useWorkspace} from '../context/workspace';

/** A file as a screen knows it: a saved document's id, or a file that is only kept so far. */
export type FileSource = string | KeptFile | undefined;

type Found = {key: string; name?: string; uri?: string};

/** Looks on the phone, then on the server, and again when the link returns or on `retry`. */
export function useLocalFile(source: FileSource) {
  const {folder, downloads} = useWorkspace();
  const [found, setFound] = useState<Found>();
  const [attempt, setAttempt] = useState(0);
  const key = typeof source === 'object' ? source.name : source;
  const id = typeof source === 'string' ? source : undefined;
  const isOnline = useIsOnline();
  const mime = useStoreValue(
    ({book, localTables}) =>
      id && (documentOrHeldFile(book, id) ?? localTables.get(uploadTable, id)?.file)?.mime,
  );

  useEffect(() => {
    if (!key) return;
    let isWanted = true;
    async function find(wanted: string): Promise<Found> {
      const name = id ? await downloads.obtain(id, () => isWanted) : wanted;
      return {key: wanted, name, uri: (name && (await folder.uriOf(name))) || undefined};
    }
    void find(key)
      .catch((): Found => ({key}))
      .then(outcome => isWanted && setFound(outcome));
    return () => void (isWanted = false);
  }, [key, id, mime, isOnline, attempt, folder, downloads]);

  const current = found?.key === key ? found : undefined;
  return {
    name: current?.name,
    uri: current?.uri,
    isPdf: (typeof source === 'object' ? source.mime : mime) === 'application/pdf',
    isLoading: !!key && !current,
    retry() {
      setFound(undefined);
      setAttempt(count => count + 1);
    },
  };
}

/** For an `Image` or `Avatar`. Undefined until the file is on the phone. Never store it. */
export const useDocumentUri = (source: FileSource) => useLocalFile(source).uri;
